// The middle of the first page: the trend, the ratings and the sections.
import { RATINGS } from '@domain/model';
import { READY_FROM_PCT } from '@domain/readiness';
import { STATES } from '@/constants/states';
import { counted, formatDay, formatNumber, formatPct } from '../../format';
import { trendChange, trendShape } from '../../trend';
import { type Content, el, type Markup } from './markup';
import { type Block, breakdownBar, brief, caption, note } from './parts';
import type { Report, Section } from './report';
import { HEIGHT } from './styles';

const PLOT = { width: 300, height: 92, edge: 5, labels: 18 };
/** The fewest stand beside the trend. More are listed where the page has room. */
const SECTIONS = { fewest: 6, most: 14 };

function trend({ details: { trend: points, gate_date, evidence } }: Report): Content {
  const { width, height, edge, labels } = PLOT;
  const last = points.at(-1)?.day;
  const shape = last && trendShape(points, last, gate_date, width, height);
  if (!shape) return [caption('Trend'), el('div', 'trend none', note(evidence ? 'No score yet' : 'No trend was kept'))];

  const change = trendChange(points, last);
  const label = (text: string, x: number, y: number, anchor: string): Markup =>
    el('text', { x, y, 'text-anchor': anchor }, text);
  const gate = `Gate ${formatDay(gate_date, last)}`;
  const bottom = height + labels - 3;
  const isOnTheLeft = shape.gateX < width / 2;
  return [
    caption('Trend', change && `${change.amount} ${change.period}`),
    el(
      'svg',
      { class: 'trend', viewBox: `${-edge} ${-edge} ${width + 2 * edge} ${height + edge + labels}` },
      el('path', { class: 'area', d: shape.area }),
      el('path', { class: 'axis', d: `M0 ${height}H${width}` }),
      el('path', { class: 'threshold', d: `M0 ${shape.readyY}H${width}` }),
      el('path', { class: 'gate', d: `M${shape.gateX} 0V${height}` }),
      el('path', { class: 'score', d: shape.line }),
      el('circle', { cx: shape.today.x, cy: shape.today.y, r: 4 }),
      label(formatPct(READY_FROM_PCT), edge, shape.readyY - edge, 'start'),
      label(formatDay(shape.start, last), 0, bottom, 'start'),
      label(gate_date < last ? formatDay(last, last) : gate, width, bottom, 'end'),
      gate_date < last &&
        label(gate, shape.gateX + (isOnTheLeft ? edge : -edge), height - edge, isOnTheLeft ? 'start' : 'end'),
    ),
  ];
}

const ratings = ({ breakdown }: Report): Content => [
  breakdownBar(breakdown),
  el(
    'div',
    'split legend small',
    [...RATINGS, 'Unrated' as const].map((rating) => {
      const { tone, label } = STATES[rating];
      return el('div', '', el('p', 'strong', formatNumber(breakdown[rating])), el('i', tone), label);
    }),
  ),
];

const weakestFirst = (a: Section, b: Section): number =>
  Math.sign(b.breakdown.NotReady) - Math.sign(a.breakdown.NotReady) || (a.readiness_pct ?? 0) - (b.readiness_pct ?? 0);

function sectionScores({ sections }: Report, most: number): Content {
  const allFit = sections.length <= most;
  const shown = allFit ? sections : [...sections].sort(weakestFirst).slice(0, most);
  const lines = sections.length <= SECTIONS.fewest / 2 ? 2 : 1;
  return [
    caption('Sections', !allFit && `The weakest ${shown.length} of ${counted(sections.length, 'section')}`),
    sections.length === 0 && note('This gate has no assertions.'),
    shown.map(({ top, readiness_pct, breakdown }) =>
      el(
        'div',
        'section',
        el('div', 'split', brief(top.statement, lines), el('p', 'strong figure', formatPct(readiness_pct))),
        breakdownBar(breakdown),
      ),
    ),
  ];
}

export function charts(report: Report, room: number): Block {
  const wanted = Math.min(report.sections.length, SECTIONS.most) - SECTIONS.fewest;
  const extra = Math.max(0, Math.min(wanted, Math.floor((room - HEIGHT.charts) / HEIGHT.section)));
  const sides = [[trend(report), ratings(report)], sectionScores(report, SECTIONS.fewest + extra)];
  return {
    height: HEIGHT.charts + extra * HEIGHT.section,
    content: el('div', 'charts', ...sides.map((side) => el('div', '', side))),
  };
}
