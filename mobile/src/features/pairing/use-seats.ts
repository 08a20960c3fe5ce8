import { inNameOrder } from '@chapter/domain/attendance/door';
import { explainPairs, unpairedIn, type Explained } from '@chapter/domain/pairing/review';
import type { DraftPair } from '@chapter/domain/pairing/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import type { Desk } from './use-plan';

/** One PNM in one rotation: their pair and its reason, or why they have none. */
export interface Seat {
  rotation: number;
  pnm: Pnm;
  reason: string;
  pair?: Explained<DraftPair>;
}

export function useSeats(desk: Desk, rotation: number): Seat[] {
  return useMemo(() => {
    const { draft, dontPairs } = desk;
    const pnms = new Map(desk.pnms.map((pnm) => [pnm.id, pnm]));
    const unpaired = unpairedIn(draft, dontPairs).flatMap((left) => {
      const pnm = pnms.get(left.pnmId);
      return pnm && left.rotation === rotation ? [{ ...left, pnm }] : [];
    });
    const pairs = explainPairs(
      draft.pairs.filter((pair) => pair.rotation === rotation),
      desk,
    );
    // By the PNM, whose name leads the row, so that a swap moves no row.
    const pairOf = new Map(pairs.map((pair) => [pair.pnmId, pair]));
    const paired = inNameOrder(desk.pnms).flatMap((pnm) => {
      const pair = pairOf.get(pnm.id);
      return pair ? [{ rotation, pnm, reason: pair.reason, pair }] : [];
    });
    return [...unpaired, ...paired];
  }, [desk, rotation]);
}
