import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GONE } from '@domain/refusal';
import { Button } from '@/components/design/Button';
import { EmptyState } from '@/components/design/EmptyState';
import { Skeleton } from '@/components/design/Skeleton';
import { Text } from '@/components/design/Text';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import type { Read } from '@/hooks/useRead';
import { failedWith, messageFor } from '@/lib/failure';
import { Body } from './Body';
import { Invitations } from './Invitations';
import { Screen } from './Screen';
import { StrandedDrafts } from './sync/DraftList';

export function NotAvailable(): ReactNode {
  const go = useGo();
  return (
    <EmptyState icon="ban" tone="muted" title="Not available" text={GONE}>
      <Button label="Go to Programs" onPress={() => go.reset({ routes: [{ name: 'Programs' }] })} />
    </EmptyState>
  );
}

/** The server does not say whether the item is gone or lies behind an invitation. Accepting one reads it again. */
function OutOfReach({ read }: { read: Read<unknown> }): ReactNode {
  const invitations = useAccount()?.invitations ?? [];
  if (invitations.length === 0) return read.fetching ? <Skeleton /> : <NotAvailable />;
  return (
    <View className="gap-3">
      <Text kind="title" level={2}>
        You are invited
      </Text>
      <Invitations invitations={invitations} />
      <Text color="muted">
        If your link leads into {invitations.length > 1 ? 'one of these programs' : 'this program'}, it opens as soon as
        you accept. If not, its item no longer exists, or you have no access to it.
      </Text>
    </View>
  );
}

/** Says why a read has no data: it is loading, it failed, or the item is gone. */
export function NoData({ read }: { read: Read<unknown> }): ReactNode {
  if (read.data === null) return <OutOfReach read={read} />;
  if (!read.error) return <Skeleton />;
  const retry = <Button label="Retry" onPress={read.refresh} />;
  return failedWith(read.error, 'offline') ? (
    <EmptyState
      icon="wifi"
      tone="warn"
      title="Not loaded yet"
      text="This was never loaded on this device. It opens once you are back online."
    >
      {retry}
    </EmptyState>
  ) : (
    <EmptyState icon="exclamation-triangle" tone="bad" title="Could not load this" text={messageFor(read.error)}>
      {retry}
    </EmptyState>
  );
}

/** A whole screen whose read has no data. */
export function Unloaded({ read, title, isTab }: { read: Read<unknown>; title: string; isTab?: boolean }): ReactNode {
  return (
    <Screen read={read} title={title} parent={isTab ? undefined : { name: 'Programs' }}>
      <Body read={read}>
        <NoData read={read} />
        {read.data === null && read.target && <StrandedDrafts itemId={read.target} />}
      </Body>
    </Screen>
  );
}
