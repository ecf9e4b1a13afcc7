import type { Page } from '@playwright/test';
import type { Account } from '../../dev/accounts';
import type { Backend } from '../../dev/backend';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';
import { addChild } from './family';

function getTomorrow() {
  return addCalendarDays(toVenueDate(Date.now()), 1);
}

export async function createTomorrowSession(backend: Backend, capacity: number) {
  const request = { date: getTomorrow(), startTime: '21:00', endTime: '23:00', capacity };
  return (await backend.venue.post('/venue/sessions', request)).data;
}

export async function createChildren(backend: Backend, account: Account, agesByName: Record<string, number>) {
  const children = [];
  for (const [index, [name, age]] of Object.entries(agesByName).entries()) {
    children.push(await addChild(backend, account, { name, age, avatarId: `child-${(index % 4) + 1}` }));
  }
  return children;
}

export async function selectSession(page: Page, t: (key: string) => string, session: { id: string; date: string }) {
  if (session.date.slice(0, 7) !== toVenueDate(Date.now()).slice(0, 7)) {
    await page.getByRole('button', { name: t('ui.nextMonth') }).click();
  }
  await page.getByTestId(`calendar-day-${session.date}`).click();
  await page.getByTestId(`session-${session.id}`).click();
}

/** Presses the button that opens the processor's form, and returns the form's page. */
export async function openCardForm(page: Page, buttonName: string | RegExp) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}
