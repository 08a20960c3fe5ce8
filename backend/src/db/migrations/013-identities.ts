import { index, ownedBy, table, type Migration } from './parts';

export const identities: Migration = async (schema) => {
  await table(schema, 'identities', { issuer: 'text', subject: 'text', userId: 'text' }, [
    'issuer',
    'subject',
  ])
    .$call(ownedBy('userId', 'users'))
    .execute();
  await index(schema, 'identities', ['userId']).execute();

  await table(
    schema,
    'oneTimeCodes',
    { codeHash: 'text', purpose: 'text', payload: 'json', expiresAt: 'text' },
    ['codeHash'],
  ).execute();
};
