// What people may enter about their own account.
import { z } from 'zod/v3';
import { plainlyTyped } from './input/characters.ts';
import { email, name } from './input/text.ts';

// The sign-in service hashes no more than 72 bytes.
const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters')
  .refine((password) => new TextEncoder().encode(password).length <= 72, 'This is too long for a password');

const code = z
  .string()
  .transform((typed) => plainlyTyped(typed).replace(/[\s-]/g, ''))
  .refine((digits) => /^\d{6,10}$/.test(digits), 'Enter the digits from the e-mail');

export const signInFields = z.object({ email, password: z.string().min(1, 'Enter your password, or use a code') });
export const codeFields = z.object({ code });
export const nameFields = z.object({ display_name: name });
export const passwordFields = z.object({ password: newPassword });
export const welcomeFields = nameFields.extend({ password: newPassword.or(z.literal('')) });
