import { useRef } from 'react';

const DOUBLE_TAP_MS = 300;

/** Acts on the first tap at once, and drops the second tap of an accidental pair. */
export function useSingleTap<Args extends unknown[]>(
  onPress: ((...args: Args) => unknown) | undefined,
): (...args: Args) => void {
  const lastTapAt = useRef(0);
  return (...args) => {
    const now = Date.now();
    // The distance is absolute so that setting the clock back can't lock the control.
    if (Math.abs(now - lastTapAt.current) < DOUBLE_TAP_MS) return;
    lastTapAt.current = now;
    onPress?.(...args);
  };
}
