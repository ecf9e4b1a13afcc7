import type { Page } from '@playwright/test';

/** `session` is in the month that the calendar shows or in the next one. */
export async function selectSession(page: Page, t: (key: string) => string, session: { id: string; date: string }) {
  const day = page.getByTestId(`calendar-day-${session.date}`);
  await page
    .getByTestId(/^calendar-day-/)
    .first()
    .waitFor();
  if (!(await day.isVisible())) {
    await page.getByRole('button', { name: t('ui.nextMonth') }).click();
  }
  await day.click();
  await page.getByTestId(`session-${session.id}`).click();
}

/** Presses the button that opens the processor's form, and returns the form's page. */
export async function openCardForm(page: Page, buttonName: string | RegExp) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}
