import type { Attendance } from '@chapter/domain/attendance/schema';
import type { Writer } from '../../store/writer';

/** One record for each event and PNM: a second check-in gives the id of the first. */
export async function recordAttendance(tx: Writer, record: Attendance): Promise<string> {
  const [first] = await tx.list('attendance', { eventId: record.eventId, pnmId: record.pnmId });
  return first?.id ?? tx.create('attendance', record);
}
