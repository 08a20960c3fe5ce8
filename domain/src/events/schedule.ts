import { compareText } from '../common/lists';
import type { RushEvent } from './schema';

export type EventPhase = 'upcoming' | 'on' | 'over';

export const phaseOf = ({ startAt, endAt }: RushEvent, now: string): EventPhase =>
  now < startAt ? 'upcoming' : now < endAt ? 'on' : 'over';

export const byStart = (a: RushEvent, b: RushEvent): number =>
  compareText(a.startAt, b.startAt) || compareText(a.title, b.title);

export type EventView = 'upcoming' | 'mine' | 'past';

interface Viewer {
  now: string;
  memberId: string;
  /** The events that they said they are going to. */
  goingTo: ReadonlySet<string>;
}

/** Nearest to now first. "Mine" is what is still to come that the viewer hosts or is going to. */
export function eventsIn(view: EventView, events: readonly RushEvent[], viewer: Viewer) {
  const isOver = (event: RushEvent) => phaseOf(event, viewer.now) === 'over';
  if (view === 'past') return events.filter(isOver).sort((a, b) => byStart(b, a));
  const isMine = ({ id, hostIds }: RushEvent) =>
    hostIds.includes(viewer.memberId) || viewer.goingTo.has(id);
  return events
    .filter((event) => !isOver(event) && (view === 'upcoming' || isMine(event)))
    .sort(byStart);
}

/** How many people there is no room for. It only ever warns. */
export const overCapacity = ({ capacity }: Pick<RushEvent, 'capacity'>, people: number): number =>
  capacity === null ? 0 : Math.max(0, people - capacity);
