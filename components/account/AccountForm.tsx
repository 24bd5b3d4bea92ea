import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod/v3';
import type { FieldValues } from '@domain/model';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button, type ButtonProps } from '@/components/design/Button';
import { EnterKey } from '@/components/design/EnterKey';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useRuledForm } from '@/hooks/useRuledForm';

type Props<Fields extends z.AnyZodObject> = {
  fields: Fields;
  values: FieldValues;
  submit: Pick<ButtonProps, 'label' | 'kind'>;
  save(values: z.output<Fields>): Promise<void>;
  children: ReactNode;
};

/** A form about one's own account. It keeps no draft, as it may hold a password. */
export function AccountForm<Fields extends z.AnyZodObject>({
  fields,
  values,
  submit,
  save,
  children,
}: Props<Fields>): ReactNode {
  const form = useRuledForm(fields, values);
  const { busy, start } = useAction();
  const online = useOnline();
  const saveAndClear = form.handleSubmit((entered) => save(entered).then(() => form.resetField('password')));
  const send = (): Promise<void> => start(saveAndClear);
  return (
    <FormProvider {...form}>
      <EnterKey value={online ? send : undefined}>{children}</EnterKey>
      <Button {...submit} busy={busy} disabled={!online} onPress={send} />
      <NeedsConnection action="This" />
    </FormProvider>
  );
}
