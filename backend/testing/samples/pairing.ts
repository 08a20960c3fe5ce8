import { EVERY_ROLE, EXECS, type Sample } from '../sample';

async function aDraft({ admin, addPnm, addEvent }) {
  await addPnm();
  const { id } = await addEvent();
  const draft = await admin.post(`/events/${id}/pairing`, {});
  return { ids: [id], path: `/events/${id}/pairing`, pair: draft.pairs[0], draft };
}

async function aPublishedPlan(chapter) {
  const made = await aDraft(chapter);
  await chapter.admin.post(`${made.path}/publish`);
  return made;
}

const team = ({ exec, active }) => ({ name: 'Blue', memberIds: [exec.id, active.id] });
const aTeam = async (chapter) => ({
  ids: [(await chapter.admin.post('/bump-teams', team(chapter))).id],
});

export const samples: Sample[] = [
  {
    route: 'POST /events/:id/pairing',
    roles: EXECS,
    call: async (chapter) => ({ ...(await aDraft(chapter)), body: { rotations: 2 } }),
  },
  { route: 'GET /events/:id/pairing', roles: EXECS, call: aDraft },
  { route: 'GET /events/:id/pairing/export', roles: EXECS, call: aDraft },
  {
    route: 'POST /events/:id/pairing/repair',
    roles: EXECS,
    call: async (chapter) => ({
      ...(await aDraft(chapter)),
      body: { arrivedIds: [(await chapter.addPnm()).id] },
    }),
  },
  {
    route: 'POST /events/:id/pairing/swap',
    roles: EXECS,
    async call(chapter) {
      const { ids, pair, draft } = await aDraft(chapter);
      return {
        ids,
        body: { ...pair, memberId: draft.memberIds.find((id) => id !== pair.memberId) },
      };
    },
  },
  {
    route: 'POST /events/:id/pairing/lock',
    roles: EXECS,
    async call(chapter) {
      const { ids, pair } = await aDraft(chapter);
      return { ids, body: { ...pair, locked: true } };
    },
  },
  {
    route: 'POST /events/:id/pairing/undo',
    roles: EXECS,
    async call(chapter) {
      const { ids, path, pair } = await aDraft(chapter);
      await chapter.admin.post(`${path}/lock`, { ...pair, locked: true });
      return { ids };
    },
  },
  { route: 'POST /events/:id/pairing/publish', roles: EXECS, call: aDraft },
  { route: 'GET /events/:id/pairing/published', roles: EVERY_ROLE, call: aPublishedPlan },
  { route: 'DELETE /events/:id/pairing/published', roles: EXECS, call: aPublishedPlan },
  { route: 'GET /dont-pairs', roles: EVERY_ROLE },
  {
    route: 'POST /dont-pairs',
    roles: EVERY_ROLE,
    call: async ({ addPnm }) => ({ body: { pnmId: (await addPnm()).id } }),
  },
  {
    route: 'POST /dont-pairs',
    note: 'for someone else',
    roles: EXECS,
    call: async ({ addPnm, admin }) => ({
      body: { pnmId: (await addPnm()).id, memberId: admin.id },
    }),
  },
  {
    route: 'DELETE /dont-pairs/:id',
    roles: EVERY_ROLE,
    call: async ({ addPnm }, me) => ({
      ids: [(await me.post('/dont-pairs', { pnmId: (await addPnm()).id })).id],
    }),
  },
  { route: 'GET /bump-teams', roles: EVERY_ROLE },
  { route: 'POST /bump-teams', roles: EXECS, call: (chapter) => ({ body: team(chapter) }) },
  {
    route: 'PATCH /bump-teams/:id',
    roles: EXECS,
    call: async (chapter) => ({ ...(await aTeam(chapter)), body: { name: 'Gold' } }),
  },
  { route: 'DELETE /bump-teams/:id', roles: EXECS, call: aTeam },
];
