import type { Reactions } from '../../store/reactions';

export const reactions: Reactions = {
  async pnmStagesRenamed(tx, newNames) {
    const renamed = (stage: string) => newNames.get(stage) ?? stage;
    const changing = [...newNames.keys()].filter((stage) => renamed(stage) !== stage);
    await tx.update('pnms', { stage: changing }, (pnm) => ({ ...pnm, stage: renamed(pnm.stage) }));
    await tx.update('stageChanges', {}, (move) =>
      changing.includes(move.fromStage) || changing.includes(move.toStage)
        ? { ...move, fromStage: renamed(move.fromStage), toStage: renamed(move.toStage) }
        : move,
    );
  },
  memberLeft: (tx, { memberId }) =>
    tx.update('pnms', { pointPersonId: memberId }, (pnm) => ({ ...pnm, pointPersonId: null })),
  pnmsRemoved: (tx, { pnmIds }) => tx.remove('stageChanges', { pnmId: pnmIds }),
  pnmMerged: (tx, { fromId, toId }) =>
    tx.update('stageChanges', { pnmId: fromId }, (move) => ({ ...move, pnmId: toId })),
};
