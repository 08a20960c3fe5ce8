import fc from 'fast-check';
import { expect } from 'vitest';
import { coupleKey } from '../../matching/met';
import { aMember, aPnm } from '../../matching/testing/people';
import type { Problem } from '../fit';
import type { DraftPair, PlanRequest } from '../schema';
import { Seating } from '../seating';
import { rollOf, startPlan } from '../setup';

type Interests = Record<string, string[]>;

/** People are given as their interests by their id. */
export function aProblem(
  pnmInterests: Interests,
  memberInterests: Interests,
  request: PlanRequest = {},
  more: Partial<Problem> = {},
): Problem {
  const pnms = Object.entries(pnmInterests).map(([id, interests]) => aPnm(id, interests));
  const members = Object.entries(memberInterests).map(([id, interests]) => aMember(id, interests));
  const plan = startPlan(request, rollOf({ members, pnms }));
  return { plan, pnms, members, dontPairs: [], teams: [], met: new Set(), ...more };
}

export const named = (pairs: DraftPair[]): string[] =>
  pairs.map(({ rotation, pnmId, memberId }) => `${rotation} ${pnmId} ${memberId}`).sort();

export function problems(most: {
  pnms: number;
  members: number;
  rotations: number;
  rules: number;
}) {
  const person = fc.record({
    interests: fc.subarray(['Golf', 'Chess', 'Jazz', 'Rock', 'Yoga', 'Baking', 'Anime']),
    major: fc.constantFrom(null, 'Biology', 'History'),
  });
  const people = (maxLength: number) => fc.array(person, { minLength: 1, maxLength, size: 'max' });
  const picks = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat()), {
    maxLength: most.rules,
    size: 'max',
  });
  return fc
    .record({
      pnmRows: people(most.pnms),
      memberRows: people(most.members),
      rotations: fc.integer({ min: 1, max: most.rotations }),
      maxPerActive: fc.option(fc.integer({ min: 1, max: most.pnms }), { freq: 2 }),
      faces: fc.constantFrom('new' as const, 'familiar' as const),
      barred: picks,
      locks: picks,
      met: picks,
    })
    .map(({ pnmRows, memberRows, barred, locks, met, ...request }): Problem => {
      const pnms = pnmRows.map((row, index) => aPnm(`p${index}`, [], row));
      const members = memberRows.map((row, index) => aMember(`m${index}`, [], row));
      const pair = ([pnm, member, rotation]: [number, number, number]) => ({
        pnmId: `p${pnm % pnms.length}`,
        memberId: `m${member % members.length}`,
        rotation: (rotation % request.rotations) + 1,
        locked: true,
      });
      const dontPairs = barred.map(pair);
      const plan = startPlan(request, rollOf({ members, pnms }));
      const wanted = locks.slice(0, locks.length / 2).map(pair);
      plan.pairs = new Seating({ ...plan, pairs: wanted }, dontPairs).pairs();
      return {
        plan,
        pnms,
        members,
        dontPairs,
        teams: [],
        met: new Set(met.map(pair).map(coupleKey)),
      };
    });
}

/** Checked without the solver's own bookkeeping. */
export function expectHardRules({ plan, dontPairs }: Problem, pairs: DraftPair[]): void {
  const couples = new Set(pairs.map(coupleKey));
  const loads = new Map<string, number>();
  for (const { rotation, memberId } of pairs) {
    const key = `${rotation} ${memberId}`;
    loads.set(key, (loads.get(key) ?? 0) + 1);
  }
  expect(Math.max(0, ...loads.values())).toBeLessThanOrEqual(plan.limit);
  expect(couples.size).toBe(pairs.length);
  expect(new Set(pairs.map(({ rotation, pnmId }) => `${rotation} ${pnmId}`)).size).toBe(
    pairs.length,
  );
  expect(dontPairs.map(coupleKey).filter((key) => couples.has(key))).toEqual([]);
  const locks = (list: DraftPair[]) => named(list.filter(({ locked }) => locked));
  expect(locks(pairs)).toEqual(locks(plan.pairs));
  const isStray = ({ rotation, pnmId, memberId }: DraftPair) =>
    rotation > plan.settings.rotations ||
    !plan.pnmIds.includes(pnmId) ||
    !plan.memberIds.includes(memberId);
  expect(pairs.filter(isStray)).toEqual([]);
}
