// Text as people type it: compared, searched and sorted by the database as the app does it.
import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { isBlank } from '@domain/input/characters';
import { folded, inWordOrder } from '@domain/words';
import { allRows, titles } from '../support/paging';
import { edit, FIELDS, inDays, newPerson, newProgram, rating, rounds, sql, times, verdict } from '../support/world';

let program, lead, target;

beforeAll(async () => {
  program = await newProgram();
  ({ lead, id: target } = program);
});

const between = (first, last) => times(last - first + 1, (n) => String.fromCodePoint(first + n));

describe('the database and the app agree', () => {
  const LETTERS = [
    ...between(0x20, 0x7e),
    // Latin (less the obsolete ĸ), Vietnamese, Greek, Cyrillic, Hebrew, Arabic, kana, and full- and half-width forms
    ...[
      [0xc0, 0x137],
      [0x139, 0x17f],
      [0x1ea0, 0x1ef9],
      [0x386, 0x3ce],
      [0x400, 0x45f],
      [0x5d0, 0x5ea],
      [0x621, 0x64a],
      [0x3041, 0x30fa],
      [0xff21, 0xff9d],
    ]
      .flatMap(([first, last]) => between(first, last))
      .filter((sign) => /\p{L}/u.test(sign)),
    ...'東京😀',
    'ｶﾞ',
  ];
  // Versions of ICU differ on where these sort.
  const TYPOGRAPHY = '‘’“”„«»–—…\u00a0\u200b\u3000\n';
  const texts = (signs) => fc.sample(fc.string({ unit: fc.constantFrom(...signs) }), 1000);

  test('G2: on what a text is without case, accents and typography', async () => {
    const all = [...LETTERS, ...texts([...LETTERS, ...TYPOGRAPHY]).flatMap((text) => [text, text.normalize('NFD')])];
    const rows = await sql`select text, private.folded(text) from jsonb_array_elements_text(${sql.json(all)}) text`;
    expect(rows).toHaveLength(all.length);
    expect(rows.filter((row) => row.folded !== folded(row.text))).toEqual([]);
  });

  test('G3: on the order of texts', async () => {
    const all = [...texts(LETTERS), ...texts('aAéB 01239.-')];
    const rows =
      await sql`select text from jsonb_array_elements_text(${sql.json(all)}) text order by text collate private.words`;
    const sorted = rows.map(({ text }) => text);
    expect(sorted).toHaveLength(all.length);
    expect(sorted).toEqual([...sorted].sort(inWordOrder));
  });

  test('G7: on which characters are blank', async () => {
    const rows = await sql`
      select chr(n) from (select generate_series(32, 131071) union all select generate_series(917504, 921700)) points (n)
      where n not between 127 and 159 and n not between 55296 and 57343 and private.is_blank(chr(n)) order by n`;
    expect(rows.map(({ chr }) => chr)).toEqual([...between(32, 131071), ...between(917504, 921700)].filter(isBlank));
  });
});

test('G2: each search finds its one hit in the list and in both pickers, also after a renaming', async () => {
  for (const title of ['Démo', 'Owner’s guide'])
    await Promise.all([program.deliverable({ title }), program.decision({ question: title })]);
  await lead.run(edit('deliverable', await program.deliverable(), { title: 'Zoë Müller' }));
  await lead.run(edit('decision', await program.decision(), { question: 'Zoë Müller' }));

  for (const [search, ...hits] of [
    ['demo', 'Démo'],
    ['muller', 'Zoë Müller'],
    ["owner's", 'Owner’s guide'],
    ['Müller Zoë', 'Zoë Müller'],
    ['％'],
    ['\\'],
  ]) {
    const found = await Promise.all([
      allRows(lead, 'deliverables', { target, filters: { q: search } }),
      allRows(lead, 'link_choices', { target, kind: 'deliverable', search }),
      allRows(lead, 'link_choices', { target, kind: 'decision', search }),
    ]);
    expect(found.map(titles), search).toEqual([hits, hits, hits]);
  }
});

test('G3: every list has Step 1, 2, 3, 4 and 10 in that order', async () => {
  const STEPS = ['Step 1', 'Step 2', 'Step 3', 'Step 4', 'Step 10'];
  const steps = await newProgram({ name: 'Step 11' });
  const { lead: me, id } = steps;
  const [deliverables, date] = [[], inDays(-1)];
  for (const title of [3, 10, 1, 4, 2].map((n) => `Step ${n}`)) {
    deliverables.push(
      await steps.deliverable({ title, target_date: date, owner_id: me.seat, approver_ids: [me.seat] }),
    );
    await Promise.all([
      steps.activity(deliverables[0], { name: title }),
      steps.decision({ question: title }),
      steps.invite({ email: `${title.replace(' ', '')}@test.example` }),
      me.run({ type: 'program.create', fields: { ...FIELDS.program, name: title } }),
    ]);
  }
  const assertion = await steps.assertion({ linked_deliverable_ids: deliverables, assignee_ids: [me.seat] });

  for (const [name, args] of [
    ['deliverables', { target: id }],
    ...['commitments', 'approvals'].map((list) => ['my_list', { list }]),
    ...['overdue', 'approvals', 'decisions', 'unassigned'].map((list) => ['worklist', { target: id, list }]),
    ...['deliverable', 'decision'].map((kind) => ['link_choices', { target: id, kind }]),
  ]) {
    expect(titles(await allRows(me, name, args)), JSON.stringify([name, args])).toEqual(STEPS);
  }
  const names = (rows) => rows.map(({ name }) => name);
  expect(titles((await me.read('assertion', { target: assertion })).deliverables)).toEqual(STEPS);
  expect(names((await me.read('deliverable', { target: deliverables[0] })).activities)).toEqual(STEPS);
  expect(names((await me.read('programs')).programs)).toEqual([...STEPS, 'Step 11']);
  expect(
    names((await me.read('members', { target: id })).members)
      .join()
      .match(/\d+/g),
  ).toEqual(['1', '2', '3', '4', '10']);
});

const rename = ({ client, session }, display_name) =>
  client.from('profiles').update({ display_name }).eq('user_id', session.user.id);

describe('G1: namesakes', () => {
  let one, two;
  const apart = (name = 'Sam Example') => [`Sam Example (${one.email})`, `${name} (${two.email})`];
  const named = ({ people }) => [one, two].map(({ seat }) => people[seat].name);
  const offered = async () => named(await lead.read('choices', { target }));

  beforeAll(async () => {
    [one, two] = await Promise.all([program.join('Sam Example'), program.join('Sam Example')]);
  });

  test('are told apart by address in pickers, verdicts, history and records', async () => {
    const seats = [one.seat, two.seat];
    const [assertion, item] = await Promise.all([
      program.assertion({ assignee_ids: seats }),
      program.deliverable({ approver_ids: seats }),
    ]);
    for (const sam of [one, two]) await Promise.all([sam.run(rating(assertion)), sam.run(verdict(item))]);
    await lead.run(await program.passing());
    const [record] = (await lead.read('milestone', { target: program.gate })).records;
    const [answer] = (await lead.read('gate_record', { target: record.id })).answers;
    const detail = await lead.read('deliverable', { target: item });

    expect([await offered(), named(detail), named(detail.history)]).toEqual([apart(), apart(), apart()]);
    expect(answer.seats.map(({ person }) => person.name).sort()).toEqual(apart().sort());
  });

  test('lose the address with the likeness, and nobody can take another’s name', async () => {
    await rename(two, 'Kim');
    expect(await offered()).toEqual(['Sam Example', 'Kim']);
    await rename(two, 'sam  Exämple\u200b');
    expect(await offered()).toEqual(apart('sam  Exämple\u200b'));
    await rename(two, apart()[0]);
    expect(await offered()).toEqual(['Sam Example', `${apart()[0]} (${two.email})`]);
  });

  test('are told apart when both take the name at the same moment', async () => {
    for (let round = 0; round < rounds(10); round++) {
      await Promise.all([rename(one, 'Ann'), rename(two, 'Kim')]);
      expect(await offered()).toEqual(['Ann', 'Kim']);
      await Promise.all([one, two].map((sam) => rename(sam, 'Sam Example')));
      expect(await offered()).toEqual(apart());
    }
  });

  test('are nothing that an invitee learns of, and a deleted account takes its address along', async () => {
    const invitee = await newPerson();
    await lead.run({ type: 'member.set_role', target: one.seat, role: 'lead' });
    await one.run({ type: 'member.invite', target, fields: { email: invitee.email, role: 'stakeholder' } });
    expect((await invitee.read('programs')).invitations).toMatchObject([{ invited_by: 'Sam Example' }]);

    await sql`delete from auth.users where id = ${two.session.user.id}`;
    expect(await offered()).toEqual([apart()[0], 'Sam Example (deleted account)']);
  });
});

test('G7: the tables refuse a name or a comment of zero-width characters', async () => {
  const parent = { deliverable_id: await program.deliverable() };
  const newcomer = await newPerson();
  await sql`delete from profiles where user_id = ${newcomer.session.user.id}`;
  for (const blank of ['\u200b\u200d', '\u3164 \ufeff', '\u00a0\u2800']) {
    expect((await rename(lead, blank)).error.code).toBe('23514');
    expect((await newcomer.client.from('profiles').insert({ display_name: blank })).error.code).toBe('23514');
    await expect(program.comment(lead, parent, blank)).rejects.toThrow('23514');
  }
  await program.comment(lead, parent, '👩\u200d💻');
  expect((await rename(lead, '👩\u200d💻')).error).toBeNull();
});
