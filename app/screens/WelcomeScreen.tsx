import type { ReactNode } from 'react';
import { welcomeFields } from '@domain/account';
import { AccountForm } from '@/components/account/AccountForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Doorway } from '@/components/design/Doorway';
import { TextField } from '@/components/design/TextField';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { setPassword } from '@/lib/auth/signIn';
import { saveProfile } from '@/lib/profile';

export function WelcomeScreen(): ReactNode {
  const workspace = useWorkspace();

  async function save({ display_name, password }: { display_name: string; password: string }): Promise<void> {
    if (password) await setPassword(password);
    await saveProfile(workspace, { display_name });
  }

  return (
    <Doorway title="Welcome to Readymile" text="Your name stands beside your ratings and approvals.">
      <AccountForm
        fields={welcomeFields}
        values={{ display_name: '', password: '' }}
        submit={{ label: 'Continue' }}
        save={save}
      >
        <TextField name="display_name" />
        <TextField
          name="password"
          label="Password (optional)"
          hint="At least 8 characters. Without one, you sign in with a code each time."
        />
      </AccountForm>
      <SignOutButton />
    </Doorway>
  );
}
