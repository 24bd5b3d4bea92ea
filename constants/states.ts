import type FontAwesome from '@expo/vector-icons/FontAwesome';
import type {
  ActivityStatus,
  DecisionStatus,
  DeliverableStatus,
  MemberStatus,
  MilestoneState,
  Rating,
  Role,
  SetAside,
  Verdict,
} from '@domain/model';
import type { RecordAction } from '@domain/record';
import type { Tone } from './colors';

export type IconName = keyof typeof FontAwesome.glyphMap;
export type Look = { label: string; tone: Tone; icon?: IconName };

export type State =
  | MilestoneState
  | Rating
  | DeliverableStatus
  | ActivityStatus
  | DecisionStatus
  | Verdict
  | Role
  | MemberStatus
  | 'Unrated'
  | 'Unassigned'
  | 'Queued'
  | 'NeedsAttention'
  | 'ChangedSinceRated'
  | 'ApprovedEarly'
  | 'ToConfirm'
  | 'SetAside'
  | 'NotKnownYet'
  | 'Deleted'
  | 'Archived';

/** The word, colour and icon of every state that people see. */
export const STATES: Record<State, Look> = {
  Open: { label: 'Open', tone: 'muted' },
  Ready: { label: 'Ready', tone: 'good', icon: 'check' },
  Concerns: { label: 'Concerns', tone: 'warn', icon: 'exclamation' },
  NotReady: { label: 'Not ready', tone: 'bad', icon: 'times' },
  Unrated: { label: 'Unrated', tone: 'muted' },
  Passed: { label: 'Passed', tone: 'accent', icon: 'lock' },

  NotStarted: { label: 'Not started', tone: 'muted' },
  InProgress: { label: 'In progress', tone: 'accent' },
  AtRisk: { label: 'At risk', tone: 'warn' },
  Complete: { label: 'Complete', tone: 'info' },
  Done: { label: 'Done', tone: 'good', icon: 'check' },
  Proposed: { label: 'Proposed', tone: 'info' },
  Pending: { label: 'Pending', tone: 'muted' },
  Approved: { label: 'Approved', tone: 'good', icon: 'check' },
  ApprovedEarly: { label: 'Approved early', tone: 'warn', icon: 'check' },
  Rejected: { label: 'Rejected', tone: 'bad', icon: 'times' },

  lead: { label: 'Lead', tone: 'accent' },
  stakeholder: { label: 'Stakeholder', tone: 'muted' },
  invited: { label: 'Invited', tone: 'info' },
  active: { label: 'Active', tone: 'good' },
  declined: { label: 'Declined', tone: 'muted' },
  removed: { label: 'Removed', tone: 'muted' },

  Unassigned: { label: 'Unassigned', tone: 'warn', icon: 'user-times' },
  Queued: { label: 'Queued', tone: 'info', icon: 'clock-o' },
  NeedsAttention: { label: 'Needs attention', tone: 'bad', icon: 'exclamation-triangle' },
  ChangedSinceRated: { label: 'Changed since rated', tone: 'warn', icon: 'history' },
  ToConfirm: { label: 'To confirm', tone: 'info', icon: 'repeat' },
  SetAside: { label: 'Set aside', tone: 'warn', icon: 'ban' },
  NotKnownYet: { label: 'Not known yet', tone: 'warn', icon: 'question' },
  Deleted: { label: 'Deleted', tone: 'muted', icon: 'trash-o' },
  Archived: { label: 'Archived', tone: 'muted', icon: 'archive' },
};

/** The three assessments in full, as they are offered. */
export const RATING_CHOICES: Record<Rating, Required<Look>> = {
  Ready: { ...STATES.Ready, icon: 'check-circle' },
  Concerns: { ...STATES.Concerns, label: 'Ready with concerns', icon: 'exclamation-circle' },
  NotReady: { ...STATES.NotReady, icon: 'times-circle' },
};

export const SET_ASIDE_NOUNS: Record<SetAside['value'], string> = {
  NotReady: 'objection',
  Concerns: 'concern',
  Rejected: 'rejection',
};

export const RECORD_LOOKS: Record<RecordAction, { label: string; icon: IconName }> = {
  passed: { label: 'Passed', icon: 'lock' },
  reopened: { label: 'Reopened', icon: 'unlock' },
  deleted: { label: 'Deleted', icon: 'trash-o' },
  no_go: { label: 'No-go', icon: 'gavel' },
  rehearsal: { label: 'Rehearsal', icon: 'gavel' },
};

export const isState = (value: string): value is State => Object.hasOwn(STATES, value);

export const stateOptions = <S extends State>(states: readonly S[]): { value: S; label: string }[] =>
  states.map((value) => ({ value, label: STATES[value].label }));

export const ITEM_ICONS = {
  milestone: 'flag',
  assertion: 'check-square-o',
  deliverable: 'cubes',
  activity: 'tasks',
  decision: 'balance-scale',
} as const satisfies Record<string, IconName>;
