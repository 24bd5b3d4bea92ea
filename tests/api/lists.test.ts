import { expect, test } from 'vitest';
import { edit, inDays, newProgram, times, verdict } from '../support/world';

async function allRows(person, name, args) {
  const rows = [];
  for (let after; after !== null;) {
    const page = await person.read(name, { ...args, after });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}

const titles = (rows) => rows.map(({ title }) => title);

test('the list reaches the last of 5,000 deliverables, each once', async () => {
  const program = await newProgram();
  await program.manyDeliverables(5000, program.lead.seat);
  for (const [name, args] of [
    ['deliverables', { target: program.id }],
    ['my_list', { list: 'commitments' }],
  ]) {
    const rows = await allRows(program.lead, name, args);
    expect([rows.length, new Set(titles(rows)).size, rows.at(-1).title]).toEqual([5000, 5000, 'Task 5000']);
  }
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('filters and figures count days in %s', async (time_zone) => {
  const program = await newProgram({ time_zone });
  const { lead, id: target } = program;
  const due = (days, more) =>
    program.deliverable({ title: `Due ${days}`, target_date: inDays(days, time_zone), ...more });
  const late = await due(-1, { owner_id: lead.seat });
  for (const days of [0, 14, 15]) await due(days);
  await lead.run(edit('deliverable', await due(-2, { title: '100% done' }), { working_status: 'Complete' }));
  await program.activity(late, { start_date: inDays(-9), end_date: inDays(-3, time_zone) });

  const found = async (filters) => titles(await allRows(lead, 'deliverables', { target, filters }));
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
});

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
