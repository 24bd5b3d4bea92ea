import { type ReactNode, useState } from 'react';
import { Capped } from '@/components/design/Capped';
import { Divided } from '@/components/design/Divided';
import { Row } from '@/components/design/Row';
import { useGo } from '@/hooks/useGo';
import { formatTime } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';

export function DeletedGates({ gates }: { gates: OverviewRead['deleted_gates'] }): ReactNode {
  const go = useGo();
  const [open, setOpen] = useState(false);
  return (
    <Divided>
      <Row title={`Deleted gates (${gates.length})`} expanded={open} onPress={() => setOpen(!open)} />
      <Capped items={open ? gates : []} first={10} noun="deleted gates">
        {({ id, name, deleted_at }) => (
          <Row
            key={id}
            title={name}
            detail={`Deleted ${formatTime(deleted_at)}`}
            onPress={() => go.navigate('Milestone', { id })}
          />
        )}
      </Capped>
    </Divided>
  );
}
