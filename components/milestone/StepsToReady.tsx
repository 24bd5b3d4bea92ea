import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Assertion } from '@domain/model';
import { hasLeft } from '@domain/seats';
import type { Step } from '@domain/steps';
import { Capped } from '@/components/design/Capped';
import { Icon } from '@/components/design/Icon';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { TINT } from '@/components/design/tones';
import { formatPct, holderOf, joined, listed, nameOf } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';
import type { AssertionRow, SeatRow } from '@/lib/reads/seats';

function whoTakes(seats: SeatRow[], { people, program }: Gate): string {
  if (seats.length === 0) return 'Assign someone to rate it';
  const members = seats.map((seat) => seat.membership_id);
  const leavers = members.filter((id) => hasLeft(people[id])).map((id) => nameOf(people, id));
  const present = members.filter((id) => !hasLeft(people[id]));
  return joined(
    listed(present.map((id) => holderOf(people, id, program.me.id))),
    leavers.length > 0 && `Assign a successor to ${listed(leavers)}`,
  );
}

type Props = { gate: Gate; steps: Step<AssertionRow, SeatRow>[]; onOpen(assertion: Assertion): void };

export function StepsToReady({ gate, steps, onOpen }: Props): ReactNode {
  return (
    <View role="group" aria-label="Steps to Ready" className="gap-3">
      <View className="gap-0.5">
        <Text kind="caption">Steps to Ready</Text>
        <Text kind="small">
          With {steps.length === 1 ? 'this' : 'these'} rated Ready, the gate is Ready at {steps.at(-1)?.pct}%.
        </Text>
      </View>
      <Capped items={steps} first={4} noun="steps">
        {({ assertion, seats, pct }, index) => (
          <Row
            key={assertion.id}
            light
            leading={
              <View
                aria-hidden
                className={`min-h-6 min-w-6 items-center justify-center rounded-full border px-1 ${TINT.accent}`}
              >
                <Text kind="label" color="ink">
                  {index + 1}
                </Text>
              </View>
            }
            title={assertion.statement}
            detail={whoTakes(seats, gate)}
            spoken={`step ${index + 1}, to ${formatPct(pct)}`}
            trailing={
              <>
                <Text kind="strong" className="pr-1">
                  {formatPct(pct)}
                </Text>
                <Icon name="chevron-right" size={13} />
              </>
            }
            onPress={() => onOpen(assertion)}
          />
        )}
      </Capped>
    </View>
  );
}
