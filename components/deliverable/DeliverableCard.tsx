import type { ReactNode } from 'react';
import type { Day } from '@domain/model';
import { ItemCard } from '@/components/connected/ItemCard';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { formatDay, joined } from '@/lib/format';
import type { DeliverableSummary } from '@/lib/reads/summaries';
import { lateness, shownStatus } from '@/lib/schedule';

export function DeliverableCard({
  row,
  owner,
  today,
}: {
  row: DeliverableSummary;
  owner: string;
  today: Day;
}): ReactNode {
  const go = useGo();
  return (
    <ItemCard
      title={row.title}
      detail={joined(owner, `due ${formatDay(row.target_date, today)}`, `${row.pct_complete}% complete`)}
      chips={[STATES[shownStatus(row)], lateness(row.target_date, row, today), row.queued && STATES.Queued]}
      onPress={() => go.navigate('Deliverable', { id: row.id })}
    />
  );
}
