import type { Attendance } from '../attendance/schema';
import { isCut } from '../chapters/stages';
import type { Rsvp, RushEvent } from '../events/schema';
import { isCurrent, type Member } from '../members/schema';
import type { Pnm } from '../pnms/schema';
import { cachedPerObject, traitsOf, type Person } from './traits';

/** Pass the same arrays from call to call: what is worked out from them is kept. */
export interface People {
  members: readonly Member[];
  pnms: readonly Pnm[];
}

const currentMembers = cachedPerObject((members: readonly Member[]) => members.filter(isCurrent));
const uncutPnms = cachedPerObject((pnms: readonly Pnm[]) => pnms.filter((pnm) => !isCut(pnm)));

/** Every current member, whatever the role, and every PNM who is not cut. */
export const inPlay = ({ members, pnms }: People): People => ({
  members: currentMembers(members),
  pnms: uncutPnms(pnms),
});

export interface EventPeople extends People {
  /** Nobody is going or hosting yet, so `members` is the whole chapter. */
  allMembers: boolean;
  /** Nobody is expected or checked in yet, so `pnms` is every PNM. */
  allPnms: boolean;
}

export interface EventLists {
  rsvps: readonly Rsvp[];
  attendance: readonly Attendance[];
}

/** Members who are going or hosting, and PNMs who are expected or checked in. */
export function peopleAt(event: RushEvent, chapter: People & EventLists): EventPeople {
  const { members, pnms } = inPlay(chapter);
  const here = ({ eventId }: { eventId: string }) => eventId === event.id;
  const replies = new Map(chapter.rsvps.filter(here).map((rsvp) => [rsvp.memberId, rsvp.going]));
  const hostIds = new Set(event.hostIds);
  const pnmIds = new Set([
    ...event.expectedPnmIds,
    ...chapter.attendance.filter(here).map(({ pnmId }) => pnmId),
  ]);
  const going = members.filter(({ id }) => hostIds.has(id) || replies.get(id));
  const listed = pnms.filter(({ id }) => pnmIds.has(id));
  return {
    members: going.length > 0 ? going : members.filter(({ id }) => replies.get(id) !== false),
    pnms: listed.length > 0 ? listed : pnms,
    allMembers: going.length === 0,
    allPnms: listed.length === 0,
  };
}

type Holders<Holder> = ReadonlyMap<string, readonly Holder[]>;

const indexOf = cachedPerObject((people: readonly Person[]): Holders<Person> => {
  const holders = new Map<string, Person[]>();
  for (const person of people) {
    for (const key of traitsOf(person).interests.keys()) {
      const others = holders.get(key);
      if (others) others.push(person);
      else holders.set(key, [person]);
    }
  }
  return holders;
});

/** Who among these people has each interest, by its key. */
export const holdersAmong = <Holder extends Person>(people: readonly Holder[]) =>
  indexOf(people) as Holders<Holder>;

/** How many interests the person shares with each of those who share any. */
export function sharedCounts<Other extends Person>(
  person: Person,
  others: readonly Other[],
): Map<Other, number> {
  const holders = holdersAmong(others);
  const counts = new Map<Other, number>();
  for (const key of traitsOf(person).interests.keys()) {
    for (const other of holders.get(key) ?? []) counts.set(other, (counts.get(other) ?? 0) + 1);
  }
  return counts;
}
