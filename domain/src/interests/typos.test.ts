import { expect, test } from 'vitest';
import { likelyMeant } from './typos';

test.each([
  ['baskteball', 'Basketball'],
  ['hikign', 'Hiking'],
  ['movise', 'Movies'],
  ['photgrpahy', 'Photography'],
  ['vollyball', 'Volleyball'],
  ['biking', null],
  ['viking', null],
  ['gol', null],
  ['competitive yo-yo', null],
])('%s is offered %s', (typed, offer) => {
  expect(likelyMeant(typed)).toBe(offer);
});

test("offers the chapter's own interests, but never the slip itself", () => {
  const counts = [
    { name: 'Zorbing', count: 3 },
    { name: 'Zrobing', count: 1 },
  ];
  expect(likelyMeant('Zrobing', { counts })).toBe('Zorbing');
  expect(likelyMeant('Zorbing', { counts })).toBeNull();
});

test('follows merges, and leaves alone a name that an exec chose', () => {
  const merges = [{ from: 'Basketball', to: 'Hoopz' }];
  expect(likelyMeant('baskteball', { merges })).toBe('Hoopz');
  expect(likelyMeant('Hoopz', { merges })).toBeNull();
});
