import { prepared } from '../../db/prepared';
import type { Services } from '../../services';
import type { Writer } from '../../store/writer';
import { close, counted } from './counting';

declare module '../../db/tables' {
  interface Tables {
    /** Votes, by `id`, whose stored counts are behind their ballots. */
    recounts: { chapterId: string; id: string; dueAt: string };
  }
}

export const TICK_MS = 500;
const RECOUNT_DELAY_MS = 1000;

/** A ballot doesn't rewrite its vote, which every phone holds. The counts follow once a second. */
export async function scheduleRecount({ db, chapterId, now }: Writer, id: string): Promise<void> {
  const dueAt = new Date(Date.parse(now) + RECOUNT_DELAY_MS).toISOString();
  await prepared(db, 'schedule recount', [chapterId, id, dueAt], ([chapterId, id, dueAt]) =>
    db
      .insertInto('recounts')
      .values({ chapterId, id, dueAt })
      .onConflict((clash) => clash.doNothing()),
  );
}

async function recount(tx: Writer, id: string): Promise<void> {
  const claimed = await tx.db
    .deleteFrom('recounts')
    .where('chapterId', '=', tx.chapterId)
    .where('id', '=', id)
    .where('dueAt', '<=', tx.now)
    .returning('id')
    .executeTakeFirst();
  const vote = claimed && (await tx.find('votes', id));
  if (vote?.status === 'open') await tx.save('votes', [await counted(tx, vote)]);
}

/** All that is due is in the database, so any process can do it, also after a restart. */
export async function tick({ db, write, clock }: Services): Promise<void> {
  const now = clock().toISOString();
  const closing = await db
    .selectFrom('votes')
    .select(['chapterId', 'id'])
    .where('status', '=', 'open')
    .where('closesAt', '<=', now)
    .execute();
  const stale = await db
    .selectFrom('recounts')
    .select(['chapterId', 'id'])
    .where('dueAt', '<=', now)
    .execute();
  await Promise.all([
    ...closing.map(({ chapterId, id }) =>
      write({
        chapterId,
        event: 'vote.closed',
        apply: async (tx) => close(tx, await tx.get('votes', id)),
      }),
    ),
    ...stale.map(({ chapterId, id }) => write({ chapterId, apply: (tx) => recount(tx, id) })),
  ]);
}
