import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { DetailPaneContext, HeaderTrayContext } from './page-context';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { TitleBar } from './TitleBar';
import { useIsWide } from './use-is-wide';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** At most two `IconButton`s. */
  actions?: ReactNode;
  /** Replaces going back, and shows the chevron even on a first screen. */
  onBack?: () => void;
}

/** Going back within a stack. `canGoBack` won't do, as it is also true on every tab but the first. */
function useStackBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export const PageHeader = memo(function PageHeader({
  title,
  subtitle,
  actions,
  onBack,
}: PageHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const inDetailPane = useContext(DetailPaneContext);
  const appTray = useContext(HeaderTrayContext);
  const stackBack = useStackBack();

  const back = onBack ?? (inDetailPane ? undefined : stackBack);
  // A phone has no room for Back, a title, the page's own actions and the app's as well.
  const isCrowded = Boolean(back && actions) && !isWide;
  const tray = inDetailPane || isCrowded ? null : appTray;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, back && styles.withBack]}>
        {back && <IconButton icon="chevron-back" label="Back" onPress={back} />}
        <TitleBar height={22} />
        <View style={styles.titles}>
          <Text
            variant={back || subtitle ? 'subtitle' : 'title'}
            role="heading"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions || tray ? (
          <View style={styles.tray}>
            {actions}
            {tray}
          </View>
        ) : null}
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  header: {
    backgroundColor: colors.header,
    borderBottomWidth: 1,
    borderBottomColor: colors.headerBorder,
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  withBack: { paddingLeft: space.sm },
  titles: { flex: 1 },
  tray: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.scheme === 'dark' ? colors.header : colors.card,
  },
}));
