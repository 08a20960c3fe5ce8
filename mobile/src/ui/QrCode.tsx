import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themes } from './theme';

const Matrix = lazy(() => import('react-native-qrcode-svg'));

/** Always dark on white with a margin, since many scanners can't read an inverted code. */
export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number;
}) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View style={{ width: size, height: size }}>
        <Suspense>
          <Matrix value={value} size={size} color={themes.light.ink} />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: themes.light.card,
  },
});
