import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Place } from './links';
import type { Destination } from './routes';

// Stored, because social sign-in leaves the page and comes back.
const KEY = 'held-link';

let held: Place | null = null;

/** Losing the link only means starting on the first screen. */
const ignore = () => undefined;

export const heldLink = (): Place | null => held;

export function holdLink(place: Place | null): void {
  held = place;
  (place ? AsyncStorage.setItem(KEY, JSON.stringify(place)) : AsyncStorage.removeItem(KEY)).catch(
    ignore,
  );
}

export function restoreHeldLink(): Promise<void> {
  return AsyncStorage.getItem(KEY)
    .then((stored) => {
      if (stored) held = JSON.parse(stored) as Place;
    })
    .catch(ignore);
}

/** Opens a screen as soon as the user reaches its phase. Call it before signing in or joining. */
export function openOnArrival(...[name, params]: Destination): void {
  holdLink({ name, params });
}
