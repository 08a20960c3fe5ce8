import { commonGroundOf } from '../../matching/common-ground';
import { coupleKey } from '../../matching/met';
import type { Problem } from '../fit';
import type { Couple, DraftPair } from '../schema';

/** Of the PNMs with no settled pair in this rotation, those with the fewest in any. */
export function dueATurn({ plan }: Problem, rotation: number, settled: DraftPair[]): string[] {
  const pairsOf = (id: string) => settled.filter(({ pnmId }) => pnmId === id);
  const waiting = plan.pnmIds.filter((id) =>
    pairsOf(id).every((pair) => pair.rotation !== rotation),
  );
  const fewest = Math.min(...waiting.map((id) => pairsOf(id).length));
  return waiting.filter((id) => pairsOf(id).length === fewest);
}

/** The goals in order, each the higher the better. */
export function merit(
  { plan, pnms, members, met }: Problem,
  couples: Couple[],
  due: string[],
): number[] {
  const grounds = couples.flatMap(({ pnmId, memberId }) => {
    const pnm = pnms.find(({ id }) => id === pnmId);
    const member = members.find(({ id }) => id === memberId);
    return pnm && member ? [commonGroundOf(pnm, member)] : [];
  });
  const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  const loads = members.map(({ id }) => couples.filter(({ memberId }) => memberId === id).length);
  const links = grounds.flatMap(({ related, hometown, major }) => [related[0], hometown, major]);
  const wantsFamiliar = plan.settings.faces === 'familiar';
  const faces = couples.filter((couple) => met.has(coupleKey(couple)) === wantsFamiliar);
  const turns = couples.filter(({ pnmId }) => due.includes(pnmId));
  return [
    couples.length,
    -total(loads.map((load) => load ** 2)),
    grounds.filter(({ shared }) => shared.length > 0).length,
    Math.round(total(grounds.map(({ score }) => score)) * 1e6),
    turns.length * 8 + links.filter(Boolean).length * 2 + faces.length,
  ];
}

/** Every way to fill a rotation, given the pairs that are settled in any rotation. */
export function everyRotation(
  { plan, dontPairs }: Problem,
  rotation: number,
  settled: DraftPair[],
): Couple[][] {
  const taken = new Set([...dontPairs, ...settled].map(coupleKey));
  const fixed: Couple[] = settled.filter((pair) => pair.rotation === rotation);
  return plan.pnmIds
    .filter((pnmId) => !fixed.some((pair) => pair.pnmId === pnmId))
    .reduce(
      (ways, pnmId) =>
        ways.flatMap((way) => [
          way,
          ...plan.memberIds
            .filter((memberId) => !taken.has(coupleKey({ pnmId, memberId })))
            .filter((id) => way.filter(({ memberId }) => memberId === id).length < plan.limit)
            .map((memberId) => [...way, { pnmId, memberId }]),
        ]),
      [fixed],
    );
}

export const highest = (merits: number[][]): number[] =>
  merits.reduce((best, next) => {
    const lead = next.map((value, tier) => value - (best[tier] ?? 0)).find(Boolean) ?? 0;
    return lead > 0 ? next : best;
  });
