import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { chapter } from '../chapters/schema';
import { pnm } from '../pnms/schema';
import { typedInterests, typedMerge } from './schema';

export const mergeInterests = endpoint({
  method: 'POST',
  path: '/interests/merges',
  summary: 'Merge or rename an interest, for everyone and for later input',
  access: 'manageInterests',
  body: typedMerge,
  answer: chapter,
});

export const endMerge = endpoint({
  method: 'DELETE',
  path: '/interests/merges',
  summary: 'Stop applying a merge to later input',
  access: 'manageInterests',
  body: typedMerge.pick({ from: true }),
  answer: chapter,
});

export const settleSuggestions = endpoint({
  method: 'POST',
  path: '/pnms/:id/suggested-interests',
  summary: 'Accept or dismiss interests that notes suggest',
  access: 'managePnms',
  body: z.object({ accept: typedInterests.default([]), dismiss: typedInterests.default([]) }),
  answer: pnm,
});
