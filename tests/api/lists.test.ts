import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { awaited } from '@/lib/reads/assertion';
import { overlaid } from '@/lib/reads/catalog';
import { awaitsVerdictOf, chipsOf, dateInWords, waitsInWords } from '@/lib/workWords';
import { allRows, titles } from '../support/paging';
import { edit, followUp, inDays, newPerson, newProgram, rating, times, verdict } from '../support/world';

/** Dates are left out, as they move with today. */
const line = (...parts) =>
  parts
    .filter(Boolean)
    .join(' | ')
    .replace(/ \d+ [A-Z][a-z]{2}( \d{4})?/, '');
const chips = (row) => chipsOf(row, inDays(0)).map((chip) => chip && chip.label);

test('G3, F10: paging goes through 5,000 deliverables in order, each once', async () => {
  const program = await newProgram();
  await program.manyDeliverables(5000, program.lead.seat);
  for (const [name, args] of [
    ['deliverables', { target: program.id }],
    ['my_list', { list: 'commitments' }],
    ['link_choices', { target: program.id, kind: 'deliverable', search: '1' }],
  ]) {
    const expected = times(5000, (n) => `Task ${n + 1}`).filter((title) => title.includes(args.search ?? ''));
    expect(titles(await allRows(program.lead, name, args))).toEqual(expected);
    const fromOldCursor = await program.lead.read(name, { ...args, after: `2027-01-09${randomUUID()}` });
    expect(fromOldCursor.rows[0].title).toBe('Task 1');
  }
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'F6: unfinished work comes first, and filters count days in %s',
  async (time_zone) => {
    const program = await newProgram({ time_zone });
    const { lead, id: target } = program;
    const due = (days, more) =>
      program.deliverable({ title: `Due ${days}`, target_date: inDays(days, time_zone), ...more });
    const pilot = await program.milestone();
    const late = await due(-1, { owner_id: lead.seat, milestone_id: pilot });
    for (const days of [0, 14, 15]) await due(days);
    await lead.run(edit('deliverable', await due(-2, { title: '100% done' }), { working_status: 'Complete' }));
    await program.activity(late, { start_date: inDays(-9), end_date: inDays(-3, time_zone) });

    const found = async (filters) => titles(await allRows(lead, 'deliverables', { target, filters }));
    expect(await found({})).toEqual(['Due -1', 'Due 0', 'Due 14', 'Due 15', '100% done']);
    expect(await found({ soon: '1', overdue: '1' })).toEqual(['Due -1', 'Due 0', 'Due 14']);
    expect(await found({ milestone: pilot })).toEqual(['Due -1']);
    expect(await found({ overdue: '1' })).toEqual(['Due -1']);
    expect(await found({ soon: '1' })).toEqual(['Due 0', 'Due 14']);
    expect(await found({ soon: '1', mine: '1' })).toEqual([]);
    expect(await found({ status: 'Complete' })).toEqual(['100% done']);
    expect(await found({ q: ' DONE  % ' })).toEqual(['100% done']);
    expect(await found({ q: '_' })).toEqual([]);
    expect(titles(await allRows(lead, 'worklist', { target, list: 'overdue' }))).toEqual(['Extract', 'Due -1']);
    expect(await lead.read('overview', { target })).toMatchObject({
      overdue: { all: 2, mine: 1 },
      deliverables: { NotStarted: 4, Complete: 1 },
    });
  },
);

test('My Work spans programs, soonest first, with finished work first among approvals', async () => {
  const [one, two] = await Promise.all([newProgram(), newProgram()]);
  const me = await one.join();
  const { seat } = await two.join(me);
  await one.deliverable({
    title: 'Early',
    target_date: inDays(1),
    owner_id: me.seat,
    approver_ids: [me.seat, one.lead.seat],
  });
  await two.lead.run(
    edit('deliverable', await two.deliverable({ title: 'Finished', owner_id: seat, approver_ids: [seat] }), {
      working_status: 'Complete',
    }),
  );
  await two.activity(await two.deliverable(), { responsible_id: seat });
  await one.decision({ chosen_option: null, approver_ids: [me.seat] });
  await me.run(verdict(await one.deliverable({ approver_ids: [me.seat] })));
  await one.assertion({ assignee_ids: [me.seat] });
  await two.assertion({ assignee_ids: [seat] });
  await two.lead.run(await two.passing());

  const { data, account } = (await me.client.rpc('read_my_work')).data;
  expect([data.commitments, data.assessments, data.approvals].map(({ rows }) => titles(rows))).toEqual([
    ['Early', 'Extract'],
    ['Users are trained'],
    ['Finished', 'Early'],
  ]);
  expect(account.work_count).toBe(5);
  expect((await me.read('overview', { target: one.id })).approvals).toEqual({ all: 1, mine: 1 });
});

test('F2: Assessments go by gate and in the checklist’s order, across pages, and name both', async () => {
  const program = await newProgram();
  const { lead } = program;
  const asked = (statement) => ({ statement, assignee_ids: [lead.seat] });
  const later = await program.milestone({ name: 'Hypercare', sort_order: 1 });
  await program.assertion(asked('Rota'), later);
  const users = await program.assertion(asked('Users'));
  const data = await program.assertion({ statement: 'Data' });
  const balances = await program.sub(data, asked('Balances'));
  const sites = times(24, (n) => `Site ${24 - n}`);
  for (const site of sites) await program.sub(users, asked(site));
  await program.assertion(asked('Scope'), await program.milestone({ name: 'Design', gate_date: inDays(2) }));

  const rows = await allRows(lead, 'my_list', { list: 'assessments' });
  expect(rows.map((row) => line(row.gate.name, row.section, row.title))).toEqual([
    'Design | Scope',
    'Go-live | Users',
    ...sites.map((site) => `Go-live | Users | ${site}`),
    'Go-live | Data | Balances',
    'Hypercare | Rota',
  ]);

  // My Work, the gate and "Save and next" all follow a new order.
  const last = await program.assertion(asked('Last'));
  await lead.run({ type: 'milestone.reorder', target: program.gate, assertion_ids: [last, data, users] });
  const inGate = (await allRows(lead, 'my_list', { list: 'assessments' })).slice(1, -1).map(({ id }) => id);
  expect(inGate.slice(0, 3)).toEqual([last, balances, users]);
  expect(awaited(await lead.read('assertion', { target: users })).map(({ focus }) => focus)).toEqual([
    ...inGate.slice(2),
    last,
    balances,
  ]);
  const { assertions } = await lead.read('milestone', { target: program.gate });
  expect(assertions.map(({ id }) => id).filter((id) => id !== data)).toEqual(inGate);
});

test('My Work tells why an answer is back, lists what I raised outside its count, and marks conditions', async () => {
  const program = await newProgram();
  const { lead, gate } = program;
  const me = await program.join();
  const ask = (statement, milestone) => program.assertion({ statement, assignee_ids: [me.seat] }, milestone);
  async function myWork() {
    const [work, { data }] = await Promise.all([me.read('my_work'), me.client.rpc('read_profile')]);
    const lines = (list) => work[list].rows.map((row) => line(row.title, ...chips(row)));
    return [data.account.work_count, ...['commitments', 'assessments', 'raised'].map(lines)];
  }

  const dropped = await program.milestone();
  await ask('Of a deleted gate', dropped);
  await me.run(rating(await ask('Raised on a deleted gate', dropped), 'NotReady'));
  await lead.insist({ type: 'milestone.delete', target: dropped, reason: 'Merged.' });

  await ask('Unanswered');
  const [reworded, mended, objected] = [await ask('Drafted'), await ask('Mended'), await ask('Objected')];
  await Promise.all([
    me.run(rating(reworded)),
    me.run(rating(mended, 'Concerns')),
    me.run(rating(objected, 'NotReady')),
  ]);
  await lead.run(edit('assertion', reworded, { statement: 'Reworded' }));
  const { id: mending } = await lead.run(followUp(mended, me.seat));
  await lead.run(edit('deliverable', mending, { working_status: 'Complete' }));
  const { id: condition } = await lead.run(followUp(objected, me.seat));
  expect(await myWork()).toEqual([
    4,
    ['Reconcile the ledgers | Not started'],
    ['Unanswered', 'Reworded | Ready | Changed since rated', 'Mended | Concerns | Follow-up finished'],
    ['Objected | Not ready'],
  ]);

  const withdrawal = { work: rating(objected), at: 0 };
  const raisedAfter = async (version) =>
    overlaid('my_work', await me.read('my_work'), [{ ...withdrawal, version }]).raised.rows;
  expect(await raisedAfter(null)).toMatchObject([{ answer: { value: 'Ready' }, queued: true }]);
  expect(await raisedAfter(9)).toEqual([]);

  await lead.run({ ...(await program.passing()), condition_ids: [condition] });
  expect(await myWork()).toEqual([1, ['Reconcile the ledgers | Condition of Go-live | Not started'], [], []]);

  await lead.run({ type: 'milestone.reopen', target: gate, reason: 'New facts.', ask_to_confirm: true });
  const [count, , assessments, raised] = await myWork();
  expect([count, assessments.at(-1), raised]).toEqual([5, 'Objected | Not ready | A lead asks you to confirm', []]);
});

test('F7: each row of a program’s lists says whom it waits for, and what its date is', async () => {
  const program = await newProgram();
  const { lead, id: target } = program;
  const [sponsor, leaver] = await Promise.all([program.join('Sponsor'), program.join('Leaver')]);
  const [mine] = await Promise.all([
    program.deliverable({ title: 'A', owner_id: lead.seat, approver_ids: [sponsor.seat], target_date: inDays(-1) }),
    program.deliverable({ title: 'B', owner_id: sponsor.seat, approver_ids: [sponsor.seat, lead.seat] }),
    program.deliverable({ title: 'C', owner_id: leaver.seat, approver_ids: [leaver.seat] }),
    program.decision({ question: 'D', decision_date: inDays(12), approver_ids: [lead.seat] }),
    program.decision({ question: 'E', chosen_option: null, approver_ids: [lead.seat, leaver.seat] }),
    program.decision({ question: 'F', milestone_id: null }),
    program.assertion({ statement: 'G' }),
  ]);
  await program.activity(mine, { name: 'H' });
  await lead.run({ type: 'member.remove', target: leaver.seat });

  async function lines(list) {
    const { rows, people } = await lead.read('worklist', { target, list });
    return rows.map((row) =>
      line(
        row.title,
        waitsInWords(row, list, people, lead.seat),
        dateInWords(row, inDays(0)),
        awaitsVerdictOf(row, lead.seat) && 'marked',
      ),
    );
  }
  expect(await lines('overdue')).toEqual(['A | Waits for you | Due']);
  expect(await lines('approvals')).toEqual([
    'D | Waits for you | Decision date | marked',
    'A | Waits for Sponsor | Due',
    'B | Waits for you and Sponsor | Due | marked',
    'C | Waits for a new approver | Due',
  ]);
  expect(await lines('decisions')).toEqual([
    'D | Waits for you | Decision date | marked',
    'E | Waits for a lead to choose | Go-live, gate date',
    'F | No approval required | No date yet',
  ]);
  expect(await lines('unassigned')).toEqual([
    'H | Needs someone responsible | Activity due',
    'C | Needs an owner and an approver | Due',
    'E | Needs an approver | Go-live, gate date',
    'G | Needs an assignee | Go-live, gate date',
  ]);
});

test('F3: a link gives an invitee the invitation, and tells nobody outside whether its item exists', async () => {
  const [program, person, outsider] = await Promise.all([newProgram(), newPerson(), newPerson()]);
  const invitee = await program.invite(person);
  const links = {
    overview: program.id,
    milestone: program.gate,
    assertion: await program.assertion({ assignee_ids: [invitee.seat] }),
    deliverable: await program.deliverable({ owner_id: invitee.seat }),
    decision: await program.decision({ approver_ids: [invitee.seat] }),
  };
  const invitation = { id: invitee.seat, program_name: 'ERP Rollout', invited_by: 'Program lead', role: 'stakeholder' };
  for (const [{ client }, invitations] of [
    [invitee, [invitation]],
    [outsider, []],
  ]) {
    for (const [name, id] of Object.entries(links)) {
      const [real, madeUp] = await Promise.all(
        [id, randomUUID()].map((target) => client.rpc(`read_${name}`, { target })),
      );
      expect(real).toEqual(madeUp);
      expect([real.data.data, real.data.account.invitations]).toEqual([null, invitations]);
    }
  }
  await invitee.run({ type: 'member.respond', target: invitee.seat, accept: true });
  for (const [name, target] of Object.entries(links))
    expect((await invitee.read(name, { target })).program.id).toBe(program.id);
});

test('comments and history page from newest to oldest, and a save is never split', async () => {
  const program = await newProgram();
  const { lead } = program;
  const target = await program.deliverable();
  for (let n = 1; n <= 24; n++) {
    await program.comment(lead, { deliverable_id: target }, `${n}`);
    await lead.run(edit('deliverable', target, { pct_complete: n, actual_effort_h: n }, n));
  }
  const countdown = times(24, (index) => `${24 - index}`);
  expect((await allRows(lead, 'comments', { target })).map(({ body }) => body)).toEqual(countdown);
  const saves = await allRows(lead, 'history', { target });
  expect(saves.slice(0, -1).map(({ changes }) => changes.map(({ new_value }) => new_value))).toEqual(
    countdown.map((n) => [n, n]),
  );
});
