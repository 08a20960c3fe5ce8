import { useEffect, useState } from 'react';

/**
 * The value as it was when the screen was covered, until its effects run again. On web a covered
 * screen's effects are cleaned up, and in that state FlashList crashes if its data gets shorter.
 * The value must keep its identity between draws.
 */
export function useHeldWhileCovered<Value extends object>(value: Value): Value {
  const [covered, setCovered] = useState(false);
  const [held, setHeld] = useState(value);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the effect running is the signal
    setCovered(false);
    return () => setCovered(true);
  }, []);
  if (!covered && held !== value) setHeld(value);
  return covered ? held : value;
}
