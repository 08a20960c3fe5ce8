import { useCallback, useState } from 'react';
import { ignore } from './timing';

/**
 * For a write that needs a connection but should show at once. `sending` holds the latest value
 * for each id until the server has answered, so a refused one falls back to what the tables hold.
 */
export function useEagerWrites<Value>(send: (id: string, value: Value) => Promise<unknown>) {
  const [sending, setSending] = useState<ReadonlyMap<string, Value>>(new Map());
  const [latest] = useState(() => new Map<string, Promise<unknown>>());

  const write = useCallback(
    async (id: string, value: Value) => {
      // One at a time for each id, or a quick change of mind could be overtaken by the first try.
      const before = latest.get(id)?.catch(ignore) ?? Promise.resolve();
      const turn = before.then(() => send(id, value));
      latest.set(id, turn);
      setSending((values) => new Map(values).set(id, value));
      try {
        await turn;
      } finally {
        if (latest.get(id) === turn) {
          latest.delete(id);
          setSending((values) => new Map([...values].filter(([other]) => other !== id)));
        }
      }
    },
    [latest, send],
  );

  return { sending, write };
}
