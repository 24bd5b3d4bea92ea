import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { endSession } from '@/lib/auth/session';
import { counted, listed } from '@/lib/format';

export function SignOutButton(): ReactNode {
  const { userId, outbox, drafts } = useWorkspace();
  const unsent = useStore(
    outbox.state,
    ({ waiting, parked, unreadable }) => waiting.length + parked.length + unreadable.length,
  );
  const [asking, setAsking] = useState(false);
  const signOut = (): Promise<void> => endSession(userId);
  const losses = (): string[] => [
    ...(unsent > 0 ? [counted(unsent, 'unsent change')] : []),
    ...(drafts.count() > 0 ? [counted(drafts.count(), 'draft')] : []),
  ];

  return (
    <>
      <Button
        kind="caution"
        icon="sign-out"
        label="Sign out"
        onPress={() => (losses().length > 0 ? setAsking(true) : signOut())}
      />
      {asking && (
        <ConfirmSheet
          title="Sign out and lose unsent work?"
          text={`Signing out deletes ${listed(losses()) || 'nothing'} from this device.`}
          cancelLabel="Stay signed in"
          confirm={{ kind: 'danger', label: 'Sign out', onPress: signOut }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
