import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { Phase, Route, Tab } from './routes';
import type { AnyParams } from './screen';

export interface Place {
  name: string;
  params?: AnyParams;
  /** The address as it was typed, kept for the not-found screen. */
  path?: string;
}

type State = PartialState<NavigationState>;

export const FIRST_SCREEN = {
  signedOut: 'SignIn',
  noChapter: 'ChapterSetup',
  member: 'Home',
} as const satisfies Record<Phase, string>;

/** The root stack's one route while the user is in a chapter. */
export const TABS_ROUTE = 'Tabs';

export const tabRouteName = (tab: Tab) => `${tab}Tab`;

export const existsIn = (phase: Phase, { phases = ['member'] }: Route) => phases.includes(phase);

/** Converts between paths, places and navigation state. A path doesn't depend on the open tab. */
export function createLinks(routes: ReadonlyMap<string, Route>, basePath: string) {
  const config = {
    screens: Object.fromEntries([...routes].map(([name, { path }]) => [name, path])),
  };

  function placeAt(path: string): Place {
    const within = path.startsWith(basePath) ? path.slice(basePath.length) : path;
    const route = getStateFromPath(within, config)?.routes[0];
    if (!route || route.name === 'NotFound') return { name: 'NotFound', path };
    // A key repeated in the query is parsed as a list, which no screen expects.
    const params = Object.entries(route.params ?? {}).filter(([, v]) => typeof v === 'string');
    return { name: route.name, params: Object.fromEntries(params) };
  }

  function pathOf(state: State | NavigationState): string {
    const { name = FIRST_SCREEN.member, params = {}, path } = findFocusedRoute(state) ?? {};
    if (name === 'NotFound' && path) return path;
    // A tab's stack has no state until it mounts, so the tab stands for its own screen.
    const screen = [...routes.keys()].find((known) => name === known || name === `${known}Tab`);
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    const route = { name: screen ?? FIRST_SCREEN.member, params: Object.fromEntries(given) };
    return basePath + getPathFromState({ routes: [route] }, config);
  }

  function isOpen(phase: Phase, place: Place): boolean {
    const route = routes.get(place.name);
    return route !== undefined && existsIn(phase, route);
  }

  /** The place on top of its tab's own screen, or the phase's first screen if it isn't open yet. */
  function stateOf(phase: Phase, wanted: Place): State {
    const place = isOpen(phase, wanted) ? wanted : { name: FIRST_SCREEN[phase] };
    const above = (root: string) => ({
      routes: place.name === root ? [place] : [{ name: root }, place],
    });
    if (phase !== 'member') return above(FIRST_SCREEN[phase]);
    const tab = routes.get(place.name)?.tab ?? 'Home';
    const tabs = { routes: [{ name: tabRouteName(tab), state: above(tab) }] };
    return { routes: [{ name: TABS_ROUTE, state: tabs }] };
  }

  /** True for a link worth keeping until the user has signed in or joined a chapter. */
  function isAhead(phase: Phase, place: Place): boolean {
    if (phase === 'member' || isOpen(phase, place)) return false;
    if (place.name === FIRST_SCREEN.member || place.name === FIRST_SCREEN.noChapter) return false;
    return isOpen('noChapter', place) || isOpen('member', place);
  }

  return { placeAt, pathOf, isOpen, isAhead, stateOf };
}
