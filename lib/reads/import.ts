// What a file is compared with. It is never kept on the device: it is large, and only a fresh one is of use.
import { z } from 'zod/v3';
import { approvalSchema, assertionSchema, deliverableSchema, membershipSchema } from '@domain/model';
import type { ImportKind } from '../import/columns';
import { programFrameSchema } from './parts';

const named = z.object({ id: z.string(), name: z.string() });
/** The fields that a person, and not an import, set last. */
const by_hand = z.array(z.string());

export const importReadSchema = z.object({
  program: programFrameSchema,
  /** Null for a plan. */
  gate: named.extend({ is_open: z.boolean() }).nullable(),
  digest: z.string(),
  members: z.array(membershipSchema.pick({ id: true, name: true, email: true, display_name: true, status: true })),
  milestones: z.array(named),
  assertions: z.array(
    assertionSchema
      .pick({ id: true, parent_assertion_id: true, statement: true, guidance: true })
      .extend({ reference: z.string(), assignee_ids: z.array(z.string()), ratings: z.number(), by_hand }),
  ),
  deliverables: z.array(deliverableSchema.extend({ approvals: z.array(approvalSchema), by_hand })),
  /** The other gates with assertions, in the programs that the viewer leads. */
  sources: z.array(named.extend({ program_name: z.string(), size: z.number() })),
});

export type ImportRead = z.output<typeof importReadSchema>;

export const kindOf = ({ gate }: ImportRead): ImportKind => (gate ? 'checklist' : 'plan');
