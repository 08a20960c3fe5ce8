import { ADMIN, EVERY_ROLE, EXECS, type Sample } from '../sample';

async function offered({ admin, addPnm }) {
  const { id } = await admin.patch(`/pnms/${(await addPnm()).id}/bid-stage`, {
    bidStage: 'Offered',
  });
  return { ids: [id] };
}

export const samples: Sample[] = [
  { route: 'GET /pnms/:id/bid-events', roles: EVERY_ROLE, call: offered },
  {
    route: 'PATCH /pnms/:id/bid-stage',
    roles: EXECS,
    call: async (chapter) => ({ ...(await offered(chapter)), body: { bidStage: 'Accepted' } }),
  },
  {
    route: 'PUT /chapter/bid-stages',
    roles: ADMIN,
    async call(chapter) {
      await offered(chapter);
      return {
        body: {
          stages: [
            { name: 'Not offered' },
            { name: 'Asked', was: 'Offered' },
            { name: 'Accepted' },
          ],
        },
      };
    },
  },
];
