import { chapterTable, index, type Migration } from './parts';

export const forms: Migration = async (schema) => {
  await chapterTable(schema, 'forms', {
    title: 'text',
    fields: 'json',
    published: 'bool',
    publicSlug: 'text',
    autoCreatePnm: 'bool',
    createdAt: 'text',
  }).execute();
  // Unique across chapters, because the public routes find the chapter by them.
  await index(schema, 'forms', ['id']).unique().execute();
  await index(schema, 'forms', ['publicSlug']).unique().execute();

  await chapterTable(schema, 'formResponses', {
    formId: 'text',
    answers: 'json',
    submittedAt: 'text',
    pnmId: 'text?',
  }).execute();
  await index(schema, 'formResponses', ['chapterId', 'formId']).execute();
  await index(schema, 'formResponses', ['chapterId', 'pnmId']).execute();
};
