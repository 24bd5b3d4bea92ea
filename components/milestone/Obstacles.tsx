// The parts of "What stands in the way". The confirmation for passing shows them too, without links.
import { type ReactNode, useState } from 'react';
import { seatless } from '@domain/gate';
import { groupBy } from '@domain/lists';
import type { Assertion, Id } from '@domain/model';
import { hasLeft, needsSuccessor } from '@domain/seats';
import { Avatar } from '@/components/common/Avatar';
import { Callout } from '@/components/common/Callout';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { STATES } from '@/constants/states';
import { holderOf, nameOf } from '@/lib/format';
import type { Gate, PlacedSeat } from '@/lib/reads/milestone';

type Props = { gate: Gate; onOpen?(assertion: Assertion): void };

export function Remarks({ gate, rating, onOpen }: Props & { rating: 'NotReady' | 'Concerns' }): ReactNode {
  const { label, tone } = STATES[rating];
  return (
    <Capped
      items={gate.placed.filter(({ seat }) => seat.value === rating)}
      first={3}
      noun={rating === 'NotReady' ? 'objections' : 'concerns'}
    >
      {({ seat, assertion }) => (
        <Callout key={assertion.id + seat.membership_id} tone={tone}>
          <Row
            leading={<Avatar name={nameOf(gate.people, seat.membership_id)} tone={tone} />}
            title={`${holderOf(gate.people, seat.membership_id, gate.program.me.id, seat)}: ${label}`}
            detail={assertion.statement}
            trailing={seat.queued && <StateChip state="Queued" />}
            onPress={onOpen && (() => onOpen(assertion))}
          />
          <Text selectable>{seat.comment}</Text>
        </Callout>
      )}
    </Capped>
  );
}

function Silent({ gate, member, seats, onOpen }: Props & { member: Id; seats: PlacedSeat[] }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        leading={<Avatar name={nameOf(gate.people, member)} />}
        title={holderOf(gate.people, member, gate.program.me.id)}
        detail={`${seats.length} unanswered${gate.people[member]?.status === 'invited' ? ' · has not accepted the invitation' : ''}`}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Capped items={seats} first={10} noun="assertions">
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
      )}
    </>
  );
}

export function Unanswered({ gate, onOpen }: Props): ReactNode {
  const open = gate.placed.filter(({ seat }) => !seat.value && !hasLeft(gate.people[seat.membership_id]));
  const byMember = [...groupBy(open, ({ seat }) => seat.membership_id)].sort(([, a], [, b]) => b.length - a.length);
  return (
    <Capped items={byMember} first={5} noun="people">
      {([member, seats]) => <Silent key={member} gate={gate} member={member} seats={seats} onOpen={onOpen} />}
    </Capped>
  );
}

/** Assertions that need a person, and ratings that need a second look. */
export function Flagged({ gate: { families, placed, people, program }, onOpen }: Props): ReactNode {
  const flag = (state: 'Unassigned' | 'ChangedSinceRated', assertion: Assertion, detail: string) =>
    ({ state, assertion, detail }) as const;
  const flags = [
    ...families.flatMap(seatless).map((assertion) => flag('Unassigned', assertion, STATES.Unassigned.label)),
    ...placed.flatMap(({ seat, assertion, changed }) => {
      const holder = holderOf(people, seat.membership_id, program.me.id, seat);
      if (needsSuccessor(seat, people[seat.membership_id])) return flag('Unassigned', assertion, holder);
      return changed ? flag('ChangedSinceRated', assertion, `${holder}: changed since rated`) : [];
    }),
  ];
  return (
    <Capped items={flags} first={3} noun="flags">
      {({ state, assertion, detail }, index) => (
        <Row
          key={index}
          leading={<Avatar icon={STATES[state].icon ?? 'flag'} tone="warn" />}
          title={detail}
          detail={assertion.statement}
          onPress={onOpen && (() => onOpen(assertion))}
        />
      )}
    </Capped>
  );
}
