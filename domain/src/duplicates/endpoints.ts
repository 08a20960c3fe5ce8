import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { ownId, ref, removed } from '../common/fields';
import { pnm } from '../pnms/schema';
import { mergePicks } from './merge';
import { distinctPair } from './schema';

export const mergePnms = endpoint({
  method: 'POST',
  path: '/pnms/:id/merge',
  summary: 'Merge another profile into this one, keeping its notes, check-ins, tasks and history',
  access: 'managePnms',
  body: z.object({ otherId: ref, picks: mergePicks.optional() }),
  answer: pnm,
});

export const markDistinct = endpoint({
  method: 'POST',
  path: '/distinct-pairs',
  summary: 'Remember that two profiles are not the same person',
  access: 'managePnms',
  body: z.object({ id: ownId, pnmId: ref, otherId: ref }),
  answer: distinctPair,
});

export const unmarkDistinct = endpoint({
  method: 'DELETE',
  path: '/distinct-pairs/:id',
  summary: 'List two profiles as possible duplicates again',
  access: 'managePnms',
  answer: removed,
});
