// The page that stands alone for a steering group.
import { isFinished } from '@domain/deliverable';
import { answeredIn, READY_FROM_PCT } from '@domain/readiness';
import type { RecordAction } from '@domain/record';
import type { Tone } from '@/constants/colors';
import { RECORD_LOOKS, STATES } from '@/constants/states';
import { isolate } from '../../bidi';
import { answersInWords, counted, formatDay, formatNumber, formatPct, joined } from '../../format';
import { shownStatus } from '../../schedule';
import { charts } from './charts';
import { fitPoints, type FittedPoint, linesFor, roomFor } from './fit';
import { type Content, el, type Markup } from './markup';
import { type Block, brief, caption, changedTerms, chip, decidedBy, note, ownerOf, table } from './parts';
import { type Point, pointsInWords } from './points';
import type { Report, ReportedFollowUp } from './report';
import { HEIGHT } from './styles';

const FEWEST_FOLLOW_UPS = 3;
const DECISION_TONES: Record<RecordAction, Tone> = {
  passed: 'accent',
  no_go: 'bad',
  rehearsal: 'info',
  reopened: 'warn',
  deleted: 'muted',
};

function header({ details, asOf, readiness_pct, state }: Report): Markup {
  const date = formatDay(details.gate_date);
  const title = `${isolate(details.name)}, ${date}`;
  const isLong = linesFor(title, { perLine: 28, most: 2 }) > 1;
  return el(
    'header',
    'split',
    el(
      'div',
      '',
      brief(joined(isolate(details.program_name), 'Gate report'), 1, 'eyebrow'),
      isLong ? el('h1', 'long', brief(isolate(details.name), 2)) : el('h1', '', brief(title, 1)),
      brief(joined(isLong && `Gate ${date}`, asOf), 1, 'small'),
    ),
    el('div', 'figure', el('p', 'total', formatPct(readiness_pct)), chip(state)),
  );
}

function headline({ decision, state, followUps }: Report): string {
  if (!decision) return `${STATES[state].label}, and not passed yet`;
  const conditions = decision.action === 'passed' ? followUps.filter(({ is_condition }) => is_condition) : [];
  if (conditions.length === 0) return decidedBy(decision);
  const met = conditions.filter(isFinished).length;
  const progress = met > 0 ? ` (${formatNumber(met)} finished)` : '';
  return `${decidedBy(decision)}, with ${counted(conditions.length, 'condition')}${progress}`;
}

/** The reason for the decision. An open gate has its latest record, or else the rule that it is held to. */
function grounds({ decision, records: [latest], timeOf }: Report): string {
  if (decision) return decision.reason;
  if (!latest) return `A gate is Ready from ${READY_FROM_PCT}% with no objection.`;
  const { action, readiness_pct, at, reason } = latest;
  return `${RECORD_LOOKS[action].label} at ${formatPct(readiness_pct)} on ${timeOf(at)}: ${isolate(reason)}`;
}

function tally({ breakdown, sections, details }: Report): string {
  const seats = sections.flatMap(({ pool }) => pool);
  const changed = seats.filter(({ rated_on }) => rated_on).length;
  const confirmed = seats.filter(({ value, unconfirmed }) => value && !unconfirmed).length;
  return joined(
    answersInWords(breakdown),
    details.confirm_asked_at && `${formatNumber(confirmed)} of ${formatNumber(answeredIn(breakdown))} confirmed`,
    changed > 0 && `${formatNumber(changed)} changed since rated`,
  );
}

function outcome(report: Report): Block {
  const { decision, state, caveat, timeOf } = report;
  const [title, reason] = [headline(report), grounds(report)];
  const titleLines = linesFor(title, { perLine: 50, most: 2 });
  const reasonLines = linesFor(reason, { perLine: 75, most: 4 });
  const caveatLines = linesFor(caveat ?? '', { perLine: 90, most: 2 });
  return {
    height: HEIGHT.boxEdges + (titleLines + reasonLines) * HEIGHT.line + (1 + caveatLines) * HEIGHT.smallLine,
    content: el(
      'div',
      `outcome ${decision ? DECISION_TONES[decision.action] : STATES[state].tone}`,
      el(
        'div',
        'split',
        brief(title, titleLines, 'headline'),
        decision && el('p', 'small figure', timeOf(decision.at)),
      ),
      brief(reason, reasonLines),
      brief(tally(report), 1, 'small'),
      caveat && brief(caveat, caveatLines, 'small strong'),
    ),
  };
}

const pointRow = ({ kind, title, comment, fate, author, at, lines }: FittedPoint, { timeOf }: Report): Content[] => [
  chip(kind),
  [brief(title, lines.title, 'strong'), brief(comment, lines.comment), brief(fate, lines.fate, 'small')],
  [brief(isolate(author), 1, 'small'), note(at && timeOf(at))],
];

const followUpRow = (followUp: ReportedFollowUp): Content[] => [
  [brief(followUp.title, 1, 'strong'), brief(changedTerms(followUp), 1, 'small')],
  brief(isolate(ownerOf(followUp)), 1),
  formatDay(followUp.target_date),
  chip(shownStatus(followUp)),
];

/** The conditions of a gate that was passed, or the follow-ups of any other. */
function commitments({ decision, followUps }: Report, room: number): Block {
  const isPassed = decision?.action === 'passed';
  const all = followUps.filter(({ is_condition }) => is_condition || !isPassed);
  if (all.length === 0) return { content: null, height: 0 };
  const rowHeight = HEIGHT.rowEdges + HEIGHT.line + (all.some(changedTerms) ? HEIGHT.smallLine : 0);
  const shown = all.slice(0, Math.max(FEWEST_FOLLOW_UPS, Math.floor((room - HEIGHT.caption) / rowHeight)));
  const more = all.length - shown.length;
  return {
    height: HEIGHT.caption + shown.length * rowHeight,
    content: [
      caption(isPassed ? 'Conditions' : 'Follow-ups', more > 0 && `${formatNumber(more)} more on the next pages`),
      table(['', 'name', 'day', 'status'], shown.map(followUpRow)),
    ],
  };
}

/** `hasEveryPoint` says whether no objection or concern had to be left to the later pages. */
export function firstPage(report: Report, points: Point[]): { page: Markup; hasEveryPoint: boolean } {
  const box = outcome(report);
  const room = HEIGHT.page - HEIGHT.header - box.height - HEIGHT.caption - HEIGHT.footer;
  const spare = room - roomFor(points);
  const committed = commitments(report, spare - HEIGHT.charts);
  const middle = charts(report, spare - committed.height);
  const { shown, rest } = fitPoints(points, room - committed.height - middle.height);
  const page = el(
    'section',
    'first',
    header(report),
    box.content,
    middle.content,
    caption(
      'Objections and concerns',
      rest.length > 0
        ? `More on the next pages: ${pointsInWords(rest)}`
        : pointsInWords(points) || 'Nobody objects or has a concern',
    ),
    table(
      ['state', '', 'time'],
      shown.map((point) => pointRow(point, report)),
    ),
    committed.content,
    el(
      'footer',
      'small',
      'Next pages: every answer in full, with its wording, name and time; evidence with its verdicts; earlier reviews',
    ),
  );
  return { page, hasEveryPoint: rest.length === 0 };
}
