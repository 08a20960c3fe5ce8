import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useKeyboardTop } from '@/device/keyboard';
import { radius, size, themes } from '../theme';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  undo?: () => unknown;
}

/** Above the tab bar and a page's footer, so that Save is never covered. */
const BOTTOM_CLEARANCE = 132;

const errorTheme = {
  colors: {
    inverseSurface: themes.light.danger,
    inverseOnSurface: themes.light.onSolid,
    inversePrimary: themes.light.onSolid,
  },
};

export function Toast({
  text,
  isError,
  undo,
  onDismiss,
}: ToastMessage & { onDismiss: () => void }) {
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const keyboardTop = useKeyboardTop();
  const label = undo ? 'Undo' : isError && 'OK';
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        label ? styles.layer : styles.passing,
        { maxHeight: keyboardTop },
      ]}
    >
      <Snackbar
        visible
        role={isError ? 'alert' : 'status'}
        duration={label ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        action={label ? { label, onPress: undo, contentStyle: styles.action } : undefined}
        onDismiss={onDismiss}
        theme={isError ? errorTheme : undefined}
        wrapperStyle={styles.position}
        style={styles.bar}
      >
        {text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  // With no button, it must not take a tap that is meant for the sheet or row beneath it.
  passing: { pointerEvents: 'none' },
  position: { bottom: BOTTOM_CLEARANCE, maxWidth: 480, alignSelf: 'center' },
  bar: { borderRadius: radius.md },
  action: { minHeight: size.target },
});
