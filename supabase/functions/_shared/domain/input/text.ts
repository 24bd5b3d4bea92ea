import { z } from 'zod/v3';
import { isBlank, plainlyTyped, visible } from './characters.ts';

/** A rule for one input: it takes what a person typed, and also its own output. */
export type Rule<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** How many characters each kind of text holds. */
export const MAX_LENGTH = { reference: 100, title: 200, statement: 500, section: 500, longText: 4000 } as const;

// Postgres cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Counts as Postgres does: an emoji is one character. */
export const lengthOf = (value: string): number => [...value].length;

export const optionalText = (max: number): Rule<string> =>
  z
    .string({ message: 'Enter text' })
    .transform((value) => (isBlank(value) ? '' : value.trim()))
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be saved. Type it again.')
    .refine(
      (value) => lengthOf(value) <= max,
      (value) => ({
        message: `Use at most ${max.toLocaleString('en')} characters (now ${lengthOf(value).toLocaleString('en')})`,
      }),
    );

export const requiredText = (max: number, message: string, min = 1): Rule<string> =>
  optionalText(max).refine((value) => lengthOf(visible(value)) >= min, message);

export const email: Rule<string> = z
  .string({ message: 'Enter an e-mail address' })
  .transform(plainlyTyped)
  .pipe(
    z
      .string()
      .toLowerCase()
      .min(1, 'Enter an e-mail address')
      .max(254, 'This address is too long')
      .email('Enter one address, like name@company.com'),
  );

export const name = requiredText(200, 'Enter a name');
export const longText = optionalText(MAX_LENGTH.longText);
