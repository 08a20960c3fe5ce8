import type { Attendance } from '../attendance/schema';
import { isCut } from '../chapters/stages';
import { compareText } from '../common/lists';
import type { Pnm } from '../pnms/schema';

/** Everyone still being recruited who has no photo, the newest first. */
export const needingPhoto = (pnms: readonly Pnm[]): Pnm[] =>
  pnms
    .filter((pnm) => !pnm.photoUrl && !isCut(pnm))
    .sort((a, b) => compareText(b.createdAt, a.createdAt));

/** Those at an event who have no photo, in order of arrival, so a new guest moves nobody's row. */
export const guestsNeedingPhoto = (
  pnms: ReadonlyMap<string, Pnm>,
  checkIns: readonly Attendance[],
): Pnm[] =>
  [...checkIns]
    .sort((a, b) => compareText(a.checkedInAt, b.checkedInAt))
    .flatMap(({ pnmId }) => pnms.get(pnmId) ?? [])
    .filter((pnm) => !pnm.photoUrl);
