import type { Pnm } from '../pnms/schema';
import { IMPORTED_FIELDS } from './fill';

/** The values that an import overwrote. */
export const overwritten = (before: Pnm, after: Pnm): Partial<Pnm> =>
  Object.fromEntries(
    IMPORTED_FIELDS.filter(
      (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
    ).map((field) => [field, before[field]]),
  );

/**
 * Differs once anyone has worked on the profile. Stage names and the AI rank are left out, because
 * renaming a stage or accepting a ranking rewrites them on everyone.
 */
export const profileState = (pnm: Pnm): string =>
  JSON.stringify([
    ...IMPORTED_FIELDS.map((field) => pnm[field]),
    pnm.photoUrl,
    pnm.pointPersonId,
    pnm.avgRating,
    pnm.formerIds,
  ]);
