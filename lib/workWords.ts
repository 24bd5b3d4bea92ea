// What a row of a list of things to do says: whom it waits for, what its date is, and how it stands.
import { pendingIds } from '@domain/approvals';
import type { Day, Id, People } from '@domain/model';
import { needsSuccessor } from '@domain/seats';
import { inWordOrder } from '@domain/words';
import { type Look, STATES } from '@/constants/states';
import { isolate } from './bidi';
import { formatDay, listed, nameOf } from './format';
import type { ProgramList, WorkRow } from './reads/work';
import { lateness, shownStatus } from './schedule';

type Voted = Extract<WorkRow, { votes: unknown }>;

const ASKED_AGAIN = {
  confirm: { ...STATES.ToConfirm, label: 'A lead asks you to confirm' },
  follow_up: { ...STATES.ToConfirm, label: 'Follow-up finished' },
};

const vacatedSeats = ({ votes }: Voted, people: People): Id[] =>
  votes.filter((vote) => needsSuccessor(vote, people[vote.approver_id])).map((vote) => vote.approver_id);

function missingRoles(row: WorkRow, people: People): string | false {
  const roles = [
    row.kind === 'assertion' && 'an assignee',
    row.kind === 'activity' && !row.person_id && 'someone responsible',
    row.kind === 'deliverable' && !row.person_id && 'an owner',
    'votes' in row && vacatedSeats(row, people).length > 0 && 'an approver',
  ].filter((role) => role !== false);
  return roles.length > 0 && `Needs ${listed(roles)}`;
}

/** The viewer comes first, so that a shortened list never leaves them out. */
const namesOf = (ids: Id[], people: People, me: Id): string[] => [
  ...(ids.includes(me) ? ['you'] : []),
  ...ids.flatMap((id) => (id === me ? [] : nameOf(people, id))).sort(inWordOrder),
];

function awaitedVerdicts(row: Voted, people: People, me: Id): string | false {
  if (row.status === 'Open') return 'Waits for a lead to choose';
  if (row.votes.length === 0) return 'No approval required';
  const vacated = vacatedSeats(row, people);
  const pending = pendingIds(row.votes).filter((id) => !vacated.includes(id));
  const awaited = [...namesOf(pending, people, me), ...(vacated.length > 0 ? ['a new approver'] : [])];
  if (awaited.length > 0) return `Waits for ${listed(awaited)}`;
  return row.kind === 'decision' && row.status === 'Rejected' && 'Waits for a lead to revise it';
}

export function waitsInWords(row: WorkRow, list: ProgramList, people: People, me: Id): string | false {
  if ((list === 'approvals' || list === 'decisions') && 'votes' in row) return awaitedVerdicts(row, people, me);
  if (list === 'overdue' && row.person_id) return `Waits for ${listed(namesOf([row.person_id], people, me))}`;
  return missingRoles(row, people);
}

export const awaitsVerdictOf = (row: WorkRow, member: Id): boolean =>
  'votes' in row && row.status !== 'Open' && pendingIds(row.votes).includes(member);

export function dateInWords(row: WorkRow, today: Day): string {
  const { kind, date, gate } = row;
  if (kind === 'decision' && row.decision_date) return `Decision date ${formatDay(row.decision_date, today)}`;
  if (gate) return `${isolate(gate.name)}, gate date ${formatDay(gate.gate_date, today)}`;
  if (!date || kind === 'decision') return 'No date yet';
  return `${{ deliverable: 'Due', activity: 'Activity due', assertion: 'Gate date' }[kind]} ${formatDay(date, today)}`;
}

export function chipsOf(row: WorkRow, today: Day): (Look | false | null)[] {
  if (row.kind === 'assertion') {
    const { answer } = row;
    if (!answer) return [];
    const { value, changed, asked_again } = answer;
    return [STATES[value], changed && STATES.ChangedSinceRated, asked_again && ASKED_AGAIN[asked_again]];
  }
  if (row.kind === 'decision') return [STATES[row.status]];
  const gate = row.kind === 'deliverable' && row.condition_of;
  return [
    !!gate && { label: `Condition of ${isolate(gate)}`, tone: 'warn', icon: 'flag' },
    STATES[shownStatus(row)],
    !!row.date && lateness(row.date, row, today),
  ];
}
