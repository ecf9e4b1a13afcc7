import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/helpers/dates/venueTime';
import { apiMock } from '@/tests/support/apiMock';
import {
  createVisitItem,
  fireStation,
  mockPlanApi,
  pizzeria,
  summarizeItems,
  VISIT_DATE,
} from '@/tests/support/planApi';
import { renderComponent, renderScreen } from '@/tests/support/renderApp';

import { NextPlanItemSection } from './NextPlanItemSection';

const items = [createVisitItem(fireStation, '10:00'), createVisitItem(pizzeria, '11:00')];

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openFirstItem(date = VISIT_DATE) {
  await renderScreen('Activities', { segment: 'plan', date });
  await pressButton(/^Fire Station/);
}

describe('My plan', () => {
  it('marks both items of a conflict', async () => {
    mockPlanApi({ items: [createVisitItem(fireStation, '11:00'), createVisitItem(pizzeria, '11:00')] });
    await renderScreen('Activities', { segment: 'plan' });

    expect(await screen.findByRole('button', { name: /^Fire Station.*Overlaps Pizzeria by 25 min/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pizzeria.*Overlaps Fire Station by 25 min/ })).toBeOnTheScreen();
  });

  it('opens the item that a reminder links to', async () => {
    mockPlanApi({ items });
    await renderScreen('Activities', { segment: 'plan', date: VISIT_DATE, planItemId: items[1].id });

    expect(await screen.findByRole('heading', { name: 'Pizzeria' })).toBeOnTheScreen();
  });

  it('says so when a reminder links to an item that was removed', async () => {
    mockPlanApi({ items });
    await renderScreen('Activities', { segment: 'plan', date: VISIT_DATE, planItemId: 'removed-item' });

    expect(await screen.findByText('That job or event is no longer in your plan.')).toBeOnTheScreen();
  });

  it('reorders without dragging', async () => {
    const plan = mockPlanApi({ items });
    await openFirstItem();

    await pressButton('Move later');

    await screen.findByText('Fire Station moved to 10:30');
    expect(summarizeItems(plan)).toEqual(['10:00 pizzeria', '10:30 fire-station']);
  });

  it('restores a removed item on undo', async () => {
    const plan = mockPlanApi({ items });
    await openFirstItem();
    await pressButton('Remove');

    await pressButton('Undo');

    await screen.findByText('Change undone');
    expect(plan).toMatchObject({ version: 3, items: [{ id: 'fire-station' }, { id: 'pizzeria' }] });
  });

  it("keeps both an edit and the other parent's change that it collided with", async () => {
    const plan = mockPlanApi({ items: [items[0]] });
    await openFirstItem();
    fireEvent.press(await screen.findByRole('radio', { name: '12:00' }));
    Object.assign(plan, { version: 2, items });

    await pressButton('Save');

    await screen.findByText('Fire Station updated');
    expect(summarizeItems(plan)).toEqual(['11:00 pizzeria', '12:00 fire-station']);
  });

  it('keeps the edit on screen after a failed save, and saves it on the next try', async () => {
    const plan = mockPlanApi({ items });
    await openFirstItem();
    fireEvent.press(await screen.findByRole('radio', { name: '12:00' }));
    apiMock.onPut('/plan').networkError();
    await pressButton('Save');
    await screen.findByText(/can’t reach Minikent/);
    const recoveredPlan = mockPlanApi(plan);

    await pressButton('Save');

    await screen.findByText('Fire Station updated');
    expect(summarizeItems(recoveredPlan)).toEqual(['11:00 pizzeria', '12:00 fire-station']);
  });

  it('is read-only for an adult', async () => {
    mockPlanApi({ items, isParent: false });
    await openFirstItem();

    expect(await screen.findAllByText('Only parents can change the plan.')).not.toEqual([]);
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });

  it('is read-only on a past date', async () => {
    const date = addCalendarDays(VISIT_DATE, -14);
    mockPlanApi();
    apiMock.onGet('/plan').reply(200, { date, version: 1, items: [createVisitItem(fireStation, '10:00', date)] });

    await openFirstItem(date);

    expect(screen.getAllByText('Past day, read-only')).not.toEqual([]);
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});

describe('Plan my day', () => {
  it("counts the entry grant of the child's ticket as Mino to spend", async () => {
    const plan = mockPlanApi({ items: [createVisitItem(fireStation, '12:00')] });
    await renderScreen('PlanMyDay', { date: VISIT_DATE });

    await pressButton('Add 1 job');

    await screen.findByText('1 job added to your plan');
    expect(summarizeItems(plan)).toEqual(['10:30 pizzeria', '12:00 fire-station']);
  });

  it('asks for a child when the family has none', async () => {
    mockPlanApi({ members: [] });
    await renderScreen('PlanMyDay', { date: VISIT_DATE });

    expect(await screen.findByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
  });
});

it('shows the next item on Home with directions', async () => {
  mockPlanApi({ items });
  await renderComponent(<NextPlanItemSection />);

  expect(await screen.findByRole('button', { name: 'Directions: Fire Station' })).toBeOnTheScreen();
});
