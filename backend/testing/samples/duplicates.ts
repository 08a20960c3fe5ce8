import { EXECS, type Sample } from '../sample';

const aPair = async ({ addPnm }) => ({ pnmId: (await addPnm()).id, otherId: (await addPnm()).id });

export const samples: Sample[] = [
  {
    route: 'POST /pnms/:id/merge',
    roles: EXECS,
    async call(chapter) {
      const { addPnm, addEvent, addTask, admin, active } = chapter;
      const { pnmId, otherId } = await aPair(chapter);
      const { id: eventId } = await addEvent({ expectedPnmIds: [otherId] });
      await Promise.all([
        addTask({ pnmId: otherId }),
        active.post('/notes', { pnmId: otherId, rating: 4 }),
        active.post('/attendance', { eventId, pnmId: otherId }),
        admin.patch(`/pnms/${otherId}`, { stage: 'Met' }),
        admin.post('/distinct-pairs', { pnmId: (await addPnm()).id, otherId }),
      ]);
      return { ids: [pnmId], body: { otherId, picks: { stage: 'other' } } };
    },
  },
  {
    route: 'POST /distinct-pairs',
    roles: EXECS,
    call: async (chapter) => ({ body: await aPair(chapter) }),
  },
  {
    route: 'DELETE /distinct-pairs/:id',
    roles: EXECS,
    call: async (chapter) => ({
      ids: [(await chapter.admin.post('/distinct-pairs', await aPair(chapter))).id],
    }),
  },
];
