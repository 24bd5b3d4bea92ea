import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { nameFields, passwordFields } from '@domain/account';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Avatar } from '@/components/design/Avatar';
import { Callout } from '@/components/design/Callout';
import { Card, CardTitle } from '@/components/design/Card';
import { Choice } from '@/components/design/Choice';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { setPassword } from '@/lib/auth/signIn';
import { saveProfile } from '@/lib/profile';
import { pushStatus } from '@/lib/push/gateway';
import type { Profile } from '@/lib/reads/envelope';
import { toast } from '@/lib/toast';
import { AccountForm } from './AccountForm';

export function NameCard({ profile: { display_name, email } }: { profile: Profile }): ReactNode {
  const workspace = useWorkspace();
  return (
    <Card>
      <Row leading={<Avatar name={display_name} />} title={display_name} detail={email} />
      <AccountForm
        fields={nameFields}
        values={{ display_name }}
        submit={{ label: 'Save name', kind: 'secondary' }}
        save={(values) => saveProfile(workspace, values).then(() => toast('Name saved'))}
      >
        <TextField name="display_name" />
      </AccountForm>
    </Card>
  );
}

export function PasswordCard(): ReactNode {
  return (
    <Card>
      <AccountForm
        fields={passwordFields}
        values={{ password: '' }}
        submit={{ label: 'Save password', kind: 'secondary' }}
        save={({ password }) => setPassword(password).then(() => toast('Password saved'))}
      >
        <TextField name="password" label="New password" hint="At least 8 characters." />
      </AccountForm>
    </Card>
  );
}

export function NotificationsCard({ profile }: { profile: Profile }): ReactNode {
  const workspace = useWorkspace();
  const { busy, start } = useAction();
  const online = useOnline();
  const problem = useStore(pushStatus, (status) => profile.push_enabled && status.problem);
  return (
    <Card>
      <CardTitle title="Notifications" icon="bell" />
      <Choice
        role="switch"
        title="Notify me"
        detail="What waits for you, and news of your gates and items"
        checked={profile.push_enabled}
        disabled={busy || !online}
        onPress={() => start(() => saveProfile(workspace, { push_enabled: !profile.push_enabled }))}
      />
      <NeedsConnection action="This" />
      {problem === 'denied' && (
        <Callout
          tone="warn"
          lead="Notifications are blocked on this device."
          text="Allow them in its settings. Until then you find them under the bell."
        />
      )}
      {problem === 'unavailable' && <Text kind="small">On this device you find them under the bell.</Text>}
    </Card>
  );
}
