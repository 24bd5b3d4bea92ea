import type { ReactNode } from 'react';
import { Avatar } from '@/components/design/Avatar';
import { Callout } from '@/components/design/Callout';
import { StateChip } from '@/components/design/Chip';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { RATING_CHOICES } from '@/constants/states';
import { holderOf, nameOf } from '@/lib/format';
import type { Seating, SeatRow } from '@/lib/reads/seats';

/** `brief` cuts a long comment, where the whole of it is a tap away. */
type Props = { data: Seating; seat: SeatRow; brief?: boolean; onPress?(): void; children?: ReactNode };

/** An objection or a concern, in its author's words. */
export function Remark({ data: { people, program, assertions }, seat, brief, onPress, children }: Props): ReactNode {
  if (!seat.value) return null;
  const { label, tone } = RATING_CHOICES[seat.value];
  return (
    <Callout tone={tone}>
      <Row
        leading={<Avatar name={nameOf(people, seat.membership_id)} tone={tone} />}
        title={`${holderOf(people, seat.membership_id, program.me.id, seat)}: ${label}`}
        detail={assertions.find(({ id }) => id === seat.assertion_id)?.statement}
        trailing={seat.queued && <StateChip state="Queued" />}
        onPress={onPress}
      />
      <LinkedText selectable numberOfLines={brief ? 6 : undefined}>
        {seat.comment ?? ''}
      </LinkedText>
      {children}
    </Callout>
  );
}
