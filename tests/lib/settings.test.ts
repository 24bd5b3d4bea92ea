import { expect, test, vi } from 'vitest';
import { settings, settingsProblem, webAddress } from '@/lib/settings';
import { projectKey } from '@/supabase/functions/_shared/server/keys';

const GOOD = { url: 'https://project.example', key: 'sb_publishable_x', sentryDsn: '' };
const tokenFor = (role) => `e30.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.x`;

test.each([{}, { url: 'http://127.0.0.1:54321' }, { url: 'http://localhost:54321' }, { key: tokenFor('anon') }])(
  '%j is accepted',
  (given) => {
    expect(settingsProblem({ ...GOOD, ...given }, false)).toBeNull();
  },
);

test.each([
  [{ url: '' }, 'Set EXPO_PUBLIC_SUPABASE_URL'],
  [{ key: '' }, 'Set EXPO_PUBLIC_SUPABASE_ANON_KEY'],
  [{ key: 'sb_secret_x' }, 'secret key'],
  [{ key: tokenFor('service_role') }, 'secret key'],
  [{ url: 'http://project.example' }, 'https://'],
  [{ url: 'http://localhost.project.example' }, 'https://'],
  [{ url: 'project.example' }, 'https://'],
  [{ sentryDsn: 'http://key@sentry.example/1' }, 'SENTRY_DSN'],
  [{ privacyUrl: 'javascript:alert(1)' }, 'PRIVACY_URL'],
  [{ webUrl: 'ready.example' }, 'WEB_URL'],
])('%j is named as the problem', (given, words) => {
  expect(settingsProblem({ ...GOOD, ...given }, false)).toContain(words);
});

test.each([
  ['web', 'https://ready.example', 'https://page.example/milestones/1'],
  ['ios', 'https://ready.example', 'https://ready.example/milestones/1'],
  ['android', '', 'readymile://milestones/1'],
])('on %s with the web app at %j, a shared link is %s', (platform, webUrl, link) => {
  vi.stubEnv('EXPO_OS', platform).stubGlobal('location', { origin: 'https://page.example' });
  settings.webUrl = webUrl;
  expect([webAddress('/milestones/1'), webAddress('milestones/1')]).toEqual([link, link]);
  vi.unstubAllEnvs().unstubAllGlobals();
});

test('a development build may use plain HTTP', () => {
  expect(settingsProblem({ ...GOOD, url: 'http://laptop.example:54321' }, true)).toBeNull();
});

test.each([
  ['{"billing":"b","default":"d"}', 'd'],
  ['{"rotated":"r"}', 'r'],
  ['{}', 'legacy'],
  [undefined, 'legacy'],
])('of the secret keys %s, the functions use %s', (SUPABASE_SECRET_KEYS, used) => {
  const env = new Map(Object.entries({ SUPABASE_SECRET_KEYS, SUPABASE_SERVICE_ROLE_KEY: 'legacy' }));
  expect(projectKey('secret', env)).toBe(used);
  expect(() => projectKey('publishable', env)).toThrow('SUPABASE_PUBLISHABLE_KEYS holds no key');
});
