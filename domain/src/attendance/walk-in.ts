import { TEXT_FIELDS, type Reading } from '../capture/reading';
import { keptAsDetail } from '../duplicates/conflicts';
import { newPnm } from '../pnms/schema';

const OPTIONAL_FIELDS = TEXT_FIELDS.filter((name) => name !== 'firstName' && name !== 'lastName');

/**
 * The profile for someone typed in at the door. Only the name can hold up the line: any other
 * value that its field refuses, such as a weighted GPA, is kept as a detail.
 */
export function walkInProfile(reading: Reading) {
  const profile = { ...reading, details: [...reading.details] };
  for (const field of OPTIONAL_FIELDS) {
    if (newPnm.shape[field].safeParse(reading[field]).success) continue;
    profile.details.push(...keptAsDetail(field, reading[field]));
    profile[field] = '';
  }
  return newPnm.safeParse(profile);
}
