import { tidyLine } from '../common/fields';
import { fold, PLAIN_WORDS } from '../common/fold';

/** Nobody types more into a search box, and a stray paste should not stall it. */
export const MAX_QUERY = 200;

/** The folded words of a text, without the punctuation between them. */
export function wordsOf(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ');
  return fold(tidyLine(text))
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

/** Orders by a score, highest first, drops those that score 0 and keeps the order of ties. */
export function bestFirst<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  const scored: { item: Item; score: number }[] = [];
  for (const item of items) {
    const score = scoreOf(item);
    if (score > 0) scored.push({ item, score });
  }
  return scored.sort((a, b) => b.score - a.score).map(({ item }) => item);
}

/** The items in which every typed word starts some word, in their own order. */
export function searchBy<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): Item[] {
  const typed = wordsOf(query.slice(0, MAX_QUERY));
  if (typed.length === 0) return [...items];
  return items.filter((item) => {
    const words = wordsOf(textOf(item));
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  });
}
