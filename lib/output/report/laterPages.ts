// Everything in full, for an auditor.
import { groupBy } from '@domain/lists';
import { inWordOrder } from '@domain/words';
import { STATES } from '@/constants/states';
import { isolate } from '../../bidi';
import { answersInWords, formatDay, formatPct, joined } from '../../format';
import { shownStatus } from '../../schedule';
import { type Content, el } from './markup';
import { caption, changedTerms, chip, decidedBy, note, ownerOf, table, termsOf, whole } from './parts';
import { type Point, pointsInWords } from './points';
import type { NamedSeat, Report, Section } from './report';

const SIGNED = ['state', '', 'time'];

const seatKey = (seat: Pick<NamedSeat, 'assertion_id' | 'membership_id'>): string =>
  `${seat.assertion_id} ${seat.membership_id}`;

const pointList = (title: string, points: Point[], { timeOf }: Report): Content =>
  points.length > 0 && [
    caption(title, pointsInWords(points)),
    table(
      SIGNED,
      points.map(({ kind, title: wording, comment, fate, author, at }) => [
        chip(kind),
        [whole(wording, 'strong'), whole(comment), whole(fate, 'small')],
        [note(isolate(author)), note(at && timeOf(at))],
      ]),
    ),
  ];

const followUpList = ({ followUps }: Report): Content =>
  followUps.length > 0 && [
    caption('Follow-ups'),
    table(
      ['', 'name', 'day', 'status'],
      followUps.map((followUp) => [
        [
          whole(followUp.title, 'strong'),
          note(followUp.is_condition && 'A condition of passing'),
          note(changedTerms(followUp)),
        ],
        isolate(ownerOf(followUp)),
        formatDay(followUp.target_date),
        chip(shownStatus(followUp)),
      ]),
    ),
  ];

/** The parts of the wording that were different when this rating was given. */
function wordingRated({ rated_on }: NamedSeat, assertion: Section['top'], { top }: Section): Content {
  const then = (label: string, text: string): Content => el('div', 'then', note(label), whole(text));
  return (
    rated_on && [
      rated_on.statement !== assertion.statement && then('Rated as', rated_on.statement),
      rated_on.section && rated_on.section !== top.statement && then('Rated under', rated_on.section),
      rated_on.guidance !== assertion.guidance && then('Guidance when rated', rated_on.guidance || 'None'),
    ]
  );
}

function answers({ sections, followUps, details, timeOf }: Report): Content {
  const followUpsOf = groupBy(followUps, seatKey);

  const ratings = (assertion: Section['top'], section: Section): Content =>
    table(
      SIGNED,
      [...assertion.seats]
        .sort((a, b) => inWordOrder(a.holder, b.holder))
        .map((seat) => [
          chip(seat.value ?? 'Unrated'),
          [
            el(
              'p',
              'holder',
              seat.holder,
              seat.rated_on && chip('ChangedSinceRated'),
              seat.unconfirmed && chip('ToConfirm'),
            ),
            whole(seat.comment),
            wordingRated(seat, assertion, section),
            followUpsOf.get(seatKey(seat))?.map((followUp) => note(`Follow-up: ${termsOf(followUp)}`)),
          ],
          note(seat.updated_at && timeOf(seat.updated_at)),
        ]),
      'answers',
    );

  const sectionPages = (section: Section): Content =>
    [section.top, ...section.subs].map((assertion) => {
      const isTop = assertion === section.top;
      const isHeading = isTop && section.subs.length > 0;
      return el(
        'article',
        isHeading ? 'heading' : '',
        el(
          'div',
          'split lead',
          whole(assertion.statement, isHeading ? 'headline' : 'strong'),
          isTop && el('p', 'strong figure', formatPct(section.readiness_pct)),
        ),
        isHeading && note(answersInWords(section.breakdown)),
        whole(assertion.guidance, 'small'),
        ratings(assertion, section) || (!isHeading && note('Nobody assigned')),
      );
    });

  return [
    caption('Answers', sections.length > 0 ? `Times in ${details.time_zone}` : 'None'),
    sections.map(sectionPages),
  ];
}

function evidenceList({ details: { evidence }, timeOf }: Report): Content {
  if (!evidence?.length) return caption('Evidence', evidence ? 'None is linked' : 'None was kept with this record');
  return [
    caption('Evidence'),
    [...evidence]
      .sort((a, b) => inWordOrder(a.title, b.title))
      .map((item) => {
        const { item_type, title, outcome, pct_complete, date, verdicts } = item;
        const facts =
          item_type === 'deliverable'
            ? joined('Deliverable', `${formatPct(pct_complete)} complete`, date && `due ${formatDay(date)}`)
            : joined('Decision', date && formatDay(date));
        const rows = [...verdicts]
          .sort((a, b) => inWordOrder(a.approver, b.approver))
          .map(({ approver, verdict, comment, decided_at }) => [
            chip(verdict),
            [el('p', 'holder', isolate(approver)), whole(comment)],
            note(decided_at && timeOf(decided_at)),
          ]);
        return el(
          'article',
          '',
          el('div', 'split lead', whole(title, 'strong'), el('div', 'figure', chip(shownStatus(item)))),
          note(joined(facts, rows.length === 0 && 'no approvers')),
          whole(outcome),
          table(SIGNED, rows, 'answers'),
        );
      }),
  ];
}

const recordList = ({ records, timeOf }: Report): Content => [
  caption('Reviews and decisions', records.length > 0 ? 'Newest first' : 'None yet'),
  table(
    SIGNED,
    records.map((record) => [
      chip(record.state),
      [
        el('p', 'strong', decidedBy(record)),
        note(joined(formatPct(record.readiness_pct), answersInWords(record.breakdown))),
        whole(record.reason),
      ],
      note(timeOf(record.at)),
    ]),
  ),
];

/** Objections and concerns are among the answers. They get a list of their own when the first page lacks some. */
export function laterPages(report: Report, points: Point[], listsPoints: boolean): Content {
  const byFate = groupBy(points, ({ kind }) => kind === 'SetAside');
  return el(
    'section',
    'later',
    el('p', 'eyebrow', isolate(report.details.program_name)),
    el('p', 'headline', `${isolate(report.details.name)}, ${formatDay(report.details.gate_date)}`),
    listsPoints && pointList('Objections and concerns', byFate.get(false) ?? [], report),
    pointList(STATES.SetAside.label, byFate.get(true) ?? [], report),
    followUpList(report),
    answers(report),
    evidenceList(report),
    recordList(report),
  );
}
