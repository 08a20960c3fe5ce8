import { expect, test } from './support/fixtures';

test('an exec ranks by her weights, and only accepting stores the ranks', async ({
  chapter,
  open,
}) => {
  await chapter.addPnm({ gpa: 2.8 });
  const top = await chapter.addPnm({ firstName: 'Sam', lastName: 'Lee', gpa: 3.9 });
  const page = await open(chapter.exec, 'ranking');
  const rank = page.getByRole('button', { name: 'Rank everyone not cut' });
  await page.getByRole('radiogroup', { name: 'GPA' }).getByRole('radio', { name: 'High' }).click();
  await rank.click();
  await expect(page.getByRole('button', { name: /1\. Sam Lee.*GPA 3\.90/ })).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  expect((await chapter.exec.get(`/pnms/${top.id}`)).aiRank).toBeNull();

  await rank.click();
  await page.getByRole('button', { name: 'Accept as AI rank' }).click();
  await expect(page.getByText(/^Saved/)).toBeVisible();
  const profile = await open(chapter.active, `pnms/${top.id}`);
  await expect(profile.getByText('Suggested rank: 1')).toBeVisible();
  await expect(profile.getByText(/with no language model/)).toBeVisible();
});

test('a failure, 60 seconds of silence and no connection each say so, and keep the ranks', async ({
  chapter,
  open,
}) => {
  const { id } = await chapter.addPnm();
  await chapter.exec.put('/ai-ranks', { ranks: [{ pnmId: id, rank: 7, reason: 'Earlier' }] });
  const start = async (prepare) => {
    const page = await open(chapter.exec, 'ranking', { serviceWorkers: 'block' });
    const rank = page.getByRole('button', { name: 'Rank everyone not cut' });
    await rank.waitFor();
    await prepare(page);
    await rank.click();
    return page;
  };
  const unavailable = (page) => page.getByText('Ranking unavailable, try again');

  const failing = await start((page) =>
    page.route('**/ai-sort', (route) => route.fulfill({ status: 502 })),
  );
  await expect(unavailable(failing)).toBeVisible();

  const silent = await start((page) =>
    page.clock.install().then(() => page.route('**/ai-sort', () => undefined)),
  );
  await silent.clock.fastForward(30_000);
  await expect(unavailable(silent)).toBeHidden();
  await silent.clock.fastForward(31_000);
  await expect(unavailable(silent)).toBeVisible();

  const offline = await start((page) =>
    page
      .context()
      .setOffline(true)
      .then(() =>
        page
          .getByText(/offline/i)
          .first()
          .waitFor(),
      ),
  );
  await expect(
    offline.getByRole('alert').filter({ hasText: "You're offline" }).last(),
  ).toBeVisible();
  expect((await chapter.exec.get(`/pnms/${id}`)).aiRank).toBe(7);
});

test('a selection in the list is ranked alone', async ({ chapter, open }) => {
  await chapter.addPnm();
  await chapter.addPnm({ firstName: 'Sam', lastName: 'Lee' });
  const page = await open(chapter.exec, 'pnms');
  await page.getByRole('button', { name: 'List tools' }).click();
  await page.getByRole('button', { name: /^Select PNMs/ }).click();
  await page.getByRole('checkbox', { name: /Sam Lee/ }).click();
  await page.getByRole('button', { name: 'AI sort' }).click();
  await page.getByRole('button', { name: 'Rank 1 selected PNM' }).click();
  await expect(page.getByRole('button', { name: /^(\w+ )?\d\. / })).toHaveText([/1\. Sam Lee/]);
});
