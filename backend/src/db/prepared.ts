import { CompiledQuery, type Compilable, type DialectAdapter } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

/** Stands for a value while a query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

type Templates = LRUCache<string, CompiledQuery>;

const MAX_SQL_CHARACTERS = 500_000;
const templatesByDatabase = new WeakMap<DialectAdapter, Templates>();

function templatesOf(adapter: DialectAdapter): Templates {
  let templates = templatesByDatabase.get(adapter);
  if (!templates) {
    templates = new LRUCache({
      maxSize: MAX_SQL_CHARACTERS,
      sizeCalculation: ({ sql }) => sql.length,
    });
    templatesByDatabase.set(adapter, templates);
  }
  return templates;
}

/**
 * Runs a query that is compiled once for each `shape`: building and compiling one costs more than
 * SQLite takes to run it. `build` gets stand-ins for the values, so it may only pass them on, and
 * whatever else it depends on belongs in `shape`.
 */
export async function prepared<const Values extends readonly unknown[], Row>(
  db: Db,
  shape: string,
  values: Values,
  build: (values: Values) => Compilable<Row>,
): Promise<Row[]> {
  const executor = db.getExecutor();
  const templates = templatesOf(executor.adapter);
  const key = `${shape} ${values.length}`;
  let template = templates.get(key);
  if (!template) {
    const slots: unknown = values.map((_, index) => new Slot(index));
    const { sql, parameters } = build(slots as Values).compile();
    // Kept without its syntax tree, which is many times the size of the text.
    template = CompiledQuery.raw(sql, [...parameters]);
    templates.set(key, template);
  }
  const parameters = template.parameters.map((parameter) =>
    parameter instanceof Slot ? values[parameter.index] : parameter,
  );
  const { sql, query, queryId } = template;
  return (await executor.executeQuery<Row>({ sql, query, queryId, parameters })).rows;
}
