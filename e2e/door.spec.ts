import { expect, test } from './support/fixtures';

const searchOf = (page) => page.getByRole('searchbox', { name: 'Name, number or phone' });
const latestOf = (page) => page.getByRole('status', { name: 'Latest check-in' });
const checkInOf = (page, name) => page.getByRole('button', { name: `Check in ${name}` });
const addOf = (page) => page.getByRole('button', { name: 'Add and check in' });
const cameTo = (person, event) => () => person.get(`/events/${event.id}/attendance`);

/** Counts the taps that reach the page from now on. */
async function countTaps(page) {
  await page.evaluate(() => {
    const taps = Object.assign(window, { taps: 0 });
    addEventListener('pointerdown', () => taps.taps++, true);
  });
  return () => page.evaluate('window.taps');
}

test('from the event, a known PNM takes 1 tap after typing and a new one at most 2', async ({
  chapter,
  open,
}) => {
  await chapter.addPnm({ firstName: 'Zoë', lastName: "O'Dell" });
  await chapter.addPnm();
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `events/${event.id}`);
  await page.getByRole('button', { name: 'Open check-in' }).tap();
  await expect(searchOf(page)).toBeFocused();
  const taps = await countTaps(page);

  await page.keyboard.type('odel');
  await expect(checkInOf(page, 'Jamie Rivers')).toBeHidden();
  await checkInOf(page, "Zoë O'Dell").tap();
  await expect(latestOf(page)).toContainText("Zoë O'Dell");
  await expect(searchOf(page)).toHaveValue('');
  await expect(searchOf(page)).toBeFocused();
  expect(await taps()).toBe(1);

  await page.keyboard.type('hunter banks 202-555-0177 golf');
  await addOf(page).tap();
  await expect(latestOf(page)).toContainText('Hunter Banks');
  await expect(searchOf(page)).toBeFocused();
  expect(await taps()).toBe(1 + 1);

  await page.keyboard.type('Jake');
  await addOf(page).tap();
  await expect(page.getByLabel("Jake's last name or initial")).toBeFocused();
  await page.keyboard.type('T');
  await addOf(page).tap();
  await expect(latestOf(page)).toContainText('Jake T');
  await expect(searchOf(page)).toBeFocused();
  expect(await taps()).toBe(1 + 1 + 2);

  await expect.poll(cameTo(chapter.exec, event)).toHaveLength(3);
  expect(await chapter.exec.get('/pnms')).toContainEqual(
    expect.objectContaining({ lastName: 'Banks', phone: '202-555-0177', interests: ['Golf'] }),
  );
});

test('acceptance 10, check-in: offline it shows as pending, then is delivered once', async ({
  chapter,
  open,
}) => {
  const pnm = await chapter.addPnm();
  const event = await chapter.addEvent();
  const page = await open(chapter.active, `events/${event.id}/door`);
  await expect(checkInOf(page, 'Jamie Rivers')).toBeVisible();

  await page.context().setOffline(true);
  await checkInOf(page, 'Jamie Rivers').tap();
  await expect(latestOf(page)).toContainText('Pending');
  await expect(page.getByText('1 checked in')).toBeVisible();
  expect(await cameTo(chapter.active, event)()).toEqual([]);

  await page.context().setOffline(false);
  await expect(latestOf(page)).not.toContainText('Pending');
  expect(await cameTo(chapter.active, event)()).toMatchObject([
    { pnmId: pnm.id, checkedInBy: chapter.active.id },
  ]);
});

test('two members check in one PNM at once: one record and no error', async ({ chapter, open }) => {
  await chapter.addPnm();
  const event = await chapter.addEvent();
  const pages = await Promise.all(
    [chapter.exec, chapter.active].map((who) => open(who, `events/${event.id}/door`)),
  );
  // Offline, neither hears of the other's tap before making their own.
  for (const page of pages) {
    await expect(checkInOf(page, 'Jamie Rivers')).toBeVisible();
    await page.context().setOffline(true);
  }
  for (const page of pages) {
    await checkInOf(page, 'Jamie Rivers').tap();
    await expect(latestOf(page)).toContainText('Pending');
  }
  await Promise.all(pages.map((page) => page.context().setOffline(false)));

  for (const page of pages) {
    await expect(latestOf(page)).not.toContainText('Pending');
    await expect(page.getByText('1 checked in')).toBeVisible();
    await expect(page.getByText(/not sent/)).toBeHidden();
  }
  expect(await cameTo(chapter.exec, event)()).toHaveLength(1);
});

test('offline: add a PNM, check them in, write a note, close the app, reopen, reconnect: all three arrive once each', async ({
  chapter,
  open,
}) => {
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `events/${event.id}/door`);
  await expect(searchOf(page)).toBeVisible();
  await page.waitForFunction(
    async () => (await navigator.serviceWorker.ready).active?.state === 'activated',
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const device = page.context();
  await device.setOffline(true);

  await searchOf(page).fill('ava stone');
  await addOf(page).tap();
  await page.getByRole('button', { name: 'Open Ava Stone' }).tap();
  await page.getByLabel('Your note').fill('Runs the climbing club');
  await page.getByRole('button', { name: 'Add note' }).tap();
  await expect(page.getByText('3 changes waiting to send').filter({ visible: true })).toBeVisible();
  await page.close();

  const reopened = await device.newPage();
  await reopened.goto(`events/${event.id}/door`);
  await expect(reopened.getByText('1 checked in')).toBeVisible();
  await expect(
    reopened.getByText('3 changes waiting to send').filter({ visible: true }),
  ).toBeVisible();
  expect(await chapter.exec.get('/pnms')).toEqual([]);
  await device.setOffline(false);

  const rowsIn = async (name) =>
    (await chapter.exec.get('/sync')).changes
      .filter(({ collection }) => collection === name)
      .map(({ row }) => row);
  await expect.poll(() => rowsIn('notes')).toHaveLength(1);
  const pnms = await rowsIn('pnms');
  expect(pnms).toMatchObject([{ firstName: 'Ava', lastName: 'Stone' }]);
  expect(await rowsIn('attendance')).toMatchObject([{ pnmId: pnms[0].id }]);
  expect(await rowsIn('notes')).toMatchObject([
    { pnmId: pnms[0].id, text: 'Runs the climbing club' },
  ]);
});

test('a cut PNM is found and marked, a full room only warns, and Undo takes it back', async ({
  chapter,
  open,
}) => {
  const inside = await chapter.addPnm();
  await chapter.addPnm({ firstName: 'Sam', lastName: 'Lee', stage: 'Cut' });
  const event = await chapter.addEvent({ capacity: 1 });
  await chapter.exec.post('/attendance', { eventId: event.id, pnmId: inside.id });
  const page = await open(chapter.active, `events/${event.id}/door`);
  await expect(page.getByText('Everyone is here')).toBeVisible();

  await searchOf(page).fill('sam');
  await expect(checkInOf(page, 'Sam Lee')).toContainText('Cut');
  await expect(addOf(page)).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(page.getByText('1 over capacity')).toBeVisible();
  await expect.poll(cameTo(chapter.active, event)).toHaveLength(2);

  await latestOf(page).getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByText('1 checked in')).toBeVisible();
  await expect.poll(cameTo(chapter.active, event)).toMatchObject([{ pnmId: inside.id }]);
});

test('a line that looks like someone known warns, and offers them', async ({ chapter, open }) => {
  const known = await chapter.addPnm({
    firstName: 'Michael',
    lastName: 'Ross',
    hometown: 'Austin',
  });
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `events/${event.id}/door`);

  await searchOf(page).fill('Mike Ross, likes hiking');
  await expect(page.getByText(/Might be Michael Ross · Austin/)).toBeVisible();
  await expect(addOf(page)).toBeVisible();
  await checkInOf(page, 'Michael Ross').tap();
  await expect.poll(cameTo(chapter.exec, event)).toMatchObject([{ pnmId: known.id }]);
});

test('typing faster than a slow phone draws loses no letter and breaks nothing', async ({
  chapter,
  open,
}) => {
  const names = ['Ava', 'Avery', 'Bea', 'Cleo', 'Dana', 'Eve', 'Faye', 'Gia', 'Hana', 'Ida'];
  for (const firstName of names) await chapter.addPnm({ firstName });
  const page = await open(chapter.exec, `events/${(await chapter.addEvent()).id}/door`);
  await expect(checkInOf(page, 'Ava Rivers')).toBeVisible();
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  for (const name of names) {
    await page.keyboard.type(`${name} r`, { delay: 10 });
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('10 checked in')).toBeVisible();
});
