import { type ReactNode, useEffect, useState } from 'react';
import { CodeForm } from '@/components/account/CodeForm';
import { PasswordForm } from '@/components/account/PasswordForm';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { Callout } from '@/components/design/Callout';
import { Doorway } from '@/components/design/Doorway';
import { awaitedAddress, stopAwaitingCode } from '@/lib/auth/awaitedCode';

export function SignInScreen({ expired }: { expired: boolean }): ReactNode {
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });

  useEffect(() => {
    void awaitedAddress().then((address) => address && setStep({ email: address, codeSent: true }));
  }, []);

  function back(): void {
    void stopAwaitingCode();
    setStep({ email, codeSent: false });
  }

  if (codeSent) {
    return (
      <Doorway title="Check your e-mail" text={`We sent a one-time code to ${email}.`}>
        <CodeForm email={email} onBack={back} />
      </Doorway>
    );
  }
  return (
    <Doorway title="Readymile" text="Know whether your program is ready, and why not.">
      {expired && (
        <Callout
          tone="warn"
          lead="Your sign-in has ended."
          text="Sign in again. Unsent work is kept for your account."
        />
      )}
      <PasswordForm email={email} onCodeSent={(address) => setStep({ email: address, codeSent: true })} />
      <PrivacyLink />
    </Doorway>
  );
}
