import { groupBy } from '../common/lists';
import type { Rating } from './candidates';

/** Each estimate starts as if it had this many average ratings, so that few ratings move it little. */
const PRIOR_RATINGS = 2;
const ROUNDS = 10;

export interface FairRating {
  stars: number;
  raters: number;
}

export const mean = (values: readonly number[], extraZeros = 0): number =>
  values.reduce((sum, value) => sum + value, 0) / (values.length + extraZeros);

/** One member has one say on a PNM, however many notes they write. */
const onePerRater = (ratings: readonly Rating[]): Rating[] =>
  [...groupBy(ratings, ({ raterId, pnmId }) => `${raterId} ${pnmId}`).values()].flatMap((own) =>
    own[0] ? { ...own[0], stars: mean(own.map(({ stars }) => stars)) } : [],
  );

/**
 * Explains each rating as the chapter's mean, plus the PNM's standing, plus the rater's generosity,
 * estimating the last two in turn. Unrated PNMs are left out.
 */
export function fairRatings(given: readonly Rating[]): Map<string, FairRating> {
  const ratings = onePerRater(given);
  const overall = mean(ratings.map(({ stars }) => stars));
  const [byPnm, byRater] = [
    groupBy(ratings, ({ pnmId }) => pnmId),
    groupBy(ratings, ({ raterId }) => raterId),
  ];

  const offsets = (
    groups: Map<string, Rating[]>,
    explained: (rating: Rating) => number | undefined,
  ) =>
    new Map(
      [...groups].map(([id, own]) => [
        id,
        mean(
          own.map((rating) => rating.stars - overall - (explained(rating) ?? 0)),
          PRIOR_RATINGS,
        ),
      ]),
    );

  let standing = new Map<string, number>();
  for (let round = 0; round < ROUNDS; round++) {
    const generosity = offsets(byRater, ({ pnmId }) => standing.get(pnmId));
    standing = offsets(byPnm, ({ raterId }) => generosity.get(raterId));
  }
  return new Map(
    [...byPnm].map(([id, own]) => [
      id,
      { stars: Math.min(5, Math.max(1, overall + (standing.get(id) ?? 0))), raters: own.length },
    ]),
  );
}
