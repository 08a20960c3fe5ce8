import { chapterTable, index, type Migration } from './parts';

export const pnms: Migration = async (schema) => {
  await chapterTable(schema, 'pnms', {
    firstName: 'text',
    lastName: 'text',
    phone: 'text?',
    email: 'text?',
    hometown: 'text?',
    major: 'text?',
    gradYear: 'int?',
    gpa: 'real?',
    interests: 'json',
    tags: 'json',
    details: 'json',
    pnmNumber: 'text?',
    pointPersonId: 'text?',
    photoUrl: 'text?',
    stage: 'text',
    bidStage: 'text',
    avgRating: 'real?',
    aiRank: 'int?',
    aiReason: 'text?',
    source: 'text',
    formerIds: 'json',
    createdBy: 'text?',
    createdAt: 'text',
    updatedAt: 'text',
  }).execute();

  await chapterTable(schema, 'stageChanges', {
    pnmId: 'text',
    fromStage: 'text',
    toStage: 'text',
    byMemberId: 'text?',
    at: 'text',
  }).execute();
  await index(schema, 'stageChanges', ['chapterId', 'pnmId']).execute();

  await chapterTable(schema, 'notes', {
    pnmId: 'text',
    authorId: 'text',
    text: 'text',
    rating: 'int?',
    suggestedInterests: 'json',
    createdAt: 'text',
  }).execute();
  await index(schema, 'notes', ['chapterId', 'pnmId', 'rating']).execute();
};
