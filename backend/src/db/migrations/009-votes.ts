import { chapterTable, type Migration } from './parts';

export const votes: Migration = async (schema) => {
  await chapterTable(schema, 'votes', { status: 'text' }).execute();
};
