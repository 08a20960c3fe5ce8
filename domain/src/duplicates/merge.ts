import * as z from 'zod';
import type { Chapter } from '../chapters/schema';
import { firstStage } from '../chapters/stages';
import { fold } from '../common/fold';
import { editList } from '../common/lists';
import { interestKey } from '../interests/reader';
import { MAX_INTERESTS } from '../interests/schema';
import { MAX_DETAILS, MAX_TAGS } from '../pnms/fields';
import type { Pnm } from '../pnms/schema';
import {
  completes,
  conflictsBetween,
  keptAsDetail,
  MERGE_FIELDS,
  uniqueDetails,
} from './conflicts';

/** Whose value wins each conflict. A field left out keeps the survivor's. */
export const mergePicks = z.partialRecord(z.enum(MERGE_FIELDS), z.enum(['survivor', 'other']));
export type MergePicks = z.infer<typeof mergePicks>;

/**
 * One profile with everything that either held. The caller sets `updatedAt` and, once the notes
 * have moved, `avgRating`.
 */
export function mergedPnm(survivor: Pnm, other: Pnm, picks: MergePicks = {}): Pnm {
  const conflicts = conflictsBetween(survivor, other);
  const taken = [
    ...MERGE_FIELDS.filter((field) => completes(field, survivor, other)),
    ...conflicts.map(({ field }) => field).filter((field) => picks[field] === 'other'),
  ];
  const losing = conflicts.flatMap(({ field, a, b }) =>
    keptAsDetail(field, taken.includes(field) ? a : b),
  );
  const ranked = survivor.aiRank === null ? other : survivor;
  return {
    ...survivor,
    ...Object.fromEntries(taken.map((field) => [field, other[field]])),
    interests: editList(survivor.interests, { add: other.interests }, interestKey),
    tags: editList(survivor.tags, { add: other.tags }, fold),
    details: uniqueDetails([...survivor.details, ...other.details, ...losing]),
    aiRank: ranked.aiRank,
    aiReason: ranked.aiReason,
    formerIds: editList(survivor.formerIds, { add: [other.id, ...other.formerIds] }),
    createdAt: other.createdAt < survivor.createdAt ? other.createdAt : survivor.createdAt,
  };
}

/** Where the choosing starts: a stage that nobody has moved gives way to one that somebody has. */
export const suggestedPicks = (survivor: Pnm, chapter: Chapter): MergePicks => ({
  stage: survivor.stage === firstStage(chapter.pnmStages) ? 'other' : 'survivor',
  bidStage: survivor.bidStage === firstStage(chapter.bidStages) ? 'other' : 'survivor',
});

const LIST_LIMITS = [
  ['details', MAX_DETAILS],
  ['interests', MAX_INTERESTS],
  ['tags', MAX_TAGS],
] as const;

/** Why a merged profile can't be kept: the form would refuse to save a list over its limit. */
export function overflowOf(merged: Pnm): string | null {
  const over = LIST_LIMITS.find(([list, limit]) => merged[list].length > limit);
  if (!over) return null;
  const [list, limit] = over;
  const { length } = merged[list];
  return `Together they have ${length} ${list} and a profile holds ${limit}. Remove ${length - limit} first`;
}
