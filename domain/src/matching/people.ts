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

/** The places in the list of those who have each interest, by its key. */
const placesAmong = cachedPerObject((people: readonly Person[]) => {
  const places = new Map<string, number[]>();
  people.forEach((person, place) => {
    for (const key of traitsOf(person).interests.keys()) {
      const others = places.get(key);
      if (others) others.push(place);
      else places.set(key, [place]);
    }
  });
  return places;
});

const holdersOf = cachedPerObject(
  (people: readonly Person[]): ReadonlyMap<string, readonly unknown[]> =>
    new Map(
      Array.from(placesAmong(people), ([key, places]) => [key, places.map((at) => people[at])]),
    ),
);

/** Who among these people has each interest, by its key. */
export const holdersAmong = <Holder extends Person>(people: readonly Holder[]) =>
  holdersOf(people) as ReadonlyMap<string, readonly Holder[]>;

const interestCounts = cachedPerObject((people: readonly Person[]) =>
  Uint16Array.from(people, (person) => traitsOf(person).interests.size),
);

/** Visits those who share any interest with the person: how many, and of how many in all. */
export function forEachSharer<Other extends Person>(
  person: Person,
  others: readonly Other[],
  visit: (sharedCount: number, allCount: number, other: Other) => void,
): void {
  const { interests } = traitsOf(person);
  const [places, theirCounts] = [placesAmong(others), interestCounts(others)];
  const sharedCounts = new Uint16Array(others.length);
  for (const key of interests.keys()) {
    for (const place of places.get(key) ?? []) sharedCounts[place] = (sharedCounts[place] ?? 0) + 1;
  }
  for (let place = 0; place < others.length; place++) {
    const shared = sharedCounts[place];
    if (shared)
      visit(shared, interests.size + (theirCounts[place] ?? 0) - shared, others[place] as Other);
  }
}
