import { z } from 'zod/v3';
import { plainlyTyped } from './characters.ts';
import type { Rule } from './text.ts';

export type Reading<Value> = { value: Value } | { problem: string };

/** Turns a function that reads typed text into a rule. */
export const ruleFrom = <Value>(read: (typed: string) => Reading<Value>): Rule<Value> =>
  z
    .union([z.string().max(100, 'This is too long'), z.number()], { errorMap: () => ({ message: 'Enter a value' }) })
    .transform((typed, context) => {
      const reading = read(plainlyTyped(String(typed)));
      if ('value' in reading) return reading.value;
      context.addIssue({ code: 'custom', message: reading.problem, fatal: true });
      return z.NEVER;
    });
