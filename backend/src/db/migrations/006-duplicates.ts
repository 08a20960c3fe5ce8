import { chapterTable, type Migration } from './parts';

export const duplicates: Migration = async (schema) => {
  await chapterTable(schema, 'distinctPairs', { pnmId: 'text', otherId: 'text' }).execute();
};
