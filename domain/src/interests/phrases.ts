import { wordingsByKey, type Wording } from './catalogue';
import { partsByKey, type Part } from './grammar';
import type { Token } from './tokens';

/** One or more words that mean one thing. */
export interface Phrase {
  tokens: Token[];
  key: string;
  part: Part | 'interest' | 'unknown' | 'comma' | 'stop';
  /** For an interest: its name, and its wording if that is the catalogue's. */
  name?: string;
  wording?: Wording;
}

const LONGEST_PHRASE = 6;
// Narrower than -ly, which would take Italy and butterfly too.
const ADVERB = /..(?:al|ous|te|ve|nt|ful|ed|ing|ar)ly$/;

function plainPart(key: string): Phrase['part'] {
  if (key === ',') return 'comma';
  if (key === '.') return 'stop';
  if (ADVERB.test(key)) return 'filler';
  return /^[\d.]+$/.test(key) ? 'generic' : 'unknown';
}

function longestAt(all: Token[], start: number, own: ReadonlyMap<string, string>): Phrase {
  const keys: string[] = [];
  for (const token of all.slice(start, start + LONGEST_PHRASE)) {
    keys.push((keys[keys.length - 1] ?? '') + token.key);
  }
  for (let end = start + keys.length; end > start; end--) {
    const key = keys[end - start - 1] ?? '';
    const wording = wordingsByKey().get(key);
    const name = own.get(key) ?? wording?.entry.name;
    if (name) return { tokens: all.slice(start, end), key, part: 'interest', name, wording };
    const part = partsByKey().get(key);
    // The "no" of "no-bake" and the "make" of "make-believe" belong to the name.
    const tied = all[start]?.hyphenated || all[end]?.hyphenated;
    if (part && (!tied || part === 'generic')) return { tokens: all.slice(start, end), key, part };
  }
  const key = keys[0] ?? '';
  return { tokens: all.slice(start, start + 1), key, part: plainPart(key) };
}

/** The longest phrase wins, so "fantasy football" is never Football, nor "R and B" two items. */
export function findPhrases(
  tokens: Token[],
  own: ReadonlyMap<string, string> = new Map(),
): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const phrase = longestAt(tokens, start, own);
    phrases.push(phrase);
    start += phrase.tokens.length;
  }
  return phrases;
}

export const isInterest = ({ part }: Phrase): boolean => part === 'interest';
export const isUnknown = ({ part }: Phrase): boolean => part === 'unknown';
export const isContent = (phrase: Phrase): boolean => isInterest(phrase) || isUnknown(phrase);

/** A chapter's own names count as ambiguous, so naming "Yo-yo" doesn't swallow "Yo-yo repair". */
export const isCertain = ({ wording }: Phrase): boolean => wording?.ambiguous === false;

export const isActivity = ({ tokens }: Phrase): boolean =>
  tokens.some(({ key }) => key.length > 5 && key.endsWith('ing'));

/** An activity in any form that can take an object: drawing, draw, "I run". */
export const isVerb = (phrase: Phrase): boolean =>
  isActivity(phrase) ||
  phrase.tokens.some(({ key }) =>
    [key, key.slice(0, -1), key + key.slice(-1)].some(
      (stem) => `${stem}ing` === phrase.name?.toLowerCase(),
    ),
  );
