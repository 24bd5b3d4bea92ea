import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { isEmpty } from '@domain/changes';
import { DraftList } from '@/components/connected/sync/DraftList';
import { Button } from '@/components/design/Button';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { endSession } from '@/lib/auth/session';
import { counted, listed } from '@/lib/format';

export function SignOutButton(): ReactNode {
  const { userId, outbox, drafts } = useWorkspace();
  const typed = [...useStore(drafts.state).values()].filter(({ values }) => !isEmpty(values)).length;
  const queued = useStore(
    outbox.state,
    ({ waiting, parked, unreadable }) => waiting.length + parked.length + unreadable.length,
  );
  const [asking, setAsking] = useState(false);
  const signOut = (): Promise<void> => endSession(userId);
  const losses = [
    ...(queued > 0 ? [counted(queued, 'unsent change')] : []),
    ...(typed > 0 ? [counted(typed, 'draft')] : []),
  ];

  return (
    <>
      <Button
        kind="caution"
        icon="sign-out"
        label="Sign out"
        onPress={() => (losses.length > 0 ? setAsking(true) : signOut())}
      />
      {asking && (
        <ConfirmSheet
          title="Sign out and lose unsent work?"
          text={`Signing out deletes ${listed(losses) || 'nothing'} from this device.`}
          cancelLabel="Stay signed in"
          confirm={{ kind: 'danger', label: 'Sign out', onPress: signOut }}
          onClose={() => setAsking(false)}
        >
          <DraftList detail="Not saved. Copy from it what you need." />
        </ConfirmSheet>
      )}
    </>
  );
}
