import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ReadKey } from '@/lib/reads/catalog';

/** Has the screens that `next` finds in this one's data loaded before they are tapped. `next` must not change. */
export function useLookAhead<Data>(data: Data | null | undefined, next: (data: Data) => ReadKey[]): void {
  const { lookAhead } = useWorkspace();
  useEffect(() => {
    if (data) lookAhead(next(data));
  }, [data, lookAhead, next]);
}
