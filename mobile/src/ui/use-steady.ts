import { useCallback, useInsertionEffect, useRef } from 'react';

/** A handler that never changes and always calls the latest one, so a `memo` child can rest. */
export function useSteady<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
