import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { existsIn } from './links';
import { registry } from './registry';
import type { Phase } from './routes';
import type { AnyParams } from './screen';
import { hostFor } from './screen-host';

export const Stack = createNativeStackNavigator<Record<string, AnyParams | undefined>>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  freezeOnBlur: true,
};

const hosted = [...registry].map(([name, screen]) => ({ name, screen, Host: hostFor(screen) }));

/** The phase's screens, as children for a `Stack.Navigator`. */
export function stackScreens(phase: Phase) {
  return hosted
    .filter(({ screen }) => existsIn(phase, screen))
    .map(({ name, screen, Host }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={Host}
        navigationKey={phase}
        options={{ title: screen.title }}
      />
    ));
}
