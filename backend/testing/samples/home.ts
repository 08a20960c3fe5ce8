import { EVERY_ROLE, type Sample } from '../sample';

export const samples: Sample[] = [{ route: 'GET /dashboard', roles: EVERY_ROLE }];
