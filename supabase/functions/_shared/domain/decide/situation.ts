// What `load_situation` is asked for a command, and what it answers.
import type { Command, CommandType } from '../commands.ts';
import type {
  Activity,
  Approval,
  Assertion,
  Day,
  Decision,
  Deliverable,
  FieldValues,
  Id,
  ItemType,
  Membership,
  Milestone,
  People,
  Program,
  RecordedAnswers,
  Seat,
  Timestamp,
} from '../model.ts';
import type { Result } from '../refusal.ts';

export type User = { id: Id; email: string | null; display_name: string | null };

/** The target of a command and its surroundings. Only an active member gets one. */
export type Scene = {
  now: Timestamp;
  today: Day;
  program: Program;
  me: Membership;
  member: Membership | null;
  milestone: Milestone | null;
  assertion: Assertion | null;
  deliverable: Deliverable | null;
  decision: Decision | null;
  activity: Activity | null;
  seats: (Seat & { id: Id })[];
  links: { id: Id; deliverable_id: Id | null; decision_id: Id | null }[];
  approvals: Approval[];
  active_leads: number;
  last_save: { by: string; at: Timestamp } | null;
  /** Which of the ids that the command names belong to this program. People must be active or invited. */
  known: Record<'people' | 'milestones' | 'deliverables' | 'decisions', Id[]>;
  gate: {
    assertions: Omit<RecordedAnswers, 'seats'>[];
    seats: Omit<Seat, 'seen' | 'version'>[];
    people: People;
  } | null;
};

export type Situation = {
  user: User;
  receipt: { result: Result; rescored_milestone_id: Id | null } | null;
  invitation: { id: Id; version: number; program: Pick<Program, 'id' | 'revision'> } | null;
  scene: Scene | null;
};

export type SituationRequest = {
  id: Id;
  kind: ItemType;
  target: Id | null;
  refs: Id[];
  email: string | null;
  whole_gate: boolean;
};

const TARGET_KINDS: Record<Exclude<CommandType, 'approval.decide'>, ItemType> = {
  'program.create': 'program',
  'program.update': 'program',
  'program.archive': 'program',
  'member.invite': 'program',
  'member.respond': 'membership',
  'member.set_role': 'membership',
  'member.remove': 'membership',
  'milestone.create': 'program',
  'milestone.update': 'milestone',
  'milestone.delete': 'milestone',
  'milestone.pass': 'milestone',
  'milestone.reopen': 'milestone',
  'milestone.rescore': 'milestone',
  'assertion.create': 'milestone',
  'assertion.create_sub': 'assertion',
  'assertion.update': 'assertion',
  'assertion.delete': 'assertion',
  'assertion.rate': 'assertion',
  'deliverable.create': 'program',
  'deliverable.update': 'deliverable',
  'deliverable.delete': 'deliverable',
  'activity.create': 'deliverable',
  'activity.update': 'activity',
  'activity.delete': 'activity',
  'decision.create': 'program',
  'decision.update': 'decision',
  'decision.delete': 'decision',
};

export function situationRequest(command: Command): SituationRequest {
  const values: FieldValues = 'fields' in command ? command.fields : 'changes' in command ? command.changes : {};
  return {
    id: command.id,
    kind: command.type === 'approval.decide' ? command.item_type : TARGET_KINDS[command.type],
    target: 'target' in command ? command.target : null,
    refs: Object.entries(values)
      .flatMap(([field, value]) => (/_ids?$/.test(field) ? value : []))
      .filter((value) => typeof value === 'string'),
    email: command.type === 'member.invite' ? command.fields.email : null,
    whole_gate: command.type === 'milestone.pass' || command.type === 'milestone.reopen',
  };
}
