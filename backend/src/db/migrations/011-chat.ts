import { chapterTable, index, type Migration } from './parts';

export const chat: Migration = async (schema) => {
  await chapterTable(schema, 'channels', { name: 'text', kind: 'text', pnmId: 'text?' }).execute();

  await chapterTable(schema, 'messages', {
    channelId: 'text',
    position: 'int',
    senderId: 'text',
    text: 'text',
    mentionPnmId: 'text?',
    execsOnly: 'bool',
    sentAt: 'text',
    clientId: 'text',
  }).execute();
  await index(schema, 'messages', ['chapterId', 'channelId', 'position']).execute();

  await chapterTable(schema, 'channelReads', {
    channelId: 'text',
    memberId: 'text',
    position: 'int',
  }).execute();
  await index(schema, 'channelReads', ['chapterId', 'channelId', 'memberId']).unique().execute();
};
