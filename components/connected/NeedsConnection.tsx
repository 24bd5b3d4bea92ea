import type { ReactNode } from 'react';
import { Text } from '@/components/design/Text';
import { useOnline } from '@/hooks/useOnline';

/** While offline, says why the action beside it is disabled. */
export function NeedsConnection({ action }: { action: string }): ReactNode {
  if (useOnline()) return null;
  return (
    <Text kind="label" color="warn" className="text-center">
      {action} needs a connection.
    </Text>
  );
}
