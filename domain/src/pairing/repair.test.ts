import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Problem } from './fit';
import { hasFillableGap } from './make-room';
import type { PeopleChange } from './schema';
import { changePeople } from './setup';
import { repair, solve } from './solve';
import { everyRotation } from './testing/brute-force';
import { aProblem, expectHardRules, named, problems } from './testing/problems';

const change = (problem: Problem, people: PeopleChange, all = problem.plan): Problem => ({
  ...problem,
  plan: changePeople(problem.plan, people, { inPlay: all, listed: all }),
});
const solved = (problem: Problem): Problem => ({
  ...problem,
  plan: { ...problem.plan, pairs: solve(problem) },
});
const withWalkIn = (problem: Problem, pnmId: string): Problem =>
  change(solved(change(problem, { absentIds: [pnmId] })), { arrivedIds: [pnmId] }, problem.plan);

it('seats a walk-in with as few moves as brute force needs', () => {
  fc.assert(
    fc.property(problems({ pnms: 6, members: 3, rotations: 1, rules: 8 }), (problem) => {
      const before = withWalkIn(problem, 'p0');
      const { pairs, settings, limit } = before.plan;
      // A limit that rises can also seat those who were left over before.
      fc.pre(pairs.length === problem.pnms.length - 1 || settings.maxPerActive === limit);
      const moves = (way: { pnmId: string; memberId: string }[]) =>
        pairs.filter(
          (old) => !way.some((now) => now.pnmId === old.pnmId && now.memberId === old.memberId),
        ).length;
      const ways = everyRotation(
        before,
        1,
        pairs.filter(({ locked }) => locked),
      );
      const most = Math.max(...ways.map(({ length }) => length));
      const repaired = repair(before);
      expect(repaired).toHaveLength(most);
      expect(hasFillableGap(before.plan, before.dontPairs)).toBe(most > pairs.length);
      if (pairs.length === problem.pnms.length - 1) {
        expect(moves(repaired)).toBe(
          Math.min(...ways.filter(({ length }) => length === most).map(moves)),
        );
      }
    }),
    { seed: 8, numRuns: 500 },
  );
});

it('keeps the hard rules, and everyone who had a place, through walk-ins and no-shows', () => {
  fc.assert(
    fc.property(problems({ pnms: 80, members: 12, rotations: 5, rules: 100 }), (problem) => {
      const before = change(withWalkIn(problem, 'p0'), { absentIds: ['m0', 'p1'] });
      const repaired = repair(before);
      expectHardRules(before, repaired);
      const placed = new Set(repaired.map(({ rotation, pnmId }) => `${rotation} ${pnmId}`));
      expect(
        before.plan.pairs.filter(({ rotation, pnmId }) => !placed.has(`${rotation} ${pnmId}`)),
      ).toEqual([]);
    }),
    { seed: 9, numRuns: 60 },
  );
});

const room = aProblem(
  { ava: ['Golf'], bea: ['Chess'], cat: ['Yoga'], zoe: ['Chess'] },
  { kai: ['Golf'], lee: ['Chess'], max: ['Yoga'] },
);

it('raises the limit for a walk-in and leaves the other pairs alone', () => {
  const before = withWalkIn(room, 'zoe');
  expect(before.plan.limit).toBe(2);
  expect(named(repair(before))).toEqual(['1 ava kai', '1 bea lee', '1 cat max', '1 zoe lee']);
});

it('moves nobody for a PNM who stays away, and only their PNMs for an active', () => {
  expect(named(repair(change(solved(room), { absentIds: ['ava'] })))).toEqual([
    '1 bea lee',
    '1 cat max',
    '1 zoe lee',
  ]);
  expect(named(repair(change(solved(room), { absentIds: ['max'] })))).toEqual([
    '1 ava kai',
    '1 bea lee',
    '1 cat kai',
    '1 zoe lee',
  ]);
});

it('sends a walk-in round one bump team in order', () => {
  const members = { kai: ['Golf'], lee: [], max: [], ned: ['Golf', 'Chess'], oli: [], pat: [] };
  const teams = [
    ['kai', 'lee', 'max'],
    ['ned', 'oli', 'pat'],
  ];
  const problem = aProblem({ zoe: ['Golf'] }, members, { rotations: 3, useTeams: true }, { teams });
  expect(named(repair(withWalkIn(problem, 'zoe')))).toEqual([
    '1 zoe kai',
    '2 zoe lee',
    '3 zoe max',
  ]);
});
