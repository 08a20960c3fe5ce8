import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clampShare, formatPercent } from './format';
import { Text } from './Text';
import { useColors, type Hue } from './theme';

interface ScoreRingProps {
  /** From 0 to 1. */
  value: number;
  /** What is measured, spoken after the percentage. */
  label?: string;
  size?: number;
  hue?: Hue;
}

export function ScoreRing({ value, label = 'match', size = 46, hue = 'gold' }: ScoreRingProps) {
  const colors = useColors();
  const strokeWidth = size / 11;
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  const share = clampShare(value);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatPercent(share)} ${label}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors.tint[hue].solid}
              strokeLinecap="round"
              strokeDasharray={`${length * share} ${length}`}
            />
          )}
        </Svg>
      </View>
      <Text variant={size < 72 ? 'badge' : 'number'} allowFontScaling={false}>
        {formatPercent(share)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
