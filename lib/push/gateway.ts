import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { PushGateway } from '@domain/push';
import type { Api } from '../api';
import { deviceToken } from './device';
import { registrationSecret, revokeRegistration } from './registration';

/** Why this device gets no push, as far as the latest registration found. */
export const pushStatus = createStore<{ problem: 'denied' | 'unavailable' | null }>(() => ({ problem: null }));

export const deviceGateway = (api: Api): Omit<PushGateway, 'send'> => ({
  async register(userId) {
    const device = await deviceToken();
    pushStatus.setState({ problem: typeof device === 'string' ? device : null });
    if (typeof device !== 'string') {
      const secret = await registrationSecret(userId, randomUUID);
      await api.query('register_device', (client) => client.rpc('register_device', { ...device, secret }));
    }
    return device;
  },
  unregister: revokeRegistration,
});
