import { chapterTable, index, ownedByChapter, table, type Migration } from './parts';

export const pairing: Migration = async (schema) => {
  await chapterTable(schema, 'pairingDrafts', {
    eventId: 'text',
    revision: 'int',
    canUndo: 'bool',
    settings: 'json',
    limit: 'int',
    memberIds: 'json',
    pnmIds: 'json',
    absentIds: 'json',
    pairs: 'json',
  }).execute();

  await table(
    schema,
    'pairingHistory',
    { chapterId: 'text', eventId: 'text', revision: 'int', plan: 'json' },
    ['chapterId', 'eventId', 'revision'],
  )
    .$call(ownedByChapter)
    .execute();

  await chapterTable(schema, 'pairingPlans', {
    eventId: 'text',
    rotations: 'int',
    pairs: 'json',
    publishedBy: 'text',
    publishedAt: 'text',
  }).execute();

  await chapterTable(schema, 'dontPairs', {
    pnmId: 'text',
    memberId: 'text',
    authorId: 'text',
  }).execute();
  await index(schema, 'dontPairs', ['chapterId', 'pnmId']).execute();

  await chapterTable(schema, 'bumpTeams', { name: 'text', memberIds: 'json' }).execute();
};
