import { describe, expect, test } from 'vitest';
import { groupBy } from '../common/lists';
import { rankerInput } from './candidates';
import { rankCandidates } from './rank';
import { withoutContactDetails } from './summary';

const NONE = { rating: 0, attendance: 0, gpa: 0, interestMatch: 0 };
const candidate = (id, fields) => ({
  id,
  gpa: null,
  eventsAttended: 0,
  interestMatch: null,
  ...fields,
});
const order = (candidates, weights, more) =>
  rankCandidates({ candidates, ratings: [], eventsHeld: 0, ...more }, { ...NONE, ...weights }).map(
    ({ pnmId }) => pnmId,
  );

describe('by rating', () => {
  const rate = (raterId, stars, ...pnmIds) => pnmIds.map((pnmId) => ({ raterId, pnmId, stars }));
  const byRating = (ids, ...ratings) =>
    order(
      ids.map(candidate),
      { rating: 1 },
      { ratings: groupBy(ratings.flat(), ({ pnmId }) => pnmId) },
    );
  const others = ['p', 'q', 'r', 's', 't', 'u'];

  test("a harsh rater's 4 beats a generous rater's 5", () => {
    expect(
      byRating(
        ['a', 'b'],
        rate('generous', 5, 'a', ...others),
        rate('harsh', 2, ...others),
        rate('harsh', 4, 'b'),
      ),
    ).toEqual(['b', 'a']);
  });

  test('many high ratings beat one perfect one, even repeated by its author', () => {
    const crowd = ['m', 'n', 'o', 'v', 'w', 'x'].flatMap((rater, index) =>
      [rate(rater, index ? 5 : 4, 'b'), rate(rater, 3, ...others)].flat(),
    );
    expect(byRating(['a', 'b'], crowd, rate('m', 5, 'a', 'a', 'a', 'a', 'a', 'a', 'a'))).toEqual([
      'b',
      'a',
    ]);
  });
});

test('a missing value is unknown, not zero', () => {
  expect(
    order([candidate('a', { gpa: 2.5 }), candidate('b'), candidate('c', { gpa: 3.9 })], { gpa: 1 }),
  ).toEqual(['c', 'b', 'a']);
});

test('the weights decide, and the reason leads with what counted most', () => {
  const candidates = [
    candidate('scholar', { gpa: 4, eventsAttended: 1 }),
    candidate('regular', { gpa: 3, eventsAttended: 4 }),
  ];
  expect(order(candidates, { gpa: 3, attendance: 1 }, { eventsHeld: 4 })).toEqual([
    'scholar',
    'regular',
  ]);
  expect(
    rankCandidates(
      { candidates, ratings: [], eventsHeld: 4 },
      { ...NONE, gpa: 1, attendance: 3, rating: 1 },
    )[0],
  ).toEqual({
    pnmId: 'regular',
    rank: 1,
    reason: 'Came to 4 of 4 events, GPA 3.00, not rated yet',
  });
});

test('interest match is the mean of the three best scores, and the input has no contact fields', () => {
  const person = (id, ...interests) => ({
    id,
    interests,
    hometown: null,
    major: null,
    leftAt: null,
  });
  const members = [
    person('1', 'Golf', 'Chess'),
    person('2', 'Golf'),
    person('3', 'Golf', 'Yoga', 'Jazz'),
    person('4', 'Baking'),
  ];
  const pnm = {
    ...person('a', 'Golf', 'Chess'),
    gpa: 3,
    phone: '2025550101',
    email: 'a@example.edu',
    photoUrl: '/photos/a',
  };
  expect(rankerInput([pnm], { members, ratings: [], attendance: [] }).candidates).toEqual([
    { id: 'a', gpa: 3, eventsAttended: 0, interestMatch: (1 + 1 / 2 + 1 / 4) / 3 },
  ]);
});

test.each([
  '(202) 555-0143',
  '+1 202.555.0143',
  '555-0143',
  'jamie@example.edu',
  '@jamie.r',
  'https://example.com/jamie',
  'instagram.com/jamie',
])('%s never reaches a model', (detail) => {
  expect(withoutContactDetails(`GPA 3.4, class of 2030. Reach her on ${detail} today`)).toBe(
    'GPA 3.4, class of 2030. Reach her on [removed] today',
  );
});
