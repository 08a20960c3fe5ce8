import AxeBuilder from '@axe-core/playwright';
import { startServer } from '@chapter/backend/testing/server';
import { fillShowcase } from '../backend/src/demo';
import { expect, test as base, WEB_ROOT } from './support/fixtures';

// The demo's sign-ins are fixed, so it needs a server to itself.
const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startServer({ webRoot: WEB_ROOT });
      await use(Object.assign(server, { demo: await fillShowcase(server.app) }));
      await server.close();
    },
    { scope: 'worker' },
  ],
});

const PLAIN =
  `search more pnms pnms/new duplicates photos import events events/edit tasks tasks/edit members my-interests
  interests matching bump-teams bump-teams/edit votes forms forms/edit chat bids bids/stages ranking notifications
  notifications/settings account not-sent invite chapter chapter/stages`.split(/\s+/);

async function pathsOf({ caller, demo: { admin, active, pnms } }) {
  const [events, votes, forms, channels] = await Promise.all(
    ['/events', '/votes', '/forms', '/channels'].map(caller(admin.accessToken).get),
  );
  const [pnm, event] = [pnms[0].id, events[1].id];
  return [
    '',
    ...PLAIN,
    ...['', '/edit', '/notes'].map((rest) => `pnms/${pnm}${rest}`),
    ...['', '/door', '/pairing'].map((rest) => `events/${event}${rest}`),
    ...votes.map(({ id }) => `votes/${id}`),
    `duplicates/${pnm}/${pnms[1].id}`,
    `matching?pnmId=${pnm}`,
    `matching?eventId=${event}`,
    `members/${active.id}`,
    `forms/${forms[0].id}`,
    `chat/${channels.find(({ kind }) => kind === 'general').id}`,
  ];
}

/** Set SCREENSHOTS to a folder to keep a picture of each screen. */
async function problemsOn(page, name) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: /loading/i })).toHaveCount(0);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name.replace(/\W+/g, '-')}.png` });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(overflows ? [`${name}: wider than the screen`] : []),
    ...((await page.title()).includes('Not found') ? [`${name}: no such screen`] : []),
  ];
}

const VIEWS = [
  { role: 'admin', colorScheme: 'light', width: 360 },
  { role: 'admin', colorScheme: 'dark', width: 390 },
  { role: 'exec', colorScheme: 'dark', width: 1280 },
  { role: 'active', colorScheme: 'light', width: 390 },
];

for (const { role, colorScheme, width } of VIEWS) {
  test(`every screen opens by its URL with no serious axe violation: ${role}, ${colorScheme}, ${width} wide`, async ({
    server,
    open,
  }) => {
    test.setTimeout(15 * 60_000);
    const options = { colorScheme, viewport: { width, height: 800 }, reducedMotion: 'reduce' };
    const view = `${role} ${colorScheme} ${width}`;
    const problems = await problemsOn(await open(null, '', options), `${view} sign in`);
    problems.push(
      ...(await problemsOn(await open(await server.signUp(), '', options), `${view} setup`)),
    );

    const page = await open(server.demo[role], '', options);
    for (const path of await pathsOf(server)) {
      await page.goto(path);
      problems.push(
        ...(await problemsOn(page, `${view} ${path.replace(/[\da-f-]{33}(?=[\da-f]{3})/g, '')}`)),
      );
    }
    expect(problems).toEqual([]);
  });
}
