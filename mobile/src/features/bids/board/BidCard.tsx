import { isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { joinFacts } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { size, space, type Hue } from '@/ui/theme';
import { PnmAvatar } from '../../photos/PnmAvatar';
import { numberOf } from '../../pnms/describe';
import type { CardDrag } from './use-card-drag';

interface BidCardProps {
  pnm: Pnm;
  hue: Hue;
  onPress?(pnm: Pnm): void;
  grip?: ReactNode;
}

export const BidCard = memo(function BidCard({ pnm, hue, onPress, grip }: BidCardProps) {
  return (
    <Row
      compact
      lines={2}
      stripe={isCut(pnm) ? 'red' : hue}
      title={fullName(pnm)}
      subtitle={joinFacts(numberOf(pnm), pnm.stage)}
      leading={<PnmAvatar pnm={pnm} size={32} />}
      trailing={grip}
      onPress={onPress && (() => onPress(pnm))}
    />
  );
});

interface DraggableCardProps extends BidCardProps {
  cards: CardDrag['cards'];
  width: number;
  lifted: boolean;
}

/** A finger drags by the grip, so that the rest of the card scrolls. A mouse drags anywhere. */
export const DraggableCard = memo(function DraggableCard(props: DraggableCardProps) {
  const { cards, width, lifted, ...card } = props;
  const { pnm } = card;
  const byGrip = useMemo(
    () => cards.panFor(pnm, width - size.target).minDistance(2),
    [cards, pnm, width],
  );
  const byMouse = useMemo(
    () =>
      cards.panFor(pnm, 0).onTouchesDown(({ pointerType }, gesture) => {
        'worklet';
        if (pointerType !== PointerType.MOUSE) gesture.fail();
      }),
    [cards, pnm],
  );
  useEffect(() => () => cards.abandon(pnm.id), [cards, pnm.id]);

  const grip = (
    <GestureDetector gesture={byGrip}>
      <View collapsable={false} testID="bid-grip" style={styles.grip}>
        <Icon name="reorder-three" size={24} color="muted" />
      </View>
    </GestureDetector>
  );
  return (
    <GestureDetector gesture={byMouse} touchAction="manipulation">
      <View collapsable={false} style={lifted && styles.lifted}>
        <BidCard {...card} grip={grip} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grip: {
    width: size.target,
    height: size.control,
    marginLeft: -space.md,
    marginRight: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: { opacity: 0.35 },
});
