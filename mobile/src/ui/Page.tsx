import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE } from './Fab';
import { DetailPaneContext, PageBannerContext } from './page-context';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { makeStyles, size, space } from './theme';
import { useIsWide } from './use-is-wide';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface PageProps extends PageHeaderProps {
  /** Pinned beneath the header: a search field, filters, a week strip. */
  toolbar?: ReactNode;
  /** False gives an unpadded body that fills the page, for a `List`. */
  scroll?: boolean;
  /** Lifts the limit on the content's width, for a board. */
  fullWidth?: boolean;
  /** A row pinned above the keyboard and the home bar: buttons, a composer, a `BottomBar`. */
  footer?: ReactNode;
  fab?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Page(props: PageProps) {
  const { toolbar, scroll = true, fullWidth, footer, fab, scrollRef, children, ...header } = props;
  const styles = useStyles();
  const banner = useContext(PageBannerContext);
  const inDetailPane = useContext(DetailPaneContext);
  const pull = usePullToRefresh();
  const paddingBottom = useHomeBarInset();
  const column = !fullWidth && styles.column;

  return (
    // The keyboard covers the home bar, so the room left for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}
    >
      <PageHeader {...header} />
      {inDetailPane ? null : banner}
      {toolbar ? <View style={[column, styles.toolbar]}>{toolbar}</View> : null}
      <View style={[styles.fill, !footer && { marginBottom: paddingBottom }]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull && <RefreshControl {...pull} />}
            contentContainerStyle={[column, styles.content, fab ? styles.aboveFab : null]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {fab ? <View style={styles.fab}>{fab}</View> : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={[column, styles.footerRow]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The room to leave for the home bar, unless a tab bar beneath the page leaves it. */
function useHomeBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasSideRail = useIsWide();
  return inTabs && !hasSideRail ? 0 : bottom;
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  aboveFab: { paddingBottom: FAB_CLEARANCE },
  fab: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
