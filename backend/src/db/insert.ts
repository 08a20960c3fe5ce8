import { chunked } from '@chapter/domain/common/lists';
import type { Kysely } from 'kysely';
import type { Cells } from './codec';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

/** Few enough that a large write reuses one compiled statement many times. */
const ROWS_PER_INSERT = 50;

/** Inserts rows that all have the same fields. Given a `key`, a row replaces one with that key. */
export async function insertRows(
  db: Db,
  table: keyof Tables,
  rows: readonly object[],
  key: readonly string[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const build = (cells: unknown[]) => {
    const values = chunked(cells, columns.length).map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
    const insert = (db as unknown as Kysely<Record<string, Cells>>)
      .insertInto(table as string)
      .values(values);
    if (key.length === 0) return insert;
    const changing = columns.filter((column) => !key.includes(column));
    return insert.onConflict((clash) =>
      clash
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(changing.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    );
  };

  for (const chunk of chunked(rows as Cells[], ROWS_PER_INSERT)) {
    const cells: unknown[] = [];
    for (const row of chunk) for (const column of columns) cells.push(row[column]);
    await prepared(db, `insert ${table} ${columns} on ${key}`, cells, build);
  }
}
