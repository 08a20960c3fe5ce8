import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchApp(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the screen is on top and the app is in front. */
export function useIsShowing(): boolean {
  const inFront = useSyncExternalStore(watchApp, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
