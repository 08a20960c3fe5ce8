import { index, ownedBy, table, type Migration } from './parts';

export const accounts: Migration = async (schema) => {
  await table(schema, 'secrets', { name: 'text', value: 'text' }, ['name']).execute();
  await table(schema, 'limits', { key: 'text', count: 'int', resetsAt: 'text' }, ['key']).execute();

  await table(
    schema,
    'users',
    { id: 'text', email: 'text', displayName: 'text', passwordHash: 'text?', createdAt: 'text' },
    ['id'],
  ).execute();
  await index(schema, 'users', ['email']).unique().execute();

  await table(
    schema,
    'sessions',
    { id: 'text', userId: 'text', tokenHash: 'text', expiresAt: 'text' },
    ['id'],
  )
    .$call(ownedBy('userId', 'users'))
    .execute();
  await index(schema, 'sessions', ['tokenHash']).unique().execute();
  await index(schema, 'sessions', ['userId']).execute();
};
