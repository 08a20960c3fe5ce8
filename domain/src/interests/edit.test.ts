import { expect, test } from 'vitest';
import { editInterests } from './edit';

test('additions and removals go through the reader', () => {
  const edit = { addInterests: ['hoops & baking'], removeInterests: ['hikes'] };
  expect(editInterests(['Hiking', 'Basketball'], edit, [])).toEqual(['Basketball', 'Baking']);
});

test('a whole list replaces the old one', () => {
  expect(editInterests(['Hiking'], { interests: ['golf'] }, [])).toEqual(['Golf']);
});

test('refuses to grow past the limit', () => {
  const full = Array.from({ length: 50 }, (_, index) => `Zorbing ${index}`);
  expect(() => editInterests(full, { addInterests: ['golf'] }, [])).toThrow('at most 50');
});
