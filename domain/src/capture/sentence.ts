import { wordsOf } from '../search/words';
import { cueCalled, FILLERS, REMARKS } from './cues';
import { isInitial, isParticle, isSuffix } from './names';

export interface Word {
  text: string;
  /** Folded, as the tables are. */
  key: string;
  /** What stands between this word and the one before. */
  gap: 'space' | 'comma' | 'stop';
  taken: boolean;
}

/** A line's words. Each reader marks those it understood as taken, and the rest are kept. */
export type Sentence = Word[];

export interface Span {
  start: number;
  end: number;
}

/** A value, and the position after its last word. */
export interface Match<Value> {
  value: Value;
  end: number;
}

const LONGEST_PHRASE = 4;

const keepsItsDot = (word: string) =>
  isInitial(word) || isSuffix(word) || isParticle(word) || /^(?:ft|mt|mrs?|ms|.\..)\.$/i.test(word);

export function sentenceOf(text: string): Sentence {
  const words: Sentence = [];
  let gap = 'stop' as Word['gap'];
  // A slash between words reads as "and", but not in "n/a" or "AC/DC".
  const spaced = !text.includes('/')
    ? text
    : text.replace(/(?<=\p{L}{2})(?<!\bac)\/(?=\p{L}{2})/giu, ' / ');
  for (const [token] of spaced.matchAll(/[,;|<>()[\]]|[^\s,;|<>()[\]:]+(?::(?:\d\w*)?)?/g)) {
    if (/^[,;|<>()[\]•·.!?–—-]+$/.test(token)) {
      gap = token === ',' && gap === 'space' ? 'comma' : 'stop';
      continue;
    }
    const ends = /[.!?]$/.test(token) && !keepsItsDot(token);
    const word = token.replace(ends ? /[.!?]{1,3}$/ : /:$/, '');
    // The mark that colours an emoji would pass for a letter's accent.
    const key = /^[&+/]$/.test(word) ? 'and' : wordsOf(word.replace(/\ufe0f/g, '')).join(' ');
    words.push({ text: word, key, gap, taken: false });
    gap = ends ? 'stop' : 'space';
  }
  return words;
}

export const isFree = (words: Sentence, at: number): boolean => words[at]?.taken === false;

/** Whether the word is free and belongs with the one before it. */
export const follows = (words: Sentence, at: number, gap: Word['gap'] = 'space'): boolean =>
  isFree(words, at) && words[at]?.gap === gap;

/** The key of a free word that belongs with the one before it, or else nothing. */
export const keyAfter = (words: Sentence, at: number): string =>
  follows(words, at) ? (words[at]?.key ?? '') : '';

export const textOf = (words: Sentence, start: number, end: number): string =>
  words
    .slice(start, end)
    .map(({ text, gap }, at) => (at === 0 ? text : `${gap === 'space' ? '' : ','} ${text}`))
    .join('');

export const keyOf = (words: Sentence, start: number, end: number): string =>
  words
    .slice(start, end)
    .map(({ key }) => key)
    .join(' ');

export function take(words: Sentence, start: number, end: number): void {
  for (const word of words.slice(start, end)) word.taken = true;
}

/** The end of the free words that run on from `start`, for as long as each is `wanted`. */
export function runEnd(
  words: Sentence,
  start: number,
  wanted: (at: number) => boolean = () => true,
  most = Infinity,
): number {
  if (!isFree(words, start)) return start;
  let end = start + 1;
  while (end - start < most && follows(words, end) && wanted(end)) end++;
  return end;
}

/** The longest phrase from `start` that `lookUp` knows. */
export function phraseAt<Value>(
  words: Sentence,
  start: number,
  lookUp: (key: string, end: number) => Value | null | undefined,
): Match<Value> | null {
  for (let end = runEnd(words, start, undefined, LONGEST_PHRASE); end > start; end--) {
    // An emoji has no key, and must not vanish inside a phrase.
    if (words.slice(start, end).some(({ key }) => !key)) continue;
    const value = lookUp(keyOf(words, start, end), end);
    if (value != null) return { value, end };
  }
  return null;
}

export const cueAt = (words: Sentence, at: number) => phraseAt(words, at, cueCalled);

export const isFiller = (word: Word | undefined): boolean => !!word && FILLERS.has(word.key);

export const isCapitalised = (word: Word | undefined): boolean =>
  !!word && /^\p{Lu}/u.test(word.text);

/** Whether the word could be part of a name, a town or a major that no table lists. */
export function isPlain(words: Sentence, at: number): boolean {
  const word = words[at];
  if (!word || word.taken || isFiller(word) || REMARKS.has(word.key)) return false;
  const isLetters =
    /^[a-z]+$/i.test(word.text) || /^["“]?\p{L}[\p{L}\p{M}'‘’ʻ."”-]*$/u.test(word.text);
  return isLetters && !cueAt(words, at);
}
