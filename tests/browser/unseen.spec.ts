// Nothing is taken away unseen, and the app says what happened.
import { edit, newEmail, newPerson, newProgram, rating, sql, verdict } from '../support/world';
import { COMMANDS, expect, pick, save, SERVER, test, updateCommitment } from './app';
import { underReview } from './underReview';

const sheet = (app) => app.page.getByRole('dialog').last();

/** The second tap lands on whatever is in that place by then. The page times it, so that a busy machine cannot. */
async function doubleTap(app, name, gap = 150) {
  await app.button(name).first().click({ trial: true });
  await app
    .button(name)
    .first()
    .evaluate(async (button, ms) => {
      const { x, y, width, height } = button.getBoundingClientRect();
      const tap = () => Object(document.elementFromPoint(x + width / 2, y + height / 2)).click();
      const second = new Promise((resolve) => setTimeout(() => resolve(tap()), ms));
      tap();
      await second;
    }, gap);
}

async function withPrefetched(open, approver, id) {
  const app = await open(approver, '/my-work/approvals');
  await expect.poll(async () => Object.keys(await app.storage()).join()).toContain(id);
  return app;
}

/** Holds the next request on its way. The function that it gives lets it go on, and waits for its reply. */
async function hold(app, address = COMMANDS) {
  let caught;
  const held = new Promise((resolve) => (caught = resolve));
  let isFirst = true;
  await app.page.route(address, (route) => (isFirst ? ((isFirst = false), caught(route)) : route.fallback()));
  return async () => {
    const route = Object(await held);
    await route.fulfill({ response: await route.fetch() });
  };
}

test('B1, B6, C5: a save stops at an unseen rejection, takes one tap once it is named, and the reason stays', async ({
  open,
}) => {
  const { program, owner, second, id, stored, path } = await underReview();
  const app = await open(owner, path);
  await app.tap('Update commitment');
  await app.fill('Actual hours', '5');
  await second.run(verdict(id, 'Rejected'));
  await doubleTap(app, 'Save', 300);
  await expect(sheet(app)).toContainText(/Given since you opened this.*Sponsor rejected.*Credit notes are missing/);
  expect(await stored()).toMatchObject({ status: 'Rejected', actual_effort_h: 0 });
  await app.tap('Back to the form');
  await expect(app.field('Actual hours')).toHaveValue('5');
  await app.sees('Saving resets 1 rejection.');
  await save(app);

  const rejecter = await open(second, path);
  await expect(rejecter.card('Changed since your verdict')).toContainText(/Credit notes are missing.*0 h.*5 h/);

  const lead = await open(program.lead, path);
  await lead.tap('Edit deliverable');
  await pick(lead, 'Approvers', ['Sponsor']);
  await lead.tap('Save');
  await lead.sees('Give a reason.');
  await lead.fill('Reason (required)', 'The sponsor has changed.');
  await save(lead);
  await expect(lead.card(/^rejection set aside$/i)).toContainText(/Credit notes are missing.*The sponsor has changed/);
});

test('B2, B4, B6, D5: a conflict stores what was picked, and Re-apply first names new approvals', async ({ open }) => {
  const { program, owner, first, second, id, stored, path } = await underReview();
  const app = await open(owner, path);
  await app.sees('Mock conversion');
  await app.goOffline();
  for (const percent of ['40', '45']) await updateCommitment(app, '% complete', percent);
  await program.lead.run(edit('deliverable', id, { pct_complete: 90, working_status: 'InProgress' }));
  await app.goOnline();
  await app.tap('Needs attention (1)');
  await app.tap('Retry');
  await expect(app.control('radio', '45, Yours')).toBeChecked();
  await app.tap('90, Theirs', 'radio');
  await app.tap('Re-apply');
  await app.sees('Nothing is waiting.');
  await app.tap('Close');
  await app.sees('90% complete');

  await app.tap('Update commitment');
  await app.fill('% complete', '80');
  await program.lead.run(edit('deliverable', id, { working_status: 'Complete' }, 2));
  await doubleTap(app, 'Save', 300);
  await expect(app.control('radio', 'In progress, 80%, Yours')).toBeChecked();
  for (const approver of [first, second]) await approver.run(verdict(id, 'Approved', 3));
  await app.tap('Re-apply');
  for (const words of ['Controller approved', 'Sponsor approved', 'Saving resets 2 approvals.']) await app.sees(words);
  expect((await stored()).status).toBe('Approved');
  await app.tap('Save anyway');
  await app.closesSheets();
  await expect.poll(stored).toMatchObject({ status: 'InProgress', pct_complete: 80 });
});

test('B3, C1, C2: an objection is shown before its seat goes, and History keeps it with the words rated', async ({
  open,
}) => {
  const program = await newProgram();
  const [objector, trainer] = await Promise.all(['Data lead', 'Trainer'].map((name) => program.join(name)));
  const id = await program.assertion({ statement: 'A plan is drafted', assignee_ids: [objector.seat, trainer.seat] });
  const rater = await open(trainer, `/assertions/${id}`);
  await rater.tap('Ready', 'radio');
  await rater.tap('Save');
  await expect.poll(() => program.standing()).toMatchObject({ breakdown: { Ready: 1 } });

  const app = await open(program.lead, `/assertions/${id}`);
  await app.tap('Edit assertion');
  await app.fill('Statement', 'A plan is approved');
  await pick(app, 'Assignees', ['Data lead']);
  await objector.run(rating(id, 'NotReady'));
  await app.tap('Save');
  await expect(sheet(app)).toContainText(/Data lead: Not ready.*Balances differ.*sets aside 1 objection/);
  await app.tap('Save anyway');
  await app.sees('Give a reason.');
  expect((await program.standing()).state).toBe('NotReady');
  await app.fill('Reason (required)', 'Moved to wave 2.');
  await app.tap('Save anyway');
  await expect(app.card(/^objection set aside$/i)).toContainText(/Balances differ.*Moved to wave 2/);

  await rater.page.reload();
  await expect(rater.card('Your assessment')).toContainText(/Changed since rated.*A plan is drafted approved/);
  await rater.tap(/^History/);
  await expect(rater.card(/^History/)).toContainText(
    /set aside an objection.*Moved to wave 2.*drafted approved.*Taken from: .?Data lead.*Not ready.*A plan is drafted.*Balances differ.*Trainer.?: Ready.*Assigned to/,
  );
});

test('B5, B6, D1, D3, D8: a verdict is one act, the last one holds, and the app says what became of it', async ({
  open,
}) => {
  const { owner, first, id, stored } = await underReview();
  const app = await withPrefetched(open, first, id);
  await owner.run(edit('deliverable', id, { result: 'All ledgers reconcile.' }));
  await app.tap(/^Mock conversion/);
  await app.sees('All ledgers reconcile.');

  const release = await hold(app);
  await doubleTap(app, 'Approve');
  await expect(app.field('Comment (optional)')).toBeEditable();
  await app.seesNo('Changed since you opened it');
  await app.tap('Approve');
  await expect(app.field('Comment (optional)')).not.toBeEditable();
  await app.tap('Cancel');
  await app.sees('This is being sent.');
  await app.tap('Reject');
  await app.fill('Comment (required)', 'Grants are missing.');
  await app.page.route('**/rpc/read_*', (route) => route.fulfill({ status: 500 }));
  await app.tap('Reject');
  await app.closesSheets();
  await release();
  expect((await stored()).status).toBe('Rejected');
  await app.sees('Rejected by Controller');
  await expect(app.button('Reject')).toHaveCount(0);

  await app.tap('Approve');
  await app.fill('Comment (optional)', 'They were there after all.');
  await app.page.route(SERVER, (route) => route.abort());
  await app.page.route(COMMANDS, (route) => route.fetch().then(() => route.abort()));
  await app.tap('Approve');
  await app.sees(/^It is not known yet/);
  await app.tap('Cancel');
  await app.sees('Discard your input?');
  await app.seesNo('has not been saved');
  await app.tap('Discard');
  await app.tap('Back');
  await expect(app.button(/^Mock conversion/)).toHaveCount(0);
  await app.page.unroute(SERVER);
  await app.sees(/^Saved: Approve this deliverable/);
});

test('D8: a reload that lands under an open verdict sheet shows no change backwards', async ({ open }) => {
  const { owner, first, id } = await underReview();
  const app = await withPrefetched(open, first, id);
  await owner.run(edit('deliverable', id, { planned_effort_h: 400 }));
  const release = await hold(app, '**/rpc/read_deliverable');
  await app.tap(/^Mock conversion/);
  await app.tap('Approve');
  await release();
  await app.sees('400 h planned');
  await app.seesNo('Changed since you opened it');
});

test('B6: two taps on Decline answer no more than one invitation', async ({ open }) => {
  const [me, founder] = await Promise.all([newPerson(), newPerson()]);
  for (const name of ['First program', 'Second program']) await (await newProgram({ name }, founder)).invite(me);
  const app = await open(me);
  await expect(app.button('Decline')).toHaveCount(2);
  await doubleTap(app, 'Decline', 300);
  await app.sees('Decline this invitation?');
  await app.tap('Decline');
  await app.closesSheets();
  await expect(app.button('Decline')).toHaveCount(1);
  await expect(app.button('Decline')).toBeEnabled();
  expect(await sql`select from memberships where email = ${me.email} and status = 'invited'`).toHaveLength(1);
});

test('B7, D9: Save sends only what the screen shows, and stays while an answer is missing', async ({ open }) => {
  const program = await newProgram();
  const { lead } = program;
  const [member, parent] = await Promise.all([program.join(), program.assertion({ statement: 'Training' })]);
  const subs = [];
  for (const statement of ['Rooms', 'Trainers', 'Manuals'])
    subs.push(await program.sub(parent, { statement, assignee_ids: [member.seat] }));
  const ratedBy = async ({ seat }) =>
    (await sql`select assertion_id from assessments where membership_id = ${seat} and value is not null`).map(
      (row) => row.assertion_id,
    );

  const leads = await open(lead, `/assertions/${parent}`);
  for (const name of [/^Rooms/, /^Trainers/]) {
    await leads.tap(name);
    await leads.tap('Ready', 'radio');
  }
  await leads.tap('Save');
  await expect.poll(() => ratedBy(lead)).toEqual([subs[1]]);

  const app = await open(member, `/assertions/${parent}`);
  await app.control('radio', 'Not ready', app.card('Manuals')).click();
  await lead.run(edit('assertion', subs[2], { assignee_ids: [] }));
  await app.page.reload();
  await app.sees('This can no longer be saved.');
  await app.control('radio', 'Ready', app.card('Trainers')).click();
  await app.tap('Save and next');
  await expect.poll(() => ratedBy(member)).toEqual([subs[1]]);
  await expect(app.card('Your assessment')).toContainText('Rooms');
  await app.seesNo('That was your last one');
  await app.tap('Save and finish');
  await app.sees('Choose an assessment');
});

test('D2: a create whose reply was lost takes later input as an edit, also after a restart', async ({ open }) => {
  const program = await newProgram();
  const app = await open(program.lead, `/programs/${program.id}`);
  for (const name of ['Add', 'Add milestone']) await app.tap(name);
  await app.fill('Name', 'Pilot');
  await app.fill('Gate date', '2031-03-01');
  await app.page.route('**/rpc/settle_command', (route) => route.fulfill({ status: 500 }));
  await app.page.route(COMMANDS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Save');
  await app.sees(/^It is not known yet/);
  await app.fill('Name', 'Pilot wave');
  await app.page.reload();
  await app.page.unrouteAll();
  for (const name of ['Add', 'Add milestone']) await app.tap(name);
  await app.sees('This was saved as you first sent it.');
  await save(app);
  expect(await sql`select name from milestones where program_id = ${program.id} order by name`).toEqual([
    { name: 'Go-live' },
    { name: 'Pilot wave' },
  ]);
});

test('D4, D7: a draft follows its item, and its text stays within reach when the item goes', async ({ open }) => {
  const { program, owner, id, stored, path } = await underReview({ target_date: '2031-01-22' });
  const app = await open(owner, path);
  await app.tap('Update commitment');
  await app.fill('Result', 'Half done');
  await program.lead.run(edit('deliverable', id, { target_date: '2031-02-20' }));
  await app.page.reload();
  await app.tap('Update commitment');
  await expect(app.field('Target date')).toHaveValue('20 Feb 2031');
  await app.fill('Target date', '22 Jan 2031');
  const release = await hold(app);
  await app.tap('Save');
  await expect(app.field('Result')).not.toBeEditable();
  await release();
  await app.closesSheets();
  expect(await stored()).toMatchObject({ result: 'Half done', target_date: '2031-01-22' });

  await app.tap('Update commitment');
  await app.fill('Result', 'A long account of the work');
  await program.lead.run({ type: 'deliverable.delete', target: id });
  await app.tap('Save');
  await app.sees('This no longer exists');
  await app.sees('A long account of the work');
  await app.page.reload();
  await expect(app.card(/Mock conversion/)).toContainText(/can no longer be saved.*A long account of the work/);
  await app.page.goto('/profile');
  await app.tap('Sign out');
  await expect(sheet(app)).toContainText(/deletes 1 draft.*A long account of the work/);
});

test('deleting a gate with thousands of objections counts them all and draws a few', async ({ open }) => {
  const program = await newProgram();
  const { seat } = await program.invite({ email: newEmail() });
  await sql`
    with made as (
      insert into assertions (id, program_id, milestone_id, statement)
      select gen_random_uuid(), ${program.id}, ${program.gate}, 'Site ' || n || ' is ready' from generate_series(1, 2000) n returning id)
    insert into assessments (id, program_id, milestone_id, assertion_id, membership_id, value, comment, basis_revision, updated_at, version)
    select gen_random_uuid(), ${program.id}, ${program.gate}, id, ${seat}, 'NotReady', 'No power.', 1, now(), 1 from made`;
  const app = await open(program.lead, `/milestones/${program.gate}`);
  await app.tap('More');
  await app.tap('Edit milestone');
  await app.tap('Delete milestone');
  await expect(app.text('This sets aside 2,000 objections.').last()).toBeInViewport();
  await expect(app.text('No power.', sheet(app))).toHaveCount(5);
});
