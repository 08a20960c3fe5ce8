import type { Actor } from '@chapter/domain/members/roles';
import { formatCursor } from '@chapter/domain/sync/cursor';
import type { WebSocket } from 'ws';
import type { Head } from '../store/change-log';
import { viewOf } from './delta';
import { deltaFrame, type Run } from './frames';

const MAX_UNSENT_BYTES = 2 * 1024 * 1024;

/** One signed-in socket, and how far it has been brought. */
export class Subscriber {
  /** The version up to which the log has been looked through for this socket. */
  checked: number;
  /** Where its last frame ended. Behind `checked` while there has been nothing it may see. */
  cursor: string;
  private view: string;

  constructor(
    readonly socket: WebSocket,
    readonly sessionId: string,
    public actor: Actor,
    head: Head,
  ) {
    this.view = viewOf(head, actor);
    this.checked = head.version;
    this.cursor = formatCursor({ view: this.view, version: head.version });
  }

  /** A new role changes all that the member may see, so they are told to pull. */
  adopt(actor: Actor, head: Head): void {
    if (actor.role === this.actor.role) return;
    this.actor = actor;
    this.view = viewOf(head, actor);
    this.advance(head);
  }

  /** Brings the socket up to `head`: with these runs or, given none, by telling it to pull. */
  advance(head: Head, runs?: readonly Run[]): void {
    if (runs)
      runs.forEach((run, index) =>
        this.send(index === runs.length - 1 ? head.version : run.version, run),
      );
    else this.send(head.version);
    this.checked = head.version;
  }

  private send(version: number, run?: Run): void {
    // A phone that can't keep up catches up more cheaply by reconnecting and pulling.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    const cursor = formatCursor({ view: this.view, version });
    this.socket.send(deltaFrame(this.cursor, cursor, run));
    this.cursor = cursor;
  }
}
