import { readLine } from '../capture/line';
import { TEXT_FIELDS } from '../capture/reading';
import { splitName, type Name } from '../capture/names';
import type { Chapter } from '../chapters/schema';
import { tidyLine, tidyText } from '../common/fields';
import { fold } from '../common/fold';
import { groupBy } from '../common/lists';
import { readInterests } from '../interests/reader';
import * as fields from '../pnms/fields';
import type { Detail, Pnm } from '../pnms/schema';
import { isPlaceholder, readCell, readTags, type CellReading } from './cells';
import { familiarity } from './common-names';
import { saysLastNameFirst } from './headers';
import type { Layout } from './layout';
import { isWholeName } from './name-columns';
import { isClassStanding } from './shapes';
import { columnLetter, type TableRow } from './table';
import { TARGET_LABELS, VALUE_FIELDS, type Target, type ValueField } from './targets';

/** What one row says about a person. Either part of the name may be empty. */
export interface Entry extends Name, Partial<Pick<Pnm, ValueField | 'stage'>> {
  interests: string[];
  tags: string[];
  details: Detail[];
  /** What could not be read as it was typed, and what became of it. */
  notes: string[];
}

const LONGEST_LABEL = 200;
const LONGEST_DETAIL = 2000;
const LONGEST_LIST = 2000;

export const excerpt = (text: string): string =>
  text.length > 60 ? `${text.slice(0, 59)}…` : text;

// Narrower than a placeholder, because Na and Null are real last names.
const NO_NAME = /^(?:n\/a|tb[ad]|[-–—?.]+)$/i;

/** Gives a name typed in one case its capitals, and leaves any other as it is. */
function nameFrom(firstName: string, lastName: string): Name {
  const typed = `${lastName}, ${firstName}`;
  const isOneCase = typed === typed.toUpperCase() || typed === typed.toLowerCase();
  if (!isOneCase || !firstName || !lastName) return { firstName, lastName };
  const recased = splitName(typed);
  const isSameSplit = fold(`${recased.lastName}, ${recased.firstName}`) === fold(typed);
  return isSameSplit ? recased : { firstName, lastName };
}

/** Under "Name (last, first)" some type "Stone Ava" and some "Ava Stone", so the words decide. */
function splitEitherWay(whole: string): Name {
  const [usual, reversed] = [splitName(whole), splitName(whole.replace(/ (?=\S+$)/, ', '))];
  return !whole.includes(',') && familiarity(reversed) > familiarity(usual) ? reversed : usual;
}

function readName(cell: (target: Target) => string, { layout, split }: Context): Name {
  if (layout.isExport) return { firstName: cell('firstName'), lastName: cell('lastName') };
  const part = (target: Target) => tidyLine(cell(target)).replace(NO_NAME, '');
  const [first, last] = [part('firstName'), part('lastName')];
  if (first && last) return nameFrom(first, last);
  // Someone who typed their whole name into one box of two.
  const whole = part('fullName') || (isWholeName(first) ? first : '');
  return whole ? split(whole.slice(0, LONGEST_LABEL)) : { firstName: first, lastName: last };
}

function keepDetail(entry: Entry, label: string, typed: string): void {
  const value = tidyText(typed);
  if (value.length > LONGEST_DETAIL) {
    entry.notes.push(`"${excerpt(label)}" was cut to its first 2,000 characters`);
  }
  if (value === '') return;
  entry.details.push({
    label: label.slice(0, LONGEST_LABEL),
    value: value.slice(0, LONGEST_DETAIL),
  });
}

function setAside(entry: Entry, target: Target, typed: string, problem: string): void {
  const label = TARGET_LABELS[target];
  keepDetail(entry, `${label} (as typed)`, typed);
  entry.notes.push(`${label} "${excerpt(typed)}" is kept as a detail. ${problem}`);
}

/** Reads each distinct text once, since a column repeats the same few years, towns and hobbies. */
function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => known.get(text) ?? (known.set(text, read(text)).get(text) as Value);
}

/** Gives the reader of one table's rows. */
export function entryReader(layout: Layout, chapter: Chapter, now: string) {
  const nameHeader = layout.headers[layout.mapping.indexOf('fullName')] ?? '';
  const context: Context = {
    layout,
    chapter,
    now,
    split: saysLastNameFirst(nameHeader) ? splitEitherWay : splitName,
    fieldReaders: VALUE_FIELDS.map((field) => [
      field,
      remembering((text) => readCell(field, text)),
    ]),
    interestsIn: remembering((text) => readInterests([tidyText(text)], chapter.interestMerges)),
  };
  return (row: TableRow): Entry => readEntry(row, context);
}

interface Context {
  layout: Layout;
  chapter: Chapter;
  now: string;
  split(wholeName: string): Name;
  fieldReaders: [ValueField, (text: string) => CellReading<ValueField>][];
  interestsIn(text: string): string[];
}

/** A value that its field refuses becomes a detail, so nothing typed is lost. */
function readEntry({ cells }: TableRow, context: Context): Entry {
  const { layout, chapter, now, fieldReaders, interestsIn } = context;
  const filled = cells.flatMap((text, column) => (text ? { text, column } : []));
  const byTarget = groupBy(filled, ({ column }) => layout.mapping[column]);
  const textsOf = (target: Target) => (byTarget.get(target) ?? []).map(({ text }) => text);
  const [line] = textsOf('line').map((text) =>
    readLine(text, { now, merges: chapter.interestMerges }),
  );
  const inLine = new Map<Target, string>(line && TEXT_FIELDS.map((field) => [field, line[field]]));
  const cell = (target: Target) =>
    textsOf(target)
      .filter((text, at) => at === 0 || !isPlaceholder(text))
      .join(', ') ||
    (inLine.get(target) ?? '');

  const { firstName, lastName } = readName(cell, context);
  const entry: Entry = {
    firstName,
    lastName,
    interests: line?.interests ?? [],
    tags: [],
    details: [],
    notes: [],
  };

  for (const [field, read] of fieldReaders) {
    const typed = cell(field);
    if (typed === '') continue;
    const reading = read(typed);
    if (field === 'gradYear' && isClassStanding(typed)) keepDetail(entry, 'Year', typed);
    else if ('problem' in reading) setAside(entry, field, typed, reading.problem);
    else Object.assign(entry, { [field]: reading.value });
  }

  for (const typed of textsOf('interests')) {
    if (typed.length > LONGEST_LIST)
      setAside(entry, 'interests', typed, 'It is too long for a list');
    else if (!isPlaceholder(typed)) {
      entry.interests.push(...interestsIn(typed));
    }
  }

  for (const typed of textsOf('tags')) {
    if (!layout.isExport && isPlaceholder(typed)) continue;
    const { data, error } = fields.tags.safeParse(readTags(typed.slice(0, LONGEST_LIST * 2)));
    if (error) setAside(entry, 'tags', typed, error.issues[0]?.message ?? '');
    else entry.tags.push(...data);
  }

  for (const typed of textsOf('stage')) {
    entry.stage = chapter.pnmStages.find((stage) => fold(stage) === fold(typed));
    if (!entry.stage) setAside(entry, 'stage', typed, 'The chapter has no such stage');
  }

  for (const { label, value } of line?.details ?? []) keepDetail(entry, label, value);
  for (const { text, column } of byTarget.get('detail') ?? []) {
    keepDetail(entry, layout.headers[column] || `Column ${columnLetter(column)}`, text);
  }
  return entry;
}
