import * as z from 'zod';
import { ownId, ref, refs, requiredLine } from '../common/fields';
import { interestEdits, typedInterests } from '../interests/schema';
import { collection } from '../sync/collection';
import {
  details,
  email,
  firstName,
  gpa,
  gradYear,
  hometown,
  lastName,
  major,
  phone,
  pnmNumber,
  tags,
} from './fields';

export const pnm = z.object({
  id: z.string(),
  chapterId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  hometown: z.string().nullable(),
  major: z.string().nullable(),
  gradYear: z.number().nullable(),
  gpa: z.number().nullable(),
  interests: z.array(z.string()),
  tags: z.array(z.string()),
  details: z.array(z.object({ label: z.string(), value: z.string() })),
  pnmNumber: z.string().nullable(),
  pointPersonId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  stage: z.string(),
  bidStage: z.string(),
  avgRating: z.number().nullable(),
  aiRank: z.number().nullable(),
  aiReason: z.string().nullable(),
  source: z.enum(['manual', 'form']),
  /** The ids of profiles merged into this one. Writes to them land here. */
  formerIds: z.array(z.string()),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Pnm = z.infer<typeof pnm>;
export type Detail = Pnm['details'][number];

const stageChange = z.object({
  id: z.string(),
  pnmId: z.string(),
  fromStage: z.string(),
  toStage: z.string(),
  /** Null when a vote's timer moved the PNM. */
  byMemberId: z.string().nullable(),
  at: z.string(),
});
export type StageChange = z.infer<typeof stageChange>;

export const pnmCollections = {
  pnms: collection('PNM', pnm),
  stageChanges: collection('stage change', stageChange),
};

const stage = requiredLine('Stage', 40);

const profile = z.object({
  firstName,
  lastName,
  phone,
  email,
  hometown,
  major,
  gradYear,
  gpa,
  pnmNumber,
  interests: typedInterests,
  tags,
  details,
  pointPersonId: ref.nullable(),
  stage,
});

export const newPnm = profile.partial().extend({ id: ownId, firstName, lastName });
export type NewPnm = z.output<typeof newPnm>;

export const pnmEdit = profile
  .extend({ ...interestEdits, addTags: tags, removeTags: tags })
  .partial();
export type PnmEdit = z.output<typeof pnmEdit>;

export const bulkPnmEdit = pnmEdit
  .pick({ stage: true, pointPersonId: true, addTags: true, removeTags: true })
  .extend({ pnmIds: refs });

export const fullName = (person: Pick<Pnm, 'firstName' | 'lastName'>): string =>
  `${person.firstName} ${person.lastName}`;
