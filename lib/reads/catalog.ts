// Every read: `name` is served by the SQL function `read_<name>`.
import type { ApprovableType, Id, Membership, NotificationKind, People, Timestamp } from '@domain/model';
import type { PushPayload } from '@domain/push';
import type { DeliverableFilters } from '@/constants/routes';
import { type AssertionRead, overlayAssertion } from './assertion';
import type { CommentsPage } from './comments';
import { type DecisionRead, overlayDecision } from './decision';
import { type DeliverableRead, overlayDeliverable } from './deliverable';
import { type DeliverablesRead, overlayDeliverables } from './deliverables';
import type { GateRecordRead, MilestoneRead } from './milestone';
import { overlayOverview, type OverviewRead } from './overview';
import type { Overlay, Page, ProgramFrame, Slice } from './parts';
import { overlayPrograms, type ProgramsRead } from './programs';
import type { Save } from './review';
import { overlaySeating } from './seats';
import {
  type MyList,
  type MyWorkRead,
  overlayMyList,
  overlayMyWork,
  overlayWorkPage,
  type ProgramList,
  type WorklistRead,
  type WorkRow,
} from './work';

export type Member = Pick<Membership, 'id' | 'email' | 'display_name' | 'role' | 'status'>;

export type Notice = PushPayload & {
  id: string;
  kind: NotificationKind;
  program_name: string;
  created_at: Timestamp;
  read_at: Timestamp | null;
};

type None = Record<string, never>;
type Target = { target: Id };
type Paged = { after?: string };

export type ReadArgs = {
  programs: None;
  profile: None;
  my_work: None;
  my_list: { list: MyList } & Paged;
  notifications: Paged;
  overview: Target;
  members: Target;
  choices: Target;
  link_choices: Target & { kind: ApprovableType; search: string };
  worklist: Target & { list: ProgramList } & Paged;
  deliverables: Target & { filters: DeliverableFilters } & Paged;
  milestone: Target;
  gate_record: Target;
  assertion: Target;
  deliverable: Target;
  decision: Target;
  comments: Target & Paged;
  history: Target & Paged;
};

export type ReadData = {
  programs: ProgramsRead;
  profile: None;
  my_work: MyWorkRead;
  my_list: Page<WorkRow>;
  notifications: Slice<Notice>;
  overview: OverviewRead;
  members: { program: ProgramFrame; members: Member[] };
  choices: { program: ProgramFrame; people: People; milestones: { id: Id; name: string }[] };
  link_choices: { program: ProgramFrame; rows: { id: Id; title: string }[] };
  worklist: WorklistRead;
  deliverables: DeliverablesRead;
  milestone: MilestoneRead;
  gate_record: GateRecordRead;
  assertion: AssertionRead;
  deliverable: DeliverableRead;
  decision: DecisionRead;
  comments: CommentsPage;
  history: Slice<Save>;
};

export type ReadName = keyof ReadData;

/** How work shows in each read: on screen while it is queued, and in the cache once the server has taken it. */
export const OVERLAYS: { [Name in ReadName]?: Overlay<ReadData[Name]> } = {
  programs: overlayPrograms,
  my_work: overlayMyWork,
  my_list: overlayMyList,
  overview: overlayOverview,
  worklist: overlayWorkPage,
  deliverables: overlayDeliverables,
  milestone: overlaySeating,
  assertion: overlayAssertion,
  deliverable: overlayDeliverable,
  decision: overlayDecision,
};
