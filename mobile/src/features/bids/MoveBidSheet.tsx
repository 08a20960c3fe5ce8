import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useChapter } from '@/data/hooks';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import type { BidMoves } from './use-bid-moves';

interface MoveBidSheetProps {
  pnm: Pnm;
  moves: BidMoves;
  /** Listed after the stages. */
  more?: readonly SheetAction[];
  onClose(): void;
}

export function MoveBidSheet({ pnm, moves, more = [], onClose }: MoveBidSheetProps) {
  const stages = useChapter().bidStages.map((stage) => ({
    label: stage,
    selected: stage === moves.stageOf(pnm),
    onPress: () => moves.move(pnm, stage),
  }));
  return (
    <ActionSheet
      visible
      title={`Move ${fullName(pnm)} to`}
      actions={[...stages, ...more]}
      onClose={onClose}
    />
  );
}
