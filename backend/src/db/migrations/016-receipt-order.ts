import { sql } from 'kysely';
import { index, table, type Migration } from './parts';

/** The app's clientIds start with the time, so with them first in the key new receipts sit together. */
export const receiptOrder: Migration = async (schema, _engine, db) => {
  await table(
    schema,
    'reordered',
    { owner: 'text', clientId: 'text', chapterId: 'text', operation: 'text', result: 'json' },
    ['clientId', 'owner'],
  ).execute();
  await sql`insert into reordered select * from receipts`.execute(db);
  await schema.dropTable('receipts').execute();
  await schema.alterTable('reordered').renameTo('receipts').execute();
  await index(schema, 'receipts', ['chapterId']).execute();
};
