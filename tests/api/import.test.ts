import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { prepareImport } from '@/dev/importing';
import { happeningsIn } from '@/lib/history';
import { copyOf } from '@/lib/import/copy';
import { openFile } from '@/lib/import/open';
import { deliverablesTable } from '@/lib/output/excel/deliverablesTable';
import { gateTables } from '@/lib/output/excel/gateTables';
import { workbookOf } from '@/lib/output/excel/workbook';
import { edit, FIELDS, inDays, newEmail, newProgram, rating, sql, verdict } from '../support/world';

let program, lead, colleague, owner;

beforeAll(async () => {
  program = await newProgram();
  lead = program.lead;
  [colleague, owner] = await Promise.all([program.join('Second lead', 'lead'), program.join('Data lead')]);
});

const stored = (target) => lead.read('import', { target, kind: target === program.id ? 'plan' : 'checklist' });
/** In a paste, | stands for a tab. */
const preview = async (target, source, picks) =>
  prepareImport(await stored(target), source.replaceAll?.('|', '\t') ?? source, picks);
const save = async (...args) => lead.run((await preview(...args)).intent);
const states = async (...args) => (await preview(...args)).lines.map(({ state }) => state);
const deliverable = async (title) => (await stored(program.id)).deliverables.find((each) => each.title === title);

async function outline(gate) {
  const { assertions } = await lead.read('milestone', { target: gate });
  return assertions.map(({ parent_assertion_id, statement }) => `${parent_assertion_id ? '- ' : ''}${statement}`);
}

const CHECKLIST = `Section|Statement|Guidance|Assignees
People|Sign-off is given|Ask HR|Data lead
|=1+1||
Data|Sign-off is given|<script>|Data lead; Second lead`;
const OUTLINE = ['People', '- Sign-off is given', '- =1+1', 'Data', '- Sign-off is given'];

test('a checklist is imported in order, says so in its history, and changes nothing the second time', async () => {
  const gate = await program.milestone();
  await save(gate, CHECKLIST);
  expect(await outline(gate)).toEqual(OUTLINE);
  const { milestone, history } = await lead.read('milestone', { target: gate });
  expect(milestone.breakdown.Unrated).toBe(3);
  expect(happeningsIn(history.rows[0], history.people)[0].headline).toBe('Program lead imported an assertion');
  expect(await states(gate, CHECKLIST)).toEqual(OUTLINE.map(() => 'unchanged'));
});

test('an import that is sent again, or by two leads at once, is saved once', async () => {
  const [gate, other] = [await program.milestone(), await program.milestone()];
  const [{ intent }, id] = [await preview(gate, CHECKLIST), randomUUID()];
  await Promise.all([lead.run(intent, id), lead.run(intent, id)]);
  await lead.run(intent, id);
  expect((await lead.attempt(intent)).refusal.kind).toBe('conflict');
  expect(await outline(gate)).toEqual(OUTLINE);

  const replies = await Promise.all([lead, colleague].map((who) => who.attempt({ ...intent, target: other })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await outline(other)).toEqual(OUTLINE);
});

test('rows at fault are all named, and nothing is saved or invited', async () => {
  const [gate, email] = [await program.milestone(), newEmail()];
  const picks = { meanings: { [`person ${email}`]: email } };
  const { intent } = await preview(gate, `Statement|Assignees\nSound|${email}`, picks);
  const faulty = [
    { key: 'long', values: { statement: 'x'.repeat(501) } },
    { key: 'stranger', values: { statement: 'Fine', assignee_ids: [randomUUID()] } },
    { key: 'rated', values: { statement: 'Fine', value: 'Ready' } },
    { key: 'elsewhere', item: await program.assertion(), values: { statement: 'Fine' } },
  ];
  const { refusal } = await lead.attempt({ ...intent, rows: [...intent.rows, ...faulty] });
  expect(refusal.rows.map(({ key }) => key)).toEqual(faulty.map(({ key }) => key));
  expect(await stored(gate)).toMatchObject({ assertions: [], members: { length: 3 } });

  await lead.run(intent);
  const { assertions, members } = await stored(gate);
  expect(members.find(({ id }) => id === assertions[0].assignee_ids[0])).toMatchObject({ email, status: 'invited' });
});

test('an owner’s update stops an import that was previewed before it, and no stale sheet undoes it', async () => {
  const sheet = (hours) => `Ref|Title|Owner|Due|Planned hours\nA-1|Load|Data lead|${inDays(5)}|${hours}`;
  await save(program.id, sheet(8));
  const { intent } = await preview(program.id, sheet(9));
  await owner.run(edit('deliverable', (await deliverable('Load')).id, { target_date: inDays(9) }));
  expect((await lead.attempt(intent)).refusal.kind).toBe('conflict');
  expect(await deliverable('Load')).toMatchObject({ planned_effort_h: 8, by_hand: ['target_date'] });

  await save(program.id, sheet(9));
  expect(await deliverable('Load')).toMatchObject({ reference: 'A-1', planned_effort_h: 9, target_date: inDays(9) });
  await save(program.id, sheet(9), { takesFile: { 2: true } });
  expect(await deliverable('Load')).toMatchObject({ target_date: inDays(5), by_hand: [] });
});

test('an import resets only the verdicts that its preview showed, and drops no approver', async () => {
  await save(program.id, `Title|Approvers|Due\nCutover|Data lead|${inDays(5)}`);
  const later = `Title|Approvers|Due\nCutover|Second lead|${inDays(6)}`;
  const { intent } = await preview(program.id, later);
  await owner.run(verdict((await deliverable('Cutover')).id));
  expect((await lead.attempt(intent)).refusal.consequences.taken).toMatchObject([{ author: 'Data lead' }]);

  await save(program.id, 'Ref|Title\nC-1|Cutover');
  expect(await deliverable('Cutover')).toMatchObject({ reference: 'C-1', status: 'Approved' });
  expect((await preview(program.id, later)).lines[0].taken).toMatchObject([{ value: 'Approved', fate: 'reset' }]);
  await save(program.id, later);
  expect((await deliverable('Cutover')).approvals).toMatchObject([{ verdict: 'Pending' }, { verdict: 'Pending' }]);
});

test('the repeats of a title are told apart by the order in which they were imported', async () => {
  const sheet = (shift) =>
    `Title|Due|Planned hours\n${[5, 1, 4, 2, 3].map((n) => `Drill|${inDays(n + shift)}|${n}`).join('\n')}`;
  await save(program.id, sheet(0));
  const { lines } = await preview(program.id, sheet(1));
  expect(lines.map(({ changes }) => Object.keys(changes).join())).toEqual(Array(5).fill('target_date'));
});

test('importing an export changes nothing, and asks nothing', async () => {
  const gate = await program.milestone({ name: 'Exported' });
  await save(gate, CHECKLIST);
  await program.assertion({ statement: 'People', guidance: 'Two\nlines', assignee_ids: [lead.seat] }, gate);
  const twin = { title: '=1+1', milestone_id: gate, owner_id: owner.seat, approver_ids: [owner.seat] };
  await owner.run(verdict(await program.deliverable(twin), 'Rejected'));
  await owner.run(verdict(await program.deliverable({ ...twin, target_date: inDays(2) })));

  const exports = [
    [gate, gateTables(await lead.read('gate_export', { target: gate }))],
    [program.id, [deliverablesTable(await lead.read('deliverables_export', { target: program.id, filters: {} }))]],
  ];
  for (const [target, tables] of exports) {
    const { value: sheets } = await openFile('export.xlsx', new Uint8Array(await workbookOf(tables)));
    const { lines, terms, missing } = await preview(target, sheets);
    expect({ terms, missing }).toEqual({ terms: [], missing: 0 });
    expect(lines.map(({ state, contested }) => [state, contested])).toEqual(lines.map(() => ['unchanged', {}]));
  }
});

test('a copied gate has the wording, the order and the assignees who are members here, and no ratings', async () => {
  const wave = await newProgram({ name: 'Wave two' }, lead);
  const [there] = await Promise.all([wave.join(owner), wave.join('Second lead')]);
  const gate = await program.milestone();
  await save(gate, CHECKLIST);
  await program.assertion({ statement: 'People' }, gate);
  await owner.run(rating((await stored(gate)).assertions[1].id));

  const target = await stored(wave.gate);
  expect(target.sources).toContainEqual({ id: gate, name: 'Go-live', program_name: 'ERP Rollout', size: 6 });
  expect((await owner.read('import', { target: wave.gate, kind: 'checklist' })).sources).toEqual([]);
  const { sheet, strangers } = copyOf(await stored(gate), target);
  expect(strangers).toEqual(['Second lead']);
  await save(wave.gate, [sheet]);
  expect(await outline(wave.gate)).toEqual([...OUTLINE, 'People']);
  const seat = { membership_id: there.seat, value: null };
  expect((await lead.read('milestone', { target: wave.gate })).seats).toMatchObject([seat, seat]);
  expect((await preview(wave.gate, [sheet])).intent.rows).toEqual([]);
});

test('no command takes a gate past 2,000 assertions or 25,000 seats, and one that is past them can be worked on', async () => {
  const full = await newProgram({}, lead);
  const first = await full.assertion({ assignee_ids: [full.lead.seat] });
  await sql`
    insert into assertions (id, program_id, milestone_id, statement)
    select gen_random_uuid(), ${full.id}, ${full.gate}, 'Check ' || n from generate_series(1, 1998) n`;
  const refusalOf = async (intent) => (await lead.attempt(intent)).refusal?.message;
  expect(await refusalOf((await preview(full.gate, 'One\nTwo')).intent)).toContain('2,000 assertions');
  const adding = { type: 'assertion.create', target: full.gate, fields: FIELDS.assertion };
  const refusals = await Promise.all([adding, adding].map(refusalOf));
  expect(refusals.sort()).toEqual([expect.stringContaining('2,000 assertions'), undefined]);

  const guests = await Promise.all(Array.from({ length: 13 }, () => full.invite({ email: newEmail() })));
  await sql`
    insert into assessments (program_id, milestone_id, assertion_id, membership_id)
    select a.program_id, a.milestone_id, a.id, m.id from assertions a join memberships m using (program_id)
    where a.milestone_id = ${full.gate} and a.id <> ${first} and m.status = 'invited'`;
  const assigning = (assignee_ids) => refusalOf(edit('assertion', first, { assignee_ids }));
  expect(await assigning([full.lead.seat, guests[0].seat])).toContain('25,000 seats');
  expect(await assigning([guests[0].seat])).toBeUndefined();
});
