import type { ReactNode } from 'react';
import { CopyAddresses, MessageText, PassOn } from '@/components/connected/PassOn';
import { Text } from '@/components/design/Text';
import { invitationFor } from '@/lib/invitations';
import type { ProgramFrame } from '@/lib/reads/parts';
import { toast } from '@/lib/toast';

/** Readymile sends no mail of its own, so the lead passes the invitation on. */
export function InvitationMessage({ program, addresses }: { program: ProgramFrame; addresses: string[] }): ReactNode {
  const message = invitationFor(program, addresses);
  return (
    <>
      <Text>No e-mail goes out by itself. Send them this:</Text>
      <MessageText {...message} />
      {addresses.length > 1 && <CopyAddresses addresses={addresses} />}
      <PassOn message={message} addresses={addresses} onPassed={({ way }) => way === 'copied' && toast('Copied')} />
    </>
  );
}
