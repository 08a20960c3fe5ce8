import { isContent, type Phrase } from './phrases';

const SEPARATORS = new Set<Phrase['part']>(['comma', 'stop', 'and', 'or', 'but']);

/** Splits a list or sentence into its items, leaving out those that it says no to. */
export function wantedItems(phrases: readonly Phrase[]): Phrase[][] {
  const items: Phrase[][] = [];
  let item: Phrase[] = [];
  let negated = false;
  // Where the items after "I don't like running," begin. They are wanted unless an "or" follows.
  let doubtfulFrom: number | null = null;
  // Whether the current negation has named anything yet: "I don't really love running".
  let named = false;

  for (const phrase of phrases) {
    const part: Phrase['part'] = phrase.part === 'except' ? (negated ? 'but' : 'not') : phrase.part;
    if (part === 'not' || part === 'isnt') {
      if (part === 'not') items.push(item);
      item = [];
      negated = true;
      named = false;
      doubtfulFrom = null;
    } else if (SEPARATORS.has(part)) {
      items.push(item);
      item = [];
      if (part === 'comma' && negated) {
        negated = false;
        if (named) doubtfulFrom = items.length;
      } else if (part === 'or' && doubtfulFrom !== null) {
        items.length = doubtfulFrom;
        negated = true;
      } else if (part === 'stop' || part === 'but') {
        negated = false;
        doubtfulFrom = null;
      }
    } else {
      if (part === 'liking' && named) {
        negated = false;
        doubtfulFrom = null;
      }
      if (!negated) item.push(phrase);
      else if (isContent(phrase)) named = true;
    }
  }
  return [...items, item].filter((phrases) => phrases.some(isContent));
}
