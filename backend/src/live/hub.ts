import type { Db } from '../db/tables';
import type { Bus } from './bus';
import { Sender } from './sender';
import type { Subscriber } from './subscriber';

/** Keeps a sender for each chapter that has a socket on this process. */
export class Hub {
  private readonly senders = new Map<string, Sender>();

  constructor(
    private readonly db: Db,
    bus: Bus,
    private readonly onError: (error: unknown) => void,
  ) {
    bus.subscribe(({ chapterId, accessChanged }) =>
      this.senders.get(chapterId)?.wake(accessChanged),
    );
  }

  join(chapterId: string, subscriber: Subscriber): void {
    const sender = this.senders.get(chapterId) ?? new Sender(this.db, chapterId, this.onError);
    this.senders.set(chapterId, sender);
    sender.subscribers.add(subscriber);
    subscriber.socket.once('close', () => {
      sender.subscribers.delete(subscriber);
      if (sender.subscribers.size === 0 && this.senders.get(chapterId) === sender)
        this.senders.delete(chapterId);
    });
    // A commit may have landed since the subscriber's cursor was read.
    sender.wake();
  }

  /** Catches up on signals that were lost, and on sessions ended from outside the server. */
  recheckAll(): void {
    for (const sender of this.senders.values()) sender.wake(true);
  }
}
