import type { Found } from './cued';
import { cueCalled } from './cues';
import { majorsAt } from './named-after';
import { interestAt, knownPlaceAt, majorAt, townWithStateAt, type Line } from './phrases';
import type { TextField } from './reading';
import {
  follows,
  isCapitalised,
  isFiller,
  isFree,
  isPlain,
  keyOf,
  runEnd,
  take,
  textOf,
  type Match,
  type Sentence,
  type Span,
} from './sentence';

const LONGEST_UNLISTED_INTEREST = 3;

/** After one of these, the rest of a clause is a remark: "saw her at the gym". */
const OPENS_REMARK =
  /^(?:at|on|for|about|by|from|no|near|wants|needs|said|asked|came|works|worked|wears|wearing|wore|visited|moved|moving|born|lives)$/;

/** "Super sweet" says what someone is like, not what they like. */
const OPENS_TRAIT = /^(?:super|very|really|so|kinda|seems)$/;

const has = (found: Found, field: TextField) =>
  found.findings.some((finding) => 'field' in finding && finding.field === field);

/** "Finance and accounting" are both majors, but "finance and music" ends with a pastime. */
function uncuedMajorAt(line: Line, at: number): Match<string> | null {
  const [first, both] = [majorAt(line, at), majorsAt(line, at)];
  if (!first || !both || (first.value.isPastime && interestAt(line, at))) return null;
  const endsWithPastime = both.end > first.end && majorAt(line, first.end + 1)?.value.isPastime;
  return endsWithPastime ? { value: first.value.name, end: first.end } : both;
}

function uncuedPlaceAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  // "Studied abroad in Spain" and "her big is Madison" name no hometown.
  if (follows(words, at) && /^(?:in|to|is)$/.test(words[at - 1]?.text ?? '')) return null;
  const withState = townWithStateAt(line, at);
  if (withState && (withState.listed || !(interestAt(line, at) || majorAt(line, at))))
    return withState;
  const place = knownPlaceAt(line, at);
  if (!place) return null;
  // "Georgia Hall" and "Ohio State" only begin with a place.
  const goesOn =
    follows(words, place.end) && isCapitalised(words[place.end]) && isPlain(words, place.end);
  return goesOn && !interestAt(line, place.end) && !majorAt(line, place.end) ? null : place;
}

/** Reads the longest hometown, major or interest that starts here, and answers where it ends. */
function readKnown(line: Line, at: number, found: Found): number | null {
  const isTrait = follows(line.words, at) && OPENS_TRAIT.test(line.words[at - 1]?.key ?? '');
  const interest = isTrait ? null : interestAt(line, at);
  const major = has(found, 'major') ? null : uncuedMajorAt(line, at);
  const place = has(found, 'hometown') ? null : uncuedPlaceAt(line, at);

  const end = Math.max(at, ...[interest, major, place].map((match) => match?.end ?? at));
  if (place?.end === end) found.findings.push({ field: 'hometown', value: place.value });
  else if (major?.end === end) found.findings.push({ field: 'major', value: major.value });
  else if (interest) found.interests.push(interest.value);
  return end > at ? end : null;
}

function extend(spans: Span[], words: Sentence, { start, end }: Span): void {
  const last = spans.at(-1);
  if (last?.end === start && words[start]?.gap === 'space') last.end = end;
  else spans.push({ start, end });
}

function withoutFillers(words: Sentence, { start, end }: Span): Span {
  while (start < end && isFiller(words[start])) start++;
  while (start < end && isFiller(words[end - 1])) end--;
  return { start, end };
}

/** A few plain words after a comma or "and" carry on a list of interests. */
function listItem(words: Sentence, run: Span): string | null {
  const opening = words[run.start];
  if (opening?.gap !== 'comma' && opening?.key !== 'and') return null;
  const { start, end } = withoutFillers(words, run);
  const plain = words.slice(start, end).every((_, offset) => isPlain(words, start + offset));
  return plain && end - start <= LONGEST_UNLISTED_INTEREST ? textOf(words, start, end) : null;
}

/** Reads the words that nothing announced. Those not understood become asides. */
export function takeUncued(line: Line, found: Found): void {
  const { words } = line;
  const { afterInterest } = found;
  const unknown: Span[] = [];
  for (let at = 0; at < words.length;) {
    if (!isFree(words, at)) {
      at++;
      continue;
    }
    const interestsBefore = found.interests.length;
    const knownEnd = readKnown(line, at, found);
    if (knownEnd !== null) {
      if (found.interests.length > interestsBefore) afterInterest.add(knownEnd);
      take(words, at, knownEnd);
      at = knownEnd;
      continue;
    }
    const end = OPENS_REMARK.test(words[at]?.key ?? '') ? runEnd(words, at) : at + 1;
    extend(unknown, words, { start: at, end });
    at = end;
  }

  for (const run of unknown) {
    const item = afterInterest.has(run.start) ? listItem(words, run) : null;
    if (item) {
      found.interests.push(item);
      afterInterest.add(run.end);
    } else {
      found.asides.push(run);
    }
  }
}

/** The text of the asides in their order, without those that only join other things. */
export function remarksIn(words: Sentence, asides: readonly Span[]): string[] {
  const joined: Span[] = [];
  for (const aside of [...asides].sort((a, b) => a.start - b.start)) extend(joined, words, aside);
  return joined.flatMap((span) => {
    const { start, end } = withoutFillers(words, span);
    // A cue with nothing after it is still being typed.
    const cue = cueCalled(keyOf(words, start, end));
    if (start === end || (cue && cue !== 'aside')) return [];
    const from = span.start + Number(words[span.start]?.key === 'and');
    return textOf(words, from, end + Number(end < span.end && words[end]?.key === 'her'));
  });
}
