import { ADMIN, EVERY_ROLE, EXECS, type Sample } from '../sample';

const aPnm = async ({ addPnm }) => ({ ids: [(await addPnm()).id] });
const noteBy = async ({ addPnm }, author) => [
  (await author.post('/notes', { pnmId: (await addPnm()).id, rating: 3 })).id,
];

export const samples: Sample[] = [
  { route: 'GET /pnms', roles: EVERY_ROLE },
  { route: 'GET /pnms/:id', roles: EVERY_ROLE, call: aPnm },
  {
    route: 'POST /pnms',
    roles: EXECS,
    call: ({ active }) => ({
      body: { firstName: 'Sam', lastName: 'Lee', pointPersonId: active.id },
    }),
  },
  {
    route: 'PATCH /pnms/:id',
    roles: EXECS,
    call: async (chapter) => ({
      ...(await aPnm(chapter)),
      body: { stage: 'Met', addTags: ['Legacy'] },
    }),
  },
  {
    route: 'POST /pnms/bulk',
    roles: EXECS,
    call: async ({ addPnm }) => ({
      body: { pnmIds: [(await addPnm()).id, (await addPnm()).id], stage: 'Cut' },
    }),
  },
  {
    route: 'DELETE /pnms/:id',
    roles: EXECS,
    async call({ addPnm, addEvent, addTask, active }) {
      const { id: pnmId } = await addPnm();
      const { id: eventId } = await addEvent({ expectedPnmIds: [pnmId] });
      await Promise.all([
        addTask({ pnmId }),
        active.post('/notes', { pnmId, rating: 4 }),
        active.post('/attendance', { eventId, pnmId }),
      ]);
      return { ids: [pnmId] };
    },
  },
  { route: 'GET /pnms/:id/notes', roles: EVERY_ROLE, call: aPnm },
  {
    route: 'POST /notes',
    roles: EVERY_ROLE,
    call: async ({ addPnm }) => ({ body: { pnmId: (await addPnm()).id, text: 'Kind', rating: 5 } }),
  },
  {
    route: 'PATCH /notes/:id',
    note: 'own',
    roles: EVERY_ROLE,
    call: async (chapter, me) => ({ ids: await noteBy(chapter, me), body: { rating: 1 } }),
  },
  {
    route: 'PATCH /notes/:id',
    note: "another's",
    roles: [],
    call: async (chapter) => ({
      ids: await noteBy(chapter, await chapter.join()),
      body: { rating: 1 },
    }),
  },
  {
    route: 'DELETE /notes/:id',
    note: 'own',
    roles: EVERY_ROLE,
    call: async (chapter, me) => ({ ids: await noteBy(chapter, me) }),
  },
  {
    route: 'DELETE /notes/:id',
    note: "another's",
    roles: ADMIN,
    call: async (chapter) => ({ ids: await noteBy(chapter, await chapter.join()) }),
  },
];
