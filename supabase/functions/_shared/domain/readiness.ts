import type { Breakdown, Rating, ScoredState } from './model.ts';

export const READY_FROM_PCT = 80;

/** One list per top-level assertion, holding its own seats and those of its sub-assertions. Null is unrated. */
export type PooledSeats = readonly (readonly (Rating | null)[])[];
export type Score = { readiness_pct: number | null; state: ScoredState; breakdown: Breakdown };
/** A seat by its place in the pools, and what the gate gains when it turns Ready. */
type Turn = { pool: number; seat: number; gain: bigint };
/** The seats that must turn Ready, and the score once some of their gains are made. */
export type PathToReady = { turns: Turn[]; pctWith(gain: bigint): number };

const halfPoints = (rating: Rating | null): number => (rating === 'Ready' ? 2 : rating === 'Concerns' ? 1 : 0);

// Whole numbers over a common denominator: floating point rounds 57.5 down.
function weigh(seats: PooledSeats): Pick<PathToReady, 'pctWith'> & { weightIn(pool: PooledSeats[number]): bigint } {
  const sizes = new Set(seats.map((pool) => pool.length || 1));
  const common = [...sizes].reduce((product, size) => product * BigInt(size), 1n);
  const full = 2n * common * BigInt(seats.length);
  const weightIn = (pool: PooledSeats[number]): bigint => common / BigInt(pool.length || 1);
  const earned = seats
    .map((pool) => weightIn(pool) * BigInt(pool.reduce((sum, rating) => sum + halfPoints(rating), 0)))
    .reduce((sum, points) => sum + points, 0n);
  return { weightIn, pctWith: (gain) => Number((200n * (earned + gain) + full) / (2n * full)) };
}

export function breakdownOf(ratings: readonly (Rating | null)[]): Breakdown {
  const breakdown = { Ready: 0, Concerns: 0, NotReady: 0, Unrated: 0 };
  for (const rating of ratings) breakdown[rating ?? 'Unrated'] += 1;
  return breakdown;
}

export const answeredIn = (breakdown: Breakdown): number => breakdown.Ready + breakdown.Concerns + breakdown.NotReady;

export function scoredState({ readiness_pct, breakdown }: Omit<Score, 'state'>): ScoredState {
  if (answeredIn(breakdown) === 0) return 'Open';
  return (readiness_pct ?? 0) >= READY_FROM_PCT && breakdown.NotReady === 0 ? 'Ready' : 'NotReady';
}

/** What is stored with a milestone. */
export function scoreOf(seats: PooledSeats): Score {
  const breakdown = breakdownOf(seats.flat());
  if (seats.length === 0) return { readiness_pct: null, state: 'Open', breakdown };
  const pct = weigh(seats).pctWith(0n);
  return { readiness_pct: pct, state: scoredState({ readiness_pct: pct, breakdown }), breakdown };
}

/** Every objection, then the largest gains. Null when seatless assertions keep Ready out of reach. */
export function pathToReady(
  seats: PooledSeats,
  isLastResort: (pool: number, seat: number) => boolean = () => false,
): PathToReady | null {
  if (seats.length === 0) return null;
  const { weightIn, pctWith } = weigh(seats);
  const [objections, usual, lastResorts]: [Turn[], Turn[], Turn[]] = [[], [], []];
  seats.forEach((ratings, pool) => {
    const weight = weightIn(ratings);
    ratings.forEach((rating, seat) => {
      if (rating === 'Ready') return;
      const kind = rating === 'NotReady' ? objections : isLastResort(pool, seat) ? lastResorts : usual;
      kind.push({ pool, seat, gain: weight * BigInt(2 - halfPoints(rating)) });
    });
  });

  const largestFirst = (a: Turn, b: Turn): number => Number(b.gain > a.gain) - Number(b.gain < a.gain);
  const turns = objections.sort(largestFirst);
  let gained = turns.reduce((sum, { gain }) => sum + gain, 0n);
  for (const turn of [...usual.sort(largestFirst), ...lastResorts.sort(largestFirst)]) {
    if (pctWith(gained) >= READY_FROM_PCT) break;
    turns.push(turn);
    gained += turn.gain;
  }
  return pctWith(gained) >= READY_FROM_PCT ? { turns, pctWith } : null;
}
