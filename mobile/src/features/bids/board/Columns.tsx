import type { bidColumns } from '@chapter/domain/bids/board';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useChapter } from '@/data/hooks';
import { size, space } from '@/ui/theme';
import { bidHue } from '../bid-hue';
import { BidCard, DraggableCard } from './BidCard';
import { BidColumn, CARD_INSET } from './BidColumn';
import { columnWidthFor, GUTTER } from './geometry';
import { useCardDrag, type CardDrag } from './use-card-drag';

interface ColumnsProps {
  columns: ReturnType<typeof bidColumns>;
  query: string;
  onOpen(pnm: Pnm): void;
  /** Without it, cards can't be dragged. */
  onMove?(pnm: Pnm, stage: string): unknown;
}

export function Columns({ columns, query, onOpen, onMove }: ColumnsProps) {
  const chapter = useChapter();
  const [boardWidth, setBoardWidth] = useState(useWindowDimensions().width);
  const width = columnWidthFor(boardWidth, columns.length);
  const cardWidth = width - 2 * CARD_INSET;
  const { frame, scroller, hold, target, lifted, cards } = useCardDrag(
    width,
    columns.length,
    (pnm, index) => {
      const column = columns[index];
      if (column) onMove?.(pnm, column.stage);
    },
  );
  const onPress = useCallback((pnm: Pnm) => cards.isCarrying() || onOpen(pnm), [cards, onOpen]);

  function renderCard(pnm: Pnm, stage: string) {
    const card = { pnm, onPress, hue: bidHue(chapter, stage) };
    if (!onMove) return <BidCard {...card} />;
    return (
      <DraggableCard {...card} cards={cards} width={cardWidth} lifted={pnm.id === lifted?.id} />
    );
  }

  return (
    <GestureHandlerRootView>
      <Animated.View
        ref={frame}
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setBoardWidth(nativeEvent.layout.width || boardWidth)}
      >
        <Animated.ScrollView
          ref={scroller}
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.columns}
        >
          {columns.map((column, index) => (
            <BidColumn
              key={column.stage}
              {...{ ...column, index, width, target, query }}
              renderCard={(pnm) => renderCard(pnm, column.stage)}
            />
          ))}
        </Animated.ScrollView>
        {lifted && <CardInAir pnm={lifted} hold={hold} width={cardWidth} />}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

/** A copy above the board, since a column would clip the card itself. */
function CardInAir({ pnm, hold, width }: { pnm: Pnm; hold: CardDrag['hold']; width: number }) {
  const follow = useAnimatedStyle(() => {
    const held = hold.get();
    if (!held) return { opacity: 0 };
    const transform = [{ translateX: held.x - held.grabX }, { translateY: held.y }];
    return { opacity: 1, transform: [...transform, { rotate: '-2deg' }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.inAir, { width }, follow]}>
      <BidCard pnm={pnm} hue="gold" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  columns: { height: '100%', paddingHorizontal: GUTTER, paddingVertical: space.sm },
  inAir: { position: 'absolute', top: -size.control / 2, left: 0, pointerEvents: 'none' },
});
