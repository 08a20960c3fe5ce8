import { keptAsDetail, uniqueDetails } from '../duplicates/conflicts';
import { knownInterest, readInterests } from '../interests/reader';
import type { InterestMerge } from '../interests/schema';
import { wordsOf } from '../search/words';
import { takeCued, type Found } from './cued';
import { findName } from './find-name';
import { splitName } from './names';
import { takePatterns } from './patterns';
import type { Line } from './phrases';
import { isContactCard, plainLine } from './plain-line';
import { blankReading, LEFTOVER_LABEL, type Finding, type Reading } from './reading';
import { sentenceOf, take, textOf } from './sentence';
import type { Vocabulary } from './suggestions';
import { remarksIn, takeUncued } from './uncued';

/** Text past this length is kept unread, so that a stray paste can't stall typing. */
export const MAX_LINE = 1000;

export interface LineOptions {
  /** Decides which bare numbers are class years. */
  now: Date | string | number;
  merges?: readonly InterestMerge[];
  /** Lets the chapter's own hometowns, majors and interests be known without a cue. */
  vocabulary?: Vocabulary;
}

function takeName(line: Line, found: Found): void {
  const isNamed = found.findings.some(
    (finding) => 'field' in finding && finding.field === 'firstName',
  );
  const name = isNamed ? null : findName(line);
  if (!name) return;
  const { firstName, lastName } = splitName(textOf(line.words, name.start, name.end));
  found.findings.push(
    { field: 'firstName', value: firstName },
    { field: 'lastName', value: lastName },
  );
  take(line.words, name.start, name.end);
}

/** The interest reader makes "Hiking" of "barefoot hiking", and the line must not lose the rest. */
function losesWords(phrase: string): boolean {
  if (knownInterest(phrase)) return false;
  const kept = new Set(readInterests([phrase]).flatMap(wordsOf));
  const isLost = (word: string) =>
    !kept.has(word) && !knownInterest(word) && readInterests([word]).length > 0;
  return kept.size === 0 || wordsOf(phrase).some(isLost);
}

/** The first value for a field fills it. A different second one is kept as a detail. */
function readingOf(findings: Finding[]): Reading {
  const reading = blankReading();
  for (const finding of findings) {
    if (!finding.value) continue;
    if ('label' in finding) reading.details.push(finding);
    else if (!reading[finding.field]) reading[finding.field] = finding.value;
    else if (reading[finding.field] !== finding.value) {
      reading.details.push(...keptAsDetail(finding.field, finding.value));
    }
  }
  return reading;
}

/**
 * Reads a PNM from one line as it is typed, dictated or pasted, with the fields in any order.
 * Words that are not understood come back in a detail labelled `LEFTOVER_LABEL`.
 */
export function readLine(text: string, { now, merges = [], vocabulary }: LineOptions): Reading {
  const { findings, rest } = takePatterns(
    plainLine(text.slice(0, MAX_LINE)),
    new Date(now).getFullYear(),
  );
  const line = { words: sentenceOf(rest), vocabulary };
  const found: Found = { findings, interests: [], afterInterest: new Set(), asides: [] };

  takeCued(line, found);
  takeName(line, found);
  takeUncued(line, found);

  const unread = found.interests.filter(losesWords);
  const leftover = [
    ...remarksIn(line.words, found.asides),
    ...unread,
    text.slice(MAX_LINE).trim(),
  ].filter(Boolean);
  const reading = readingOf([...findings, { label: LEFTOVER_LABEL, value: leftover.join(', ') }]);
  return {
    ...reading,
    interests: readInterests(found.interests, merges),
    details: uniqueDetails(reading.details),
  };
}

/** Whether pasted text is a list of people, for the import, and not one person's contact card. */
export function isSeveralPeople(text: string, options: LineOptions): boolean {
  const rows = text.split(/[\r\n]+/, 20).filter((row) => row.trim());
  if (rows.length < 2 || isContactCard(text)) return false;
  if (rows.every((row) => row.includes('\t')) || text.length > MAX_LINE) return true;
  const { length: named } = rows.filter((row) => readLine(row, options).lastName);
  return named > rows.length / 2;
}
