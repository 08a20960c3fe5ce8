import { whoHasMet } from '@chapter/domain/matching/met';
import { inPlay, peopleAt } from '@chapter/domain/matching/people';
import type { Person } from '@chapter/domain/matching/traits';
import type { Problem } from '@chapter/domain/pairing/fit';
import type { Plan } from '@chapter/domain/pairing/schema';
import { rollOf, upToDate, type Roll } from '@chapter/domain/pairing/setup';
import type { Listings } from '../../store/listings';
import type { Reader } from '../../store/reader';

export interface Situation {
  earlier?: Plan;
  inPlay: Roll;
  listed: Roll;
}

/** The worker gets only what it compares. */
function chosen(people: readonly Person[], ids: readonly string[]): Person[] {
  const wanted = new Set(ids);
  return people
    .filter(({ id }) => wanted.has(id))
    .map(({ id, interests, hometown, major }) => ({ id, interests, hometown, major }));
}

/** Who in the plan has written about whom in it. */
async function notesWithin(store: Reader, { pnmIds, memberIds }: Roll) {
  if (pnmIds.length === 0) return [];
  const authors = new Set(memberIds);
  const notes = await store.db
    .selectFrom('notes')
    .select(['pnmId', 'authorId'])
    .distinct()
    .where('chapterId', '=', store.chapterId)
    .where('pnmId', 'in', pnmIds)
    .execute();
  return notes.filter(({ authorId }) => authors.has(authorId));
}

/** Reads what the solver needs for the plan that `prepare` sets up, and the revision it builds on. */
export async function readProblem(
  store: Reader,
  listings: Listings,
  eventId: string,
  prepare: (situation: Situation) => Plan,
): Promise<{ problem: Problem; basedOn: number }> {
  const event = await store.get('events', eventId);
  const people = inPlay({
    members: await listings.read(store, 'members'),
    pnms: await listings.read(store, 'pnms'),
  });
  const listed = peopleAt(event, {
    ...people,
    rsvps: await store.list('rsvps', { eventId }),
    attendance: await store.list('attendance', { eventId }),
  });
  const dontPairs = await store.listUnfiltered('dontPairs');
  const stored = await store.find('pairingDrafts', eventId);
  const everyone = rollOf(people);
  const earlier = stored && upToDate(stored, everyone, dontPairs);
  const plan = prepare({ earlier, inPlay: everyone, listed: rollOf(listed) });

  const encounters = {
    notes: await notesWithin(store, plan),
    events: await store.list('events'),
    pairingPlans: await store.list('pairingPlans'),
  };
  const problem = {
    plan,
    dontPairs,
    pnms: chosen(people.pnms, plan.pnmIds),
    members: chosen(people.members, plan.memberIds),
    teams: (await store.list('bumpTeams', {}, 'name')).map(({ memberIds }) => memberIds),
    met: whoHasMet(encounters, event.startAt),
  };
  return { problem, basedOn: stored?.revision ?? 0 };
}
