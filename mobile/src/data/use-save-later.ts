import { useEffect, useEffectEvent } from 'react';
import { useConnection } from './hooks';
import { ignore } from './timing';

const EVERY_MS = 10_000;

/** Calls `save` every few seconds while something waits, so that many changes make one write. */
export function useSaveLater(waiting: boolean, save: () => Promise<unknown>) {
  const { online } = useConnection();
  const attempt = useEffectEvent(() => void save().catch(ignore));
  useEffect(() => {
    if (!waiting || !online) return;
    const timer = setInterval(() => attempt(), EVERY_MS);
    return () => clearInterval(timer);
  }, [waiting, online]);
}
