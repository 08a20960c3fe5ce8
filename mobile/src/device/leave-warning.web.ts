import { useEffect } from 'react';
import type * as phone from './leave-warning';

export const useLeaveWarning: typeof phone.useLeaveWarning = (active) => {
  useEffect(() => {
    if (!active) return;
    const warn = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [active]);
};
