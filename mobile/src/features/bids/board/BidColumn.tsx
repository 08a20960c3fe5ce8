import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { List } from '@/ui/List';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';

/** From a column's edge to its cards: its margin, its padding and the list's half gap. */
export const CARD_INSET = 3 * space.xs;

interface BidColumnProps {
  stage: string;
  pnms: readonly Pnm[];
  index: number;
  width: number;
  /** The index of the column under a dragged card. */
  target: DerivedValue<number>;
  query: string;
  renderCard(pnm: Pnm): ReactElement;
}

const idOf = (pnm: Pnm) => pnm.id;

export function BidColumn(props: BidColumnProps) {
  const { stage, pnms, index, width, target, query, renderCard } = props;
  const styles = useStyles();
  const glow = useAnimatedStyle(() => ({ opacity: target.get() === index ? 1 : 0 }));
  return (
    <View role="group" aria-label={stage} style={{ width }}>
      <View style={styles.panel}>
        <Animated.View style={[styles.glow, glow]} />
        <View style={styles.heading}>
          <Section title={stage} count={pnms.length} />
        </View>
        <List
          bare
          gap="sm"
          items={pnms}
          query={query}
          keyOf={idOf}
          renderItem={renderCard}
          empty={
            <Text variant="meta" center>
              {query ? 'No matches here' : 'Nobody here'}
            </Text>
          }
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    flex: 1,
    marginHorizontal: space.xs,
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.tint.gray.fill,
  },
  glow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.tint.gold.fill,
  },
  heading: { paddingHorizontal: space.sm },
}));
