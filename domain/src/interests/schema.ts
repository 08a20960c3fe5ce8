import * as z from 'zod';
import { requiredLine, text } from '../common/fields';

export const MAX_INTERESTS = 50;
export const MAX_INTEREST_LENGTH = 40;
export const MAX_MERGES = 500;

/** Interests as typed. Each entry may be a list or a sentence; the reader makes them canonical. */
export const typedInterests = z
  .array(text('An interest', 1000), 'Interests must be a list')
  .max(MAX_INTERESTS, `List at most ${MAX_INTERESTS} interests`);

/** `interests` replaces the whole list; the other two change it. */
export const interestEdits = {
  interests: typedInterests,
  addInterests: typedInterests,
  removeInterests: typedInterests,
};

/** An exec's ruling that one interest is read as another in this chapter. */
export const interestMerge = z.object({ from: z.string(), to: z.string() });
export type InterestMerge = z.infer<typeof interestMerge>;

/** A merge or a rename as an exec types it. */
export const typedMerge = z.object({
  from: requiredLine('The interest', MAX_INTEREST_LENGTH),
  to: requiredLine('The new name', MAX_INTEREST_LENGTH),
});
