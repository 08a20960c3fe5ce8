import { tidyLine } from '../common/fields';
import { fold } from '../common/fold';

export interface Name {
  firstName: string;
  lastName: string;
}

export const setOf = (words: string) => new Set(words.split(' '));

const LOWER_CASE_PARTICLES = setOf(
  'van von der den de del della di da dos das du la las le los ten ter bin bint ibn al el y',
);
const CAPITAL_PARTICLES = setOf('st saint san santa mc mac o vander abu ben');
const NUMERALS = setOf('ii iii iv');
const SUFFIXES = setOf('jr sr 2nd 3rd 4th');
const TITLES = setOf('mr ms mrs miss mx');

/** Model-written: names that usually complete a double first name or are a middle name. */
const SECOND_GIVEN_NAMES = setOf(
  'alice ann anna anne beth belle catherine charles claire clare david elizabeth ella ellen ' +
    'frances grace helen james jane jean jo john joseph kate katherine kathryn lee leigh lou ' +
    'louise lynn mae margaret maria marie may michael paul rae robert rose ruth sue thomas ' +
    'william carlos jose luis pablo manuel antonio miguel angel sofia isabel fernanda paula',
);

/** Model-written: family names that usually come before a second one, as in García López. */
const FIRST_OF_TWO_SURNAMES =
  /^(?:\w{3,}ez|garcia|torres|flores|rivera|morales|reyes|cruz|ortiz|ruiz|diaz|castillo|ramos|mendoza|vargas|castro|romero|silva|santos)$/;

const bare = (word: string) => fold(word).replace(/\.$/, '');

export const isSuffix = (word: string): boolean =>
  SUFFIXES.has(bare(word)) || NUMERALS.has(bare(word));

export const isParticle = (word: string): boolean =>
  LOWER_CASE_PARTICLES.has(bare(word)) || CAPITAL_PARTICLES.has(bare(word));

export const isSecondGivenName = (word: string): boolean => SECOND_GIVEN_NAMES.has(bare(word));

export const opensDoubleSurname = (word: string): boolean => FIRST_OF_TWO_SURNAMES.test(bare(word));

export const isInitial = (word: string): boolean => /^\p{L}\.?$/u.test(word);

/** "o'dell-mcallister" becomes "O'Dell-McAllister". */
export const capitalised = (word: string): string =>
  word
    .toLowerCase()
    .replace(/(?:^|[-.("“]|(?<=\b[odl])['’])\p{L}/gu, (start) => start.toUpperCase())
    .replace(/\bMc(\p{L})/gu, (_, letter: string) => `Mc${letter.toUpperCase()}`);

/** Capitals that someone chose, as in "DeShawn" or "van den Berg", are kept. */
function recase(words: string[], typed: string, role: keyof Name): string {
  const shouted = typed === typed.toUpperCase();
  // A phone's keyboard capitalises the first letter by itself, so that one shows no intent.
  const careless = shouted || typed.slice(1) === typed.slice(1).toLowerCase();
  const cased = words.map((word, at) => {
    if (role === 'lastName' && at > 0 && NUMERALS.has(bare(word))) return word.toUpperCase();
    if (role === 'lastName' && at < words.length - 1 && LOWER_CASE_PARTICLES.has(bare(word))) {
      return careless ? word.toLowerCase() : word;
    }
    if (role === 'firstName' && /^(?:[abcdjklmprt]j|j[bcdprt]|kc)$/i.test(word) && careless) {
      return word.toUpperCase();
    }
    return shouted || word === word.toLowerCase() ? capitalised(word) : word;
  });
  return cased.join(' ');
}

function lastNameStart(words: string[]): number {
  let end = words.length - 1;
  while (end > 1 && isSuffix(words[end] ?? '')) end--;
  const middle = words.slice(1, end);
  const particle = middle.findIndex((word) => isParticle(word) && !/^(?:ben|.\.)$/i.test(word));
  if (particle >= 0) return particle + 1;
  // Four names are usually two given names and two family names.
  const twoFamilyNames = middle.length > 1 && !middle.slice(-1).some(isGivenPart);
  const isDouble = twoFamilyNames || middle.slice(-1).some(opensDoubleSurname);
  return Math.max(1, isDouble ? end - 1 : end);
}

const isGivenPart = (word: string) =>
  isInitial(word) || isSecondGivenName(word) || /^["“(]/.test(word);

/** Splits "Mary Kate Stone" or "Stone, Mary Kate". A single word is a first name. */
export function splitName(text: string): Name {
  const typed = tidyLine(text);
  const parts = typed
    .split(',')
    .map((part) => part.split(' ').filter(Boolean))
    .filter((part) => part.length > 0);
  const suffixes = parts.slice(1).filter((part) => part.every(isSuffix));
  const [head = [], ...rest] = parts.filter((part) => !suffixes.includes(part));

  let first = rest.flat();
  let last = head;
  if (first.length === 0) {
    const words = head.length > 2 && TITLES.has(bare(head[0] ?? '')) ? head.slice(1) : head;
    const start = lastNameStart(words);
    [first, last] = [words.slice(0, start), words.slice(start)];
  } else if (first.length > 1 && isSuffix(first.at(-1) ?? '')) {
    [first, last] = [first.slice(0, -1), [...last, ...first.slice(-1)]];
  }
  return {
    firstName: recase(first, typed, 'firstName'),
    lastName: recase([...last, ...suffixes.flat()], typed, 'lastName'),
  };
}
