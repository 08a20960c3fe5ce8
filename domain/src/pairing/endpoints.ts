import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { ownId, removed } from '../common/fields';
import { exportAllPnms } from '../spreadsheets/endpoints';
import {
  bumpTeam,
  dontPair,
  newDontPair,
  pairLock,
  pairSwap,
  peopleChange,
  planRequest,
  publishedPlan,
  reviewedDraft,
  teamFields,
} from './schema';

const onDraft = { method: 'POST', access: 'planPairings', answer: reviewedDraft } as const;

export const makePlan = endpoint({
  ...onDraft,
  path: '/events/:id/pairing',
  summary: 'Solve a draft pairing plan, keeping the locked pairs',
  body: planRequest,
});

export const getDraft = endpoint({
  ...onDraft,
  method: 'GET',
  path: '/events/:id/pairing',
  summary: 'Read the draft pairing plan',
});

export const repairPlan = endpoint({
  ...onDraft,
  path: '/events/:id/pairing/repair',
  summary: 'Take in walk-ins and no-shows and fill gaps, changing only the pairs it must',
  body: peopleChange,
});

export const swapInPlan = endpoint({
  ...onDraft,
  path: '/events/:id/pairing/swap',
  summary: 'Give a PNM to an active, in exchange for another PNM or into a free place',
  body: pairSwap,
});

export const lockInPlan = endpoint({
  ...onDraft,
  path: '/events/:id/pairing/lock',
  summary: 'Lock or unlock a pair',
  body: pairLock,
});

export const undoInPlan = endpoint({
  ...onDraft,
  path: '/events/:id/pairing/undo',
  summary: 'Undo the latest change to the draft',
});

export const publishPlan = endpoint({
  method: 'POST',
  path: '/events/:id/pairing/publish',
  summary: 'Show the draft to the chapter',
  access: 'planPairings',
  answer: publishedPlan,
});

export const getPublishedPlan = endpoint({
  method: 'GET',
  path: '/events/:id/pairing/published',
  summary: 'Read the published pairing plan',
  access: 'view',
  answer: publishedPlan,
});

export const unpublishPlan = endpoint({
  method: 'DELETE',
  path: '/events/:id/pairing/published',
  summary: 'Take the published plan back, keeping the draft',
  access: 'planPairings',
  answer: removed,
});

export const exportPlan = endpoint({
  method: 'GET',
  path: '/events/:id/pairing/export',
  summary: 'Download the draft as CSV',
  access: 'planPairings',
  answer: exportAllPnms.answer,
});

export const listDontPairs = endpoint({
  method: 'GET',
  path: '/dont-pairs',
  summary: 'List the "don\'t pair" marks that you made, or all of them for an exec',
  access: 'avoidPairing',
  answer: z.array(dontPair),
});

export const addDontPair = endpoint({
  method: 'POST',
  path: '/dont-pairs',
  summary: 'Keep a PNM from being paired with you or, for an exec, with any member',
  access: 'avoidPairing',
  body: newDontPair,
  answer: dontPair,
});

export const deleteDontPair = endpoint({
  method: 'DELETE',
  path: '/dont-pairs/:id',
  summary: 'Remove a "don\'t pair"',
  access: 'avoidPairing',
  answer: removed,
});

export const listTeams = endpoint({
  method: 'GET',
  path: '/bump-teams',
  summary: 'List the bump teams',
  access: 'view',
  answer: z.array(bumpTeam),
});

export const addTeam = endpoint({
  method: 'POST',
  path: '/bump-teams',
  summary: 'Make a bump team, its members in bump order',
  access: 'planPairings',
  body: teamFields.extend({ id: ownId }),
  answer: bumpTeam,
});

export const editTeam = endpoint({
  method: 'PATCH',
  path: '/bump-teams/:id',
  summary: 'Rename a bump team or replace its members',
  access: 'planPairings',
  body: teamFields.partial(),
  answer: bumpTeam,
});

export const deleteTeam = endpoint({
  method: 'DELETE',
  path: '/bump-teams/:id',
  summary: 'Delete a bump team',
  access: 'planPairings',
  answer: removed,
});
