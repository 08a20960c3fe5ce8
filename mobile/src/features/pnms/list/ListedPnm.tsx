import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import { useChapter, useIsPending } from '@/data/hooks';
import { joinFacts } from '@/ui/format';
import { PendingMark } from '@/ui/PendingMark';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Rating } from '@/ui/Stars';
import { PnmAvatar } from '../../photos/PnmAvatar';
import { numberOf } from '../describe';
import { stageHue } from '../stage-hue';

interface ListedPnmProps {
  pnm: Pnm;
  /** Leads with the AI rank and its reason, in place of the interests. */
  ranked: boolean;
  open: boolean;
  /** Undefined unless a selection is being made. */
  checked: boolean | undefined;
  onPress(pnm: Pnm): void;
  onLongPress?(pnm: Pnm): void;
}

export const ListedPnm = memo(function ListedPnm(props: ListedPnmProps) {
  const { pnm, ranked, open, checked, onPress, onLongPress } = props;
  const hue = stageHue(useChapter().pnmStages, pnm.stage);
  const pending = useIsPending('pnms', pnm.id);
  const subtitle =
    ranked && pnm.aiRank !== null
      ? joinFacts(`Rank ${pnm.aiRank}`, pnm.aiReason)
      : joinFacts(numberOf(pnm), pnm.interests.join(', ') || joinFacts(pnm.major, pnm.hometown));

  return (
    <Row
      compact
      stripe={hue}
      title={fullName(pnm)}
      subtitle={subtitle}
      leading={<PnmAvatar pnm={pnm} />}
      status={
        <>
          <Pill label={pnm.stage} hue={hue} />
          {pending ? <PendingMark /> : pnm.avgRating !== null && <Rating value={pnm.avgRating} />}
        </>
      }
      checked={checked}
      selected={checked ?? open}
      onPress={() => onPress(pnm)}
      onLongPress={onLongPress && (() => onLongPress(pnm))}
    />
  );
});
