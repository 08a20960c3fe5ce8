import { addDontPair } from '@chapter/domain/pairing/endpoints';
import { fullName } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { SwapSheet } from './SwapSheet';
import type { Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';
import type { Seat } from './use-seats';

interface SeatSheetProps {
  seat: Seat;
  desk: Desk;
  onClose(): void;
}

export function SeatSheet(props: SeatSheetProps) {
  const {
    seat: { pnm, pair },
    desk,
    onClose,
  } = props;
  const client = useClient();
  const { navigate } = useNavigator();
  const { attempt } = useFeedback();
  const { repair } = usePlanActions(desk.draft.eventId);
  const [swapping, setSwapping] = useState(false);
  if (swapping) return <SwapSheet {...props} />;

  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };
  async function keepApart(memberId: string) {
    if (await attempt(() => client.call(addDontPair, { body: { pnmId: pnm.id, memberId } })))
      await repair({});
  }

  return (
    <Sheet visible title={fullName(pnm)} onClose={onClose}>
      <Card rows>
        <Row
          icon="swap-horizontal"
          title={pair ? 'Swap' : 'Choose an active'}
          subtitle={pair?.locked ? 'Unlock the pair first' : 'The best matches come first'}
          disabled={pair?.locked}
          onPress={() => setSwapping(true)}
        />
        <Row
          icon="person-remove-outline"
          title={`${pnm.firstName} is a no-show`}
          onPress={closing(() => repair({ absentIds: [pnm.id] }))}
        />
        {pair && (
          <Row
            icon="person-remove-outline"
            title={`${pair.member.displayName} is a no-show`}
            subtitle="Their PNMs go to other actives"
            onPress={closing(() => repair({ absentIds: [pair.memberId] }))}
          />
        )}
        {pair && (
          <Row
            icon="hand-left-outline"
            title="Don’t pair these two"
            subtitle="At any event. Only execs can see this"
            onPress={closing(() => keepApart(pair.memberId))}
          />
        )}
        <Row
          icon="person-outline"
          title="Open profile"
          onPress={closing(() => navigate('Pnm', { id: pnm.id }))}
        />
      </Card>
    </Sheet>
  );
}
