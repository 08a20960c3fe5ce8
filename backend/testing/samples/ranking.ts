import { EVERY_ROLE, EXECS, type Sample } from '../sample';

export const samples: Sample[] = [
  {
    route: 'POST /ai-sort',
    roles: EXECS,
    call: async ({ addPnm }) => ({
      body: { weights: { rating: 1 }, pnmIds: [(await addPnm()).id] },
    }),
  },
  {
    route: 'PUT /ai-ranks',
    roles: EXECS,
    call: async ({ addPnm }) => ({
      body: { ranks: [{ pnmId: (await addPnm()).id, rank: 1, reason: 'GPA 3.90' }] },
    }),
  },
  {
    route: 'GET /pnms/:id/summary',
    roles: EVERY_ROLE,
    call: async ({ addPnm }) => ({ ids: [(await addPnm()).id] }),
  },
];
