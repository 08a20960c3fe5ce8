import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

async function choose(page, name) {
  await choice(page, name).click();
  await expect(choice(page, name)).toBeChecked();
  await expect(page.getByText(/ · Saved$/)).toBeVisible();
}

async function close(page) {
  await button(page, 'Close vote').click();
  await button(page.getByRole('dialog'), 'Close vote').click();
}

const startVote = (chapter, pnms, terms = {}) =>
  chapter.admin.post('/votes', {
    pnmIds: pnms.map(({ id }) => id),
    purpose: 'select',
    quorum: 3,
    ...terms,
  });

const cast = (person, vote, pnm, picked) =>
  person.post(`/votes/${vote.id}/ballots`, { pnmId: pnm.id, choice: picked });

test('acceptance 7: two yes, one no and one abstention move the PNM on', async ({
  chapter,
  open,
}) => {
  const pnm = await chapter.addPnm();
  const admin = await open(chapter.admin, `pnms/${pnm.id}`);
  await button(admin, 'Start vote').click();
  await admin.getByRole('textbox', { name: 'Quorum' }).fill('3');
  await expect(admin.getByRole('textbox', { name: 'Percent yes to pass' })).toHaveValue('66');
  await button(admin, 'Open vote').click();
  await choose(admin, 'Yes');

  const active = await open(chapter.active);
  await active.getByRole('button', { name: /Vote to select · Jamie Rivers/ }).click();
  await choose(active, 'No');
  await choose(active, 'Yes');
  const [vote] = await chapter.admin.get('/votes');
  await cast(chapter.exec, vote, pnm, 'no');
  await cast(await chapter.join(), vote, pnm, 'abstain');
  await expect(active.getByText('4 voted', { exact: true })).toBeVisible();
  await expect(button(active, 'Close vote')).toHaveCount(0);

  await close(admin);
  await expect(
    active.getByRole('button', { name: /2 yes · 1 no · 1 abstained.*Passed/ }),
  ).toBeVisible();
  await expect(choice(active, 'Yes')).toHaveCount(0);
  expect((await chapter.admin.get(`/pnms/${pnm.id}`)).stage).toBe('Met');
});

test('acceptance 8: one yes and one abstention are no quorum', async ({ chapter, open }) => {
  const pnm = await chapter.addPnm();
  const vote = await startVote(chapter, [pnm]);
  await cast(chapter.active, vote, pnm, 'yes');
  const page = await open(chapter.admin, `votes/${vote.id}`);
  await choose(page, 'Abstain');
  await close(page);

  await page.getByRole('button', { name: /Jamie Rivers.*No quorum/ }).click();
  await expect(
    page.getByRole('button', { name: /^Vote to select.*1 yes.*No quorum/ }),
  ).toBeVisible();
  expect((await chapter.admin.get(`/pnms/${pnm.id}`)).stage).toBe('New');
});

test('a cut vote spells out its choices and carries none to the next card', async ({
  chapter,
  open,
}) => {
  const pnms = [await chapter.addPnm(), await chapter.addPnm({ firstName: 'Noor' })];
  const vote = await startVote(chapter, pnms, { purpose: 'cut', liveResults: true });
  const page = await open(chapter.active, `votes/${vote.id}`);
  await choose(page, 'Yes, cut');
  await expect(page.getByText('1 voted · 1 yes · 0 no · 0 abstained')).toBeVisible();

  await button(page, 'Next PNM').click();
  await expect(page.getByRole('heading', { name: 'Noor Rivers' })).toBeVisible();
  for (const name of ['Yes, cut', 'No, keep', 'Abstain'])
    await expect(choice(page, name)).not.toBeChecked();
  await expect(page.getByText("You've voted on 1 of 2")).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Noor Rivers' })).toBeVisible();
  await choice(page, 'All PNMs').click();
  await page.getByRole('button', { name: /Jamie Rivers.*You: Yes, cut/ }).click();
  await expect(choice(page, 'Yes, cut')).toBeChecked();
});

test('abstentions leave a pass standing, and a second close moves nobody', async ({
  chapter,
  open,
}) => {
  const pnm = await chapter.addPnm();
  const vote = await startVote(chapter, [pnm]);
  for (const picked of ['yes', 'yes', 'no', ...Array(7).fill('abstain')])
    await cast(await chapter.join(), vote, pnm, picked);
  const page = await open(chapter.admin, `votes/${vote.id}`);
  await button(page, 'Close vote').click();
  await chapter.admin.post(`/votes/${vote.id}/close`);
  await button(page.getByRole('dialog'), 'Close vote').click();

  await expect(page.getByText('Vote closed')).toBeVisible();
  await expect(page.getByRole('button', { name: /7 abstained.*Passed/ })).toBeVisible();
  expect((await chapter.admin.get(`/pnms/${pnm.id}`)).stage).toBe('Met');
});

test('a ballot cast offline is refused and not queued', async ({ chapter, open }) => {
  const pnm = await chapter.addPnm();
  const vote = await startVote(chapter, [pnm]);
  const page = await open(chapter.active, `votes/${vote.id}`);
  await expect(choice(page, 'Yes')).toBeVisible();
  await page.context().setOffline(true);
  await choice(page, 'Yes').click();
  await expect(page.getByRole('alert').getByText("You're offline").last()).toBeVisible();
  await expect(choice(page, 'Yes')).not.toBeChecked();
  expect((await chapter.admin.get(`/votes/${vote.id}`)).turnout[pnm.id]).toBe(0);

  await page.context().setOffline(false);
  await choose(page, 'No');
});
