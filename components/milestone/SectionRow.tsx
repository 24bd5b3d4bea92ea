import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { changedSinceRated } from '@domain/basis';
import { pooledSeats } from '@domain/gate';
import { breakdownOf, scoreOf } from '@domain/readiness';
import { BreakdownBar } from '@/components/connected/ReadinessBar';
import { TextButton } from '@/components/connected/TextButton';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { answersInWords, formatNumber, formatPct, holderOf, joined, listed } from '@/lib/format';
import { addressIn, type Gate, type GateFamily, mayRestructure } from '@/lib/reads/milestone';
import { addressOf } from '@/lib/reads/seats';

const WORST_FIRST = ['NotReady', 'Concerns', 'Unassigned', 'Unrated', 'Ready'] as const;

type Seated = GateFamily['top'];

const stateOf = ({ seats }: Seated): (typeof WORST_FIRST)[number] =>
  WORST_FIRST.find((state) => seats.some(({ value }) => (value ?? 'Unrated') === state)) ?? 'Unassigned';

const hasChanged = (assertion: Seated): boolean => assertion.seats.some((seat) => changedSinceRated(seat, assertion));

const isTroubled = (assertion: Seated): boolean => stateOf(assertion) !== 'Ready' || hasChanged(assertion);

const holdersAndMarks = ({ people, program }: Gate, assertion: Seated): string =>
  joined(
    listed(assertion.seats.map((seat) => holderOf(people, seat.membership_id, program.me.id, seat))),
    [assertion, ...assertion.seats].some((row) => row.queued) && STATES.Queued.label,
    hasChanged(assertion) && STATES.ChangedSinceRated.label,
  );

function AssertionLine({ gate, assertion }: { gate: Gate; assertion: Seated }): ReactNode {
  const go = useGo();
  const { seats, statement, parent_assertion_id } = assertion;
  const state = stateOf(assertion);
  const answers = seats.length > 1 && answersInWords(breakdownOf(seats.map((seat) => seat.value)));
  return (
    <Row
      light
      title={parent_assertion_id ? statement : 'The section as a whole'}
      detail={joined(holdersAndMarks(gate, assertion), answers)}
      spoken={STATES[state].label}
      trailing={<StateChip state={state} />}
      onPress={() => go.navigate('Assertion', addressIn(gate, assertion))}
      className="ml-1 border-l-2 border-line pl-3"
    />
  );
}

type Props = { gate: Gate; family: GateFamily; onAssign(): void };

const rowsOf = ({ top, subs }: GateFamily): Seated[] => (top.seats.length > 0 ? [top, ...subs] : subs);

function Assertions({ gate, family, onAssign }: Props): ReactNode {
  const { top } = family;
  const go = useGo();
  const [wantsReady, setWantsReady] = useState(false);
  const all = rowsOf(family);
  const rank = (assertion: Seated): number => WORST_FIRST.indexOf(stateOf(assertion));
  const troubled = all.filter(isTroubled).sort((a, b) => rank(a) - rank(b));
  const ready = all.filter((assertion) => !isTroubled(assertion));
  const showsReady = wantsReady || troubled.length === 0;
  const row = (assertion: Seated): ReactNode => <AssertionLine key={assertion.id} gate={gate} assertion={assertion} />;
  return (
    <View className="gap-2 pt-1">
      <Capped items={troubled} first={3} noun="sub-assertions">
        {row}
      </Capped>
      {showsReady && (
        <Capped items={ready} first={25} noun="that are Ready">
          {row}
        </Capped>
      )}
      <Wrap className="justify-between gap-y-4">
        {!showsReady && ready.length > 0 && (
          <TextButton label={`${formatNumber(ready.length)} more, Ready`} onPress={() => setWantsReady(true)} />
        )}
        <TextButton
          label="Open section"
          spokenLabel={`Open section ${top.statement}`}
          onPress={() => go.navigate('Assertion', addressOf(top))}
        />
        {mayRestructure(gate) && (
          <TextButton label="Assign section" spokenLabel={`Assign section ${top.statement}`} onPress={onAssign} />
        )}
      </Wrap>
    </View>
  );
}

/** A top-level assertion as a bar. With sub-assertions it unfolds, and starts so while one of them is troubled. */
export function SectionRow({ gate, family, onAssign }: Props): ReactNode {
  const go = useGo();
  const { top, subs, pool } = family;
  const [chosen, setChosen] = useState<boolean>();
  const unfolds = subs.length > 0;
  const open = chosen ?? rowsOf(family).some(isTroubled);
  const { readiness_pct, breakdown } = scoreOf(pooledSeats([family]));
  const isQueued = [top, ...subs, ...pool].some((row) => row.queued);
  return (
    <Divided>
      <Row
        title={top.statement}
        detail={joined(
          answersInWords(breakdown),
          unfolds ? isQueued && STATES.Queued.label : holdersAndMarks(gate, top),
        )}
        spoken={formatPct(readiness_pct)}
        trailing={<Text kind="strong">{formatPct(readiness_pct)}</Text>}
        expanded={unfolds ? open : undefined}
        onPress={() => (unfolds ? setChosen(!open) : go.navigate('Assertion', addressOf(top)))}
      />
      <BreakdownBar breakdown={breakdown} />
      {unfolds && open && <Assertions gate={gate} family={family} onAssign={onAssign} />}
    </Divided>
  );
}
