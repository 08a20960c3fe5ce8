import { secondsUntil, TooManyRequests } from './limits';

const CALLS_PER_MINUTE = 60_000;

/**
 * Stops one user's runaway program. It protects this process and counts in its memory, because
 * a count in the database would turn every read into a write.
 */
export function floodGuard(clock: () => Date): (userId: string) => void {
  const calls = new Map<string, number>();
  let resetsAt = 0;
  return (userId) => {
    const now = clock().getTime();
    if (now >= resetsAt) {
      calls.clear();
      resetsAt = now + 60_000;
    }
    const count = (calls.get(userId) ?? 0) + 1;
    calls.set(userId, count);
    if (count > CALLS_PER_MINUTE) throw new TooManyRequests(secondsUntil(resetsAt, now));
  };
}
