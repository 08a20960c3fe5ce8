import { expect, it } from 'vitest';
import { aMember, anEvent, aPnm } from '../matching/testing/people';
import type { Problem } from './fit';
import { eventInHand, explainPairs, pairsFor, UNPAIRED_REASONS, unpairedIn } from './review';
import { planAsTable, planAsText } from './share';
import { solve } from './solve';
import { aProblem } from './testing/problems';

const reasons = (problem: Problem, pairs = solve(problem)) =>
  unpairedIn({ ...problem.plan, pairs }, problem.dontPairs).map(({ reason }) => reason);

it('says why each PNM is unpaired', () => {
  const { noActives, full, metEveryone, barred, waiting } = UNPAIRED_REASONS;
  const dontPairs = [{ pnmId: 'ava', memberId: 'kai' }];
  expect(reasons(aProblem({ ava: [] }, {}))).toEqual([noActives]);
  expect(reasons(aProblem({ ava: [], zoe: [] }, { kai: [] }, { maxPerActive: 1 }))).toEqual([full]);
  expect(reasons(aProblem({ ava: [] }, { kai: [] }, { rotations: 2 }))).toEqual([metEveryone]);
  expect(reasons(aProblem({ ava: [] }, { kai: [] }, {}, { dontPairs }))).toEqual([barred]);
  expect(reasons(aProblem({ ava: [] }, { kai: [] }), [])).toEqual([waiting]);
});

const pairs = [
  { rotation: 2, pnmId: 'Ava', memberId: 'Kai' },
  { rotation: 1, pnmId: 'Ava', memberId: 'Lee' },
  { rotation: 1, pnmId: 'Zoë', memberId: 'Kai' },
  { rotation: 1, pnmId: 'Cut', memberId: 'Lee' },
];
const explained = explainPairs(pairs, {
  members: [aMember('Kai', ['Golf']), aMember('Lee')],
  pnms: [
    aPnm('Ava', ['Golf'], { pnmNumber: '112' }),
    aPnm('Zoë'),
    aPnm('Cut', [], { stage: 'Cut' }),
  ],
});

it('shares the plan by rotation and active, without cut PNMs', () => {
  expect(planAsText('Open house', explained).split('\n\n')).toEqual([
    'Pairings for Open house',
    'Rotation 1\nKai: Zoë Stone\nLee: Ava Stone',
    'Rotation 2\nKai: Ava Stone (Both like Golf)',
  ]);
  expect(planAsTable(explained).at(-1)).toEqual([
    '2',
    'Kai',
    'Ava Stone',
    '112',
    '1.00',
    'Both like Golf',
  ]);
});

it('hides from an active a published pair that they have since ruled out', () => {
  const published = {
    id: 'e',
    eventId: 'e',
    rotations: 2,
    pairs,
    publishedBy: '',
    publishedAt: '',
  };
  expect(pairsFor('Kai', published, [])).toEqual([pairs[2], pairs[0]]);
  expect(pairsFor('Kai', published, [{ pnmId: 'Ava', memberId: 'Kai' }])).toEqual([pairs[2]]);
});

it.each([
  ['06T12', 'wednesday'],
  ['06T23', 'wednesday'],
  ['07T08', 'thursday'],
  ['08T12', undefined],
])('on the %s the event in hand is %s', (time, id) => {
  const events = [
    anEvent({
      id: 'thursday',
      startAt: '2027-01-07T10:00:00.000Z',
      endAt: '2027-01-07T12:00:00.000Z',
    }),
    anEvent({ id: 'wednesday' }),
  ];
  expect(eventInHand(events, Date.parse(`2027-01-${time}:00:00Z`))?.id).toBe(id);
});
