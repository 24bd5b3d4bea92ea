import type { ReactNode } from 'react';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { IconButton } from '@/components/design/IconButton';
import { Row } from '@/components/design/Row';
import { useToday } from '@/hooks/useToday';
import { counted, holderOf, joined, nameOf } from '@/lib/format';
import type { Awaited } from '@/lib/obstacles';
import { awaitedInWords, remindedInWords } from '@/lib/reminder';
import { Fold } from './Fold';
import type { ObstacleProps } from './Obstacles';

type Props = ObstacleProps & { onRemind?(people: Awaited[]): void };

function headline(awaited: Awaited[]): string {
  const silent = awaited.filter(({ unanswered }) => unanswered > 0).length;
  const missing = silent === awaited.length ? 'answered' : silent === 0 ? 'confirmed' : 'answered or confirmed';
  return `${counted(awaited.length, 'person has', 'people have')} not ${missing}`;
}

/** Whom the gate waits for, and for what. */
export function Unanswered({ gate, obstacles: { awaited }, onOpen, onRemind }: Props): ReactNode {
  const { people, program } = gate;
  const today = useToday(program);
  if (awaited.length === 0) return null;

  const others = awaited.filter(({ member }) => member !== program.me.id);
  const assertions = new Set(awaited.flatMap(({ seats }) => seats.map(({ assertion }) => assertion)));
  const reminded = remindedInWords(gate, awaited, today);
  return (
    <Fold
      title={headline(awaited)}
      detail={joined(counted(assertions.size, 'assertion'), reminded && `last ${reminded}`)}
      action={
        onRemind &&
        others.length > 0 && <Button kind="secondary" icon="bell-o" label="Remind" onPress={() => onRemind(others)} />
      }
    >
      <Capped items={awaited} first={10} noun="people">
        {(person) => (
          <Fold
            key={person.member}
            leading={<Avatar name={nameOf(people, person.member)} />}
            title={holderOf(people, person.member, program.me.id)}
            detail={awaitedInWords(gate, person, today)}
            action={
              onRemind &&
              others.includes(person) && (
                <IconButton
                  icon="bell-o"
                  label={`Remind ${nameOf(people, person.member)}`}
                  onPress={() => onRemind([person])}
                />
              )
            }
          >
            <Capped items={person.seats} first={10} noun="assertions">
              {({ assertion }) => (
                <Row
                  key={assertion.id}
                  light
                  title={assertion.statement}
                  className="ml-4 border-l-2 border-line pl-3"
                  onPress={onOpen && (() => onOpen(assertion))}
                />
              )}
            </Capped>
          </Fold>
        )}
      </Capped>
    </Fold>
  );
}
