import { otherLinks } from '../matching/common-ground';
import { coupleKey } from '../matching/met';
import { jaccard, sharedKeys } from '../matching/score';
import { traitsOf, type Person } from '../matching/traits';
import type { Couple, Plan } from './schema';

/** All that solving needs, as plain data that can be sent to a worker. */
export interface Problem {
  plan: Plan;
  pnms: readonly Person[];
  members: readonly Person[];
  dontPairs: readonly Couple[];
  /** Each bump team's member ids, in bump order. */
  teams: readonly (readonly string[])[];
  /** The `coupleKey` of those who have met before. */
  met: ReadonlySet<string>;
}

/** Divisible by 1 to 16, so everyday scores are exact and the rest within a millionth. */
const WHOLE_SCORE = 720_720;

export type Fit = readonly [sharesAnInterest: number, score: number, tieBreak: number];
export type FitOf = (pnmId: string, memberId: string) => Fit;

/** More than any tie-break of `fitsIn`: three other links, each counting double, and the faces. */
export const TURN_IS_DUE = 8;

const NO_FIT: Fit = [0, 0, 0];

/** How well each PNM and each active suit each other, worked out once for all rotations. */
export function fitsIn({ plan, pnms, members, met }: Problem): FitOf {
  const wantsFamiliar = plan.settings.faces === 'familiar';
  const columns = new Map(members.map(({ id }, column) => [id, column]));
  const fitsOf = (pnm: Person) => {
    const mine = traitsOf(pnm);
    return members.map((member): Fit => {
      const theirs = traitsOf(member);
      const count = sharedKeys(mine, theirs).length;
      const familiar = met.size > 0 && met.has(coupleKey({ pnmId: pnm.id, memberId: member.id }));
      return [
        Math.min(count, 1),
        Math.round(jaccard(count, mine, theirs) * WHOLE_SCORE),
        otherLinks(mine, theirs) * 2 + Number(familiar === wantsFamiliar),
      ];
    });
  };
  const rows = new Map(pnms.map((pnm) => [pnm.id, fitsOf(pnm)]));
  return (pnmId, memberId) => rows.get(pnmId)?.[columns.get(memberId) ?? -1] ?? NO_FIT;
}
