import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type ViewStyle,
} from 'react-native';
import { drawEntry, useEntries, useSpacing, type ListContent } from './entries';
import { useInSteps } from './use-in-steps';

const LEAST_ROW_HEIGHT = 52;
const ROWS_A_STEP = 2;

/**
 * What a search found, a screenful at a time. It measures nothing, so unlike a virtualised list it
 * can be drawn in the gaps between keys.
 */
export function MatchList<Item>(props: ListContent<Item> & { query: string }) {
  const { query, renderItem, header, footer, empty, columns = 1 } = props;
  const entries = useEntries(props);
  const { cell, gutter, slot } = useSpacing(props);
  const screenful = Math.ceil(useWindowDimensions().height / LEAST_ROW_HEIGHT) * columns;
  const [scrolled, setScrolled] = useState({ query, rows: 0 });
  const extra = scrolled.query === query ? scrolled.rows : 0;
  const wanted = screenful + extra;
  const shown = useInSteps(
    useMemo(() => entries.slice(0, wanted), [entries, wanted]),
    ROWS_A_STEP * columns,
    extra > 0,
  );

  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const answered = useRef(query);
  // The best match is the first row, wherever the last search was scrolled to.
  useLayoutEffect(() => {
    if (answered.current !== query && offset.current > 0) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
    answered.current = query;
  }, [query]);

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    offset.current = contentOffset.y;
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && shown.length === wanted) setScrolled({ query, rows: wanted });
  }

  return (
    <ScrollView
      ref={scroller}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={[gutter, columns > 1 && styles.grid]}
      keyboardShouldPersistTaps="handled"
      // Above 16, Android drops events, and the one that reaches the end may be among them.
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
    >
      {slot(header)}
      {shown.map((entry) => (
        <Cell key={entry.key} style={cell} share={entry.kind === 'item' ? columns : 1}>
          {drawEntry(entry, renderItem)}
        </Cell>
      ))}
      {entries.length === 0 && slot(empty)}
      {shown.length === entries.length && slot(footer)}
    </ScrollView>
  );
}

const Cell = memo(function Cell(props: { style: ViewStyle; share: number; children: ReactNode }) {
  const { style, share, children } = props;
  // On a phone, shares that make exactly 100% can round to more, and the last one wraps.
  return <View style={share > 1 ? [style, { width: `${99.9 / share}%` }] : style}>{children}</View>;
});

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
