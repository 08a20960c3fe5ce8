import { groupBy } from '../common/lists';
import type { RatingsByPnm } from './candidates';

/** Each estimate starts as if it had this many average ratings, so that few ratings move it little. */
const PRIOR_RATINGS = 2;
const ROUNDS = 10;

export interface FairRating {
  stars: number;
  raters: number;
}

export const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** A PNM or a rater: how far they stand from the chapter's mean, and the other side of each say. */
interface Party {
  offset: number;
  totalStars: number;
  others: Party[];
}

const newParty = (): Party => ({ offset: 0, totalStars: 0, others: [] });

/** One member has one say on a PNM, however many notes they write. */
function partiesTo(ratings: RatingsByPnm) {
  const pnms = new Map<string, Party>();
  const raters = new Map<string, Party>();
  let [says, totalStars] = [0, 0];
  for (const [pnmId, received] of ratings) {
    const pnm = newParty();
    pnms.set(pnmId, pnm);
    for (const [raterId, own] of groupBy(received, ({ raterId }) => raterId)) {
      const rater = raters.get(raterId) ?? newParty();
      raters.set(raterId, rater);
      const stars = mean(own.map(({ stars }) => stars));
      pnm.others.push(rater);
      rater.others.push(pnm);
      pnm.totalStars += stars;
      rater.totalStars += stars;
      totalStars += stars;
      says += 1;
    }
  }
  return { pnms, raters, overall: totalStars / says };
}

/**
 * Explains each rating as the chapter's mean, plus the PNM's standing, plus the rater's generosity,
 * estimating the last two in turn. Unrated PNMs are left out.
 */
export function fairRatings(ratings: RatingsByPnm): Map<string, FairRating> {
  const { pnms, raters, overall } = partiesTo(ratings);
  const inTurn = [...raters.values(), ...pnms.values()];
  for (let round = 0; round < ROUNDS; round++) {
    for (const party of inTurn) {
      const explained = party.others.reduce((sum, { offset }) => sum + overall + offset, 0);
      party.offset = (party.totalStars - explained) / (party.others.length + PRIOR_RATINGS);
    }
  }
  return new Map(
    Array.from(pnms, ([id, { offset, others }]) => [
      id,
      { stars: Math.min(5, Math.max(1, overall + offset)), raters: others.length },
    ]),
  );
}
