// A visit to every screen and sheet, for the checks that must hold on all of them.
import { enrol } from '@/dev/actor';
import { edit, inDays, newEmail, newPerson, newProgram, rating, sql, verdict } from '../support/world';
import { addComment } from './app';

/** `words(text, limit)` gives each text: as it is, or stretched to its limit. */
async function furnishedProgram(words) {
  const program = await newProgram(
    { name: words('ERP Rollout', 80), description: words('One ledger for all sites.', 4000) },
    await newPerson(words('Program lead', 200)),
  );
  const { lead } = program;
  const member = await program.join(words('Data lead', 200));
  const seats = [lead.seat, member.seat];
  const long = words('Balances differ on three ledgers.', 2000);
  await program.invite({ email: `invitee.${newEmail()}` });
  await (await newProgram({ name: words('CRM Rollout', 80) }, member)).invite(lead);
  await lead.run(edit('milestone', program.gate, { name: words('Go-live', 200) }));

  const brief = { approver_ids: seats, approval_guidance: words('Check each ledger.', 4000) };
  const deliverable = await program.deliverable({
    ...brief,
    title: words('Mock conversion', 200),
    description: long,
    owner_id: lead.seat,
    target_date: inDays(-300),
  });
  await program.activity(deliverable, { name: words('Extract', 200), start_date: inDays(-9), end_date: inDays(-2) });
  await program.activity(deliverable, {
    name: 'Load',
    responsible_id: lead.seat,
    start_date: inDays(16),
    end_date: inDays(16),
  });
  await lead.run(verdict(deliverable));
  await lead.run(edit('deliverable', deliverable, { owner_id: member.seat }));
  await member.insist(
    edit(
      'deliverable',
      deliverable,
      { result: words('11 of 14 reconcile.', 4000), target_date: inDays(0), actual_effort_h: 10_000 },
      2,
    ),
  );
  await member.run({ ...verdict(deliverable, 'Rejected', 3), comment: long });
  await program.comment(member, { deliverable_id: deliverable }, long);
  const decision = await program.decision({
    ...brief,
    question: words('Classroom or remote?', 500),
    options: [words('Classroom', 200), 'Remote'],
    rationale: long,
  });

  const assertion = await program.assertion({
    statement: words('Users are trained', 500),
    guidance: long,
    linked_deliverable_ids: [deliverable],
    linked_decision_ids: [decision],
  });
  await program.sub(assertion, {
    statement: words('Day shift', 500),
    guidance: words('Is everyone booked?', 4000),
    assignee_ids: seats,
  });
  const rated = await program.sub(assertion, { assignee_ids: seats });
  await member.run({ ...rating(rated, 'NotReady'), comment: long });
  await lead.run(rating(rated, 'Concerns'));
  await lead.run(edit('assertion', rated, { statement: words('Night shift', 500) }));
  const dropped = await program.sub(assertion, { statement: 'Weekend shift', assignee_ids: [member.seat] });
  await member.run({ ...rating(dropped, 'NotReady'), comment: long });
  await lead.insist(edit('assertion', dropped, { assignee_ids: [] }));
  await lead.run(await program.passing(program.gate, long));
  await lead.run({ type: 'milestone.reopen', target: program.gate, reason: 'New facts' });
  const passed = await program.milestone({ name: 'Design', gate_date: inDays(-40) });
  await lead.run(await program.passing(passed));
  return { program, member, deliverable, decision, assertion, passed };
}

/** Calls `look(app, name)` at each stop. */
export async function tour(open, words, look) {
  const { program, member, deliverable, decision, assertion, passed } = await furnishedProgram(words);
  const home = `/programs/${program.id}`;
  const lists = (id) =>
    ['deliverables', 'decisions', 'overdue', 'approvals', 'unassigned'].map((list) => [`/programs/${id}/${list}`]);

  async function visit(app, prefix, stops) {
    for (const [path, ...walks] of stops) {
      const name = `${prefix} ${path.replace(/[\da-f-]{36}/, 'id')}`;
      await app.page.goto(path);
      await app.button('Refresh').waitFor();
      await app.page.getByRole('progressbar').waitFor({ state: 'detached' });
      const closed = app.page.getByRole('button', { expanded: false }).and(app.page.locator('[aria-expanded]'));
      while (await closed.count()) await closed.first().dispatchEvent('click');
      await look(app, name);
      for (const taps of walks) {
        for (const button of taps) await app.tap(button);
        await look(app, `${name} ${taps.at(-1)}`);
        while (await app.page.locator('[aria-modal]').count()) await app.tap('Close');
      }
    }
  }

  const app = await open(program.lead);
  await visit(app, 'full', [[`/milestones/${program.gate}/import`], [`${home}/import`]]);
  await app.fill(
    'Pasted rows',
    `Title\tOwner\tDue\n${words('Cut over', 200)}\tData lead\t${inDays(9)}\n${words('Train', 300)}\t${words('Nobody', 200)}\t`,
  );
  await app.tap('Preview');
  await app.control('checkbox', /^Row 2/).waitFor();
  await look(app, 'import preview');
  await visit(app, 'full', [
    ['/programs', ['Create program']],
    ['/my-work'],
    ['/my-work/assessments'],
    ['/my-work/approvals'],
    ['/profile', ['Delete my account']],
    ['/notifications'],
    [
      home,
      ['Add'],
      ['Add milestone'],
      ['Add milestone', /^Calendar/],
      ['Add', 'Add deliverable'],
      ['Add', 'Add decision'],
      ['Add', 'Add activity'],
      ['Program settings'],
    ],
    [`${home}/members`, ['Invite member'], [/^invitee/], [/^Data lead/, 'Hand over work'], ['Leave program']],
    ...lists(program.id),
    [
      `/milestones/${program.gate}`,
      ['Mark as Passed'],
      ['Ratings when passed'],
      ['More'],
      ['More', 'Edit milestone'],
      ['More', 'Reorder assertions'],
      [/^Assign section/],
      ['Remind'],
      ['Record a review'],
      ['Add follow-up'],
    ],
    [`/milestones/${passed}`, ['Reopen gate']],
    [
      `/assertions/${assertion}`,
      ['Edit assertion'],
      ['Edit assertion', 'Delete assertion'],
      ['Add sub-assertion', /^Assignees/],
      ['Edit assertion', /^Linked deliverables/],
    ],
    [`/decisions/${decision}`, ['Edit decision'], ['Reject']],
    [
      `/deliverables/${deliverable}`,
      ['Approve'],
      ['Update commitment'],
      ['Update commitment', /^Calendar/],
      ['Edit deliverable'],
      ['Edit Load'],
    ],
  ]);

  await app.tap('Update commitment');
  await app.fill('Result', words('Mine', 4000));
  await app.fill('% complete', '80');
  await member.insist(edit('deliverable', deliverable, { result: words('Theirs', 4000), planned_effort_h: 150 }, 3));
  await app.tap('Save');
  await app.sees('Changed by someone else');
  await look(app, 'conflict');
  await app.tap('Discard mine');
  await app.goOffline();
  await addComment(app, words('From the plane', 2000));
  await look(app, 'offline');
  await app.tap('1 queued');
  await look(app, 'unsent work');

  const newcomer = await enrol(newEmail(), 'Newcomer');
  const fresh = await open(newcomer);
  await visit(fresh, 'empty', [['/programs'], ['/my-work'], ['/notifications']]);
  const bare = await newProgram({}, newcomer);
  await visit(fresh, 'empty', [[`/programs/${bare.id}`], [`/milestones/${bare.gate}`], ...lists(bare.id).slice(0, 2)]);
  await visit(fresh, 'empty', [
    [`/deliverables/${await bare.deliverable({ milestone_id: null, target_date: inDays(0) })}`],
    [`/assertions/${await bare.assertion()}`],
  ]);

  await sql`delete from profiles where user_id = ${newcomer.session.user.id}`;
  await fresh.page.reload();
  await fresh.sees('Welcome');
  await look(fresh, 'welcome');
  await fresh.tap('Sign out');
  await fresh.tap('Sign in');
  await look(fresh, 'sign-in');
  await fresh.fill('E-mail', newEmail());
  await fresh.tap('Send me a code');
  await fresh.sees('Check your e-mail');
  await look(fresh, 'code');
}
