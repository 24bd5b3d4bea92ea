import type { ReactNode } from 'react';
import { ItemCard } from '@/components/connected/ItemCard';
import { Avatar } from '@/components/design/Avatar';
import { DETAIL_ROUTES } from '@/constants/routes';
import { ITEM_ICONS, STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { joined } from '@/lib/format';
import type { WorkRow } from '@/lib/reads/work';
import { chipsOf, dateInWords } from '@/lib/workWords';

type Props = {
  row: WorkRow;
  program: { time_zone: string };
  /** Whom it waits for, or which program's it is. */
  context: string | false;
  /** Marks it as waiting for the viewer's verdict, in a list that has other people's too. */
  isMine?: boolean;
};

export function WorkCard({ row, program, context, isMine }: Props): ReactNode {
  const go = useGo();
  const today = useToday(program);
  const { kind, id, item_id } = row;

  function open(): void {
    if (kind === 'assertion') go.navigate('Assertion', { id: item_id, focus: id });
    else if (kind === 'activity') go.navigate('Deliverable', { id: item_id, focus: id });
    else go.navigate(DETAIL_ROUTES[kind], { id });
  }

  return (
    <ItemCard
      leading={<Avatar icon={ITEM_ICONS[kind]} />}
      section={kind === 'assertion' ? row.section : null}
      title={row.title}
      detail={joined(context, dateInWords(row, today))}
      chips={[isMine && { label: 'Your approval', tone: 'warn' }, ...chipsOf(row, today), row.queued && STATES.Queued]}
      onPress={open}
    />
  );
}
