import { compareText } from '@chapter/domain/common/lists';
import { COLLECTION_NAMES } from '@chapter/domain/sync/collections';
import { hasReached } from '@chapter/domain/sync/cursor';
import * as z from 'zod';
import { chunkKeys, planChunks, ROW_SHAPES, rowsIn } from './chunks';
import type { Context } from './context';
import { readJson, wipe } from './folder';
import type { KeyValueStorage } from './platform';
import { cacheLoaded } from './store';
import { mapTables, rowsOf, type AnyRow, type Tables } from './tables';
import { ignore, inTurn } from './timing';

const SAVE_DELAY_MS = 300;
const INDEX = 'index';

const cacheIndex = z.object({
  version: z.literal(1),
  /** The `ROW_SHAPES` of the release that wrote it. */
  shapes: z.string(),
  cursor: z.string(),
  /** False when old rows were left out for lack of space: fit to draw, but not to pull from. */
  whole: z.boolean(),
  chunkCounts: z.record(z.enum(COLLECTION_NAMES), z.int().min(1).max(100_000)),
});

/** The collections that give way when space runs out, and the field that dates their rows. */
const DATED_BY: Record<string, string> = { messages: 'sentAt', notes: 'createdAt' };
/** The share of those rows to keep, at each successive failure to save. */
const SHARES = [1, 0.5, 0.1, 0];

function newest(tables: Tables, share: number): Tables {
  return mapTables((name) => {
    const field = DATED_BY[name];
    if (!field || share === 1) return tables[name];
    const dateOf = (row: AnyRow) => String(Reflect.get(row, field));
    const rows = [...rowsOf<AnyRow>(tables[name])];
    rows.sort((a, b) => compareText(dateOf(b), dateOf(a)));
    return new Map(rows.slice(0, rows.length * share).map((row) => [row.id, row]));
  });
}

/** The stored copy of the confirmed tables. Losing it only ever costs a full pull. */
export function createCache({ lifetime, getState, dispatch }: Context, storage: KeyValueStorage) {
  const turn = inTurn();
  let saved: { cursor: string; tables: Tables } | null = null;
  let shares = SHARES;
  let nextSave: Promise<void> | null = null;

  const readIndex = () => readJson(storage, INDEX, cacheIndex);

  async function read() {
    const index = await readIndex();
    if (!index) return;
    const loaded = new Map<string, AnyRow[]>();
    const reads = COLLECTION_NAMES.map(async (name) => {
      const texts = await storage.read(chunkKeys(name, index.chunkCounts[name]));
      loaded.set(
        name,
        texts.flatMap((text) => rowsIn(name, text ?? '', index.shapes)),
      );
    });
    await Promise.all(reads);
    const tables = mapTables((name) => new Map(loaded.get(name)?.map((row) => [row.id, row])));
    if (index.whole) saved = { cursor: index.cursor, tables };
    dispatch(cacheLoaded({ cursor: saved?.cursor ?? null, tables }));
  }

  async function write(cursor: string, tables: Tables, whole: boolean) {
    const index = await readIndex();
    const usable = index?.whole === whole && index.shapes === ROW_SHAPES ? index : undefined;
    // Another tab has stored this much already.
    if (usable && hasReached(usable.cursor, cursor)) return;
    const onward = usable && hasReached(cursor, usable.cursor);
    const base = onward && saved && hasReached(usable.cursor, saved.cursor) ? saved.tables : null;
    // An interrupted replacement must not leave the old cursor over a mix of chunks.
    if (!base) await wipe(storage);
    const plans = COLLECTION_NAMES.map((name) => ({
      name,
      ...planChunks(name, tables[name], base?.[name], base ? usable?.chunkCounts[name] : undefined),
    }));
    const chunkCounts = Object.fromEntries(plans.map(({ name, count }) => [name, count]));
    await storage.write([
      ...plans.flatMap(({ entries }) => entries),
      [INDEX, JSON.stringify({ version: 1, shapes: ROW_SHAPES, cursor, whole, chunkCounts })],
    ]);
    saved = { cursor, tables };
    const outgrown = plans.flatMap(({ name, count }) => {
      const former = base && usable?.chunkCounts[name];
      return former && former !== count ? chunkKeys(name, former) : [];
    });
    if (outgrown.length > 0) await storage.remove(outgrown);
  }

  async function clear() {
    saved = null;
    await wipe(storage).catch(ignore);
  }

  const save = () =>
    turn(async () => {
      const { cursor, tables } = getState().confirmed;
      for (const share of shares) {
        if (lifetime.ended || cursor === null) return;
        try {
          return await write(cursor, newest(tables, share), share === 1);
        } catch {
          if (shares.length > 1) shares = shares.slice(1);
          await clear();
        }
      }
    });

  /** A burst of changes shares one save. Resolves once what is confirmed now has been saved. */
  function saveSoon(): Promise<void> {
    nextSave ??= new Promise<void>((due) => lifetime.after(SAVE_DELAY_MS, due)).then(() => {
      nextSave = null;
      return save();
    });
    return nextSave;
  }

  return {
    load: () => turn(() => read().catch(clear)),
    save,
    saveSoon,
    clear: () => turn(clear),
    /** Runs a write that matters more than the cache, which gives up its space if need be. */
    async makeRoomFor(store: () => Promise<void>) {
      try {
        await store();
      } catch {
        await turn(() => clear().then(store)).finally(() => void saveSoon());
      }
    },
  };
}
export type Cache = ReturnType<typeof createCache>;
