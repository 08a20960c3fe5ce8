import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tap } from './Tap';
import { makeStyles, radius, space, useColors, type Hue } from './theme';

export interface CardProps {
  /** A status stripe down the left edge. */
  stripe?: Hue;
  /** Washed gold: open in a split view, or chosen. */
  selected?: boolean;
  /** No padding, and a hairline between children: for `Row`, `FactRow` and `SwitchRow`. */
  rows?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** What a screen reader says in place of the card's text. */
  label?: string;
  /** Controls at the right, outside the card's own press target. */
  trailing?: ReactNode;
  /** Controls beneath a hairline, outside the card's own press target. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card(props: CardProps) {
  const { stripe, selected, rows, onPress, onLongPress, label, trailing, footer } = props;
  const styles = useStyles();
  const { tint } = useColors();
  const bodyStyle = [styles.body, !rows && styles.padded];
  const content = rows
    ? Children.toArray(props.children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.ruled}>
          {row}
        </View>
      ))
    : props.children;

  return (
    <View testID={props.testID} style={[styles.card, selected && styles.chosen, props.style]}>
      {selected && <View style={styles.wash} />}
      <View style={styles.main}>
        {onPress ? (
          <Tap onPress={onPress} onLongPress={onLongPress} label={label} style={bodyStyle}>
            {content}
          </Tap>
        ) : (
          <View style={bodyStyle}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {footer ? <View style={[styles.footer, styles.ruled]}>{footer}</View> : null}
      {stripe && <View style={[styles.stripe, { backgroundColor: tint[stripe].solid }]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
  // A layer of its own, so that the card stays opaque over a swipe's hidden action.
  wash: { position: 'absolute', inset: 0, backgroundColor: colors.tint.gold.fill },
  main: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  padded: { gap: space.sm, padding: space.lg },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
