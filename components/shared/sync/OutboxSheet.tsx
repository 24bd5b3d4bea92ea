import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Capped } from '@/components/common/Capped';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useOnline } from '@/hooks/useOnline';
import { messageFor } from '@/lib/failure';
import type { Entry } from '@/lib/outbox/entry';
import { OutboxEntry } from './OutboxEntry';

export function OutboxSheet({ onClose }: { onClose(): void }): ReactNode {
  const { outbox } = useWorkspace();
  const { waiting, parked, unreadable, stuck } = useStore(outbox.state);
  const online = useOnline();

  function whyWaiting({ work }: Entry): string {
    if (!online) return 'It is sent as soon as you are back online.';
    return stuck?.id === work.id ? messageFor(stuck.error) : 'Waiting its turn.';
  }

  return (
    <Sheet title="Unsent work" onClose={onClose}>
      {waiting.length + parked.length + unreadable.length === 0 && <Callout tone="good" text="Nothing is waiting." />}
      {parked.map((entry) => (
        <OutboxEntry
          key={entry.work.id}
          entry={entry}
          state="NeedsAttention"
          reason={entry.refusal?.message ?? 'This waits for your earlier change to the same item.'}
        />
      ))}
      {unreadable.map(({ id, text }) => (
        <Callout
          key={id}
          tone="bad"
          lead="This could not be read,"
          text="so it will not be sent. Copy from it what you need."
        >
          <Text kind="small" selectable>
            {text}
          </Text>
          <Button kind="caution" label="Discard" onPress={() => outbox.discard(id)} />
        </Callout>
      ))}
      <Capped items={waiting} first={20} noun="changes">
        {(entry) => <OutboxEntry key={entry.work.id} entry={entry} state="Queued" reason={whyWaiting(entry)} />}
      </Capped>
    </Sheet>
  );
}
