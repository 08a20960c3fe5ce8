import { fold } from '../common/fold';
import { editList } from '../common/lists';
import { emailKey, foldName, keysOf, nameKey, numberKey, phoneKey } from '../duplicates/keys';
import { interestKey } from '../interests/reader';
import { MAX_INTERESTS } from '../interests/schema';
import { MAX_DETAILS, MAX_TAGS } from '../pnms/fields';
import { fullName, type Pnm } from '../pnms/schema';
import { excerpt, type Entry } from './entry';
import { keyedDetails } from './export';
import type { Conflict } from './schema';
import { TARGET_LABELS, VALUE_FIELDS, type ValueField } from './targets';

/** The parts of a profile that an import can change. */
export const IMPORTED_FIELDS = [
  'firstName',
  'lastName',
  ...VALUE_FIELDS,
  'interests',
  'tags',
  'details',
] as const;

export interface Filling {
  pnm: Pnm;
  /** The labels of what changed. */
  changed: string[];
  conflicts: Conflict[];
  notes: string[];
}

const KEYS: Partial<Record<ValueField, (value: string) => string | null>> = {
  pnmNumber: numberKey,
  email: emailKey,
  phone: phoneKey,
};

const shown = (field: ValueField, value: string | number) =>
  field === 'gpa' ? Number(value).toFixed(2) : String(value);

const isSame = (field: ValueField, a: string, b: string) => {
  const keyOf = KEYS[field] ?? foldName;
  return keyOf(a) === keyOf(b);
};

/**
 * Lays a row over a profile: fills blanks and adds to lists. A value that differs stays as it is
 * stored unless its key is in `take`, and so does a blank in a `contested` field.
 */
export function fillFrom(
  stored: Pnm,
  entry: Entry,
  take: readonly string[] = [],
  contested: readonly string[] = [],
): Filling {
  const filling: Filling = { pnm: { ...stored }, changed: [], conflicts: [], notes: [] };
  const { pnm, changed, notes } = filling;

  /** Puts a difference to the user, and says whether the row's value wins. */
  function differs(field: string, label: string, kept: string, incoming: string): boolean {
    const taken = take.includes(field);
    filling.conflicts.push({ field, label, stored: kept, incoming, taken });
    return taken;
  }

  function capped<Item>(label: string, before: Item[], after: Item[], max: number): Item[] {
    const kept = after.slice(0, Math.max(max, before.length));
    const lost = after.length - kept.length;
    if (kept.length > before.length) changed.push(label);
    if (lost > 0) notes.push(`${label}: a profile holds ${max}, so ${lost} more were left out`);
    return kept;
  }

  const { name } = keysOf(entry);
  if (
    name &&
    name !== nameKey(stored) &&
    differs('name', 'Name', fullName(stored), fullName(entry))
  ) {
    Object.assign(pnm, { firstName: entry.firstName, lastName: entry.lastName });
    changed.push('Name');
  }

  for (const field of VALUE_FIELDS) {
    const [kept, incoming, label] = [stored[field], entry[field], TARGET_LABELS[field]];
    if (incoming == null) continue;
    if (kept !== null || contested.includes(field)) {
      const [ours, theirs] = [shown(field, kept ?? ''), shown(field, incoming)];
      if (isSame(field, ours, theirs) || !differs(field, label, ours, theirs)) continue;
    }
    Object.assign(pnm, { [field]: incoming });
    changed.push(label);
  }

  const interests = editList(stored.interests, { add: entry.interests }, interestKey);
  pnm.interests = capped('Interests', stored.interests, interests, MAX_INTERESTS);
  pnm.tags = capped(
    'Tags',
    stored.tags,
    editList(stored.tags, { add: entry.tags }, fold),
    MAX_TAGS,
  );

  const known = keyedDetails(stored.details);
  const details = [...stored.details];
  for (const [key, detail] of keyedDetails(entry.details)) {
    const kept = known.get(key);
    if (!kept) details.push(detail);
    else if (fold(kept.value) === fold(detail.value)) continue;
    else if (!kept.value || differs(key, kept.label, kept.value, detail.value)) {
      details[details.indexOf(kept)] = detail;
      changed.push(excerpt(kept.label));
    }
  }
  pnm.details = capped('Details', stored.details, details, MAX_DETAILS);
  return filling;
}
