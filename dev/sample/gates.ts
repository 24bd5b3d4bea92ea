// The GSA go-live checklist, and the gates before it. Assignees, ratings and comments are made up.
import type { AssertionValues } from '@domain/fields';
import { groupBy } from '@domain/lists';
import type { Id, Rating } from '@domain/model';
import { TRAINING_FORMAT } from './decisions';
import { CUTOVER, deliverableId, GATE_DAYS, MOCK_CONVERSIONS, TRAINING } from './deliverables';
import { gsaRows, idOf, LEAD, memberId, type Script, type Who } from './script';

type Answer = [who: Who, value?: Rating, comment?: string];

const ready = (who: Who, times = 1): Answer[] => Array.from({ length: times }, () => [who, 'Ready']);

/** Per category: its evidence, and one answer per criterion. */
const GO_LIVE: { evidence: string[]; decisions?: string[]; answers: Answer[] }[] = [
  { evidence: [], answers: [...ready(LEAD, 2), ...ready('Sponsor', 2)] },
  {
    evidence: [],
    decisions: [TRAINING_FORMAT],
    answers: [
      ['HR lead'],
      ['HR lead', 'Concerns', 'The night shift has no date yet. Everyone else is booked.'],
      ...ready('Controller'),
      ...ready('HR lead'),
    ],
  },
  {
    evidence: [MOCK_CONVERSIONS, CUTOVER, 'Test Systems and Processes'],
    answers: [
      ...ready('Data lead', 3),
      ['Data lead', 'NotReady', 'Opening balances differ on 3 of 14 ledgers.'],
      ['Controller', 'Concerns', 'Two workarounds still need sign-off.'],
      ...ready('Controller'),
      ['Service desk lead'],
      ...ready(LEAD),
    ],
  },
  {
    evidence: ['Design and Develop Reports'],
    answers: [
      ['Service desk lead'],
      ['Service desk lead', 'Concerns', 'Month-end volumes have not been tried yet.'],
      ...ready('Controller'),
      ['Service desk lead'],
      ['Service desk lead'],
      ['Controller', 'Concerns', 'The aged receivables report is being reworked.'],
      ...ready('Sponsor', 2),
      ...ready('Data lead', 2),
    ],
  },
];

const assertion = (statement: string, guidance: string, more: Partial<AssertionValues>): AssertionValues => ({
  statement,
  guidance,
  assignee_ids: [],
  linked_deliverable_ids: [],
  linked_decision_ids: [],
  ...more,
});

async function rate({ run, actors }: Script, target: Id, [who, value, comment = '']: Answer): Promise<void> {
  if (!value) return;
  const { assertions } = await actors[who].read('assertion', { target });
  const seen = assertions.find(({ id }) => id === target)?.basis_revision ?? 1;
  await run(who, { type: 'assertion.rate', target, version: 0, value, comment, seen });
}

export async function passEarlierGates(script: Script): Promise<void> {
  for (const [phase] of Object.entries(GATE_DAYS).filter(([, days]) => days < 0)) {
    const target = idOf(phase);
    const last: Answer =
      phase === 'Engagement'
        ? ['Data lead', 'Concerns', 'Data cleansing runs on into Migration.']
        : ['Data lead', 'Ready'];
    const answers = [...ready(LEAD), ...ready('Sponsor'), ...ready('Controller'), last];
    const fields = assertion(`The work of the ${phase} phase is done`, '', {
      assignee_ids: answers.map(([who]) => memberId(who)),
    });
    const { id } = await script.run(LEAD, { type: 'assertion.create', target, fields });
    for (const answer of answers) await rate(script, id, answer);
    const { seats_revision } = (await script.actors[LEAD].read('milestone', { target })).milestone;
    await script.run(LEAD, {
      type: 'milestone.pass',
      target,
      seats_revision,
      reason: 'Agreed at the tollgate review.',
    });
  }
}

export async function loadGoLive(script: Script): Promise<void> {
  const rows = gsaRows<{ Category: string; Criterion: string; Question: string }>('go-live-criteria');
  for (const [index, [category, criteria]] of [...groupBy(rows, (row) => row.Category)].entries()) {
    const { evidence = [], decisions = [], answers = [] } = GO_LIVE[index] ?? {};
    const links = {
      linked_deliverable_ids: evidence.map((task) => deliverableId(task)),
      linked_decision_ids: decisions.map(idOf),
    };
    const fields = assertion(category, 'Rate each criterion as it stands today, for your own area.', links);
    const { id: target } = await script.run(LEAD, {
      type: 'assertion.create',
      target: idOf('Migration'),
      fields,
    });

    for (const [position, { Criterion, Question }] of criteria.entries()) {
      const answer = answers[position] ?? [LEAD];
      const linked_deliverable_ids = Question.startsWith('Training') ? [deliverableId(TRAINING)] : [];
      const sub = assertion(Criterion, Question, { assignee_ids: [memberId(answer[0])], linked_deliverable_ids });
      await rate(script, (await script.run(LEAD, { type: 'assertion.create_sub', target, fields: sub })).id, answer);
    }
    if (evidence.includes(MOCK_CONVERSIONS))
      await script.comment(LEAD, 'assertion', target, 'We look at this again after the next mock conversion.');
  }
}
