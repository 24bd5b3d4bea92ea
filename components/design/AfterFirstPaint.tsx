import { type ReactNode, useDeferredValue } from 'react';

/** For what lies below the fold. React draws it in the background, once the top of the screen is up. */
export function AfterFirstPaint({ unless = false, children }: { unless?: boolean; children: ReactNode }): ReactNode {
  return useDeferredValue(true, unless) && children;
}
