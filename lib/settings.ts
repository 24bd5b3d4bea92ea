import { isEncryptedOrLocal } from '@domain/address';

export type Settings = { url: string; key: string; sentryDsn: string };

export const readSettings = (): Settings => ({
  url: (process.env.EXPO_PUBLIC_SUPABASE_URL ?? '').trim().replace(/\/+$/, ''),
  key: (process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '').trim(),
  sentryDsn: (process.env.EXPO_PUBLIC_SENTRY_DSN ?? '').trim(),
});

export const settings = readSettings();

function isSecretKey(key: string): boolean {
  if (key.startsWith('sb_secret_')) return true;
  try {
    return atob((key.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/')).includes('"service_role"');
  } catch {
    return false;
  }
}

/** What an operator must fix before the app can start, or null. */
export function settingsProblem({ url, key, sentryDsn }: Settings, development: boolean): string | null {
  const isSafe = (address: string): boolean =>
    isEncryptedOrLocal(address) || (development && /^http:\/\/\S+$/i.test(address));

  if (!url) return 'Set EXPO_PUBLIC_SUPABASE_URL to the address of your Supabase project.';
  if (!key) return 'Set EXPO_PUBLIC_SUPABASE_ANON_KEY to the publishable key of your Supabase project.';
  if (isSecretKey(key)) return 'EXPO_PUBLIC_SUPABASE_ANON_KEY holds a secret key. Use the publishable key instead.';
  if (!isSafe(url)) return 'EXPO_PUBLIC_SUPABASE_URL must be an https:// address, so that all traffic is encrypted.';
  if (sentryDsn && !isSafe(sentryDsn)) return 'EXPO_PUBLIC_SENTRY_DSN must be an https:// address, or empty.';
  return null;
}
