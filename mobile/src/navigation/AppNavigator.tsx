import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { basePath, linkSource } from '@/device/app-address';
import { useColors, type Colors } from '@/ui/theme';
import { heldLink, holdLink } from './held-link';
import { createLinks, FIRST_SCREEN, TABS_ROUTE } from './links';
import { registry } from './registry';
import type { Phase } from './routes';
import { Stack, STACK_OPTIONS, stackScreens } from './stack';

const APP_NAME = 'Chapter Recruitment';

const links = createLinks(registry, basePath);

function linkingFor(phase: Phase): LinkingOptions<ParamListBase> {
  return {
    ...linkSource(),
    getStateFromPath(address) {
      const place = links.placeAt(address);
      if (links.isAhead(phase, place)) holdLink(place);
      return links.stateOf(phase, place);
    },
    getPathFromState: links.pathOf,
    // With no action, a link that arrives later replaces the state just as the first one does.
    getActionFromState: () => undefined,
  };
}

function navigationTheme({ scheme, page, card, text, border, ink }: Colors) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: { ...base.colors, background: page, card, text, border, primary: ink },
  };
}

interface AppNavigatorProps {
  phase: Phase;
  /** What a member sees: the tabs, with whatever must surround them. */
  MemberRoot: ComponentType;
}

export function AppNavigator({ phase, MemberRoot }: AppNavigatorProps) {
  const container = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const linking = useMemo(() => linkingFor(phase), [phase]);

  useEffect(() => {
    const place = heldLink();
    if (!ready || !place || links.isAhead(phase, place)) return;
    holdLink(null);
    if (links.isOpen(phase, place)) container.resetRoot(links.stateOf(phase, place));
  }, [container, phase, ready]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      onReady={() => setReady(true)}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
    >
      <Stack.Navigator
        initialRouteName={phase === 'member' ? TABS_ROUTE : FIRST_SCREEN[phase]}
        screenOptions={STACK_OPTIONS}
      >
        {phase === 'member' ? (
          <Stack.Screen name={TABS_ROUTE} component={MemberRoot} />
        ) : (
          stackScreens(phase)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
