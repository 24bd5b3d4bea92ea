import type { ReactNode } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { ItemCard } from '@/components/shared/ItemCard';
import { DETAIL_ROUTES } from '@/constants/routes';
import { ITEM_ICONS, STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { formatDay, joined } from '@/lib/format';
import { detailTypeOf, type WorkRow } from '@/lib/reads/work';
import { lateness, shownStatus } from '@/lib/schedule';

const DATE_WORDS = { deliverable: 'Due', activity: 'Activity due', assertion: 'Gate', decision: 'Decision,' };

type Props = {
  row: WorkRow;
  program: { time_zone: string };
  /** Whose it is, or which program's. */
  context: string | false;
};

export function WorkCard({ row, program, context }: Props): ReactNode {
  const go = useGo();
  const today = useToday(program);
  const { kind, id, item_id, date } = row;
  const type = detailTypeOf(row);
  return (
    <ItemCard
      leading={<Avatar icon={ITEM_ICONS[kind]} />}
      title={row.title}
      detail={joined(context, date ? `${DATE_WORDS[kind]} ${formatDay(date, today)}` : 'No date yet')}
      chips={[
        row.status && STATES[shownStatus(row)],
        type === 'deliverable' && !!date && row.status && lateness(date, row, today),
        row.queued && STATES.Queued,
      ]}
      onPress={() =>
        type === 'assertion'
          ? go.navigate('Assertion', { id: item_id, focus: id })
          : go.navigate(DETAIL_ROUTES[type], { id: item_id })
      }
    />
  );
}
