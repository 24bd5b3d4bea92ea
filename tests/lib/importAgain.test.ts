import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { STATES } from '@/constants/states';
import { FIELDS, inDays } from '@/dev/fields';
import { prepareImport } from '@/dev/importing';
import { fieldsOf, labelOf, SHEET_NAMES } from '@/lib/import/columns';
import { copyOf } from '@/lib/import/copy';
import { limitProblem } from '@/lib/import/intent';
import { openFile } from '@/lib/import/open';
import { rounds } from '../support/rounds';
import { workbook } from '../support/workbook';

const member = (name, status = 'active') => ({
  id: name,
  name,
  display_name: name,
  email: `${name}@test.example`,
  status,
});
const EMPTY = {
  program: { id: 'program', me: { id: 'al' } },
  members: [member('al'), member('bo'), member('cy', 'removed')],
  milestones: [{ id: 'gate', name: 'Build' }],
  assertions: [],
  deliverables: [],
};
const ASSERTION = { parent_assertion_id: null, reference: '', guidance: '', assignee_ids: [], ratings: 0, by_hand: [] };
const DELIVERABLE = {
  ...FIELDS.deliverable,
  ...{
    reference: '',
    section: '',
    baseline_date: inDays(10),
    actual_effort_h: 0,
    result: '',
    approvals: [],
    by_hand: [],
  },
  ...{ status: 'InProgress', working_status: 'InProgress', pct_complete: 40 },
};

const withIds = (usual, items) => items.map((item, index) => ({ ...usual, id: `id${index}`, ...item }));
const gate = (...items) => ({ ...EMPTY, gate: { id: 'gate' }, assertions: withIds(ASSERTION, items) });
const plan = (...items) => ({ ...EMPTY, deliverables: withIds(DELIVERABLE, items) });

/** In a paste, | stands for a tab. */
const preview = (stored, paste, picks) => prepareImport(stored, paste.replaceAll('|', '\t'), picks);
const sent = async (...args) =>
  (await preview(...args)).intent.rows.map(({ item, parent, values }) => ({ item, parent, ...values }));

test('a reference under another title waits for Reworded or New, and stays unique', async () => {
  const stored = gate({ reference: 'A1', statement: 'Training is scheduled', ratings: 1 });
  const paste = 'Ref|Statement\na1|Training is complete';
  expect((await preview(stored, paste)).lines).toMatchObject([
    { state: 'problem', notes: ['1 rating will be marked “changed since rated”.'] },
  ]);
  const values = { reference: 'a1', statement: 'Training is complete' };
  expect(await sent(stored, paste, { identities: { 2: 'reworded' } })).toEqual([{ item: 'id0', ...values }]);
  expect(await sent(stored, paste, { identities: { 2: 'new' } })).toEqual([values, { item: 'id0', reference: '' }]);
});

test('a renumbered sheet moves references, and rewords nothing', async () => {
  const stored = gate({ reference: '1', statement: 'One' }, { reference: '2', statement: 'Two' });
  expect(await sent(stored, 'Ref|Statement\n1|Inserted\n2|One\n3|Two')).toEqual([
    { reference: '1', statement: 'Inserted' },
    { item: 'id0', reference: '2' },
    { item: 'id1', reference: '3' },
  ]);
});

test('a renamed section is known by its rows’ references, and no empty section is made', async () => {
  const stored = gate({ statement: 'People' }, { reference: 'A1', statement: 'Trained', parent_assertion_id: 'id0' });
  const paste = 'Ref|Section|Statement\nA1|Staff|Trained';
  expect(await sent(stored, `${paste}\nA2||Paid`, { identities: { '2:section': 'reworded' } })).toEqual([
    { item: 'id0', statement: 'Staff' },
    { parent: 'id0', reference: 'A2', statement: 'Paid' },
  ]);
  expect(await sent(stored, paste, { identities: { '2:section': 'new' } })).toEqual([]);
});

test('a blank cell changes nothing, no seat is dropped, and items missing from the file stay', async () => {
  const stored = gate({ statement: 'One', guidance: 'Ask HR', assignee_ids: ['al'] }, { statement: 'Two' });
  const { lines, missing } = await preview(stored, 'Statement|Guidance|Assignees\nOne||bo');
  expect([lines[0].changes, missing]).toEqual([{ assignee_ids: ['al', 'bo'] }, 1]);
});

test('a repeat that is left out shifts no other, whether or not it was imported before', async () => {
  const [paste, picks] = ['Statement|Guidance\nSame|First\nSame|Changed', { roles: { 2: 'leftOut' } }];
  const [first, second] = ['First', 'Second'].map((guidance) => ({ statement: 'Same', guidance }));
  expect(await sent(gate(first, second), paste, picks)).toEqual([{ item: 'id1', guidance: 'Changed' }]);
  expect(await sent(gate(second), paste, picks)).toEqual([{ item: 'id0', guidance: 'Changed' }]);
});

test('Complete in the file does not override a percentage that was set by hand', async () => {
  const [stored, paste] = [plan({ title: 'Load', by_hand: ['pct_complete'] }), 'Title|Status|Result\nLoad|Done|Loaded'];
  expect(await sent(stored, paste)).toEqual([{ item: 'id0', result: 'Loaded' }]);
  expect(await sent(stored, paste, { takesFile: { 2: true } })).toMatchObject([{ working_status: 'Complete' }]);
});

test('each unknown word is settled once, and nobody is invited unasked', async () => {
  const paste = `Phase|Title|Owner|Status|Due\nBuild|One|new@test.example|Amber|${inDays(1)}\n|Two|NEW@test.example|amber|${inDays(1)}`;
  const { terms, intent } = await preview(plan(), paste);
  expect(terms.map(({ id, meaning, rows }) => [id, meaning, rows])).toEqual([
    ['status amber', '', 2],
    ['person new@test.example', '', 2],
    ['section build', 'gate', 2],
  ]);
  expect(intent.invite).toEqual([]);
  const meanings = { 'status amber': 'AtRisk', 'person new@test.example': 'new@test.example' };
  const values = { working_status: 'AtRisk', owner_id: 'new@test.example', milestone_id: 'gate', section: 'Build' };
  expect((await preview(plan(), paste, { meanings })).intent).toMatchObject({
    invite: ['new@test.example'],
    rows: [{ values }, { values }],
  });
});

test('the preview says when a gate would be too large', async () => {
  const stored = gate(...Array.from({ length: 1999 }, (_, index) => ({ statement: `Check ${index}` })));
  expect(limitProblem((await preview(stored, 'One\nTwo')).intent, stored)).toContain('would make 2,001');
});

const words = fc.constantFrom('Total', 'Build', 'build', '=1+1', '1.1 Load', 'Two\r\nlines', 'n/a');
const wordsOrNone = fc.oneof(words, fc.constant(''));
const numbered = (items) =>
  items.map(({ hasReference, ...item }, index) => ({ ...item, reference: hasReference ? `1.${index}` : '' }));

async function expectNoChange(stored, name, rows) {
  const { value } = await openFile('export.xlsx', await workbook({ [name]: rows }));
  const { lines } = await prepareImport(stored, value);
  expect(lines.flatMap(({ state }) => state ?? [])).toEqual(rows.slice(1).map(() => 'unchanged'));
}

test('an exported checklist changes nothing', async () => {
  const assertion = fc.record({
    statement: words,
    guidance: wordsOrNone,
    assignee_ids: fc.subarray(['al', 'bo', 'cy']),
    hasReference: fc.boolean(),
    isTop: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(assertion, { minLength: 1 }), async (items) => {
      const topOf = (index) =>
        Math.max(
          0,
          items.slice(0, index + 1).findLastIndex(({ isTop }) => isTop),
        );
      const stored = gate(
        ...numbered(items).map((item, index) => ({
          ...item,
          parent_assertion_id: topOf(index) === index ? null : `id${topOf(index)}`,
        })),
      );
      const { name, rows } = copyOf(stored, stored).sheet;
      await expectNoChange(
        stored,
        name,
        rows.map(({ cells }) => cells),
      );
    }),
    { numRuns: rounds(100) },
  );
});

test('an exported plan changes nothing, however it was filtered and sorted', async () => {
  const deliverable = fc.record({
    title: fc.constantFrom('Total', 'Load', 'load'),
    section: fc.constantFrom('', 'Build', 'build'),
    description: wordsOrNone,
    owner_id: fc.constantFrom(null, 'al', 'cy'),
    target_date: fc.constantFrom('2020-02-03', inDays(3)),
    status: fc.constantFrom('InProgress', 'Rejected'),
    hasReference: fc.boolean(),
  });
  const exported = fc
    .array(deliverable, { minLength: 1 })
    .map((items) => plan(...numbered(items)))
    .chain((stored) => fc.tuple(fc.constant(stored), fc.shuffledSubarray(stored.deliverables, { minLength: 1 })));
  await fc.assert(
    fc.asyncProperty(exported, async ([stored, listed]) => {
      const fields = fieldsOf('plan');
      const rows = listed
        .map((item) => ({
          ...item,
          owner: item.owner_id,
          status: STATES[item.working_status].label,
          pct_complete: '40%',
        }))
        .map((item) => fields.map((field) => item[field] ?? ''));
      await expectNoChange(stored, SHEET_NAMES.plan, [fields.map((field) => labelOf('plan', field)), ...rows]);
    }),
    { numRuns: rounds(100) },
  );
});
