import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface SegmentedProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

/** One of two to four choices, side by side. */
export function Segmented<Value extends string>(props: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, icon }) => {
        const chosen = value === props.value;
        const hue = chosen ? 'gold' : undefined;
        return (
          <Tap
            key={value}
            role="radio"
            aria-checked={chosen}
            label={label}
            onPress={() => props.onChange(value)}
            disabled={props.disabled}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {icon && <Icon name={icon} size={16} color="muted" hue={hue} />}
              <Text variant="label" bold center hue={hue}>
                {label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint.gold.fill },
}));
