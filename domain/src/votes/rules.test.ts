import { expect, test } from 'vitest';
import { DEFAULT_PNM_STAGES } from '../chapters/stages';
import { idInVote, majorityOf, nextUndecided, outcomeOf, stageAfter } from './rules';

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

test('a majority is more than half', () => {
  expect([1, 2, 3, 150].map(majorityOf)).toEqual([1, 2, 2, 76]);
});

test('a merged PNM is found in a vote under a former id', () => {
  expect(idInVote({ pnmIds: ['old'] }, { id: 'new', formerIds: ['old'] })).toBe('old');
  expect(idInVote({ pnmIds: ['other'] }, { id: 'new', formerIds: ['old'] })).toBeUndefined();
});

test('the next undecided PNM wraps round, and is never the one showing', () => {
  expect(nextUndecided(['a', 'b', 'c'], new Set(['a']))).toBe('b');
  expect(nextUndecided(['a', 'b', 'c'], new Set(['a']), 'c')).toBe('b');
  expect(nextUndecided(['a', 'b', 'c'], new Set(['a', 'b']), 'c')).toBeUndefined();
});
