import { uniqueBy } from '../common/lists';
import { interestKey } from './reader';
import { likelyMeant } from './typos';
import { searchForms, termsFor, type ChapterInterests, type Term } from './vocabulary';

export interface TypeAheadOptions extends ChapterInterests {
  /** Interests that the person has already, which aren't offered again. */
  chosen?: readonly string[];
  limit?: number;
}

/** For a chapter with little on file. The catalogue's own order would offer only sports. */
const STARTERS = ['Concerts', 'Gym', 'Travel', 'Cooking', 'Basketball', 'Reading', 'Hiking'];

/** Lower is better: the whole wording, the start of a name, of a later word, of another wording. */
function fit(term: Term, words: string, letters: string): number | null {
  if (term.letters === letters) return 0;
  if (term.letters.startsWith(letters)) return term.isName ? 1 : 3;
  return term.isName && term.words.includes(` ${words}`) ? 2 : null;
}

/** Interests to offer for what is typed so far. With nothing typed, the chapter's most common. */
export function completeInterest(
  typed: string,
  { chosen = [], limit = 8, ...chapter }: TypeAheadOptions = {},
): string[] {
  const { words, letters } = searchForms(typed);
  const byFit: string[][] = [[], [], [], []];
  const counts = letters
    ? chapter.counts
    : [...(chapter.counts ?? []), ...STARTERS.map((name) => ({ name, count: 0 }))];
  for (const term of termsFor({ ...chapter, counts })) {
    const rank = fit(term, words, letters);
    if (rank !== null) byFit[rank]?.push(term.name);
  }
  const found = [...new Set(byFit.flat())];
  const meant = found.length === 0 ? likelyMeant(typed, chapter) : null;
  const taken = new Set(chosen.map(interestKey));
  return uniqueBy(meant ? [meant] : found, interestKey)
    .filter((name) => !taken.has(interestKey(name)))
    .slice(0, limit);
}
