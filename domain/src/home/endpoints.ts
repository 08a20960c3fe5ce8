import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { dashboard } from './dashboard';

const OFFSET_RULE = 'utcOffset must be whole minutes east of UTC, from -720 to 840';

export const getDashboard = endpoint({
  method: 'GET',
  path: '/dashboard',
  summary: 'The counts on Home. The week is Sunday to Saturday, `utcOffset` minutes east of UTC',
  access: 'view',
  query: z.object({
    utcOffset: z.coerce
      .number(OFFSET_RULE)
      .int(OFFSET_RULE)
      .min(-720, OFFSET_RULE)
      .max(840, OFFSET_RULE)
      .default(0),
  }),
  answer: dashboard,
});
