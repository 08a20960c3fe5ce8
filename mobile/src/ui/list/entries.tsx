import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FAB_CLEARANCE } from '../Fab';
import { Section } from '../Section';
import { space, type Space } from '../theme';

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { kind: 'heading'; key: string; title: string; count: number }
  | { kind: 'item'; key: string; item: Item };

export interface ListContent<Item> {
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
}

export function useEntries<Item>({ items, sections, keyOf }: ListContent<Item>) {
  return useMemo(() => {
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
}

export function drawEntry<Item>(entry: ListEntry<Item>, renderItem: (item: Item) => ReactNode) {
  if (entry.kind === 'item') return renderItem(entry.item);
  return <Section title={entry.title} count={entry.count} />;
}

/** Every cell carries half the gap on each side, so that columns come out equal. */
export function useSpacing({ bare, gap = bare ? 'none' : 'sm' }: { bare?: boolean; gap?: Space }) {
  return useMemo(() => {
    const padding = space[gap] / 2;
    const { cell, gutter } = StyleSheet.create<Record<'cell' | 'gutter', ViewStyle>>({
      cell: { padding },
      gutter: bare ? {} : { padding: space.lg - padding, paddingBottom: FAB_CLEARANCE },
    });
    /** Wraps a header, a footer or an empty state. */
    const slot = (content: ReactNode) =>
      content ? <View style={[cell, styles.slot]}>{content}</View> : null;
    return { cell, gutter, slot };
  }, [bare, gap]);
}

const styles = StyleSheet.create({ slot: { width: '100%', gap: space.md } });
