import { expect, test } from 'vitest';
import { changedFields } from '../common/changes';
import { expectedEdit } from './expected';
import { inviteesFor } from './from-interest';
import { eventsIn, overCapacity } from './schedule';

const at = (hour) => `2027-01-06T${hour}:00:00.000Z`;
const event = (id, from, to, hostIds = []) => ({
  id,
  title: id,
  startAt: at(from),
  endAt: at(to),
  hostIds,
});

test.each([
  ['upcoming', ['on', 'going', 'hosted']],
  ['mine', ['going', 'hosted']],
  ['past', ['just ended', 'morning']],
])('%s events, nearest to now first', (view, expected) => {
  const events = [
    event('hosted', 20, 21, ['me']),
    event('morning', 10, 11, ['me']),
    event('going', 18, 19),
    event('on', 14, 16),
    event('just ended', 13, 15),
  ];
  const viewer = { now: at(15), memberId: 'me', goingTo: new Set(['going']) };
  expect(eventsIn(view, events, viewer).map(({ id }) => id)).toEqual(expected);
});

test('a full room is not over capacity, and no capacity is no limit', () => {
  expect([39, 40, 42].map((people) => overCapacity({ capacity: 40 }, people))).toEqual([0, 0, 2]);
  expect(overCapacity({ capacity: null }, 500)).toBe(0);
});

test('an edit holds only what changed, cleared fields included', () => {
  const before = { title: 'Tacos', hostIds: ['a'], capacity: 40 };
  expect(changedFields(before, { ...before, hostIds: ['a'], capacity: null })).toEqual({
    capacity: null,
  });
  expect(expectedEdit(['a', 'b'], ['b', 'c'])).toEqual({
    addExpectedPnmIds: ['c'],
    removeExpectedPnmIds: ['a'],
  });
  expect(expectedEdit(['a', 'b'], ['b', 'a'])).toEqual({});
});

test("an interest's invitees leave out cut PNMs and former members", () => {
  const hiker = (id, fields) => ({
    id,
    interests: ['Hiking'],
    hometown: null,
    major: null,
    ...fields,
  });
  const people = {
    members: [hiker('host', { leftAt: null }), hiker('left', { leftAt: at(10) })],
    pnms: [
      hiker('guest', { stage: 'New' }),
      hiker('cut', { stage: 'Cut' }),
      hiker('baker', { stage: 'New', interests: ['Baking'] }),
    ],
  };
  expect(inviteesFor('hiking', people)).toEqual({ hostIds: ['host'], expectedPnmIds: ['guest'] });
});
