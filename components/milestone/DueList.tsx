import type { ReactNode } from 'react';
import { groupBy } from '@domain/lists';
import { TextButton } from '@/components/connected/TextButton';
import { Avatar } from '@/components/design/Avatar';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { DETAIL_ROUTES } from '@/constants/routes';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { dueInWords, isOutstanding, troubleOf } from '@/lib/due';
import { counted, formatNumber, joined } from '@/lib/format';
import type { DueItem, Gate } from '@/lib/reads/milestone';
import { shownStatus } from '@/lib/schedule';
import { Fold } from './Fold';

type RowsProps = { gate: Gate; items: DueItem[]; linked?: boolean };

function DueRows({ gate, items, linked }: RowsProps): ReactNode {
  const go = useGo();
  const today = useToday(gate.program);
  return (
    <Capped items={items} first={4} noun="items">
      {(item, index) => (
        <Divided key={item.kind + item.id} first={index === 0}>
          <Row
            title={item.kind === 'decision' ? item.question : item.title}
            detail={joined(dueInWords(item, gate, today), item.queued && STATES.Queued.label)}
            spoken={STATES[shownStatus(item)].label}
            trailing={<StateChip state={shownStatus(item)} />}
            onPress={linked ? () => go.navigate(DETAIL_ROUTES[item.kind], { id: item.id }) : undefined}
          />
        </Divided>
      )}
    </Capped>
  );
}

export function TroubledItems(props: RowsProps): ReactNode {
  const { gate, items } = props;
  const today = useToday(gate.program);
  if (items.length === 0) return null;
  const unlisted = gate.due.beyond.troubled;
  const troubles = [...groupBy(items, (item) => troubleOf(item, today, gate.milestone.gate_date))];
  return (
    <Fold
      leading={<Avatar icon="cubes" tone="warn" />}
      title={`${counted(items.length + unlisted, 'item')} in trouble`}
      detail={joined(
        ...troubles.map(([trouble, all]) => `${all.length} ${trouble}`),
        unlisted > 0 && `${formatNumber(unlisted)} more`,
      )}
    >
      <DueRows {...props} />
    </Fold>
  );
}

/** A gate's deliverables, decisions and evidence, those in trouble first. */
export function DueList({ gate }: { gate: Gate }): ReactNode {
  const go = useGo();
  const { rows, beyond } = gate.due;
  if (rows.length === 0) return null;
  const open = rows.filter(isOutstanding).length + beyond.open;
  return (
    <Section
      title={`Due for this gate (${formatNumber(open)} of ${formatNumber(rows.length + beyond.all)} open)`}
      icon="cubes"
    >
      {beyond.all > 0 && <Text kind="small">The {rows.length} most pressing are listed here.</Text>}
      <DueRows gate={gate} items={rows} linked />
      {!gate.milestone.deleted_at && (
        <Divided>
          <TextButton
            label="All deliverables of this gate"
            onPress={() => go.navigate('Deliverables', { id: gate.program.id, milestone: gate.milestone.id })}
          />
        </Divided>
      )}
    </Section>
  );
}
