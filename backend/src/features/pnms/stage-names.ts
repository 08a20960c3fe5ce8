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
  await tx.update('pnms', { [field]: changing }, (pnm) => ({
    ...pnm,
    [field]: renamed(pnm[field]),
  }));
  await tx.update(log, {}, (move) =>
    changing.includes(move.fromStage) || changing.includes(move.toStage)
      ? { ...move, fromStage: renamed(move.fromStage), toStage: renamed(move.toStage) }
      : move,
  );
}
