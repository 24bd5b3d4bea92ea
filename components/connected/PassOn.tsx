import { type ReactNode, useState } from 'react';
import { Linking, Platform, Share, View } from 'react-native';
import { Button } from '@/components/design/Button';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { useAction } from '@/hooks/useAction';
import { useSettling } from '@/hooks/useSettling';
import { copied } from '@/lib/clipboard';
import { mailLinks, type Message } from '@/lib/mail';
import { toast } from '@/lib/toast';
import { TextButton } from './TextButton';

async function mailed(link: string): Promise<boolean> {
  try {
    await Linking.openURL(link);
    return true;
  } catch {
    toast('No mail program is set up here. Copy or share the message instead.', 'bad');
    return false;
  }
}

const shared = async (message: string): Promise<boolean> => (await Share.share({ message })).action === 'sharedAction';

const WAYS = { copied, shared, mailed };

type Way = keyof typeof WAYS;

export function MessageText({ subject, body }: Message): ReactNode {
  return (
    <View className="gap-0.5 rounded-xl bg-raised p-3">
      <Text kind="strong" selectable>
        {subject}
      </Text>
      <Text selectable>{body}</Text>
    </View>
  );
}

export function CopyAddresses({ addresses }: { addresses: readonly string[] }): ReactNode {
  const { start } = useAction();
  return (
    <TextButton
      icon="clone"
      label="Copy addresses"
      disabled={addresses.length === 0}
      onPress={() => start(async () => (await copied(addresses.join('; '))) && toast('Addresses copied'))}
    />
  );
}

type Props = {
  message: Message;
  addresses: readonly string[];
  disabled?: boolean;
  onPassed(how: { way: Way; hasMailsLeft: boolean }): void;
};

/** Hands a message to the clipboard, the share sheet or the mail program, within the tap, as browsers demand. */
export function PassOn({ message, addresses, disabled: isHeld, onPassed }: Props): ReactNode {
  const { start } = useAction();
  const [mailsOpened, setMailsOpened] = useState(0);
  // The second half of a double tap must not open the next mail.
  const disabled = useSettling(mailsOpened) || isHeld;
  const text = `${message.subject}\n${message.body}`;
  const links = mailLinks(message, addresses);
  const nextLink = links[mailsOpened];

  const pass = (way: Way, content: string): Promise<void> =>
    start(async () => {
      if (!(await WAYS[way](content))) return;
      const hasMailsLeft = way === 'mailed' && mailsOpened + 1 < links.length;
      if (way === 'mailed') setMailsOpened(hasMailsLeft ? mailsOpened + 1 : 0);
      onPassed({ way, hasMailsLeft });
    });

  return (
    <>
      {links.length > 1 && (
        <Text kind="small">
          These addresses take {links.length} mails. Or copy the addresses, and then the message, into one of your own.
        </Text>
      )}
      <Wrap>
        <Button grow kind="secondary" label="Copy" disabled={disabled} onPress={() => pass('copied', text)} />
        {Platform.OS !== 'web' && (
          <Button grow kind="secondary" label="Share" disabled={disabled} onPress={() => pass('shared', text)} />
        )}
        <Button
          grow
          icon="envelope-o"
          label={links.length > 1 ? `Open mail ${mailsOpened + 1} of ${links.length}` : 'Open in my mail'}
          disabled={disabled || !nextLink}
          onPress={() => pass('mailed', nextLink ?? '')}
        />
      </Wrap>
    </>
  );
}
