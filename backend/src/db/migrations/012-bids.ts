import { chapterTable, index, type Migration } from './parts';

export const bids: Migration = async (schema) => {
  await chapterTable(schema, 'bidEvents', {
    pnmId: 'text',
    fromStage: 'text',
    toStage: 'text',
    byMemberId: 'text',
    at: 'text',
  }).execute();
  await index(schema, 'bidEvents', ['chapterId', 'pnmId']).execute();
};
