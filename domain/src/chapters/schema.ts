import * as z from 'zod';
import { requiredLine } from '../common/fields';
import { interestMerge } from '../interests/schema';
import { collection } from '../sync/collection';

const ORG_TYPES = ['fraternity', 'sorority'] as const;

export const chapter = z.object({
  id: z.string(),
  name: z.string(),
  orgType: z.enum(ORG_TYPES),
  school: z.string(),
  term: z.string(),
  inviteCode: z.string(),
  pnmStages: z.array(z.string()),
  bidStages: z.array(z.string()),
  /** The bid stages that the dashboard counts, whatever they have been renamed to. */
  offeredStage: z.string(),
  acceptedStage: z.string(),
  interestMerges: z.array(interestMerge),
  createdAt: z.string(),
});
export type Chapter = z.infer<typeof chapter>;

export const chapterCollections = { chapters: collection('chapter', chapter) };

export const chapterFields = z.object({
  name: requiredLine('Chapter name', 100),
  orgType: z.enum(ORG_TYPES, 'Choose fraternity or sorority'),
  school: requiredLine('School', 100),
  term: requiredLine('Term', 40),
});
