import { perRow, type Person } from '../duplicates/keys';
import { givenNamesFor } from '../duplicates/nicknames';
import { wordsOf } from './words';

const APOSTROPHES = /['‘’ʼ]/g;

export const nameWords = (name: string): string[] => wordsOf(name.replace(/\./g, ''));

/** What a search compares, worked out once for each row and only when a search needs it. */
export const searchKeys = perRow((person: Person) => {
  const name = `${person.firstName ?? ''} ${person.lastName ?? ''}`;
  const words = nameWords(name);
  const apart = name.replace(APOSTROPHES, ' ');
  const pieces = apart === name ? words : nameWords(apart);
  return {
    person,
    words,
    /** Filled in by the search for close names, as it needs them. */
    sounds: [] as string[],
    givenNames: givenNamesFor(words[0] ?? ''),
    /** The name from each word on, without spaces, so "vandenberg" and "dell" find someone. */
    tails: pieces.map((_, at) => pieces.slice(at).join('')),
  };
});
export type SearchKeys = ReturnType<typeof searchKeys>;
