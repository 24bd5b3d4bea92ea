import { type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold. React draws it in the background, once the top of the screen is up. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
