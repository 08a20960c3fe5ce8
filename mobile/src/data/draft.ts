import type { CollectionName, Rows } from '@chapter/domain/sync/collections';
import { rowsBy, survivorId, type AnyRow, type Table, type Tables } from './tables';

export type Patch<Row = AnyRow> = Map<string, Row | null>;

/** The confirmed tables with queued writes laid over them, without copying a table. */
export function createDraft(tables: Tables) {
  const patches = new Map<CollectionName, Patch>();

  const tableOf = <Name extends CollectionName>(name: Name) => tables[name] as Table<Name>;

  function patchOf<Name extends CollectionName>(name: Name) {
    if (!patches.has(name)) patches.set(name, new Map());
    return patches.get(name) as Patch<Rows[Name]>;
  }

  return {
    patches,
    /** A PNM is also found by the id of a profile that was merged into theirs. */
    get<Name extends CollectionName>(name: Name, id: string): Rows[Name] | undefined {
      const current = name === 'pnms' ? survivorId(tables.pnms, id) : id;
      const patch = patchOf(name);
      return (patch.has(current) ? patch.get(current) : tableOf(name).get(current)) ?? undefined;
    },
    where<Name extends CollectionName, Field extends keyof Rows[Name] & string>(
      name: Name,
      field: Field,
      value: Rows[Name][Field],
    ): Rows[Name][] {
      const patch = patchOf(name);
      const rows = rowsBy(tableOf(name), field, value).filter(({ id }) => !patch.has(id));
      for (const row of patch.values()) if (row && row[field] === value) rows.push(row);
      return rows;
    },
    put<Name extends CollectionName>(name: Name, row: Rows[Name]) {
      patchOf(name).set(row.id, row);
    },
    remove(name: CollectionName, id: string) {
      patchOf(name).set(id, null);
    },
  };
}
export type Draft = ReturnType<typeof createDraft>;
