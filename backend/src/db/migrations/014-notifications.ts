import { chapterTable, type Migration } from './parts';

export const notifications: Migration = (schema) =>
  chapterTable(schema, 'notificationStates', { switches: 'json', seenIds: 'json' }).execute();
