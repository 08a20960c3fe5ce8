import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, type IconName } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { makeStyles, radius, space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { registry } from './registry';
import { SHARED_ROUTES, TABS, type Tab } from './routes';

const ICONS: Record<Tab, [selected: IconName, resting: IconName]> = {
  Home: ['home', 'home-outline'],
  Pnms: ['people', 'people-outline'],
  Events: ['calendar', 'calendar-outline'],
  Tasks: ['checkbox', 'checkbox-outline'],
  More: ['grid', 'grid-outline'],
};

/** A flat bar on a phone, and a side rail at laptop width. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const wide = useIsWide();

  function press(index: number) {
    const route = state.routes[index];
    if (!route) return;
    // The open tab's stack hears this and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + space.md, marginLeft: insets.left }]
          : [styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]
      }
    >
      {TABS.map((tab, index) => (
        <TabItem
          key={tab}
          tab={tab}
          wide={wide}
          selected={index === state.index}
          onPress={() => press(index)}
        />
      ))}
    </View>
  );
}

interface TabItemProps {
  tab: Tab;
  wide: boolean;
  selected: boolean;
  onPress: () => void;
}

const useNothingWaiting = () => false;

function TabItem({ tab, wide, selected, onPress }: TabItemProps) {
  const styles = useStyles();
  const useWaiting = registry.get(tab)?.useWaiting ?? useNothingWaiting;
  const waiting = useWaiting();
  const { title } = SHARED_ROUTES[tab];
  const color = selected ? 'accentText' : 'muted';
  return (
    <Tap
      role="tab"
      label={waiting ? `${title}, something is waiting` : title}
      aria-selected={selected}
      onPress={onPress}
      style={wide ? [styles.railItem, selected && styles.railSelected] : styles.barItem}
    >
      {!wide && <View style={[styles.dot, selected && styles.selectedDot]} />}
      <View>
        <Icon name={ICONS[tab][selected ? 0 : 1]} size={22} color={color} />
        {waiting && <View style={styles.waiting} />}
      </View>
      <Text
        variant={wide ? 'strong' : 'caps'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  barItem: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
  rail: {
    width: 188,
    gap: space.xs,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  railSelected: { backgroundColor: colors.tint.gold.fill },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  selectedDot: { backgroundColor: colors.accent },
  waiting: {
    position: 'absolute',
    top: -3,
    right: -6,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.tint.green.solid,
  },
}));
