import type * as z from 'zod';
import type { OutboxItem } from '../outbox-item';
import { attendanceKinds } from './attendance';
import { chatKinds } from './chat';
import type { QueuedKind } from './kind';
import { noteKinds } from './notes';
import { photoKinds } from './photos';
import { pnmKinds } from './pnms';
import { taskKinds } from './tasks';

/** These names are stored in outboxes, so a kind is never renamed. */
const kinds = {
  ...attendanceKinds,
  ...chatKinds,
  ...noteKinds,
  ...photoKinds,
  ...pnmKinds,
  ...taskKinds,
};

export type KindName = keyof typeof kinds;
export type PayloadOf<Name extends KindName> = z.input<(typeof kinds)[Name]['payload']>;

export const isKnownKind = ({ kind }: OutboxItem): boolean => Object.keys(kinds).includes(kind);

export const kindOf = ({ kind }: Pick<OutboxItem, 'kind'>): QueuedKind => kinds[kind as KindName];

export const needsOf = (item: OutboxItem) => kindOf(item).needs?.(item.payload) ?? [];

/** The items that can't succeed without this one, directly or through another. */
export function dependantsOf(item: OutboxItem, items: readonly OutboxItem[]): OutboxItem[] {
  const missing = new Set<unknown>(kindOf(item).creates ? [item.rowId] : []);
  return items.filter((other) => {
    const depends = needsOf(other).some((id) => missing.has(id));
    if (depends && kindOf(other).creates) missing.add(other.rowId);
    return depends;
  });
}
