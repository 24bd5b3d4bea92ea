import type { ReactNode } from 'react';
import { IconButton } from '@/components/design/IconButton';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';

export function Bell(): ReactNode {
  const go = useGo();
  const unread = useAccount()?.unread ?? 0;
  const label = unread > 0 ? `Notifications, ${unread} unread` : 'Notifications';
  return <IconButton label={label} icon="bell-o" count={unread} onPress={() => go.navigate('Notifications')} />;
}
