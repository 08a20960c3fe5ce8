import type { ReactNode } from 'react';

/** Stops a covered screen from redrawing. On a phone the navigators' `freezeOnBlur` does it. */
export function RestWhenHidden({ children }: { children: ReactNode }): ReactNode {
  return children;
}
