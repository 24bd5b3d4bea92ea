import type { DeliverableStatus, Id, Milestone, Program } from '@domain/model';
import { edited, type Overlay, type ProgramFrame, type Queueable } from './parts';

export type Share = { all: number; mine: number };

export type OverviewRead = {
  program: ProgramFrame;
  details: Queueable<Program>;
  milestones: Queueable<Omit<Milestone, 'sort_order' | 'seats_revision' | 'scored_revision'>>[];
  next_milestone_id: Id | null;
  deliverables: Partial<Record<DeliverableStatus, number>>;
  overdue: Share;
  approvals: Share;
  decisions: number;
  members: number;
  /** Counted for leads only. */
  unassigned: number;
};

export const overlayOverview: Overlay<OverviewRead> = (data, change) => ({
  ...data,
  details: edited(data.details, change),
  milestones: data.milestones.map((milestone) => edited(milestone, change)),
});
