import type { ReactNode } from 'react';
import { Capped } from '@/components/design/Capped';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { useGo } from '@/hooks/useGo';
import { counted } from '@/lib/format';
import { addressOf } from '@/lib/reads/seats';
import type { Subject } from './subject';

export function EvidenceFor({ subject: { evidence_for } }: { subject: Subject }): ReactNode {
  const go = useGo();
  return (
    <Section title={`Evidence for ${counted(evidence_for.length, 'assertion')}`} icon="flag-o" secondary>
      {evidence_for.length === 0 && (
        <Text color="muted">No assertion links here. A lead adds links when editing an assertion.</Text>
      )}
      <Capped items={evidence_for} first={8} noun="assertions">
        {(assertion) => (
          <Row
            key={assertion.id}
            title={assertion.statement}
            detail={assertion.milestone_name}
            onPress={() => go.navigate('Assertion', addressOf(assertion))}
          />
        )}
      </Capped>
    </Section>
  );
}
