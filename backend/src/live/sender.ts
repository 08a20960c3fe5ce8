import { setTimeout } from 'node:timers/promises';
import { CLOSE_CODES } from '@chapter/domain/sync/frames';
import { findCallers } from '../auth/caller';
import { inSnapshot } from '../db/open';
import type { Db } from '../db/tables';
import { findHead } from '../store/change-log';
import { Reader } from '../store/reader';
import { readLog, withRows } from './delta';
import { runsByViewer } from './frames';
import type { Subscriber } from './subscriber';

const MAX_FRAME_CHANGES = 500;
const MAX_FRAME_CHARACTERS = 256 * 1024;
const BURST_PAUSE_MS = 25;

/** Sends one chapter's changes to its sockets. A commit only wakes it; it reads the rest itself. */
export class Sender {
  readonly subscribers = new Set<Subscriber>();
  private busy = false;
  private woken = false;
  private accessChanged = false;

  constructor(
    private readonly db: Db,
    private readonly chapterId: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  wake(accessChanged = false): void {
    this.woken = true;
    this.accessChanged ||= accessChanged;
    if (!this.busy) void this.run();
  }

  private async run(): Promise<void> {
    this.busy = true;
    // Writes that shared a commit each wake the sender within the same turn.
    await new Promise<void>((resolve) => process.nextTick(resolve));
    while (this.woken && this.subscribers.size > 0) {
      this.woken = false;
      await this.flush([...this.subscribers]).catch(this.onError);
      if (this.woken) await setTimeout(BURST_PAUSE_MS);
    }
    this.busy = false;
  }

  private async flush(subscribers: Subscriber[]): Promise<void> {
    const { head, changes, callers } = await inSnapshot(this.db, (db) =>
      this.read(db, subscribers),
    );
    const runsFor = changes && runsByViewer(changes);

    for (const subscriber of subscribers) {
      const caller = callers?.get(subscriber.sessionId);
      const expelled = callers && caller?.membership?.actor.id !== subscriber.actor.id;
      if (!head || expelled) {
        this.subscribers.delete(subscriber);
        subscriber.socket.close(
          callers && !caller ? CLOSE_CODES.unauthorized : CLOSE_CODES.noMembership,
        );
        continue;
      }
      if (caller?.membership) subscriber.adopt(caller.membership.actor, head);
      if (subscriber.checked < head.version)
        subscriber.advance(head, runsFor?.(subscriber.actor, subscriber.checked));
    }
  }

  /** Leaves out the changes when they are too many to push, and the callers when none can have changed. */
  private async read(db: Db, subscribers: Subscriber[]) {
    const recheck = this.accessChanged;
    this.accessChanged = false;
    const store = new Reader(db, this.chapterId, null);
    const head = await findHead(db, this.chapterId);
    const entries = await readLog(
      store,
      Math.min(...subscribers.map(({ checked }) => checked)),
      MAX_FRAME_CHANGES + 1,
    );
    const tooMany = entries.length > MAX_FRAME_CHANGES;

    const changes = tooMany
      ? []
      : (await withRows(store, entries)).map(({ entry, change }) => ({
          entry,
          json: JSON.stringify(change),
        }));
    const tooLarge =
      tooMany || changes.reduce((sum, { json }) => sum + json.length, 0) > MAX_FRAME_CHARACTERS;

    const rolesInDoubt =
      recheck || tooMany || entries.some(({ collection }) => collection === 'members');
    const callers = rolesInDoubt
      ? await findCallers(
          db,
          subscribers.map(({ sessionId }) => sessionId),
        )
      : undefined;
    return { head, changes: tooLarge ? undefined : changes, callers };
  }
}
