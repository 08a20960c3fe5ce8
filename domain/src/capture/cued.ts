import type { Cue } from './cues';
import { nameEnd } from './find-name';
import { hometownAt } from './hometown';
import { interestBeforeCueAt, majorBeforeCueAt, majorsAt, minorEndAt } from './named-after';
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
  if (cue === 'hometown') {
    const town = hometownAt(line, at);
    if (town) found.findings.push({ field: cue, value: town.value });
    if (town?.isRough) found.asides.push({ start: at, end: town.end });
    return town?.end ?? null;
  }
  if (cue === 'major') {
    const major = majorsAt(line, at) ?? unlistedAt(line, at);
    if (major) found.findings.push({ field: cue, value: major.value });
    return major?.end ?? null;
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

/** Reads a value whose cue comes after it, and answers where the cue ends. */
function readBeforeCue(line: Line, at: number, found: Found): number | null {
  const major = majorBeforeCueAt(line, at);
  if (major) {
    found.findings.push({ field: 'major', value: major.value });
    return major.end;
  }
  const interest = interestBeforeCueAt(line, at);
  if (interest) {
    found.interests.push(interest.value);
    found.afterInterest.add(interest.end);
    return interest.end;
  }
  const end = minorEndAt(line, at);
  if (end !== null) found.asides.push({ start: at, end });
  return end;
}

function readCue(line: Line, at: number, found: Found): number | null {
  const { words } = line;
  const cue = cueAt(words, at);
  // In "Maya Love" and "Tom Major" the cue is a last name.
  const isSurname = at === 1 && follows(words, at) && isPlain(words, 0);
  if (!cue || (isSurname && /^(?:love|major|minor|friend)$/.test(words[at]?.key ?? '')))
    return null;
  // In "Ava Stone wants to meet Sam Lee" the PNM has been named already.
  const isSomeoneElse =
    cue.value === 'name' &&
    /^(?:this|meet|add)$/.test(words[at]?.key ?? '') &&
    at > 1 &&
    [0, 1].every((i) => isPlain(words, i) && isCapitalised(words[i]));
  if (cue.value === 'aside' || isSomeoneElse) {
    // The cue in "doesn't like golf" or "knows Ava from camp" belongs to the aside.
    const end = runEnd(
      words,
      at,
      (i) => i <= cue.end || words[i]?.key === 'from' || !cueAt(words, i),
    );
    found.asides.push({ start: at, end });
    return end;
  }
  const start = cue.end + Number(/^(?:is|are|=)$/.test(words[cue.end]?.text ?? ''));
  return follows(words, start) ? readValue(line, cue.value, start, found) : null;
}

/** Reads what is announced by a word such as "from", "studying" or "likes". */
export function takeCued(line: Line, found: Found): void {
  for (let at = 0; at < line.words.length; at++) {
    if (!isFree(line.words, at)) continue;
    const end = readBeforeCue(line, at, found) ?? readCue(line, at, found);
    if (end !== null) take(line.words, at, end);
  }
}
