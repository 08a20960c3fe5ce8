import { expect, it } from 'vitest';
import { chapterVocabulary, suggestHometowns, suggestMajors, suggestTags } from './suggestions';

const vocabulary = chapterVocabulary(
  [
    ['San Antonio, TX', 'Ecology', ['Athlete']],
    ['austin tx', null, ['Legacy']],
    ['Austin, TX', null, ['Legacy']],
    ['Austin, TX', null, []],
    [null, null, []],
  ].map(([hometown, major, tags]) => ({ hometown, major, tags, interests: [] })),
);

it('offers the commonest hometowns, each in its usual spelling', () => {
  expect(suggestHometowns(vocabulary, '')).toEqual(['Austin, TX', 'San Antonio, TX']);
  expect(suggestHometowns(vocabulary, 'ant')).toEqual(['San Antonio, TX']);
  expect(suggestHometowns(vocabulary, 'Austin, TX')).toEqual([]);
});

it("offers the chapter's majors before the listed ones, and knows short forms", () => {
  expect(suggestMajors(vocabulary, 'eco')).toEqual(['Ecology', 'Economics']);
  expect(suggestMajors(vocabulary, 'cs')).toEqual(['Computer Science']);
});

it('leaves out tags already chosen', () =>
  expect(suggestTags(vocabulary, '', ['legacy'])).toEqual(['Athlete']));
