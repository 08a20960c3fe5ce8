import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The time, renewed each minute, so that "today" and "overdue" stay true on a screen left open. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
