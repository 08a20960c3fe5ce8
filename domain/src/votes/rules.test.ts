import { expect, test } from 'vitest';
import { DEFAULT_PNM_STAGES } from '../chapters/stages';
import { outcomeOf, stageAfter } from './rules';

test.each([
  [2, 1, 1, 'pass'],
  [2, 1, 7, 'pass'],
  [2, 0, 1, 'no quorum'],
  [1, 0, 1, 'no quorum'],
  [33, 17, 0, 'pass'],
  [65, 35, 0, 'fail'],
  [0, 3, 0, 'fail'],
])('with quorum 3 and 66%%, %i yes, %i no and %i abstain is "%s"', (yes, no, abstain, outcome) => {
  expect(outcomeOf({ yes, no, abstain }, { quorum: 3, passPercent: 66 })).toBe(outcome);
});

test('a share that floating point would put just short still passes', () => {
  expect(outcomeOf({ yes: 29, no: 21, abstain: 0 }, { quorum: 1, passPercent: 58 })).toBe('pass');
});

test.each([
  ['select', 'pass', 'New', 'New', 'Met'],
  ['select', 'pass', 'New', 'Met', null],
  ['select', 'pass', 'Selected', 'Selected', null],
  ['select', 'pass', 'Cut', 'Cut', null],
  ['select', 'fail', 'New', 'New', null],
  ['cut', 'pass', 'New', 'Met', 'Cut'],
  ['cut', 'no quorum', 'New', 'New', null],
])(
  '%s, %s, opened in %s and now in %s: moves to %s',
  (purpose, outcome, opening, stage, expected) => {
    const vote = { purpose, outcome: { a: outcome }, stagesAtOpening: { a: opening } };
    expect(stageAfter(vote, { id: 'a', stage }, DEFAULT_PNM_STAGES)).toBe(expected);
  },
);
