import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { useIsWide } from '@/ui/use-is-wide';
import { tabRouteName } from './links';
import { registry } from './registry';
import { TABS, type Tab } from './routes';
import { Stack, STACK_OPTIONS, stackScreens } from './stack';
import { TabBar } from './TabBar';

const Bottom = createBottomTabNavigator();

const memberScreens = stackScreens('member');

const hidesBar = (tabRoute: RouteProp<ParamListBase> | undefined) =>
  tabRoute && registry.get(getFocusedRouteNameFromRoute(tabRoute) ?? '')?.hideTabBar;

/** Every tab's stack holds every screen, so Back always returns to where the user was. */
export function Tabs() {
  const wide = useIsWide();
  return (
    <Bottom.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarPosition: wide ? 'left' : 'bottom',
      }}
      tabBar={(bar) =>
        !wide && hidesBar(bar.state.routes[bar.state.index]) ? null : <TabBar {...bar} />
      }
    >
      {TABS.map((tab) => (
        <Bottom.Screen key={tab} name={tabRouteName(tab)}>
          {() => <TabStack tab={tab} />}
        </Bottom.Screen>
      ))}
    </Bottom.Navigator>
  );
}

function TabStack({ tab }: { tab: Tab }) {
  return (
    <Stack.Navigator initialRouteName={tab} screenOptions={STACK_OPTIONS}>
      {memberScreens}
    </Stack.Navigator>
  );
}
