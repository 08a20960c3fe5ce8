import { expect, test } from './support/fixtures';

const likes = (member, ...interests) => member.patch(`/members/${member.id}`, { interests });

test("a PNM's page shows who shares their interests, and one tap assigns them", async ({
  chapter,
  open,
}) => {
  const { admin, exec, active } = chapter;
  await Promise.all([likes(active, 'hoops', 'guitar'), likes(admin, 'rock music')]);
  const { id } = await chapter.addPnm({ interests: ['Basketball', 'Jazz'] });
  const page = await open(exec, `pnms/${id}`);
  const match = page.getByRole('button', { name: /Casey Brooks.*Not met yet.*Basketball/ });
  await expect(match).toContainText('33');
  await expect(page.getByRole('button', { name: /Avery Quinn.*Jazz is close to/ })).toBeVisible();

  await page.getByRole('button', { name: 'Make point person: Casey Brooks' }).click();
  await page.getByRole('button', { name: 'Follow-up task for Casey Brooks' }).click();
  await expect.poll(() => active.get(`/pnms/${id}`)).toMatchObject({ pointPersonId: active.id });
  await expect
    .poll(() => active.get('/tasks'))
    .toMatchObject([
      { title: 'Follow up with Jamie Rivers about Basketball', assigneeIds: [active.id] },
    ]);

  await active.post('/notes', { pnmId: id, rating: 4 });
  await expect(page.getByRole('button', { name: /Casey Brooks.*Have met/ })).toBeVisible();
});

test('a member sees her PNMs offline, and an exec turns a group into an event', async ({
  chapter,
  open,
}) => {
  const { exec, active } = chapter;
  await likes(active, 'Hiking');
  const hiker = await chapter.addPnm({ interests: ['I love to hike'] });
  await chapter.addPnm({ firstName: 'Sam', lastName: 'Lee', interests: ['Chess'] });

  const mine = await open(active, 'matching');
  await mine.getByRole('radio', { name: 'An event' }).click();
  await expect(mine.getByRole('button', { name: /Casey Brooks.*Matches 1 PNM/ })).toBeVisible();
  await mine.context().setOffline(true);
  await mine.getByRole('radio', { name: 'For me' }).click();
  await expect(mine.getByRole('button', { name: /Jamie Rivers.*Hiking/ })).toBeVisible();

  const page = await open(exec, 'matching');
  await page.getByRole('radio', { name: 'Groups' }).click();
  await expect(page.getByRole('button', { name: /In no group.*1 PNM.*2 actives/ })).toBeVisible();
  await page.getByRole('button', { name: /Hiking.*1 PNM.*1 active/ }).click();
  await page.getByRole('button', { name: 'Plan an event for this group' }).click();
  await page.getByRole('button', { name: /^Save|^Create/ }).click();
  await expect
    .poll(() => exec.get('/events'))
    .toMatchObject([{ title: 'Hiking hangout', hostIds: [active.id], expectedPnmIds: [hiker.id] }]);
});

test("the picker leads with the chapter's own interests and offers to fix a typo", async ({
  chapter,
  open,
}) => {
  await likes(chapter.active, 'competitive yo-yo');
  const { id } = await chapter.addPnm();
  const page = await open(chapter.exec, `pnms/${id}/edit`);
  await page.getByRole('button', { name: 'Competitive yo-yo' }).click();
  await page.getByRole('textbox', { name: 'Interests' }).fill('baskteball,');
  await page.getByRole('button', { name: 'Use Basketball' }).click();
  await page.getByRole('textbox', { name: 'Interests' }).fill('yoga & pilates');
  await page.getByRole('button', { name: /^Save/ }).first().click();
  await expect
    .poll(async () => (await chapter.exec.get(`/pnms/${id}`)).interests)
    .toEqual(['Competitive yo-yo', 'Basketball', 'Yoga', 'Pilates']);
});

test('an exec accepts suggested interests and merges one into another', async ({
  chapter,
  open,
}) => {
  const { exec, active } = chapter;
  const { id } = await chapter.addPnm();
  await active.post('/notes', {
    pnmId: id,
    text: 'Sporty',
    suggestedInterests: ['pickleball, golf'],
  });
  const interests = async () => (await exec.get(`/pnms/${id}`)).interests;

  const page = await open(exec, 'interests');
  await expect(page.getByRole('heading', { name: /Members with none · 3/ })).toBeVisible();
  await page
    .getByRole('button', { name: /Jamie Rivers/ })
    .first()
    .click();
  await page.getByRole('button', { name: /Accept all/ }).click();
  await expect.poll(interests).toEqual(['Pickleball', 'Golf']);

  await page.goBack();
  await page.getByRole('radio', { name: 'All interests' }).click();
  await page.getByRole('button', { name: /Pickleball/ }).click();
  await page.getByRole('textbox', { name: 'Read it as' }).fill('Tennis');
  await page.getByRole('button', { name: 'Change it for everyone' }).click();
  await expect(page.getByText('Pickleball → Tennis')).toBeVisible();
  expect(await interests()).toEqual(['Tennis', 'Golf']);
});

test('a typo that came in unasked is offered to an exec', async ({ chapter, open }) => {
  const { id } = await chapter.addPnm({ interests: ['swiming', 'kendama'] });
  const page = await open(chapter.exec, 'interests');
  await page.getByRole('radio', { name: 'All interests' }).click();
  await expect(page.getByRole('heading', { name: 'Likely typos · 1' })).toBeVisible();
  await page.getByRole('button', { name: /Swiming.*Swimming\?/ }).click();
  await page.getByRole('button', { name: 'Change it for everyone' }).click();
  await expect
    .poll(async () => (await chapter.exec.get(`/pnms/${id}`)).interests)
    .toEqual(['Swimming', 'Kendama']);
});

test('Matching asks for a PNM at once, and narrows to an event', async ({ chapter, open }) => {
  await likes(chapter.active, 'Golf');
  const { id } = await chapter.addPnm({ interests: ['Golf'] });
  await chapter.addEvent({
    title: 'Taco night',
    hostIds: [chapter.active.id],
    expectedPnmIds: [id],
  });
  const page = await open(chapter.exec, 'matching');
  await page.getByRole('radio', { name: 'A PNM' }).click();
  await page.getByText('Jamie Rivers').click();
  await expect(page.getByRole('button', { name: /Casey Brooks.*Golf/ })).toBeVisible();

  await page.getByRole('radio', { name: 'An event' }).click();
  await page.getByRole('button', { name: /Choose an event.*3 actives/ }).click();
  await page.getByText('Taco night').click();
  await expect(page.getByRole('button', { name: /Taco night.*1 PNM · 1 active/ })).toBeVisible();
});
