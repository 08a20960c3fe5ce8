import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchList } from './list/MatchList';
import { VirtualList, type VirtualListProps } from './list/VirtualList';

export type { ListSection } from './list/entries';
export type { ListHandle } from './list/VirtualList';

interface ListProps<Item> extends VirtualListProps<Item> {
  /** What was typed to find these rows, from a `QueryField`. */
  query?: string;
}

/** Skips every draw during a search, and so is still there, where it was left, when that ends. */
const Browsed = memo(VirtualList, (_, next: ListProps<unknown>) =>
  Boolean(next.query),
) as typeof VirtualList;

/** A list of any length, for a `Page` with `scroll={false}`. */
export function List<Item>(props: ListProps<Item>) {
  const { query } = props;
  return (
    <View style={styles.fill}>
      {query ? <MatchList {...props} query={query} /> : null}
      <View
        // A phone would otherwise move the list to another parent view whenever it is hidden.
        collapsable={false}
        aria-hidden={Boolean(query)}
        style={[styles.fill, query ? styles.unseen : null]}
      >
        <Browsed {...props} />
      </View>
    </View>
  );
}

// Only browsers know `contentVisibility`, which also takes the rows out of the Tab order.
const UNSEEN = { opacity: 0, pointerEvents: 'none', contentVisibility: 'hidden' } as const;

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: UNSEEN });
