import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';
import type { FieldValues } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { toast } from '@/lib/toast';

export type RuledForm<Fields extends z.AnyZodObject> = UseFormReturn<FieldValues, unknown, z.output<Fields>>;

/** A form that holds text as it is typed, and hands over what the domain's rules make of it. */
export const useRuledForm = <Fields extends z.AnyZodObject>(fields: Fields, values: FieldValues): RuledForm<Fields> =>
  useForm<FieldValues, unknown, z.output<Fields>>({ defaultValues: values, resolver: standardSchemaResolver(fields) });

/** Puts a refusal beside the field at fault, or in a toast when the form has no such field. */
export function showRefusal(
  form: Pick<UseFormReturn<FieldValues>, 'getValues' | 'setError'>,
  { field, message }: Refusal,
): void {
  if (field && field in form.getValues()) form.setError(field, { message }, { shouldFocus: true });
  else toast(message, 'bad');
}
