import { nameEnd } from './find-name';
import { setOf } from './names';
import { interestAt, majorAt, titleCased, type Line } from './phrases';
import {
  cueAt,
  follows,
  isFiller,
  isPlain,
  keyAfter,
  runEnd,
  textOf,
  type Match,
} from './sentence';

// Values whose cue comes after them: "econ major", "chem minor", "big Eagles fan".

const isMajorWord = (line: Line, at: number) => /^majors?$/.test(keyAfter(line.words, at));

/** One major, two joined by "and" or a slash, or one with a track: "bio pre-med". */
export function majorsAt(line: Line, at: number): Match<string> | null {
  const first = majorAt(line, at);
  if (!first) return null;
  const next = keyAfter(line.words, first.end);
  const isTrack = next.startsWith('pre');
  const second = isTrack || next === 'and' ? majorAt(line, first.end + Number(!isTrack)) : null;
  if (!second) return { value: first.value.name, end: first.end };
  return {
    value: first.value.name + (isTrack ? ', ' : ' and ') + second.value.name,
    end: second.end,
  };
}

/** "econ major", "nursing student", or "puppetry major" where that is the whole clause. */
export function majorBeforeCueAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  const listed = majorsAt(line, at);
  if (listed) {
    const cue = listed.end + Number(words[listed.end]?.key === 'double');
    if (/^(?:majors?|student|school)$/.test(keyAfter(words, cue)))
      return { value: listed.value, end: cue + 1 };
  }
  if (at === 0 || !isPlain(words, at)) return null;
  const end = runEnd(words, at, (next) => isPlain(words, next), 2);
  const isLabel =
    follows(words, end + 1) && !cueAt(words, end + 1) && words[end + 1]?.key !== 'and';
  if (!isMajorWord(line, end) || isLabel || (end > at + 1 && majorAt(line, at + 1))) return null;
  const before = words[at - 1];
  const opensClause =
    words[at]?.gap !== 'space' || isFiller(before) || before?.taken || nameEnd(line, 0) === at;
  return opensClause ? { value: titleCased(textOf(words, at, end)), end: end + 1 } : null;
}

/** Where "chem minor" ends. In "bio minor in chem" the cue belongs to what follows it. */
export function minorEndAt(line: Line, at: number): number | null {
  const { words } = line;
  const end = at > 1 ? majorAt(line, at)?.end : undefined;
  if (end === undefined || keyAfter(words, end) !== 'minor') return null;
  return keyAfter(words, end + 1) === 'in' ||
    (follows(line.words, end + 1) && majorAt(line, end + 1))
    ? null
    : end + 1;
}

const HOW_MUCH = setOf('big huge major massive avid diehard varsity club');
const DEVOTEE = setOf('fan player lover enthusiast nerd buff team');

/** "soccer player", "on the swim team", "huge Eagles fan". */
export function interestBeforeCueAt(line: Line, start: number): Match<string> | null {
  const { words } = line;
  let at = start + (words[start]?.key === 'on' && keyAfter(words, start + 1) === 'the' ? 2 : 0);
  const isKeen = HOW_MUCH.has(words[at]?.key ?? '') && at !== 1;
  if (isKeen) at++;
  if (at > start && !follows(words, at)) return null;
  const end = runEnd(words, at, (next) => !DEVOTEE.has(keyAfter(words, next)), 3);
  if (!DEVOTEE.has(keyAfter(words, end))) return null;
  const known = interestAt(line, at);
  if (known && known.end >= end) return { value: known.value, end: Math.max(known.end, end + 1) };
  const isNamed = words.slice(at, end).every((_, offset) => isPlain(words, at + offset));
  return isKeen && isNamed && keyAfter(words, end) === 'fan'
    ? { value: textOf(words, at, end), end: end + 1 }
    : null;
}
