import { MAX_INTEREST_LENGTH } from './schema';
import type { Token } from './tokens';

const ACRONYM = /^[A-Z]{2,5}$/;

/** The one spelling of an unknown interest: sentence case, cut at a word if it is long. */
export function tidySpelling(tokens: readonly Token[]): string {
  const shouted = tokens.length > 1 && tokens.every(({ text }) => text === text.toUpperCase());
  let name = '';
  for (const { text, hyphenated } of tokens) {
    const word = ACRONYM.test(text) && !shouted ? text : text.toLowerCase();
    if (!name) name = word.slice(0, MAX_INTEREST_LENGTH).replace(/[\ud800-\udbff]$/, '');
    else if (name.length + word.length < MAX_INTEREST_LENGTH)
      name += (hyphenated ? '-' : ' ') + word;
    else break;
  }
  return capitalized(name);
}

/** Leaves alone a letter such as ß, whose capital would spell another word. */
export function capitalized(name: string): string {
  const first = name.charAt(0);
  const capital = first.toUpperCase();
  return capital.toLowerCase() === first ? capital + name.slice(1) : name;
}
