import { randomUUID } from 'node:crypto';
import { checkIn, listAttendance, undoCheckIn } from '@chapter/domain/attendance/endpoints';
import { uniqueBy } from '@chapter/domain/common/lists';
import { theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';
import { recordAttendance } from './queries';

export const attendance: Feature = {
  reactions: {
    pnmsRemoved: (tx, { pnmIds }) => tx.remove('attendance', { pnmId: pnmIds }),
    eventRemoved: (tx, { eventId }) => tx.remove('attendance', { eventId }),
    async pnmMerged(tx, { fromId, toId }) {
      const both = { pnmId: [fromId, toId] };
      const earliest = uniqueBy(
        await tx.list('attendance', both, 'checkedInAt'),
        ({ eventId }) => eventId,
      );
      await tx.remove('attendance', both);
      await tx.save(
        'attendance',
        earliest.map((record) => ({ ...record, pnmId: toId })),
      );
    },
  },

  routes(api) {
    api.read(listAttendance, async ({ store, params }) =>
      store.list(
        'attendance',
        { eventId: (await store.get('events', params.id)).id },
        'checkedInAt',
      ),
    );

    api.write(checkIn, {
      apply: async ({ tx, actor, body }) =>
        recordAttendance(tx, {
          id: body.id ?? randomUUID(),
          eventId: (await tx.get('events', body.eventId)).id,
          pnmId: (await requirePnm(tx, body.pnmId)).id,
          checkedInBy: actor.id,
          checkedInAt: tx.reportedTime(body.checkedInAt),
        }),
      answer: theRow('attendance'),
    });

    api.write(undoCheckIn, {
      apply: async ({ tx, params }) =>
        tx.remove('attendance', {
          eventId: (await tx.get('events', params.id)).id,
          pnmId: (await requirePnm(tx, params.pnmId)).id,
        }),
      answer: () => ({}),
    });
  },
};
