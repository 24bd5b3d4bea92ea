import { type Family, pooledSeats, type Seated } from './gate.ts';
import { groupBy } from './lists.ts';
import type { Assertion, People, Seat } from './model.ts';
import { pathToReady } from './readiness.ts';
import { hasLeft } from './seats.ts';

/**
 * One assertion on the way to Ready. Its `seats` turn Ready, a leaver's through a successor. Without any, it has nobody
 * to rate it: whoever is assigned answers Ready. `pct` is the gate's score after this step and those before it.
 */
export type Step<A, S> = { assertion: Seated<A, S>; seats: S[]; pct: number };

type Held = Pick<Seat, 'assertion_id' | 'membership_id' | 'value'>;

export function stepsToReady<A extends Pick<Assertion, 'id'>, S extends Held>(
  families: readonly Family<A, S>[],
  people: People,
): Step<A, S>[] {
  const seatAt = (pool: number, seat: number): S | undefined => families[pool]?.pool[seat];
  // A leaver's concern stands, unless Ready cannot be reached while it does.
  const stands = (seat: S | undefined): boolean => seat?.value === 'Concerns' && hasLeft(people[seat.membership_id]);
  const path = pathToReady(
    pooledSeats(families).map((pool) => (pool.length > 0 ? pool : [null])),
    (pool, seat) => stands(seatAt(pool, seat)),
  );
  if (!path) return [];

  const assertions = new Map(families.flatMap(({ top, subs }) => [top, ...subs]).map((one) => [one.id, one]));
  const byAssertion = groupBy(
    path.turns,
    ({ pool, seat }) => assertions.get(seatAt(pool, seat)?.assertion_id ?? '') ?? families[pool]?.top,
  );
  let gained = 0n;
  return [...byAssertion].flatMap(([assertion, turns]) => {
    gained = turns.reduce((sum, { gain }) => sum + gain, gained);
    const seats = turns.flatMap(({ pool, seat }) => seatAt(pool, seat) ?? []);
    return assertion ? { assertion, seats, pct: path.pctWith(gained) } : [];
  });
}
