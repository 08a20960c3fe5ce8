import { sql, type Kysely } from 'kysely';
import type { Cells } from './codec';
import type { Db } from './tables';

/** Small enough that a page of photos sits easily in memory. */
const PAGE_ROWS = 200;

export interface TableLayout {
  name: string;
  key: string[];
}

/** Read from a SQLite database, in the order of creation, so that a table follows those it refers to. */
export async function tableLayouts(sqlite: Db): Promise<TableLayout[]> {
  const { rows } = await sql<{ name: string; key: string }>`
    select name, (select json_group_array(name order by pk) from pragma_table_info(t.name) where pk > 0) as key
    from sqlite_schema t where type = 'table' and name != 'migrations' order by rowid`.execute(
    sqlite,
  );
  return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) as string[] }));
}

/** Makes `target` hold exactly what `source` does. Either may be SQLite or PostgreSQL. */
export async function copyTables(
  source: Db,
  target: Db,
  tables: readonly TableLayout[],
): Promise<void> {
  const [from, to] = [source, target] as unknown as [
    Kysely<Record<string, Cells>>,
    Kysely<Record<string, Cells>>,
  ];
  for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();

  for (const { name, key } of tables) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    const pageAfter = (last?: Cells) =>
      from
        .selectFrom(name)
        .selectAll()
        .$if(last !== undefined, (query) =>
          query.where(
            sql<boolean>`(${columns}) > (${sql.join(key.map((column) => last?.[column]))})`,
          ),
        )
        .orderBy(columns)
        .limit(PAGE_ROWS)
        .execute();
    for (let page = await pageAfter(); page.length > 0; page = await pageAfter(page.at(-1))) {
      await to.insertInto(name).values(page).execute();
    }
  }
}
