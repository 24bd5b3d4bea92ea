import { type ReactNode, useState } from 'react';
import { Linking, Platform, Share, View } from 'react-native';
import { without } from '@domain/lists';
import { Button } from '@/components/common/Button';
import { Capped } from '@/components/common/Capped';
import { Choice } from '@/components/common/Choice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { NeedsConnection } from '@/components/shared/NeedsConnection';
import { TextButton } from '@/components/shared/TextButton';
import { useAction } from '@/hooks/useAction';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { useSettling } from '@/hooks/useSettling';
import { useToday } from '@/hooks/useToday';
import { copied } from '@/lib/clipboard';
import { counted, nameOf } from '@/lib/format';
import type { Awaited } from '@/lib/obstacles';
import type { Gate } from '@/lib/reads/milestone';
import { awaitedInWords, mailLinks, reminderFor } from '@/lib/reminder';
import { toast } from '@/lib/toast';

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

export function RemindSheet({ gate, people, onClose }: { gate: Gate; people: Awaited[]; onClose(): void }): ReactNode {
  const today = useToday(gate.program);
  const online = useOnline();
  const passing = useAction();
  const reminding = useCommand('Reminder');
  const [leftOut, setLeftOut] = useState<Awaited[]>([]);
  const [mailsOpened, setMailsOpened] = useState(0);
  const [isLogged, setLogged] = useState(false);
  // The second half of a double tap must not open the next mail.
  const settling = useSettling(mailsOpened);

  const chosen = without(people, leftOut);
  const howMany = counted(chosen.length, 'person', 'people');
  const reminder = reminderFor(gate, chosen, today);
  const message = `${reminder.subject}\n${reminder.body}`;
  const addresses = chosen.flatMap(({ member }) => gate.contacts[member]?.email ?? []);
  const links = mailLinks(reminder, addresses);
  const nextLink = links[mailsOpened];
  const disabled = !online || settling || chosen.length === 0;

  /** The other program opens within the tap, as browsers demand, and nobody waits for the server. */
  const passOn = (leaves: () => Promise<boolean>, afterwards = onClose): Promise<void> =>
    passing.start(async () => {
      if (!(await leaves())) return;
      afterwards();
      if (isLogged) return;
      void reminding.run(
        { type: 'milestone.remind', target: gate.milestone.id, member_ids: chosen.map(({ member }) => member) },
        `${howMany} reminded`,
        { onDone: () => setLogged(true) },
      );
    });

  const footer = (
    <>
      <NeedsConnection action="Reminding" />
      {links.length > 1 && (
        <Text kind="small">
          These addresses take {links.length} mails. Or copy the addresses, and then the message, into one of your own.
        </Text>
      )}
      <Wrap>
        <Button grow kind="secondary" label="Copy" disabled={disabled} onPress={() => passOn(() => copied(message))} />
        {Platform.OS !== 'web' && (
          <Button
            grow
            kind="secondary"
            label="Share"
            disabled={disabled}
            onPress={() => passOn(() => shared(message))}
          />
        )}
        <Button
          grow
          icon="envelope-o"
          label={links.length > 1 ? `Open mail ${mailsOpened + 1} of ${links.length}` : 'Open in my mail'}
          disabled={disabled || !nextLink}
          onPress={() =>
            passOn(
              () => mailed(nextLink ?? ''),
              nextLink === links.at(-1) ? onClose : () => setMailsOpened(mailsOpened + 1),
            )
          }
        />
      </Wrap>
    </>
  );
  return (
    <Sheet title={`Remind ${howMany}`} onClose={onClose} footer={footer}>
      <Capped items={people} first={4} noun="people">
        {(person) => (
          <Choice
            key={person.member}
            role="checkbox"
            title={nameOf(gate.people, person.member)}
            detail={awaitedInWords(gate, person, today)}
            checked={!leftOut.includes(person)}
            disabled={mailsOpened > 0}
            onPress={() => setLeftOut(leftOut.includes(person) ? without(leftOut, [person]) : [...leftOut, person])}
          />
        )}
      </Capped>
      <View className="gap-0.5 rounded-xl bg-raised p-3">
        <Text kind="strong" selectable>
          {reminder.subject}
        </Text>
        <Text selectable>{reminder.body}</Text>
      </View>
      <Text kind="small">Members also get it under the bell and on their phone, at most once a day.</Text>
      <TextButton
        icon="clone"
        label="Copy addresses"
        disabled={addresses.length === 0}
        onPress={() => passing.start(async () => (await copied(addresses.join('; '))) && toast('Addresses copied'))}
      />
    </Sheet>
  );
}
