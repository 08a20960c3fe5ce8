import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { chapter } from '../chapters/schema';
import { stageEdits } from '../chapters/stages';
import { requiredLine } from '../common/fields';
import { pnm } from '../pnms/schema';
import { bidEvent } from './schema';

export const moveBid = endpoint({
  method: 'PATCH',
  path: '/pnms/:id/bid-stage',
  summary: 'Move a PNM to a bid stage',
  access: 'moveBids',
  body: z.object({ bidStage: requiredLine('Bid stage', 40) }),
  answer: pnm,
});

export const listBidEvents = endpoint({
  method: 'GET',
  path: '/pnms/:id/bid-events',
  summary: "List a PNM's bid moves, oldest first",
  access: 'view',
  answer: z.array(bidEvent),
});

export const setBidStages = endpoint({
  method: 'PUT',
  path: '/chapter/bid-stages',
  summary: 'Add, rename, reorder or delete bid stages',
  access: 'manageChapter',
  body: stageEdits,
  answer: chapter,
});
