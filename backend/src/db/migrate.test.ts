import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../testing/process';
import { emptyDatabase } from '../../testing/server';
import { openDatabase, withDatabase } from './open';

test('a database from a newer release is refused and left as it was', async () => {
  const empty = await emptyDatabase();
  const location =
    empty.kind === 'postgres'
      ? empty
      : { kind: 'sqlite', file: join(scratchFolder(), 'chapter.db') };
  await withDatabase(location, async (db) => {
    await db
      .updateTable('migrations')
      .set({ name: '999-future' })
      .where('name', '=', '004-events')
      .execute();
    const applied = () => db.selectFrom('migrations').selectAll().orderBy('name').execute();
    const before = await applied();

    await expect(openDatabase(location)).rejects.toThrow('newer release');
    expect(await applied()).toEqual(before);
  });
});
