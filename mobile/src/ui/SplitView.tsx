import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailPaneContext } from './page-context';
import { makeStyles } from './theme';
import { useIsWide } from './use-is-wide';

interface SplitViewProps {
  /** A `Page`. On a phone it is all that shows. */
  list: ReactNode;
  /** The `Page` of the open item, if there is one. */
  detail: ReactNode;
  /** An `EmptyState` for when nothing is open. */
  empty: ReactNode;
}

export function SplitView({ list, detail, empty }: SplitViewProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={isWide ? styles.list : styles.fill}>{list}</View>
      {isWide && (
        <View style={[styles.fill, !detail && styles.vacant]}>
          <DetailPaneContext value>{detail || empty}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: 400, maxWidth: '50%', borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
  vacant: { justifyContent: 'center' },
}));
