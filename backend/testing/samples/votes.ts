import { ADMIN, EVERY_ROLE, EXECS, type Sample } from '../sample';

const terms = async ({ addPnm }, more = {}) => ({
  pnmIds: [(await addPnm()).id],
  purpose: 'select',
  quorum: 1,
  ...more,
});

async function aVote(chapter) {
  const { id, pnmIds } = await chapter.admin.post('/votes', await terms(chapter));
  return { ids: [id], pnmId: pnmIds[0] };
}

export const samples: Sample[] = [
  { route: 'GET /votes', roles: EVERY_ROLE },
  { route: 'GET /votes/:id', roles: EVERY_ROLE, call: aVote },
  { route: 'POST /votes', roles: EXECS, call: async (chapter) => ({ body: await terms(chapter) }) },
  {
    route: 'POST /votes',
    note: 'live',
    roles: ADMIN,
    call: async (chapter) => ({ body: await terms(chapter, { liveResults: true }) }),
  },
  {
    route: 'POST /votes/:id/ballots',
    roles: EVERY_ROLE,
    async call(chapter) {
      const { ids, pnmId } = await aVote(chapter);
      return { ids, body: { pnmId, choice: 'yes' } };
    },
  },
  {
    route: 'POST /votes/:id/close',
    roles: ADMIN,
    async call(chapter) {
      const { ids, pnmId } = await aVote(chapter);
      await chapter.active.post(`/votes/${ids[0]}/ballots`, { pnmId, choice: 'yes' });
      return { ids };
    },
  },
];
