import type { Page } from '@playwright/test';
import type { Account } from '../../dev/accounts';
import type { Backend } from '../../dev/backend';
import { getBirthDate } from '../../dev/orders';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';

export function getTomorrow() {
  return addCalendarDays(toVenueDate(Date.now()), 1);
}

export async function createTomorrowSession(backend: Backend, capacity: number) {
  const request = { date: getTomorrow(), startTime: '21:00', endTime: '23:00', capacity };
  return (await backend.venue.post('/venue/sessions', request)).data;
}

export async function createChildren(account: Account, agesByName: Record<string, number>) {
  const children = [];
  for (const [index, [name, age]] of Object.entries(agesByName).entries()) {
    const request = { name, birthDate: getBirthDate(age), avatarId: `child-${(index % 4) + 1}` };
    children.push((await account.api.post('/members', request)).data);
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
