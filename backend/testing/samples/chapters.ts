import { ADMIN, EVERY_ROLE, type Sample } from '../sample';

export const samples: Sample[] = [
  { route: 'GET /sync', roles: EVERY_ROLE },
  { route: 'PATCH /chapter', roles: ADMIN, call: () => ({ body: { term: 'Fall 2027' } }) },
  { route: 'POST /chapter/invite-code', roles: ADMIN },
  { route: 'DELETE /chapter', roles: ADMIN, repeatable: false },
  {
    route: 'PUT /chapter/pnm-stages',
    roles: ADMIN,
    async call({ addPnm, admin }) {
      await admin.patch(`/pnms/${(await addPnm()).id}`, { stage: 'Met' });
      return {
        body: {
          stages: [{ name: 'Lead', was: 'New' }, { name: 'Spoke', was: 'Met' }, { name: 'Cut' }],
        },
      };
    },
  },
  { route: 'GET /members', roles: EVERY_ROLE },
  {
    route: 'PATCH /members/:id',
    note: 'own profile',
    roles: EVERY_ROLE,
    call: (_, me) => ({ ids: [me.id], body: { interests: ['Golf'] } }),
  },
  {
    route: 'PATCH /members/:id',
    note: "another's profile",
    roles: ADMIN,
    call: async ({ join }) => ({ ids: [(await join()).id], body: { displayName: 'Ri' } }),
  },
  {
    route: 'PATCH /members/:id',
    note: 'a role',
    roles: ADMIN,
    call: ({ active }) => ({ ids: [active.id], body: { role: 'exec' } }),
  },
  {
    route: 'PATCH /members/:id',
    note: 'own role',
    roles: ADMIN,
    call: (_, me) => ({ ids: [me.id], body: { role: 'admin' } }),
  },
  {
    route: 'DELETE /members/:id',
    note: 'leaving',
    roles: EVERY_ROLE,
    repeatable: false,
    async call({ join }, me) {
      await join('Second Admin', 'admin');
      return { ids: [me.id] };
    },
  },
  {
    route: 'DELETE /members/:id',
    note: 'removing',
    roles: ADMIN,
    async call({ join, addPnm, addEvent, addTask }) {
      const { id } = await join();
      await Promise.all([
        addPnm({ pointPersonId: id }),
        addEvent({ hostIds: [id] }),
        addTask({ assigneeIds: [id] }),
      ]);
      return { ids: [id] };
    },
  },
];
