import { type ReactNode, useState } from 'react';
import { PagedBody } from '@/components/connected/PagedBody';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { EmptyState } from '@/components/design/EmptyState';
import { IconButton } from '@/components/design/IconButton';
import { NewDecision } from '@/components/editors/DecisionEditor';
import { WorkCard } from '@/components/work/WorkCard';
import { useRead } from '@/hooks/useRead';
import { rowsOf } from '@/hooks/useRows';
import { formatNumber } from '@/lib/format';
import { canManage } from '@/lib/reads/parts';
import { detailTypeOf } from '@/lib/reads/work';
import { awaitsVerdictOf, waitsInWords } from '@/lib/workWords';
import type { ScreenProps } from './props';

const LISTS = {
  Decisions: {
    list: 'decisions',
    title: 'Decisions',
    empty: { icon: 'balance-scale', title: 'No decisions yet', text: 'A lead adds them with the + button.' },
  },
  Overdue: {
    list: 'overdue',
    title: 'Overdue',
    empty: {
      icon: 'calendar-check-o',
      title: 'Nothing is overdue',
      text: 'Unfinished deliverables and activities show here once their date has passed.',
    },
  },
  OpenApprovals: {
    list: 'approvals',
    title: 'Open approvals',
    empty: {
      icon: 'gavel',
      title: 'No open approvals',
      text: 'Deliverables and decisions show here while they wait for a verdict.',
    },
  },
  Unassigned: {
    list: 'unassigned',
    title: 'Unassigned',
    empty: {
      icon: 'users',
      title: 'Everything has a person',
      text: 'Items show here when nobody is assigned to them, or when their person has left.',
    },
  },
} as const;

/** The lists behind the figures of a program's overview. */
export function WorklistScreen({ route }: Pick<ScreenProps<keyof typeof LISTS>, 'route'>): ReactNode {
  const { id } = route.params;
  const { list, title, empty } = LISTS[route.name];
  const read = useRead('worklist', { target: id, list });
  const [adding, setAdding] = useState(false);
  if (!read.data) return <Unloaded read={read} title={title} />;

  const { program, total } = read.data;
  const rows = rowsOf(read);
  return (
    <Screen
      read={read}
      eyebrow={program.name}
      title={`${title} (${formatNumber(total)})`}
      parent={{ name: 'Overview', params: { id } }}
      actions={
        list === 'decisions' &&
        canManage(program) && <IconButton label="Add decision" icon="plus" onPress={() => setAdding(true)} />
      }
    >
      <PagedBody
        read={read}
        list={rows}
        opens={(row) => [detailTypeOf(row), { target: row.item_id }]}
        empty={<EmptyState {...empty} />}
      >
        {(row) => (
          <WorkCard
            row={row}
            program={program}
            context={waitsInWords(row, list, rows.people, program.me.id)}
            isMine={awaitsVerdictOf(row, program.me.id)}
          />
        )}
      </PagedBody>
      {adding && <NewDecision program={program} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
