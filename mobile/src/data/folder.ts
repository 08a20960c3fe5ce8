import type * as z from 'zod';
import type { KeyValueStorage } from './platform';

/** The part of a storage whose keys start with `name/`. */
export function folder(storage: KeyValueStorage, name: string): KeyValueStorage {
  const prefix = `${name}/`;
  const full = (key: string) => prefix + key;
  return {
    keys: async () =>
      (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: (keys) => storage.read(keys.map(full)),
    write: (entries) => storage.write(entries.map(([key, value]) => [full(key), value])),
    remove: (keys) => storage.remove(keys.map(full)),
  };
}

export async function wipe(
  storage: KeyValueStorage,
  spare: (key: string) => boolean = () => false,
) {
  await storage.remove((await storage.keys()).filter((key) => !spare(key)));
}

export async function readAll(storage: KeyValueStorage) {
  const keys = await storage.keys();
  const texts = await storage.read(keys);
  return keys.map((key, index) => ({ key, text: texts[index] }));
}

/** Undefined for text that is missing, isn't JSON or doesn't fit the schema. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null | undefined,
): z.output<Schema> | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}

export async function readJson<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
) {
  const [text] = await storage.read([key]);
  return parseJson(schema, text);
}
