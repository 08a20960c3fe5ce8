import { chapterTable, index, type Migration } from './parts';

export const events: Migration = async (schema) => {
  await chapterTable(schema, 'events', {
    title: 'text',
    type: 'text',
    startAt: 'text',
    endAt: 'text',
    location: 'text',
    description: 'text',
    hostIds: 'json',
    expectedPnmIds: 'json',
    capacity: 'int?',
  }).execute();

  await chapterTable(schema, 'rsvps', {
    eventId: 'text',
    memberId: 'text',
    going: 'bool',
  }).execute();
  await index(schema, 'rsvps', ['chapterId', 'eventId', 'memberId']).unique().execute();

  await chapterTable(schema, 'attendance', {
    eventId: 'text',
    pnmId: 'text',
    checkedInBy: 'text?',
    checkedInAt: 'text',
  }).execute();
  await index(schema, 'attendance', ['chapterId', 'eventId', 'pnmId']).unique().execute();

  await chapterTable(schema, 'tasks', {
    title: 'text',
    dueAt: 'text?',
    assigneeIds: 'json',
    eventId: 'text?',
    pnmId: 'text?',
    status: 'text',
    createdBy: 'text',
    createdAt: 'text',
    doneAt: 'text?',
  }).execute();
};
