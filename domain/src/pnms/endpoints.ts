import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { bulkPnmEdit, newPnm, pnm, pnmEdit } from './schema';

export const listPnms = endpoint({
  method: 'GET',
  path: '/pnms',
  summary: 'List the PNMs',
  access: 'view',
  answer: z.array(pnm),
});

export const getPnm = endpoint({
  method: 'GET',
  path: '/pnms/:id',
  summary: 'Read a PNM',
  access: 'view',
  answer: pnm,
});

export const addPnm = endpoint({
  method: 'POST',
  path: '/pnms',
  summary: 'Add a PNM, and learn which others look like the same person',
  access: 'managePnms',
  body: newPnm,
  answer: pnm.extend({ duplicateIds: z.array(z.string()) }),
});

export const editPnm = endpoint({
  method: 'PATCH',
  path: '/pnms/:id',
  summary: 'Change the fields that are sent',
  access: 'managePnms',
  body: pnmEdit,
  answer: pnm,
});

export const editPnms = endpoint({
  method: 'POST',
  path: '/pnms/bulk',
  summary: 'Set the stage, point person or tags of many PNMs',
  access: 'managePnms',
  body: bulkPnmEdit,
  answer: z.array(pnm),
});

export const deletePnm = endpoint({
  method: 'DELETE',
  path: '/pnms/:id',
  summary: 'Delete a PNM and everything about them',
  access: 'managePnms',
  answer: removed,
});
