import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pooledSeats } from '@domain/gate';
import { breakdownOf, scoreOf } from '@domain/readiness';
import { Button } from '@/components/common/Button';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { Divided } from '@/components/common/Divided';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { BreakdownBar } from '@/components/shared/ReadinessBar';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { answersInWords, formatPct, joined } from '@/lib/format';
import type { Gate, GateFamily } from '@/lib/reads/milestone';
import { isLead } from '@/lib/reads/parts';
import { addressOf, isFrozen } from '@/lib/reads/seats';

const WORST_FIRST = ['NotReady', 'Concerns', 'Unrated', 'Ready'] as const;

type RowProps = { gate: Gate; assertion: GateFamily['top'] };

const marksOf = ({ gate, assertion }: RowProps): string =>
  joined(
    [assertion, ...assertion.seats].some((row) => row.queued) && STATES.Queued.label,
    gate.placed.some((placed) => placed.changed && placed.assertion === assertion) && STATES.ChangedSinceRated.label,
  );

function SubAssertion(props: RowProps): ReactNode {
  const go = useGo();
  const { assertion } = props;
  const breakdown = breakdownOf(assertion.seats.map((seat) => seat.value));
  const state = WORST_FIRST.find((rating) => breakdown[rating] > 0) ?? 'Unassigned';
  return (
    <Row
      light
      title={assertion.statement}
      detail={joined(assertion.seats.length > 1 && answersInWords(breakdown), marksOf(props))}
      spoken={STATES[state].label}
      trailing={<StateChip state={state} />}
      onPress={() => go.navigate('Assertion', addressOf(assertion))}
      className="ml-1 border-l-2 border-line py-1.5 pl-3"
    />
  );
}

function Family({ gate, family }: { gate: Gate; family: GateFamily }): ReactNode {
  const go = useGo();
  const { top, subs } = family;
  const { readiness_pct, breakdown } = scoreOf(pooledSeats([family]));
  return (
    <Divided>
      <Row
        title={top.statement}
        detail={joined(answersInWords(breakdown), marksOf({ gate, assertion: top }))}
        spoken={formatPct(readiness_pct)}
        trailing={<Text kind="strong">{formatPct(readiness_pct)}</Text>}
        onPress={() => go.navigate('Assertion', addressOf(top))}
      />
      <BreakdownBar breakdown={breakdown} />
      {subs.length > 0 && (
        <View>
          <Capped items={subs} first={10} noun="sub-assertions">
            {(sub) => <SubAssertion key={sub.id} gate={gate} assertion={sub} />}
          </Capped>
        </View>
      )}
    </Divided>
  );
}

export function AssertionList({ gate, onAdd }: { gate: Gate; onAdd(): void }): ReactNode {
  const { families, program } = gate;
  const advice = isLead(program) ? 'Add what must be true at this gate, and who vouches for it.' : 'A lead adds them.';
  return (
    <Section title={`Assertions (${families.length})`} icon="list-ul">
      {families.length === 0 && (
        <Text>{isFrozen(gate) ? 'This gate has no assertions.' : `No assertions yet. ${advice}`}</Text>
      )}
      <Capped items={families} first={5} noun="assertions">
        {(family) => <Family key={family.top.id} gate={gate} family={family} />}
      </Capped>
      {isLead(program) && !isFrozen(gate) && (
        <Button kind="secondary" icon="plus" label="Add assertion" onPress={onAdd} />
      )}
    </Section>
  );
}
