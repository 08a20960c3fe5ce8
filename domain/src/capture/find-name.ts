import { ALSO_NAMES } from './cues';
import { isInitial, isParticle, isSecondGivenName, isSuffix, opensDoubleSurname } from './names';
import {
  interestAt,
  isSurelyAPastime,
  knownPlaceAt,
  majorAt,
  townWithStateAt,
  type Line,
} from './phrases';
import { follows, isCapitalised, isFree, isPlain, runEnd, type Span } from './sentence';

const LONGEST_NAME = 7;
/** "Denver Mills" loses to a whole name later in the line, but not to "Mills" alone. */
const DOUBTFUL = 3.5;

/** Names that are ordinary words too, and count as names only where one is still missing. */
const SHORT_NAMES =
  /^(?:an|he|her|im|um|no|so|to|my|love|major|minor|friend|good|cool|kind|call|back|smart|guy)$/;
const SHORT_FIRST_NAMES = /^(?:an|guy|so|my|he|love)$/;

const alsoName = ({ words }: Line, at: number) => ALSO_NAMES.has(words[at]?.key ?? '');

/** Where the major, interest or place that starts here ends. */
function otherFieldEnd(line: Line, at: number): number | null {
  const town = townWithStateAt(line, at);
  if (town?.listed) return town.end;
  const ends = [majorAt, interestAt, knownPlaceAt].map((read) => read(line, at)?.end ?? at);
  const end = Math.max(...ends);
  return end > at ? end : null;
}

/** In "jake golf" and "jake nursing" the last name is still to come. */
function isNobodysName(line: Line, at: number): boolean {
  const word = line.words[at];
  if (!word || (at > 0 && isCapitalised(word)) || word.key.length < 3) return false;
  return majorAt(line, at)?.value.isPastime === false || isSurelyAPastime(line, at);
}

const isAcronym = (text: string) => /^[A-Z]{2,5}$/.test(text);

function continuesName(line: Line, start: number, at: number): boolean {
  const { words } = line;
  const [before, word] = [words[at - 1], words[at]];
  if (!before || !word) return false;
  if (isSuffix(word.text)) return true;
  if (townWithStateAt(line, at)?.listed) return false;
  if (at === start + 1) {
    const isLastInitial = isInitial(word.text) && !(follows(words, at + 1) && word.text === 'a');
    const isShortName =
      SHORT_NAMES.test(word.key) && !(follows(words, at + 1) && !isCapitalised(word));
    return (isPlain(words, at) && !isNobodysName(line, at)) || isLastInitial || isShortName;
  }
  if (!isPlain(words, at) || isSuffix(before.text)) return false;
  if (isAcronym(word.text) && /[a-z]/.test(before.text)) return false;
  const expectsMore =
    isParticle(before.text) ||
    (at === start + 2 && (isInitial(before.text) || isSecondGivenName(before.text)));
  const otherEnd = otherFieldEnd(line, at);
  if (otherEnd !== null) {
    // The capital tells "Ji Woo Park" from someone who likes the park.
    const isSurname =
      at === start + 2 && isCapitalised(word) && !knownPlaceAt(line, at) && !majorAt(line, at);
    return (expectsMore || isSurname) && otherEnd === at + 1 && alsoName(line, at);
  }
  if (isParticle(word.text))
    return follows(words, at + 1) && (expectsMore || !townWithStateAt(line, at));
  const sameCase = isCapitalised(word) || !isCapitalised(before);
  if (expectsMore) return sameCase && (isParticle(before.text) || !isTownOfOneWord(line, at));
  return (
    isCapitalised(word) && isCapitalised(before) && at < start + 4 && !townWithStateAt(line, at)
  );
}

function isTownOfOneWord(line: Line, at: number): boolean {
  return !!townWithStateAt(line, at) && !townWithStateAt(line, at + 1);
}

/** Two words are a name whatever else they mean. A third needs a reason, such as a capital. */
export function nameEnd(line: Line, start: number): number {
  const { words } = line;
  let end = runEnd(words, start, (at) => continuesName(line, start, at), LONGEST_NAME);
  const isLastNameOnly = words
    .slice(start, end)
    .filter(({ text }) => !isSuffix(text))
    .every(
      ({ text }, at, all) => at === all.length - 1 || isParticle(text) || opensDoubleSurname(text),
    );
  const isFirstNameNext =
    follows(words, end, 'comma') &&
    isPlain(words, end) &&
    (otherFieldEnd(line, end) === null || (alsoName(line, end) && !townWithStateAt(line, end)));
  if (isLastNameOnly && isFirstNameNext) {
    const first = end;
    const isSecond = (at: number) =>
      isPlain(words, at) &&
      (isSecondGivenName(words[at]?.text ?? '') ||
        (isCapitalised(words[at]) &&
          otherFieldEnd(line, at) === null &&
          !townWithStateAt(line, at)));
    end = runEnd(words, first, isSecond, 2);
  }
  return follows(words, end, 'comma') && isSuffix(words[end]?.text ?? '') ? end + 1 : end;
}

/** How much the words look like a name: two or more, in capitals, first, and nothing else. */
function likelihood(line: Line, start: number, end: number): number {
  const { words } = line;
  const town = townWithStateAt(line, start);
  const isTown =
    town && (town.listed || /^[A-Z]{2}$|^[a-z]{2}$/.test(words[town.end - 1]?.text ?? ''));
  const otherEnd = otherFieldEnd(line, start);
  const isOther = otherEnd !== null && !(otherEnd === start + 1 && alsoName(line, start));
  const isWhole = end > start + 1;
  const opensLine = start === 0;
  if (town?.listed || (isOther && (!opensLine || !isWhole || otherEnd >= end))) return 0;
  if (!isWhole && !opensLine && otherEnd !== null) return 0;
  if (isTown || (isOther && isNobodysName(line, start))) return 1;
  if (isOther) return DOUBTFUL;
  const capitals = isCapitalised(words[start]) && isCapitalised(words[end - 1]);
  return 2 + (isWhole ? 2 : 0) + (capitals ? 1 : 0) + (opensLine ? 2 : 0);
}

/**
 * Whether the line is one or two words that are best taken as a name. That is nearly all that is typed
 * at a door, and telling so spares building the index of interests.
 */
function isOnlyAName(line: Line): boolean {
  const { words } = line;
  if (words.length > 2 || (words.length === 2 && !follows(words, 1))) return false;
  const isOther = [majorAt, knownPlaceAt].some((read) => read(line, 0)?.end === words.length);
  const isName = (_: unknown, at: number) => isPlain(words, at) && !isNobodysName(line, at);
  return words.every(isName) && !isOther && !townWithStateAt(line, 0)?.listed;
}

/** The words most likely to be the name, which usually but not always opens the line. */
export function findName(line: Line): Span | null {
  const { words } = line;
  if (isOnlyAName(line)) return words.length > 0 ? { start: 0, end: words.length } : null;
  let best: (Span & { score: number }) | null = null;
  for (let start = 0; start < words.length;) {
    const opensWithShortName =
      start === 0 &&
      isFree(words, 0) &&
      SHORT_FIRST_NAMES.test(words[0]?.key ?? '') &&
      follows(words, 1) &&
      isPlain(words, 1) &&
      (words[0]?.key === 'an' || (isCapitalised(words[1]) && nameEnd(line, 1) === 2));
    if (!isPlain(words, start) && !opensWithShortName) {
      start++;
      continue;
    }
    const end = nameEnd(line, start);
    const score = likelihood(line, start, end);
    if (score > (best?.score ?? 0)) best = { start, end, score };
    start =
      score > 1 && score !== DOUBTFUL
        ? end
        : (otherFieldEnd(line, start) ?? townWithStateAt(line, start)?.end ?? end);
  }
  return best;
}
