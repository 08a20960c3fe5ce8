import * as z from 'zod';
import { instant, ownId, ref } from '../common/fields';
import { collection } from '../sync/collection';

export const attendance = z.object({
  id: z.string(),
  eventId: z.string(),
  pnmId: z.string(),
  /** Null when the PNM checked in through a form. */
  checkedInBy: z.string().nullable(),
  checkedInAt: z.string(),
});
export type Attendance = z.infer<typeof attendance>;

export const attendanceCollections = { attendance: collection('check-in', attendance) };

export const newAttendance = z.object({
  id: ownId,
  eventId: ref,
  pnmId: ref,
  checkedInAt: instant('The time').optional(),
});
