import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { NeedsConnection } from '@/components/shared/NeedsConnection';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { useSettling } from '@/hooks/useSettling';
import type { Invitation } from '@/lib/reads/programs';

export function InvitationCard({ invitation, place }: { invitation: Invitation; place: number }): ReactNode {
  const { id: target, program_name, invited_by, role } = invitation;
  const accepting = useCommand(`Accept the invitation to ${program_name}`);
  const declining = useCommand(`Decline the invitation to ${program_name}`);
  // A card that moves up must not take the second half of a double tap.
  const settling = useSettling(place);
  const disabled = !useOnline() || settling || accepting.busy || declining.busy;
  const response = { type: 'member.respond', target } as const;
  return (
    <Callout tone="accent" heading={{ title: 'Invitation', icon: 'envelope' }}>
      <Text kind="heading">{program_name}</Text>
      <Text>
        {invited_by} invited you as a {role}.
      </Text>
      <Wrap>
        <Button
          grow
          kind="secondary"
          label="Decline"
          busy={declining.busy}
          disabled={disabled}
          onPress={() => declining.run({ ...response, accept: false }, 'Invitation declined')}
        />
        <Button
          grow
          label="Accept"
          busy={accepting.busy}
          disabled={disabled}
          onPress={() => accepting.run({ ...response, accept: true }, 'You joined the program')}
        />
      </Wrap>
      <NeedsConnection action="Answering" />
    </Callout>
  );
}
