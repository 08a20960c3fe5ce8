import { invalid } from '../api/refusal';
import type { Chapter } from '../chapters/schema';
import { firstStage } from '../chapters/stages';
import { fold } from '../common/fold';
import { definedOnly, editList } from '../common/lists';
import { editInterests } from '../interests/edit';
import { MAX_TAGS } from './fields';
import type { NewPnm, Pnm, PnmEdit } from './schema';

/** The PNM after an edit. The app shows a queued edit with this and the backend stores it. */
export function editedPnm(pnm: Pnm, edit: PnmEdit, chapter: Chapter, now: string): Pnm {
  const { interests, addInterests, removeInterests, tags, addTags, removeTags, ...fields } = edit;
  if (fields.stage !== undefined && !chapter.pnmStages.includes(fields.stage)) {
    throw invalid('stage', `There is no stage called "${fields.stage}"`);
  }
  const editedTags = editList(tags ?? pnm.tags, { add: addTags, remove: removeTags }, fold);
  if (editedTags.length > Math.max(MAX_TAGS, pnm.tags.length))
    throw invalid('tags', `Use at most ${MAX_TAGS} tags`);
  return {
    ...pnm,
    ...definedOnly(fields),
    interests: editInterests(pnm.interests, edit, chapter.interestMerges),
    tags: editedTags,
    updatedAt: now,
  };
}

export type PnmOrigin = Pick<Pnm, 'id' | 'source' | 'createdBy' | 'createdAt'>;

export function createdPnm({ id, ...fields }: NewPnm, origin: PnmOrigin, chapter: Chapter): Pnm {
  const blank: Pnm = {
    id: origin.id,
    source: origin.source,
    createdBy: origin.createdBy,
    createdAt: origin.createdAt,
    chapterId: chapter.id,
    firstName: fields.firstName,
    lastName: fields.lastName,
    phone: null,
    email: null,
    hometown: null,
    major: null,
    gradYear: null,
    gpa: null,
    interests: [],
    tags: [],
    details: [],
    pnmNumber: null,
    pointPersonId: null,
    photoUrl: null,
    stage: firstStage(chapter.pnmStages),
    bidStage: firstStage(chapter.bidStages),
    avgRating: null,
    aiRank: null,
    aiReason: null,
    formerIds: [],
    updatedAt: origin.createdAt,
  };
  return editedPnm(blank, fields, chapter, origin.createdAt);
}
