import { expect, test } from 'vitest';
import { groupBy } from '../common/lists';
import { allWordings, catalogue, interestsIn } from './catalogue';
import { CATEGORIES } from './catalogue/categories';
import { categoryOf, familiesOf } from './related';

test('holds at least 400 interests, with some in every category', () => {
  expect(catalogue().length).toBeGreaterThanOrEqual(400);
  expect(CATEGORIES.filter((category) => interestsIn(category).length < 10)).toEqual([]);
});

test('no wording is listed twice', () => {
  const repeated = [...groupBy(allWordings(), ({ key }) => key)].filter(
    ([, all]) => all.length > 1,
  );
  expect(repeated.map(([key]) => key)).toEqual([]);
});

test('no family has one member, as a misspelt one would', () => {
  const families = groupBy(
    catalogue().flatMap(({ families }) => families),
    (family) => family,
  );
  expect([...families].filter(([, members]) => members.length < 2)).toEqual([]);
});

test.each([
  ['Rock', 'Jazz', true],
  ['Hiking', 'Camping', true],
  ['Dog grooming', 'Cats', true],
  ['Rock balancing', 'Jazz', false],
  ['Golf', 'Swimming', false],
  ['Zorbing', 'Yodeling', false],
])('%s and %s related: %s', (one, other, related) => {
  expect(familiesOf(one).some((family) => familiesOf(other).includes(family))).toBe(related);
});

test('gives the category of a known interest, and none for an unknown one', () => {
  expect(['Jazz', 'Competitive yo-yo'].map(categoryOf)).toEqual(['Music', null]);
});
