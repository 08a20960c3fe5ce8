import { checkIn, undoCheckIn } from '@chapter/domain/attendance/endpoints';
import { newAttendance } from '@chapter/domain/attendance/schema';
import type * as z from 'zod';
import type { Draft } from '../draft';
import { pnmName, queuedKind } from './kind';

const visit = newAttendance.pick({ eventId: true, pnmId: true });
type Visit = z.output<typeof visit>;

const recordOf = (draft: Draft, { eventId, pnmId }: Visit) =>
  draft
    .where('attendance', 'pnmId', draft.get('pnms', pnmId)?.id ?? pnmId)
    .find((record) => record.eventId === eventId);

const whoAndWhere = (draft: Draft, { eventId, pnmId }: Visit) =>
  `${pnmName(draft, pnmId)} at ${draft.get('events', eventId)?.title ?? 'a removed event'}`;

export const attendanceKinds = {
  checkIn: queuedKind({
    payload: visit,
    permission: checkIn.access,
    needs: ({ pnmId }) => [pnmId],
    send: ({ payload, rowId, at }, via) =>
      via.call(checkIn, { body: { ...payload, id: rowId, checkedInAt: at } }),
    overlay({ payload, rowId, at }, { draft, me }) {
      const pnm = draft.get('pnms', payload.pnmId);
      if (!pnm || !draft.get('events', payload.eventId) || recordOf(draft, payload)) return;
      draft.put('attendance', {
        id: rowId,
        eventId: payload.eventId,
        pnmId: pnm.id,
        checkedInBy: me.id,
        checkedInAt: at,
      });
    },
    describe: (payload, draft) => `Check in ${whoAndWhere(draft, payload)}`,
  }),

  undoCheckIn: queuedKind({
    payload: visit,
    permission: undoCheckIn.access,
    needs: ({ pnmId }) => [pnmId],
    send: ({ payload: { eventId, pnmId } }, via) =>
      via.call(undoCheckIn, { params: { id: eventId, pnmId } }),
    overlay({ payload }, { draft }) {
      const record = recordOf(draft, payload);
      if (record) draft.remove('attendance', record.id);
    },
    describe: (payload, draft) => `Undo the check-in of ${whoAndWhere(draft, payload)}`,
  }),
};
