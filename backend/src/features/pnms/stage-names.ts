import { sql } from 'kysely';
import type { Writer } from '../../store/writer';

export async function occupiedStages({ db, chapterId }: Writer): Promise<Set<string>> {
  const rows = await db
    .selectFrom('pnms')
    .select('stage')
    .distinct()
    .where('chapterId', '=', chapterId)
    .execute();
  return new Set(rows.map(({ stage }) => stage));
}

/** Carries new stage names over to the PNMs in those stages and to the log of their moves. */
export async function renameStages(
  tx: Writer,
  field: 'stage' | 'bidStage',
  log: 'stageChanges' | 'bidEvents',
  newNames: ReadonlyMap<string, string>,
): Promise<void> {
  const renamed = (stage: string) => newNames.get(stage) ?? stage;
  const changing = [...newNames.keys()].filter((stage) => renamed(stage) !== stage);
  if (changing.length === 0) return;
  // Most PNMs can be in one stage, so they are renamed in place and not read out and saved again.
  const newName = sql.join(
    changing.map((stage) => sql`when ${stage} then ${renamed(stage)}`),
    sql` `,
  );
  const moved = await tx.db
    .updateTable('pnms')
    .set(field, sql<string>`case ${sql.ref(field)} ${newName} end`)
    .where('chapterId', '=', tx.chapterId)
    .where(field, 'in', changing)
    .returning('id')
    .execute();
  tx.notePnmsChanged(moved);
  await tx.update(log, {}, (move) =>
    changing.includes(move.fromStage) || changing.includes(move.toStage)
      ? { ...move, fromStage: renamed(move.fromStage), toStage: renamed(move.toStage) }
      : move,
  );
}
