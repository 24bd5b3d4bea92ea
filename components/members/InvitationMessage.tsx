import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { useAction } from '@/hooks/useAction';
import { copied } from '@/lib/clipboard';
import type { ProgramFrame } from '@/lib/reads/parts';
import { toast } from '@/lib/toast';

/** Readymile sends no mail of its own, so the lead passes the invitation on. */
export function InvitationMessage({ program, email }: { program: ProgramFrame; email: string }): ReactNode {
  const { start } = useAction();
  const isWeb = Platform.OS === 'web';
  const message = `${program.me.name} invited you to “${program.name}” on Readymile. Open ${isWeb ? window.location.origin : 'the app'}, sign in with a code sent to ${email}, and accept the invitation.`;

  async function copy(): Promise<void> {
    if (await copied(message)) toast('Copied');
  }

  return (
    <Callout tone="accent" heading={{ title: 'Let them know', icon: 'envelope' }}>
      <Text kind="small">No e-mail goes out by itself. Send them this:</Text>
      <Text selectable>{message}</Text>
      <Wrap>
        <Button grow kind="secondary" icon="clone" label="Copy message" onPress={() => start(copy)} />
        {!isWeb && <Button grow icon="share" label="Share" onPress={() => start(() => Share.share({ message }))} />}
      </Wrap>
    </Callout>
  );
}
