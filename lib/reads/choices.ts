// What editors offer to pick from.
import { z } from 'zod/v3';
import { peopleSchema } from '@domain/model';
import { programFrameSchema } from './parts';

export const choicesSchema = z.object({
  program: programFrameSchema,
  people: peopleSchema,
  milestones: z.array(z.object({ id: z.string(), name: z.string() })),
});

export const linkChoicesSchema = z.object({
  program: programFrameSchema,
  rows: z.array(z.object({ id: z.string(), title: z.string() })),
  next: z.string().nullable().default(null),
});
