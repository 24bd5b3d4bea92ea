import { createContext, type ReactNode, use } from 'react';
import { isAgainst } from '@domain/consent';
import { isFinished } from '@domain/deliverable';
import type { Seat } from '@domain/model';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { isolate } from '@/lib/bidi';
import { ownerAndDate } from '@/lib/due';
import { joined } from '@/lib/format';
import type { FollowUpRow, Seating } from '@/lib/reads/seats';
import { TextButton } from './TextButton';

/** Opens the form of a follow-up to an answer. Null where the viewer cannot add one. */
export const AddFollowUp = createContext<((seat: Seat) => void) | null>(null);

function FollowUp({ data, followUp: { deliverable, condition } }: { data: Seating; followUp: FollowUpRow }): ReactNode {
  const go = useGo();
  const today = useToday(data.program);
  const finished = isFinished(deliverable);
  const words = joined(
    `${condition ? 'Condition' : 'Follow-up'}${finished ? ' finished' : ''}: ${isolate(deliverable.title)}`,
    ownerAndDate(deliverable, data, today),
  );
  return (
    <Touchable
      label={words}
      onPress={() => go.navigate('Deliverable', { id: deliverable.id })}
      className="-my-1 flex-row items-center gap-2"
    >
      <Icon name={finished ? 'check' : 'level-up'} color={finished ? 'good' : 'accent'} />
      <Text kind="small" color="body" className="flex-1">
        {words}
      </Text>
    </Touchable>
  );
}

/** `listed` is false where the follow-ups already stand elsewhere in view. */
type Props = { data: Seating; seat: Seat | undefined; listed?: boolean };

/** What is being done about one answer, and a lead's way to have something done. */
export function FollowUps({ data, seat, listed = true }: Props): ReactNode {
  const add = use(AddFollowUp);
  if (!seat) return null;
  const own = data.follow_ups.filter(
    ({ assertion_id, membership_id }) => assertion_id === seat.assertion_id && membership_id === seat.membership_id,
  );
  return (
    <>
      {listed && own.map((followUp) => <FollowUp key={followUp.deliverable_id} data={data} followUp={followUp} />)}
      {add && isAgainst(seat) && (
        <TextButton
          icon="plus"
          label={own.length > 0 ? 'Add another follow-up' : 'Add follow-up'}
          onPress={() => add(seat)}
        />
      )}
    </>
  );
}
