import type { ReactNode } from 'react';
import { pooledSeats } from '@domain/gate';
import type { Assertion } from '@domain/model';
import { pathToReady, READY_FROM_PCT } from '@domain/readiness';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { SetAsideList } from '@/components/shared/SetAsideList';
import { useGo } from '@/hooks/useGo';
import { counted, listed, nameOf } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';
import { addressOf } from '@/lib/reads/seats';
import { Flagged, Remarks, Unanswered } from './Obstacles';

function StepsToReady({ gate: { families, people, milestone } }: { gate: Gate }): ReactNode {
  const path = pathToReady(pooledSeats(families));
  if (!path)
    return `This gate cannot reach ${READY_FROM_PCT}% until its Unassigned assertions have someone to rate them.`;
  if (path.steps.length === 0) return 'Nothing blocks this gate: it is Ready.';

  const objections = milestone.breakdown.NotReady;
  const further = path.steps.slice(objections).flatMap(({ pool, seat }) => families[pool]?.pool[seat] ?? []);
  const names = listed([...new Set(further.map((seat) => nameOf(people, seat.membership_id)))]);
  return (
    <>
      With {objections > 0 && `${objections === 1 ? 'the objection' : counted(objections, 'objection')} resolved`}
      {further.length > 0 && (
        <>
          {objections > 0 && ' and '}
          <Text kind="strong">{further.length} more Ready</Text> ({names})
        </>
      )}
      , this gate is Ready at <Text kind="strong">{path.pct}%</Text>.
    </>
  );
}

export function InTheWay({ gate }: { gate: Gate }): ReactNode {
  const go = useGo();
  const open = (assertion: Assertion): void => go.navigate('Assertion', addressOf(assertion));
  return (
    <Section title="What stands in the way" icon="map-signs">
      <Remarks gate={gate} rating="NotReady" onOpen={open} />
      <SetAsideList answers={gate.set_aside} />
      <Unanswered gate={gate} onOpen={open} />
      <Flagged gate={gate} onOpen={open} />
      <Text className="rounded-xl bg-raised p-3">
        <StepsToReady gate={gate} />
      </Text>
    </Section>
  );
}
