import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { edit, FIELDS, inDays, newProgram, rating, sql, verdict } from '../support/world';

let program, deliverable, sub, activity, decision;

beforeAll(async () => {
  program = await newProgram();
  deliverable = await program.deliverable({ approver_ids: [program.lead.seat] });
  sub = await program.sub(await program.assertion());
  activity = await program.activity(deliverable);
  decision = await program.decision();
});

const commits = async () =>
  (await sql`select count(*) from command_receipts where program_id = ${program.id}`)[0].count;

test.each([
  ['broken JSON', () => '{"id":', 422, 'not valid JSON'],
  ['an unknown command', () => ({ type: 'program.drop' }), 422, 'not a command'],
  ['a request over 5 MB', () => edit('deliverable', deliverable, { result: 'x'.repeat(5_000_001) }), 413, '5 MB'],
  ['text over its limit', () => edit('deliverable', deliverable, { result: 'x'.repeat(4001) }), 422, 'at most 4,000'],
  ['a NUL', () => edit('deliverable', deliverable, { result: 'a\0' }), 422, 'cannot be saved'],
  ['a column that is no field', () => edit('deliverable', deliverable, { status: 'Approved' }), 422, 'status'],
  ['a verdict as a status', () => edit('deliverable', deliverable, { working_status: 'Approved' }), 422, 'Approved'],
  ['a date over a year back', () => edit('deliverable', deliverable, { target_date: inDays(-366) }), 422, '365 days'],
  ['two decimals', () => edit('deliverable', deliverable, { actual_effort_h: 1.25 }), 422, 'one decimal'],
  ['an end before the start', () => edit('activity', activity, { end_date: inDays(0) }), 422, 'on or after'],
  [
    'a choice that is no option',
    () => edit('decision', decision, { options: ['Classroom'] }),
    422,
    'one of the options',
  ],
  ['a target that is no id', () => rating('1; drop table programs'), 422, 'not an id'],
  ['an objection without words', () => ({ ...rating(sub, 'NotReady'), comment: ' \n' }), 422, 'Comment required'],
  ['a rejection without words', () => ({ ...verdict(deliverable, 'Rejected'), comment: '' }), 422, 'Comment required'],
  ['a third level', () => ({ type: 'assertion.create_sub', target: sub, fields: FIELDS.assertion }), 422, 'of its own'],
])('%s is refused and changes nothing', async (_name, make, status, words) => {
  const before = await commits();
  const given = make();
  const body = typeof given === 'string' ? given : { id: randomUUID(), ...given };
  const { response } = await program.lead.client.functions.invoke('command', { body });
  expect(response.status).toBe(status);
  expect((await response.json()).refusal.message).toContain(words);
  expect(await commits()).toBe(before);
});

test('a token with a wrong signature is no sign-in', async () => {
  const headers = { Authorization: `Bearer ${program.lead.session.access_token.slice(0, -6)}AAAAAA` };
  const { response } = await program.lead.client.functions.invoke('command', {
    headers,
    body: { id: randomUUID(), ...rating(sub) },
  });
  expect(response.status).toBe(401);
});

test.each(['null', '{"a":1}', '007', '<b>$& \\ %s \'"</b> 😀', '2027-01-07 10:00:00+00'])(
  'the text %s stays that text',
  async (text) => {
    const target = await program.decision({ question: text, options: [text, 'NULL,{}'], chosen_option: text });
    await program.comment(program.lead, { decision_id: target }, text);
    const read = await program.lead.read('decision', { target });
    expect([read.decision.question, read.decision.options, read.comments.rows[0].body]).toEqual([
      text,
      [text, 'NULL,{}'],
      text,
    ]);
    const found = await program.lead.read('link_choices', { target: program.id, kind: 'decision', search: text });
    expect(found.rows).toEqual([{ id: target, title: text }]);
  },
);
