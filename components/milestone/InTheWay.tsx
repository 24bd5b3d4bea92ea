import { type ReactNode, useMemo, useState } from 'react';
import { groupBy } from '@domain/lists';
import type { Assertion, Id, SetAside } from '@domain/model';
import { stepsToReady } from '@domain/steps';
import { SetAsideList } from '@/components/connected/SetAsideList';
import { AfterFirstPaint } from '@/components/design/AfterFirstPaint';
import { Avatar } from '@/components/design/Avatar';
import { Divided } from '@/components/design/Divided';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { SET_ASIDE_NOUNS } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { counted, listed } from '@/lib/format';
import { type Awaited, obstaclesOf, readyInWords } from '@/lib/obstacles';
import { addressIn, type Gate } from '@/lib/reads/milestone';
import { canManage } from '@/lib/reads/parts';
import { TroubledItems } from './DueList';
import { Fold } from './Fold';
import { Flagged, type ObstacleProps, Remarks } from './Obstacles';
import { RemindSheet } from './RemindSheet';
import { StepsToReady } from './StepsToReady';
import { Unanswered } from './Unanswered';

const setAsideInWords = (answers: SetAside[]): string =>
  `${listed([...groupBy(answers, ({ value }) => value)].map(([value, all]) => counted(all.length, SET_ASIDE_NOUNS[value])))} set aside`;

function WayAhead(props: Required<ObstacleProps>): ReactNode {
  const { gate, obstacles, onOpen } = props;
  const { awaited, ...above } = obstacles;
  const [reminding, setReminding] = useState<Awaited[] | null>(null);
  const steps = useMemo(() => stepsToReady(gate.families, gate.people), [gate]);
  const isFirst = Object.values(above).every((list) => list.length === 0);
  return (
    <>
      {awaited.length > 0 && (
        <Divided first={isFirst}>
          <Unanswered {...props} onRemind={canManage(gate.program) ? setReminding : undefined} />
        </Divided>
      )}
      {steps.length > 0 ? (
        <Divided>
          <StepsToReady gate={gate} steps={steps} onOpen={onOpen} />
        </Divided>
      ) : (
        <Text className="rounded-xl bg-raised p-3">{readyInWords(obstacles)}</Text>
      )}
      {reminding && <RemindSheet gate={gate} people={reminding} onClose={() => setReminding(null)} />}
    </>
  );
}

export function InTheWay({ gate }: { gate: Gate }): ReactNode {
  const go = useGo();
  const today = useToday(gate.program);
  const obstacles = useMemo(() => obstaclesOf(gate, today), [gate, today]);
  const { setAside, troubled } = obstacles;
  const onOpen = (assertion: Assertion, rater?: Id): void =>
    go.navigate('Assertion', { ...addressIn(gate, assertion), rater });
  const parts = { gate, obstacles, onOpen };
  return (
    <Section title="What stands in the way" icon="map-signs">
      <Remarks {...parts} />
      <AfterFirstPaint>
        {setAside.length > 0 && (
          <Fold
            leading={<Avatar icon="ban" tone="warn" />}
            title={setAsideInWords(setAside)}
            detail="No longer in the score"
          >
            <SetAsideList answers={setAside} />
          </Fold>
        )}
        <TroubledItems gate={gate} items={troubled} linked />
        <Flagged {...parts} />
        <WayAhead {...parts} />
      </AfterFirstPaint>
    </Section>
  );
}
