import type { Reactions } from '../../store/reactions';
import { renameStages } from './stage-names';

export const reactions: Reactions = {
  pnmStagesRenamed: (tx, newNames) => renameStages(tx, 'stage', 'stageChanges', newNames),
  memberLeft: (tx, { memberId }) =>
    tx.update('pnms', { pointPersonId: memberId }, (pnm) => ({ ...pnm, pointPersonId: null })),
  pnmsRemoved: (tx, { pnmIds }) => tx.remove('stageChanges', { pnmId: pnmIds }),
  pnmMerged: (tx, { fromId, toId }) =>
    tx.update('stageChanges', { pnmId: fromId }, (move) => ({ ...move, pnmId: toId })),
};
