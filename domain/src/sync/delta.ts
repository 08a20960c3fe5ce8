import * as z from 'zod';
import { COLLECTION_NAMES, collections, type CollectionName, type Rows } from './collections';

/** A row's latest state, or null once it is gone. */
export type Change = {
  [Name in CollectionName]: { collection: Name; id: string; row: Rows[Name] | null };
}[CollectionName];

const changeOf = (name: CollectionName) =>
  z.object({ collection: z.literal(name), id: z.string(), row: collections[name].row.nullable() });

export const change = z.discriminatedUnion(
  'collection',
  COLLECTION_NAMES.map(changeOf) as [ReturnType<typeof changeOf>],
) as z.ZodType<unknown> as z.ZodType<Change>;

export const delta = z.object({
  cursor: z.string(),
  /** Replace everything held, with this page and those that follow. */
  reset: z.boolean(),
  changes: z.array(change),
  /** Ask again with the new cursor. */
  more: z.boolean(),
});
export type Delta = z.infer<typeof delta>;
