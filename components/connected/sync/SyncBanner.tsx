import { useIsFetching } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/design/Chip';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { TINT } from '@/components/design/tones';
import { Touchable } from '@/components/design/Touchable';
import { STATES } from '@/constants/states';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useOnline } from '@/hooks/useOnline';
import type { Read } from '@/hooks/useRead';
import { failedWith } from '@/lib/failure';
import { counted, formatTime } from '@/lib/format';
import { OutboxSheet } from './OutboxSheet';

const SLOW_AFTER_MS = 3_000;

/** Says when the screen's data is not fresh or work is unsent. It takes its own room, and so covers nothing. */
export function SyncBanner({ read }: { read: Read<unknown> }): ReactNode {
  const { outbox, reader } = useWorkspace();
  const { waiting, parked, unreadable, stuck } = useStore(outbox.state);
  const fetching = useIsFetching({ queryKey: read.key, exact: true }) > 0;
  const updatedAt = reader.queries.getQueryState(read.key)?.dataUpdatedAt;
  const offline = !useOnline() || failedWith(read.error, 'offline');
  const slow = useDebounced(fetching, SLOW_AFTER_MS, false) && fetching;
  const [open, setOpen] = useState(false);

  const refused = parked.length + unreadable.length;
  // Work that is on its way this moment is not worth moving the screen for.
  const queued = offline || stuck ? waiting.length : 0;
  const age = updatedAt ? ` – last updated ${formatTime(updatedAt)}` : '';
  const trouble = read.error ? 'Could not refresh' : slow && 'Slow connection';
  const staleness = offline ? `Offline${age}` : trouble && age && `${trouble}${age}`;
  const look =
    refused > 0
      ? { ...STATES.NeedsAttention, label: `Needs attention (${refused})` }
      : { ...STATES.Queued, label: `${queued} queued` };

  return (
    <View aria-live="polite">
      {(!!staleness || refused + queued > 0) && (
        <View
          className={`min-h-12 flex-row flex-wrap content-center items-center gap-x-2.5 border-b px-4 ${TINT.warn}`}
        >
          <Icon name={offline ? 'wifi' : 'exclamation-circle'} color="warn" />
          <Text kind="label" color="warn" className="shrink grow basis-[8rem] py-1">
            {staleness || `${counted(refused + queued, 'change')} waiting`}
          </Text>
          {refused + queued > 0 && (
            <Touchable label={look.label} onPress={() => setOpen(true)} className="justify-center">
              <View className="rounded-full bg-card">
                <Chip {...look} />
              </View>
            </Touchable>
          )}
        </View>
      )}
      {open && <OutboxSheet onClose={() => setOpen(false)} />}
    </View>
  );
}
