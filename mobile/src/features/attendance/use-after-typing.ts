import { useEffect, useRef, useState } from 'react';

const SLOW_REDRAW_MS = 40;
/** A little longer than the gap between two keys. */
const PAUSE_MS = 200;

/**
 * The value, one frame late or, on a phone that has been slow to draw it, once typing pauses, so
 * that keys don't queue behind the rows. Not `useDeferredValue`: FlashList resizes its layout table
 * while rendering, so a render that React abandons leaves it out of step with the rows on screen.
 */
export function useAfterTyping<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  const redraw = useRef({ startedAt: 0, wasSlow: false });

  useEffect(() => {
    const { startedAt } = redraw.current;
    redraw.current.wasSlow = startedAt > 0 && Date.now() - startedAt > SLOW_REDRAW_MS;
  }, [shown]);

  useEffect(() => {
    const show = () => {
      redraw.current.startedAt = Date.now();
      setShown(() => value);
    };
    if (redraw.current.wasSlow) {
      const pause = setTimeout(show, PAUSE_MS);
      return () => clearTimeout(pause);
    }
    const frame = requestAnimationFrame(show);
    return () => cancelAnimationFrame(frame);
  }, [value]);

  return shown;
}
