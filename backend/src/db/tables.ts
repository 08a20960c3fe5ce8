import type { Audience } from '@chapter/domain/sync/collection';
import type { CollectionName, Rows } from '@chapter/domain/sync/collections';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import type { Kysely } from 'kysely';

/** Lists and objects are stored as JSON text and booleans as 0 or 1, alike in both databases. */
type Cell<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type CollectionTables = {
  [Name in CollectionName]: { [Field in keyof Rows[Name]]: Cell<Rows[Name][Field]> } & {
    chapterId: string;
  };
};

/** A feature adds a table that phones never see by augmenting this interface. */
export interface Tables extends CollectionTables {
  secrets: { name: string; value: string };
  limits: { key: string; count: number; resetsAt: string };
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    createdAt: string;
  };
  sessions: { id: string; userId: string; tokenHash: string; expiresAt: string };
  /** Where each chapter stands. The tag is random, and renewed by a restore. */
  heads: { chapterId: string; tag: string; version: number };
  /** The latest change to each row, which is all that a delta needs. */
  changes: Audience & {
    chapterId: string;
    collection: CollectionName;
    rowId: string;
    version: number;
    gone: number;
    event: LiveEvent;
  };
  receipts: {
    owner: string;
    clientId: string;
    chapterId: string;
    operation: string;
    result: string;
  };
}

/** The database, or a transaction on it. Inside a transaction, using the outer handle hangs SQLite. */
export type Db = Kysely<Tables>;
