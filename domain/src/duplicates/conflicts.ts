import { TEXT_FIELDS } from '../capture/reading';
import { fold } from '../common/fold';
import { uniqueBy } from '../common/lists';
import type { Detail, Pnm } from '../pnms/schema';
import { emailKey, foldName, numberKey, phoneKey } from './keys';

/** The fields that hold one value, so that two profiles of a person can disagree on them. */
export const MERGE_FIELDS = [
  ...TEXT_FIELDS,
  'pointPersonId',
  'photoUrl',
  'stage',
  'bidStage',
] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];

type Value = string | number;
type Values = { [Field in MergeField]?: Pnm[Field] | undefined };

interface FieldRule {
  label: string;
  /** Equal keys mean one value written two ways. */
  keyOf: (value: string) => string | null;
  /** The label of the detail that keeps a losing value. An id or a stage is not worth one. */
  keptAs?: string;
}

const RULES: Record<MergeField, FieldRule> = {
  firstName: { label: 'First name', keyOf: foldName, keptAs: 'Other first name' },
  lastName: { label: 'Last name', keyOf: foldName, keptAs: 'Other last name' },
  phone: { label: 'Phone', keyOf: phoneKey, keptAs: 'Other phone' },
  email: { label: 'Email', keyOf: emailKey, keptAs: 'Other email' },
  hometown: { label: 'Hometown', keyOf: foldName, keptAs: 'Other hometown' },
  major: { label: 'Major', keyOf: foldName, keptAs: 'Other major' },
  gradYear: { label: 'Graduation year', keyOf: String, keptAs: 'Other graduation year' },
  gpa: { label: 'GPA', keyOf: String, keptAs: 'Other GPA' },
  pnmNumber: { label: 'PNM number', keyOf: numberKey, keptAs: 'Other PNM number' },
  pointPersonId: { label: 'Point person', keyOf: String },
  photoUrl: { label: 'Photo', keyOf: String },
  stage: { label: 'Stage', keyOf: String },
  bidStage: { label: 'Bid stage', keyOf: String },
};

export interface Conflict {
  field: MergeField;
  label: string;
  a: Value;
  b: Value;
}

const isInitialOf = (initial: string, name: string) =>
  foldName(initial).length === 1 && foldName(name).startsWith(foldName(initial));

/** True where `offered` fills a blank, or spells out a last name that was only an initial. */
export function completes(field: MergeField, stored: Values, offered: Values): boolean {
  const [ours, theirs] = [stored[field], offered[field]];
  if (theirs == null) return false;
  if (ours == null) return true;
  const [short, long] = [String(ours), String(theirs)];
  return field === 'lastName' && isInitialOf(short, long) && !isInitialOf(long, short);
}

/** The fields that both have filled in differently. Formatting alone is no conflict. */
export const conflictsBetween = (a: Values, b: Values): Conflict[] =>
  MERGE_FIELDS.flatMap((field) => {
    const [ours, theirs] = [a[field], b[field]];
    const { label, keyOf } = RULES[field];
    if (ours == null || theirs == null) return [];
    if (completes(field, a, b) || completes(field, b, a)) return [];
    if (keyOf(String(ours)) === keyOf(String(theirs))) return [];
    return [{ field, label, a: ours, b: theirs }];
  });

/** The detail that keeps a value for which its field has no room. */
export function keptAsDetail(field: MergeField, value: Value): Detail[] {
  const label = RULES[field].keptAs;
  const shown = field === 'gpa' && typeof value === 'number' ? value.toFixed(2) : String(value);
  return label ? [{ label, value: shown }] : [];
}

export const uniqueDetails = (details: readonly Detail[]): Detail[] =>
  uniqueBy(details, ({ label, value }) => `${fold(label)}\n${fold(value)}`);
