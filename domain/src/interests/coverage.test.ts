import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { relatedKeys } from '../matching/common-ground';
import { isMatch, sharedKeys } from '../matching/score';
import { traitsOf } from '../matching/traits';
import { readInterests } from './reader';

const ACTIVES = 60;

const listsIn = (file) =>
  readFileSync(new URL(`./fixtures/${file}`, import.meta.url), 'utf8')
    .trim()
    .split('\n');

/** The percentages of PNMs left out, averaged over every run of 60 lists taken as the actives. */
function coverage(lists: string[][]): { noMatch: number; nothingSuggested: number } {
  const people = lists.map((interests) =>
    traitsOf({ id: '', interests, hometown: null, major: null }),
  );
  let noMatch = 0;
  let nothingSuggested = 0;
  for (let start = 0; start < people.length; start++) {
    const turned = [...people.slice(start), ...people.slice(0, start)];
    const actives = turned.slice(0, ACTIVES);
    for (const pnm of turned.slice(ACTIVES)) {
      if (actives.some((active) => isMatch(sharedKeys(pnm, active).length, pnm, active))) continue;
      noMatch += 1;
      const suggested = actives.some(
        (active) => sharedKeys(pnm, active).length + relatedKeys(pnm, active).length > 0,
      );
      if (!suggested) nothingSuggested += 1;
    }
  }
  const percent = (count: number) => (100 * count) / (people.length * (people.length - ACTIVES));
  return { noMatch: percent(noMatch), nothingSuggested: percent(nothingSuggested) };
}

async function measure(file, annotate) {
  const lists = listsIn(file);
  expect(lists).toHaveLength(200);
  const read = coverage(lists.map((typed) => readInterests([typed])));
  const split = coverage(
    lists.map((typed) => typed.split(/[,;/&]| and /).map((part) => part.trim())),
  );
  await annotate(JSON.stringify({ read, split }));
  return read;
}

// Tuning the reader on these lists would make their figures meaningless.
test('on held-out lists, at most 28% have no match and 5% nothing suggested', async ({
  annotate,
}) => {
  const { noMatch, nothingSuggested } = await measure('held-out-lists.txt', annotate);
  expect(noMatch).toBeLessThanOrEqual(28);
  expect(nothingSuggested).toBeLessThanOrEqual(5);
}, 60_000);

// These miss the 28% aim, since many name things that no active shares. The bound stops a slide.
test('on niche lists, at most 35% have no match and 5% nothing suggested', async ({ annotate }) => {
  const { noMatch, nothingSuggested } = await measure('niche-lists.txt', annotate);
  expect(noMatch).toBeLessThanOrEqual(35);
  expect(nothingSuggested).toBeLessThanOrEqual(5);
}, 60_000);
