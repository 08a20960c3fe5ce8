import { isCut } from '../chapters/stages';
import { fold } from '../common/fold';
import { compareText, uniqueBy } from '../common/lists';
import { perRow } from '../duplicates/keys';
import type { RushEvent } from '../events/schema';
import type { Note } from '../notes/schema';
import { fullName, type Pnm } from '../pnms/schema';
import { matchingPnms, searchPnms } from '../search/pnms';
import type { Attendance } from './schema';

const nameKey = perRow((pnm: Pnm) => fold(fullName(pnm)));

export const inNameOrder = (pnms: readonly Pnm[]): Pnm[] =>
  [...pnms].sort((a, b) => compareText(nameKey(a), nameKey(b)));

export interface GuestList {
  /** On the event's list, whether or not they came. */
  expected: Pnm[];
  /** Expected and not here yet. Nobody waits for a PNM who was cut since the list was made. */
  waiting: Pnm[];
  /** Not expected, not here and not cut. */
  others: Pnm[];
  /** The latest first. */
  arrived: Pnm[];
  /** Everyone, cut PNMs too, with the likeliest to be at the door first. */
  searchable: Pnm[];
  /** By PNM id. */
  checkIns: ReadonlyMap<string, Attendance>;
}

/** Sorts the chapter's PNMs by where they stand at one event. Groups keep the order given. */
export function guestList(
  event: RushEvent,
  pnms: readonly Pnm[],
  records: readonly Attendance[],
): GuestList {
  const checkIns = new Map(records.map((record) => [record.pnmId, record]));
  const expectedIds = new Set(event.expectedPnmIds);
  const timeOf = ({ id }: Pnm) => checkIns.get(id)?.checkedInAt ?? '';

  const absent = pnms.filter(({ id }) => !checkIns.has(id));
  const waiting = absent.filter((pnm) => !isCut(pnm) && expectedIds.has(pnm.id));
  const others = absent.filter((pnm) => !isCut(pnm) && !expectedIds.has(pnm.id));
  const arrived = pnms
    .filter(({ id }) => checkIns.has(id))
    .sort((a, b) => compareText(timeOf(b), timeOf(a)));
  return {
    expected: pnms.filter(({ id }) => expectedIds.has(id)),
    waiting,
    others,
    arrived,
    searchable: [...waiting, ...others, ...arrived, ...absent.filter(isCut)],
    checkIns,
  };
}

/** What the search finds, then the likely duplicates that a whole typed line would hide from it. */
export const findAtDoor = (guests: GuestList, typed: string, alike: readonly Pnm[]): Pnm[] =>
  uniqueBy([...searchPnms(guests.searchable, typed), ...alike], ({ id }) => id);

/** Whom the Enter key may check in. Someone who is merely close or alike deserves a look first. */
export function onlyMatch(guests: GuestList, typed: string, alike: readonly Pnm[]): Pnm | null {
  const [only, another] = typed.trim() ? matchingPnms(guests.searchable, typed) : [];
  return only && !another && alike.every(({ id }) => id === only.id) ? only : null;
}

/** Those who came and about whom nothing was written since the start, or their early arrival. */
export function withoutNote(event: RushEvent, guests: GuestList, notes: readonly Note[]): Pnm[] {
  const noted = new Set<string>();
  for (const { pnmId, createdAt } of notes) {
    const arrival = guests.checkIns.get(pnmId)?.checkedInAt;
    if (arrival && (createdAt >= arrival || createdAt >= event.startAt)) noted.add(pnmId);
  }
  return guests.arrived.filter(({ id }) => !noted.has(id));
}
