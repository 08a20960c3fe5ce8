import type { Cancel, Clock } from './platform';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** A clock for work that belongs to a session or a membership: once it ends, no timer fires. */
export function createLifetime(clock: Clock) {
  const timers = new Set<Cancel>();
  const lifetime = {
    ended: false,
    now: () => clock.now(),
    after(ms: number, run: () => void): Cancel {
      if (lifetime.ended) return ignore;
      const stop = clock.after(ms, () => {
        timers.delete(cancel);
        run();
      });
      const cancel = () => {
        timers.delete(cancel);
        stop();
      };
      timers.add(cancel);
      return cancel;
    },
    end() {
      lifetime.ended = true;
      timers.forEach((cancel) => cancel());
    },
  };
  return lifetime;
}
export type Lifetime = ReturnType<typeof createLifetime>;

/** Retries at doubling intervals, jittered so that a room of phones doesn't return as one. */
export function createBackoff(clock: Clock, random: () => number) {
  let failures = 0;
  let cancel: Cancel = ignore;
  return {
    retry(run: () => void, atLeastMs = 0) {
      const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      cancel();
      cancel = clock.after(Math.max(atLeastMs, (ceiling * (1 + random())) / 2), run);
    },
    reset() {
      failures = 0;
      cancel();
    },
  };
}

/** Runs jobs one at a time, in the order given. A failed job doesn't stop the next. */
export function inTurn() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(ignore);
    return result;
  };
}

/** Waits for the work, but no longer than `ms`. */
export function atMost(clock: Clock, ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancel = clock.after(ms, resolve);
    void work.catch(ignore).then(cancel).then(resolve);
  });
}

export function ignore(): undefined {
  return undefined;
}
