import type { Breakdown, Rating, ScoredState } from './model.ts';

export const READY_FROM_PCT = 80;

/** One list per top-level assertion, holding its own seats and those of its sub-assertions. Null is unrated. */
export type PooledSeats = readonly (readonly (Rating | null)[])[];
export type Readiness = { pct: number | null; state: ScoredState; stepsToReady: number | null };
export type Score = { readiness_pct: number | null; state: ScoredState; breakdown: Breakdown };
/** The seats that must turn Ready, by their place in the pools, and the score once they have. */
export type PathToReady = { steps: { pool: number; seat: number }[]; pct: number };

const halfPoints = (rating: Rating | null): bigint => (rating === 'Ready' ? 2n : rating === 'Concerns' ? 1n : 0n);

type WeighedSeat = { pool: number; seat: number; objects: boolean; earned: bigint; gain: bigint };

// Whole numbers over a common denominator: floating point rounds 57.5 down.
function weigh(seats: PooledSeats): { weighed: WeighedSeat[]; earned: bigint; toPct: (points: bigint) => number } {
  const sizes = new Set(seats.map((pool) => pool.length || 1));
  const common = [...sizes].reduce((product, size) => product * BigInt(size), 1n);
  const full = 2n * common * BigInt(seats.length);
  const weighed = seats.flatMap((ratings, pool) => {
    const weight = common / BigInt(ratings.length || 1);
    return ratings.map((rating, seat) => {
      const earned = halfPoints(rating) * weight;
      return { pool, seat, objects: rating === 'NotReady', earned, gain: 2n * weight - earned };
    });
  });
  return {
    weighed,
    earned: weighed.reduce((sum, seat) => sum + seat.earned, 0n),
    toPct: (points) => Number((200n * points + full) / (2n * full)),
  };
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
  const { earned, toPct } = weigh(seats);
  const pct = toPct(earned);
  return { readiness_pct: pct, state: scoredState({ readiness_pct: pct, breakdown }), breakdown };
}

/** Every objection, then the largest gains. Null when seatless assertions keep Ready out of reach. */
export function pathToReady(seats: PooledSeats): PathToReady | null {
  if (seats.length === 0) return null;
  const { weighed, earned, toPct } = weigh(seats);
  const candidates = weighed
    .filter((seat) => seat.gain > 0n)
    .sort((a, b) => Number(b.objects) - Number(a.objects) || Number(b.gain > a.gain) - Number(b.gain < a.gain));

  const steps: PathToReady['steps'] = [];
  let points = earned;
  for (const { pool, seat, objects, gain } of candidates) {
    if (!objects && toPct(points) >= READY_FROM_PCT) break;
    steps.push({ pool, seat });
    points += gain;
  }
  return toPct(points) >= READY_FROM_PCT ? { steps, pct: toPct(points) } : null;
}

export function milestoneReadiness(seats: PooledSeats): Readiness {
  const { readiness_pct: pct, state } = scoreOf(seats);
  return { pct, state, stepsToReady: pathToReady(seats)?.steps.length ?? null };
}
