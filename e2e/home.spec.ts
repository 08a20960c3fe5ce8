import { expect, test } from './support/fixtures';
import { storedText } from './support/stored-text';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test("Home's counts and chart follow what others do", async ({ chapter, open }) => {
  const { admin, active } = chapter;
  const page = await open(active);
  await expect(page.getByText('No PNMs yet')).toBeVisible();
  await expect(button(page, 'Add your first PNM')).toBeHidden();

  const jamie = await chapter.addPnm();
  const sam = await chapter.addPnm({ firstName: 'Sam', stage: 'Met' });
  await admin.patch(`/pnms/${sam.id}`, { stage: 'Cut' });
  await admin.patch(`/pnms/${jamie.id}/bid-stage`, { bidStage: 'Accepted' });
  await admin.post('/votes', { pnmIds: [jamie.id], purpose: 'select', quorum: 1 });
  await chapter.addTask({ assigneeIds: [active.id] });
  await chapter.addEvent();

  for (const name of [
    'New: 1',
    'Met: 0',
    'Cut: 1',
    'Bids accepted: 1',
    '1 open vote',
    'My tasks: 1 open',
    '1 event this week',
  ])
    await expect(button(page, name)).toBeVisible();
  await expect(page.getByRole('img', { name: '1 of 2 reached Met' })).toBeVisible();
  await button(page, 'Check in').click();
  await expect(page).toHaveURL(/\/door$/);
});

test('one search finds PNMs, events, tasks and members', async ({ chapter, open }) => {
  await chapter.addPnm({ firstName: 'Cassie' });
  await chapter.addPnm();
  await chapter.addEvent({ title: 'Casino night' });
  await chapter.addTask({ title: 'Count the cash' });
  const page = await open(chapter.exec, 'search');
  await page.getByPlaceholder('Search the chapter').fill('cas');
  for (const name of [/Cassie Rivers/, /Casino night/, /Count the cash/, /Casey Brooks/])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await expect(page.getByText('Jamie Rivers')).toBeHidden();
  await page.getByRole('button', { name: /Casey Brooks/ }).click();
  await expect(page).toHaveURL(new RegExp(`members/${chapter.active.id}$`));
});

test('the app reopens offline with what it had', async ({ chapter, open }) => {
  await chapter.addPnm();
  const page = await open(chapter.exec);
  await expect(button(page, 'New: 1')).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await expect.poll(() => storedText(page)).toContain('Rivers');
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(button(page, 'New: 1')).toBeVisible();
});

test('a refused change is kept in Not sent until it is discarded', async ({ chapter, open }) => {
  const task = await chapter.addTask({ assigneeIds: [chapter.active.id] });
  const page = await open(chapter.active, 'tasks');
  const tick = page.getByRole('checkbox', { name: 'Complete Print name tags' });
  await expect(tick).toBeVisible();
  await page.route('**/tasks/*', async (route) => {
    await chapter.admin.send('DELETE', `/tasks/${task.id}`);
    await route.continue();
  });
  await tick.click();
  await page.getByRole('button', { name: /1 change not sent/ }).click();
  await page.reload();
  await expect(page.getByText('That task no longer exists')).toBeVisible();

  await button(page, 'Copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  const retried = page.waitForResponse(`**/tasks/${task.id}*`);
  await button(page, 'Retry').click();
  expect((await retried).status()).toBe(404);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'Discard').click();
  await expect(page.getByText('Nothing was turned down')).toBeVisible();
});
