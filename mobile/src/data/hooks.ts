import { fold } from '@chapter/domain/common/fold';
import { compareText } from '@chapter/domain/common/lists';
import { can, type Permission } from '@chapter/domain/members/roles';
import { isCurrent, type Member } from '@chapter/domain/members/schema';
import type { CollectionName, Rows } from '@chapter/domain/sync/collections';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import type * as z from 'zod';
import { useClient } from './ClientProvider';
import { isPending } from './outbox-item';
import { selectConnection, selectSession } from './selectors';
import type { State } from './store';
import { findRow, rowsBy, rowsOf, type Table } from './tables';
import { actorIn, type View } from './view';

export { useClient };

function useView<Value>(select: (view: View) => Value, isEqual?: typeof shallowEqual): Value {
  const { selectView } = useClient();
  return useSelector((state: State) => select(selectView(state)), isEqual);
}

export const useSession = () => useSelector(selectSession, shallowEqual);

export const useConnection = () => useSelector(selectConnection, shallowEqual);

/** Keeps the last value, since a closing sheet may draw once more after signing out. */
function useWhileMember<Value>(select: (state: State) => Value | undefined): Value {
  const current = useSelector(select);
  const [last, setLast] = useState(current);
  if (current !== undefined && current !== last) setLast(current);
  const value = current ?? last;
  if (value === undefined) throw new Error('This screen needs a member of a chapter');
  return value;
}

export const useMe = () => useWhileMember((state) => actorIn(state)?.me);

export const useChapter = () => useWhileMember((state) => actorIn(state)?.chapter);

export const useCan = (permission: Permission): boolean =>
  useSelector((state: State) => {
    const actor = actorIn(state);
    return actor !== null && can(actor.me, permission);
  });

export const useTable = <Name extends CollectionName>(name: Name) =>
  useView(({ tables }) => tables[name] as Table<Name>);

/** In no particular order. */
export const useRows = <Name extends CollectionName>(name: Name): readonly Rows[Name][] =>
  rowsOf(useTable(name));

export const useRow = <Name extends CollectionName>(name: Name, id: string | null | undefined) =>
  useView(({ tables }) => findRow(tables, name, id ?? ''));

/** In no particular order. The array keeps its identity while these rows are unchanged. */
export const useRowsBy = <Name extends CollectionName, Field extends keyof Rows[Name] & string>(
  name: Name,
  field: Field,
  value: Rows[Name][Field] | undefined,
): readonly Rows[Name][] =>
  useView(({ tables }) => rowsBy(tables[name] as Table<Name>, field, value), shallowEqual);

/** The current members, by name. Former members are in `useTable('members')`. */
export function useMembers(): readonly Member[] {
  const members = useRows('members');
  return useMemo(
    () =>
      members
        .filter(isCurrent)
        .sort((a, b) => compareText(fold(a.displayName), fold(b.displayName))),
    [members],
  );
}

export const useIsPending = (name: CollectionName, id: string | null | undefined): boolean =>
  useView(({ patches }) => patches.get(name)?.has(id ?? '') ?? false);

export interface NotSentItem {
  id: string;
  description: string;
  /** The server's message. */
  reason: string;
  /** What was typed, for Copy. */
  text: string;
  at: string;
  retry(): Promise<void>;
  discard(): Promise<void>;
}

export function useNotSent(): NotSentItem[] {
  const client = useClient();
  const refused = useSelector(
    ({ outbox }: State) => outbox.filter((item) => !isPending(item)),
    shallowEqual,
  );
  return useMemo(
    () =>
      refused.map(({ clientId, description, refusal, text, at }) => ({
        id: clientId,
        description,
        reason: refusal ?? '',
        text,
        at,
        retry: () => client.retry(clientId),
        discard: () => client.discard(clientId),
      })),
    [client, refused],
  );
}

/** Hears the server's message each time that it refuses a queued write. */
export function useRefusals(onRefusal: (message: string, description: string) => void) {
  const client = useClient();
  useEffect(
    () => client.onRefusal(({ refusal, description }) => onRefusal(refusal ?? '', description)),
    [client, onRefusal],
  );
}

/** A small value kept for this membership. Setting undefined forgets it. */
export function useStored<Value>(key: string, schema: z.ZodType<Value>, initial: Value) {
  const client = useClient();
  const stored = useSelector((state: State) => state.stored.get(key));
  const parsed = useMemo(() => schema.safeParse(stored), [schema, stored]);
  const set = useCallback((next: Value | undefined) => client.setValue(key, next), [client, key]);
  return [stored !== undefined && parsed.success ? parsed.data : initial, set] as const;
}
