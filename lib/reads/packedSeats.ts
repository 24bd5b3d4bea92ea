// In a large gate, other people's seats travel and are kept as short lists, at a seventh of their size as rows.
import { z } from 'zod/v3';
import type { Id, Seat } from '@domain/model';

/** `holder` is a place in `members`. When it was answered is left out. */
type PackedSeat = [
  holder: number,
  Seat['value'],
  Seat['comment'],
  basis_revision: number,
  Seat['asked_again'],
  version: number,
];

export const packedSeatsSchema = z.object({
  members: z.array(z.string()),
  /** By assertion. Checking each of 25,000 seats would take longer than drawing the screen. */
  seats: z.record(z.custom<PackedSeat[]>(Array.isArray)),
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
