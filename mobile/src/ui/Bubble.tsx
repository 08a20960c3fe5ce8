import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from './theme';

interface BubbleProps {
  /** The user's own lie on the right, tinted gold. */
  mine: boolean;
  /** Takes all the width that a bubble may, for one that holds a card. */
  wide?: boolean;
  children: ReactNode;
}

/** One message in a conversation. */
export function Bubble({ mine, wide, children }: BubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs, wide && styles.wide]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  wide: { width: 340 },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.xs,
    borderColor: colors.tint.gold.border,
    backgroundColor: colors.tint.gold.fill,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
