import { type ReactNode, useState } from 'react';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { useSettling } from '@/hooks/useSettling';
import { isolate } from '@/lib/bidi';
import type { Invitation } from '@/lib/reads/envelope';
import { sayStillSending } from './form/FormSheet';
import { NeedsConnection } from './NeedsConnection';

function InvitationCard({ invitation, place }: { invitation: Invitation; place: number }): ReactNode {
  const { id: target, program_name, invited_by, role } = invitation;
  const accepting = useCommand(`Accept the invitation to ${isolate(program_name)}`);
  const declining = useCommand(`Decline the invitation to ${isolate(program_name)}`);
  // An answered card stays until the next read, and takes no second answer meanwhile.
  const [step, setStep] = useState<'open' | 'asking' | 'accepted' | 'declined'>('open');
  // A card that moves up must not take the second half of a double tap.
  const settling = useSettling(place);
  const offline = !useOnline();
  const disabled =
    offline || settling || accepting.busy || declining.busy || step === 'accepted' || step === 'declined';
  const response = { type: 'member.respond', target } as const;

  const accept = (): Promise<void> =>
    accepting.run({ ...response, accept: true }, 'You joined the program', { onDone: () => setStep('accepted') });
  const decline = (): Promise<void> =>
    declining.run({ ...response, accept: false }, 'Invitation declined', { onDone: () => setStep('declined') });

  function stopAsking(): void {
    if (declining.busy) sayStillSending();
    setStep('open');
  }

  return (
    <Callout tone="accent" heading={{ title: 'Invitation', icon: 'envelope' }}>
      <Text kind="heading">{program_name}</Text>
      <Text>
        {isolate(invited_by)} invited you as a {role}.
      </Text>
      <Wrap>
        <Button grow kind="secondary" label="Decline" disabled={disabled} onPress={() => setStep('asking')} />
        <Button grow label="Accept" busy={accepting.busy || step === 'accepted'} disabled={disabled} onPress={accept} />
      </Wrap>
      <NeedsConnection action="Answering" />
      {step === 'asking' && (
        <ConfirmSheet
          title="Decline this invitation?"
          text={`Anything prepared for you in “${isolate(program_name)}” becomes Unassigned. To join later, a lead must invite you again.`}
          confirm={{ kind: 'danger', label: 'Decline', busy: declining.busy, disabled: offline, onPress: decline }}
          onClose={stopAsking}
        />
      )}
    </Callout>
  );
}

export function Invitations({ invitations }: { invitations: Invitation[] }): ReactNode {
  return (
    <Capped items={invitations} first={2} noun="invitations">
      {(invitation, place) => <InvitationCard key={invitation.id} invitation={invitation} place={place} />}
    </Capped>
  );
}
