import type { KeyValueStorage, TokenStore } from '../platform';

/** A storage that can be looked into, damaged and filled. `limit` is in characters. */
export function memoryStorage() {
  const entries = new Map<string, string>();
  const storage = {
    entries,
    limit: Infinity,
    /** Every key written, in order. */
    written: [] as string[],
    size: () => [...entries.values()].reduce((sum, value) => sum + value.length, 0),
    keys: async () => [...entries.keys()],
    read: async (keys: readonly string[]) => keys.map((key) => entries.get(key) ?? null),
    async write(batch: Parameters<KeyValueStorage['write']>[0]) {
      for (const [key, value] of batch) {
        const growth = value.length - (entries.get(key)?.length ?? 0);
        if (storage.size() + growth > storage.limit) throw new Error('The disk is full');
        entries.set(key, value);
        storage.written.push(key);
      }
    },
    remove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
  };
  return storage;
}

export function memoryTokenStore(): TokenStore {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async (secret) => void (kept = secret),
    remove: async () => void (kept = null),
  };
}
