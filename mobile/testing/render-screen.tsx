import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Look } from '@/app/Look';
import { ClientProvider } from '@/data/ClientProvider';
import { seededClient, type Seed } from '@/data/testing/seeded-client';

const Stack = createNativeStackNavigator();
const Previous = () => null;

/** Draws one screen, on top of a blank one, with the real store holding the seed's rows. */
export async function renderScreen(element: ReactElement, seed: Seed = {}) {
  const client = await seededClient(seed);
  const container = createNavigationContainerRef();
  /** The screens that it asked for, in order. None of them is drawn. */
  const opened: { name: string; params?: object }[] = [];

  render(
    <ClientProvider client={client}>
      <Look>
        <NavigationContainer
          ref={container}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
          onUnhandledAction={({ payload }) => {
            const { name, params } = payload as (typeof opened)[number];
            opened.push({ name, params });
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={Previous} />
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Look>
    </ClientProvider>,
  );
  await settle();

  return { client, opened, wentBack: () => container.getCurrentRoute()?.name === 'Previous' };
}

/** Lets the promises that an action started run out, and draws the result. */
export async function settle(action?: () => unknown) {
  const tick = () => new Promise((resolve) => setTimeout(resolve));
  await act(async () => {
    action?.();
    await tick();
  });
  // React draws only as `act` ends, and what it draws may start more work.
  await act(tick);
}

export const press = (name: string | RegExp, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

export const typeInto = (label: string | RegExp, text: string) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
