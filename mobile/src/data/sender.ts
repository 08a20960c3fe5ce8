import type { Context } from './context';
import { isFinal, isRefusal, retryAfterMs } from './errors';
import type { Outbox } from './outbox';
import { isUnsent, type OutboxItem } from './outbox-item';
import type { QueuedKind } from './queued/kind';
import { kindOf, needsOf } from './queued/kinds';
import { createBackoff } from './timing';

/** After this many 500s the item itself is the likely cause, and must stop blocking the queue. */
const MAX_SERVER_ERRORS = 5;

interface SenderParts {
  outbox: Outbox;
  deliver(item: OutboxItem): Promise<string>;
  onAccepted(item: OutboxItem): void;
  onRefused(item: OutboxItem): void;
}

/** Sends one lane's items, one at a time and in order. Returns the function that sets it going. */
export function createSender(context: Context, lane: QueuedKind['lane'], parts: SenderParts) {
  const { platform, lifetime, getState } = context;
  const { outbox, deliver, onAccepted, onRefused } = parts;
  const backoff = createBackoff(lifetime, platform.random);
  const serverErrors = new Map<string, number>();
  let sending = false;
  let toldToWait = false;

  function next(): OutboxItem | undefined {
    const unborn = new Set<unknown>();
    return getState().outbox.find((item) => {
      if (!isUnsent(item)) return false;
      const kind = kindOf(item);
      if (kind.lane === lane && !needsOf(item).some((id) => unborn.has(id))) return true;
      if (kind.creates) unborn.add(item.rowId);
      return false;
    });
  }

  function keepsFailing({ clientId }: OutboxItem): boolean {
    const count = (serverErrors.get(clientId) ?? 0) + 1;
    serverErrors.set(clientId, count % MAX_SERVER_ERRORS);
    return count === MAX_SERVER_ERRORS;
  }

  async function attempt(item: OutboxItem) {
    try {
      const accepted = { ...item, acceptedAt: await deliver(item) };
      void outbox.update([accepted]);
      onAccepted(accepted);
    } catch (error) {
      if (!isFinal(error) && !(isRefusal(error, 500) && keepsFailing(item))) throw error;
      void outbox.refuse(item, error.message);
      onRefused({ ...item, refusal: error.message });
    }
  }

  async function drain() {
    sending = true;
    try {
      for (let item = next(); item && !lifetime.ended; item = next()) {
        await attempt(item);
        backoff.reset();
      }
    } catch (error) {
      // New taps mustn't hurry a server that is throttling or failing.
      toldToWait = isRefusal(error, 429) || isRefusal(error, 500);
      backoff.retry(() => {
        toldToWait = false;
        start();
      }, retryAfterMs(error));
    } finally {
      sending = false;
    }
  }

  function start() {
    if (!sending && !toldToWait) void drain();
  }

  return start;
}
