import type { RushEvent } from '../events/schema';
import type { Note } from '../notes/schema';
import type { Couple, PublishedPlan } from '../pairing/schema';

export interface Encounters {
  notes: readonly Pick<Note, 'pnmId' | 'authorId'>[];
  events: readonly RushEvent[];
  pairingPlans: readonly PublishedPlan[];
}

export const coupleKey = ({ pnmId, memberId }: Couple): string => `${pnmId} ${memberId}`;

/**
 * The `coupleKey` of each active and PNM who have met: the active wrote a note on the PNM, or a
 * published plan paired them at an event that began before the given time.
 */
export function whoHasMet(
  { notes, events, pairingPlans }: Encounters,
  before: string,
): Set<string> {
  const earlier = new Set(events.filter(({ startAt }) => startAt < before).map(({ id }) => id));
  return new Set([
    ...notes.map(({ pnmId, authorId }) => coupleKey({ pnmId, memberId: authorId })),
    ...pairingPlans
      .filter(({ eventId }) => earlier.has(eventId))
      .flatMap(({ pairs }) => pairs.map(coupleKey)),
  ]);
}
