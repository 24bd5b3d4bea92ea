import { type ReactNode, useState } from 'react';
import { Button } from '@/components/design/Button';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useGo } from '@/hooks/useGo';
import { useOnline } from '@/hooks/useOnline';
import { deleteAccount, type NamedProgram } from '@/lib/profile';

export function DeleteAccount(): ReactNode {
  const workspace = useWorkspace();
  const go = useGo();
  const offline = !useOnline();
  const { busy, start } = useAction();
  const [asking, setAsking] = useState(false);
  const [needingALead, setNeedingALead] = useState<NamedProgram[]>([]);

  async function confirm(): Promise<void> {
    setNeedingALead(await deleteAccount(workspace));
    setAsking(false);
  }

  return (
    <>
      <Button
        kind="caution"
        icon="trash-o"
        label="Delete my account"
        busy={busy && !asking}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Delete your account?"
          text="You leave every program, and what you own becomes Unassigned. Your sign-in, profile, address, devices, notifications and unsent work are deleted. This cannot be undone."
          confirm={{ kind: 'danger', label: 'Delete account', busy, disabled: offline, onPress: () => start(confirm) }}
          onClose={() => setAsking(false)}
        >
          <Text>
            <Text kind="strong">What stays:</Text> the programs, and their records and history as they were written,
            with your name beside your ratings, verdicts and comments.
          </Text>
        </ConfirmSheet>
      )}
      {needingALead.length > 0 && (
        <Sheet title="Name another lead first" onClose={() => setNeedingALead([])}>
          <Text>
            Your account is not deleted yet. You are the only lead of these programs, and they have other members.
          </Text>
          {needingALead.map(({ id, name }) => (
            <Row key={id} title={name} detail="Open its members" onPress={() => go.navigate('Members', { id })} />
          ))}
        </Sheet>
      )}
    </>
  );
}
