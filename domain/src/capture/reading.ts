import type { Detail } from '../pnms/schema';

export const TEXT_FIELDS = [
  'firstName',
  'lastName',
  'phone',
  'email',
  'hometown',
  'major',
  'gradYear',
  'gpa',
  'pnmNumber',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** The PNM form as text, empty where the line said nothing. The `newPnm` schema accepts it. */
export type Reading = Record<TextField, string> & { interests: string[]; details: Detail[] };

export type Finding = { field: TextField; value: string } | Detail;

/** The label of the detail that keeps the words that were not understood. */
export const LEFTOVER_LABEL = 'Also noted';

export const blankReading = (): Reading => ({
  firstName: '',
  lastName: '',
  phone: '',
  email: '',
  hometown: '',
  major: '',
  gradYear: '',
  gpa: '',
  pnmNumber: '',
  interests: [],
  details: [],
});
