import { EVERY_ROLE, type Sample } from '../sample';

export const samples: Sample[] = [
  {
    route: 'PATCH /notifications',
    roles: EVERY_ROLE,
    call: () => ({ body: { switches: { message: false }, seenIds: ['task:1'] } }),
  },
];
