import { expect, test } from 'vitest';
import { interestsMentioned } from './mentions';

test.each([
  ['Plays guitar and hoops. Really funny', ['Guitar', 'Basketball']],
  ['Golf, baking', ['Golf', 'Baking']],
  ['Hates golf, loves hiking', ['Hiking']],
  ['Saw her at the gym', []],
  ['Likes the chapter a lot', []],
  ['', []],
])('%j mentions %j', (note, interests) =>
  expect(interestsMentioned(note, { now: '2027-01-06' })).toEqual(interests),
);
