import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useIsWide } from './use-is-wide';

/** Chips on one line that scrolls to the screen's edges, or with `wrap` on as many as they need. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  // A mouse can't scroll sideways, so a laptop always wraps.
  if (useIsWide() || wrap) return <View style={[styles.chips, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutter: { paddingHorizontal: space.lg },
});
