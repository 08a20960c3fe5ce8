import * as z from 'zod';
import { line, ref, refs } from '../common/fields';

export const MAX_RANKED = 500;
export const RANKING_TIMEOUT_MS = 60_000;
export const RANKING_UNAVAILABLE = 'Ranking unavailable, try again';
export const TOO_MANY_TO_RANK = `AI sort takes at most ${MAX_RANKED} PNMs at a time. Select some in the PNM list`;

const WEIGHT_MESSAGE = 'A weight is a number from 0 to 1,000';
const weight = z.number(WEIGHT_MESSAGE).min(0, WEIGHT_MESSAGE).max(1000, WEIGHT_MESSAGE).default(0);

/** Only their proportions matter. */
const weights = z
  .object({ rating: weight, attendance: weight, gpa: weight, interestMatch: weight })
  .refine((given) => Object.values(given).some(Boolean), 'Give at least one criterion some weight');
export type Weights = z.output<typeof weights>;
export type Criterion = keyof Weights;

export const rankingRequest = z.object({
  weights,
  pnmIds: refs.refine(({ length }) => length <= MAX_RANKED, TOO_MANY_TO_RANK).optional(),
});

export const placing = z.object({
  pnmId: ref,
  rank: z.int().min(1).max(MAX_RANKED),
  reason: line('A reason', 300),
});
export type Placing = z.output<typeof placing>;

export const summary = z.object({ text: z.string(), madeBy: z.enum(['built-in', 'model']) });
