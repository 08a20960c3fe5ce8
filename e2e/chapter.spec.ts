import { randomUUID } from 'node:crypto';
import { chromium } from '@playwright/test';
import { LAUNCH, PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { storedText } from './support/stored-text';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const dialog = (page) => page.getByRole('dialog').or(page.getByRole('alertdialog'));

async function signUp(page, name) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(`${randomUUID()}@example.edu`);
  await field(page, 'Password').fill('correct horse');
  await button(page, 'Create account').click();
}

async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function foundChapter(page) {
  await button(page, 'Create an account').click();
  await signUp(page, 'Jordan Lee');
  await page.getByRole('radio', { name: 'Start a chapter' }).click();
  await field(page, 'Chapter name').fill('Alpha Test');
  await page.getByRole('radio', { name: 'Sorority' }).click();
  await field(page, 'School').fill('Example State');
  await button(page, 'Create chapter').click();
  await expect(page.getByText('What are you into?')).toBeVisible();
  await button(page, 'Skip for now').click();
}

test('acceptance 1: a new user creates a chapter and is its admin', async ({ open }) => {
  const page = await open(null);
  await foundChapter(page);
  await expect(page.getByText(/^Admin · /)).toBeVisible();
  for (const name of ['Add PNM', 'Add your first PNM', 'Create an interest form', 'Copy code'])
    await expect(button(page, name)).toBeVisible();
});

test('acceptance 2: a second user joins by code as an active', async ({ chapter, open }) => {
  const admin = await open(chapter.admin, 'members');
  const page = await open(null);
  await button(page, 'Create an account').click();
  await signUp(page, 'Morgan Diaz');
  await field(page, 'Invite code').fill('000000');
  await field(page, 'Invite code').press('Enter');
  await expect(page.getByText(/No chapter has that code/)).toBeVisible();
  await field(page, 'Invite code').fill(chapter.chapter.inviteCode.toLowerCase());
  await button(page, 'Join chapter').click();
  await field(page, 'Hometown').fill('Austin, TX');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Active · /)).toBeVisible();

  await expect(admin.getByRole('heading', { name: 'Actives · 2' })).toBeVisible();
  await admin.getByRole('button', { name: /Morgan Diaz/ }).click();
  await expect(admin.getByText('Austin, TX')).toBeVisible();
});

test('an invite link survives signing up', async ({ chapter, open }) => {
  const { inviteCode } = chapter.chapter;
  const page = await open(null, `join/${inviteCode}`);
  await signUp(page, 'Morgan Diaz');
  // Chapter setup lies beneath the invitation, with a field of the same name.
  await expect(field(page, 'Invite code').last()).toHaveValue(inviteCode);
  await button(page, 'Join chapter').click();
  await button(page, 'Skip for now').click();
  await expect(page.getByText(/^Active · /)).toBeVisible();
  await page.goto(`join/${inviteCode}`);
  await expect(page.getByText("You're already in Alpha Test")).toBeVisible();
});

test("the next user of a phone gets none of the last one's data or queue", async ({
  server,
  chapter,
  open,
}) => {
  const { active } = chapter;
  await chapter.addPnm();
  await chapter.addTask({ assigneeIds: [active.id] });
  const page = await open(active, 'tasks');
  await page.route('**/tasks/*', (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Complete Print name tags' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 unsent change');
  await button(dialog(page), 'Sign out').click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, (await server.newChapter()).exec);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('No PNMs yet')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Rivers|Print name tags/);
  expect(await chapter.admin.get('/tasks')).toMatchObject([{ status: 'open' }]);
});

test("removing a member wipes the chapter from that member's device", async ({ chapter, open }) => {
  await chapter.addPnm();
  const page = await open(chapter.active);
  await expect.poll(() => storedText(page)).toContain('Rivers');
  const admin = await open(chapter.admin, `members/${chapter.active.id}`);
  await button(admin, 'Remove from chapter').click();
  await button(dialog(admin), 'Remove').click();
  await expect(page.getByText('You are no longer a member of that chapter')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Rivers');
});

test('the only admin hands over before leaving', async ({ chapter, open }) => {
  const page = await open(chapter.admin, 'more');
  await expect(page.getByText(/You're the only admin/)).toBeVisible();
  await page.goto(`members/${chapter.exec.id}`);
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(dialog(page), 'Make admin').click();
  await expect(page.getByRole('radio', { name: 'Admin' })).toBeChecked();
  await button(page, 'Back').click();
  await button(page, /Leave chapter/).click();
  await button(dialog(page), 'Leave').click();
  await expect(button(page, 'Join chapter')).toBeVisible();
});

test('an admin renames, reorders, deletes and adds stages', async ({ chapter, open }) => {
  await chapter.addPnm();
  const page = await open(chapter.admin, 'chapter/stages');
  await field(page, 'Stage 1').fill('Signed up');
  await button(page, 'Move Invited back up').click();
  await button(page, 'Delete Final round').click();
  await button(page, 'Add a stage').click();
  await field(page, 'Stage 5').fill('met');
  await button(page, 'Save stages').click();
  await expect(page.getByText('Give each stage its own name')).toBeVisible();
  await field(page, 'Stage 5').fill('Pledged');
  await field(page, 'Stage 5').press('Enter');
  await expect(page.getByText('Stages saved')).toBeVisible();
  expect(Object.entries((await chapter.admin.get('/dashboard')).stageCounts).join(' ')).toBe(
    'Signed up,1 Invited back,0 Met,0 Selected,0 Pledged,0 Cut,0',
  );
});

test('an admin replaces the invite code', async ({ chapter, open }) => {
  const page = await open(chapter.admin, 'invite');
  await button(page, 'Make a new code').click();
  await button(dialog(page), 'Replace code').click();
  await expect(page.getByText('The new code is ready')).toBeVisible();
  const { inviteCode } = (await chapter.admin.get('/me')).chapter;
  expect(inviteCode).not.toBe(chapter.chapter.inviteCode);
  await expect(page.getByText(inviteCode, { exact: true })).toBeVisible();
});

test("deleting the chapter takes the chapter's name", async ({ chapter, open }) => {
  const page = await open(chapter.admin, 'more');
  await button(page, /Delete chapter/).click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText("That isn't the chapter's name")).toBeVisible();
  await page.getByLabel(/to confirm/).fill('alpha test');
  await page.getByLabel(/to confirm/).press('Enter');
  await expect(button(page, 'Join chapter')).toBeVisible();
  expect((await chapter.active.get('/me')).chapter).toBeNull();
});

test('the app works over plain HTTP on a local network', async ({ server }) => {
  const args = ['--host-resolver-rules=MAP chapter-house.test 127.0.0.1', '--no-proxy-server'];
  const browser = await chromium.launch({ ...LAUNCH, args });
  try {
    const page = await browser.newPage(PHONE);
    await page.goto(`http://chapter-house.test:${new URL(server.url).port}/app/`);
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
    await foundChapter(page);
    await button(page, 'Copy code').click();
    await expect(page.getByText('Code copied')).toBeVisible();
    await page.reload();
    await expect(page.getByText(/^Admin · /)).toBeVisible();
  } finally {
    await browser.close();
  }
});
