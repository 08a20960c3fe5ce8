import type { Permission } from '@chapter/domain/members/roles';
import type { ComponentType } from 'react';
import type { Route, ScreenName, ScreenParams, SHARED_ROUTES } from './routes';

export interface ScreenProps<Name extends ScreenName> {
  params: ScreenParams[Name];
}

export type ScreenOptions<Props> = {
  /** A member without it sees an explanation in place of the screen. */
  permission?: Permission;
  /** On a phone. The side rail always stays. */
  hideTabBar?: boolean;
  /** For a tab's own screen: true puts a dot on the tab. */
  useWaiting?: () => boolean;
} & (
  | { component: ComponentType<Props>; load?: never }
  | { load: () => Promise<ComponentType<Props>>; component?: never }
);

/** What a feature's `screens.ts` exports. A screen that isn't shared brings its own route. */
export type Screens = {
  [Name in ScreenName]?: ScreenOptions<ScreenProps<Name>> &
    (Name extends keyof typeof SHARED_ROUTES ? Partial<Route> : Route);
};

export type AnyParams = Record<string, string | undefined>;

export type AnyScreen = Route & ScreenOptions<{ params: AnyParams }>;
