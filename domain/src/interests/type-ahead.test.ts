import { expect, test } from 'vitest';
import { countInterests } from './counts';
import { categoryOf } from './related';
import { completeInterest } from './type-ahead';

const counts = countInterests([
  { interests: ['Competitive yo-yo', 'Baking'] },
  { interests: ['Golf', 'Baking', 'Competitive yoyo'] },
  { interests: ['Baking', 'baking'] },
]);

test('counts each person once for an interest, most common first', () => {
  expect(counts).toEqual([
    { name: 'Baking', count: 3 },
    { name: 'Competitive yo-yo', count: 2 },
    { name: 'Golf', count: 1 },
  ]);
});

test('leads with what is common in the chapter, leaving out what is chosen', () => {
  expect(completeInterest('', { counts, chosen: ['baking'], limit: 2 })).toEqual([
    'Competitive yo-yo',
    'Golf',
  ]);
  expect(completeInterest('ba', { counts, limit: 2 })).toEqual(['Baking', 'Basketball']);
});

test('a new chapter is offered a spread of interests, not only sports', () => {
  expect(new Set(completeInterest('', { limit: 6 }).map(categoryOf)).size).toBe(6);
});

test("finds the chapter's own interests, later words, slang and slips", () => {
  expect(completeInterest('yo-y', { counts })).toEqual(['Competitive yo-yo']);
  expect(completeInterest('climb')[0]).toBe('Rock climbing');
  expect(completeInterest('hoop')).toEqual(['Basketball']);
  expect(completeInterest('baskteball')).toEqual(['Basketball']);
  expect(completeInterest('qqqq')).toEqual([]);
});

test("offers a merged interest under the chapter's name", () => {
  const merges = [{ from: 'Padel', to: 'Racket night' }];
  expect(completeInterest('padel', { merges })).toEqual(['Racket night']);
});
