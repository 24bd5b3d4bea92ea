import { useEffect, useState } from 'react';

const SETTLE_MS = 400;

/**
 * True for a moment after a control appears, and again whenever `key` changes. A control that confirms something stays
 * disabled for that long, so that the second half of a double tap cannot land on it.
 */
export function useSettling(key?: string | number | boolean): boolean {
  const [state, setState] = useState({ key, settling: true });
  if (state.key !== key) setState({ key, settling: true });

  useEffect(() => {
    const timer = setTimeout(() => setState({ key, settling: false }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return state.settling;
}
