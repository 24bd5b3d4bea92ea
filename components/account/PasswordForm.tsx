import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { signInFields } from '@domain/account';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button } from '@/components/design/Button';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useRuledForm } from '@/hooks/useRuledForm';
import { sendCode, signInWithPassword } from '@/lib/auth/signIn';

type Props = { email: string; onCodeSent(email: string): void };

export function PasswordForm({ email, onCodeSent }: Props): ReactNode {
  const form = useRuledForm(signInFields, { email, password: '' });
  const signingIn = useAction();
  const sending = useAction();
  const offline = !useOnline();

  const signIn = (): Promise<void> =>
    signingIn.start(form.handleSubmit((values) => signInWithPassword(values.email, values.password)));

  async function askForCode(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const address = signInFields.shape.email.parse(form.getValues('email'));
    await sendCode(address);
    onCodeSent(address);
  }

  return (
    <FormProvider {...form}>
      <TextField name="email" autoComplete="email" onSubmitEditing={() => form.setFocus('password')} />
      <TextField name="password" autoComplete="current-password" onSubmitEditing={signIn} />
      <Button label="Sign in" busy={signingIn.busy} disabled={offline} onPress={signIn} />
      <NeedsConnection action="Signing in" />
      <Text kind="small" className="mt-2 text-center">
        New here, or no password at hand?
      </Text>
      <Button
        kind="secondary"
        icon="envelope-o"
        label="Send me a code"
        busy={sending.busy}
        disabled={offline}
        onPress={() => sending.start(askForCode)}
      />
    </FormProvider>
  );
}
