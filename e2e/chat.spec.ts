import { test, expect } from './support/fixtures';

const channelId = async ({ admin }, name) =>
  (await admin.get('/channels')).find((channel) => channel.name === name).id;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, text) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });

async function say(page, text) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance 10: a message and a check-in made offline are pending, then delivered once each', async ({
  chapter,
  open,
}) => {
  const all = await channelId(chapter, 'all');
  const pnm = await chapter.addPnm({ firstName: 'Ava', lastName: 'Stone' });
  const event = await chapter.addEvent();
  const watcher = await open(chapter.exec, `chat/${all}`);
  const page = await open(chapter.active, `events/${event.id}/door`);
  await expect(page.getByRole('button', { name: /^Check in Ava Stone/ })).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Check in Ava Stone/ }).click();
  await page.getByRole('radio', { name: /Arrived/ }).click();
  await expect(
    page.getByRole('button', { name: /Ava Stone is checked in.*Pending/ }),
  ).toBeVisible();
  await page.goto(`chat/${all}`);
  await say(page, 'Ava is here');
  await expect(bubble(page, 'Ava is here')).toContainText('Pending');
  await expect(page.getByText('2 changes waiting to send')).toBeVisible();
  expect(await chapter.admin.get(`/channels/${all}/messages`)).toEqual([]);

  await page.context().setOffline(false);
  await expect(bubble(page, 'Ava is here')).not.toContainText('Pending');
  await expect(bubble(watcher, 'Ava is here')).toHaveCount(1);
  expect(await chapter.admin.get(`/channels/${all}/messages`)).toHaveLength(1);
  expect(await chapter.admin.get(`/events/${event.id}/attendance`)).toMatchObject([
    { pnmId: pnm.id },
  ]);
});

test('a draft survives a reload, and its mention is a card until the PNM is deleted', async ({
  chapter,
  open,
}) => {
  const pnm = await chapter.addPnm({ firstName: 'Ava', lastName: 'Stone' });
  const page = await open(chapter.active, `chat/${await channelId(chapter, 'all')}`);
  await box(page).fill('<b>Who met her?</b>');
  await button(page, 'Mention a PNM').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Ava Stone/ })
    .click();
  await expect(button(page, 'Remove Ava Stone')).toBeVisible();
  await page.reload();
  await box(page).press('Enter');
  await expect(box(page)).toHaveValue('');

  const sent = bubble(page, '<b>Who met her?</b>');
  await expect(sent).not.toContainText('Pending');
  await sent.getByRole('button', { name: /Ava Stone/ }).click();
  await expect(page).toHaveURL(new RegExp(`pnms/${pnm.id}$`));
  await page.goBack();
  await chapter.admin.delete(`/pnms/${pnm.id}`);
  await expect(sent).toContainText('Removed PNM');
});

test('namesakes offered for a typed @ are told apart, and a double tap keeps the mention', async ({
  chapter,
  open,
}) => {
  const name = { firstName: 'Mary Kate', lastName: 'Van Berg' };
  await chapter.addPnm({ ...name, hometown: 'Austin, TX' });
  const pnm = await chapter.addPnm({ ...name, hometown: 'Reno, NV' });
  const all = await channelId(chapter, 'all');
  const page = await open(chapter.active, `chat/${all}`);
  await box(page).fill('Who met @mary kate van ');
  await expect(page.getByRole('button', { name: /Van Berg · Austin/ })).toBeVisible();
  await page.getByRole('button', { name: /Van Berg · Reno/ }).dblclick();
  await button(page, 'Send').click();
  await expect
    .poll(() => chapter.admin.get(`/channels/${all}/messages`))
    .toMatchObject([{ mentionPnmId: pnm.id }]);
});

test("a PNM's page starts their thread, which others find in Chat", async ({ chapter, open }) => {
  const pnm = await chapter.addPnm({ firstName: 'Ava', lastName: 'Stone' });
  const other = await open(chapter.exec, 'chat');
  const page = await open(chapter.active, `pnms/${pnm.id}`);
  await page.getByRole('button', { name: /Start a thread/ }).click();
  await say(page, 'She rows too');
  await other.getByRole('button', { name: /Ava Stone, 1 unread/ }).click();
  await expect(bubble(other, 'She rows too')).toBeVisible();
});

test('unread counts clear offline, and on other devices after one write', async ({
  chapter,
  open,
}) => {
  const all = await channelId(chapter, 'all');
  for (const text of ['One', 'Two', 'Three']) {
    await chapter.exec.post('/messages', { channelId: all, text });
  }
  const page = await open(chapter.active);
  const writes = [];
  page.on('request', (request) => request.url().endsWith('/read') && writes.push(request));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await button(page, 'Chat, 3 new').click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /#all, 3 unread/ }).click();
  await expect(bubble(page, 'Three')).toBeVisible();
  await expect(button(page, 'Chat')).toBeVisible();

  await page.context().setOffline(false);
  const marks = async () =>
    (await chapter.active.get('/sync')).changes.filter((one) => one.collection === 'channelReads');
  await expect.poll(marks, { timeout: 30_000 }).toMatchObject([{ row: { position: 3 } }]);
  expect(writes).toHaveLength(1);
});

test('an active reads announcements, and has no way into #execs', async ({ chapter, open }) => {
  const page = await open(chapter.active, `chat/${await channelId(chapter, 'execs')}`);
  await button(page, 'See all channels').click();
  await expect(page.getByRole('button', { name: /^#/ })).toHaveCount(2);
  await page.getByRole('button', { name: /^#announcements/ }).click();
  await expect(page.getByText('Only execs post announcements.')).toBeVisible();
  await expect(box(page)).toHaveCount(0);
});

test('an exec adds a channel and deletes it', async ({ chapter, open }) => {
  const page = await open(chapter.exec, 'chat');
  await button(page, 'Add channel').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('#decor');
  await button(page, 'Add').click();
  await say(page, 'Balloons?');
  await expect(bubble(page, 'Balloons?')).not.toContainText('Pending');
  await button(page, 'Delete channel').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('button', { name: /^#/ })).toHaveCount(3);
  expect(await chapter.admin.get('/channels')).toHaveLength(3);
});

test('scrolling up reaches the first message with no gap, while new ones move the window', async ({
  chapter,
  open,
}) => {
  const all = await channelId(chapter, 'all');
  let sent = 0;
  async function post(count) {
    for (const last = sent + count; sent < last;) {
      await chapter.exec.post('/messages', { channelId: all, text: `No. ${++sent}` });
    }
  }
  await post(130);
  const page = await open(chapter.active, `chat/${all}`);
  await expect(bubble(page, 'No. 130')).toBeInViewport();
  await post(3);
  await expect(bubble(page, 'No. 133')).toBeInViewport();

  const met = new Set();
  await page.mouse.move(190, 400);
  await expect(async () => {
    for (const text of await page.getByText(/^No\. \d+$/).allTextContents()) met.add(text);
    await page.mouse.wheel(0, -300);
    expect(met.has('No. 1')).toBe(true);
  }).toPass({ intervals: [50], timeout: 45_000 });
  expect(met.size).toBe(133);
});
