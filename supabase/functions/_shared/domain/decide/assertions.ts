import { changedValues, isEmpty } from '../changes.ts';
import type { CommandOf } from '../commands.ts';
import { type AssertionValues, MAX_SEATS } from '../fields.ts';
import { assertionValues } from '../gate.ts';
import { without } from '../lists.ts';
import type { Id } from '../model.ts';
import { refuse } from '../refusal.ts';
import { present, requireKnown, requireLead, requireVersion, unpassedMilestone } from './checks.ts';
import {
  combine,
  creation,
  deletion,
  type Effects,
  guard,
  insert,
  logChanges,
  noChange,
  notify,
  remove,
  revision,
} from './plan.ts';
import type { Scene } from './situation.ts';

type Lists = Omit<AssertionValues, 'statement' | 'guidance'>;

const NO_LISTS: Lists = { assignee_ids: [], linked_deliverable_ids: [], linked_decision_ids: [] };

/** A lead's change to a gate that is still open. */
function gateChange(scene: Scene): Pick<Effects, 'guards'> & { rescore: Id } {
  requireLead(scene);
  const milestone = unpassedMilestone(scene);
  return { guards: [guard('milestones', milestone, 'version')], rescore: milestone.id };
}

function seatsAndLinks(id: Id, scene: Scene, before: Lists, values: AssertionValues): Partial<Effects> {
  const { statement, guidance: _guidance, ...after } = values;
  requireKnown(scene, before, after);
  const linkedIn = (lists: Lists): (Id | null)[] => [...lists.linked_deliverable_ids, ...lists.linked_decision_ids];
  if (linkedIn(after).length > MAX_SEATS) {
    refuse('invalid', `Link at most ${MAX_SEATS} items`, { field: 'linked_deliverable_ids' });
  }

  const item = { type: 'assertion', id } as const;
  const owner = { program_id: scene.program.id, assertion_id: id };
  const milestone_id = present(scene.milestone).id;
  const added = (list: keyof Lists): Id[] => without(after[list], before[list]);
  const unseated = without(before.assignee_ids, after.assignee_ids);
  const unlinked = without(linkedIn(before), linkedIn(after));
  const droppedSeats = scene.seats.filter((seat) => unseated.includes(seat.membership_id));
  const droppedLinks = scene.links.filter((link) => unlinked.includes(link.deliverable_id ?? link.decision_id));
  const newSeats = added('assignee_ids').map((membership_id) => ({ ...owner, milestone_id, membership_id }));
  const newLinks = [
    ...added('linked_deliverable_ids').map((deliverable_id) => ({ ...owner, deliverable_id, decision_id: null })),
    ...added('linked_decision_ids').map((decision_id) => ({ ...owner, deliverable_id: null, decision_id })),
  ];
  return {
    writes: [
      ...remove('assessments', droppedSeats),
      ...remove('assertion_links', droppedLinks),
      ...insert('assessments', newSeats),
      ...insert('assertion_links', newLinks),
    ],
    log: logChanges(item, before, after),
    notices: notify('assignment', added('assignee_ids'), item, statement),
  };
}

export function createAssertion(
  { id, fields }: CommandOf<'assertion.create' | 'assertion.create_sub'>,
  scene: Scene,
): Effects {
  const gate = gateChange(scene);
  const parent = scene.assertion;
  if (parent?.parent_assertion_id) refuse('invalid', 'A sub-assertion cannot have sub-assertions of its own.');
  const { statement, guidance } = fields;
  const place = { program_id: scene.program.id, milestone_id: gate.rescore, parent_assertion_id: parent?.id ?? null };
  return combine(
    creation({ type: 'assertion', id }, { statement, guidance }, place),
    gate,
    seatsAndLinks(id, scene, NO_LISTS, fields),
  );
}

export function updateAssertion(command: CommandOf<'assertion.update'>, scene: Scene): Effects {
  const gate = gateChange(scene);
  const assertion = present(scene.assertion);
  const { id, version } = assertion;
  const before = assertionValues(assertion, scene.seats);
  requireVersion(scene, command.version, version, before);
  const changes = changedValues(before, command.changes);
  if (isEmpty(changes)) return noChange(assertion);

  const { statement, guidance } = changes;
  const statement_version = assertion.statement_version + (statement === undefined ? 0 : 1);
  return combine(
    revision({ type: 'assertion', id }, version, before, { statement, guidance }, { statement_version }),
    gate,
    { guards: [guard('assertions', assertion, 'version')] },
    seatsAndLinks(id, scene, before, { ...before, ...changes }),
  );
}

export function deleteAssertion(_command: CommandOf<'assertion.delete'>, scene: Scene): Effects {
  const { id, version, statement } = present(scene.assertion);
  return combine(deletion({ type: 'assertion', id }, version, statement), gateChange(scene));
}
