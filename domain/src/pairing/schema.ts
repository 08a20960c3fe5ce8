import * as z from 'zod';
import { ownId, ref, refs, requiredLine } from '../common/fields';
import { collection, EXECS, execsAnd } from '../sync/collection';
import { MAX_PLAN_PNMS, MAX_ROTATIONS } from './limits';

const couple = z.object({ pnmId: z.string(), memberId: z.string() });
export type Couple = z.infer<typeof couple>;

/** Rotations count from 1. */
const pair = couple.extend({ rotation: z.number() });
export type Pair = z.infer<typeof pair>;

const draftPair = pair.extend({ locked: z.boolean() });
export type DraftPair = z.infer<typeof draftPair>;

const FACES = ['new', 'familiar'] as const;

const planSettings = z.object({
  rotations: z.number(),
  /** Null leaves it to the numbers: PNMs ÷ actives, rounded up. */
  maxPerActive: z.number().nullable(),
  faces: z.enum(FACES),
  useTeams: z.boolean(),
});
export type PlanSettings = z.infer<typeof planSettings>;

const plan = z.object({
  settings: planSettings,
  /** The most PNMs that an active has in a rotation, whether chosen or worked out. */
  limit: z.number(),
  memberIds: z.array(z.string()),
  pnmIds: z.array(z.string()),
  /** Members and PNMs taken out of the plan, who must not be offered again as walk-ins. */
  absentIds: z.array(z.string()),
  pairs: z.array(draftPair),
});
export type Plan = z.infer<typeof plan>;

/** The plan that execs work on. It has its event's id. */
const pairingDraft = plan.extend({
  id: z.string(),
  eventId: z.string(),
  /** Rises with each change, so that a plan solved from an older draft is never saved. */
  revision: z.number(),
  canUndo: z.boolean(),
});
export type PairingDraft = z.infer<typeof pairingDraft>;

/** A draft with each pair's reason, and each unpaired PNM's. */
export const reviewedDraft = pairingDraft.extend({
  pairs: z.array(
    draftPair.extend({ score: z.number(), shared: z.array(z.string()), reason: z.string() }),
  ),
  unpaired: z.array(z.object({ rotation: z.number(), pnmId: z.string(), reason: z.string() })),
});
export type ReviewedDraft = z.infer<typeof reviewedDraft>;

/** What the chapter sees: pairs alone, since a reason could give away a "don't pair". */
export const publishedPlan = z.object({
  id: z.string(),
  eventId: z.string(),
  rotations: z.number(),
  pairs: z.array(pair),
  publishedBy: z.string(),
  publishedAt: z.string(),
});
export type PublishedPlan = z.infer<typeof publishedPlan>;

export const dontPair = couple.extend({ id: z.string(), authorId: z.string() });
export type DontPair = z.infer<typeof dontPair>;

/** Actives who pass PNMs among themselves, in the order of `memberIds`. */
export const bumpTeam = z.object({
  id: z.string(),
  name: z.string(),
  memberIds: z.array(z.string()),
});
export type BumpTeam = z.infer<typeof bumpTeam>;

export const pairingCollections = {
  pairingDrafts: collection('pairing plan', pairingDraft, () => EXECS),
  pairingPlans: collection('pairing plan', publishedPlan),
  dontPairs: collection('"don\'t pair"', dontPair, ({ authorId }) => execsAnd(authorId)),
  bumpTeams: collection('bump team', bumpTeam),
};

const wholeNumber = (label: string, max: number) => {
  const message = `${label} must be a whole number from 1 to ${max}`;
  return z.int(message).min(1, message).max(max, message);
};

const rotation = wholeNumber('The rotation', MAX_ROTATIONS);

export const planRequest = z
  .object({
    rotations: wholeNumber('Rotations', MAX_ROTATIONS),
    maxPerActive: wholeNumber('PNMs per active', MAX_PLAN_PNMS).nullable(),
    faces: z.enum(FACES, 'Faces must be new or familiar'),
    useTeams: z.boolean(),
    memberIds: refs,
    pnmIds: refs,
  })
  .partial();
export type PlanRequest = z.output<typeof planRequest>;

/** Members and PNMs alike. With neither list, only the gaps are filled. */
export const peopleChange = z.object({ arrivedIds: refs, absentIds: refs }).partial();
export type PeopleChange = z.output<typeof peopleChange>;

export const pairLock = z.object({ rotation, pnmId: ref, memberId: ref, locked: z.boolean() });

/** Gives the PNM to the active, in exchange for `forPnmId` where one is named. */
export const pairSwap = z.object({ rotation, pnmId: ref, memberId: ref, forPnmId: ref.optional() });
export type PairSwap = z.output<typeof pairSwap>;

export const newDontPair = z.object({ id: ownId, pnmId: ref, memberId: ref.optional() });

export const teamFields = z.object({
  name: requiredLine('Team name', 40),
  memberIds: refs.refine((ids) => ids.length >= 2, 'Choose at least two members'),
});
