import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { Failure } from './failure';
import { settings } from './settings';

export const TIMEOUT_MS = 15_000;
const PROBE_EVERY_MS = 2_000;

/** Online means that the server answers, not only that the device has a network. */
export const connection = createStore(() => ({ online: true }));

export async function fetchInTime(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  return fetch(input, { ...init, signal: abort.signal }).finally(() => clearTimeout(timer));
}

let nextProbe: ReturnType<typeof setTimeout> | undefined;

function probeIn(delay: number): void {
  clearTimeout(nextProbe);
  nextProbe = setTimeout(async () => {
    const health = fetchInTime(`${settings.url}/auth/v1/health`, { headers: { apikey: settings.key } });
    const answered = await health.then(({ status }) => status < 500).catch(() => false);
    if (answered) connection.setState({ online: true });
    else if (!connection.getState().online) probeIn(PROBE_EVERY_MS);
  }, delay);
}

export function markOffline(): void {
  if (!connection.getState().online) return;
  connection.setState({ online: false });
  probeIn(PROBE_EVERY_MS);
}

export const onReconnect = (listener: () => void): (() => void) =>
  connection.subscribe((now, before) => now.online && !before.online && listener());

/** Runs `work`, and gives up on it as soon as the connection is known to be down. */
export function whileOnline<Value>(work: () => Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    if (!connection.getState().online) return reject(new Failure('offline'));
    const stop = connection.subscribe(({ online }) => online || reject(new Failure('offline')));
    work().then(resolve, reject).finally(stop);
  });
}

export function watchNetwork(): () => void {
  // Left on, NetInfo would poll a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markOffline();
    else if (!connection.getState().online) probeIn(0);
  });
}
