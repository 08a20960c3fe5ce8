import { chapterTable, index, type Migration } from './parts';

export const votes: Migration = async (schema) => {
  await chapterTable(schema, 'votes', {
    pnmIds: 'json',
    purpose: 'text',
    status: 'text',
    passPercent: 'int',
    quorum: 'int',
    liveResults: 'bool',
    openedBy: 'text',
    openedAt: 'text',
    closesAt: 'text?',
    closedAt: 'text?',
    stagesAtOpening: 'json',
    turnout: 'json',
    tallies: 'json?',
    outcome: 'json',
  }).execute();
  await index(schema, 'votes', ['status', 'closesAt']).execute();

  await chapterTable(schema, 'ballots', {
    voteId: 'text',
    pnmId: 'text',
    memberId: 'text',
    choice: 'text',
    castAt: 'text',
  }).execute();
  await index(schema, 'ballots', ['chapterId', 'voteId', 'pnmId', 'memberId']).unique().execute();

  await chapterTable(schema, 'recounts', { dueAt: 'text' }).execute();
};
