import { edit, inDays, newProgram, sql, verdict } from '../support/world';
import { COMMANDS, expect, pick, save, test, updateCommitment } from './app';
import { underReview } from './underReview';

test('an owner’s edit is logged and resets approvals, and others can only read (checks 7 and 8)', async ({ open }) => {
  const { owner, first, id, path } = await underReview({ target_date: '2031-01-22' });
  await owner.run(edit('deliverable', id, { result: '9 of 14 ledgers reconcile.' }));
  await first.run(verdict(id, 'Approved', 2));
  const app = await open(owner, path);
  await app.tap('Update commitment');
  await app.fill('Target date', '29 Jan 2031');
  await app.sees('Saving resets 1 approval. Controller will be asked again.');
  await app.fill('Result', '11 of 14 ledgers reconcile.');
  await app.fill('Actual hours', '1,500');
  await app.tap('Save');
  await app.sees('could be thousands or decimals');
  await app.fill('Actual hours', '1,5');
  await save(app);

  await app.sees('1.5 h of 10 h planned');
  await expect(app.card('Approvals (0 of 2)')).toContainText(/ControllerReset .* by an editPending/);
  await app.tap(/^History/);
  await expect(app.card(/^History/)).toContainText(
    /Data lead changed this deliverable.*22 Jan 2031 → 29 Jan 2031.*Reset to Pending: Controller.*Controller approved/,
  );

  const approver = await open(first, path);
  await expect(approver.card('Changed since your verdict')).toContainText(
    /22 Jan 2031 → 29 Jan 2031.*0 h → 1.5 h.*9 11 of 14 ledgers/,
  );
  await approver.sees('Read-only');
  await expect(approver.button(/^(Update|Edit)/)).toHaveCount(0);
});

test('the second approval approves, a rejection needs a comment, and the next one is offered (check 9)', async ({
  open,
}) => {
  const { program, owner, first, second, stored, path } = await underReview();
  await program.decision({ approver_ids: [second.seat] });
  const [one, two] = [await open(first, path), await open(second, path)];
  await one.tap('Approve');
  await expect(one.page.getByRole('dialog')).toContainText(/Check each ledger.*not complete yet/);
  await one.tap('Approve');
  await one.sees('No other approval is waiting');
  expect((await stored()).status).toBe('NotStarted');

  await two.tap('Approve');
  await two.tap('Approve');
  await two.tap('Next approval');
  await expect(two.control('heading', 'Classroom or remote?')).toBeVisible();
  expect((await stored()).status).toBe('Approved');

  await one.tap('Reject');
  await one.tap('Reject');
  await one.sees(/^Comment required$/);
  await one.fill('Comment (required)', 'Grants are missing.');
  await one.tap('Reject');
  await one.closesSheets();

  const app = await open(owner, path);
  await expect(app.page.getByRole('group').first()).toContainText(/Rejected by ControllerGrants are missing/);
  await updateCommitment(app, 'Result', 'Grants added.');
  expect((await stored()).status).toBe('InProgress');
});

test('a verdict on a version that has since changed is refused, and the change is shown', async ({ open }) => {
  const { owner, first, id, path } = await underReview();
  const app = await open(first, path);
  await app.tap('Approve');
  await app.fill('Comment (optional)', 'Looks right.');
  await owner.run(edit('deliverable', id, { planned_effort_h: 400 }));
  await app.tap('Approve');
  await app.sees('This changed while you were reading it');
  await expect(app.card('Approvals (0 of 2)')).toBeVisible();
  await app.tap('Approve');
  await expect(app.card('Changed since you opened it')).toContainText('10 h → 400 h');
  await expect(app.field('Comment (optional)')).toHaveValue('Looks right.');
  await app.tap('Approve');
  await expect(app.card('Approvals (1 of 2)')).toBeVisible();
});

test('the second of two saves keeps its input and re-applies only that (check 11)', async ({ open }) => {
  const { program, owner, stored, path } = await underReview();
  const [one, two] = [await open(program.lead, path), await open(owner, path)];
  for (const app of [one, two]) await app.tap('Update commitment');
  for (const [field, value] of [
    ['Result', 'Theirs'],
    ['Planned hours', '150'],
    ['Actual hours', '7'],
  ])
    await one.fill(field, value);
  for (const [field, value] of [
    ['Result', 'Mine'],
    ['% complete', '80'],
    ['Actual hours', '9'],
  ])
    await two.fill(field, value);
  await save(one);
  await two.tap('Save');

  await two.sees('Changed by someone else');
  await two.sees('Program lead saved this');
  await two.tap('Close');
  await expect(two.field('Result')).toHaveValue('Mine');
  await two.tap('Save');
  await two.tap('7 h, Theirs', 'radio');
  await two.tap('Re-apply');
  await two.closesSheets();
  expect(await stored()).toMatchObject({ result: 'Mine', pct_complete: 80, planned_effort_h: 150, actual_effort_h: 7 });
});

test('a server error shows a toast and keeps the form, and a lost reply creates once', async ({ open }) => {
  const { program, id, stored, path } = await underReview();
  const app = await open(program.lead, path);
  await app.tap('Update commitment');
  await app.select('Status', 'Complete');
  await expect(app.field('% complete')).not.toBeEditable();
  await app.page.route(COMMANDS, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await app.tap('Save');
  await app.sees('The server had a problem');
  await save(app);
  expect(await stored()).toMatchObject({ status: 'Complete', pct_complete: 100, version: 2 });

  await app.tap(/^Activities/);
  await app.tap('Add activity');
  await app.fill('Name', 'Reconcile');
  await app.fill('End date', inDays(3));
  await app.page.route(COMMANDS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Save');
  await app.closesSheets();
  expect(await sql`select from activities where deliverable_id = ${id}`).toHaveLength(1);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`a picked date stays the same day in ${timezoneId}`, async ({ open }) => {
    const { owner, stored, path } = await underReview({ target_date: '2031-03-20' });
    const app = await open(owner, path, { timezoneId });
    await app.tap('Update commitment');
    await app.tap(/^Calendar/);
    await app.tap('1');
    await save(app);
    expect((await stored()).target_date).toBe('2031-03-01');
    await app.page.reload();
    await app.tap('Update commitment');
    await expect(app.field('Target date')).toHaveValue('1 Mar 2031');
  });
}

test('a lead adds a deliverable and an activity, whose responsible person updates it in place', async ({ open }) => {
  const program = await newProgram();
  const doer = await program.join('Controller');
  const lead = await open(program.lead, `/programs/${program.id}`);
  await lead.tap('Add');
  await lead.tap('Add deliverable');
  await lead.fill('Title', 'Cutover plan');
  await lead.select('Owner', 'Program lead');
  await lead.select('Milestone', 'Go-live');
  await lead.fill('Target date', inDays(6));
  await save(lead);
  await lead.sees('No approval required');
  await lead.sees('10 days to spare');
  await lead.tap('Back');
  await lead.tap('Add');
  await lead.tap('Add activity');
  await lead.tap('Cutover plan');
  await lead.fill('Name', 'Rehearse');
  await lead.select('Responsible', 'Controller');
  await lead.fill('End date', inDays(-2));
  await lead.tap('Save');
  await lead.sees('on or after the start date');
  await lead.fill('Start date', inDays(-4));
  await save(lead);
  await lead.tap('Overdue: 1 commitment');
  await expect(lead.button(/overdue$/)).toHaveCount(1);

  const app = await open(doer, '/my-work');
  await app.tap(/^Rehearse, ERP Rollout/);
  await app.select('Status of Rehearse', 'In progress');
  await app.select('Status of Rehearse', 'Done');
  await app.sees('Activities (1 of 1 done)');
  await app.tap('Back');
  await app.sees('Nothing assigned to you');

  await lead.tap(/^Rehearse/);
  await lead.tap('Edit deliverable');
  await lead.tap('Delete deliverable');
  await lead.tap('Delete');
  await lead.sees('Nothing is overdue');
});

test('dropping the last pending approver asks first', async ({ open }) => {
  const { program, first, id, stored } = await underReview();
  await first.run(verdict(id));
  const app = await open(program.lead, `/programs/${program.id}`);
  await app.tap('Approvals: 1 open');
  await app.tap(/^Mock conversion/);
  await app.tap('Edit deliverable');
  await pick(app, 'Approvers', ['Sponsor']);
  await app.tap('Save');
  await app.sees('Saving makes “Mock conversion” Approved');
  await app.tap('Save anyway');
  await app.closesSheets();
  expect((await stored()).status).toBe('Approved');
});

test('the list keeps its filters in the address and reaches the last of 1,100', async ({ open }) => {
  const program = await newProgram();
  await program.manyDeliverables(1100);
  await program.deliverable({ title: 'Late task', target_date: inDays(-1), owner_id: program.lead.seat });
  const app = await open(program.lead, `/programs/${program.id}`);
  await app.tap('Not started: 1101');
  await app.tap('Mine', 'checkbox');
  await app.tap('Overdue', 'checkbox');
  await app.control('searchbox', 'Search').fill(' TASK ');
  await expect(app.page).toHaveURL(/status=NotStarted&mine=1&overdue=1&q=TASK$/);
  await app.page.reload();
  await app.sees('Deliverables (1)');
  await app.tap('Mine', 'checkbox');
  await app.tap('Overdue', 'checkbox');
  await app.sees('Deliverables (1,101)');

  await app.page.mouse.move(200, 500);
  const scrollOn = async () => (await app.page.mouse.wheel(0, 100_000), app.text(/^Task 1100$/).count());
  await expect.poll(scrollOn, { intervals: [30], timeout: 150_000 }).toBe(1);
});

test('going back to a list returns to the same place in it', async ({ open }) => {
  const program = await newProgram();
  await program.manyDeliverables(300);
  const app = await open(program.lead, `/programs/${program.id}/deliverables`);
  await app.sees('Deliverables (300)');
  const row = app.button(/^Task 120,/);
  await app.page.mouse.move(200, 500);
  await expect
    .poll(async () => (await app.page.mouse.wheel(0, 400), row.count()), { intervals: [100], timeout: 60_000 })
    .toBe(1);
  await row.click();
  await app.sees('No approval required');
  await app.page.waitForTimeout(500);
  await app.tap('Back');
  await app.page.waitForTimeout(500);
  await expect(row).toBeInViewport();
});
