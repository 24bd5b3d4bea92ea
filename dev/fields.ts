import { addDays, dayIn } from '@domain/days';
import type { Day } from '@domain/model';

export const inDays = (days: number, timeZone = 'UTC'): Day => addDays(dayIn(timeZone, Date.now()), days);

/** Made-up values with which each kind of item can be created. */
export const FIELDS = {
  program: { name: 'ERP Rollout', description: '', time_zone: 'UTC' },
  milestone: { name: 'Go-live', gate_date: inDays(16), sort_order: 0 },
  assertion: {
    statement: 'Users are trained',
    guidance: '',
    assignee_ids: [],
    linked_deliverable_ids: [],
    linked_decision_ids: [],
  },
  deliverable: {
    title: 'Mock conversion',
    description: '',
    milestone_id: null,
    owner_id: null,
    target_date: inDays(10),
    planned_effort_h: 10,
    approver_ids: [],
    approval_guidance: '',
  },
  activity: {
    name: 'Extract',
    responsible_id: null,
    start_date: inDays(5),
    end_date: inDays(8),
    status: 'NotStarted' as const,
  },
  decision: {
    question: 'Classroom or remote?',
    options: ['Classroom', 'Remote'],
    chosen_option: 'Remote',
    rationale: '',
    decision_date: null,
    milestone_id: null,
    approver_ids: [],
    approval_guidance: '',
  },
};
