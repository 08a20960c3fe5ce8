import { EVERY_ROLE, EXECS, type Sample } from '../sample';

async function suggested({ addPnm, active }) {
  const { id } = await addPnm({ interests: ['Tennis'] });
  await active.post('/notes', { pnmId: id, suggestedInterests: ['Golf', 'Chess'] });
  return { ids: [id] };
}

export const samples: Sample[] = [
  { route: 'GET /pnms/:id/matches', roles: EVERY_ROLE, call: suggested },
  {
    route: 'POST /pnms/:id/suggested-interests',
    roles: EXECS,
    call: async (chapter) => ({
      ...(await suggested(chapter)),
      body: { accept: ['Golf'], dismiss: ['Chess'] },
    }),
  },
  {
    route: 'POST /interests/merges',
    roles: EXECS,
    call: (chapter) => suggested(chapter).then(() => ({ body: { from: 'Tennis', to: 'Golf' } })),
  },
  { route: 'DELETE /interests/merges', roles: EXECS, call: () => ({ body: { from: 'Tennis' } }) },
];
