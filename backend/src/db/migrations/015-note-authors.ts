import { index, type Migration } from './parts';

/** Ranking and pairing ask who rated whom, and with this they needn't read the notes themselves. */
export const noteAuthors: Migration = async (schema) => {
  await schema.dropIndex('notes_chapterId_pnmId_rating').execute();
  await index(schema, 'notes', ['chapterId', 'pnmId', 'authorId', 'rating']).execute();
};
