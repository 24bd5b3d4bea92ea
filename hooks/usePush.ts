import { useEffect, useEffectEvent } from 'react';
import type { PushTarget } from '@domain/push';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { onNotificationTap } from '@/lib/push/device';
import { deviceGateway } from '@/lib/push/gateway';
import { useAccount } from './useAccount';
import { useOnline } from './useOnline';

/** Keeps this device registered while notifications are on, and opens what a tapped one is about. */
export function usePush(open: (target: PushTarget) => void): void {
  const { api, userId } = useWorkspace();
  const wanted = useAccount()?.profile?.push_enabled;
  const online = useOnline();
  const onTap = useEffectEvent(open);

  useEffect(() => {
    if (wanted === undefined || !online) return;
    const gateway = deviceGateway(api);
    // The app works the same without push. The next start or reconnection tries again.
    (wanted ? gateway.register(userId) : gateway.unregister(userId)).catch(() => {});
  }, [api, userId, wanted, online]);

  useEffect(() => onNotificationTap((target) => onTap(target)), []);
}
