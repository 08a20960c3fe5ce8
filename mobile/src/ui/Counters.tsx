import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space, type Hue } from './theme';

export interface Counter {
  label: string;
  value: number | string;
  hue?: Hue;
  onPress?: () => unknown;
}

/** Numbers over their labels: up to four in a row, and in threes beyond that. */
export function Counters({ items }: { items: readonly Counter[] }) {
  const styles = useStyles();
  const boxStyle = [styles.box, items.length > 4 && styles.third];
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, hue, onPress }) => {
        const content = (
          <>
            <Text variant="number" hue={hue}>
              {value}
            </Text>
            <Text variant="caps" color="muted" center style={styles.label}>
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Tap key={label} label={`${label}: ${value}`} onPress={onPress} style={boxStyle}>
            {content}
          </Tap>
        ) : (
          <View key={label} style={boxStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  box: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xxs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  third: { flexBasis: '30%' },
  label: { fontWeight: '600', letterSpacing: 0.3, maxWidth: '100%' },
}));
