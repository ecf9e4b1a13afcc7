import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createChild, createOwner, createWallet } from '@/tests/support/createMember';
import { renderScreen } from '@/tests/support/renderApp';

const BIRTH_YEAR = new Date().getFullYear() - 8;
const DEFNE = createChild({ birthDate: `${BIRTH_YEAR}-05-14` });
const KEREM = createChild({ id: 'member-kerem', name: 'Kerem', avatarId: 'child-2' });

function renderChildForm(params?: object) {
  apiMock.onGet('/members').reply(200, { items: [createOwner(), DEFNE, KEREM] });
  apiMock.onGet('/wallets').reply(200, { items: [createWallet(DEFNE.id, 122), createWallet(KEREM.id, 0)] });
  return renderScreen('ChildForm', params);
}

function submitChild({ birthDate = `01.02.${BIRTH_YEAR}`, wristbandCode = '' }) {
  fireEvent.changeText(screen.getByLabelText('Name'), ' Ece ');
  fireEvent.changeText(screen.getByLabelText('Birth date'), birthDate);
  fireEvent.changeText(screen.getByLabelText('Wristband code'), wristbandCode);
  fireEvent.press(screen.getByRole('button', { name: 'Add to family' }));
}

describe('adding', () => {
  it('sends the normalized profile', async () => {
    apiMock.onPost('/members').reply(201, DEFNE);
    await renderChildForm();

    submitChild({ wristbandCode: '8b-31' });

    await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
    expect(JSON.parse(apiMock.history.post[0].data)).toMatchObject({
      name: 'Ece',
      birthDate: `${BIRTH_YEAR}-02-01`,
      wristbandCode: '8B31',
    });
  });

  it.each([
    ['01.01.2199', 'The birth date can’t be in the future.'],
    ['30.02.2020', 'Enter a real date as day, month and year.'],
    ['01.01.1990', 'Child profiles are for ages up to 17. Check the year.'],
  ])('names the problem with the birth date %s', async (birthDate, message) => {
    await renderChildForm();

    submitChild({ birthDate });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps the input when the wristband is in use', async () => {
    apiMock.onPost('/members').reply(409, { code: 'wristband_in_use' });
    await renderChildForm();

    submitChild({ wristbandCode: '4F72' });

    expect(await screen.findByText(/This wristband is linked to another child/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wristband code')).toHaveDisplayValue('4F72');
  });
});

describe('editing', () => {
  it('does not send an unedited wristband code', async () => {
    apiMock.onPatch(`/members/${DEFNE.id}`).reply(200, DEFNE);
    await renderChildForm({ memberId: DEFNE.id });

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Defne Su');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(apiMock.history.patch).toHaveLength(1));
    expect(JSON.parse(apiMock.history.patch[0].data)).not.toHaveProperty('wristbandCode');
  });

  it('unlinks a cleared wristband code', async () => {
    apiMock.onPatch(`/members/${DEFNE.id}`).reply(200, DEFNE);
    await renderChildForm({ memberId: DEFNE.id });

    fireEvent.changeText(await screen.findByLabelText('Wristband code'), '');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(apiMock.history.patch).toHaveLength(1));
    expect(JSON.parse(apiMock.history.patch[0].data).wristbandCode).toBeNull();
  });

  it('says so when the child has been removed', async () => {
    await renderChildForm({ memberId: 'member-removed' });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('removing', () => {
  async function openRemovalSheet() {
    apiMock.onDelete(`/members/${DEFNE.id}`).reply(204);
    await renderChildForm({ memberId: DEFNE.id });
    fireEvent.press(await screen.findByRole('button', { name: 'Remove child' }));
    await screen.findByText(/The wallet holds 122 Mino/);
  }

  it('transfers the balance to a sibling by default', async () => {
    await openRemovalSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Transfer and remove' }));

    await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
    expect(apiMock.history.delete[0].params).toEqual({ balanceTargetMemberId: KEREM.id });
  });

  it('discards the balance when the parent chooses that', async () => {
    await openRemovalSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Nobody, delete the Minos' }));
    fireEvent.press(screen.getAllByRole('button', { name: 'Remove child' }).at(-1));

    await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
    expect(apiMock.history.delete[0].params.balanceTargetMemberId).toBeUndefined();
  });
});
