import { sql } from 'kysely';
import { chapterTable, index, ownedByChapter, table, type Migration } from './parts';

export const chapters: Migration = async (schema) => {
  await table(schema, 'heads', { chapterId: 'text', tag: 'text', version: 'int' }, [
    'chapterId',
  ]).execute();

  await table(
    schema,
    'changes',
    {
      chapterId: 'text',
      collection: 'text',
      rowId: 'text',
      version: 'int',
      gone: 'bool',
      event: 'text',
      group: 'text',
      ownerId: 'text?',
    },
    ['chapterId', 'collection', 'rowId'],
  )
    .$call(ownedByChapter)
    .execute();
  await index(schema, 'changes', ['chapterId', 'version']).execute();

  // Not owned by the chapter: the write that deletes a chapter has a receipt too.
  await table(
    schema,
    'receipts',
    { owner: 'text', clientId: 'text', chapterId: 'text', operation: 'text', result: 'json' },
    ['owner', 'clientId'],
  ).execute();
  await index(schema, 'receipts', ['chapterId']).execute();

  await chapterTable(schema, 'chapters', {
    name: 'text',
    orgType: 'text',
    school: 'text',
    term: 'text',
    inviteCode: 'text',
    pnmStages: 'json',
    bidStages: 'json',
    offeredStage: 'text',
    acceptedStage: 'text',
    interestMerges: 'json',
    createdAt: 'text',
  }).execute();
  await index(schema, 'chapters', ['inviteCode']).unique().execute();

  await chapterTable(schema, 'members', {
    userId: 'text',
    displayName: 'text',
    role: 'text',
    interests: 'json',
    hometown: 'text?',
    major: 'text?',
    joinedAt: 'text',
    leftAt: 'text?',
  }).execute();
  await index(schema, 'members', ['userId'])
    .unique()
    .where(sql.ref('leftAt'), 'is', null)
    .execute();
};
