import { fold } from '../common/fold';
import { allWordings } from './catalogue';
import type { InterestCount } from './counts';
import { lazy } from './lazy';
import { interestKey } from './reader';
import { renamesOf } from './renames';
import type { InterestMerge } from './schema';

/** What a chapter adds to the catalogue. */
export interface ChapterInterests {
  /** From `countInterests`. */
  counts?: readonly InterestCount[];
  merges?: readonly InterestMerge[];
}

/** Something to search, and the interest that it leads to. */
export interface Term {
  /** Lower-case words with single spaces, and the same with none. */
  words: string;
  letters: string;
  name: string;
  nameKey: string;
  /** Whether it is the interest's name and not another wording. */
  isName: boolean;
  /** How many in the chapter list it, for a term that comes from their own interests. */
  count?: number;
}

export function searchForms(text: string): Pick<Term, 'words' | 'letters'> {
  const words = fold(text)
    .replace(/[^\p{L}\p{N}&+#]+/gu, ' ')
    .trim();
  return { words, letters: words.replace(/ /g, '') };
}

const term = (text: string, name: string): Term => ({
  ...searchForms(text),
  name,
  nameKey: interestKey(name),
  isName: text === name,
});

const catalogueTerms = lazy(() => allWordings().map(({ text, entry }) => term(text, entry.name)));

/** The chapter's interests, most common first, then its merges and the catalogue. */
export function termsFor({ counts = [], merges = [] }: ChapterInterests): Term[] {
  const renames = renamesOf(merges);
  return [
    ...counts.map(({ name, count }) => ({ ...term(name, name), count })),
    ...merges.flatMap(({ from, to }) => [term(to, to), term(from, to)]),
    ...catalogueTerms(),
  ].map((found) => {
    const name = renames.get(found.nameKey) ?? found.name;
    return name === found.name
      ? found
      : { ...found, name, nameKey: interestKey(name), isName: false };
  });
}
