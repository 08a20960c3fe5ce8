import { uniqueBy } from '../common/lists';
import { interestKey } from '../interests/reader';
import type { Detail } from '../pnms/schema';
import { TEXT_FIELDS, type Reading, type TextField } from './reading';

interface ListCorrection<Item> {
  added: Item[];
  removed: Item[];
}

/** What was changed by hand in the form. Plain data, so that a draft can store it with the line. */
export type Corrections = Partial<Record<TextField, string>> & {
  interests?: ListCorrection<string>;
  details?: ListCorrection<Detail>;
};

const detailKey = ({ label, value }: Detail) => `${label}\n${value}`;

function without<Item>(items: Item[], others: Item[], keyOf: (item: Item) => string): Item[] {
  const keys = new Set(others.map(keyOf));
  return items.filter((item) => !keys.has(keyOf(item)));
}

function listShown<Item>(
  read: Item[],
  correction: ListCorrection<Item> | undefined,
  keyOf: (item: Item) => string,
): Item[] {
  const { added = [], removed = [] } = correction ?? {};
  return uniqueBy([...without(read, removed, keyOf), ...added], keyOf);
}

function listCorrected<Item>(
  earlier: ListCorrection<Item> | undefined,
  shown: Item[],
  wanted: Item[],
  keyOf: (item: Item) => string,
): ListCorrection<Item> {
  const added = without(wanted, shown, keyOf);
  const removed = without(shown, wanted, keyOf);
  return {
    added: [...without(earlier?.added ?? [], removed, keyOf), ...added],
    removed: [...without(earlier?.removed ?? [], added, keyOf), ...removed],
  };
}

/** What the form shows: the line's reading, under whatever was corrected or cleared by hand. */
export function withCorrections(reading: Reading, corrections: Corrections): Reading {
  const { interests, details, ...texts } = corrections;
  return {
    ...reading,
    ...texts,
    interests: listShown(reading.interests, interests, interestKey),
    details: listShown(reading.details, details, detailKey),
  };
}

/** Records that the user set some of the form's fields. Lists are given whole, as now wanted. */
export function afterHandEdit(
  reading: Reading,
  corrections: Corrections,
  edit: Partial<Reading>,
): Corrections {
  const shown = withCorrections(reading, corrections);
  const next = { ...corrections };
  for (const field of TEXT_FIELDS) {
    if (edit[field] !== undefined) next[field] = edit[field];
  }
  if (edit.interests) {
    next.interests = listCorrected(next.interests, shown.interests, edit.interests, interestKey);
  }
  if (edit.details) {
    next.details = listCorrected(next.details, shown.details, edit.details, detailKey);
  }
  return next;
}
