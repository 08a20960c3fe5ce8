import type { DraftPair } from '@chapter/domain/pairing/schema';
import { fullName } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { IconButton } from '@/ui/IconButton';
import { Meta } from '@/ui/Meta';
import { Row } from '@/ui/Row';
import type { Seat } from './use-seats';

interface SeatRowProps {
  seat: Seat;
  onOpen(pnmId: string): void;
  onLock(pair: DraftPair): unknown;
}

export const SeatRow = memo(function SeatRow({
  seat: { pnm, pair, reason },
  onOpen,
  onLock,
}: SeatRowProps) {
  const name = fullName(pnm);
  const partner = pair ? `with ${pair.member.displayName}` : 'Unpaired';
  const hue = !pair ? 'orange' : pair.ground.score > 0 ? 'green' : undefined;
  return (
    <Row
      compact
      stripe={hue ?? 'gray'}
      leading={<PnmAvatar pnm={pnm} size={40} />}
      title={name}
      subtitle={partner}
      label={`${name}, ${partner}. ${reason}`}
      onPress={() => onOpen(pnm.id)}
      trailing={
        pair && (
          <IconButton
            icon={pair.locked ? 'lock-closed' : 'lock-open-outline'}
            variant={pair.locked ? 'primary' : 'plain'}
            label={`${pair.locked ? 'Unlock' : 'Lock'} ${name} ${partner}`}
            onPress={() => onLock(pair)}
          />
        )
      }
    >
      <Meta
        icon={pair ? 'chatbubbles-outline' : 'alert-circle-outline'}
        text={reason}
        hue={hue}
        lines={2}
      />
    </Row>
  );
});
