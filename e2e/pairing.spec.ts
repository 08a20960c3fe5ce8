import { readFile } from 'node:fs/promises';
import { importFile } from '@chapter/backend/testing/spreadsheets';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Elena golfs and Casey plays chess, and each has one PNM who does too. */
async function party({ admin, exec, active, addEvent }) {
  await admin.patch(`/members/${exec.id}`, { interests: ['Golf'] });
  await admin.patch(`/members/${active.id}`, { interests: ['Chess'] });
  await importFile(exec, 'Name,Interests\nAva Stone,golfing\nZoe Park,"chess, baking"');
  const pnms = await admin.get('/pnms');
  const event = await addEvent({
    hostIds: [exec.id, active.id],
    expectedPnmIds: pnms.map(({ id }) => id),
  });
  const zoe = pnms.find(({ firstName }) => firstName === 'Zoe');
  return { event, zoe, path: `events/${event.id}/pairing` };
}

test('an imported roster becomes a published plan on an active’s device in two taps', async ({
  chapter,
  open,
}) => {
  const { event, zoe } = await party(chapter);
  const chair = await open(chapter.admin, `events/${event.id}`);
  const active = await open(chapter.active, `events/${event.id}`);

  await button(chair, 'Make a pairing plan').click();
  await expect(button(chair, 'Zoe Park, with Casey Brooks. Both like Chess')).toBeVisible();
  await expect(active.getByText('Your PNMs')).toBeHidden();
  await button(chair, 'Publish').click();
  await expect(button(active, /Zoe Park.*Rotation 1.*Both like Chess/)).toBeVisible();

  await active.context().setOffline(true);
  await button(active, 'Write a note on Zoe Park').click();
  await active.getByPlaceholder('How was your talk with Zoe?').fill('Plays the Sicilian');
  await button(active, 'Add note').click();
  await active.context().setOffline(false);
  await expect
    .poll(() => chapter.admin.get(`/pnms/${zoe.id}/notes`))
    .toMatchObject([{ text: 'Plays the Sicilian' }]);
});

test('the chair swaps, runs again, undoes, takes in a walk-in and shares', async ({
  chapter,
  open,
}) => {
  const { event, path } = await party(chapter);
  const page = await open(chapter.exec, path);
  await button(page, 'Make a pairing plan').click();
  await button(page, /^Ava Stone, with Elena/).click();
  await button(page, /^Swap/).click();
  await button(page, /Casey Brooks.*Swap with Zoe Park/).click();
  await expect(button(page, 'Unlock Ava Stone with Casey Brooks')).toBeVisible();

  await button(page, /Adjust and run again/).click();
  await page.getByLabel('Rotations', { exact: true }).fill('30');
  await button(page, 'Run again').click();
  await expect(page.getByText('Rotations must be a whole number from 1 to 12')).toBeVisible();
  await page.getByLabel('Rotations', { exact: true }).fill('3');
  // Held for a moment, since a button ignores a second tap that comes at once.
  await button(page, 'Run again').click({ delay: 400 });
  await expect(page.getByText('Rotation 3')).toBeVisible();
  await expect(button(page, 'Unlock Ava Stone with Casey Brooks')).toBeVisible();
  await page.getByText('Rotation 3').click();
  await expect(button(page, /^Ava Stone, Unpaired. Already meets every active/)).toBeVisible();
  await button(page, 'Undo the last change').click();
  await expect(page.getByText('Rotation 3')).toBeHidden();

  const jamie = await chapter.addPnm({ interests: ['Golf'] });
  await chapter.active.post('/attendance', { eventId: event.id, pnmId: jamie.id });
  await button(page, 'Add to the plan').click();
  await expect(button(page, /^Jamie Rivers, with Elena/)).toBeVisible();
  await button(page, /^Zoe Park, with Elena/).click();
  await button(page, 'Zoe is a no-show').click();
  await expect(button(page, /^Zoe Park/)).toBeHidden();

  await button(page, 'Plan options').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '1,Elena Ortiz,Jamie Rivers,,1.00,Both like Golf',
  );
});

test('an active’s "don’t pair" reaches the chair’s draft', async ({ chapter, open }) => {
  const { zoe, path } = await party(chapter);
  await chapter.admin.post(`/${path}`, { maxPerActive: 2 });
  const chair = await open(chapter.admin, path);
  const active = await open(chapter.active, `pnms/${zoe.id}`);
  await active.getByRole('switch', { name: /Don’t pair me with Zoe/ }).click();
  await button(chair, 'Fill the gaps').click();
  await expect(button(chair, /^Zoe Park, with Elena/)).toBeVisible();
});

test('a limit that leaves PNMs out is lifted in one tap', async ({ chapter, open }) => {
  const { event, path } = await party(chapter);
  const jamie = await chapter.addPnm();
  await chapter.active.post('/attendance', { eventId: event.id, pnmId: jamie.id });
  await chapter.admin.post(`/${path}`, { maxPerActive: 1 });
  const page = await open(chapter.exec, path);
  await expect(page.getByText('A limit of 1 per active leaves out 1 PNM')).toBeVisible();
  await button(page, 'Run again with 2 each').click();
  await expect(button(page, /^Jamie Rivers, with /)).toBeVisible();
});

test('Home shows an active her PNMs once they are published, offline too', async ({
  chapter,
  open,
}) => {
  const { path } = await party(chapter);
  await chapter.admin.post(`/${path}`, {});
  const [chair, home] = [await open(chapter.admin, path), await open(chapter.active)];
  const zoe = button(home, /Zoe Park.*Rotation 1.*Both like Chess/);
  await button(chair, 'Publish').click();
  await expect(zoe).toBeVisible();
  await expect(button(home, /Ava Stone/)).toBeHidden();

  await home.context().setOffline(true);
  await zoe.click();
  await expect(home.getByText('Best matches')).toBeVisible();
});

test('a bump team is made, put in order and deleted', async ({ chapter, open }) => {
  const page = await open(chapter.exec, 'bump-teams');
  await button(page, 'Add team').click();
  await button(page, /^Members/).click();
  await page.getByRole('checkbox', { name: /Casey Brooks/ }).click();
  await page.getByRole('checkbox', { name: /Elena Ortiz/ }).click();
  await button(page, 'Done (2)').click();
  await button(page, 'Move Elena Ortiz up').click();
  await button(page, 'Save').click();
  await button(page, /Elena Ortiz → Casey Brooks/).click();
  await button(page, 'Delete team').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No bump teams')).toBeVisible();
});
