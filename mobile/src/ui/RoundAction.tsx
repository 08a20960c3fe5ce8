import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

const DISC = 104;
const RING = DISC + 18;

interface RoundActionProps {
  icon: IconName;
  label: string;
  /** A grey line beneath the button. */
  caption?: string;
  onPress: () => unknown;
}

/** The one round gold button of Home. */
export function RoundAction({ icon, label, caption, onPress }: RoundActionProps) {
  const styles = useStyles();
  const pulse = usePulse();
  return (
    <View style={styles.block}>
      <View style={styles.stage}>
        <View style={styles.ring} />
        <Animated.View style={[styles.ring, pulse]} />
        <Tap label={label} onPress={onPress} style={styles.disc}>
          <Icon name={icon} size={28} color="onAccent" />
          <Text variant="label" color="onAccent" bold center maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Tap>
      </View>
      {caption ? (
        <Text variant="meta" center>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

/** Spreads twice and then rests: an endless pulse would drain a phone left on Home all evening. */
function usePulse() {
  const [progress] = useState(() => new Animated.Value(1));
  useEffect(() => {
    let mounted = true;
    const useNativeDriver = Platform.OS !== 'web';
    const spread = Animated.timing(progress, { toValue: 1, duration: 2400, useNativeDriver });
    const reset = Animated.timing(progress, { toValue: 0, duration: 0, useNativeDriver });
    const pulse = Animated.sequence([reset, spread, reset, spread]);
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (mounted && !reduced) pulse.start();
    });
    return () => {
      mounted = false;
      pulse.stop();
    };
  }, [progress]);
  return {
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] }),
    transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [0.9, 1.25] }) }],
  };
}

const useStyles = makeStyles((colors) => ({
  block: { alignItems: 'center', gap: space.sm },
  stage: { width: RING, height: RING, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.tint.gold.border,
    pointerEvents: 'none',
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
