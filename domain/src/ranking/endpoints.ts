import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { MAX_RANKED, placing, rankingRequest, summary } from './schema';

export const sortPnms = endpoint({
  method: 'POST',
  path: '/ai-sort',
  summary: 'Suggest an order for the chosen PNMs, or all who are not cut; stores nothing',
  access: 'rankPnms',
  body: rankingRequest,
  answer: z.array(placing),
});

export const acceptRanking = endpoint({
  method: 'PUT',
  path: '/ai-ranks',
  summary: 'Store a suggested order in place of the earlier one',
  access: 'rankPnms',
  body: z.object({ ranks: z.array(placing).max(MAX_RANKED) }),
  answer: z.object({ ranked: z.number() }),
});

export const getSummary = endpoint({
  method: 'GET',
  path: '/pnms/:id/summary',
  summary: "A PNM's summary, and what made it",
  access: 'view',
  answer: summary,
});
