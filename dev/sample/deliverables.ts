// The 64 tasks of the GSA schedule. Their people, dates, figures and results are made up.
import type { DeliverableValues } from '@domain/fields';
import { groupBy } from '@domain/lists';
import type { ActivityStatus, Id } from '@domain/model';
import { inDays } from '../fields';
import { gsaRows, idOf, LEAD, memberId, programId, type Scene, type Who } from './script';

/** Each phase's gate, in days from today. */
export const GATE_DAYS: Record<string, number> = {
  Assessment: -300,
  Readiness: -220,
  Selection: -150,
  Engagement: -68,
  Migration: 16,
  Operations: 121,
};

type Step = Partial<DeliverableValues> | [who: Who, verdict: 'Approved' | 'Rejected', comment?: string];
/** `days` has each step's day. Without it they follow one another, and end by the due date. */
type Story = {
  days?: number[];
  due: number;
  hours: number;
  description: string;
  guidance: string;
  approvers: Who[];
  steps: Step[];
};

const OWNERS: [RegExp, Who][] = [
  [/data|conversion|system|interface|technical|requirements/i, 'Data lead'],
  [/labor|training|change man|workforce|organization|stakeholders/i, 'HR lead'],
  [/cost|business|report|benefits|acquisition/i, 'Controller'],
  [/o&m|contact|service|access|security|applications/i, 'Service desk lead'],
];

const ownerOf = (task: string): Who => OWNERS.find(([words]) => words.test(task))?.[1] ?? LEAD;
const done = (actual_effort_h: number, result = 'Delivered, and reviewed by the program office.'): Step => ({
  working_status: 'Complete',
  actual_effort_h,
  result,
});
const underWay = (pct_complete: number): Step => ({
  working_status: 'InProgress',
  pct_complete,
  actual_effort_h: pct_complete / 2,
});

export const MOCK_CONVERSIONS = 'Conduct Mock Conversions';
export const TRAINING = 'Execute Training for Go-Live';
export const CUTOVER = 'Develop and Execute Cutover Plan for Go-Live';

export const deliverableId = (task: string, phase = 'Migration'): Id => idOf(`${phase} ${task}`);

const MIGRATION: Record<string, Partial<Story>> = {
  [MOCK_CONVERSIONS]: {
    due: -12,
    days: [-14, -13, -13, -10, -2],
    hours: 120,
    description: 'Load a full copy of the ledgers into the test system and reconcile the balances.',
    guidance: 'Approve only if each open difference has an owner and a date.',
    approvers: ['Controller', 'Sponsor', LEAD],
    steps: [
      { ...done(128, '9 of 14 ledgers reconcile.'), target_date: inDays(-5) },
      ['Sponsor', 'Approved', 'Fine, provided that the rest follow this week.'],
      [LEAD, 'Approved'],
      { target_date: inDays(2), actual_effort_h: 146.5, result: '11 of 14 ledgers reconcile.' },
      ['Controller', 'Approved', 'The three open differences each have an owner.'],
    ],
  },
  [TRAINING]: {
    due: 2,
    description: 'Train every end user on the new processes before the first day.',
    steps: [underWay(70)],
  },
  [CUTOVER]: {
    due: 14,
    description: 'Plan, rehearse and run the switch to the new system, with a way back.',
    steps: [underWay(45)],
  },
  'Design and Develop Reports': {
    description: 'Build the 22 reports that the month-end close needs.',
    steps: [
      done(96, 'All 22 reports are built.'),
      ['Sponsor', 'Rejected', 'The aged receivables report leaves out credit notes.'],
    ],
  },
  'Test Systems and Processes': {
    due: -10,
    days: [-11],
    steps: [
      { ...underWay(85), working_status: 'AtRisk', target_date: inDays(-3), result: '4 high defects are still open.' },
    ],
  },
  'Execute Workforce Transition and Prepare for Go-Live': {
    due: 9,
    steps: [{ ...underWay(60), target_date: inDays(20) }],
  },
  'Define Roles and User Access': { due: -2, steps: [underWay(90)] },
  'Design and Develop Interfaces': {
    approvers: ['Service desk lead'],
    steps: [done(88, 'All 9 interfaces pass their tests.')],
  },
  'Assess Readiness for Go-Live': { due: 15, approvers: [], steps: [underWay(50)] },
};

const ACTIVITIES: [task: string, name: string, who: Who, start: number, end: number, status: ActivityStatus][] = [
  [MOCK_CONVERSIONS, 'Extract', 'Data lead', -26, -18, 'Done'],
  [MOCK_CONVERSIONS, 'Load', 'Data lead', -18, -9, 'Done'],
  [MOCK_CONVERSIONS, 'Reconcile', 'Controller', -9, -1, 'Done'],
  [TRAINING, 'Train the day shift', 'HR lead', -14, -4, 'Done'],
  [TRAINING, 'Train the service desk', 'Service desk lead', -6, -1, 'InProgress'],
  [TRAINING, 'Train the night shift', 'HR lead', 3, 9, 'NotStarted'],
  [CUTOVER, 'Rehearse the cutover', 'Data lead', 5, 7, 'NotStarted'],
];

function taskScenes(phase: string, title: string, index: number, tasks: number): Scene[] {
  const gate = GATE_DAYS[phase] ?? 0;
  const planned = 40 + 20 * (index % 5);
  const isAhead = phase === 'Operations';
  const story: Story = {
    due: gate - 4 * (tasks - index) - 6,
    hours: planned,
    description: `A task of the ${phase} phase in the GSA M3 playbook.`,
    guidance: 'Approve when the result meets what the playbook asks of this task.',
    approvers: isAhead ? [] : ['Sponsor'],
    steps: isAhead ? [] : [done(planned + 4 * ((index % 4) - 1)), ['Sponsor', 'Approved']],
    ...(phase === 'Migration' && MIGRATION[title]),
  };
  const create: Scene[1] = ({ run }) => {
    const fields = {
      title,
      description: story.description,
      milestone_id: idOf(phase),
      owner_id: memberId(ownerOf(title)),
      target_date: inDays(story.due),
      planned_effort_h: story.hours,
      approver_ids: story.approvers.map(memberId),
      approval_guidance: story.guidance,
    };
    return run(LEAD, { type: 'deliverable.create', target: programId(), fields }, `${phase} ${title}`);
  };

  let version = 1;
  return [
    [Math.min(gate - 4 * tasks - 20, -60), create],
    ...story.steps.map((step, place): Scene => [
      story.days?.[place] ?? Math.min(story.due, -3) + place + 1 - story.steps.length,
      async ({ run }) => {
        const target = deliverableId(title, phase);
        if (Array.isArray(step)) {
          const [who, verdict, comment = ''] = step;
          await run(who, { type: 'approval.decide', item_type: 'deliverable', target, version, verdict, comment });
        } else {
          ({ version } = await run(ownerOf(title), { type: 'deliverable.update', target, version, changes: step }));
        }
      },
    ]),
  ];
}

const PHASES = groupBy(gsaRows<{ Phase: string; Task: string }>('schedule'), (row) => row.Phase);

const remark = (who: Who, words: string): Scene => [
  -3,
  ({ comment }) => comment(who, 'deliverable', deliverableId(MOCK_CONVERSIONS), words),
];

export const deliverableScenes: Scene[] = [
  ...[...PHASES].flatMap(([phase, tasks]) =>
    tasks.flatMap(({ Task }, index) => taskScenes(phase, Task, index, tasks.length)),
  ),
  ...ACTIVITIES.flatMap(([task, name, who, start, end, status]): Scene[] => {
    const plan: Scene[1] = ({ run }) => {
      const fields = {
        name,
        responsible_id: memberId(who),
        start_date: inDays(start),
        end_date: inDays(end),
        status: 'NotStarted',
      } as const;
      return run(LEAD, { type: 'activity.create', target: deliverableId(task), fields }, name);
    };
    const update: Scene[1] = ({ run }) =>
      run(who, { type: 'activity.update', target: idOf(name), version: 1, changes: { status } });
    return status === 'NotStarted'
      ? [[-30, plan]]
      : [
          [-30, plan],
          [status === 'Done' ? end : start, update],
        ];
  }),
  remark('Controller', 'Which ledgers are still open?'),
  remark('Data lead', 'Grants, fixed assets and intercompany. The next run is on Friday.'),
];
