import { notFound } from '@chapter/domain/api/refusal';
import type { Actor } from '@chapter/domain/members/roles';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import type { Membership } from '../auth/caller';
import type { Db } from '../db/tables';
import type { Bus } from '../live/bus';
import { createHead, findHead, lockHead, logChanges, type Head } from './change-log';
import type { Reactions } from './reactions';
import { once, type ReceiptKey } from './receipts';
import { sharedCommit } from './shared-commit';
import { Writer } from './writer';

export interface WritePlan<Result, Answer> {
  chapterId: string;
  newChapter?: boolean;
  /** Says who is acting, or refuses, once the chapter is locked. Absent for the backend's own work. */
  authorize?(db: Db): Promise<Membership>;
  receipt?: ReceiptKey;
  /** The name under which sockets hear of the change. */
  event?: LiveEvent;
  /** Makes the change. Its result goes on the receipt, so it holds ids and counts only. */
  apply(tx: Writer): Promise<Result>;
  /** Builds the answer from that result, for the first call and for repeats alike. */
  answer?(tx: Writer, result: Result): Promise<Answer> | Answer;
}

export type Write = <Result, Answer = undefined>(
  plan: WritePlan<Result, Answer>,
) => Promise<{ answer: Answer; head: Head; actor: Actor | null }>;

/** The one way in which a chapter's data changes. It resolves only after the commit. */
export function writePath(
  db: Db,
  bus: Bus,
  clock: () => Date,
  reactions: readonly Reactions[],
): Write {
  const commit = sharedCommit(db);
  /** Transactions that hold their chapter's lock. A write that fails gives up one that it took. */
  const locked = new WeakSet<Db>();

  return async <Result, Answer>(plan: WritePlan<Result, Answer>) => {
    const { chapterId, receipt, event = 'dashboard.changed' } = plan;
    const { written, afterCommit } = await commit(chapterId, async (trx) => {
      const lock = plan.newChapter ? createHead : lockHead;
      const taken = plan.newChapter || !locked.has(trx) ? await lock(trx, chapterId) : undefined;
      const membership = await plan.authorize?.(trx);
      const before = taken ?? membership?.head ?? (await findHead(trx, chapterId));
      if (before?.chapterId !== chapterId) throw notFound('chapter');
      const actor = membership?.actor ?? null;

      const tx = new Writer(trx, chapterId, actor, clock().toISOString(), reactions);
      const result = await (receipt ? once(tx, receipt, () => plan.apply(tx)) : plan.apply(tx));
      const head = await logChanges(trx, before, tx.touched.values(), event);
      const answer = (await plan.answer?.(tx, result)) as Answer;
      locked.add(trx);
      return { written: { answer, head, actor }, afterCommit: tx.afterCommit };
    });
    for (const step of afterCommit) step();
    bus.publish({ chapterId });
    return written;
  };
}
