import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chunked } from '../common/lists';
import { fitsIn, type Problem } from './fit';
import { rotationsUpTo } from './seating';
import { solve, solveInTurn } from './solve';
import { dueATurn, everyRotation, highest, merit } from './testing/brute-force';
import { aProblem, expectHardRules, named, problems } from './testing/problems';

const inTurn = (problem: Problem) => solveInTurn(problem, fitsIn(problem)).pairs();

const withTeamsOf = (size: number, problem: Problem): Problem => ({
  ...problem,
  teams: chunked(problem.plan.memberIds, size),
  plan: { ...problem.plan, settings: { ...problem.plan.settings, useTeams: true } },
});

it('equals brute force in every rotation, given the ones before', () => {
  fc.assert(
    fc.property(problems({ pnms: 5, members: 4, rotations: 3, rules: 8 }), (problem) => {
      const pairs = inTurn(problem);
      for (const rotation of rotationsUpTo(problem.plan.settings.rotations)) {
        const settled = pairs.filter((pair) => pair.locked || pair.rotation < rotation);
        const due = dueATurn(problem, rotation, settled);
        const best = highest(
          everyRotation(problem, rotation, settled).map((way) => merit(problem, way, due)),
        );
        expect(
          merit(
            problem,
            pairs.filter((pair) => pair.rotation === rotation),
            due,
          ),
        ).toEqual(best);
      }
      const chosen = solve(problem);
      if (chosen.length <= pairs.length) expect(chosen).toEqual(pairs);
    }),
    { seed: 4, numRuns: 600 },
  );
});

it('breaks no hard rule on large cases, with teams or without', () => {
  const large = problems({ pnms: 200, members: 40, rotations: 6, rules: 300 });
  fc.assert(
    fc.property(large, fc.integer({ min: 2, max: 6 }), (problem, teamSize) => {
      expectHardRules(problem, solve(problem));
      expectHardRules(problem, solve(withTeamsOf(teamSize, problem)));
    }),
    { seed: 5, numRuns: 30 },
  );
});

it('pairs everyone in every rotation when no rule stands in the way', () => {
  fc.assert(
    fc.property(problems({ pnms: 14, members: 6, rotations: 6, rules: 0 }), (problem) => {
      const { pnmIds, memberIds, limit, settings } = problem.plan;
      fc.pre(limit * memberIds.length >= pnmIds.length);
      expect(solve(problem)).toHaveLength(
        pnmIds.length * Math.min(settings.rotations, memberIds.length),
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});

it('gives up the best single pair where that lets two pairs share an interest', () => {
  const problem = aProblem(
    { ava: ['Golf', 'Chess'], zoe: ['Golf', 'Yoga', 'Anime'] },
    { kai: ['Golf', 'Chess'], lee: ['Chess', 'Baking', 'Jazz'] },
  );
  expect(named(solve(problem))).toEqual(['1 ava lee', '1 zoe kai']);
});

it('offers more places when "don\'t pair" makes even loads impossible', () => {
  const pnms = { a: [], b: [], c: [], d: [] };
  const dontPairs = ['a', 'b', 'c'].map((pnmId) => ({ pnmId, memberId: 'lee' }));
  const problem = aProblem(pnms, { kai: [], lee: [] }, { maxPerActive: 9 }, { dontPairs });
  expect(named(solve(problem))).toEqual(['1 a kai', '1 b kai', '1 c kai', '1 d lee']);
});

it.each([
  ['new', '1 ava lee'],
  ['familiar', '1 ava kai'],
] as const)('breaks a tie towards %s faces', (faces, expected) => {
  const problem = aProblem(
    { ava: [] },
    { kai: [], lee: [] },
    { faces },
    { met: new Set(['ava kai']) },
  );
  expect(named(solve(problem))).toEqual([expected]);
});

describe('with a limit too low for everyone', () => {
  const request = { rotations: 3, maxPerActive: 1 };

  it('has equally matched PNMs take turns', () => {
    const pnms = { a: [], b: [], c: [], d: [], e: [], f: [] };
    const pairs = solve(aProblem(pnms, { kai: [], lee: [] }, request));
    expect(pairs.map(({ pnmId }) => pnmId).sort()).toEqual(Object.keys(pnms));
  });

  it('still puts a shared interest before a turn', () => {
    const pnms = { a: ['Golf'], b: ['Golf'], c: [] };
    const pairs = solve(aProblem(pnms, { kai: ['Golf'], lee: ['Golf'] }, request));
    expect(named(pairs.filter(({ pnmId }) => pnmId === 'c'))).toEqual([
      expect.stringMatching(/^3/),
    ]);
  });
});

it('falls back on the cycle when the best early rotations would strand people', () => {
  const small = problems({ pnms: 8, members: 5, rotations: 5, rules: 0 });
  const rescued = fc
    .sample(small, { seed: 7, numRuns: 400 })
    .filter((problem) => solve(problem).length > inTurn(problem).length);
  expect(rescued.length).toBeGreaterThan(0);
  for (const problem of rescued) expectHardRules(problem, solve(problem));
});

describe('with bump teams', () => {
  const members = {
    kai: ['Golf'],
    lee: ['Golf'],
    max: [],
    ned: ['Chess'],
    oli: [],
    pat: ['Chess'],
  };
  const routeOf = (pnmId: string, problem: Problem) =>
    solve(problem)
      .filter((pair) => pair.pnmId === pnmId)
      .map(({ memberId }) => memberId)
      .join(' ');

  it('keeps a PNM with the team that suits them, and passes them on in bump order', () => {
    const problem = withTeamsOf(
      3,
      aProblem({ ava: ['Golf'], zoe: ['Chess'] }, members, { rotations: 3 }),
    );
    expect(['kai lee max', 'lee max kai', 'max kai lee']).toContain(routeOf('ava', problem));
    expect(['ned oli pat', 'oli pat ned', 'pat ned oli']).toContain(routeOf('zoe', problem));
  });

  it('picks another team over a route with a "don\'t pair" on it', () => {
    const dontPairs = [{ pnmId: 'ava', memberId: 'max' }];
    const problem = withTeamsOf(
      3,
      aProblem({ ava: ['Golf'] }, members, { rotations: 3 }, { dontPairs }),
    );
    expect(routeOf('ava', problem).split(' ').sort()).toEqual(['ned', 'oli', 'pat']);
  });

  it('starts a PNM where the cycle reaches their locked pair in its turn', () => {
    const problem = withTeamsOf(3, aProblem({ ava: ['Golf'] }, members, { rotations: 3 }));
    problem.plan.pairs = [{ rotation: 2, pnmId: 'ava', memberId: 'ned', locked: true }];
    expect(routeOf('ava', problem)).toBe('pat ned oli');
  });

  it('skips absent members, and treats actives on no team as one more', () => {
    const teams = [['kai', 'absent', 'lee']];
    const request = { rotations: 2, useTeams: true };
    const present = { kai: ['Golf'], lee: [], ned: ['Chess'], oli: [] };
    const problem = aProblem({ ava: ['Golf'], zoe: ['Chess'] }, present, request, { teams });
    expect(['kai lee', 'lee kai']).toContain(routeOf('ava', problem));
    expect(['ned oli', 'oli ned']).toContain(routeOf('zoe', problem));
  });
});
