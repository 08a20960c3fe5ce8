import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import type { Scheme } from '@/ui/theme';

export type Appearance = Scheme | 'system';

const KEY = 'appearance';
const listeners = new Set<() => void>();
let current: Appearance = 'system';

/** If storage fails, the choice lasts until the app closes. */
const ignore = () => undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function setAppearance(next: Appearance): void {
  current = next;
  for (const listener of listeners) listener();
  AsyncStorage.setItem(KEY, next).catch(ignore);
}

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(ignore);
  if (stored === 'light' || stored === 'dark') setAppearance(stored);
}

/** The user's choice on this device, and the scheme that it comes to. */
export function useAppearance() {
  const appearance = useSyncExternalStore(subscribe, () => current);
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { appearance, setAppearance, scheme: appearance === 'system' ? system : appearance };
}
