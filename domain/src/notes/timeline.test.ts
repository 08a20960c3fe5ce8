import { expect, it } from 'vitest';
import { latestOf, timelineOf } from './timeline';

const notes = [1, 2, 3, 4, 6].map((day) => ({
  id: `note${day}`,
  authorId: 'me',
  createdAt: `2027-01-0${day}`,
}));
const moves = [5, 7, 8].map((day) => ({ id: `move${day}`, at: `2027-01-0${day}` }));
const ids = (entries) => entries.map(({ id }) => id).join(' ');

it('weaves notes and moves together, newest first', () => {
  expect(ids(timelineOf(notes, moves))).toBe('move8 move7 note6 move5 note4 note3 note2 note1');
});

it('keeps room for notes after a run of moves', () => {
  expect(ids(latestOf(timelineOf(notes, moves)))).toBe('move8 note6 note4 note3 note2');
});
