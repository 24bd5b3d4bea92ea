// Today's app on the storage that 0.1.0 left in Dana's browser. tests/upgrade/README.md tells its story.
import { local } from '@/dev/localSupabase';
import { gateOf } from '@/lib/reads/milestone';
import { DEVICE, idOf, QUEUE } from '../upgrade/release';
import { startUpgraded } from '../upgrade/server';
import { expect, SERVER, test } from './app';

const HOME = `/programs/${idOf('ERP Rollout')}`;

const CACHED_SCREENS = {
  '/programs': 'ERP Rollout',
  '/my-work': 'Site survey',
  '/profile': 'dana@upgrade.example',
  '/notifications': 'Night shift is trained',
  [HOME]: 'Pilot',
  [`${HOME}/members`]: 'Olga Berg',
  [`${HOME}/deliverables`]: 'Data cleansing',
  [`${HOME}/decisions`]: 'Which cutover weekend?',
  [`${HOME}/overdue`]: 'Extract',
  [`${HOME}/approvals`]: 'Role matrix',
  [`${HOME}/unassigned`]: 'Day shift is trained',
  [`/milestones/${idOf('Design')}`]: 'Agreed at the design review.',
  [`/milestones/${idOf('Go-live')}`]: 'The cutover is rehearsed',
  [`/decisions/${idOf('Classroom or remote?')}`]: 'No travel.',
  // These two show queued work.
  [`/assertions/${idOf('Balances reconcile')}`]: /^Queued$/,
  [`/deliverables/${idOf('Mock conversion')}`]: '11 of 14 ledgers reconcile.',
};

let server;

test.beforeAll(async () => {
  server = await startUpgraded();
});

test.afterAll(() => server?.stop());

test('a device that 0.1.0 left starts offline with its screens and drafts, then sends its work once', async ({
  open,
}) => {
  const [dana, lena] = await Promise.all(['dana', 'lena'].map(server.signIn));
  // The build is shared with the other tests, so its requests are turned to the upgraded server.
  const redirect = (route, request) => route.continue({ url: request.url().replace(local().url, server.url) });
  const app = await open(null, '/', { serviceWorkers: 'allow', prepare: (context) => context.route(SERVER, redirect) });
  await app.page.evaluate(() => navigator.serviceWorker.register('/sw.js').then(() => navigator.serviceWorker.ready));
  await app.goOffline();
  await app.page.evaluate((stored) => void Object.assign(localStorage, stored), {
    ...DEVICE,
    'readymile:session': JSON.stringify({ ...dana.session, expires_at: 1 }),
  });
  const sent = [];
  app.page.on('response', (response) =>
    sent.push(...QUEUE.filter(({ work }) => response.request().postData()?.includes(work.id))),
  );

  await test.step('the cached screens show', async () => {
    for (const [path, words] of Object.entries(CACHED_SCREENS)) {
      await app.page.goto(path);
      await app.sees(words);
      await app.sees('Offline – last updated');
    }
    await app.page.goto(`/milestones/${idOf('Design')}`);
    await app.tap('Ratings when passed');
    await expect(app.page.getByRole('dialog')).toContainText(/Rita Moss.*Read it twice/);
  });

  await test.step('the drafts open', async () => {
    await app.page.goto(`/assertions/${idOf('Users are trained')}`);
    await expect(app.field('Comment (required)')).toHaveValue('Half of the night shi');
    await app.page.goto(`/deliverables/${idOf('Runbook')}`);
    await expect(app.field('New comment')).toHaveValue('Who calls the rollb');
    await app.tap('Update commitment');
    await expect(app.field('Actual hours')).toHaveValue('12,');
    await app.page.goto(HOME);
    await app.tap('Add');
    await app.tap('Add deliverable');
    await expect(app.field('Title')).toHaveValue('Hypercare pl');
  });

  await test.step('online, the queue empties and the conflict stays parked', async () => {
    await app.page.goto('/my-work');
    await app.tap('Needs attention (1)');
    const unsent = app.page.getByRole('dialog').getByRole('group');
    await expect(unsent).toHaveCount(6);
    await app.goOnline();
    await expect(unsent).toHaveText([/Help desk rota.*Weekdays are covered/]);
    expect(sent).toEqual(QUEUE.filter(({ refusal }) => !refusal));
  });

  const deliverable = (title) => lena.read('deliverable', { target: idOf(title) });

  await test.step('the server has each piece once', async () => {
    expect((await deliverable('Site survey')).history.rows).toHaveLength(2);
    expect(await deliverable('Mock conversion')).toMatchObject({
      deliverable: { pct_complete: 60, result: '11 of 14 ledgers reconcile.' },
      comments: { rows: [{ body: 'Written on the train.' }, {}, {}] },
    });
    const { placed } = gateOf(await lena.read('milestone', { target: idOf('Go-live') }));
    expect(placed.filter(({ seat }) => seat.comment === 'Three ledgers still differ.')).toMatchObject([
      { seat: { value: 'Concerns' }, changed: false },
    ]);
  });

  await test.step('the parked conflict can still be settled', async () => {
    await app.tap('Retry');
    await app.sees('The vendor covers nights.');
    await app.tap('Re-apply');
    await expect
      .poll(async () => (await deliverable('Help desk rota')).deliverable.result)
      .toBe('Weekdays are covered.');
  });
});
