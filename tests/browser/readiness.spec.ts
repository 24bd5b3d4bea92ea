import { edit, inDays, newPerson, newProgram, rating } from '../support/world';
import { addComment, COMMANDS, expect, pick, save, test } from './app';

test('from a new program to a Passed gate (checks 2 to 6 and 12)', async ({ open }) => {
  const [founder, invitee] = await Promise.all([newPerson('Program lead'), newPerson('Data lead')]);
  const lead = await open(founder, '/', { viewport: { width: 1280, height: 800 } });

  await lead.tap('Create program');
  await lead.fill('Name', 'ER');
  await lead.tap('Create');
  await lead.sees('Use at least 3 characters');
  await lead.fill('Name', 'ERP Rollout');
  await lead.tap('Create');
  await expect(lead.button('ERP Rollout')).toContainText('Lead');

  await lead.tap('ERP Rollout');
  await lead.tap(/^Members/);
  await lead.tap('Invite member');
  await lead.fill('E-mail', ` ${invitee.email.toUpperCase()}`);
  await lead.tap('Invite');
  await lead.sees(`sign in with a code sent to ${invitee.email}`);
  await lead.tap('Close');
  await lead.tap('Back');
  const rater = await open(invitee);
  await rater.tap('Accept');
  await expect(rater.button('ERP Rollout')).toContainText('Stakeholder');

  await lead.tap('Add milestone');
  await lead.fill('Name', 'Go-live');
  await lead.fill('Gate date', '01/02/2031');
  await lead.tap('Save');
  await lead.sees('could be either way round');
  await lead.fill('Gate date', '12 feb 2031');
  await save(lead);
  await lead.tap(/^Go-live, 12 Feb 2031/);
  await lead.tap('Add assertion');
  await pick(lead, 'Assignees', ['Data lead']);
  for (const statement of ['Users are trained', 'Data is converted']) {
    await lead.fill('Statement', statement);
    await lead.tap('Save and add another');
    await expect(lead.field('Statement')).toHaveValue('');
  }
  await lead.tap('Cancel');

  await rater.tap(/^My Work/, 'tab');
  await rater.tap('Assessments (2)', 'tab');
  await rater.tap(/^Users are trained/);
  await rater.tap('Not ready', 'radio');
  await rater.tap('Save');
  await rater.sees(/^Comment required$/);

  await rater.tap('Ready', 'radio');
  await rater.tap('Save and next');
  await expect(rater.control('heading', 'Data is converted')).toBeVisible();
  await rater.tap('Ready with concerns', 'radio');
  await rater.fill('Comment (required)', 'Three ledgers differ.');
  await rater.tap('Save');
  await expect(rater.button(/75%, Not ready$/)).toBeVisible();
  await rater.seesNo('Queued');
  await lead.tap('Refresh');
  await expect(lead.card('Readiness')).toContainText(/^75%.?Not ready/);
  await expect(lead.card('Steps to Ready')).toContainText(/Ready at 100%.*Data is convertedData lead100%/);

  await rater.select('Assessment', 'Ready');
  await rater.tap('Save');
  await expect(rater.button(/100%, Ready$/)).toBeVisible();
  await rater.seesNo('Queued');
  await lead.tap('Back');
  await lead.tap('Next gate: Go-live, 100%, Ready, 2 of 2 answered');
  await expect(lead.card('Readiness')).toContainText(/^100%.?Ready/);

  await lead.sees('Nothing blocks this gate');
  await lead.tap('Mark as Passed');
  await lead.tap('Pass the gate');
  await lead.sees('Passed by Program lead');
  await lead.tap(/^Users are trained/);
  await expect(lead.control('radio', 'Ready')).toBeDisabled();
  await rater.tap('Refresh');
  await expect(rater.control('combobox', 'Assessment')).toBeDisabled();
});

test('eight Ready answers take sixteen taps, and the score moves before the server answers', async ({ open }) => {
  const program = await newProgram();
  const rater = await program.join();
  const tops = [await program.assertion(), await program.assertion()];
  for (let n = 0; n < 8; n++)
    await program.sub(tops[n >> 2], { statement: `Criterion ${n}`, assignee_ids: [rater.seat] });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const app = await open(rater, `/assertions/${tops[0]}`, {
    prepare: (context) => context.route(COMMANDS, (route) => held.then(() => route.continue())),
  });

  for (let n = 0; n < 8; n++) {
    await expect(app.control('heading', `Criterion ${n}`)).toBeVisible();
    await expect(app.button(new RegExp(`, ${Math.round(n * 12.5)}%,`))).toBeVisible();
    await app.tap('Ready', 'radio');
    await app.tap(/^Save and (next|finish)$/);
  }
  release();
  await expect.poll(() => program.standing()).toMatchObject({ readiness_pct: 100, state: 'Ready' });
  await expect(app.card('Readiness')).toContainText(/^100%.?Ready/);
});

test('passing shows what stands in the way, asks again after a new rating, and leaves a record', async ({ open }) => {
  const program = await newProgram();
  const [objector, silent] = [await program.join('Data lead'), await program.join('HR lead')];
  const assertion = await program.assertion({ assignee_ids: [objector.seat, silent.seat] });
  await program.assertion({ statement: 'Nobody vouches for this' });
  await objector.run(rating(assertion, 'NotReady'));
  const app = await open(program.lead, `/milestones/${program.gate}`);
  const obstacles = /Data lead: Not ready.*Balances differ.*UnassignedNobody vouches.*1 person has not answered/;
  await expect(app.card('What stands in the way')).toContainText(obstacles);

  await app.tap('Mark as Passed');
  await expect(app.page.getByRole('dialog')).toContainText(obstacles);
  await app.tap('Pass the gate');
  await app.sees('Give a reason for passing');
  await app.fill('Reason (required)', 'The board accepts the risk.');
  await silent.run(rating(assertion, 'Concerns'));
  await app.tap('Pass the gate');
  await app.sees('Ratings changed since you looked');
  await app.sees('HR lead: Ready with concerns');
  await app.tap('Pass the gate');

  await app.tap('Reopen gate');
  await app.fill('Reason', 'The risk came true.');
  await app.tap('Reopen');
  await expect(app.card('Gate record (2)')).toContainText(/The risk came true.*The board accepts the risk/);
  await app.tap('Ratings when passed');
  await expect(app.page.getByRole('dialog')).toContainText('Balances differ.');
});

test('a rating is marked when its evidence slips, and one tap confirms it', async ({ open }) => {
  const program = await newProgram();
  const rater = await program.join();
  const deliverable = await program.deliverable();
  const assertion = await program.assertion({ assignee_ids: [rater.seat] });
  const lead = await open(program.lead, `/assertions/${assertion}`);
  await lead.tap('Edit assertion');
  await pick(lead, 'Linked deliverables', ['Mock conversion']);
  await save(lead);
  await rater.run(rating(assertion));
  await program.lead.run(edit('deliverable', deliverable, { target_date: inDays(17) }));

  const app = await open(rater, `/milestones/${program.gate}`);
  await app.tap(/^You: changed since rated/);
  await expect(app.card('Evidence (1)')).toContainText('7 days behind baseline');
  await expect(app.button(/100%, Ready$/)).toBeVisible();
  await app.tap('Confirm my rating');
  await app.seesNo('Changed since rated');
  await app.tap(/^Mock conversion/);
  await app.sees('Lands after the gate, by 1 day');
  await app.sees('Evidence for 1 assertion');
});

test('a lead is told before rating, dropping an objection and deleting', async ({ open }) => {
  const program = await newProgram();
  const objector = await program.join();
  const assertion = await program.assertion({ assignee_ids: [objector.seat] });
  await objector.run(rating(assertion, 'NotReady'));
  const app = await open(program.lead, `/assertions/${assertion}`);
  await app.sees('Rating makes you one');
  await addComment(app, '<b>Stays text</b>');
  await app.sees('<b>Stays text</b>');

  await app.tap('Edit assertion');
  await pick(app, 'Assignees', ['Data lead']);
  await app.sees('Saving sets aside 1 objection');
  await app.fill('Reason (required)', 'Out of scope.');
  await save(app);
  await expect(app.button(/0%, Open$/)).toBeVisible();

  await app.tap('Add sub-assertion');
  await app.fill('Statement', 'Night shift');
  await save(app);
  await app.tap('Night shift');
  await app.tap('Edit sub-assertion');
  await app.fill('Statement', 'Day shift');
  await save(app);
  await expect(app.control('heading', 'Day shift')).toBeVisible();

  for (const noun of ['sub-assertion', 'assertion', 'milestone']) {
    if (noun === 'milestone') await app.tap('More');
    await app.tap(`Edit ${noun}`);
    await app.tap(`Delete ${noun}`);
    if (noun === 'milestone') await app.fill('Reason (required)', 'The plan changed.');
    await app.tap('Delete');
  }
  await app.sees('No milestones yet');

  await app.tap('Deleted gates (1)');
  await app.tap(/^Go-live/);
  await expect(app.card('What changed')).toContainText('The plan changed.');
  await expect(app.button(/^(Add assertion|Record a review|Mark as Passed|Reopen gate)$/)).toHaveCount(0);
  await app.tap('Ratings when deleted');
  await expect(app.page.getByRole('dialog')).toContainText(/Balances differ.*Out of scope/);
});
