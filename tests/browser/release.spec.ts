import { gzipSync } from 'node:zlib';
import { newLogin, newProgram } from '../support/world';
import { expect, signIn, test } from './app';

test('the web loads at most 320 kB of compressed script before sign-in', async ({ open }) => {
  const scripts = [];
  const prepare = (context) =>
    context.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.body()));
  const app = await open(null, '/', { prepare });
  await expect(app.button('Sign in')).toBeVisible();
  await app.page.waitForLoadState('networkidle');
  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(320_000);
});

test('a signed-in start asks for all its scripts and its font before any script has run', async ({ open }) => {
  const asked = [];
  const prepare = (context) =>
    context.route(/\.(js|ttf)$/, (route) => asked.push(route.request().url()) && route.abort());
  await open(await newLogin('Data lead'), '/', { prepare });
  await expect.poll(() => asked.sort().join()).toMatch(/SignedIn-.*FontAwesome/);
});

test('H8: a page that misses a part of its release reloads, but only once', async ({ open }) => {
  const app = await open(null);
  let loads = 0;
  app.page.on('load', () => loads++);
  await app.page.route(/SignedIn-/, (route) => route.fulfill({ status: 404 }));
  await signIn(app, await newLogin('Data lead'));
  await app.sees('Something went wrong');
  expect(loads).toBe(1);
  await app.page.unrouteAll();
  await app.tap('Back to Programs');
  await app.sees('No programs yet');
});

test('G8: the calendar starts on the weekday of the region, and opens offline on a first visit', async ({ open }) => {
  const program = await newProgram();
  for (const [locale, week] of [
    ['en-US', /Su.*Mo/],
    ['en-GB', /Mo.*Su/],
  ]) {
    const app = await open(program.lead, `/milestones/${program.gate}`, { locale, serviceWorkers: 'allow' });
    await app.tap('More');
    await app.tap('Edit milestone');
    await app.page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.goOffline();
    await app.tap(/^Calendar/);
    await expect(app.page.getByTestId('weekdays')).toHaveText(week);
  }
});

test('each screen needs one request, even from a cold start', async ({ open }) => {
  const program = await newProgram();
  const inProgram = `/programs/${program.id}`;
  const screens = {
    '/programs': 'programs',
    '/my-work': 'my_work',
    '/profile': 'profile',
    '/notifications': 'notifications',
    [inProgram]: 'overview',
    [`${inProgram}/members`]: 'members',
    [`${inProgram}/deliverables`]: 'deliverables',
    [`${inProgram}/overdue`]: 'worklist',
    [`${inProgram}/import`]: 'import',
    [`/milestones/${program.gate}`]: 'milestone',
    [`/assertions/${await program.assertion()}`]: 'assertion',
    [`/deliverables/${await program.deliverable()}`]: 'deliverable',
    [`/decisions/${await program.decision()}`]: 'decision',
  };
  for (const [path, read] of Object.entries(screens)) {
    // Only the screen's own read is answered, once. What is fetched ahead gets no reply.
    let asked = 0;
    const prepare = (context) =>
      context.route(
        /\/v1\//,
        (route) => route.request().url().endsWith(`/read_${read}`) && ++asked === 1 && route.continue(),
      );
    const app = await open(program.lead, path, { prepare });
    await expect(app.button('Refresh')).toBeVisible();
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);
    await app.seesNo('Retry');
    expect(asked, path).toBe(1);
    await app.page.close();
  }
});
