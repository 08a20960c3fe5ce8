import { useEffect, useState } from 'react';

/**
 * The value, one frame late. Not `useDeferredValue`: FlashList resizes its layout table while
 * rendering, so a render that React abandons leaves it out of step with the rows on screen.
 */
export function useNextFrame<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(() => value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
