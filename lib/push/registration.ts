// A registration is revoked with a secret of its own, because after an offline sign-out no session is left to do it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import type { Id } from '@domain/model';
import { session } from '../auth/session';
import { onReconnect, TIMEOUT_MS } from '../connection';
import { settings } from '../settings';
import { writeEssential } from '../storage/disk';

const PREFIX = 'readymile:device:';

/** The secret of this account's registration on this device, made and stored on first use. */
export async function registrationSecret(userId: Id, make: () => string): Promise<string> {
  const secret = (await AsyncStorage.getItem(PREFIX + userId)) ?? make();
  await writeEssential(AsyncStorage, PREFIX + userId, secret);
  return secret;
}

/** The secret stays on disk until the server has heard. */
export async function revokeRegistration(userId: Id): Promise<void> {
  const secret = await AsyncStorage.getItem(PREFIX + userId);
  if (!secret) return;
  const anonymous = createClient(settings.url, settings.key, {
    accessToken: async () => null,
    db: { timeout: TIMEOUT_MS },
  });
  const { error } = await anonymous.rpc('revoke_device', { secret });
  if (!error) await AsyncStorage.removeItem(PREFIX + userId);
}

async function revokeSignedOut(): Promise<void> {
  const { userId } = session.getState();
  if (userId === undefined) return;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && key !== PREFIX + userId);
  await Promise.all(keys.map((key) => revokeRegistration(key.slice(PREFIX.length))));
}

/** Revokes the registration of every account that is no longer signed in here, now or on the next connection. */
export function watchRevocations(): () => void {
  const stops = [session.subscribe(revokeSignedOut), onReconnect(revokeSignedOut)];
  return () => stops.forEach((stop) => stop());
}
