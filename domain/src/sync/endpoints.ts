import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { delta } from './delta';

export const pull = endpoint({
  method: 'GET',
  path: '/sync',
  summary: 'Everything you may see that changed since a cursor',
  access: 'view',
  query: z.object({ cursor: z.string().optional() }),
  answer: delta,
});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database answer',
  access: 'public',
  answer: z.object({ status: z.literal('ok') }),
});
