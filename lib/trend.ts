// A gate's trend in words and as a drawing. The screen and the report both use these.
import { addDays, daysBetween } from '@domain/days';
import type { Day, Trend } from '@domain/model';
import { READY_FROM_PCT } from '@domain/readiness';
import { counted } from './format';

const WINDOW_DAYS = 7;

type Point = { day: Day; pct: number };

const scored = (trend: Trend): Point[] =>
  trend.flatMap(({ day, readiness_pct: pct }) => (pct === null ? [] : { day, pct }));

/** The trend with the score on screen as its last point, which may hold queued ratings. */
export const upTo = (trend: Trend, today: Day, readiness_pct: number | null): Trend => [
  ...trend.filter(({ day }) => day < today),
  { day: today, readiness_pct },
];

export type TrendChange = { points: number; amount: string; period: string };

/** "+12 points" and "in 7 days", or over fewer days while the trend is younger. Null on its first day, and without a score. */
export function trendChange(trend: Trend, today: Day): TrendChange | null {
  const points = scored(trend);
  const weekAgo = addDays(today, -WINDOW_DAYS);
  const [from, to] = [points.findLast(({ day }) => day <= weekAgo) ?? points[0], points.at(-1)];
  if (!from || !to || from.day >= today || trend.at(-1)?.readiness_pct === null) return null;
  const gain = to.pct - from.pct;
  return {
    points: gain,
    amount: gain === 0 ? 'No change' : `${gain > 0 ? '+' : '−'}${counted(Math.abs(gain), 'point')}`,
    period: `in ${counted(Math.min(WINDOW_DAYS, daysBetween(from.day, today)), 'day')}`,
  };
}

/** `line` and `area` are SVG paths. The rest are places in the box, and `start` is the first day drawn. */
export type TrendShape = {
  start: Day;
  line: string;
  area: string;
  today: { x: number; y: number };
  gateX: number;
  readyY: number;
};

/** A stepped line up to today, on an axis that also reaches the gate's date. Null without any score. */
export function trendShape(trend: Trend, today: Day, gate: Day, width: number, height: number): TrendShape | null {
  const points = scored(trend);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  // At least a week, so that a first point has an axis to stand on.
  const days = [first.day, addDays(today, -WINDOW_DAYS), today, gate].sort();
  const [start = today, end = today] = [days[0], days.at(-1)];
  const x = (day: Day): number => Math.round((10 * width * daysBetween(start, day)) / daysBetween(start, end)) / 10;
  const y = (pct: number): number => Math.round((height * (100 - pct)) / 10) / 10;

  const steps = points.slice(1).map(({ day, pct }) => `H${x(day)}V${y(pct)}`);
  const line = `M${x(first.day)} ${y(first.pct)}${steps.join('')}H${x(today)}`;
  return {
    start,
    line,
    area: `${line}V${height}H${x(first.day)}Z`,
    today: { x: x(today), y: y(last.pct) },
    gateX: x(gate),
    readyY: y(READY_FROM_PCT),
  };
}
