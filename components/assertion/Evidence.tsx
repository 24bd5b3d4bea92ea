import type { ReactNode } from 'react';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { formatDay, joined, slipInWords } from '@/lib/format';
import type { AssertionRead } from '@/lib/reads/assertion';
import { shownStatus } from '@/lib/schedule';

/** The deliverables and decisions that an assertion and its sub-assertions rest on. */
export function Evidence({ data: { program, deliverables, decisions } }: { data: AssertionRead }): ReactNode {
  const go = useGo();
  const today = useToday(program);
  const rows = [
    ...deliverables.map((item) => ({
      ...item,
      status: shownStatus(item),
      screen: 'Deliverable' as const,
      detail: joined(`Due ${formatDay(item.target_date, today)}`, slipInWords(item.baseline_date, item.target_date)),
    })),
    ...decisions.map((item) => ({
      ...item,
      screen: 'Decision' as const,
      title: item.question,
      detail: joined('Decision', item.chosen_option),
    })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title={`Evidence (${rows.length})`} icon="link">
      <Capped items={rows} first={8} noun="evidence">
        {({ id, screen, title, detail, status, queued }) => (
          <Row
            key={id}
            title={title}
            detail={joined(detail, queued && STATES.Queued.label)}
            spoken={STATES[status].label}
            trailing={<StateChip state={status} />}
            onPress={() => go.navigate(screen, { id })}
          />
        )}
      </Capped>
    </Section>
  );
}
