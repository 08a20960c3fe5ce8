import { munkres } from 'munkres';
import type { Couple } from './schema';

/** Whole numbers from 0 up, the most important first. Each is summed over the pairs. */
export type Worth = readonly number[];

export interface Assignment {
  pnmIds: readonly string[];
  memberIds: readonly string[];
  limit: number;
  /** How many PNMs the member has already. */
  loadOf(memberId: string): number;
  /** Null where the two may not be paired. */
  worthOf(pnmId: string, memberId: string): Worth | null;
}

/** Room for a member's `load`-th PNM. */
interface Place {
  member: number;
  load: number;
}

const FORBIDDEN = -1;

/**
 * Folds each worth into one number that orders plans as the tiers do. Any better plan is reached
 * by exchanges that pass each member once, so a tier need only outweigh `reach` pairs below it.
 * Plans within the size limits stay under 2^53, where these sums are exact.
 */
function foldTiers(worths: (Worth | null)[][], reach: number) {
  const highest: number[] = [];
  for (const row of worths) {
    for (const worth of row) {
      worth?.forEach((value, tier) => (highest[tier] = Math.max(highest[tier] ?? 0, value)));
    }
  }
  const units: number[] = [];
  let most = 0;
  for (let tier = highest.length - 1; tier >= 0; tier -= 1) {
    const unit = reach * most + 1;
    units[tier] = unit;
    most += unit * (highest[tier] ?? 0);
  }
  const fold = (worth: Worth | null) =>
    worth?.reduce((sum, value, tier) => sum + value * (units[tier] ?? 0), 0) ?? FORBIDDEN;
  return { values: worths.map((row) => Float64Array.from(row, fold)), loadUnit: reach * most + 1 };
}

/**
 * An empty place costs more than any worth, and the more the lighter its load, so the cheapest
 * matching has the most pairs and then the most even loads. munkres returns pairs costed at
 * Infinity, so a forbidden pair costs what an empty place does, and is dropped afterwards.
 */
function fillPlaces(values: Float64Array[], places: Place[], loadUnit: number) {
  const top = places.reduce((most, { load }) => Math.max(most, load), 0) + 1;
  const ifEmpty = Float64Array.from(places, ({ load }) => (top - load) * loadUnit);
  const costs = values.map((row) =>
    ifEmpty.map((penalty, column) => {
      const value = row[places[column]?.member ?? -1] ?? FORBIDDEN;
      return value === FORBIDDEN ? penalty : -value;
    }),
  );
  // Filler rows take the empty places. A square matrix, fillers first, is solved much faster.
  const fillers = Array.from({ length: places.length - costs.length }, () => ifEmpty);
  return munkres([...fillers, ...costs]).flatMap(([row, column]) => {
    const pnm = row - fillers.length;
    const place = places[column];
    const allowed = place && (values[pnm]?.[place.member] ?? FORBIDDEN) !== FORBIDDEN;
    return allowed ? [{ pnm, ...place }] : [];
  });
}

/** The most pairs, then the most even loads, then the most worth, tier by tier. */
export function assign({ memberIds, limit, loadOf, worthOf, ...task }: Assignment): Couple[] {
  const rows = task.pnmIds
    .map((pnmId) => ({ pnmId, worths: memberIds.map((memberId) => worthOf(pnmId, memberId)) }))
    .filter(({ worths }) => worths.some(Boolean));
  if (rows.length === 0) return [];
  const { values, loadUnit } = foldTiers(
    rows.map(({ worths }) => worths),
    Math.min(rows.length, memberIds.length),
  );

  const loads = memberIds.map(loadOf);
  const evenLoad = Math.ceil(loads.reduce((sum, load) => sum + load, rows.length) / loads.length);
  const offers = loads.map((from) => ({ from, upTo: Math.max(from, Math.min(limit, evenLoad)) }));
  for (;;) {
    const places = offers.flatMap(({ from, upTo }, member) =>
      Array.from({ length: upTo - from }, (_, index) => ({ member, load: from + index + 1 })),
    );
    const taken = fillPlaces(values, places, loadUnit);

    // Only the places that even loads need were offered. More can help only a member who is full,
    // and only up to the heaviest load in use, or the limit while someone is left over.
    const ceiling = taken.length < rows.length ? limit : Math.max(...taken.map(({ load }) => load));
    const full = new Set(offers.filter(({ from, upTo }) => from === upTo));
    for (const { member, load } of taken) {
      const offer = offers[member];
      if (offer?.upTo === load) full.add(offer);
    }
    const cramped = [...full].filter(({ upTo }) => upTo < ceiling);
    if (cramped.length === 0) {
      return taken.flatMap(({ pnm, member }) => {
        const [pnmId, memberId] = [rows[pnm]?.pnmId, memberIds[member]];
        return pnmId && memberId ? [{ pnmId, memberId }] : [];
      });
    }
    for (const offer of cramped) offer.upTo = Math.min(ceiling, offer.upTo * 2);
  }
}
