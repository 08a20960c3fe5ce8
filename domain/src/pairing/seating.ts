import type { Couple, DraftPair, Pair } from './schema';

function entry<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

/** The pairs made so far, and the hard rules that any further pair has to keep. */
export class Seating {
  readonly limit: number;
  private readonly barred = new Map<string, Set<string>>();
  private readonly partners = new Map<string, Set<string>>();
  private readonly byPnm = new Map<number, Map<string, DraftPair>>();
  private readonly byMember = new Map<number, Map<string, Set<DraftPair>>>();

  /** Takes those of `pairs` that keep the rules, locked ones first. */
  constructor(
    { limit, pairs }: { limit: number; pairs: readonly DraftPair[] },
    dontPairs: readonly Couple[],
  ) {
    this.limit = limit;
    for (const { pnmId, memberId } of dontPairs) {
      entry(this.barred, pnmId, () => new Set()).add(memberId);
    }
    for (const pair of pairs) if (pair.locked) this.offer(pair);
    for (const pair of pairs) if (!pair.locked) this.offer(pair);
  }

  isBarred(pnmId: string, memberId: string): boolean {
    return this.barred.get(pnmId)?.has(memberId) ?? false;
  }

  arePaired(pnmId: string, memberId: string): boolean {
    return this.partners.get(pnmId)?.has(memberId) ?? false;
  }

  turnsOf(pnmId: string): number {
    return this.partners.get(pnmId)?.size ?? 0;
  }

  mayMeet(pnmId: string, memberId: string): boolean {
    return !this.isBarred(pnmId, memberId) && !this.arePaired(pnmId, memberId);
  }

  pairOf(rotation: number, pnmId: string): DraftPair | undefined {
    return this.byPnm.get(rotation)?.get(pnmId);
  }

  pairsWith(rotation: number, memberId: string): Set<DraftPair> {
    const members = entry(this.byMember, rotation, () => new Map<string, Set<DraftPair>>());
    return entry(members, memberId, () => new Set());
  }

  hasRoom(rotation: number, memberId: string): boolean {
    return this.pairsWith(rotation, memberId).size < this.limit;
  }

  /** Adds the pair unless it would break a rule. */
  offer({ rotation, pnmId, memberId, locked = false }: Pair & { locked?: boolean }): void {
    if (this.pairOf(rotation, pnmId)) return;
    if (!this.mayMeet(pnmId, memberId) || !this.hasRoom(rotation, memberId)) return;
    const pair = { rotation, pnmId, memberId, locked };
    entry(this.byPnm, rotation, () => new Map()).set(pnmId, pair);
    entry(this.partners, pnmId, () => new Set()).add(memberId);
    this.pairsWith(rotation, memberId).add(pair);
  }

  remove(pair: DraftPair): void {
    this.byPnm.get(pair.rotation)?.delete(pair.pnmId);
    this.partners.get(pair.pnmId)?.delete(pair.memberId);
    this.pairsWith(pair.rotation, pair.memberId).delete(pair);
  }

  pairs(): DraftPair[] {
    return [...this.byPnm].sort(([a], [b]) => a - b).flatMap(([, pairs]) => [...pairs.values()]);
  }
}

export const rotationsUpTo = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index + 1);
