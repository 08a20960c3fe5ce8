import { SHELVES, CATEGORIES, type Category } from './catalogue/categories';
import { lazy } from './lazy';
import { phraseKey } from './tokens';

export interface CatalogueEntry {
  name: string;
  category: Category;
  families: readonly string[];
}

/** One way to type an interest. The interest's own name is one of them. */
export interface Wording {
  text: string;
  key: string;
  entry: CatalogueEntry;
  /** It has a second meaning, so it counts only where no unknown word is near it. */
  ambiguous: boolean;
}

function readLine(line: string, category: Category, family: string): Wording[] {
  const [head = '', others] = line.split(': ');
  const [name = '', ...families] = head.split(' +');
  const unmarked = (text: string) => (text.startsWith('~') ? text.slice(1) : text);
  const entry = { name: unmarked(name), category, families: [family, ...families] };
  return [name, ...(others?.split(', ') ?? [])].map((marked) => {
    const text = unmarked(marked);
    return { text, key: phraseKey(text), entry, ambiguous: text !== marked };
  });
}

export const allWordings = lazy((): readonly Wording[] =>
  CATEGORIES.flatMap((category) =>
    Object.entries(SHELVES[category]).flatMap(([family, lines]) =>
      lines
        .trim()
        .split('\n')
        .flatMap((line) => readLine(line, category, family)),
    ),
  ),
);

export const wordingsByKey = lazy(
  (): ReadonlyMap<string, Wording> =>
    new Map(allWordings().map((wording) => [wording.key, wording])),
);

export const catalogue = lazy((): readonly CatalogueEntry[] => [
  ...new Set(allWordings().map(({ entry }) => entry)),
]);

/** The catalogue's interests in one category, related ones side by side. */
export const interestsIn = (category: Category): string[] =>
  catalogue()
    .filter((entry) => entry.category === category)
    .map(({ name }) => name);
