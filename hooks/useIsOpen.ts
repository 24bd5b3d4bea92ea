import { useEffect, useRef } from 'react';

/** For a request that may outlive its form: tells whether the component is still there. */
export function useIsOpen(): () => boolean {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
    };
  }, []);
  return () => open.current;
}
