import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../data/platform';

// localStorage holds about 5 MB, which a large chapter outgrows.
const database = createStore('chapter-recruitment', 'entries');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(database),
  read: async (wanted) =>
    (await getMany<string | undefined>([...wanted], database)).map((value) => value ?? null),
  write: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      database,
    ),
  remove: (unwanted) => delMany([...unwanted], database),
};
