import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** A value that follows `value` once typing pauses. */
export function useDebounced(value: string): string {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
}
