import { setOf } from './names';
import {
  interestAt,
  isSurelyAPastime,
  knownPlaceAt,
  majorAt,
  titleCased,
  townWithStateAt,
  type Line,
} from './phrases';
import { follows, isCapitalised, isPlain, keyAfter, runEnd, textOf, type Match } from './sentence';

/** The words of "just outside of", "the suburbs of" and "a small town an hour north of". */
const ROUGHLY = setOf(
  'just right outside near nearby around close to of in by the a an small little tiny town city ' +
    'suburb suburbs burbs outskirts north south east west northeast northwest southeast southwest ' +
    'hour hours minutes somewhere greater metro downtown rural',
);
const LONGEST_APPROACH = 8;
const ENDS_APPROACH = setOf('outside near around of in to by greater metro downtown rural');
const SURROUNDINGS = setOf('area suburbs burbs suburb metro');

/** Parts of a town's name that are interests too: Miami Beach, Lake Forest, Oak Park. */
const LANDSCAPE = setOf(
  'beach park lake lakes city falls springs hill hills creek river valley island mountain ' +
    'forest grove garden gardens rock heights village church',
);
/** What can follow "from" or "lives in" and is no hometown. */
const CAMPUS = setOf(
  'hall dorm dorms room floor tower towers apartment apartments house campus school high hs prep ' +
    'academy university college state camp class lab club team work orientation rush party event ' +
    'night instagram insta mr mrs ms dr',
);

/** A town that no table lists. Capitals or a word such as "lake" tell it from an interest. */
function unlistedTownAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  const isProperNoun = (next: number) =>
    /^[A-Z][a-z]/.test(words[next]?.text ?? '') && (next === at || !isSurelyAPastime(line, next));
  const belongs = (next: number) => {
    if (!isPlain(words, next)) return false;
    if (LANDSCAPE.has(words[next]?.key ?? '')) return true;
    const opensTown = next === at && LANDSCAPE.has(keyAfter(words, at + 1));
    return !majorAt(line, next) && (opensTown || isProperNoun(next) || !interestAt(line, next));
  };
  if (!belongs(at)) return null;
  const end = runEnd(
    words,
    at,
    (next) => belongs(next) && !SURROUNDINGS.has(keyAfter(words, next)),
    4,
  );
  const isCampus = words.slice(at, end).some(({ key }) => CAMPUS.has(key));
  const isLoneWord = end === at + 1 && LANDSCAPE.has(words[at]?.key ?? '');
  if (isCampus || isLoneWord || CAMPUS.has(keyAfter(words, end))) return null;
  return { value: titleCased(textOf(words, at, end)), end };
}

function listedPlaceAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  const known = knownPlaceAt(line, at);
  const withState = townWithStateAt(line, at);
  if (withState && (!known || withState.end >= known.end)) return withState;
  const goesOn =
    known && (LANDSCAPE.has(keyAfter(words, known.end)) || keyAfter(words, known.end) === 'state');
  return goesOn ? null : known;
}

export interface Hometown extends Match<string> {
  /** More was said than the field holds, as in "outside Chicago". */
  isRough: boolean;
}

/** The place after "from" or "grew up", however it is approached. */
export function hometownAt(line: Line, start: number): Hometown | null {
  const { words } = line;
  const isRoughly = (at: number) =>
    /^\d{1,2}$/.test(keyAfter(words, at)) || ROUGHLY.has(keyAfter(words, at));
  let at = start;
  if (!knownPlaceAt(line, start)) {
    for (let next = start; isRoughly(next) && next < start + LONGEST_APPROACH; next++) {
      if (ENDS_APPROACH.has(keyAfter(words, next))) at = next + 1;
    }
  }
  const isRough = at > start && !(at === start + 1 && keyAfter(words, start) === 'in');
  if (at > start && !follows(words, at)) return null;
  const afterThe = words[at]?.key === 'the' && follows(words, at + 1) && !knownPlaceAt(line, at);
  if (afterThe) at++;
  // "From the Bronx" is a hometown, and "from the mixer" is not.
  const mayBeUnlisted = !afterThe || isCapitalised(words[at]);
  const place = listedPlaceAt(line, at) ?? (mayBeUnlisted ? unlistedTownAt(line, at) : null);
  if (!place) return null;
  const isWider = SURROUNDINGS.has(keyAfter(words, place.end));
  return { value: place.value, end: place.end + Number(isWider), isRough: isRough || isWider };
}
