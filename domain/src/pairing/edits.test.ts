import { expect, it } from 'vitest';
import { lockPair, mergePairs, swapPair, swapsOpenTo } from './edits';
import { aProblem, named } from './testing/problems';

const pair = (rotation: number, pnmId: string, memberId: string, locked = false) => ({
  rotation,
  pnmId,
  memberId,
  locked,
});
const plan = {
  ...aProblem({ ava: [], zoe: [], sam: [] }, { kai: [], lee: [], max: [] }, { rotations: 2 }).plan,
  pairs: [pair(1, 'ava', 'kai'), pair(1, 'zoe', 'lee'), pair(2, 'sam', 'kai')],
};
const exchange = { rotation: 1, pnmId: 'ava', memberId: 'lee', forPnmId: 'zoe' };

it('exchanges two PNMs and locks the chosen pair', () => {
  expect(swapPair(plan, exchange, []).pairs).toEqual([
    pair(1, 'ava', 'lee', true),
    pair(1, 'zoe', 'kai'),
    pair(2, 'sam', 'kai'),
  ]);
});

it('moves a PNM to an active with room', () => {
  const { pairs } = swapPair(plan, { rotation: 1, pnmId: 'ava', memberId: 'max' }, []);
  expect(named(pairs)).toEqual(['1 ava max', '1 zoe lee', '2 sam kai']);
});

it('refuses a swap that breaks a hard rule, on either side', () => {
  expect(() => swapPair(plan, exchange, [{ pnmId: 'zoe', memberId: 'kai' }])).toThrow("don't pair");
  expect(() => swapPair(plan, { ...exchange, forPnmId: undefined }, [])).toThrow('no room');
  expect(() =>
    swapPair(plan, { rotation: 1, pnmId: 'sam', memberId: 'kai', forPnmId: 'ava' }, []),
  ).toThrow('already paired');
  expect(() => swapPair(lockPair(plan, pair(1, 'zoe', 'lee', true)), exchange, [])).toThrow(
    'Unlock',
  );
});

it('refuses edits to pairs that are no longer there', () => {
  expect(() => swapPair(plan, { ...exchange, memberId: 'max' }, [])).toThrow('has changed');
  expect(() => swapPair(plan, { rotation: 3, pnmId: 'ava', memberId: 'max' }, [])).toThrow(
    'has changed',
  );
  expect(() => lockPair(plan, pair(1, 'ava', 'lee', true))).toThrow('has changed');
});

it("gives a merged PNM's pairs to the survivor where they don't clash", () => {
  const pairs = [
    pair(1, 'old', 'lee'),
    pair(2, 'old', 'kai'),
    pair(3, 'old', 'max'),
    pair(1, 'ava', 'kai'),
  ];
  expect(named(mergePairs(pairs, 'old', 'ava'))).toEqual(['1 ava kai', '3 ava max']);
});

it('offers only the swaps that would be accepted', () => {
  expect(swapsOpenTo(plan, 1, 'ava', [])).toEqual([
    exchange,
    { rotation: 1, pnmId: 'ava', memberId: 'max' },
  ]);
  expect(swapsOpenTo(plan, 1, 'ava', [{ pnmId: 'ava', memberId: 'max' }])).toEqual([exchange]);
});
