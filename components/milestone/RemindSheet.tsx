import { type ReactNode, useState } from 'react';
import { without } from '@domain/lists';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { CopyAddresses, MessageText, PassOn } from '@/components/connected/PassOn';
import { Capped } from '@/components/design/Capped';
import { Choice } from '@/components/design/Choice';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import { counted, nameOf } from '@/lib/format';
import type { Awaited } from '@/lib/obstacles';
import type { Gate } from '@/lib/reads/milestone';
import { awaitedInWords, reminderFor } from '@/lib/reminder';

export function RemindSheet({ gate, people, onClose }: { gate: Gate; people: Awaited[]; onClose(): void }): ReactNode {
  const today = useToday(gate.program);
  const online = useOnline();
  const reminding = useCommand('Reminder');
  const [leftOut, setLeftOut] = useState<Awaited[]>([]);
  const [hasBegun, setBegun] = useState(false);
  const [isLogged, setLogged] = useState(false);

  const chosen = without(people, leftOut);
  const howMany = counted(chosen.length, 'person', 'people');
  const reminder = reminderFor(gate, chosen, today);
  const addresses = chosen.flatMap(({ member }) => gate.contacts[member]?.email ?? []);

  // Nobody waits for the server.
  function onPassed({ hasMailsLeft }: { hasMailsLeft: boolean }): void {
    if (hasMailsLeft) setBegun(true);
    else onClose();
    if (isLogged) return;
    void reminding.run(
      { type: 'milestone.remind', target: gate.milestone.id, member_ids: chosen.map(({ member }) => member) },
      `${howMany} reminded`,
      { onDone: () => setLogged(true) },
    );
  }

  const footer = (
    <>
      <NeedsConnection action="Reminding" />
      <PassOn message={reminder} addresses={addresses} disabled={!online || chosen.length === 0} onPassed={onPassed} />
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
            disabled={hasBegun}
            onPress={() => setLeftOut(leftOut.includes(person) ? without(leftOut, [person]) : [...leftOut, person])}
          />
        )}
      </Capped>
      <MessageText {...reminder} />
      <Text kind="small">Members also get it under the bell and on their phone, at most once a day.</Text>
      <CopyAddresses addresses={addresses} />
    </Sheet>
  );
}
