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

/** Lets requests join the batch for as long as each turn of the event loop brings more. */
async function gather(queue: readonly Job[]): Promise<void> {
  let seen;
  do {
    seen = queue.length;
    await setImmediate();
  } while (queue.length > seen && queue.length < MAX_BATCH);
}

/**
 * Runs work in order for each key. Work that arrives together shares one transaction, and so one
 * wait for the disk; a savepoint each keeps one's failure from touching the others.
 */
export function sharedCommit(db: Db): SharedCommit {
  const queues = new Map<string, Job[]>();

  async function commit(batch: Job[]): Promise<void> {
    const replies = await db.transaction().execute(async (trx) => {
      const pending: (() => void)[] = [];
      for (const job of batch) {
        await trx.executeQuery(SAVEPOINT);
        try {
          pending.push(await job.run(trx));
        } catch (error) {
          await trx.executeQuery(ROLL_BACK);
          pending.push(() => job.reject(error));
        }
        await trx.executeQuery(RELEASE);
      }
      return pending;
    });
    for (const reply of replies) reply();
  }

  async function drain(key: string, queue: Job[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      await gather(queue);
      const batch = queue.splice(0, MAX_BATCH);
      await commit(batch).catch((error: unknown) => batch.forEach((job) => job.reject(error)));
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
