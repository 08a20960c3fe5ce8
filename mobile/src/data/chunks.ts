import { groupBy } from '@chapter/domain/common/lists';
import { collections, type CollectionName } from '@chapter/domain/sync/collections';
import * as z from 'zod';
import type { AnyRow } from './tables';

const ROWS_PER_CHUNK = 400;
/** At most 750 kB of UTF-8. Android can't read back an entry of about 2 MB. */
const MAX_CHUNK_CHARS = 250_000;

/** A digest of the rows' schemas. A test gives the new one whenever they change. */
export const ROW_SHAPES = 'cc97ff832839';

type AnyTable = ReadonlyMap<string, AnyRow>;

/** A row's chunk depends only on its id (by FNV-1a), so every tab lays a table out alike. */
function chunkOf(id: string, count: number): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < id.length; at++) hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  return (hash >>> 8) % count;
}

export const chunkKeys = (name: CollectionName, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${name}.${count}.${index}`);

function touchedChunks(before: AnyTable, after: AnyTable, count: number): Set<number> {
  const touched = new Set<number>();
  if (before === after) return touched;
  after.forEach((row, id) => before.get(id) === row || touched.add(chunkOf(id, count)));
  before.forEach((_, id) => after.has(id) || touched.add(chunkOf(id, count)));
  return touched;
}

/** The chunks to write: those that differ from `before`, or without it all of them. */
export function planChunks(
  name: CollectionName,
  table: AnyTable,
  before?: AnyTable,
  count = Math.ceil(table.size / ROWS_PER_CHUNK) || 1,
): { count: number; entries: [string, string][] } {
  const touched = before && touchedChunks(before, table, count);
  const entries: [string, string][] = [];
  if (touched?.size === 0) return { count, entries };
  const chunks = groupBy(table.values(), ({ id }) => chunkOf(id, count));
  for (const [index, key] of chunkKeys(name, count).entries()) {
    if (touched && !touched.has(index)) continue;
    const rows = chunks.get(index) ?? [];
    const text = JSON.stringify(rows);
    if (text.length > MAX_CHUNK_CHARS && rows.length > 1 && count < table.size * 4) {
      return planChunks(name, table, undefined, count * 2);
    }
    entries.push([key, text]);
  }
  return { count, entries };
}

/**
 * Throws if the chunk is damaged or its rows don't fit this release. Rows were checked on arrival,
 * so under unchanged schemas the first stands for the rest.
 */
export function rowsIn(name: CollectionName, text: string, shapes: string): AnyRow[] {
  const chunk: z.ZodType<AnyRow[]> = z.array(collections[name].row);
  const rows = JSON.parse(text) as AnyRow[];
  if (shapes !== ROW_SHAPES) return chunk.parse(rows);
  chunk.parse(rows.slice(0, 1));
  return rows;
}
