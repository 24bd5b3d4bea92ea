import { edit, newEmail, newProgram, rating, sql, times } from '../support/world';
import { COMMANDS, expect, save, test } from './app';

test('a lead runs a gate from one request: reminds eight in two taps, follows a concern up, and passes on it', async ({
  open,
}) => {
  const program = await newProgram({ name: 'R&D <b>Rollout</b>' });
  const [rater, owner] = [await program.join('HR lead'), await program.join('Controller')];
  const silent = await Promise.all(times(8, () => program.invite({ email: newEmail() })));
  await rater.run(rating(await program.assertion({ assignee_ids: [rater.seat] }), 'Concerns'));
  await program.assertion({ statement: 'Sites are wired', assignee_ids: silent.map(({ seat }) => seat) });
  await sql`insert into trend_points values (${program.id}, ${program.gate}, current_date - 9, 13)`;
  const requests = [];
  const app = await open(program.lead, `/programs/${program.id}`, {
    prepare: (context) => context.addInitScript(() => (window.open = (link) => void (window.opened = link))),
  });

  await app.sees('+12 points in 7 days');
  app.page.on('request', (request) => request.method() === 'POST' && requests.push(request.url().split('/').at(-1)));
  await app.tap(/^Next gate/);
  await expect(app.card('What changed')).toContainText(/HR lead: Concerns.*Today \d\d:\d\d/);
  await expect(app.card('Readiness')).toContainText('+12 points in 7 days · gate in 16 days');
  await expect(app.card('What stands in the way')).toContainText(/Balances differ.*Nobody has answeredSites are wired/);
  // My Work is fetched in the background, whatever the screen.
  expect(requests.filter((name) => name !== 'read_my_work')).toEqual(['read_milestone']);
  await expect(app.button('Mark as Passed')).toBeInViewport();

  await app.tap('Remind');
  await app.tap('Open in my mail');
  await app.sees('last reminded today');
  const mail = new URL(await app.page.evaluate(() => window.opened)).searchParams;
  expect(mail.get('bcc').split(',').sort()).toEqual(silent.map(({ email }) => email).sort());
  expect(mail.get('subject')).toBe('R&D <b>Rollout</b>: your answers for Go-live');
  expect(mail.get('body')).toContain(app.page.url());

  await app.tap('Add follow-up');
  await app.fill('Title', 'Book the night shift');
  await app.select('Owner', 'Controller');
  await save(app);
  await app.sees(/^Follow-up: Book the night shift · Controller/);
  await app.tap('Mark as Passed');
  await app.tap(/^Book the night shift/, 'checkbox');
  await app.fill('Reason (required)', 'Go, on one condition.');
  await app.tap('Pass the gate');
  await expect(app.card('Readiness')).toContainText('Passed, 1 condition open');

  const [{ id }] = (await owner.read('my_work')).commitments.rows;
  await program.lead.run(edit('deliverable', id, { title: 'Book any shift' }));
  await app.tap('Refresh');
  await expect(app.card('Conditions (1 of 1 open)')).toContainText(
    /Book any shift.*Title as passedBook the night shift/,
  );
  await app.tap('Ratings when passed');
  await expect(app.page.getByRole('dialog')).toContainText(/Book the night shiftCondition.*Title nowBook any shift/);
  await app.tap('Close');
  await app.tap('Back');
  await expect(app.button('Go-live, Passed, 1 condition open')).toBeVisible();
});

test('after a review a rater confirms offline, and the lead passes once with their own rating still queued', async ({
  open,
}) => {
  const program = await newProgram();
  const rater = await program.join();
  const silent = await program.join('HR lead');
  const assertion = await program.assertion({ assignee_ids: [rater.seat, silent.seat, program.lead.seat] });
  for (const person of [rater, silent, program.lead]) await person.run(rating(assertion));
  const lead = await open(program.lead, `/milestones/${program.gate}`);
  await lead.tap('Record a review');
  await lead.tap('Rehearsal', 'radio');
  await lead.tap(/^Ask everyone to confirm/, 'checkbox');
  await lead.tap('Record');
  await lead.sees('Write a note on the review');
  await lead.fill('Note', 'Once more next week.');
  await lead.tap('Record');
  await lead.sees('Review: Rehearsal at 100%');
  await lead.sees('0 of 3 answers confirmed');

  let prefetched;
  const app = await open(rater, '/my-work/assessments', {
    prepare: (context) =>
      void (prefetched = context.waitForEvent('requestfinished', (request) => request.url().includes('read_my_gate'))),
  });
  await prefetched;
  await app.goOffline();
  await app.tap(/^Users are trained/);
  await app.tap('Confirm and finish');
  await app.sees('1 queued');
  await app.goOnline();
  await expect.poll(async () => (await rater.read('my_work')).assessments.total).toBe(0);

  await lead.tap('Refresh');
  await lead.sees('1 of 3 answers confirmed');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await lead.page.route(COMMANDS, (route) => held.then(() => route.continue()));
  await lead.tap('Confirm 1 answer');
  await lead.tap('Confirm and finish');
  await lead.sees('2 of 3 answers confirmed');
  await lead.tap('Mark as Passed');
  await lead.tap('Pass the gate');
  release();
  await lead.tap('Ratings when passed');
  await expect(lead.page.getByRole('dialog')).toContainText(/2 of 3 answers confirmed.*HR lead.*To confirm/);
});
