import { uniqueBy } from '../common/lists';
import { wordingsByKey } from './catalogue';
import { wantedItems } from './items';
import { meaningsOf } from './meaning';
import { findPhrases } from './phrases';
import { renamed, renamesOf } from './renames';
import type { InterestMerge } from './schema';
import { tidySpelling } from './spelling';
import { phraseKey, tokenize } from './tokens';

/** Two interests are the same when their keys are equal. Case, hyphens and plurals don't count. */
export const interestKey = phraseKey;

/** The catalogue's name for a phrase, if the whole phrase is one of its wordings. */
export const knownInterest = (phrase: string): string | null =>
  wordingsByKey().get(phraseKey(phrase))?.entry.name ?? null;

// A name settles in one or two readings; the limit only guarantees an end.
const MAX_REREADS = 4;
// One letter, one letter repeated, or a bare number.
const SAYS_NOTHING = /^(?:[a-z]|[\d.]*|([a-z])\1+)$/;

/** "Golf, chess, hiking" needs no grammar, and a spreadsheet holds thousands like it. */
function readPlainList(text: string): string[] | null {
  if (!/^[a-z ,-]+$/i.test(text)) return null;
  const names = text.split(',').map(knownInterest);
  return names.every((name) => name !== null) ? names : null;
}

function readEntry(text: string, renames: ReadonlyMap<string, string>, rereads = 0): string[] {
  const key = phraseKey(text);
  const whole = renames.get(key) ?? wordingsByKey().get(key)?.entry.name;
  if (whole) return [whole];
  if (SAYS_NOTHING.test(key) || rereads > MAX_REREADS) return [];

  return wantedItems(findPhrases(tokenize(text), renames))
    .flatMap(meaningsOf)
    .flatMap((meaning) => {
      if (typeof meaning === 'string') return [meaning];
      const name = tidySpelling(meaning.flatMap(({ tokens }) => tokens));
      // Stored names are read again on every edit, so keep only one that reads as itself.
      return name === text ? [name] : readEntry(name, renames, rereads + 1);
    });
}

/** Turns what people typed into canonical interests, each once. Reading those changes nothing. */
export function readInterests(
  typed: readonly string[],
  merges: readonly InterestMerge[] = [],
): string[] {
  const renames = renamesOf(merges);
  return applyMerges(
    typed.flatMap(
      (entry) => (renames.size === 0 && readPlainList(entry)) || readEntry(entry, renames),
    ),
    merges,
  );
}

/** Brings a list that was read earlier into line with the chapter's merges. */
export function applyMerges(
  interests: readonly string[],
  merges: readonly InterestMerge[],
): string[] {
  return uniqueBy(
    interests.map((interest) => renamed(interest, merges)),
    interestKey,
  );
}
