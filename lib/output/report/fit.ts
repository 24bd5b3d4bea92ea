// How much goes on the first page. Nothing can be measured before printing, so each text is given a number of lines,
// which the style sheet holds it to, and heights follow from those. The later pages have everything in full.
import { type Point, POINT_KINDS } from './points';
import { HEIGHT } from './styles';

/** A point with the lines that each of its texts gets. */
export type FittedPoint = Point & { lines: Record<'title' | 'comment' | 'fate', number>; height: number };

/** How many characters are counted on to fit in a line, and the most lines that a text gets. */
type Allowance = { perLine: number; most: number };

const AMPLE: Allowance = { perLine: 40, most: 8 };
const FAIR: Allowance = { perLine: 55, most: 3 };
const TIGHT: Allowance = { perLine: 55, most: 1 };

/** The lines that a text is likely to need. Chinese, Japanese and Korean characters are twice as wide. */
export const linesFor = (text: string, { perLine, most }: Allowance): number =>
  Math.min(most, Math.ceil(text.replace(/[\u2e80-\ud7af]/g, '..').length / perLine));

const sized = (points: Point[], allowance: Allowance): FittedPoint[] =>
  points.map((point) => {
    const title = linesFor(point.title, allowance);
    const comment = Math.max(1, linesFor(point.comment, allowance));
    // The reason for setting something aside comes after a name and a time, so it needs a second line.
    const fate = linesFor(point.fate, { ...allowance, most: Math.max(2, allowance.most) });
    const height = HEIGHT.rowEdges + (title + comment) * HEIGHT.line + fate * HEIGHT.smallLine;
    return { ...point, lines: { title, comment, fate }, height };
  });

const heightOf = (points: FittedPoint[]): number => points.reduce((sum, { height }) => sum + height, 0);

/** The room that other lists leave to the points before they grow. */
export const roomFor = (points: Point[]): number => heightOf(sized(points, FAIR));

/** All points as fully as they fit. Failing that, the first of each kind and then the gravest. */
export function fitPoints(points: Point[], room: number): { shown: FittedPoint[]; rest: Point[] } {
  for (const allowance of [AMPLE, FAIR]) {
    const shown = sized(points, allowance);
    if (heightOf(shown) <= room) return { shown, rest: [] };
  }
  const all = sized(points, TIGHT);
  const firsts = POINT_KINDS.flatMap((kind) => all.find((point) => point.kind === kind) ?? []);
  const chosen = new Set<FittedPoint>();
  for (const point of new Set([...firsts, ...all])) {
    if (heightOf([...chosen, point]) > room) break;
    chosen.add(point);
  }
  return { shown: all.filter((point) => chosen.has(point)), rest: all.filter((point) => !chosen.has(point)) };
}
