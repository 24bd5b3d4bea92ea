import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** A value that follows `value` once that has stood still for a while. */
export function useDebounced<Value>(value: Value, pause = TYPING_PAUSE_MS, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  const settle = useMemo(() => debounce(setSettled, pause), [pause]);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);
  return settled;
}
