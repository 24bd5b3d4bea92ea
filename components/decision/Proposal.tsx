import type { ReactNode } from 'react';
import { Chip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Fact } from '@/components/design/Fact';
import { FullTitle } from '@/components/design/Header';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { formatDay } from '@/lib/format';
import type { DecisionRead } from '@/lib/reads/decision';

export function Proposal({ data: { decision, approvals } }: { data: DecisionRead }): ReactNode {
  const { question, options, chosen_option, rationale, decision_date } = decision;
  const undated = approvals.length > 0 ? 'Set on approval' : 'Not set';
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
        <LinkedText selectable color={rationale ? 'body' : 'muted'}>
          {rationale || 'None given yet.'}
        </LinkedText>
      </Divided>
      <Divided>
        <Fact label="Decision date">{decision_date ? formatDay(decision_date) : undated}</Fact>
      </Divided>
    </Section>
  );
}
