import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readEmailedCode } from '../../dev/accounts';
import type { Backend } from '../../dev/backend';

export function createEmailAddress() {
  return `elif.${randomUUID().slice(0, 8)}@example.com`;
}

/** Screens lower in the stack stay in the page, so these select what is visible. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function enterEmailedCode(page: Page, t, backend: Backend, email: string) {
  const codeField = getField(page, t('auth.code.label'));
  await codeField.waitFor();
  await codeField.fill(await readEmailedCode(backend, email));
}

export async function signInWithPassword(page: Page, t, { email, password }) {
  await getButton(page, t('auth.welcome.signIn')).click();
  await getField(page, t('auth.fields.email')).fill(email);
  await getField(page, t('auth.fields.password')).fill(password);
  await getButton(page, t('auth.signIn.submit')).click();
}

/** Fills the first two steps of sign-up. Without `email`, the address on screen is kept. */
export async function fillSignUpSteps(page: Page, t, email?: string) {
  await getField(page, t('auth.fields.name')).fill('Elif Yılmaz');
  if (email) await getField(page, t('auth.fields.email')).fill(email);
  await getField(page, t('auth.fields.password')).fill('tram-to-the-bakery');
  await getButton(page, t('auth.signUp.continue')).click();
  await page.getByRole('checkbox', { name: t('auth.consent.terms.title') }).click();
  await getButton(page, t('auth.signUp.continue')).click();
}
