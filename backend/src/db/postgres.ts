import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums arrive as text by default. Ours all fit a number, as they do on SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(url: string): PostgresDialect {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The query on it fails by itself,
  // and the pool opens a new one.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
