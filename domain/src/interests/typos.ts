import { distance } from 'fastest-levenshtein';
import { groupBy } from '../common/lists';
import type { InterestCount } from './counts';
import { lazy } from './lazy';
import { interestKey, knownInterest } from './reader';
import { renamesOf } from './renames';
import { searchForms, termsFor, type ChapterInterests, type Term } from './vocabulary';

const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;

/** Levenshtein counts two swapped letters as two edits, but a thumb makes them in one slip. */
function slipsBetween(typed: string, meant: string, most: number): number {
  let slips = distance(typed, meant);
  if (slips < 2 || slips > most + 1) return slips;
  for (let at = 1; at < typed.length; at++) {
    const swapped =
      typed.slice(0, at - 1) + typed.charAt(at) + typed.charAt(at - 1) + typed.slice(at + 1);
    slips = Math.min(slips, 1 + distance(swapped, meant));
  }
  return slips;
}

/** Indexes the chapter's vocabulary once, to look up any number of interests. */
function correctorFor(chapter: ChapterInterests) {
  const renames = renamesOf(chapter.merges ?? []);
  const counts = new Map(chapter.counts?.map(({ name, count }) => [interestKey(name), count]));
  // A different first letter is nearly always a different word: viking is no slip for hiking.
  const terms = lazy(() => groupBy(termsFor(chapter), ({ letters }) => letters[0]));

  return (interest: string): string | null => {
    const key = interestKey(interest);
    const { letters } = searchForms(interest);
    if (letters.length < SHORTEST_CORRECTED || knownInterest(interest) || renames.has(key))
      return null;

    const most = letters.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
    const own = counts.get(key) ?? 0;
    let best: { term: Term; slips: number } | undefined;
    for (const term of terms().get(letters[0]) ?? []) {
      if (term.nameKey === key || Math.abs(term.letters.length - letters.length) > most) continue;
      // Only what is more common can be the right spelling, or a slip would be offered for its fix.
      if (term.count !== undefined && term.count <= own) continue;
      const slips = slipsBetween(letters, term.letters, most);
      if (slips <= most && slips < (best?.slips ?? Infinity)) best = { term, slips };
    }
    return best?.term.name ?? null;
  };
}

/** The interest that an unknown one is probably a slip for. Offer it; never apply it unasked. */
export const likelyMeant = (interest: string, chapter: ChapterInterests = {}): string | null =>
  correctorFor(chapter)(interest);

export type Typo = InterestCount & { meant: string };

/** Each search reads part of the vocabulary, so a list with thousands of odd names is cut short. */
const MOST_CHECKED = 100;

/** The chapter's own interests that look like slips. Imports and forms had nobody to ask. */
export function likelyTypos(chapter: ChapterInterests): Typo[] {
  const correct = correctorFor(chapter);
  return (chapter.counts ?? [])
    .filter(({ name }) => !knownInterest(name))
    .slice(0, MOST_CHECKED)
    .flatMap((interest) => {
      const meant = correct(interest.name);
      return meant ? [{ ...interest, meant }] : [];
    });
}
