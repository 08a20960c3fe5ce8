import { chunked } from '@chapter/domain/common/lists';
import type { Kysely } from 'kysely';
import { toCell, type Cells } from './codec';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

/** Few enough that a large write reuses one compiled statement many times. */
const ROWS_PER_INSERT = 50;

let inserters = 0;

/** Makes a function that inserts rows. Given a `key`, a row replaces the one with that key. */
export function inserter<Column extends string>(
  table: keyof Tables,
  columns: readonly Column[],
  key: readonly NoInfer<Column>[] = [],
) {
  const shape = `insert ${(inserters += 1)}`;
  const changing = columns.filter((column) => !key.includes(column));

  function build(db: Db, cells: unknown[]) {
    const rows: Cells[] = chunked(cells, columns.length).map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
    const insert = (db as unknown as Kysely<Record<string, Cells>>)
      .insertInto(table as string)
      .values(rows);
    if (key.length === 0) return insert;
    return insert.onConflict((clash) =>
      clash
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(changing.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    );
  }

  /** `shared` has the cells that are the same in every row. */
  return async <Shared extends Column = never>(
    db: Db,
    rows: readonly Record<Exclude<Column, NoInfer<Shared>>, unknown>[],
    shared?: Record<Shared, unknown>,
  ): Promise<void> => {
    const fixed = columns.map((column) => (shared as Cells | undefined)?.[column]);
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const cells: unknown[] = [];
      for (const row of rows.slice(start, start + ROWS_PER_INSERT))
        columns.forEach((column, at) => cells.push(toCell(fixed[at] ?? (row as Cells)[column])));
      await prepared(db, shape, cells, (slots) => build(db, slots));
    }
  };
}
