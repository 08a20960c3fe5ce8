import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useColors, withAlpha, type Hue } from './theme';

interface FeatureCardProps {
  hue?: Hue;
  center?: boolean;
  children: ReactNode;
}

/** The floating card that opens a screen: a greeting, a profile, a tally. */
export function FeatureCard({ hue = 'gold', center, children }: FeatureCardProps) {
  const styles = useStyles();
  const { solid } = useColors().tint[hue];
  const outline = { borderColor: withAlpha(solid, 0.22) };
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={[withAlpha(solid, 0.02), withAlpha(solid, 0.1)]}
        style={[styles.content, center && styles.center]}
      >
        <View style={[styles.square, styles.large, outline]} />
        <View style={[styles.square, styles.small, outline]} />
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 16px -6px ${colors.shadow}`,
  },
  content: { overflow: 'hidden', gap: space.sm, padding: space.lg, borderRadius: radius.lg - 1 },
  center: { alignItems: 'center' },
  square: { position: 'absolute', borderWidth: 1, borderRadius: radius.md, pointerEvents: 'none' },
  large: { top: -12, right: -8, width: 64, height: 64, transform: [{ rotate: '18deg' }] },
  small: { top: 26, right: 38, width: 34, height: 34, transform: [{ rotate: '-14deg' }] },
}));
