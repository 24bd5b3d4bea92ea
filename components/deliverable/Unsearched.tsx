import type { ReactNode } from 'react';
import { Callout } from '@/components/design/Callout';
import { formatNumber } from '@/lib/format';

/** Says how many rows a search without the server has left out. */
export function Unsearched({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Callout
      tone="warn"
      lead="There may be more."
      text={`Only the deliverables on this device were searched. The other ${count === 1 ? 'one needs' : `${formatNumber(count)} need`} a connection.`}
    />
  );
}
