import type { ReactNode } from 'react';
import { isFinished } from '@domain/deliverable';
import type { People } from '@domain/model';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Fact } from '@/components/design/Fact';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { ownerAndDate } from '@/lib/due';
import { formatField } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';
import type { FollowUpRow } from '@/lib/reads/seats';
import { shownStatus } from '@/lib/schedule';

const TERMS = [
  ['title', 'Title'],
  ['owner_id', 'Owner'],
  ['target_date', 'Date'],
] as const;

type TermsProps = { followUp: FollowUpRow; people: People; shown: 'as passed' | 'now' };

/** The terms of a condition that have changed since the gate was passed on it. */
export function ChangedTerms({ followUp: { condition, deliverable }, people, shown }: TermsProps): ReactNode {
  if (!condition) return null;
  return TERMS.filter(([term]) => condition[term] !== deliverable[term]).map(([term, label]) => (
    <Fact key={term} label={`${label} ${shown}`}>
      {formatField(term, (shown === 'now' ? deliverable : condition)[term], people)}
    </Fact>
  ));
}

/** The follow-ups on which a gate was passed, open ones first. */
export function Conditions({ gate }: { gate: Gate }): ReactNode {
  const go = useGo();
  const today = useToday(gate.program);
  const conditions = gate.follow_ups
    .filter(({ condition }) => condition)
    .sort((a, b) => Number(isFinished(a.deliverable)) - Number(isFinished(b.deliverable)));
  if (conditions.length === 0) return null;
  return (
    <Section title={`Conditions (${gate.milestone.open_conditions} of ${conditions.length} open)`} icon="level-up">
      <Capped items={conditions} first={8} noun="conditions">
        {(followUp, index) => {
          const { deliverable } = followUp;
          return (
            <Divided key={deliverable.id} first={index === 0}>
              <Row
                title={deliverable.title}
                detail={ownerAndDate(deliverable, gate, today)}
                spoken={STATES[shownStatus(deliverable)].label}
                trailing={<StateChip state={shownStatus(deliverable)} />}
                onPress={() => go.navigate('Deliverable', { id: deliverable.id })}
              />
              <ChangedTerms followUp={followUp} people={gate.people} shown="as passed" />
            </Divided>
          );
        }}
      </Capped>
    </Section>
  );
}
