import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createChild, createOwner } from '@/tests/support/createMember';
import { renderScreen } from '@/tests/support/renderApp';

const ADULT = createAdult({ spendLimitDaily: 200.5, canViewChildIds: ['member-defne'] });

function renderAdultEditor(options = {}) {
  apiMock.onGet('/members').reply(200, { items: [createOwner(), ADULT, createChild()] });
  apiMock.onPatch(`/members/${ADULT.id}`).reply(200, ADULT);
  return renderScreen('MemberForm', { memberId: ADULT.id }, options);
}

it("shows the saved limit in the language's notation", async () => {
  await renderAdultEditor({ language: 'tr' });

  expect(await screen.findByLabelText('Günlük harcama limiti')).toHaveDisplayValue('200,50');
});

it('sends null for no limit and keeps the visible children', async () => {
  await renderAdultEditor();

  fireEvent.press(await screen.findByRole('switch', { name: 'No spending limit' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(apiMock.history.patch).toHaveLength(1));
  expect(JSON.parse(apiMock.history.patch[0].data)).toEqual({
    role: 'adult',
    spendLimitDaily: null,
    canViewChildIds: ['member-defne'],
  });
});

it('warns about new QR codes before a removal', async () => {
  await renderAdultEditor();

  fireEvent.press(await screen.findByRole('button', { name: 'Remove from family' }));

  expect(await screen.findByText(/Unused tickets get new QR codes/)).toBeOnTheScreen();
});
