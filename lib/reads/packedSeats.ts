// In a large gate, other people's seats travel and are kept as short lists, at a seventh of their size as rows.
import { z } from 'zod/v3';
import type { Id, Seat } from '@domain/model';
import type { Change } from './overlay';
import { overlaySeating, type Seating, type SeatRow } from './seats';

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

type PackedSeats = z.output<typeof packedSeatsSchema>;
type Packed = Seating & { packed: PackedSeats | null };

const unpacked = ({ members, seats }: PackedSeats, assertion_id: Id): Seat[] =>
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

/** Every seat on some of a read's assertions, packed or not. */
export function seatsOn({ seats, packed }: Packed, assertions: readonly { id: Id }[]): SeatRow[] {
  const ids = new Set(assertions.map(({ id }) => id));
  const rows = seats.filter((seat) => ids.has(seat.assertion_id));
  return packed ? rows.concat(...assertions.map(({ id }) => unpacked(packed, id))) : rows;
}

/** An edit may change an assertion's seats, so those become rows first. */
export function overlayPacked<Data extends Packed>(data: Data, change: Change): Data {
  const { packed, seats } = data;
  const { work } = change;
  if (!packed || work.type !== 'assertion.update') return overlaySeating(data, change);
  const rest = { ...packed, seats: { ...packed.seats, [work.target]: [] } };
  return overlaySeating({ ...data, seats: [...seats, ...unpacked(packed, work.target)], packed: rest }, change);
}
