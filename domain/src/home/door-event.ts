import { byStart, phaseOf } from '../events/schedule';
import { overlaps, type Period, type RushEvent } from '../events/schema';

/**
 * The event whose door someone would be at: of those under way the one that began last, or else
 * today's next.
 */
export function doorEvent(
  events: readonly RushEvent[],
  now: string,
  today: Period,
): RushEvent | undefined {
  const left = events
    .filter((event) => overlaps(event, today) && phaseOf(event, now) !== 'over')
    .sort(byStart);
  return left.filter((event) => phaseOf(event, now) === 'on').at(-1) ?? left[0];
}
