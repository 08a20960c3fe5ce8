import type { Pnm, PnmEdit } from '../pnms/schema';
import {
  completes,
  conflictsBetween,
  keptAsDetail,
  MERGE_FIELDS,
  uniqueDetails,
} from './conflicts';

/** The part of an edit that adds to a profile. It overwrites, clears and removes nothing. */
export function blanksOnly(pnm: Pnm, edit: PnmEdit): PnmEdit {
  const filling: PnmEdit = Object.fromEntries(
    Object.entries(edit).filter(([key]) =>
      MERGE_FIELDS.some((field) => field === key && completes(field, pnm, edit)),
    ),
  );
  const addInterests = [...(edit.interests ?? []), ...(edit.addInterests ?? [])];
  const addTags = [...(edit.tags ?? []), ...(edit.addTags ?? [])];
  const stored = uniqueDetails(pnm.details);
  const details = uniqueDetails([...stored, ...(edit.details ?? [])]);
  return {
    ...filling,
    ...(addInterests.length > 0 && { addInterests }),
    ...(addTags.length > 0 && { addTags }),
    ...(details.length > stored.length && { details }),
  };
}

/** An edit meant for another profile of the same person: fills blanks, and keeps what differs as details. */
export function addedTo(pnm: Pnm, edit: PnmEdit): PnmEdit {
  const differing = conflictsBetween(pnm, edit).flatMap(({ field, b }) => keptAsDetail(field, b));
  return blanksOnly(pnm, { ...edit, details: [...(edit.details ?? []), ...differing] });
}
