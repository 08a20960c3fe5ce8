import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { conflict } from '@chapter/domain/api/refusal';
import type { Problem } from '@chapter/domain/pairing/fit';
import type { DraftPair } from '@chapter/domain/pairing/schema';
import { startWorker } from '../../workers';

export interface Job {
  kind: 'solve' | 'repair';
  problem: Problem;
}

const MAX_WAITING = 32;
const TIME_LIMIT_MS = 60_000;
const IDLE_MS = 30_000;

/** Solves plans one at a time in a worker thread, which rests when unused to give its memory back. */
export class Solver {
  private worker?: Worker;
  private idleTimer?: NodeJS.Timeout;
  private queue: Promise<unknown> = Promise.resolve();
  private waiting = 0;

  async run(job: Job): Promise<DraftPair[]> {
    if (this.waiting >= MAX_WAITING) {
      throw conflict('solver_busy', 'Many plans are being made right now. Try again in a moment');
    }
    this.waiting += 1;
    clearTimeout(this.idleTimer);
    const result = this.queue.then(() => this.send(job));
    // A worker that failed or ran out of time is replaced for the next job.
    this.queue = result.catch(() => this.stop());
    try {
      return await result;
    } finally {
      this.waiting -= 1;
      if (this.waiting === 0) this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
    }
  }

  async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    await worker?.terminate();
  }

  private async send(job: Job): Promise<DraftPair[]> {
    this.worker ??= startWorker('pairing', 'solver');
    this.worker.postMessage(job);
    const [pairs] = await once(this.worker, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    return pairs;
  }
}
