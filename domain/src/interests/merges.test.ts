import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMerge, removeMerge } from './merges';
import { applyMerges, interestKey, readInterests } from './reader';
import { MAX_MERGES } from './schema';
import { typedAnswer } from './testing/typed-answer';

const merged = (...pairs) =>
  pairs.reduce((merges, [from, to]) => addMerge(merges, { from, to }), []);

test('a merge holds for later input and for stored lists', () => {
  const merges = merged(['Baskteball', 'hoops']);
  expect(merges).toEqual([{ from: 'Baskteball', to: 'Basketball' }]);
  expect(readInterests(['I play baskteball, golf'], merges)).toEqual(['Basketball', 'Golf']);
  expect(applyMerges(['Baskteball', 'Golf', 'Basketball'], merges)).toEqual(['Basketball', 'Golf']);
});

test('a renamed interest takes its wordings along', () => {
  expect(readInterests(['bball', 'hoops'], merged(['Basketball', 'hoops']))).toEqual(['Hoops']);
});

test('a new name is never split, alone or in a list', () => {
  const merges = merged(['Karaoke', 'Rock & roll nights'], ['Travel', 'Eat, pray, love']);
  expect(readInterests(['Eat, pray, love', 'golf, rock and roll nights'], merges)).toEqual([
    'Eat, pray, love',
    'Golf',
    'Rock & roll nights',
  ]);
});

test('a new name does not swallow a longer one', () => {
  expect(readInterests(['yo-yo repair'], merged(['Diabolo', 'Yo-yo']))).toEqual(['Yo-yo repair']);
});

test('a rename can change only the capitals, and later merges keep them', () => {
  const merges = merged(['Greta van fleet', 'Greta Van Fleet'], ['Gvf', 'greta van fleet']);
  expect(readInterests(['greta van fleet', 'gvf'], merges)).toEqual(['Greta Van Fleet']);
});

test('chains collapse in either order', () => {
  const collapsed = [
    { from: 'Padel', to: 'Tennis' },
    { from: 'Squash', to: 'Tennis' },
  ];
  expect(merged(['Padel', 'Squash'], ['Squash', 'Tennis'])).toEqual(collapsed);
  expect(merged(['Padel', 'Tennis'], ['Squash', 'Padel'])).toEqual(collapsed);
});

test('merging back turns the merge around', () => {
  expect(merged(['Padel', 'Tennis'], ['Tennis', 'Padel'])).toEqual([
    { from: 'Tennis', to: 'Padel' },
  ]);
});

test('an undone merge no longer applies', () => {
  const merges = removeMerge(merged(['Padel', 'Tennis'], ['Squash', 'Tennis']), 'padel');
  expect(readInterests(['padel, squash'], merges)).toEqual(['Padel', 'Tennis']);
});

test.each([
  ['Golf', ' ', 'The new name is required'],
  ['Golf', '🎉', 'needs a letter or a number'],
  ['Golf', 'Golf', 'Choose a different name'],
  ['Golf', 'x'.repeat(41), 'at most 40 characters'],
])('refuses %j to %j', (from, to, message) => {
  expect(() => addMerge([], { from, to })).toThrow(message);
});

test('refuses one merge more than the limit', () => {
  const full = Array.from({ length: MAX_MERGES }, (_, index) => ({
    from: `Old ${index}`,
    to: 'Golf',
  }));
  expect(() => addMerge(full, { from: 'Padel', to: 'Golf' })).toThrow('at most 500 merges');
});

test('after any merges and undos there is no chain, and reading is still idempotent', () => {
  const name = fc.constantFrom(
    ...['Basketball', 'hoops', 'HOOPS', 'bball', 'Golf', 'Zorbing', 'zorbings', 'Yo-yo', 'idk'],
    ...['Rock & roll nights', 'Not running', 'Golf, tennis', 'I love it!'],
  );
  const steps = fc.array(fc.tuple(name, name, fc.nat(4)).filter(([from, to]) => from !== to));
  fc.assert(
    fc.property(steps, fc.array(fc.oneof(name, typedAnswer)), (steps, typed) => {
      const merges = steps.reduce(
        (merges, [from, to, keep]) =>
          keep ? addMerge(merges, { from, to }) : removeMerge(merges, from),
        [],
      );
      for (const { from, to } of merges) {
        expect(readInterests([from, to], merges)).toEqual([to]);
        const onward = merges.find((merge) => interestKey(merge.from) === interestKey(to));
        expect(onward?.to ?? to).toBe(to);
      }
      const once = readInterests([...typed, typed.join(' ')], merges);
      expect(readInterests(once, merges)).toEqual(once);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
