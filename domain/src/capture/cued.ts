import type { Cue } from './cues';
import { nameEnd } from './find-name';
import { splitName } from './names';
import {
  interestAt,
  knownPlaceAt,
  majorAt,
  titleCased,
  townWithStateAt,
  unlistedAt,
  type Line,
} from './phrases';
import type { Finding } from './reading';
import {
  cueAt,
  follows,
  isCapitalised,
  isFiller,
  isFree,
  isPlain,
  runEnd,
  take,
  textOf,
  type Match,
  type Span,
} from './sentence';

/** What has been understood so far. Interests are still as typed. */
export interface Found {
  findings: Finding[];
  interests: string[];
  /** The positions just after an interest, where a list of them may go on. */
  afterInterest: Set<number>;
  asides: Span[];
}

const isMajorWord = (line: Line, at: number) =>
  follows(line.words, at) && /^majors?$/.test(line.words[at]?.key ?? '');

/** One major, or two joined by "and" or a slash. */
function majorsAt(line: Line, at: number): Match<string> | null {
  const first = majorAt(line, at);
  if (!first) return null;
  const joined = follows(line.words, first.end) && line.words[first.end]?.key === 'and';
  const second = joined ? majorAt(line, first.end + 1) : null;
  return second
    ? { value: `${first.value.name} and ${second.value.name}`, end: second.end }
    : { value: first.value.name, end: first.end };
}

/** "econ major", or "puppetry major" where that is the whole clause. */
function majorBeforeCueAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  const opensClause = at > 0 && (words[at]?.gap !== 'space' || isFiller(words[at - 1]));
  const listed = majorsAt(line, at);
  if (listed) {
    const cue = listed.end + Number(words[listed.end]?.key === 'double');
    if (isMajorWord(line, cue)) return { value: listed.value, end: cue + 1 };
  }
  if (!opensClause || !isPlain(words, at)) return null;
  const end = runEnd(words, at, (next) => isPlain(words, next), 2);
  const isLabel =
    follows(words, end + 1) && !cueAt(words, end + 1) && words[end + 1]?.key !== 'and';
  if (!isMajorWord(line, end) || isLabel || (end > at + 1 && majorAt(line, at + 1))) return null;
  return { value: titleCased(textOf(words, at, end)), end: end + 1 };
}

function hometownAt(line: Line, at: number): Match<string> | null {
  const known = knownPlaceAt(line, at);
  const withState = townWithStateAt(line, at);
  if (withState && (!known || withState.end >= known.end)) return withState;
  return known ?? (majorAt(line, at) || interestAt(line, at) ? null : unlistedAt(line, at));
}

/** Whether, straight after an interest, the line turns to a major, a hometown or the name. */
function changesSubject(line: Line, at: number): boolean {
  const major = majorAt(line, at);
  if (major) return !major.value.isPastime;
  if (interestAt(line, at)) return false;
  const isProperNoun = isCapitalised(line.words[at]) && isPlain(line.words, at);
  return isProperNoun || !!(townWithStateAt(line, at) ?? knownPlaceAt(line, at));
}

/** The things liked, up to the end of the clause or whatever else is said next. */
function likedEnd(line: Line, start: number, found: Found): number {
  const { words } = line;
  const goesOn = (at: number) =>
    follows(words, at) && !cueAt(words, at) && !majorBeforeCueAt(line, at);
  const sameItem = (at: number) => goesOn(at) && words[at]?.key !== 'and';

  let at = start;
  do {
    const known = interestAt(line, at);
    if (isFiller(words[at])) {
      at++;
    } else if (
      known &&
      (!sameItem(known.end) || interestAt(line, known.end) || changesSubject(line, known.end))
    ) {
      found.interests.push(known.value);
      at = known.end;
      if (sameItem(at) && changesSubject(line, at)) break;
    } else {
      // The interest reader gets the whole item: "surfing the internet" is not surfing.
      const end = runEnd(words, at, sameItem);
      found.interests.push(textOf(words, at, end));
      at = end;
    }
  } while (goesOn(at));
  found.afterInterest.add(at);
  return at;
}

/** Reads the value after a cue and answers where it ends, or null if there is none. */
function readValue(line: Line, cue: Exclude<Cue, 'aside'>, at: number, found: Found) {
  if (cue === 'interests') return likedEnd(line, at, found);
  if (cue === 'hometown' || cue === 'major') {
    const match =
      cue === 'major' ? (majorsAt(line, at) ?? unlistedAt(line, at)) : hometownAt(line, at);
    if (match) found.findings.push({ field: cue, value: match.value });
    return match?.end ?? null;
  }
  if (!isPlain(line.words, at)) return null;
  const end =
    cue === 'name' ? nameEnd(line, at) : runEnd(line.words, at, (i) => isPlain(line.words, i));
  const typed = textOf(line.words, at, end);
  const name = cue === 'name' ? splitName(typed) : { [cue]: titleCased(typed) };
  for (const field of ['firstName', 'lastName'] as const) {
    found.findings.push({ field, value: name[field] ?? '' });
  }
  return end;
}

function readCue(line: Line, at: number, found: Found): number | null {
  const { words } = line;
  const major = majorBeforeCueAt(line, at);
  if (major) {
    found.findings.push({ field: 'major', value: major.value });
    return major.end;
  }
  const cue = cueAt(words, at);
  // In "Maya Love" and "Tom Major" the cue is a last name.
  const isSurname = at === 1 && follows(words, at) && isPlain(words, 0);
  if (!cue || (isSurname && /^(?:love|major|minor|friend)$/.test(words[at]?.key ?? '')))
    return null;
  if (cue.value === 'aside') {
    // The cue in "doesn't like golf" or "knows Ava from camp" belongs to the aside.
    const end = runEnd(
      words,
      at,
      (i) => i <= cue.end || words[i]?.key === 'from' || !cueAt(words, i),
    );
    found.asides.push({ start: at, end });
    return end;
  }
  const start = cue.end + Number(/^(?:is|are)$/.test(words[cue.end]?.key ?? ''));
  return follows(words, start) ? readValue(line, cue.value, start, found) : null;
}

/** Reads what is announced by a word such as "from", "studying" or "likes". */
export function takeCued(line: Line, found: Found): void {
  for (let at = 0; at < line.words.length; at++) {
    const end = isFree(line.words, at) ? readCue(line, at, found) : null;
    if (end !== null) take(line.words, at, end);
  }
}
