import { fold } from '@chapter/domain/common/fold';
import { compareText } from '@chapter/domain/common/lists';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { joinFacts } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';

interface MentionSheetProps {
  onPick: (pnmId: string | undefined) => void;
  onClose: () => void;
}

export function MentionSheet({ onPick, onClose }: MentionSheetProps) {
  const pnms = useRows('pnms');
  const items = useMemo(
    () =>
      pnms
        .map((pnm) => ({
          id: pnm.id,
          title: fullName(pnm),
          order: fold(fullName(pnm)),
          subtitle: joinFacts(pnm.major, pnm.hometown),
          leading: <PnmAvatar pnm={pnm} size={36} />,
        }))
        .sort((a, b) => compareText(a.order, b.order)),
    [pnms],
  );
  return (
    <PickerSheet
      visible
      title="Mention a PNM"
      items={items}
      emptyMessage="PNMs show here once they're added."
      onPick={([id]) => onPick(id)}
      onClose={onClose}
    />
  );
}
