// The reads behind reports and exports. Each answers whole, and none is cached or overlaid, so they are not in the catalog.
import { z } from 'zod/v3';
import {
  approvalSchema,
  assertionSchema,
  basisChangeSchema,
  decisionSchema,
  deliverableSchema,
  followUpSchema,
  peopleSchema,
  personSchema,
  seatSchema,
  setAsideSchema,
  trendSchema,
} from '@domain/model';
import { recordDetailsSchema, recordedAssertionSchema, recordSummarySchema } from '@domain/record';
import { historySchema } from './history';
import { milestoneRowSchema, programFrameSchema, votesSchema } from './parts';

/** `now` is the server's time. */
const FRAME = { program: programFrameSchema, now: z.string() };

/** Memberships by id. Someone who has left has no address. */
const contactsSchema = z.record(personSchema.extend({ email: z.string().nullable() }).optional());

/** What `standingOf` takes, and the gate's records, newest first. */
const gateReportSchema = z.object({
  ...FRAME,
  milestone: milestoneRowSchema,
  people: peopleSchema,
  assertions: z.array(
    assertionSchema.omit({ linked_deliverable_ids: true, linked_decision_ids: true }).extend({ reference: z.string() }),
  ),
  seats: z.array(seatSchema),
  basis_changes: z.array(basisChangeSchema),
  evidence: z.array(z.object({ item: deliverableSchema.or(decisionSchema), approvals: z.array(approvalSchema) })),
  follow_ups: z.array(followUpSchema.extend({ deliverable: deliverableSchema })),
  set_aside: z.array(setAsideSchema),
  trend: trendSchema,
  records: z.array(recordSummarySchema),
});

export const OUTPUT_READS = {
  gate_report: gateReportSchema,
  record_report: z.object({
    ...FRAME,
    answers: z.array(recordedAssertionSchema),
    details: recordDetailsSchema,
    /** This record, then those before it. */
    records: z.array(recordSummarySchema).nonempty(),
  }),
  gate_export: z.object({
    ...FRAME,
    gate: gateReportSchema,
    people: contactsSchema,
    history: historySchema.removeDefault().shape.rows,
  }),
  deliverables_export: z.object({
    ...FRAME,
    rows: z.array(z.object({ item: deliverableSchema, milestone: z.string().nullable(), votes: votesSchema })),
    people: contactsSchema,
  }),
};

export type OutputName = keyof typeof OUTPUT_READS;
export type OutputData = { [Name in OutputName]: z.output<(typeof OUTPUT_READS)[Name]> };
export type Contacts = z.output<typeof contactsSchema>;
