import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const SMALL_DARK_PHONE = { viewport: { width: 360, height: 740 }, colorScheme: 'dark' };
const ROSTER = `PNM ID,Last Name,First Name,Hobbies / Interests
101,Stone,Ava,"golfing, baking"
102,Park,Zoe,chess`;

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tap = (page, name) => button(page, name).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const fill = (page, label, text) => page.getByRole('textbox', { name: label }).fill(text);
const sees = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function signUp(page, name) {
  await fill(page, 'Your name', name);
  await fill(page, 'Email', `${randomUUID()}@example.edu`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await tap(page, 'Create account');
}

async function join(page, name, interests) {
  await signUp(page, name);
  await tap(page, 'Join chapter');
  await fill(page, 'Interests', interests);
  await tap(page, 'Save');
  await sees(page, /^Active · /);
}

test('three new users run a rush from sign-up to bids, using only the screens', async ({
  open,
}) => {
  const admin = await open(null, '', LAPTOP);

  const invitation = await test.step('the chair starts a chapter', async () => {
    await tap(admin, 'Create an account');
    await signUp(admin, 'Jordan Lee');
    await choose(admin, 'Start a chapter');
    await fill(admin, 'Chapter name', 'Gamma Rho');
    await choose(admin, 'Sorority');
    await fill(admin, 'School', 'Example State');
    await tap(admin, 'Create chapter');
    await tap(admin, 'Skip for now');
    await admin.goto('invite');
    return admin.getByText(/\/join\/\w{6}/).innerText();
  });
  const exec = await open(null, invitation);
  const active = await open(null, invitation, SMALL_DARK_PHONE);

  await test.step('two members join, and one is made an exec', async () => {
    await Promise.all([join(exec, 'Elena Ortiz', 'golf'), join(active, 'Casey Brooks', 'chess')]);
    await admin.goto('members');
    await tap(admin, /Elena Ortiz/);
    await choose(admin, 'Exec');
    await sees(exec, /^Exec · /);
  });

  await test.step("the council's roster is imported", async () => {
    await exec.goto('import');
    const chooser = exec.waitForEvent('filechooser');
    await tap(exec, 'Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) });
    await tap(exec, 'Import 2 rows');
    await expect(button(active, 'New: 2')).toBeVisible();
  });

  await test.step('an event gets its guests and a task', async () => {
    await exec.goto('events');
    await tap(exec, 'Plan an event');
    await fill(exec, 'Title', 'Open House');
    await exec.getByLabel('Starts').fill('2090-01-06T19:00');
    await tap(exec, 'Save event');
    await tap(exec, 'Pick expected PNMs');
    await tap(exec, 'Select all');
    await tap(exec, 'Done (2)');
    await sees(exec, 'Expected PNMs · 2');
    await tap(exec, /^Add task/);
    await fill(exec, 'Title', 'Print name tags');
    await tap(exec, /^Assigned to/);
    await exec.getByRole('checkbox', { name: /Casey Brooks/ }).click();
    await tap(exec, 'Done (1)');
    await tap(exec, 'Save task');

    await tap(active, 'My tasks: 1 open');
    await sees(active, /^Due /);
    await active.getByRole('checkbox', { name: 'Complete Print name tags' }).click();
    await expect(exec.getByRole('checkbox', { name: 'Complete Print name tags' })).toBeChecked();
  });
  const event = exec.url();

  await test.step('the pairing plan reaches the active, who writes a note', async () => {
    await active.goto(event);
    await tap(exec, 'Make a pairing plan');
    await tap(exec, 'Publish');
    await expect(button(active, /Zoe Park.*Both like Chess/)).toBeVisible();
    await tap(active, 'Write a note on Zoe Park');
    await choose(active, '5 stars');
    await tap(active, 'Add note');
    await expect(active.getByRole('dialog')).toBeHidden();
  });

  await test.step('the door takes a known PNM and a walk-in with no signal', async () => {
    await exec.goto(`${event}/door`);
    await expect(button(exec, /^Check in Zoe Park/)).toBeVisible();
    await exec.context().setOffline(true);
    await tap(exec, /^Check in Zoe Park/);
    await sees(exec, 'Pending');
    await exec.getByRole('searchbox').fill('tori banks');
    await tap(exec, 'Add and check in');
    await sees(exec, '2 checked in');
    await exec.context().setOffline(false);
    await sees(active, 'Checked in · 2');
  });

  await test.step("the laptop's open PNM survives a reload, and its link opens on a phone", async () => {
    await admin.goto('pnms');
    await tap(admin, /^Zoe Park.*5\.00/);
    await expect(admin).toHaveURL(/open=/);
    await admin.reload();
    await active.goto(admin.url());
    for (const page of [admin, active])
      await expect(page.getByRole('heading', { name: 'Zoe Park' })).toBeVisible();
  });

  await test.step('a vote moves her on, and she is offered a bid', async () => {
    const profile = admin.url();
    await tap(admin, 'Start vote');
    await tap(admin, 'Open vote');
    await choose(admin, 'Yes');
    await active.goto(admin.url());
    await choose(active, 'Yes');
    await sees(admin, '2 voted');
    await tap(admin, 'Close vote');
    await tap(admin.getByRole('dialog'), 'Close vote');
    await sees(active, /^Passed$/);

    await admin.goto(profile);
    await sees(admin, 'Stage: Met');
    await tap(admin, 'Offer bid');
    await active.goto('');
    await expect(button(active, 'Bids offered: 1')).toBeVisible();
  });

  await test.step('the list is exported, and a member leaves', async () => {
    await tap(admin, 'List tools');
    await tap(admin.getByRole('dialog'), /^Export/);
    await choose(admin, 'CSV');
    const download = admin.waitForEvent('download');
    await tap(admin, 'Export');
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /Stone[^]*Banks[^]*Park.*Offered/,
    );

    await active.goto('more');
    await tap(active, /Leave chapter/);
    await tap(active.getByRole('dialog'), 'Leave');
    await expect(button(active, 'Join chapter')).toBeVisible();
  });
});
