import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Db } from '../db/tables';

const MAX_BATCH = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');

interface Job {
  /** Resolves to a function that tells the caller, to be run once the commit is durable. */
  run(trx: Db): Promise<() => void>;
  reject(error: unknown): void;
}

export type SharedCommit = <Result>(
  key: string,
  work: (trx: Db) => Promise<Result>,
) => Promise<Result>;

/** Resolves to a function that tells the caller how it went. */
async function runApart(trx: Db, job: Job): Promise<() => void> {
  await trx.executeQuery(SAVEPOINT);
  const reply = await job.run(trx).catch(async (error: unknown) => {
    await trx.executeQuery(ROLL_BACK);
    return () => job.reject(error);
  });
  await trx.executeQuery(RELEASE);
  return reply;
}

/**
 * Runs work in order for each key. Work that arrives together shares one transaction, and so one
 * wait for the disk; a savepoint each keeps one's failure from touching the others.
 */
export function sharedCommit(db: Db): SharedCommit {
  const queues = new Map<string, Job[]>();

  /** Work joins the open transaction for as long as each turn of the event loop brings more. */
  async function commit(queue: Job[]): Promise<void> {
    const batch = queue.splice(0, MAX_BATCH);
    const replies: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        while (replies.length < batch.length) {
          for (const job of batch.slice(replies.length)) replies.push(await runApart(trx, job));
          await setImmediate();
          batch.push(...queue.splice(0, MAX_BATCH - batch.length));
        }
      });
    } catch (error) {
      return batch.forEach((job) => job.reject(error));
    }
    for (const reply of replies) reply();
  }

  async function drain(key: string, queue: Job[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      // Lets the requests that came with this one be read, and waiting reads have their turn.
      await setImmediate();
      await commit(queue);
    }
    queues.delete(key);
  }

  return (key, work) =>
    new Promise((resolve, reject) => {
      const job: Job = { run: (trx) => work(trx).then((result) => () => resolve(result)), reject };
      const queue = queues.get(key);
      if (queue) queue.push(job);
      else void drain(key, [job]);
    });
}
