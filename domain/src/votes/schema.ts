import * as z from 'zod';
import { collection } from '../sync/collection';

export const vote = z.object({ id: z.string(), status: z.enum(['open', 'closed']) });
export type Vote = z.infer<typeof vote>;

export const voteCollections = { votes: collection('vote', vote) };
