import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FAB_CLEARANCE } from './Fab';
import { Section } from './Section';
import { space, type Space } from './theme';
import { useHeldWhileCovered } from './use-held-while-covered';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { kind: 'heading'; key: string; title: string; count: number }
  | { kind: 'item'; key: string; item: Item };

interface ListProps<Item> {
  items?: readonly Item[];
  /** In place of `items`: groups under counted headings. Empty groups are left out. */
  sections?: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so keep no state in them. */
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when there are no rows: an `EmptyState`, `Loading` or `ErrorState`. */
  empty?: ReactNode;
  gap?: Space;
  columns?: number;
  /** No gutter and no pull to refresh, for inside a `Sheet`. */
  bare?: boolean;
  /** Starts at the end and follows new rows there, as a conversation does. */
  fromBottom?: boolean;
  onStartReached?: () => void;
  onEndReached?: () => void;
  ref?: Ref<FlashListRef<ListEntry<Item>>>;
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

/** A virtualised list, for a `Page` with `scroll={false}`. */
export function List<Item>(props: ListProps<Item>) {
  const { items, sections, keyOf, renderItem, header, footer, empty, bare, fromBottom } = props;
  const { gap = bare ? 'none' : 'sm', columns = 1, onStartReached, onEndReached, ref } = props;
  const pull = usePullToRefresh();

  const entries = useMemo(() => {
    const rows = (group: readonly Item[], prefix: string) =>
      group.map((item): ListEntry<Item> => ({ kind: 'item', key: prefix + keyOf(item), item }));
    if (!sections) return rows(items ?? [], '');
    return sections.flatMap(({ title, items: group }): ListEntry<Item>[] =>
      group.length === 0
        ? []
        : [
            { kind: 'heading', key: title, title, count: group.length },
            ...rows(group, `${title}/`),
          ],
    );
  }, [items, sections, keyOf]);

  const shown = useHeldWhileCovered(entries);

  // Every cell carries half the gap on each side, so that columns come out equal.
  const cell = { padding: space[gap] / 2 };
  const gutter = {
    padding: space.lg - cell.padding,
    paddingBottom: fromBottom ? space.sm : FAB_CLEARANCE,
  };
  const slot = (content: ReactNode) =>
    content ? <View style={[cell, styles.slot]}>{content}</View> : null;

  return (
    <FlashList
      ref={ref}
      data={shown}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={Cell}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      numColumns={columns}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.kind === 'heading' ? columns : 1;
      }}
      renderItem={({ item: entry }) => (
        <View style={cell}>
          {entry.kind === 'item' ? (
            renderItem(entry.item)
          ) : (
            <Section title={entry.title} count={entry.count} />
          )}
        </View>
      )}
      ListHeaderComponent={slot(header)}
      ListFooterComponent={slot(footer)}
      ListEmptyComponent={slot(empty)}
      contentContainerStyle={bare ? undefined : gutter}
      maintainVisibleContentPosition={fromBottom ? FOLLOW_END : STAY_PUT}
      keyboardShouldPersistTaps="handled"
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      {...(bare || fromBottom ? undefined : pull)}
    />
  );
}

const styles = StyleSheet.create({ slot: { gap: space.md } });
