import { groupBy } from '@chapter/domain/common/lists';
import { COLLECTION_NAMES, type CollectionName, type Rows } from '@chapter/domain/sync/collections';
import type { Change } from '@chapter/domain/sync/delta';

/** Rows by id. A table is never changed in place, so its identity says whether it changed. */
export type Table<Name extends CollectionName> = ReadonlyMap<string, Rows[Name]>;
export type Tables = { readonly [Name in CollectionName]: Table<Name> };
export type AnyRow = Rows[CollectionName];

export const mapTables = (tableOf: (name: CollectionName) => ReadonlyMap<string, AnyRow>): Tables =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, tableOf(name)])) as Tables;

export const EMPTY_TABLES = mapTables(() => new Map());

export function patched<Row>(
  table: ReadonlyMap<string, Row>,
  patch: Iterable<readonly [id: string, row: Row | null]>,
): ReadonlyMap<string, Row> {
  const copy = new Map(table);
  for (const [id, row] of patch) {
    if (row) copy.set(id, row);
    else copy.delete(id);
  }
  return copy;
}

export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  if (changes.length === 0) return tables;
  const byCollection = groupBy(changes, ({ collection }) => collection);
  return mapTables((name) => {
    const patch = byCollection.get(name)?.map(({ id, row }) => [id, row] as const);
    return patch ? patched<AnyRow>(tables[name], patch) : tables[name];
  });
}

const derived = new WeakMap<object, Map<string, unknown>>();

/** Computes once for each version of a table, however many screens ask. */
function derive<Value>(table: object, key: string, compute: () => Value): Value {
  const values = derived.get(table) ?? new Map<string, unknown>();
  derived.set(table, values);
  if (!values.has(key)) values.set(key, compute());
  return values.get(key) as Value;
}

export const rowsOf = <Row>(table: ReadonlyMap<string, Row>): readonly Row[] =>
  derive(table, 'rows', () => [...table.values()]);

const NO_ROWS: readonly never[] = [];

export function rowsBy<Row, Field extends keyof Row & string>(
  table: ReadonlyMap<string, Row>,
  field: Field,
  value: Row[Field] | undefined,
): readonly Row[] {
  const index = derive(table, `by ${field}`, () =>
    groupBy<Row, unknown>(table.values(), (row) => row[field]),
  );
  return index.get(value) ?? NO_ROWS;
}

/** The id under which a PNM lives now, which differs once they have been merged into another. */
export function survivorId(pnms: Table<'pnms'>, id: string): string {
  if (pnms.has(id)) return id;
  const survivors = derive(
    pnms,
    'survivors',
    () => new Map(rowsOf(pnms).flatMap((pnm) => pnm.formerIds.map((former) => [former, pnm.id]))),
  );
  return survivors.get(id) ?? id;
}

export const findRow = <Name extends CollectionName>(tables: Tables, name: Name, id: string) =>
  (tables[name] as Table<Name>).get(name === 'pnms' ? survivorId(tables.pnms, id) : id);
