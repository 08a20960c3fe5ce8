import { tidyLine } from '../common/fields';
import { keysOf, numberKey, perRow, type Person } from '../duplicates/keys';
import { givenNamesFor } from '../duplicates/nicknames';
import { bestFirst, MAX_QUERY, wordsOf } from './words';

const SCORE = { number: 100, wholeWord: 12, prefix: 10, opensName: 3, loose: 1 };
const SHORTEST_PHONE_PART = 3;

const nameWords = (name: string) => wordsOf(name.replace(/\./g, ''));

const searchKeys = perRow((person: Person) => {
  const name = `${person.firstName ?? ''} ${person.lastName ?? ''}`;
  const words = nameWords(name);
  const pieces = nameWords(name.replace(/['‘’ʼ]/g, ' '));
  return {
    ...keysOf(person),
    words,
    givenNames: givenNamesFor(words[0] ?? ''),
    /** The name from each word on, without spaces, so "vandenberg" and "dell" find someone. */
    tails: pieces.map((_, at) => pieces.slice(at).join('')),
  };
});
type SearchKeys = ReturnType<typeof searchKeys>;

function digitsScore({ number, phone }: SearchKeys, digits: string, typedNumber: string | null) {
  if (number !== null && number === typedNumber) return SCORE.number;
  if (phone && digits.length >= SHORTEST_PHONE_PART) {
    if (phone.endsWith(digits)) return SCORE.wholeWord;
    if (phone.includes(digits) || `1${phone}`.startsWith(digits)) return SCORE.loose;
  }
  return number?.startsWith(digits) ? SCORE.prefix : 0;
}

/** Each typed word needs a word of its own, so "sam s" does not find Sam Lee. */
function wordScorer(query: string): (keys: SearchKeys) => number {
  const typed = nameWords(query);
  const squashed = typed.join('');
  // The longest goes first, or a short one could take the only word that fits it.
  const terms = typed
    .map((text, at) => ({
      text,
      opens: at === 0,
      givenNames: givenNamesFor(text),
      number: /\d/.test(text) ? numberKey(text) : null,
    }))
    .sort((a, b) => b.text.length - a.text.length);

  function byWords(keys: SearchKeys) {
    const taken: number[] = [];
    let total = 0;
    for (const { text, opens, givenNames, number } of terms) {
      const at = keys.words.findIndex((word, i) => word.startsWith(text) && !taken.includes(i));
      let score = 0;
      if (at >= 0) {
        score = keys.words[at] === text ? SCORE.wholeWord : SCORE.prefix;
        if (opens && at === 0) score += SCORE.opensName;
        taken.push(at);
      } else if (number !== null) {
        score = digitsScore(keys, text, number);
      } else if (!taken.includes(0) && givenNames.some((name) => keys.givenNames.includes(name))) {
        score = SCORE.loose;
        taken.push(0);
      }
      if (score === 0) return 0;
      total += score;
    }
    return total;
  }

  const runsTogether = ({ tails }: SearchKeys) =>
    squashed !== '' && tails.some((tail) => tail.startsWith(squashed));
  /** "vandenberg anna": the last name leads, with or without its spaces. */
  const [last = '', first = ''] = typed;
  const runsTogetherTurned = ({ tails: [whole = '', ...later] }: SearchKeys) =>
    typed.length === 2 &&
    later.some((tail) => tail.startsWith(last) && whole.slice(0, -tail.length).startsWith(first));

  return (keys) =>
    byWords(keys) || (runsTogether(keys) || runsTogetherTurned(keys) ? SCORE.loose : 0);
}

function scorerFor(query: string): (keys: SearchKeys) => number {
  if (query.includes('@')) {
    const typed = query.toLowerCase();
    return ({ email }) => (email === typed ? SCORE.wholeWord : Number(!!email?.includes(typed)));
  }
  const typedNumber = numberKey(query);
  const byNumber = ({ number }: SearchKeys) =>
    number === typedNumber ? SCORE.number : Number(!!number?.startsWith(typedNumber ?? ''));
  if (/^#\s?\S*$/.test(query)) return (keys) => (keys.number === null ? 0 : byNumber(keys));

  const byWords = wordScorer(query);
  const digits = /\p{L}/u.test(query) ? '' : query.replace(/\D/g, '');
  if (digits) return (keys) => digitsScore(keys, digits, typedNumber) || byWords(keys);
  return (keys) => (keys.number && keys.number === typedNumber ? SCORE.number : byWords(keys));
}

/**
 * Finds PNMs by the starts of their names in any order, a nickname, PNM number, part of a phone
 * number or email. The best match is first; ties, and everyone for a blank query, keep their order.
 */
export function searchPnms<Row extends Person>(pnms: readonly Row[], query: string): Row[] {
  const typed = tidyLine(query.slice(0, MAX_QUERY));
  if (!typed) return [...pnms];
  const scoreOf = scorerFor(typed);
  return bestFirst(pnms, (pnm) => scoreOf(searchKeys(pnm)));
}
