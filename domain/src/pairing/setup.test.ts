import { expect, it } from 'vitest';
import { changePeople, driftFrom, startPlan, upToDate } from './setup';

const ids = (prefix: string, length: number) =>
  Array.from({ length }, (_, index) => `${prefix}${index}`);
const roll = (pnms: number, members: number) => ({
  pnmIds: ids('p', pnms),
  memberIds: ids('m', members),
});
const lock = (pnmId: string, rotation = 1) => ({ rotation, pnmId, memberId: 'm0', locked: true });

it('works out the limit as PNMs ÷ actives, rounded up', () => {
  expect(startPlan({}, roll(7, 3)).limit).toBe(3);
  expect(startPlan({}, roll(0, 0)).limit).toBe(1);
  expect(startPlan({ maxPerActive: 2 }, roll(7, 3)).limit).toBe(2);
});

it('refuses a plan past its limits', () => {
  expect(startPlan({ rotations: 6 }, roll(1000, 500)).pnmIds).toHaveLength(1000);
  expect(() => startPlan({}, roll(1001, 5))).toThrow('at most 1,000 PNMs');
  expect(() => startPlan({}, roll(5, 501))).toThrow('at most 500 actives');
  expect(() => startPlan({ rotations: 7 }, roll(1000, 5))).toThrow('at most 6 rotations');
});

it('carries locks over, and refuses a limit that would undo one', () => {
  const pairs = [lock('p0'), lock('p1'), lock('p2', 2), { ...lock('p3'), locked: false }];
  const earlier = { ...startPlan({ rotations: 2 }, roll(4, 1)), pairs };
  expect(startPlan({}, roll(4, 4), earlier)).toMatchObject({ pairs: pairs.slice(0, 2), limit: 2 });
  expect(() => startPlan({ maxPerActive: 1 }, roll(4, 4), earlier)).toThrow('2 locked PNMs');
});

it('offers walk-ins, but not someone taken out as a no-show', () => {
  const listed = roll(3, 2);
  const plan = changePeople(
    startPlan({}, roll(2, 3)),
    { absentIds: ['p0'] },
    { inPlay: listed, listed },
  );
  expect(driftFrom(plan, listed)).toEqual({ arrivedIds: ['p2'], absentIds: ['m2'] });
  expect(startPlan({}, listed, plan).pnmIds).toEqual(['p1', 'p2']);
});

it('drops people who are gone, and a locked pair that a "don\'t pair" now forbids', () => {
  const plan = { ...startPlan({}, roll(3, 1)), pairs: [lock('p0'), lock('p1'), lock('p2')] };
  expect(upToDate(plan, roll(2, 1), [lock('p1')])).toMatchObject({
    pnmIds: ['p0', 'p1'],
    pairs: [lock('p0')],
  });
});
