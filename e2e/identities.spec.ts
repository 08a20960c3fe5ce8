import { startServerWithProvider } from '@chapter/backend/testing/identity-provider';
import { issueResetCode } from '../backend/src/features/identities/passwords';
import { expect, test, WEB_ROOT } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('social sign-in shows only where it is set up, and leads to chapter setup', async ({
  open,
}) => {
  const plain = await open(null);
  await expect(button(plain, 'Sign in')).toBeVisible();
  await expect(button(plain, /Continue with/)).toHaveCount(0);

  const server = await startServerWithProvider({ webRoot: WEB_ROOT });
  server.provider.person = { sub: 'sam', email: 'sam@example.edu', name: 'Sam Lee' };
  const page = await open(null, `${server.url}/app/`);
  await button(page, 'Continue with Campus').click();
  await expect(page).toHaveURL(`${server.url}/app/setup`);
  await page.close();
  await server.close();
});

test('a member changes her password, then deletes her account', async ({ chapter, open }) => {
  const page = await open(chapter.active, 'account');
  await page.getByLabel('Current password').fill('wrong');
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Change password').click();
  await expect(page.getByText('That is not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill(chapter.active.password);
  await page.getByLabel('New password').press('Enter');
  await expect(page.getByText(/Password changed/)).toBeVisible();

  await button(page, 'Delete my account').click();
  await page.getByRole('dialog').getByLabel('Current password').fill('a new password');
  await button(page, 'Delete for good').click();
  await expect(page).toHaveURL(/sign-in/);
  expect(await chapter.admin.get('/members')).toHaveLength(2);
});

test("the operator's link sets a new password and signs in", async ({ server, chapter, open }) => {
  const code = await issueResetCode(server.services.db, new Date(), chapter.active.email);
  const page = await open(null, `reset-password?code=${code}`);
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Save and sign in').click();
  await expect(page.getByText(/, Casey/)).toBeVisible();
});
