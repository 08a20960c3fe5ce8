import { test, expect } from './support/fixtures';

// The header's bell comes before Home's tile of the same name.
const button = (page, name) => page.getByRole('button', { name, exact: true }).first();

const assign = ({ exec, active }, title) =>
  exec.post('/tasks', { title, assigneeIds: [active.id] });

async function post({ exec }, name, text) {
  const { id } = (await exec.get('/channels')).find((channel) => channel.name === name);
  await exec.post('/messages', { channelId: id, text });
}

/** Opens Home with the browser's notification setting at `permission`, and collects the pushes. */
async function listen(open, person, permission) {
  const page = await open(person);
  await page.addInitScript(
    (value) => Object.defineProperty(Notification, 'permission', { value }),
    permission,
  );
  await expect(button(page, 'Notifications')).toBeVisible();
  await page.reload();
  const pushes = [];
  page.on('console', (line) => line.text().startsWith('[push]') && pushes.push(line.text()));
  await expect(button(page, 'Notifications')).toBeVisible();
  return { page, pushes };
}

test('a task, a vote and messages are pushed once each and open from the list', async ({
  chapter,
  open,
}) => {
  const { page, pushes } = await listen(open, chapter.active, 'granted');
  const pnmIds = [(await chapter.addPnm()).id];
  await post(chapter, 'execs', 'For execs only');
  await assign(chapter, 'Order food');
  const vote = await chapter.exec.post('/votes', { pnmIds, purpose: 'select', quorum: 1 });
  await post(chapter, 'announcements', 'Doors at 7');
  await post(chapter, 'all', 'Who has the tape?');
  await button(page, 'Notifications, 4 new').click();
  await expect.poll(() => pushes).toHaveLength(4);
  expect(pushes.join()).not.toContain('For execs only');

  await page.getByRole('button', { name: /A vote is open/ }).click();
  await expect(page).toHaveURL(new RegExp(`votes/${vote.id}$`));
  await page.goBack();
  await page.getByRole('button', { name: /Announcement from/ }).click();
  await expect(page.getByRole('heading', { name: '#announcements' })).toBeVisible();
  await page.goto('');
  await button(page, 'Notifications, 2 new').click();
  await button(page, 'Mark all as seen').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Notifications, / })).toHaveCount(0);
  await expect(button(page, 'Notifications')).toBeVisible();
  expect(pushes).toHaveLength(4);

  const seenIds = async () => (await chapter.active.patch('/notifications', {})).seenIds;
  await expect.poll(seenIds, { timeout: 30_000 }).toContain(`vote:${vote.id}`);
});

test('with permission denied there are only badges', async ({ chapter, open }) => {
  const { page, pushes } = await listen(open, chapter.active, 'denied');
  await assign(chapter, 'Order food');
  await button(page, 'Notifications, 1 new').click();
  await expect(page.getByRole('button', { name: /Task assigned to you/ })).toBeVisible();
  expect(pushes).toEqual([]);
});

test('a kind that is switched off raises nothing', async ({ chapter, open }) => {
  const page = await open(chapter.active, 'notifications/settings');
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await saved;
  await post(chapter, 'all', 'Who has the tape?');
  await assign(chapter, 'Order food');
  await page.goto('');
  await expect(button(page, 'Chat, 1 new')).toBeVisible();
  await expect(button(page, 'Notifications, 1 new')).toBeVisible();
});
