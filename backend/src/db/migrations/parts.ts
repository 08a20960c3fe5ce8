import type { CreateTableBuilder, QueryExecutorProvider, SchemaModule } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/** A released migration never changes; a later one alters what it made. */
export type Migration = (
  schema: SchemaModule,
  engine: Engine,
  db: QueryExecutorProvider,
) => Promise<void>;

const TYPES = {
  text: 'text',
  json: 'text',
  int: 'integer',
  bool: 'integer',
  real: 'double precision',
  bytes: 'bytea',
} as const;

type Kind = keyof typeof TYPES;

/** Column kinds by name. A trailing "?" allows null. */
type Columns = Record<string, Kind | `${Kind}?`>;

export function table(
  schema: SchemaModule,
  name: string,
  columns: Columns,
  key: string[],
): CreateTableBuilder<string, string> {
  let builder: CreateTableBuilder<string, string> = schema.createTable(name);
  for (const [column, kind] of Object.entries(columns)) {
    const type = TYPES[kind.replace('?', '') as Kind];
    builder = builder.addColumn(column, type, (made) =>
      kind.endsWith('?') ? made : made.notNull(),
    );
  }
  return builder.addPrimaryKeyConstraint(`${name}_key`, key);
}

/** Makes a row go when the row that `column` names does. */
export const ownedBy =
  (column: string, parent: string, parentKey = 'id') =>
  (builder: CreateTableBuilder<string, string>) =>
    builder.addForeignKeyConstraint(`${column}_owner`, [column], parent, [parentKey], (key) =>
      key.onDelete('cascade'),
    );

export const ownedByChapter = ownedBy('chapterId', 'heads', 'chapterId');

/** Ids are unique within a chapter, so one that a phone chooses can't touch another chapter's row. */
export const chapterTable = (schema: SchemaModule, name: string, columns: Columns) =>
  table(schema, name, { chapterId: 'text', id: 'text', ...columns }, ['chapterId', 'id']).$call(
    ownedByChapter,
  );

export const index = (schema: SchemaModule, name: string, columns: string[]) =>
  schema
    .createIndex([name, ...columns].join('_'))
    .on(name)
    .columns(columns);
