import { View } from 'react-native';
import { Row, type RowProps } from './Row';
import { Tap } from './Tap';
import { makeStyles, radius, space } from './theme';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'hue'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch: the platform's own is 20 tall in a browser, too small a target. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-checked={value}
      label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      disabled={disabled}
    >
      <Row
        {...row}
        lines={4}
        status={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        }
      />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 48,
    padding: space.xxs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
