import { View } from 'react-native';
import { clampShare } from './format';
import { makeStyles, radius, useColors, type Hue } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Spoken, not shown. */
  label: string;
  hue?: Hue;
}

export function ProgressBar({ value, label, hue = 'gold' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors().tint[hue].solid;
  const percent = Math.round(clampShare(value) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radius.round },
}));
