import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { codeFields } from '@domain/account';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button } from '@/components/design/Button';
import { TextField } from '@/components/design/TextField';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useRuledForm } from '@/hooks/useRuledForm';
import { sendCode, signInWithCode } from '@/lib/auth/signIn';
import { toast } from '@/lib/toast';

export function CodeForm({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const form = useRuledForm(codeFields, { code: '' });
  const verifying = useAction();
  const resending = useAction();
  const offline = !useOnline();

  const verify = (): Promise<void> => verifying.start(form.handleSubmit(({ code }) => signInWithCode(email, code)));
  const resend = (): Promise<void> =>
    resending.start(() => sendCode(email).then(() => toast('A new code is on its way')));

  return (
    <FormProvider {...form}>
      <TextField name="code" autoFocus onSubmitEditing={verify} />
      <Button label="Sign in" busy={verifying.busy} disabled={offline} onPress={verify} />
      <NeedsConnection action="Signing in" />
      <Button kind="secondary" label="Resend code" busy={resending.busy} disabled={offline} onPress={resend} />
      <Button kind="quiet" label="Back" onPress={onBack} />
    </FormProvider>
  );
}
