import { chapterTable, index, ownedByChapter, table, type Migration } from './parts';

export const spreadsheets: Migration = async (schema) => {
  await chapterTable(schema, 'imports', {
    fileName: 'text',
    byMemberId: 'text',
    at: 'text',
    undoneAt: 'text?',
    created: 'int',
    updated: 'int',
    unchanged: 'int',
    skipped: 'int',
  }).execute();

  await table(
    schema,
    'importedRows',
    {
      chapterId: 'text',
      importId: 'text',
      row: 'int',
      outcome: 'text',
      pnmId: 'text?',
      fingerprint: 'text?',
      overwritten: 'json?',
    },
    ['chapterId', 'importId', 'row'],
  )
    .$call(ownedByChapter)
    .execute();
  await index(schema, 'importedRows', ['chapterId', 'pnmId']).execute();
};
