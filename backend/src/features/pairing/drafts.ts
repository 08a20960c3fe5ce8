import { conflict } from '@chapter/domain/api/refusal';
import { chunked } from '@chapter/domain/common/lists';
import { mapInSteps, withoutPause, type Steps } from '@chapter/domain/common/steps';
import { inPlay, type People } from '@chapter/domain/matching/people';
import { explainPairs, unpairedIn } from '@chapter/domain/pairing/review';
import type { DontPair, PairingDraft, Plan, ReviewedDraft } from '@chapter/domain/pairing/schema';
import { rollOf, upToDate } from '@chapter/domain/pairing/setup';
import type { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';

declare module '../../db/tables' {
  interface Tables {
    /** Earlier drafts, for undo. */
    pairingHistory: { chapterId: string; eventId: string; revision: number; plan: string };
  }
}

const UNDO_STEPS = 20;
const PAIRS_PER_STEP = 200;

export interface Desk extends People {
  draft: PairingDraft;
  dontPairs: DontPair[];
}

/** The draft as it stands today, with its people and the rules on them. */
async function deskFor(store: Reader, stored: PairingDraft): Promise<Desk> {
  const people = inPlay({
    members: await store.list('members', { id: stored.memberIds }),
    pnms: await store.list('pnms', { id: stored.pnmIds }),
  });
  const dontPairs = await store.listUnfiltered('dontPairs');
  return { ...people, dontPairs, draft: upToDate(stored, rollOf(people), dontPairs) };
}

export const openDraft = async (store: Reader, eventId: string): Promise<Desk> =>
  deskFor(store, await store.get('pairingDrafts', eventId));

export function* reviewOf(desk: Desk): Steps<ReviewedDraft> {
  const pairs = yield* mapInSteps(chunked(desk.draft.pairs, PAIRS_PER_STEP), (some) =>
    explainPairs(some, desk).map(({ rotation, pnmId, memberId, locked, reason, ground }) => {
      const { score, shared } = ground;
      return { rotation, pnmId, memberId, locked, reason, score, shared };
    }),
  );
  return { ...desk.draft, pairs: pairs.flat(), unpaired: unpairedIn(desk.draft, desk.dontPairs) };
}

export const reviewDraft = async (store: Reader, eventId: string): Promise<ReviewedDraft> =>
  withoutPause(reviewOf(await openDraft(store, eventId)));

export const forgetHistory = (tx: Writer, eventId: string) =>
  tx.db
    .deleteFrom('pairingHistory')
    .where('chapterId', '=', tx.chapterId)
    .where('eventId', '=', eventId);

const latestSteps = (tx: Writer, eventId: string, count: number) =>
  tx.db
    .selectFrom('pairingHistory')
    .where('chapterId', '=', tx.chapterId)
    .where('eventId', '=', eventId)
    .orderBy('revision', 'desc')
    .limit(count);

/** People can be removed, and a "don't pair" added, after the plan was solved or set aside. */
async function storeDraft(tx: Writer, draft: PairingDraft): Promise<string> {
  await tx.save('pairingDrafts', [(await deskFor(tx, draft)).draft]);
  return draft.id;
}

/** Replaces the draft that `plan` was made from, and refuses if another exec got there first. */
export async function saveDraft(
  tx: Writer,
  eventId: string,
  plan: Plan,
  basedOn: number,
): Promise<string> {
  await tx.get('events', eventId);
  const earlier = await tx.find('pairingDrafts', eventId);
  if ((earlier?.revision ?? 0) !== basedOn) {
    throw conflict(
      'stale_plan',
      'Someone else has just changed the plan. Look at it and try again',
    );
  }
  if (earlier) {
    await tx.db
      .insertInto('pairingHistory')
      .values({
        chapterId: tx.chapterId,
        eventId,
        revision: basedOn,
        plan: JSON.stringify(earlier),
      })
      .execute();
    await forgetHistory(tx, eventId)
      .where('revision', 'not in', latestSteps(tx, eventId, UNDO_STEPS).select('revision'))
      .execute();
  }
  return storeDraft(tx, {
    ...plan,
    id: eventId,
    eventId,
    revision: basedOn + 1,
    canUndo: !!earlier,
  });
}

export async function undoDraft(tx: Writer, eventId: string): Promise<string> {
  const { revision } = await tx.get('pairingDrafts', eventId);
  const [last, beforeThat] = await latestSteps(tx, eventId, 2)
    .select(['revision', 'plan'])
    .execute();
  if (!last) throw conflict('nothing_to_undo', 'There is nothing to undo');
  await forgetHistory(tx, eventId).where('revision', '=', last.revision).execute();
  const restored: PairingDraft = JSON.parse(last.plan);
  return storeDraft(tx, { ...restored, revision: revision + 1, canUndo: !!beforeThat });
}
