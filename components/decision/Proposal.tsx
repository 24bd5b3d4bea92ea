import type { ReactNode } from 'react';
import type { Decision } from '@domain/model';
import { Chip } from '@/components/common/Chip';
import { Divided } from '@/components/common/Divided';
import { Fact } from '@/components/common/Fact';
import { FullTitle } from '@/components/common/Header';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { formatDay } from '@/lib/format';

export function Proposal({ decision }: { decision: Decision }): ReactNode {
  const { question, options, chosen_option, rationale, decision_date } = decision;
  return (
    <Section title={`Options (${options.length})`} icon="balance-scale">
      <FullTitle ownLine title={question} />
      {options.map((option) => (
        <Row
          key={option}
          title={option}
          light={option !== chosen_option}
          trailing={option === chosen_option && <Chip label="Chosen" tone="accent" icon="check" />}
          className={`min-h-12 rounded-xl border px-3 py-2 ${option === chosen_option ? 'border-accent' : 'border-line'}`}
        />
      ))}
      {chosen_option === null && <Text color="muted">No option is chosen yet.</Text>}
      <Divided>
        <Text kind="caption">Rationale</Text>
        <Text selectable color={rationale ? 'body' : 'muted'}>
          {rationale || 'None given yet.'}
        </Text>
      </Divided>
      <Divided>
        <Fact label="Decision date">{decision_date ? formatDay(decision_date) : 'Set on approval'}</Fact>
      </Divided>
    </Section>
  );
}
