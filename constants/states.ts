import type FontAwesome from '@expo/vector-icons/FontAwesome';
import type {
  ActivityStatus,
  DecisionStatus,
  DeliverableStatus,
  MemberStatus,
  MilestoneState,
  Rating,
  Role,
  Verdict,
} from '@domain/model';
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
  Archived: { label: 'Archived', tone: 'muted', icon: 'archive' },
};

/** The three assessments in full, as they are offered. */
export const RATING_CHOICES: Record<Rating, Required<Look>> = {
  Ready: { ...STATES.Ready, icon: 'check-circle' },
  Concerns: { ...STATES.Concerns, label: 'Ready with concerns', icon: 'exclamation-circle' },
  NotReady: { ...STATES.NotReady, icon: 'times-circle' },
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
