import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/**
 * How far down the window the keyboard starts, while it is up. For a sheet or a toast:
 * `KeyboardAvoidingView` never learns of a keyboard that opened before it was mounted.
 */
export function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => Keyboard.metrics()?.screenY);

  useEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent) => setTop(endCoordinates.screenY);
    const hide = () => setTop(undefined);
    // Only iOS gives notice, and a view that mounts while the keyboard moves has missed it.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions" on, iOS reports 0 for a keyboard that is leaving.
  return top || undefined;
}
