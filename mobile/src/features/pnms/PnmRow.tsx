import { CUT, isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import type { ReactNode } from 'react';
import { useIsPending } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { PendingMark } from '@/ui/PendingMark';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { PnmAvatar } from '../photos/PnmAvatar';

interface PnmRowProps {
  pnm: Pnm;
  subtitle?: string;
  /** Controls, outside the row's press target. */
  trailing?: ReactNode;
  /** In place of opening the PNM. */
  onPress?(): void;
  /** Draws the row as a card of its own, for a `List`. */
  card?: boolean;
}

export function PnmRow({ pnm, onPress, ...row }: PnmRowProps) {
  const { navigate } = useNavigator();
  const pending = useIsPending('pnms', pnm.id);
  return (
    <Row
      {...row}
      compact
      title={fullName(pnm)}
      leading={<PnmAvatar pnm={pnm} />}
      status={
        (pending || isCut(pnm)) && (
          <>
            {isCut(pnm) && <Pill label={CUT} hue="red" />}
            {pending && <PendingMark />}
          </>
        )
      }
      onPress={onPress ?? (() => navigate('Pnm', { id: pnm.id }))}
    />
  );
}
