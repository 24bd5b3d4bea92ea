// Six weeks on the GSA go-live checklist. The kiosks, and all assignees, ratings and comments, are made up.
import { groupBy } from '@domain/lists';
import type { Rating } from '@domain/model';
import { TRAINING_FORMAT } from './decisions';
import { CUTOVER, deliverableId, MOCK_CONVERSIONS, TRAINING } from './deliverables';
import { asSeen, assertion, followsUp, rates } from './gates';
import { gsaRows, idOf, LEAD, memberId, type Scene, type Who } from './script';

/** The first answer on a criterion. `name` is for one that the story returns to. */
type Answer = [who: Who, day?: number, value?: Rating, comment?: string, name?: string];
type Criterion = { Category: string; Criterion: string; Question: string };

const ASKED = -42;
const NO_GO = -9;
const BANK_FIX = 'Fix the bank file formats';

const ready = (who: Who, ...days: number[]): Answer[] => days.map((day) => [who, day]);

/** Per category: its evidence, and one answer per criterion. */
const CATEGORIES: { evidence: string[]; decisions?: string[]; answers: Answer[] }[] = [
  { evidence: [], answers: [...ready(LEAD, -39, -39), ...ready('Sponsor', -35, -30)] },
  {
    evidence: [],
    decisions: [TRAINING_FORMAT],
    answers: [
      ['HR lead'],
      ['HR lead', -25, 'Concerns', 'The night shift has no date yet. Everyone else is booked.'],
      ...ready('Controller', -30),
      ...ready('HR lead', -5),
    ],
  },
  {
    evidence: [MOCK_CONVERSIONS, CUTOVER, 'Test Systems and Processes'],
    answers: [
      ...ready('Data lead', -35, -35, -25),
      ['Data lead', -13, 'NotReady', 'Opening balances differ on 3 of 14 ledgers.', 'ledgers'],
      ['Controller', -16, 'Concerns', 'Two workarounds still need sign-off.'],
      ['Controller', -20, 'NotReady', 'Bank files fail in two countries.', 'bank files'],
      ['Service desk lead'],
      ...ready(LEAD, -20),
    ],
  },
  {
    evidence: ['Design and Develop Reports'],
    answers: [
      ['Service desk lead'],
      ['Service desk lead', -18, 'Concerns', 'Month-end volumes have not been tried yet.'],
      ...ready('Controller', -20),
      ['Service desk lead'],
      ['Service desk lead'],
      ['Controller', -16, 'Concerns', 'The aged receivables report is being reworked.'],
      ...ready('Sponsor', -30, -4),
      ...ready('Data lead', -13, -13),
      ['Service desk lead', -18, 'NotReady', 'Two sites have no power.', 'kiosks'],
    ],
  },
];

const CRITERIA: Criterion[] = [
  ...gsaRows<Criterion>('go-live-criteria'),
  {
    Category: 'Business Operations Readiness',
    Criterion: 'Kiosks are installed',
    Question: 'Can staff without a desk sign in?',
  },
];

function categoryScenes([category, criteria]: [string, Criterion[]], index: number): Scene[] {
  const { evidence = [], decisions = [], answers = [] } = CATEGORIES[index] ?? {};
  const ask: Scene[1] = ({ run }) => {
    const fields = assertion(category, 'Rate each criterion as it stands today, for your own area.', {
      linked_deliverable_ids: evidence.map((task) => deliverableId(task)),
      linked_decision_ids: decisions.map(idOf),
    });
    return run(LEAD, { type: 'assertion.create', target: idOf('Migration'), fields }, category);
  };
  return [
    [ASKED, ask],
    ...criteria.flatMap(({ Criterion, Question }, position): Scene[] => {
      const [who, day, value = 'Ready', comment, name = Criterion] = answers[position] ?? [LEAD];
      const askSub: Scene[1] = ({ run }) => {
        const linked_deliverable_ids = Question.startsWith('Training') ? [deliverableId(TRAINING)] : [];
        const fields = assertion(Criterion, Question, { assignee_ids: [memberId(who)], linked_deliverable_ids });
        return run(LEAD, { type: 'assertion.create_sub', target: idOf(category), fields }, name);
      };
      // Whoever had answered by the No-go confirms on the next day.
      const days = day === undefined ? [] : day < NO_GO ? [day, NO_GO + 1] : [day];
      return [[ASKED, askSub], ...days.map((one) => rates(one, who, name, value, comment))];
    }),
  ];
}

export const goLiveScenes: Scene[] = [
  ...[...groupBy(CRITERIA, (row) => row.Category)].flatMap(categoryScenes),
  [
    -12,
    ({ comment }) =>
      comment(LEAD, 'assertion', idOf('Technology Readiness'), 'We look at this again after the next mock conversion.'),
  ],
  [
    NO_GO,
    async (script) =>
      script.run(LEAD, {
        type: 'milestone.review',
        ...(await asSeen(script, 'Migration')),
        kind: 'no_go',
        reason: 'Meet again when the ledgers reconcile.',
        ask_to_confirm: true,
      }),
  ],
  followsUp(NO_GO, 'Data lead', 'ledgers', 'Reconcile the ledgers', 'Controller', 7),
  followsUp(NO_GO, 'Controller', 'bank files', BANK_FIX, 'Data lead', -2),
  [
    -3,
    ({ run }) =>
      run(LEAD, {
        type: 'milestone.remind',
        target: idOf('Migration'),
        member_ids: [memberId('Service desk lead'), memberId('HR lead')],
      }),
  ],
  [
    -2,
    ({ run }) =>
      run('Data lead', {
        type: 'deliverable.update',
        target: idOf(BANK_FIX),
        version: 1,
        changes: { working_status: 'Complete', result: 'Both banks accept the test files.' },
      }),
  ],
  [-2, ({ run }) => run(LEAD, { type: 'assertion.delete', target: idOf('kiosks'), reason: 'Kiosks moved to wave 2.' })],
  rates(-1, 'Controller', 'bank files', 'Ready'),
];
