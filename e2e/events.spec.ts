import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const heading = (page, name) => page.getByRole('heading', { name });
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

test('an exec plans an event past midnight, and an active sees it and answers', async ({
  chapter,
  open,
}) => {
  const active = await open(chapter.active, 'events');
  await expect(active.getByText('No events yet')).toBeVisible();
  await expect(button(active, 'Plan an event')).toBeHidden();

  const exec = await open(chapter.exec, 'events');
  await button(exec, 'Plan an event').tap();
  await button(exec, 'Save event').tap();
  await expect(exec.getByText('Title is required')).toBeVisible();
  await exec.getByLabel('Title').fill('Taco night');
  await exec.getByLabel('Starts').fill('2090-01-06T23:00');
  await expect(exec.getByLabel('Ends')).toHaveValue('2090-01-07T01:00');
  await exec.getByLabel('Ends').fill('2090-01-06T22:00');
  await expect(exec.getByText('The end must be after the start')).toBeVisible();
  await exec.getByLabel('Ends').fill('2090-01-07T02:00');
  await exec.getByLabel('Starts').fill('2090-01-06T21:30');
  await expect(exec.getByLabel('Ends')).toHaveValue('2090-01-07T00:30');
  await button(exec, 'Save event').tap();
  await expect(heading(exec, 'Taco night')).toBeVisible();

  await button(active, /Taco night/).tap();
  await button(active, 'Going').tap();
  await expect(button(active, 'Going, your answer')).toBeVisible();
  await expect(button(exec, /1 going/)).toContainText('Casey Brooks');
});

test("an event at 8:30 pm in New York is tonight's event", async ({ chapter, open }) => {
  await chapter.addEvent({ startAt: '2027-01-07T01:30:00Z', endAt: '2027-01-07T03:00:00Z' });
  const page = await open(chapter.active, 'events');
  await expect(heading(page, /^Events$/)).toBeVisible();
  await page.clock.setFixedTime('2027-01-06T19:30:00-05:00');
  await page.reload();

  await expect(heading(page, 'Today · 1')).toBeVisible();
  await expect(page.getByText('8:30 – 10:00 PM')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Wednesday, January 6: 1 event' })).toBeVisible();
  await expect(button(page, 'Check in at Open House')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Thursday, January 7: 0 events' }).tap();
  await expect(page.getByText('Nothing that day')).toBeVisible();
});

test('an edit keeps what someone else changed meanwhile', async ({ chapter, open }) => {
  const [jamie, ava] = [
    await chapter.addPnm(),
    await chapter.addPnm({ firstName: 'Ava', lastName: 'Stone' }),
  ];
  const event = await chapter.addEvent();
  const page = await open(chapter.exec, `events/${event.id}`);
  await button(page, 'Edit event').tap();
  await page.getByLabel('Capacity').fill('1');
  await button(page, /^Expected PNMs:/).tap();
  await page.getByRole('checkbox', { name: /Jamie Rivers/ }).tap();
  await button(page, 'Done (1)').tap();
  await chapter.admin.patch(`/events/${event.id}`, {
    location: 'The porch',
    addExpectedPnmIds: [ava.id],
  });
  await button(page, 'Save event').tap();

  await expect(page.getByText('1 over capacity')).toBeVisible();
  expect(await chapter.exec.get(`/events/${event.id}`)).toMatchObject({
    capacity: 1,
    location: 'The porch',
    expectedPnmIds: [ava.id, jamie.id],
  });
});

test('expected PNMs are picked, and the event is copied and deleted', async ({ chapter, open }) => {
  const pnm = await chapter.addPnm();
  const event = await chapter.addEvent({
    startAt: '2090-01-06T19:00:00-05:00',
    endAt: '2090-01-06T20:00:00-05:00',
  });
  const page = await open(chapter.exec, `events/${event.id}`);
  await button(page, 'Pick expected PNMs').tap();
  await button(page, 'Select all').tap();
  await button(page, 'Done (1)').tap();
  await expect(heading(page, 'Expected PNMs · 1')).toBeVisible();

  await button(page, 'More actions').tap();
  await button(page, 'Copy to another time').tap();
  await expect(page.getByLabel('Starts')).toHaveValue('2090-01-07T19:00');
  await button(page, 'Save event').tap();
  await expect(page.getByText('Event planned')).toBeVisible();
  expect(await chapter.exec.get('/events')).toMatchObject([
    { id: event.id },
    { expectedPnmIds: [pnm.id] },
  ]);

  await button(page, 'More actions').tap();
  await button(page, 'Delete event').tap();
  await button(page, 'Delete').tap();
  await expect(page).toHaveURL(new RegExp(event.id));
  expect(await chapter.exec.get('/events')).toMatchObject([{ id: event.id }]);
});

test('an event around an interest starts with the people who share it', async ({
  chapter,
  open,
}) => {
  await chapter.active.patch(`/members/${chapter.active.id}`, { interests: ['Hiking'] });
  await chapter.addPnm({ interests: ['Hiking'] });
  await chapter.addPnm({ firstName: 'Ava', lastName: 'Stone', interests: ['Baking'] });
  const page = await open(chapter.exec, 'events/edit?title=Sunrise%20hike&interest=Hiking');

  await expect(page.getByLabel('Title')).toHaveValue('Sunrise hike');
  await expect(button(page, 'Hosts: Casey Brooks')).toBeVisible();
  await expect(button(page, 'Expected PNMs: Jamie Rivers')).toBeVisible();
});

test("afterwards it shows who came, who didn't and who has no note yet", async ({
  chapter,
  open,
}) => {
  const [came, absent] = [await chapter.addPnm(), await chapter.addPnm({ firstName: 'Ava' })];
  const event = await chapter.addEvent({
    startAt: hoursAgo(3),
    endAt: hoursAgo(1),
    expectedPnmIds: [came.id, absent.id],
  });
  await chapter.active.post('/attendance', { eventId: event.id, pnmId: came.id });
  const page = await open(chapter.active, `events/${event.id}`);
  for (const group of [/^Came · 1/, "Didn't come · 1", 'No note yet · 1']) {
    await expect(heading(page, group)).toBeVisible();
  }

  await chapter.exec.post('/notes', { pnmId: came.id, rating: 5 });
  await expect(heading(page, 'No note yet')).toBeHidden();
  await chapter.exec.delete(`/events/${event.id}`);
  await expect(page.getByText('This event is gone')).toBeVisible();
});
