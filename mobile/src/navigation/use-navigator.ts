import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { Destination } from './routes';
import type { AnyParams } from './screen';

export interface Navigator {
  /** Opens a screen on top of this one, in the current tab. */
  navigate(...to: Destination): void;
  /** Opens a screen in place of this one, as after saving something new. */
  replace(...to: Destination): void;
  /** Returns to the nearest screen of that name, or replaces this one if there is none. */
  backTo(...to: Destination): void;
  goBack(): void;
  /** Changes this screen's parameters, and so its URL. */
  setParams(params: AnyParams): void;
}

/** A stack's first screen is returned to, so that it is never in the stack twice. */
const open =
  (
    otherwise: typeof StackActions.push | typeof StackActions.replace,
    [name, params]: Destination,
  ) =>
  (state: NavigationState): NavigationAction =>
    state.routes[0]?.name === name ? StackActions.popTo(name, params) : otherwise(name, params);

/** Also works outside a screen, where it acts on whichever is showing. */
export function useNavigator(): Navigator {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      navigate: (...to) => navigation.dispatch(open(StackActions.push, to)),
      replace: (...to) => navigation.dispatch(open(StackActions.replace, to)),
      backTo: (...[name, params]) => navigation.dispatch(StackActions.popTo(name, params)),
      goBack: () => navigation.goBack(),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    }),
    [navigation],
  );
}
