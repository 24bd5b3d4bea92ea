import { edit, newLogin, newProgram, rating, sql } from '../support/world';
import { addComment, COMMANDS, expect, SERVER, signIn, test, updateCommitment, user } from './app';

async function traveller() {
  const program = await newProgram();
  const me = await program.join(await newLogin('Data lead'));
  const deliverable = await program.deliverable({ owner_id: me.seat, approver_ids: [me.seat] });
  const assertion = await program.assertion({ assignee_ids: [me.seat] });
  const comments = async () =>
    (await sql`select body from comments where program_id = ${program.id} order by position`).map(({ body }) => body);
  const stored = async (target = deliverable) => (await program.lead.read('deliverable', { target })).deliverable;
  return { program, me, deliverable, assertion, comments, stored, path: `/deliverables/${deliverable}` };
}

async function hasCached(app, ...ids) {
  for (const id of ids) await expect.poll(async () => Object.keys(await app.storage()).join()).toContain(id);
}

const changeSession = (app, changes) =>
  app.page.evaluate((given) => {
    localStorage['readymile:session'] = JSON.stringify({ ...JSON.parse(localStorage['readymile:session']), ...given });
  }, changes);

async function rateReady(app) {
  await app.tap('Ready', 'radio');
  await app.tap('Save');
  await app.sees(/^Queued$/);
}

test('offline a comment queues and Approve is disabled, and reconnecting sends it (check 10)', async ({ open }) => {
  const { me, comments, path } = await traveller();
  const app = await open(me, path);
  await expect(app.button('Approve')).toBeEnabled();
  await app.goOffline();
  await app.sees(/^Offline – last updated \w+ \d\d:\d\d$/);
  await addComment(app, 'From the plane');
  await expect(app.card('Comments (1)')).toContainText(/QueuedFrom the plane/);
  await expect(app.button('Approve')).toBeDisabled();

  await app.goOnline();
  await expect.poll(comments).toEqual(['From the plane']);
  await app.seesNo(/Queued|Offline/);
  await expect(app.button('Approve')).toBeEnabled();
});

test('after a restart with no network and an expired token, my work opens and later arrives', async ({ open }) => {
  const { program, me, deliverable } = await traveller();
  const app = await open(me, '/my-work/assessments', { serviceWorkers: 'allow' });
  await hasCached(app, deliverable, program.gate);
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.goOffline();
  await changeSession(app, { expires_at: 1 });
  await app.page.reload();

  await app.tap(/^Users are trained/);
  await app.sees('Offline – last updated');
  await rateReady(app);
  await app.page.reload();
  await app.tap(/100%, Ready$/);
  await app.sees('Not loaded yet');

  await app.goOnline();
  await expect.poll(() => program.standing()).toMatchObject({ readiness_pct: 100 });
  await expect(app.card('Readiness')).toContainText(/^100%.?Ready/);
});

test('with the network up and the server out of reach, the cache shows and the sign-in holds', async ({ open }) => {
  const { me, comments, path } = await traveller();
  const app = await open(me, path);
  await app.sees('Mock conversion');
  await changeSession(app, { expires_at: 1 });
  await app.page.route(SERVER, (route) =>
    route.fulfill({ status: 403, contentType: 'text/html', body: 'Sign in to this Wi-Fi' }),
  );
  await app.page.reload();
  await app.sees('Offline – last updated');
  await addComment(app, 'From the hotel');
  await app.page.unroute(SERVER);
  await expect.poll(comments).toEqual(['From the hotel']);
});

test('refused work needs attention and keeps its text, while later work goes through', async ({ open }) => {
  const { program, me, deliverable, comments, stored } = await traveller();
  const doomed = await program.deliverable({ title: 'Doomed', owner_id: me.seat });
  const quiet = await program.deliverable({ title: 'Quiet', owner_id: me.seat });
  const app = await open(me, '/my-work/assessments');
  await hasCached(app, deliverable, program.gate, doomed, quiet);
  await app.goOffline();

  await app.tap(/^Users are trained/);
  await app.tap('Not ready', 'radio');
  await app.fill('Comment (required)', 'My objection');
  await app.tap('Save and finish');
  await expect(app.button(/^Users are trained.*Queued$/)).toBeVisible();
  await app.tap(/^Commitments/, 'tab');
  await app.tap(/^Doomed/);
  await addComment(app, 'My remark');
  for (const title of [/^Mock conversion/, /^Quiet/]) {
    await app.tap('Back');
    await app.tap(title);
    await updateCommitment(app, 'Result', 'My result');
    await updateCommitment(app, 'Actual hours', '4');
  }
  await addComment(app, 'My last word');

  await program.lead.run(await program.passing());
  await program.lead.run({ type: 'deliverable.delete', target: doomed });
  await program.lead.run(edit('deliverable', deliverable, { result: 'Their result', pct_complete: 30 }));
  await app.goOnline();

  await expect.poll(comments).toEqual(['My last word']);
  expect(await stored(quiet)).toMatchObject({ result: 'My result', actual_effort_h: 4 });
  expect(await stored()).toMatchObject({ result: 'Their result', actual_effort_h: 0 });
  await app.tap('Needs attention (3)');
  await expect(app.page.getByRole('dialog')).toContainText(
    /Passed.*My objection.*no longer exists.*My remark.*Changed by someone else.*4 h.*My result/,
  );

  await app.control('button', 'Retry', app.card('Mock conversion').first()).click();
  await app.sees('Their result');
  await app.tap('Re-apply');
  await expect.poll(stored).toMatchObject({ result: 'My result', actual_effort_h: 4, pct_complete: 30 });
  await app.control('button', 'Discard', app.card('Doomed')).click();
  await app.sees('Discard this change?');
  await app.tap('Discard');
  await app.sees('Needs attention (1)');
});

test('an old queued Ready does not erase my newer Not ready from another device', async ({ open }) => {
  const { program, me, assertion } = await traveller();
  const app = await open(me, `/assertions/${assertion}`);
  await app.sees('Users are trained');
  await app.goOffline();
  await rateReady(app);
  await me.run(rating(assertion, 'NotReady'));
  await app.goOnline();
  await expect(app.control('combobox', 'Assessment')).toHaveValue('NotReady');
  await app.tap('Needs attention (1)');
  await app.sees('You gave a newer answer on another device');
  expect((await program.standing()).breakdown).toMatchObject({ NotReady: 1, Ready: 0 });
});

test('half-typed comments, ratings and forms survive a restart, until they are discarded', async ({ open }) => {
  const { me, assertion, path } = await traveller();
  const app = await open(me, `/assertions/${assertion}`);
  await app.tap('Not ready', 'radio');
  await app.fill('Comment (required)', 'Half an objec');
  await app.page.reload();
  await expect(app.field('Comment (required)')).toHaveValue('Half an objec');

  await app.page.goto(path);
  await app.tap(/^Comments/);
  await app.fill('New comment', 'Half a thou');
  await app.tap('Update commitment');
  await app.fill('Actual hours', '12,');
  await app.page.reload();
  await expect(app.field('New comment')).toHaveValue('Half a thou');
  await app.tap('Update commitment');
  await expect(app.field('Actual hours')).toHaveValue('12,');
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.tap('Update commitment');
  await expect(app.field('Actual hours')).toHaveValue('0');
});

test('two tabs neither lose nor double each other’s queued work', async ({ open }) => {
  const { me, comments, path } = await traveller();
  const one = await open(me, path);
  const two = user(await one.page.context().newPage());
  await two.page.goto(path);
  for (const tab of [one, two]) await tab.sees('Mock conversion');
  await one.goOffline();
  const words = ['First', 'Second', 'Third', 'Fourth'];
  for (const [index, word] of words.entries()) await addComment(index % 2 ? two : one, word);
  await one.sees('4 queued');
  await one.goOnline();
  for (const tab of [one, two]) {
    await tab.seesNo(/queued/i);
    await tab.sees('Comments (4)');
  }
  expect(await comments()).toEqual(words);
});

for (const moment of ['offline', 'with a reply in flight']) {
  test(`after signing out ${moment}, the next account sees and sends nothing of the last one’s`, async ({ open }) => {
    const { me, assertion, comments } = await traveller();
    const app = await open(me, `/assertions/${assertion}`);
    await app.sees('Users are trained');
    let release;
    const held = new Promise((resolve) => (release = resolve));
    if (moment === 'offline') await app.goOffline();
    else
      await app.page.route(COMMANDS, async (route) =>
        route.fulfill({ response: (await Promise.all([route.fetch(), held]))[0] }),
      );
    await rateReady(app);
    await addComment(app, 'Never sent');

    await app.tap('Back');
    await app.tap('Profile', 'tab');
    await app.tap('Sign out');
    await app.sees('deletes 2 unsent changes');
    await app.tap('Sign out');
    await expect(app.field('E-mail')).toBeVisible();
    await app.goOnline();
    await signIn(app, await newLogin('Next user'));
    release();
    await app.sees('No programs yet');
    await app.tap('My Work', 'tab');
    await app.sees('Nothing assigned to you');

    expect(JSON.stringify(await app.storage())).not.toMatch(
      new RegExp(`${me.session.user.id}|Users are trained|Never sent`),
    );
    expect(await comments()).toEqual([]);
  });
}

test('when the server ends a sign-in, the queue waits for the same account', async ({ open }) => {
  const { me, comments, path } = await traveller();
  const app = await open(me, path);
  await app.sees('Mock conversion');
  await app.page.route(SERVER, (route) => route.abort());
  await addComment(app, 'Kept for me');
  await changeSession(app, { expires_at: 1, refresh_token: 'revoked' });
  await app.page.unroute(SERVER);
  await app.page.reload();
  await app.sees('Your sign-in has ended');
  expect(await comments()).toEqual([]);
  await signIn(app, me);
  await expect.poll(comments).toEqual(['Kept for me']);
});

function holdToAndroidLimits() {
  const { setItem } = Storage.prototype;
  const bytes = (text) => new Blob([text]).size;
  Storage.prototype.setItem = function (key, text) {
    const others = Object.entries(this).reduce(
      (sum, [name, value]) => sum + (name === key ? 0 : name.length + bytes(value)),
      0,
    );
    if (bytes(text) > 2e6 || others + bytes(text) > 6e6) throw new Error('database or disk is full');
    setItem.call(this, key, text);
  };
}

test('within Android’s storage limits the cache evicts, and the queue and the sign-in survive', async ({ open }) => {
  const { program, me, deliverable, stored, path } = await traveller();
  await program.manyDeliverables(5000);
  const heavy =
    await sql`select id, title from deliverables where program_id = ${program.id} order by target_date, title limit 25`;
  await sql`
    insert into comments (id, program_id, deliverable_id, user_id, membership_id, body)
    select gen_random_uuid(), ${program.id}, item, ${me.session.user.id}, ${me.seat}, repeat('😀', 2000)
    from unnest(${heavy.map(({ id }) => id)}::uuid[]) item, generate_series(1, 20)`;

  const app = await open(me, path, { prepare: (context) => context.addInitScript(holdToAndroidLimits) });
  await app.page.route(COMMANDS, (route) => route.abort());
  await updateCommitment(app, 'Result', 'Still here');
  await app.page.route(COMMANDS, (route) => route.fulfill({ status: 500 }));
  await app.page.goto(`/programs/${program.id}/deliverables`);
  await hasCached(app, 'my_work');
  for (const { title } of heavy) {
    await app.tap(new RegExp(`^${title},`));
    await app.sees('Comments (20)');
    await app.tap('Back');
  }

  const keys = Object.keys(await app.storage()).join();
  expect([heavy[0].id, heavy.at(-1).id, deliverable].map((id) => keys.includes(id))).toEqual([false, true, true]);
  await app.page.unroute(COMMANDS);
  await app.page.reload();
  await expect.poll(stored).toMatchObject({ result: 'Still here' });
});
