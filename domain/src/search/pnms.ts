import { tidyLine } from '../common/fields';
import { uniqueBy } from '../common/lists';
import { keysOf, numberKey, type Person } from '../duplicates/keys';
import { givenNamesFor } from '../duplicates/nicknames';
import { closeNames } from './close-names';
import { nameWords, searchKeys, type SearchKeys } from './keys';
import { bestFirst, MAX_QUERY } from './words';

const SCORE = { number: 100, wholeWord: 12, prefix: 10, opensName: 3, loose: 1 };
const SHORTEST_PHONE_PART = 3;
const NUMBER_LABEL = /\b(?:pnm|no\.|number) ?#? ?(?=\d)/i;

function digitsScore({ person }: SearchKeys, digits: string, typedNumber: string | null) {
  const { number, phone } = keysOf(person);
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
  const runsTogetherTurned = ({ tails }: SearchKeys) =>
    typed.length === 2 &&
    tails.some(
      (tail) => tail.startsWith(last) && tails[0]?.slice(0, -tail.length).startsWith(first),
    );

  // Nearly every row fails this, which costs far less than scoring it.
  const [longest] = terms;
  const isNicknameFor = (name: string) => longest?.givenNames.includes(name);
  const couldFit = ({ tails, givenNames }: SearchKeys) =>
    longest?.number !== null || tails[0]?.includes(longest.text) || givenNames.some(isNicknameFor);

  return (keys) => {
    if (!couldFit(keys)) return 0;
    return byWords(keys) || (runsTogether(keys) || runsTogetherTurned(keys) ? SCORE.loose : 0);
  };
}

function scorerFor(query: string): (keys: SearchKeys) => number {
  if (query.includes('@')) {
    const typed = query.toLowerCase();
    return ({ person }) => {
      const { email } = keysOf(person);
      return email === typed ? SCORE.wholeWord : Number(!!email?.includes(typed));
    };
  }
  const typedNumber = numberKey(query);
  if (/^#\s?\S*$/.test(query)) {
    return ({ person }) => {
      const { number } = keysOf(person);
      if (number === null) return 0;
      return number === typedNumber ? SCORE.number : Number(number.startsWith(typedNumber ?? ''));
    };
  }

  const byWords = wordScorer(query);
  if (!/\d/.test(query)) return byWords;
  const digits = /\p{L}/u.test(query) ? '' : query.replace(/\D/g, '');
  if (digits) return (keys) => digitsScore(keys, digits, typedNumber) || byWords(keys);
  return (keys) => (keysOf(keys.person).number === typedNumber ? SCORE.number : byWords(keys));
}

const tidyQuery = (query: string) => tidyLine(query.slice(0, MAX_QUERY)).replace(NUMBER_LABEL, '#');

/**
 * Finds PNMs by the starts of their names in any order, a nickname, PNM number, part of a phone
 * number or email. The best match is first; ties, and everyone for a blank query, keep their order.
 */
export function matchingPnms<Row extends Person>(pnms: readonly Row[], query: string): Row[] {
  const typed = tidyQuery(query);
  if (!typed) return [...pnms];
  const scoreOf = scorerFor(typed);
  return bestFirst(pnms, (pnm) => scoreOf(searchKeys(pnm)));
}

/** Those who match. If nobody does, the closest names and any email that opens that way. */
export function searchPnms<Row extends Person>(pnms: readonly Row[], query: string): Row[] {
  const matching = matchingPnms(pnms, query);
  if (matching.length > 0) return matching;
  const typed = tidyQuery(query).toLowerCase();
  const byEmail = pnms.filter(({ email }) => email?.startsWith(typed));
  return uniqueBy([...closeNames(pnms, typed), ...byEmail], (pnm) => pnm);
}
