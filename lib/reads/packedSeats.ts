// In a large gate, other people's seats travel and are kept as short lists, at an eighth of their size as rows.
import { z } from 'zod/v3';
import { type Id, type Seat, seatSchema } from '@domain/model';

const seat = seatSchema.shape;

/** `seats` is by assertion. Each begins with its holder's place in `members`, and leaves out when it was answered. */
export const packedSeatsSchema = z.object({
  members: z.array(z.string()),
  seats: z.record(
    z.array(z.tuple([z.number(), seat.value, seat.comment, seat.basis_revision, seat.asked_again, seat.version])),
  ),
});

export const unpacked = ({ members, seats }: z.output<typeof packedSeatsSchema>, assertion_id: Id): Seat[] =>
  (seats[assertion_id] ?? []).map(([holder, value, comment, basis_revision, asked_again, version]) => ({
    assertion_id,
    membership_id: members[holder] ?? '',
    value,
    comment,
    basis_revision,
    asked_again,
    updated_at: null,
    version,
  }));
