import { expect, test } from './support/fixtures';

const tickOf = (page, title) => page.getByRole('checkbox', { name: `Complete ${title}` });
const statuses = (person) => async () => (await person.get('/tasks')).map(({ status }) => status);

/** A finger's drag, sent as touch events. */
async function swipe(page, target, distance) {
  const { x, y, height } = await target.boundingBox();
  const touch = await page.context().newCDPSession(page);
  const at = (moved) => [{ x: x + 10 + moved, y: y + height / 2 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 10; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at((distance * step) / 10),
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 9: an active swipes their task done, and the count on Home drops on another device', async ({
  chapter,
  open,
}) => {
  await chapter.addTask({ assigneeIds: [chapter.active.id] });
  await chapter.addTask({ title: 'Buy ice', assigneeIds: [chapter.active.id] });
  const home = await open(chapter.active);
  await expect(home.getByRole('button', { name: 'My tasks: 2 open' })).toBeVisible();

  const page = await open(chapter.active, 'tasks');
  await expect(tickOf(page, 'Print name tags')).not.toBeChecked();
  await swipe(page, page.getByText('Print name tags'), 220);

  await expect(tickOf(page, 'Print name tags')).toBeChecked();
  await expect(home.getByRole('button', { name: 'My tasks: 1 open' })).toBeVisible();
  expect((await statuses(chapter.active)()).sort()).toEqual(['done', 'open']);
});

test('a mouse drags a task done without opening it, and a short drag does nothing', async ({
  chapter,
  open,
}) => {
  await chapter.addTask({ assigneeIds: [chapter.exec.id] });
  const page = await open(chapter.exec, 'tasks', { hasTouch: false });
  async function drag(distance) {
    await page.getByText('Print name tags').hover();
    const { x, y, width, height } = await page.getByText('Print name tags').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }

  await drag(50);
  await expect(tickOf(page, 'Print name tags')).not.toBeChecked();
  await drag(180);
  await expect.poll(statuses(chapter.exec)).toEqual(['done']);
  await expect(page).toHaveURL(/\/tasks$/);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(statuses(chapter.exec)).toEqual(['open']);
  await page.getByText('Print name tags').click();
  await expect(page.getByRole('heading', { name: 'Edit task' })).toBeVisible();
});

test('a tick made offline is pending until it is sent', async ({ chapter, open }) => {
  await chapter.addTask({ assigneeIds: [chapter.active.id] });
  const page = await open(chapter.active, 'tasks');
  await expect(tickOf(page, 'Print name tags')).toBeVisible();
  await page.context().setOffline(true);
  await tickOf(page, 'Print name tags').tap();
  await expect(page.getByText('Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Pending')).toBeHidden();
  expect(await statuses(chapter.active)()).toEqual(['done']);
});

test('a task made on an event is linked to it, has two assignees and can be deleted', async ({
  chapter,
  open,
}) => {
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `events/${event.id}`);
  await page.getByRole('button', { name: 'Add task' }).tap();
  await page.getByLabel('Title').fill('Buy ice');
  await page.getByRole('button', { name: /^Assigned to/ }).tap();
  await page.getByRole('checkbox', { name: /Casey Brooks/ }).tap();
  await page.getByRole('checkbox', { name: /Elena Ortiz/ }).tap();
  await page.getByRole('button', { name: 'Done (2)' }).tap();
  await page.getByRole('button', { name: 'Save task' }).tap();
  await expect(tickOf(page, 'Buy ice')).toBeVisible();
  expect(await chapter.exec.get('/tasks')).toMatchObject([
    { eventId: event.id, assigneeIds: [chapter.active.id, chapter.exec.id] },
  ]);

  await page.getByRole('button', { name: /Buy ice/ }).tap();
  await page.getByLabel('Title').fill('Never mind');
  await page.getByRole('button', { name: 'Delete task' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('No tasks yet.')).toBeVisible();
});

test('a task due on 6 January in Chicago is shown as 6 January', async ({ chapter, open }) => {
  await chapter.addTask({ dueAt: '2090-01-06T23:30:00-06:00', assigneeIds: [chapter.active.id] });
  const page = await open(chapter.active, 'tasks', { timezoneId: 'America/Chicago' });
  await expect(page.getByText(/Due \w+, Jan 6, 2090, 11:30 PM/)).toBeVisible();
});
