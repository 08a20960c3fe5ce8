import { invalid } from '../api/refusal';
import { compareText } from '../common/lists';
import { keysOf, type Person } from '../duplicates/keys';
import type { RushEvent } from '../events/schema';
import type { FieldType, FormField, InterestForm } from './schema';

export const question = (
  key: string,
  label: string,
  type: FieldType = 'short text',
  required = false,
): FormField => ({ key, label, type, required, options: [], showOnProfile: false });

/** What every new form starts with. */
export const NAME_FIELDS = [
  question('firstName', 'First name', 'short text', true),
  question('lastName', 'Last name', 'short text', true),
];

/** A phone number lets the door know a returning PNM, and interests feed matching. */
export const STARTER_FORM = {
  title: 'Interest form',
  autoCreatePnm: true,
  fields: [
    ...NAME_FIELDS,
    question('phone', 'Phone', 'phone', true),
    question('email', 'Email', 'email'),
    question('hometown', 'Hometown'),
    question('major', 'Major'),
    question('interests', 'What are you into? List a few hobbies and interests', 'long text'),
  ],
};

export function requireNamesToAutoCreate(form: Pick<InterestForm, 'fields' | 'autoCreatePnm'>) {
  const isRequired = (name: FormField) =>
    form.fields.some(({ key, required }) => key === name.key && required);
  if (form.autoCreatePnm && !NAME_FIELDS.every(isRequired)) {
    throw invalid(
      'autoCreatePnm',
      'To create PNMs automatically, the form must require a first and last name',
    );
  }
}

export const newestFirst = (a: InterestForm, b: InterestForm): number =>
  compareText(b.createdAt, a.createdAt);

/** With an event, the page also checks the person in to it. */
export const formPath = ({ publicSlug }: InterestForm, eventId?: string): string =>
  `/f/${publicSlug}${eventId ? `?event=${eventId}` : ''}`;

export const worksAtDoor = (form: InterestForm): boolean => form.published && form.autoCreatePnm;

export const DOOR_MARGIN_HOURS = 2;

/** A photo of the door's code must not check anyone in days later. */
export function doorIsOpen({ startAt, endAt }: RushEvent, now: string): boolean {
  const margin = DOOR_MARGIN_HOURS * 3_600_000;
  const time = Date.parse(now);
  return Date.parse(startAt) - margin <= time && time <= Date.parse(endAt) + margin;
}

/** The same name, and the same phone or email. A name alone could be someone else. */
export function isReturning(visitor: Person, known: Person): boolean {
  const [theirs, ours] = [keysOf(visitor), keysOf(known)];
  const same = (key: keyof typeof ours) => theirs[key] !== null && theirs[key] === ours[key];
  return same('name') && (same('phone') || same('email'));
}
