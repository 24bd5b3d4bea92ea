import { type ReactNode, useState } from 'react';
import { isFinished } from '@domain/deliverable';
import { DeliverablesExportButton } from '@/components/connected/output/ExportButtons';
import { PagedBody } from '@/components/connected/PagedBody';
import { Screen } from '@/components/connected/Screen';
import { NoData, Unloaded } from '@/components/connected/Unloaded';
import { DeliverableCard } from '@/components/deliverable/DeliverableCard';
import { Filters, filtersIn } from '@/components/deliverable/Filters';
import { EmptyState } from '@/components/design/EmptyState';
import { IconButton } from '@/components/design/IconButton';
import { AddMenu } from '@/components/editors/AddMenu';
import { useDeliverables } from '@/hooks/useDeliverables';
import { rowsOf } from '@/hooks/useRows';
import { useToday } from '@/hooks/useToday';
import { formatNumber, holderOf } from '@/lib/format';
import { canManage } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

const NONE_MATCH = { title: 'Nothing matches', text: 'Try other words, or turn a filter off.' };
const NONE_YET = { title: 'No deliverables yet', text: 'A lead adds them, or imports a plan, with the + button.' };

export function DeliverablesScreen({ route, navigation }: ScreenProps<'Deliverables'>): ReactNode {
  const { id } = route.params;
  const filters = filtersIn(route.params);
  const { read, missing } = useDeliverables({ target: id, filters });
  const program = read.data?.program;
  const today = useToday(program ?? { time_zone: 'UTC' });
  const [adding, setAdding] = useState(false);
  if (read.data === null) return <Unloaded read={read} title="Deliverables" />;

  const list = rowsOf(read);
  return (
    <Screen
      read={read}
      eyebrow={program?.name}
      title={read.data ? `Deliverables (${formatNumber(read.data.total)})` : 'Deliverables'}
      parent={{ name: 'Overview', params: { id } }}
      actions={
        <>
          {Boolean(read.data?.total) && <DeliverablesExportButton programId={id} filters={filters} />}
          {program && canManage(program) && <IconButton label="Add" icon="plus" onPress={() => setAdding(true)} />}
        </>
      }
    >
      <PagedBody
        read={read}
        list={list}
        opens={(row) => ['deliverable', { target: row.id }]}
        later={{ title: 'Finished', has: isFinished }}
        above={
          <Filters
            filters={filters}
            unsearched={missing}
            milestones={read.data?.milestones}
            onChange={(changed) => navigation.setParams(changed)}
          />
        }
        empty={
          read.data ? (
            <EmptyState icon="cubes" {...(Object.values(filters).some(Boolean) ? NONE_MATCH : NONE_YET)} />
          ) : (
            <NoData read={read} />
          )
        }
      >
        {(row) => (
          <DeliverableCard row={row} owner={holderOf(list.people, row.owner_id, program?.me.id)} today={today} />
        )}
      </PagedBody>
      {adding && program && <AddMenu only="deliverable" program={program} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
