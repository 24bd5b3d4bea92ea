// Runs after every rule, on what the rule wrote, so that no command can take an answer away unseen.
import { type Consent, consentProblem, type Consequences, type SeatedItem, type Taken, takenAway } from '../consent.ts';
import type { Id } from '../model.ts';
import { hasLeft } from '../seats.ts';
import { wordingRated } from './basisChanges.ts';
import { check, present } from './checks.ts';
import type { Planner, Subject } from './planner.ts';
import type { Rows } from './tables.ts';
import { about, notify } from './trail.ts';

type Seat = Rows['assessments'] | Rows['approvals'];

/** A seat's item as it was loaded, since the command may have deleted it. */
function subjectOf(plan: Planner, { item_type, item_id }: Omit<SeatedItem, 'title'>): Subject & SeatedItem {
  if (item_type === 'assertion') return about.assertion(present(plan.assertions.loaded.get(item_id)));
  const row = present(plan[`${item_type}s`].loaded.get(item_id));
  // An item without a gate of its own counts for the one whose evidence it is.
  const [link] = plan.assertion_links.where(`${item_type}_id`, item_id);
  const milestone_id = row.milestone_id ?? plan.assertions.find(link?.assertion_id)?.milestone_id ?? null;
  return { ...('title' in row ? about.deliverable(row) : about.decision(row)), milestone_id };
}

function itemOf(plan: Planner, seat: Seat): SeatedItem {
  if ('assertion_id' in seat) {
    const { statement } = wordingRated(
      plan,
      present(plan.assertions.loaded.get(seat.assertion_id)),
      seat.basis_revision,
    );
    return { item_type: 'assertion', item_id: seat.assertion_id, title: statement };
  }
  const item = {
    item_type: seat.deliverable_id ? 'deliverable' : 'decision',
    item_id: present(seat.deliverable_id ?? seat.decision_id),
  } as const;
  return { ...item, title: subjectOf(plan, item).title };
}

export function consequencesOf(plan: Planner): Consequences {
  // A deleted gate keeps its seats for reading, but they count no longer.
  const counts = (deleted: (gate: Id) => unknown) => (seat: Rows['assessments']) => !deleted(seat.milestone_id);
  const before = {
    seats: [...plan.assessments.loaded.values()].filter(counts((id) => plan.milestones.loaded.get(id)?.deleted_at)),
    approvals: [...plan.approvals.loaded.values()],
  };
  const after = {
    seats: plan.assessments.all().filter(counts((id) => plan.milestones.find(id)?.deleted_at)),
    approvals: plan.approvals.all(),
  };
  if (before.seats.length + before.approvals.length === 0) return { taken: [], approves: [] };

  const judged = plan.approvals
    .changes()
    .filter((change) => change.before && change.row.version > change.before.version)
    .map(({ row }) => row.deliverable_id ?? row.decision_id);
  return {
    taken: takenAway(before, after, {
      me: plan.me.id,
      nameOf: (id) => plan.memberships.get(id).name,
      hasLeft: (id) => hasLeft(plan.memberships.get(id)),
      itemOf: (seat) => itemOf(plan, seat),
    }),
    approves: [...plan.deliverables.changes(), ...plan.decisions.changes()]
      .filter((change) => change.after?.status === 'Approved' && change.before?.status !== 'Approved')
      .filter(({ row }) => !judged.includes(row.id))
      .map(({ row }) => ('title' in row ? row.title : row.question)),
  };
}

function setAside(plan: Planner, answers: Taken[], reason: string): void {
  const entries = answers.map((answer): Planner['log'][number] => {
    const { membership_id, value, comment, at, title } = answer;
    const subject = { ...subjectOf(plan, answer), title };
    const gate = plan.milestones.find(subject.milestone_id);
    if (gate) {
      plan.milestones.hold(gate.id);
      plan.unsettled.add(gate.id);
    }
    const opensItem =
      !gate || (subject.item_type !== 'assertion' && plan[`${subject.item_type}s`].find(subject.item_id));
    notify(plan, 'set_aside', [membership_id], opensItem ? subject : { ...about.milestone(gate), title });
    return {
      ...subject,
      seat_id: membership_id,
      changes: [['set_aside', value, reason]],
      detail: { comment, given_at: at },
    };
  });
  // First, because a history shows only the start of a very large save.
  plan.log = [...entries, ...plan.log];
}

export function requireConsent(consent: Consent, plan: Planner): void {
  const consequences = consequencesOf(plan);
  check(consentProblem(consent, consequences));
  setAside(
    plan,
    consequences.taken.filter(({ fate }) => fate === 'set_aside'),
    consent.reason ?? '',
  );
}
