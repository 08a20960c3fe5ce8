import { expect, it } from 'vitest';
import { rankActives } from './event-ranking';
import { aMember, aPnm } from './testing/people';

it('ranks actives by PNMs matched, then by total score', () => {
  const pnms = [aPnm('ava', ['Golf']), aPnm('zoe', ['Chess']), aPnm('sam', ['Chess', 'Yoga'])];
  const members = [
    aMember('none'),
    aMember('half', ['Golf', 'Baking']),
    aMember('whole', ['Golf']),
    aMember('many', ['Golf', 'Chess', 'Baking', 'Jazz']),
  ];
  const ranked = rankActives({ members, pnms });
  expect(ranked.map(({ member, matchCount }) => [member.id, matchCount])).toEqual([
    ['many', 3],
    ['whole', 1],
    ['half', 1],
    ['none', 0],
  ]);
  expect(ranked[0]).toMatchObject({ shared: ['Chess', 'Golf'], totalScore: expect.closeTo(0.7) });
});

it("lists an active's PNMs with the best match first", () => {
  const pnms = [aPnm('sam', ['Golf', 'Yoga']), aPnm('ava', ['Golf'])];
  const [ranked] = rankActives({ members: [aMember('kai', ['Golf'])], pnms });
  expect(ranked?.matched().map(({ id }) => id)).toEqual(['ava', 'sam']);
});
