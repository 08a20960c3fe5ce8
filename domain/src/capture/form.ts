import { fieldErrors, type FieldErrors } from '../api/refusal';
import { diffList } from '../common/lists';
import { uniqueDetails } from '../duplicates/conflicts';
import { pnmEdit, type Detail, type Pnm } from '../pnms/schema';
import { blankReading, TEXT_FIELDS, type Reading, type TextField } from './reading';

/** What the add and edit forms hold. */
export type PnmForm = Reading & { tags: string[]; pointPersonId: string | null };

export const blankForm = (): PnmForm => ({ ...blankReading(), tags: [], pointPersonId: null });

export const formOf = (pnm: Pnm): PnmForm => ({
  ...(Object.fromEntries(TEXT_FIELDS.map((field) => [field, String(pnm[field] ?? '')])) as Record<
    TextField,
    string
  >),
  gpa: pnm.gpa?.toFixed(2) ?? '',
  interests: pnm.interests,
  details: pnm.details,
  tags: pnm.tags,
  pointPersonId: pnm.pointPersonId,
});

const filledIn = (details: Detail[]) =>
  details.filter(({ label, value }) => label.trim() || value.trim());

/** The form as `newPnm` takes it. */
export const profileIn = (form: PnmForm): PnmForm => ({ ...form, details: filledIn(form.details) });

/** Details are sent whole, so those that someone else added or removed meanwhile are carried over. */
function editedDetails(before: Detail[], after: Detail[], current: Detail[]): Detail[] | undefined {
  if (JSON.stringify(before) === JSON.stringify(after)) return undefined;
  const lacks = (list: Detail[], { label, value }: Detail) =>
    !list.some((other) => other.label === label && other.value === value);
  return uniqueDetails([
    ...after.filter((detail) => lacks(before, detail) || !lacks(current, detail)),
    ...current.filter((detail) => lacks(before, detail)),
  ]);
}

/** Only what was changed since the form opened, as `pnmEdit` takes it. */
export function changesIn(before: PnmForm, after: PnmForm, currentDetails = before.details) {
  const changed = [...TEXT_FIELDS, 'pointPersonId' as const].filter(
    (field) => after[field] !== before[field],
  );
  const interests = diffList(before.interests, after.interests);
  const tags = diffList(before.tags, after.tags);
  const details = editedDetails(before.details, filledIn(after.details), currentDetails);
  const lists = Object.entries({
    addInterests: interests.add,
    removeInterests: interests.remove,
    addTags: tags.add,
    removeTags: tags.remove,
  }).filter(([, items]) => items.length > 0);
  return {
    ...Object.fromEntries([...changed.map((field) => [field, after[field]]), ...lists]),
    ...(details && { details }),
  } as Record<string, unknown>;
}

/** What is wrong with those of the fields that have something in them. */
export function mistakesIn(form: PnmForm, fields: readonly TextField[]): FieldErrors {
  const typed = fields.filter((field) => form[field].trim());
  if (typed.length === 0) return {};
  const { error } = pnmEdit.safeParse(
    Object.fromEntries(typed.map((field) => [field, form[field]])),
  );
  return error ? fieldErrors(error) : {};
}

/** All but the name on one line, to check at a glance while the keyboard covers the form. */
export const summaryOf = (form: PnmForm): string =>
  [
    form.pnmNumber && `#${form.pnmNumber.replace(/^#/, '')}`,
    form.phone,
    form.email,
    form.hometown && `From ${form.hometown}`,
    form.major,
    form.gradYear && `Class of ${form.gradYear}`,
    form.gpa && `GPA ${form.gpa}`,
    form.interests.join(', '),
    ...filledIn(form.details).map(({ label, value }) => `${label}: ${value}`),
  ]
    .filter(Boolean)
    .join(' · ');
