import { isEncryptedOrLocal } from '@domain/address';

export type Settings = { url: string; key: string; sentryDsn: string; privacyUrl?: string; webUrl?: string };

export const APP_SCHEME = 'readymile://';

const baseAddress = (given = ''): string => given.trim().replace(/\/+$/, '');

export const readSettings = (): Settings => ({
  url: baseAddress(process.env.EXPO_PUBLIC_SUPABASE_URL),
  key: (process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '').trim(),
  sentryDsn: (process.env.EXPO_PUBLIC_SENTRY_DSN ?? '').trim(),
  privacyUrl: (process.env.EXPO_PUBLIC_PRIVACY_URL ?? '').trim(),
  webUrl: baseAddress(process.env.EXPO_PUBLIC_WEB_URL),
});

export const settings = readSettings();

/** A link to a path such as `/milestones/<id>`. A phone that knows no web app links to the phone app. */
export function webAddress(path: string): string {
  const base = process.env.EXPO_OS === 'web' ? location.origin : settings.webUrl;
  return (base ? `${base}/` : APP_SCHEME) + path.replace(/^\//, '');
}

function isSecretKey(key: string): boolean {
  if (key.startsWith('sb_secret_')) return true;
  try {
    return atob((key.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/')).includes('"service_role"');
  } catch {
    return false;
  }
}

/** What an operator must fix before the app can start, or null. */
export function settingsProblem(
  { url, key, sentryDsn, privacyUrl, webUrl }: Settings,
  development: boolean,
): string | null {
  const isSafe = (address: string): boolean =>
    isEncryptedOrLocal(address) || (development && /^http:\/\/\S+$/i.test(address));

  if (!url) return 'Set EXPO_PUBLIC_SUPABASE_URL to the address of your Supabase project.';
  if (!key) return 'Set EXPO_PUBLIC_SUPABASE_ANON_KEY to the publishable key of your Supabase project.';
  if (isSecretKey(key)) return 'EXPO_PUBLIC_SUPABASE_ANON_KEY holds a secret key. Use the publishable key instead.';
  if (!isSafe(url)) return 'EXPO_PUBLIC_SUPABASE_URL must be an https:// address, so that all traffic is encrypted.';
  for (const [name, address] of Object.entries({ SENTRY_DSN: sentryDsn, PRIVACY_URL: privacyUrl, WEB_URL: webUrl }))
    if (address && !isSafe(address)) return `EXPO_PUBLIC_${name} must be an https:// address, or empty.`;
  return null;
}
