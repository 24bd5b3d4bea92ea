import { type AuthError, isAuthRetryableFetchError } from '@supabase/supabase-js';
import { refuse } from '@domain/refusal';
import { reportFailedCall } from '../crash/reports';
import { Failure } from '../failure';
import { dismissToast } from '../toast';
import { awaitCode } from './awaitedCode';
import { auth } from './session';

const WRONG_PASSWORD = 'That e-mail and password do not match. Try again, or sign in with a code.';

const REFUSALS: Partial<Record<string, string>> = {
  invalid_credentials: WRONG_PASSWORD,
  email_not_confirmed: WRONG_PASSWORD,
  otp_expired: 'That code is wrong, used or expired. Check it, or send a new one.',
  over_email_send_rate_limit:
    'No code was sent. Try again in a minute. If that fails too, this hour’s mail is used up: ask your administrator.',
  over_request_rate_limit: 'Too many sign-ins from your network. Try again in 5 minutes, or from another network.',
  email_address_not_authorized: 'No code was sent, because no mail server (SMTP) is set up. Ask your administrator.',
  email_address_invalid: 'Mail cannot be sent to that address.',
  signup_disabled: 'New accounts are turned off. Ask your administrator.',
  user_banned: 'This account is blocked. Ask your administrator.',
  weak_password: 'That password is too easy to guess. Choose another.',
  reauthentication_needed: 'Sign out and in again, then change your password.',
};

/** Throws the refusal in plain words, or a Failure when there was no answer. Success takes the last error off the screen. */
async function ask(call: string, pending: Promise<{ error: AuthError | null }>): Promise<void> {
  const { error } = await pending;
  if (!error || error.code === 'same_password') return dismissToast();
  if (isAuthRetryableFetchError(error) && !error.status) throw new Failure('offline');
  if (error.status && error.status < 500)
    refuse('forbidden', REFUSALS[error.code ?? ''] ?? 'The sign-in service refused this. Try again.');
  reportFailedCall(call, error.status ?? 0);
  throw new Failure('server');
}

export const signInWithPassword = (email: string, password: string): Promise<void> =>
  ask('sign-in', auth().signInWithPassword({ email, password }));

export const sendCode = (email: string): Promise<void> =>
  ask('send-code', auth().signInWithOtp({ email })).then(() => awaitCode(email));

export const signInWithCode = (email: string, token: string): Promise<void> =>
  ask('verify-code', auth().verifyOtp({ email, token, type: 'email' }));

export const setPassword = (password: string): Promise<void> => ask('set-password', auth().updateUser({ password }));
