import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useOnline } from '@/hooks/useOnline';
import { messageFor } from '@/lib/failure';
import { type Entry, isInDoubt } from '@/lib/outbox/entry';
import { OutboxEntry } from './OutboxEntry';

export function OutboxSheet({ onClose }: { onClose(): void }): ReactNode {
  const { outbox } = useWorkspace();
  const { waiting, parked, unreadable, stuck } = useStore(outbox.state);
  const online = useOnline();

  function whyWaiting(entry: Entry): string {
    if (entry.withdrawn) return 'You discarded this. It is not known yet whether the server had saved it.';
    if (!online)
      return isInDoubt(entry)
        ? 'No reply came. It is sent again as soon as you are back online.'
        : 'It is sent as soon as you are back online.';
    return stuck?.key === entry.key
      ? messageFor(stuck.error)
      : isInDoubt(entry)
        ? 'It is being sent.'
        : 'Waiting its turn.';
  }

  return (
    <Sheet title="Unsent work" onClose={onClose}>
      {waiting.length + parked.length + unreadable.length === 0 && <Callout tone="good" text="Nothing is waiting." />}
      {parked.map((entry) => (
        <OutboxEntry key={entry.key} entry={entry} state="NeedsAttention" reason={entry.refusal?.message ?? ''} />
      ))}
      {unreadable.map(({ key, text }) => (
        <Callout
          key={key}
          tone="bad"
          lead="This could not be read,"
          text="so it will not be sent. Copy from it what you need."
        >
          <Text kind="small" selectable>
            {text}
          </Text>
          <Button kind="caution" label="Discard" onPress={() => outbox.discard(key)} />
        </Callout>
      ))}
      <Capped items={waiting} first={20} noun="changes">
        {(entry) => (
          <OutboxEntry
            key={entry.key}
            entry={entry}
            state={entry.withdrawn ? 'NotKnownYet' : 'Queued'}
            reason={whyWaiting(entry)}
          />
        )}
      </Capped>
    </Sheet>
  );
}
