import type { Consequences } from './consent.ts';
import type { FieldValues, Id, Timestamp } from './model.ts';

/** The item as its latest save left it. `is_mine` says that the same account made that save. */
export type Theirs = {
  version: number;
  values: FieldValues;
  by: string | null;
  at: Timestamp | null;
  is_mine?: boolean;
};

export type Refusal = {
  kind: 'invalid' | 'forbidden' | 'gone' | 'frozen' | 'conflict';
  message: string;
  /** The input at fault. */
  field?: string;
  /** The rows of an import that are at fault. */
  rows?: { key: string; message: string }[];
  theirs?: Theirs;
  /** What the command would bring about, where its author has not agreed to all of it. */
  consequences?: Consequences;
};

/** The item that a command made or changed, and its version afterwards. For an answer, the version is its seat's. */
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

export function refuse(kind: Refusal['kind'], message: string, details: Omit<Refusal, 'kind' | 'message'> = {}): never {
  throw new Refused({ kind, message, ...details });
}

// One message for both causes, so that an outsider cannot learn which ids exist.
export const GONE = 'This no longer exists, or you no longer have access to it.';
export const CHANGED_BY_SOMEONE_ELSE = 'Changed by someone else';
/** The reply to a command whose id was voided before it arrived. */
export const VOIDED: Refusal = { kind: 'conflict', message: 'This was withdrawn before it reached the server.' };
