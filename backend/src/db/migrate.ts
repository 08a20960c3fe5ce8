import { sql } from 'kysely';
import { migrations } from './migrations';
import type { Engine } from './migrations/parts';
import type { Db } from './tables';

const MIGRATION_LOCK = 20_270_106;

/**
 * Applies the missing migrations in one transaction. Kysely's migrator uses none on SQLite,
 * where a crash would then leave half a migration behind.
 */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  await db
    .withTables<{ migrations: { name: string } }>()
    .transaction()
    .execute(async (trx) => {
      if (engine === 'postgres')
        await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
      await trx.schema
        .createTable('migrations')
        .ifNotExists()
        .addColumn('name', 'text', (column) => column.primaryKey())
        .execute();

      const applied = (await trx.selectFrom('migrations').select('name').execute()).map(
        ({ name }) => name,
      );
      if (applied.some((name) => !(name in migrations))) {
        throw new Error('This database was made by a newer release. Upgrade to open it.');
      }
      for (const [name, up] of Object.entries(migrations)) {
        if (applied.includes(name)) continue;
        await up(trx.schema, engine, trx);
        await trx.insertInto('migrations').values({ name }).execute();
      }
    });
}
