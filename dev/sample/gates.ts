// What people do at a gate, and the gates before go-live. Assignees, ratings and comments are made up.
import type { AssertionValues } from '@domain/fields';
import type { Id, Rating } from '@domain/model';
import { FIELDS, inDays } from '../fields';
import { GATE_DAYS } from './deliverables';
import { idOf, LEAD, memberId, type Scene, type Script, type Who } from './script';

export const assertion = (statement: string, guidance: string, more: Partial<AssertionValues>): AssertionValues => ({
  ...FIELDS.assertion,
  statement,
  guidance,
  ...more,
});

/** `name` is that of the step which made the assertion. */
export const rates = (day: number, who: Who, name: string, value: Rating, comment = ''): Scene => [
  day,
  async ({ run, actors }) => {
    const target = idOf(name);
    // A load that is resumed also replays ratings whose assertion has been deleted since.
    const { assertions = [], seats = [] } = (await actors[who].read('assertion', { target })) ?? {};
    const seen = assertions.find(({ id }) => id === target)?.basis_revision ?? 1;
    const mine = seats.find((seat) => seat.assertion_id === target && seat.membership_id === memberId(who));
    await run(who, { type: 'assertion.rate', target, version: mine?.version ?? 0, value, comment, seen });
  },
];

export const followsUp = (day: number, raiser: Who, name: string, title: string, owner: Who, due: number): Scene => [
  day,
  ({ run }) => {
    const fields = { title, owner_id: memberId(owner), target_date: inDays(due) };
    return run(LEAD, { type: 'assertion.follow_up', target: idOf(name), raised_by: memberId(raiser), fields }, title);
  },
];

export async function asSeen({ actors }: Script, phase: string): Promise<{ target: Id; seats_revision: number }> {
  const { id: target, seats_revision } = (await actors[LEAD].read('milestone', { target: idOf(phase) })).milestone;
  return { target, seats_revision };
}

const VOUCHERS: Who[] = [LEAD, 'Controller', 'Data lead', 'Sponsor'];
const CLEANSING = 'Finish cleansing the vendor records';

function passedGate(phase: string, day: number): Scene[] {
  const statement = `The work of the ${phase} phase is done`;
  const onCondition = phase === 'Engagement';
  const ask: Scene[1] = ({ run }) => {
    const fields = assertion(statement, '', { assignee_ids: VOUCHERS.map(memberId) });
    return run(LEAD, { type: 'assertion.create', target: idOf(phase), fields }, statement);
  };
  const pass: Scene[1] = async (script) =>
    script.run(LEAD, {
      type: 'milestone.pass',
      ...(await asSeen(script, phase)),
      reason: 'Agreed at the tollgate review.',
      condition_ids: onCondition ? [idOf(CLEANSING)] : [],
    });
  const changes = { working_status: 'InProgress', pct_complete: 80, target_date: inDays(6) } as const;
  const condition: Scene[] = [
    followsUp(day - 1, 'Data lead', statement, CLEANSING, 'Data lead', -20),
    [-22, ({ run }) => run('Data lead', { type: 'deliverable.update', target: idOf(CLEANSING), version: 1, changes })],
  ];
  return [
    [day - 14, ask],
    ...VOUCHERS.map((who, place) =>
      onCondition && who === 'Data lead'
        ? rates(day - 4, who, statement, 'Concerns', 'Data cleansing runs on into Migration.')
        : rates(day - 8 + 2 * place, who, statement, 'Ready'),
    ),
    ...(onCondition ? condition : []),
    [day, pass],
  ];
}

export const earlierGateScenes = Object.entries(GATE_DAYS).flatMap(([phase, day]) =>
  day < 0 ? passedGate(phase, day) : [],
);
