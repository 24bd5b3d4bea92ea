import { type ReactNode, useState } from 'react';
import type { Day } from '@domain/model';
import { ReadinessBar, ScoreAndState, scoreInWords } from '@/components/connected/ReadinessBar';
import { AfterFirstPaint } from '@/components/design/AfterFirstPaint';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { TimelineStep } from '@/components/design/TimelineStep';
import { Touchable } from '@/components/design/Touchable';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { formatDay, joined } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';
import { canManage } from '@/lib/reads/parts';
import { DeletedGates } from './DeletedGates';

const SHOWN = 7;
const IN_VIEW = 4;
const PASSED_SHOWN = 4;

function Gate({
  gate,
  today,
  isLast,
}: {
  gate: OverviewRead['milestones'][number];
  today: Day;
  isLast: boolean;
}): ReactNode {
  const go = useGo();
  const { icon = 'circle-o', tone } = STATES[gate.state];
  const when = joined(formatDay(gate.gate_date), gate.state !== 'Passed' && gate.gate_date < today && 'late');
  const standing = (
    <>
      {gate.queued && <StateChip state="Queued" />}
      <ScoreAndState score={gate} />
    </>
  );
  return (
    <Touchable
      label={`${gate.name}, ${when}, ${scoreInWords(gate)}`}
      onPress={() => go.navigate('Milestone', { id: gate.id })}
    >
      <TimelineStep icon={icon} tone={tone} isLast={isLast}>
        <Row title={gate.name} detail={when} trailing={standing} />
        <ReadinessBar score={gate} />
      </TimelineStep>
    </Touchable>
  );
}

export function Timeline({ data, onAdd }: { data: OverviewRead; onAdd(): void }): ReactNode {
  const { milestones, program } = data;
  const today = useToday(program);
  const [fromStart, setFromStart] = useState(false);
  // In a long program the gates around the next one matter most.
  const skipped = fromStart
    ? 0
    : Math.max(0, milestones.findIndex(({ id }) => id === data.next_milestone_id) - PASSED_SHOWN);
  return (
    <Section title={`Milestones (${milestones.length})`} icon="road">
      {milestones.length === 0 && (
        <Text>
          No milestones yet.{' '}
          {canManage(program) ? 'Add the first gate, then the assertions that must hold at it.' : 'A lead adds them.'}
        </Text>
      )}
      {skipped > 0 && (
        <Button kind="quiet" label={`Show earlier milestones (${skipped})`} onPress={() => setFromStart(true)} />
      )}
      <Capped
        key={skipped}
        items={milestones.slice(skipped)}
        first={fromStart ? milestones.length : SHOWN}
        noun="milestones"
      >
        {(gate, index) => (
          <AfterFirstPaint key={gate.id} unless={index < IN_VIEW}>
            <Gate gate={gate} today={today} isLast={gate === milestones.at(-1)} />
          </AfterFirstPaint>
        )}
      </Capped>
      {canManage(program) && <Button kind="secondary" icon="plus" label="Add milestone" onPress={onAdd} />}
      {data.deleted_gates.length > 0 && <DeletedGates gates={data.deleted_gates} />}
    </Section>
  );
}
