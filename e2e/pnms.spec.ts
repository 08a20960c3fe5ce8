import { expect, test } from './support/fixtures';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const inSheet = (page, name) => button(page.getByRole('dialog'), name);
const tick = (page, name) => page.getByRole('checkbox', { name });
const noteBox = (scope) => scope.getByRole('textbox', { name: 'Your note' });
const listed = (page) =>
  page.getByText(/^(Ava Stone|Jamie Rivers|Sam Lee|Zoë Park)$/).filter({ visible: true });
/** Recycled rows sit in the document in any order, so read them from the top down. */
const expectListed = (page, names) =>
  expect
    .poll(() =>
      listed(page).evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent),
      ),
    )
    .toEqual(names);

async function writeNote(page, stars, text) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await noteBox(page).fill(text);
  await button(page, 'Add note').click();
}

async function addFour({ addPnm, active }) {
  return {
    ava: await addPnm({ firstName: 'Ava', lastName: 'Stone', pnmNumber: '112', tags: ['Legacy'] }),
    jamie: await addPnm({ stage: 'Met', interests: ['Golf'], pointPersonId: active.id }),
    sam: await addPnm({ firstName: 'Sam', lastName: 'Lee', stage: 'Cut' }),
    zoe: await addPnm({ firstName: 'Zoë', lastName: 'Park' }),
  };
}

test('acceptance 4: notes rated 4 and 5 average 4.50, live on both devices', async ({
  chapter,
  open,
}) => {
  const path = `pnms/${(await chapter.addPnm()).id}`;
  const [casey, elena] = [await open(chapter.active, path), await open(chapter.exec, path)];
  await expect(elena.getByText('Not rated yet', { exact: true })).toBeVisible();
  await writeNote(casey, 4, 'Easy to talk to');
  await expect(elena.getByRole('article')).toContainText(['Easy to talk to']);
  await writeNote(elena, 5, '');
  for (const page of [casey, elena])
    await expect(page.getByText('4.50', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('acceptance 12: an active is not shown Delete, and the API refuses', async ({
  chapter,
  open,
}) => {
  const { id } = await chapter.addPnm();
  const active = await open(chapter.active, `pnms/${id}`);
  await expect(noteBox(active)).toBeVisible();
  await expect(button(active, /^(Delete|Edit) PNM/)).toHaveCount(0);
  expect((await chapter.active.send('DELETE', `/pnms/${id}`)).status).toBe(403);

  await noteBox(active).fill('Half a thought');
  const exec = await open(chapter.exec, `pnms/${id}`);
  await button(exec, 'Delete PNM').click();
  await button(exec, 'Delete').click();
  await expect(exec.getByText('No PNMs yet')).toBeVisible();
  await expect(active.getByText('This PNM isn’t here')).toBeVisible();
  await expect(active.getByText('Half a thought')).toBeVisible();
});

test("a queued note's PNM was deleted meanwhile", async ({ chapter, open }) => {
  const { jamie, zoe } = await addFour(chapter);
  const page = await open(chapter.active, 'pnms');
  await expect(button(page, /Jamie Rivers/)).toBeVisible();
  await page.context().setOffline(true);
  for (const name of ['Jamie Rivers', 'Zoë Park']) {
    await button(page, new RegExp(name)).click();
    await writeNote(page, 4, `Met ${name}`);
    await expect(page.getByRole('article')).toContainText(['Pending']);
    await button(page, 'Back').click();
  }
  await chapter.admin.delete(`/pnms/${jamie.id}`);
  await page.context().setOffline(false);

  await expect(page.getByText(/That PNM no longer exists/).first()).toBeVisible();
  await expect.poll(() => chapter.admin.get(`/pnms/${zoe.id}/notes`)).toHaveLength(1);
  expect((await chapter.admin.send('GET', `/pnms/${jamie.id}`)).status).toBe(404);
  await expect(page.getByText(/not sent/i).first()).toBeVisible();
});

test('an unsent note survives leaving, and its author edits and deletes it', async ({
  chapter,
  open,
}) => {
  const { id } = await chapter.addPnm();
  const page = await open(chapter.active, `pnms/${id}`);
  await button(page, 'Add note').click();
  await expect(page.getByText('Write a note or give a rating')).toBeVisible();
  await noteBox(page).fill('Plays cello');
  await button(page, 'Back').click();
  await button(page, /Jamie Rivers/).click();
  await expect(noteBox(page)).toHaveValue('Plays cello');
  await button(page, 'Add note').click();
  await expect(noteBox(page)).toHaveValue('');

  const stored = () => chapter.admin.get(`/pnms/${id}/notes`);
  await button(page, 'Edit note').click();
  await noteBox(page.getByRole('dialog')).fill('Plays viola');
  await button(page, 'Save note').click();
  await expect.poll(stored).toMatchObject([{ text: 'Plays viola' }]);
  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect.poll(stored).toEqual([]);
});

test('the list searches, sorts and filters', async ({ chapter, open }) => {
  const { ava, zoe } = await addFour(chapter);
  await chapter.exec.post('/notes', { pnmId: zoe.id, rating: 5 });
  await chapter.exec.post('/attendance', { pnmId: ava.id, eventId: (await chapter.addEvent()).id });
  const page = await open(chapter.active, 'pnms');
  await expectListed(page, ['Ava Stone', 'Jamie Rivers', 'Zoë Park']);

  await button(page, 'Sort: Name').click();
  await inSheet(page, 'Score').click();
  await expectListed(page, ['Zoë Park', 'Ava Stone', 'Jamie Rivers']);

  for (const [chip, choice, names] of [
    ['Stage', /Met/, ['Jamie Rivers']],
    ['Tag', /Legacy/, ['Ava Stone']],
    ['Interest', /Golf/, ['Jamie Rivers']],
    ['Attended', /Open House/, ['Ava Stone']],
    ['Mine', null, ['Jamie Rivers']],
    ['No notes', null, ['Ava Stone', 'Jamie Rivers']],
    ['No point person', null, ['Zoë Park', 'Ava Stone']],
  ] as const) {
    await (choice ? button(page, chip) : tick(page, chip)).click();
    if (choice) await inSheet(page, choice).click();
    await expectListed(page, names);
    await button(page, 'Clear all').click();
  }

  await page.getByRole('searchbox', { name: 'Search PNMs' }).fill('lee s');
  await expect(page.getByText('Only cut PNMs match')).toBeVisible();
  await button(page, 'Show 1 cut PNM').click();
  await expectListed(page, ['Sam Lee']);
});

test('a long search scrolls to its last match, and clearing it returns to the same place', async ({
  chapter,
  open,
}) => {
  for (let n = 10; n < 70; n++) await chapter.addPnm({ firstName: 'Ava', lastName: `Row${n}` });
  const page = await open(chapter.active, 'pnms');
  const row = (n) => button(page, new RegExp(`Ava Row${n}`));
  const scrollTo = (n) =>
    expect(async () => {
      await page.mouse.wheel(0, 250);
      await expect(row(n)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  await row(12).hover();
  await scrollTo(30);

  const search = page.getByRole('searchbox', { name: 'Search PNMs' });
  await search.fill('av');
  await expect(row(10)).toBeInViewport();
  await scrollTo(69);
  await search.fill('ava');
  await expect(row(10)).toBeInViewport();
  await button(page, 'Clear search').click();
  await expect(row(30)).toBeInViewport();
});

test('a selection is moved and moved back, tagged, assigned and invited', async ({
  chapter,
  open,
}) => {
  const { ava, jamie } = await addFour(chapter);
  const event = await chapter.addEvent();
  const both = () => Promise.all([ava, jamie].map(({ id }) => chapter.admin.get(`/pnms/${id}`)));
  const page = await open(chapter.exec, 'pnms');
  await button(page, 'List tools').click();
  await inSheet(page, /Select PNMs/).click();
  await button(page, 'Select all').click();
  await tick(page, /Zoë Park/).click();

  await button(page, 'Move stage').click();
  await inSheet(page, /Invited back/).click();
  await expect(page.getByText('Moved 2 PNMs to Invited back')).toBeVisible();
  await button(page, 'Undo').click();
  await expect.poll(both).toMatchObject([{ stage: 'New' }, { stage: 'Met' }]);

  await button(page, 'Tags').click();
  await page.getByRole('textbox', { name: 'Tag' }).fill('legacy');
  await button(page, 'Add tag').click();
  await button(page, 'Point person').click();
  await inSheet(page, /Elena Ortiz/).click();
  const edited = { tags: ['Legacy'], pointPersonId: chapter.exec.id };
  await expect.poll(both).toMatchObject([edited, edited]);

  await button(page, 'Add to event').click();
  await inSheet(page, /Open House/).click();
  await expect
    .poll(() => chapter.admin.get(`/events/${event.id}`))
    .toMatchObject({ expectedPnmIds: [ava.id, jamie.id] });
});

test('pasting selects whom it finds, and asks about the rest', async ({ chapter, open }) => {
  await addFour(chapter);
  await chapter.addPnm({ hometown: 'Dallas' });
  const page = await open(chapter.exec, 'pnms');
  await button(page, 'List tools').click();
  await inSheet(page, /Select by pasting/).click();
  await page.getByLabel('PNM numbers or names').fill('112\nLee, Sam\nJamie Rivers\nNia Moss');
  await expect(page.getByRole('alert').filter({ hasText: '1 not found' })).toContainText(
    'Nia Moss',
  );
  await tick(page.getByRole('dialog'), /Dallas/).click();
  await button(page, 'Select 3 PNMs').click();
  await expect(page.getByText('3 selected')).toBeVisible();
  await expectListed(page, ['Ava Stone', 'Jamie Rivers', 'Sam Lee']);
});

test('a laptop shows the list beside the profile, where a move is logged', async ({
  chapter,
  open,
}) => {
  await addFour(chapter);
  const page = await open(chapter.exec, 'pnms', { viewport: { width: 1280, height: 800 } });
  await button(page, /Ava Stone/).click();
  await button(page, 'Stage: New').click();
  await inSheet(page, /Final round/).click();
  await expect(page.getByText('New → Final round')).toBeVisible();
  await expect(button(page, /Ava Stone.*Final round/)).toBeVisible();
});

test('the list survives getting shorter while a profile covers it', async ({ chapter, open }) => {
  const others = await Promise.all(
    ['Lee', 'Park'].map((lastName) => chapter.addPnm({ firstName: 'Sam', lastName })),
  );
  await chapter.addPnm();
  const page = await open(chapter.exec, 'pnms');
  await page.getByRole('button', { name: /Jamie Rivers/ }).click();
  await expect(page.getByRole('heading', { name: 'Jamie Rivers' })).toBeVisible();
  for (const { id } of others) await chapter.admin.delete(`/pnms/${id}`);
  await chapter.admin.post('/notes', {
    pnmId: (await chapter.admin.get('/pnms'))[0].id,
    text: 'Caught up',
  });
  await expect(page.getByText('Caught up')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('button', { name: /Jamie Rivers/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sam/ })).toHaveCount(0);
});
