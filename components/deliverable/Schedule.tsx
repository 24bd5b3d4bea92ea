import type { ReactNode } from 'react';
import { mayEditCommitment } from '@domain/deliverable';
import { Bar } from '@/components/design/Bar';
import { Chip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Fact } from '@/components/design/Fact';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { STATES } from '@/constants/states';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatHours, holderOf } from '@/lib/format';
import type { DeliverableRead } from '@/lib/reads/deliverable';
import { lateness, margin, overrun, slip } from '@/lib/schedule';
import { ScheduleChart } from './ScheduleChart';

function Effort({ actual, planned }: { actual: number; planned: number }): ReactNode {
  const over = overrun(actual, planned);
  const parts = [
    { amount: Math.min(actual, planned), tone: 'accent' as const },
    { amount: actual - planned, tone: 'warn' as const },
  ];
  return (
    <Divided>
      <Wrap className="justify-between">
        <Text className="shrink">
          <Text kind="strong">{formatHours(actual)}</Text> of {formatHours(planned)} planned
        </Text>
        {over && <Chip {...over} />}
      </Wrap>
      <Bar whole={Math.max(actual, planned)} parts={parts} />
    </Divided>
  );
}

export function Schedule({ data, children }: { data: DeliverableRead; children?: ReactNode }): ReactNode {
  const { deliverable, milestone, people, program } = data;
  const { target_date } = deliverable;
  const today = useToday(program);
  const chips = [
    lateness(target_date, deliverable, today),
    slip(deliverable),
    milestone && margin(target_date, milestone.gate_date),
  ];
  return (
    <Section title="Schedule and effort" icon="calendar">
      <ScheduleChart data={data} today={today} />
      <Wrap>{chips.map((chip) => chip && <Chip key={chip.label} {...chip} />)}</Wrap>
      <Effort actual={deliverable.actual_effort_h} planned={deliverable.planned_effort_h} />
      <Divided>
        <Fact label="Owner">{holderOf(people, deliverable.owner_id, program.me.id)}</Fact>
        <Fact label="Progress">{`${STATES[deliverable.working_status].label}, ${deliverable.pct_complete}%`}</Fact>
        <Fact label="Target date">{formatDay(target_date)}</Fact>
        <Fact label="Baseline date">{formatDay(deliverable.baseline_date)}</Fact>
        {!mayEditCommitment(program.me, deliverable) && (
          <Text kind="small">Read-only: the owner and leads update this commitment.</Text>
        )}
      </Divided>
      {children}
    </Section>
  );
}
