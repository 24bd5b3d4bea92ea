// Every read: `name` is served by the SQL function `read_<name>`.
import { z } from 'zod/v3';
import type { ApprovableType, DetailType, Id, SeatedType } from '@domain/model';
import type { DeliverableFilters } from '@/constants/routes';
import type { ImportKind } from '../import/columns';
import { assertionReadSchema, overlayAssertion } from './assertion';
import { choicesSchema, linkChoicesSchema } from './choices';
import { commentsSchema } from './comments';
import { decisionReadSchema, overlayDecision } from './decision';
import { deliverableReadSchema, overlayDeliverable } from './deliverable';
import { deliverablesSchema, overlayDeliverables } from './deliverables';
import { detailsSchema } from './details';
import { historySchema } from './history';
import { importReadSchema } from './import';
import { holdingsSchema, membersSchema, overlayMembers } from './members';
import { gateRecordSchema, milestoneReadSchema, overlayMilestone } from './milestone';
import { myGateSchema, overlayMyGate } from './myGate';
import { notificationsSchema } from './notifications';
import type { Change, Overlay } from './overlay';
import { overlayOverview, overviewSchema } from './overview';
import { overlayPrograms, programsSchema } from './programs';
import {
  type MyList,
  myListSchema,
  myWorkSchema,
  overlayMyList,
  overlayMyWork,
  overlayWorkPage,
  type ProgramList,
  worklistSchema,
} from './work';

type None = Record<string, never>;
type Target = { target: Id };
type Paged = { after?: string };

type Schema<Data> = z.ZodType<Data, z.ZodTypeDef, unknown>;
/** `args` only carries a type. `overlay` shows own work: on screen while it is queued, and in the cache once saved. */
type Definition<Args, Data> = { args?: Args; schema: Schema<Data>; overlay?: Overlay<Data> };

const taking =
  <Args>() =>
  <Data>(schema: Schema<Data>, overlay?: Overlay<NoInfer<Data>>): Definition<Args, Data> => ({ schema, overlay });

const CATALOG = {
  programs: taking<None>()(programsSchema, overlayPrograms),
  profile: taking<None>()(z.object({})),
  my_work: taking<None>()(myWorkSchema, overlayMyWork),
  my_list: taking<{ list: MyList } & Paged>()(myListSchema, overlayMyList),
  notifications: taking<Paged>()(notificationsSchema),
  overview: taking<Target>()(overviewSchema, overlayOverview),
  members: taking<Target>()(membersSchema, overlayMembers),
  holdings: taking<Target>()(holdingsSchema),
  choices: taking<Target>()(choicesSchema),
  link_choices: taking<Target & { kind: ApprovableType; search: string }>()(linkChoicesSchema),
  worklist: taking<Target & { list: ProgramList } & Paged>()(worklistSchema, overlayWorkPage),
  deliverables: taking<Target & { filters: DeliverableFilters } & Paged>()(deliverablesSchema, overlayDeliverables),
  milestone: taking<Target>()(milestoneReadSchema, overlayMilestone),
  my_gate: taking<Target>()(myGateSchema, overlayMyGate),
  gate_record: taking<Target & Paged>()(gateRecordSchema),
  assertion: taking<Target>()(assertionReadSchema, overlayAssertion),
  deliverable: taking<Target>()(deliverableReadSchema, overlayDeliverable),
  decision: taking<Target>()(decisionReadSchema, overlayDecision),
  details: taking<Target & Record<ApprovableType, Id[]>>()(detailsSchema),
  comments: taking<Target & { kind: SeatedType } & Paged>()(commentsSchema),
  history: taking<Target & { kind: DetailType } & Paged>()(historySchema),
  import: taking<Target & { kind: ImportKind }>()(importReadSchema),
};

export type ReadName = keyof typeof CATALOG;
export type ReadArgs = { [Name in ReadName]: NonNullable<(typeof CATALOG)[Name]['args']> };
export type ReadData = { [Name in ReadName]: z.output<(typeof CATALOG)[Name]['schema']> };
export type ReadKey = { [Name in ReadName]: [name: Name, args: ReadArgs[Name]] }[ReadName];

export const READS: { [Name in ReadName]: Definition<ReadArgs[Name], ReadData[Name]> } = CATALOG;

export const overlaid = <Name extends ReadName>(
  name: Name,
  data: ReadData[Name],
  changes: readonly Change[],
): ReadData[Name] => changes.reduce((shown, change) => READS[name].overlay?.(shown, change) ?? shown, data);
