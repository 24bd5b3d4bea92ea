import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { local } from '@/dev/localSupabase';
import logins from '@/dev/logins.json';
import { build } from '@/dev/webBuild';
import { BUILD } from './addresses';
import { expect, test } from './app';

const CUSTOMER = { url: 'https://customer.example', key: 'customer-key', sentryDsn: '' };

/** The addresses, sample data and test passwords in a platform's code. */
function tracesIn(folder, platform) {
  const code = readdirSync(`${folder}/_expo/static/js/${platform}`)
    .filter((file) => /\.(hbc|js)$/.test(file))
    .map((file) => readFileSync(`${folder}/_expo/static/js/${platform}/${file}`, 'latin1'))
    .join();
  const traces = [CUSTOMER.url, local().url, 'Sample Rollout', ...logins.map(({ password }) => password)];
  return traces.filter((trace) => code.includes(trace));
}

test('H2: the iOS project gets a scene manifest', () => {
  const { ios } = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']));
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('each platform’s release build holds the given settings, and nothing from dev/', () => {
  test.setTimeout(900_000);
  const out = test.info().outputPath('dist');
  build(out, CUSTOMER, 'ios', 'android');
  expect([tracesIn(out, 'ios'), tracesIn(out, 'android')]).toEqual([[CUSTOMER.url], [CUSTOMER.url]]);
  expect(tracesIn(`.cache/${BUILD}`, 'web')).toEqual([local().url]);
});
