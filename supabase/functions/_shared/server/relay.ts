import type { SupabaseClient } from '@supabase/supabase-js';
import { isEncryptedOrLocal } from '../domain/address.ts';
import { NOTIFICATION_TITLES } from '../domain/push.ts';
import type { PushSender } from './deliver.ts';
import { dataOf } from './store.ts';

const TIMEOUT_MS = 10_000;

export type RelaySettings = { url: string | undefined; secret: string | undefined };

/** Posts each notification to the operator's relay, which holds the APNs and FCM keys. With no relay it sends nothing. */
export const relayGateway = (service: SupabaseClient, { url, secret }: RelaySettings): PushSender => ({
  async send(userId, kind, { title, ...target }) {
    if (!url) return false;
    if (!isEncryptedOrLocal(url)) throw new Error('PUSH_RELAY_URL must be an https:// address');
    const devices = dataOf(await service.from('push_devices').select('token, platform').eq('user_id', userId));
    if (devices.length === 0) return false;

    const response = await fetch(url, {
      method: 'POST',
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
      body: JSON.stringify({ devices, title: NOTIFICATION_TITLES[kind], body: title, data: { kind, ...target } }),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
    return true;
  },
});
