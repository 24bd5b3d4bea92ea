import type { FieldValues, Id, Timestamp } from './model.ts';

/** The item as someone else left it. */
export type Theirs = { version: number; values: FieldValues; by: string | null; at: Timestamp | null };

export type Refusal = {
  kind: 'invalid' | 'forbidden' | 'gone' | 'frozen' | 'conflict';
  message: string;
  /** The input at fault. */
  field?: string;
  theirs?: Theirs;
};

/** The row that a command made or changed, and its version afterwards. */
export type Result = { id: Id; version: number };
export type Reply = { ok: true; result: Result } | { ok: false; refusal: Refusal };

/** Carries a refusal out of a rule. `decide` turns it back into a value. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function refuse(kind: Refusal['kind'], message: string, details: Pick<Refusal, 'field' | 'theirs'> = {}): never {
  throw new Refused({ kind, message, ...details });
}

// One message for both causes, so that an outsider cannot learn which ids exist.
export const GONE = 'This no longer exists, or you no longer have access to it.';
export const CHANGED_BY_SOMEONE_ELSE = 'Changed by someone else';
