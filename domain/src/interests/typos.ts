import { distance } from 'fastest-levenshtein';
import type { InterestCount } from './counts';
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

/** The interest that an unknown one is probably a slip for. Offer it; never apply it unasked. */
export function likelyMeant(interest: string, chapter: ChapterInterests = {}): string | null {
  const key = interestKey(interest);
  const { letters } = searchForms(interest);
  if (letters.length < SHORTEST_CORRECTED || knownInterest(interest)) return null;
  if (renamesOf(chapter.merges ?? []).has(key)) return null;

  const most = letters.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  let best: { term: Term; slips: number } | undefined;
  // Only what is more common can be the right spelling, or a slip would be offered for its fix.
  const own = chapter.counts?.find(({ name }) => interestKey(name) === key)?.count ?? 0;
  const counts = chapter.counts?.filter(({ count }) => count > own);
  for (const term of termsFor({ ...chapter, counts })) {
    if (term.nameKey === key || Math.abs(term.letters.length - letters.length) > most) continue;
    // A different first letter is nearly always a different word: viking is no slip for hiking.
    if (term.letters[0] !== letters[0]) continue;
    const slips = slipsBetween(letters, term.letters, most);
    if (slips <= most && slips < (best?.slips ?? Infinity)) best = { term, slips };
  }
  return best?.term.name ?? null;
}

export type Typo = InterestCount & { meant: string };

/** Each search reads the whole vocabulary, so a list with thousands of odd names is cut short. */
const MOST_CHECKED = 100;

/** The chapter's own interests that look like slips. Imports and forms had nobody to ask. */
export function likelyTypos(chapter: ChapterInterests): Typo[] {
  return (chapter.counts ?? [])
    .filter(({ name }) => !knownInterest(name))
    .slice(0, MOST_CHECKED)
    .flatMap((interest) => {
      const meant = likelyMeant(interest.name, chapter);
      return meant ? [{ ...interest, meant }] : [];
    });
}
