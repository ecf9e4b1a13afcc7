import { createEmailAddress, enterEmailedCode, fillSignUpSteps, getButton } from '../support/account';
import { expect, test } from '../support/fixtures';

test('a new user signs up, and Home shows no tickets and a "Buy tickets" prompt', async ({ page, app, backend, t }) => {
  const email = createEmailAddress();
  await app.open();

  await getButton(page, 'Create account').click();
  await fillSignUpSteps(page, t, email);
  await enterEmailedCode(page, t, backend, email);

  await expect(page.getByText(/No tickets yet/)).toBeVisible();
  await expect(getButton(page, 'Buy tickets')).toBeVisible();
});
