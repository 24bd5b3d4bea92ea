import { Refused } from '@domain/refusal';

/** Why a call got no reply. Unlike a refusal, each is worth trying again. */
export type FailureKind = 'offline' | 'server' | 'signed-out' | 'disk' | 'unknown';

const MESSAGES: Record<FailureKind, string> = {
  offline: 'The server cannot be reached. Check your connection and try again.',
  server: 'The server had a problem. Try again in a moment.',
  'signed-out': 'Your sign-in could not be confirmed. Try again.',
  unknown: 'No reply came, so it is not known yet whether this was saved. You are told as soon as it is.',
  disk: 'This device has no room to save this. Free some space and try again.',
};

export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(MESSAGES[kind]);
    this.kind = kind;
  }
}

export const failedWith = (error: unknown, kind: FailureKind): boolean =>
  error instanceof Failure && error.kind === kind;

/** Words for people, never a raw error. */
export const messageFor = (error: unknown): string =>
  error instanceof Failure || error instanceof Refused ? error.message : 'Something went wrong. Try again.';
