import { chapterTable, index, type Migration } from './parts';

export const photos: Migration = async (schema) => {
  // The thumbnail comes first, so that SQLite reads it without paging through the full photo.
  await chapterTable(schema, 'photos', {
    pnmId: 'text',
    thumbnail: 'bytes',
    full: 'bytes',
  }).execute();
  await index(schema, 'photos', ['chapterId', 'pnmId']).execute();
};
