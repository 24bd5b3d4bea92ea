import type { ReactNode } from 'react';
import { NOTIFICATION_TITLES } from '@domain/push';
import { ItemCard } from '@/components/connected/ItemCard';
import { PagedBody } from '@/components/connected/PagedBody';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { EmptyState } from '@/components/design/EmptyState';
import { DETAIL_ROUTES } from '@/constants/routes';
import { ITEM_ICONS } from '@/constants/states';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { rowsOf } from '@/hooks/useRows';
import { isolate } from '@/lib/bidi';
import { formatNumber, formatTime, joined } from '@/lib/format';
import { markRead } from '@/lib/profile';
import type { Notification } from '@/lib/reads/notifications';
import type { ScreenProps } from './props';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const read = useRead('notifications', {});
  const workspace = useWorkspace();
  const unread = useAccount()?.unread ?? 0;
  const { busy, start } = useAction();
  if (!read.data) return <Unloaded read={read} title="Notifications" />;

  function open({ id, item_type, item_id, read_at }: Notification): void {
    if (item_type && item_id) navigation.navigate(DETAIL_ROUTES[item_type], { id: item_id });
    // Offline it just stays unread.
    if (!read_at) markRead(workspace, id).catch(() => {});
  }

  return (
    <Screen read={read} title="Notifications" parent={{ name: 'Programs' }}>
      <PagedBody
        read={read}
        list={rowsOf(read)}
        above={
          unread > 0 ? (
            <Button
              kind="quiet"
              icon="check"
              label="Mark all as read"
              busy={busy}
              onPress={() => start(() => markRead(workspace))}
            />
          ) : undefined
        }
        empty={
          <EmptyState
            icon="bell-o"
            title="No notifications"
            text="What waits for you, and news of your gates and items, show here while notifications are on in your Profile."
          />
        }
      >
        {(notice) => (
          <ItemCard
            leading={
              <Avatar
                icon={notice.item_type ? ITEM_ICONS[notice.item_type] : 'ban'}
                tone={notice.read_at ? 'muted' : 'accent'}
              />
            }
            title={`${NOTIFICATION_TITLES[notice.kind]}${notice.count > 1 ? ` (${formatNumber(notice.count)})` : ''}: ${isolate(notice.title)}`}
            detail={joined(
              isolate(notice.program_name),
              formatTime(notice.created_at),
              notice.reason && `Reason: ${isolate(notice.reason)}`,
            )}
            chips={[!notice.read_at && { label: 'New', tone: 'accent' }]}
            onPress={() => open(notice)}
          />
        )}
      </PagedBody>
    </Screen>
  );
}
