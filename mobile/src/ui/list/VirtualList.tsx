import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../theme';
import { usePullToRefresh } from '../use-pull-to-refresh';
import { drawEntry, useEntries, useSpacing, type ListContent, type ListEntry } from './entries';
import { useHeldWhileCovered } from './use-held-while-covered';

export type ListHandle<Item> = FlashListRef<ListEntry<Item>>;

export interface VirtualListProps<Item> extends ListContent<Item> {
  /** Starts at the end and follows new rows there, as a conversation does. */
  fromBottom?: boolean;
  onStartReached?: () => void;
  onEndReached?: () => void;
  ref?: Ref<ListHandle<Item>>;
}

/** As on phones. The web's default of 500 draws many more rows that nobody sees. */
const DRAW_DISTANCE = 250;
const FOLLOW_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
// FlashList otherwise holds the first visible row in place, which hides rows added or sorted above it.
const STAY_PUT = { disabled: true };

/** A browser reports sizes late, and FlashList throws at one for a row that has gone since. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const shownAt = useRef<number>(null);
  useLayoutEffect(() => {
    shownAt.current = index;
    return () => {
      shownAt.current = null;
    };
  }, [index]);
  return <View {...props} onLayout={(event) => shownAt.current === index && onLayout?.(event)} />;
}

/**
 * Never change its rows in a transition: FlashList resizes its layout table while rendering, so a
 * render that React abandons leaves it out of step with the rows on screen.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const { renderItem, header, footer, empty, bare, fromBottom } = props;
  const { columns = 1, onStartReached, onEndReached, ref } = props;
  const pull = usePullToRefresh();
  const entries = useHeldWhileCovered(useEntries(props));
  const { cell, gutter, slot } = useSpacing(props);

  return (
    <FlashList
      ref={ref}
      data={entries}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={Cell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      numColumns={columns}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.kind === 'heading' ? columns : 1;
      }}
      renderItem={({ item: entry }) => <View style={cell}>{drawEntry(entry, renderItem)}</View>}
      ListHeaderComponent={slot(header)}
      ListFooterComponent={slot(footer)}
      ListEmptyComponent={slot(empty)}
      contentContainerStyle={fromBottom ? { ...gutter, paddingBottom: space.sm } : gutter}
      maintainVisibleContentPosition={fromBottom ? FOLLOW_END : STAY_PUT}
      keyboardShouldPersistTaps="handled"
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      {...(bare || fromBottom ? undefined : pull)}
    />
  );
}
