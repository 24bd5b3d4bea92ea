import { type FieldError, useController } from 'react-hook-form';
import type { FieldValue } from '@domain/model';
import type { FieldName } from '@/constants/fields';

export type Field<Value> = {
  value: Value;
  set(value: Value): void;
  error: string | undefined;
  /** Lets the form put the cursor in the input when it is at fault. */
  attach(input: unknown): void;
};

/** One field of the surrounding form. */
export function useField<Value extends FieldValue = FieldValue>(name: FieldName): Field<Value> {
  const { field, fieldState } = useController({ name });
  // A list carries one error per item.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return { value: field.value, set: field.onChange, error: errors.find(Boolean)?.message, attach: field.ref };
}
