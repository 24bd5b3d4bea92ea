import { startTransition, useOptimistic } from 'react';

/**
 * An input's value, showing each change at once. A value held outside a sheet arrives one render later, and in between
 * a phone's input would put the old one back and lose its caret.
 */
export function useEcho<Value, Typed extends Value = Value>(
  value: Value,
  onChange?: (next: Typed) => void,
): [Value, (next: Typed) => void] {
  const [shown, show] = useOptimistic(value, (_old, next: Typed) => next);

  function change(next: Typed): void {
    startTransition(() => show(next));
    onChange?.(next);
  }

  return [shown, change];
}
