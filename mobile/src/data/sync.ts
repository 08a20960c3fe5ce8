import { hasReached } from '@chapter/domain/sync/cursor';
import type { Change, Delta } from '@chapter/domain/sync/delta';
import { pull as getDelta } from '@chapter/domain/sync/endpoints';
import type { Context } from './context';
import { messageOf, retryAfterMs } from './errors';
import { asJson } from './http';
import { deltaReceived, sessionChanged } from './store';
import { createBackoff, ignore, inTurn } from './timing';

const PAGE_TIMEOUT_MS = 30_000;
/** How long a write's frame gets to arrive. None comes when nothing visible changed. */
const FRAME_WAIT_MS = 250;

export interface Frame {
  from: string;
  cursor: string;
  changes?: Change[];
}

/** Keeps the confirmed tables in step with the backend, by frames where it can and by pulls. */
export function createSync(context: Context, onApplied: () => void) {
  const { lifetime, platform, send, dispatch, getState } = context;
  const backoff = createBackoff(lifetime, platform.random);
  const waiters = new Set<{ target: string; done(): void }>();
  // Frames wait their turn behind a pull, whose older rows would otherwise overwrite theirs.
  const turn = inTurn();
  let nextPull: Promise<void> | null = null;

  const held = () => getState().confirmed.cursor;

  function apply(delta: Omit<Delta, 'more'>) {
    if (delta.reset || delta.cursor !== held()) {
      dispatch(deltaReceived(delta));
      onApplied();
    }
    for (const waiter of waiters) if (hasReached(delta.cursor, waiter.target)) waiter.done();
  }

  async function readPages() {
    let pages: Change[][] = [];
    let reset = false;
    for (let cursor = held() ?? undefined; ;) {
      const call = { query: { cursor }, timeoutMs: PAGE_TIMEOUT_MS };
      const { answer: page } = await send(getDelta, call, asJson(getDelta.answer));
      // A role change between two pages starts the replacement again.
      if (page.reset) [pages, reset] = [[], true];
      pages.push(page.changes);
      cursor = page.cursor;
      if (!page.more) return { cursor, reset, changes: pages.flat() };
    }
  }

  /** Resolves after a pull that began after this call. Callers who come together share one. */
  function pull(): Promise<void> {
    nextPull ??= turn(async () => {
      nextPull = null;
      const earlier = [...waiters];
      try {
        apply(await readPages());
      } catch (error) {
        dispatch(sessionChanged({ error: messageOf(error) }));
        backoff.retry(catchUp, retryAfterMs(error));
        throw error;
      }
      backoff.reset();
      dispatch(sessionChanged({ error: null }));
      // Their writes are in this pull even if a role change means that cursors don't compare.
      earlier.forEach((waiter) => waiter.done());
    });
    return nextPull;
  }

  const catchUp = () => void pull().catch(ignore);

  function receive({ from, cursor, changes }: Frame) {
    void turn(async () => {
      if (hasReached(held(), cursor)) return;
      const mine = held();
      const follows = mine !== null && hasReached(mine, from) && hasReached(cursor, mine);
      if (changes && follows) apply({ cursor, changes, reset: false });
      else catchUp();
    });
  }

  /** Resolves once the tables hold the write whose reply carried `target`. */
  function reach(target: string): Promise<void> {
    if (hasReached(held(), target)) return Promise.resolve();
    return new Promise((resolve) => {
      const cancel = lifetime.after(FRAME_WAIT_MS, catchUp);
      const waiter = {
        target,
        done() {
          waiters.delete(waiter);
          cancel();
          resolve();
        },
      };
      waiters.add(waiter);
    });
  }

  return { pull, catchUp, receive, reach, close: () => waiters.forEach(({ done }) => done()) };
}
