import AsyncStorage from '@react-native-async-storage/async-storage';
import { type AuthChangeEvent, createClient, type Session, type SupabaseClient } from '@supabase/supabase-js';
import { fetchInTime, markOffline } from '../connection';
import { Failure } from '../failure';
import { settings } from '../settings';
import { writeEssential } from '../storage/disk';
import { SESSION_KEY } from './keys';

export type AuthClient = {
  auth: SupabaseClient['auth'];
  /** After a failed refresh the SDK will not try again for a minute. A new client will. */
  stalled: boolean;
  /** Cuts the client off from the disk and the network, so that a late reply cannot bring a session back. */
  retire(): void;
};

export function createAuthClient(listener: (event: AuthChangeEvent, session: Session | null) => void): AuthClient {
  let retired = false;

  async function authFetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    if (retired) throw new Failure('signed-out');
    const response = await fetchInTime(input, init).catch(() => null);
    // Only the server's refusal may end a sign-in. To the SDK, a rate limit or a proxy's page would be one.
    const isAnswer =
      response &&
      response.status !== 429 &&
      response.status < 500 &&
      response.headers.get('content-type')?.includes('json');
    if (response && (isAnswer || !String(input).includes('grant_type=refresh_token'))) return response;
    client.stalled = true;
    if (!retired) markOffline();
    throw new Failure('offline');
  }

  const storage = {
    getItem: async (key: string): Promise<string | null> => (retired ? null : AsyncStorage.getItem(key)),
    setItem: async (key: string, text: string): Promise<void> =>
      retired ? undefined : writeEssential(AsyncStorage, key, text),
    removeItem: async (key: string): Promise<void> => (retired ? undefined : AsyncStorage.removeItem(key)),
  };
  const { auth } = createClient(settings.url, settings.key, {
    auth: { storage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: authFetch },
  });
  auth.onAuthStateChange((event, session) => {
    if (!retired) listener(event, session);
  });

  const client: AuthClient = {
    auth,
    stalled: false,
    retire() {
      retired = true;
      void auth.dispose();
    },
  };
  return client;
}
