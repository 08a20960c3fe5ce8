import type * as z from 'zod';
import { can, type Actor } from '../members/roles';

/** Who may see a row: a group, and one member besides. It never changes during the row's life. */
export interface Audience {
  group: 'members' | 'execs' | 'nobody';
  ownerId: string | null;
}

export const EVERYONE: Audience = { group: 'members', ownerId: null };
export const EXECS: Audience = { group: 'execs', ownerId: null };
export const onlyFor = (ownerId: string): Audience => ({ group: 'nobody', ownerId });
export const execsAnd = (ownerId: string): Audience => ({ group: 'execs', ownerId });

export const groupsOf = (viewer: Actor): Audience['group'][] =>
  can(viewer, 'viewExecData') ? ['members', 'execs'] : ['members'];

/** The one visibility rule, for routes, deltas and frames alike. */
export const sees = (viewer: Actor, { group, ownerId }: Audience): boolean =>
  ownerId === viewer.id || groupsOf(viewer).includes(group);

/** A kind of row that the backend stores and phones keep a copy of. */
export interface Collection<Schema extends z.ZodObject> {
  /** What to call a row in a message. */
  noun: string;
  row: Schema;
  audience(row: z.output<Schema>): Audience;
}

export const collection = <Schema extends z.ZodObject>(
  noun: string,
  row: Schema,
  audience: (row: z.output<Schema>) => Audience = () => EVERYONE,
): Collection<Schema> => ({ noun, row, audience });
