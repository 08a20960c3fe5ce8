import * as z from 'zod';
import { instant, ownId, ref, refs } from '../common/fields';
import { collection, onlyFor } from '../sync/collection';

export const CHOICES = ['yes', 'no', 'abstain'] as const;
const MAX_VOTE_PNMS = 500;
export const DEFAULT_PASS_PERCENT = 66;

const purpose = z.enum(['cut', 'select'], 'Purpose must be cut or select');
const choice = z.enum(CHOICES, 'Choose yes, no or abstain');
const byPnm = <Value extends z.ZodType>(value: Value) => z.record(z.string(), value);

const tally = z.object({ yes: z.number(), no: z.number(), abstain: z.number() });
export type Tally = z.infer<typeof tally>;

const outcome = z.enum(['pass', 'fail', 'no quorum']);
export type Outcome = z.infer<typeof outcome>;

export const vote = z.object({
  id: z.string(),
  chapterId: z.string(),
  pnmIds: z.array(z.string()),
  purpose,
  status: z.enum(['open', 'closed']),
  passPercent: z.number(),
  quorum: z.number(),
  liveResults: z.boolean(),
  openedBy: z.string(),
  openedAt: z.string(),
  closesAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  stagesAtOpening: byPnm(z.string()),
  /** How many members have voted on each PNM, abstentions included. */
  turnout: byPnm(z.number()),
  /** Null until the close, unless results are live. */
  tallies: byPnm(tally).nullable(),
  /** Empty until the close. */
  outcome: byPnm(outcome),
});
export type Vote = z.infer<typeof vote>;

export const ballot = z.object({
  id: z.string(),
  voteId: z.string(),
  pnmId: z.string(),
  memberId: z.string(),
  choice,
  castAt: z.string(),
});
export type Choice = z.infer<typeof ballot>['choice'];

export const voteCollections = {
  votes: collection('vote', vote),
  ballots: collection('ballot', ballot, ({ memberId }) => onlyFor(memberId)),
};

const QUORUM_MESSAGE = 'Quorum must be a whole number from 1 to 10,000';
const PERCENT_MESSAGE = 'The share needed to pass must be a whole number from 1 to 100';

export const newVote = z.object({
  id: ownId,
  pnmIds: refs.refine(
    ({ length }) => length >= 1 && length <= MAX_VOTE_PNMS,
    `Vote on 1 to ${MAX_VOTE_PNMS} PNMs at a time`,
  ),
  purpose,
  quorum: z.int(QUORUM_MESSAGE).min(1, QUORUM_MESSAGE).max(10_000, QUORUM_MESSAGE),
  passPercent: z
    .int(PERCENT_MESSAGE)
    .min(1, PERCENT_MESSAGE)
    .max(100, PERCENT_MESSAGE)
    .default(DEFAULT_PASS_PERCENT),
  liveResults: z.boolean().default(false),
  closesAt: instant('The closing time').nullable().default(null),
});

export const newBallot = z.object({ pnmId: ref, choice });
