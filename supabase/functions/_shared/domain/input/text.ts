import { z } from 'zod/v3';

/** A rule for one input: it takes what a person typed, and also its own output. */
export type Rule<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

// Postgres cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Counts as Postgres does: an emoji is one character. */
const lengthOf = (value: string): number => [...value].length;

export const optionalText = (max: number): Rule<string> =>
  z
    .string({ message: 'Enter text' })
    .trim()
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be saved. Type it again.')
    .refine(
      (value) => lengthOf(value) <= max,
      (value) => ({
        message: `Use at most ${max.toLocaleString('en')} characters (now ${lengthOf(value).toLocaleString('en')})`,
      }),
    );

export const requiredText = (max: number, message: string, min = 1): Rule<string> =>
  optionalText(max).refine((value) => lengthOf(value) >= min, message);

export const email: Rule<string> = z
  .string({ message: 'Enter an e-mail address' })
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, 'This address is too long')
  .email('Enter one address, like name@company.com');

export const name = requiredText(200, 'Enter a name');
export const longText = optionalText(4000);
