import { useRef } from 'react';

const DOUBLE_TAP_MS = 300;

/** Acts on the first tap at once, and drops the second tap of an accidental pair. */
export function useSingleTap(onPress: (() => unknown) | undefined): () => void {
  const lastTapAt = useRef(0);
  return () => {
    const now = Date.now();
    // The distance is absolute so that setting the clock back can't lock the control.
    if (Math.abs(now - lastTapAt.current) < DOUBLE_TAP_MS) return;
    lastTapAt.current = now;
    onPress?.();
  };
}
