import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertionFields, briefFields } from '@domain/fields';
import { fieldsOf, labelOf } from '@/lib/import/columns';
import { settleDates } from '@/lib/import/dates';
import { proposeLayout } from '@/lib/import/layout';
import { openFile, openPaste } from '@/lib/import/open';
import { readRows } from '@/lib/import/rows';
import { workbook } from '../support/workbook';

/** Reads a paste, in which | stands for a tab, or a workbook's sheets. */
async function read(kind, source, choices) {
  const { value: sheets } =
    typeof source === 'string'
      ? await openPaste(source.replaceAll('|', '\t'))
      : await openFile('a.xlsx', await workbook(source));
  const layout = proposeLayout(kind, sheets);
  const { value, problem } = readRows(kind, sheets, layout, choices);
  return { layout, problem, ...value };
}

const items = ({ rows }) => rows.filter(({ role }) => role === 'item');
const paths = (reading) =>
  items(reading).map(({ values }) => [values.section, values.title].filter(Boolean).join(' > '));
const headingsOf = (kind) => fieldsOf(kind).map((field) => labelOf(kind, field));

test.each([
  ['Owner, status, and date are set\nStaff are trained', ['Owner, status, and date are set', 'Staff are trained']],
  [
    'Notify owners\n3 pilots are trained\n1.5 million rows',
    ['Notify owners', '3 pilots are trained', '1.5 million rows'],
  ],
  ['- One\n* Two\n1. Three\n•\tFour\n- [x] Five', ['One', 'Two', 'Three', 'Four', 'Five']],
  ['Statement\n 9. One\n10. Two', ['One', 'Two']],
  ['People\n- One\n\nData\n- Two', ['People > One', 'Data > Two']],
  ['1 People\n1.1 One\n1.2 Two\n2 Three', ['People > One', 'People > Two', 'Three']],
  ['1. People\na) One\n2. Data\na) Two', ['People > One', 'Data > Two']],
  ['People:\nOne\nTwo', ['People > One', 'People > Two']],
  ['## People\nOne\n## Data\n- Two', ['People > One', 'Data > Two']],
  ['People\n|One\n||Two\nThree', ['People > One', 'People > Two', 'Three']],
  [
    'Wave 2\n\nArea|Check\nData|One\n|Two\nPeople|One\ndata|Three\n|Total',
    ['Data > One', 'Data > Two', 'People > One', 'Data > Three'],
  ],
  ['Phase|Task\n0|Data\n|   One', ['Data > One']],
  ['Phase|Task\n0|Data\n| One', ['0 > Data', '0 > One']],
  ['Item|Description\n1.0|Data\n1.1|One\n10|Two', ['Data > One', 'Two']],
  [
    'Design phase|The ledger is mapped|Product owner\nDesign phase|The roles are agreed|Product owner',
    ['Design phase > The ledger is mapped', 'Design phase > The roles are agreed'],
  ],
])('the checklist in %j', async (text, expected) => {
  expect(paths(await read('checklist', text))).toEqual(expected);
});

test('a plan has headings at any depth, and the lead has the last word on each row', async () => {
  const source = {
    Notes: [['Read me']],
    Plan: [['Task'], ['Build'], ['  Servers'], [{ value: 'Design', indent: 2, align: 'left' }], ['  Test'], ['Total']],
  };
  expect(paths(await read('plan', source))).toEqual(['Servers > Design', 'Build > Test']);
  expect(paths(await read('plan', source, { roles: { 3: 'item', 5: 'leftOut', 6: 'item' } }))).toEqual([
    'Build > Servers',
    'Build > Design',
    'Total',
  ]);
  expect(paths(await read('checklist', source, { roles: { 2: 'leftOut' } }))).toEqual(['Servers > Design', 'Test']);
});

test.each([
  [
    'checklist',
    'Gate|Go-live\n\nCategory|Criterion|Question|Owner\nA|B|C|D',
    3,
    { section: 0, title: 1, description: 2, assignees: 3 },
  ],
  [
    'plan',
    'ID|Task Name|Start|Actual Finish|Finish|Effort (days)\n1|One',
    1,
    { reference: 0, title: 1, target_date: 4 },
  ],
  ['plan', 'Aufgabe|Termin\nSchulung|25.2.2027\nAbnahme|26.2.2027', 1, { title: 0, target_date: 1 }],
  [
    'plan',
    'T-1|Train staff|al@test.example|1 Feb 2027|9 Feb 2027|Done',
    null,
    { reference: 0, title: 1, owner: 2, target_date: 4, status: 5 },
  ],
])('the layout of the %s %j', async (kind, text, headingRow, columns) => {
  expect((await read(kind, text)).layout).toEqual({ sheet: 0, headingRow, columns });
});

const column = (field, cells, choices) =>
  read('plan', { Plan: [['Title', labelOf('plan', field)], ...cells.map((cell) => ['Work', cell])] }, choices);

test.each([
  ['target_date', ['05/10/2027', '2/16/2027 8:00:00 AM', 'Mon 3/1/27'], ['2027-05-10', '2027-02-16', '2027-03-01']],
  ['target_date', ['05/10/2027', '16.2.27', '14/Mar/27 12:00 AM'], ['2027-10-05', '2027-02-16', '2027-03-14']],
  [
    'target_date',
    [46423, new Date('2027-02-05T23:00Z'), 'TBD', null],
    ['2027-02-05', '2027-02-05', undefined, undefined],
  ],
  ['planned_effort_h', ['1.200', '1,5 h', 2.25, '0', null], [1200, 1.5, 2.3, 0, undefined]],
  ['planned_effort_h', ['1.200', '1,200.5'], [1.2, 1200.5]],
  ['pct_complete', [1, 0.07, '1%'], [100, 7, 1]],
  ['pct_complete', [1, '40'], [1, 40]],
])('%s reads %j with no question', async (field, cells, expected) => {
  const { rows, questions } = await column(field, cells);
  expect(rows.map(({ values }) => values[field])).toEqual(expected);
  expect([...questions, ...rows.flatMap(({ problems }) => problems)]).toEqual([]);
});

test.each([
  ['target_date', ['1/2/2027', '3/4/2027'], 'monthFirst', ['2027-01-02', '2027-03-04']],
  ['target_date', ['25/2/2027', '2/26/2027'], 'dayFirst', ['2027-02-25', undefined]],
  ['planned_effort_h', ['1,200', '8'], 'decimalPoint', [1200, 8]],
  ['pct_complete', [1, 0], 'outOf1', [100, 0]],
])('%s asks once about %j', async (field, cells, answer, expected) => {
  const open = await column(field, cells);
  expect(open.questions).toMatchObject([{ answer: null }]);
  expect(open.rows[0]).toMatchObject({ values: { title: 'Work' }, problems: [{ fix: 'answers' }] });
  const { rows } = await column(field, cells, { answers: { [open.questions[0].id]: answer } });
  expect(rows.map(({ values }) => values[field])).toEqual(expected);
  expect(rows.map(({ problems }) => problems.length > 0)).toEqual(expected.map((value) => value === undefined));
});

test('a fault is on its row, by the number in the sheet', async () => {
  const { rows } = await read(
    'plan',
    'Ref,Title,Due,Hours,Progress\na,One,,,\n\nA,Two,,,\nb,,5 Feb 2027,,\nc,Four,30 Feb 2027,-1,120%\nd,Five,,3 days,\ne,Six,,,,x',
  );
  expect(rows.map(({ number, problems }) => [number, ...problems.map(({ field }) => field)])).toEqual([
    [2],
    [4, 'reference'],
    [5, 'title'],
    [6, 'target_date', 'pct_complete', 'planned_effort_h'],
    [7, 'planned_effort_h'],
    [8, 'title'],
  ]);
});

test('2,000 rows are read, and one more or none is refused', async () => {
  expect((await read('checklist', `Statement\n${'A check\n'.repeat(2000)}`)).rows).toHaveLength(2000);
  expect((await read('checklist', 'A check\n'.repeat(2001))).problem).toContain('more than 2,000 rows');
  expect((await read('plan', 'Section|Title\nData|')).problem).toContain('Title is empty');
});

test('one choice settles the rows without a date or with an old one, unless they leave a stored date alone', async () => {
  const { rows } = await read('plan', 'Title|Due\nUndated|\nOld|2026-01-06\nRecent|2026-01-07');
  const settled = (...args) =>
    settleDates(rows, '2027-01-07', ...args).map(
      ({ role, values, problems }) =>
        problems[0]?.fix ?? (role === 'item' ? [values.baseline_date, values.target_date].join('>') : role),
    );
  expect(settled()).toEqual(['dates', 'dates', '>2026-01-07']);
  expect(settled('leaveOut')).toEqual(['leftOut', 'leftOut', '>2026-01-07']);
  expect(settled({ date: '2027-03-01', keepOldAsBaseline: true })).toEqual([
    '>2027-03-01',
    '2026-01-06>2027-03-01',
    '>2026-01-07',
  ]);
  expect(settled({ date: '2020-01-01', keepOldAsBaseline: false })).toEqual(settled());
  expect(settled('leaveOut', () => '2026-01-06')).toEqual(['>', '>2026-01-06', '>2026-01-07']);
});

test.each([
  ['checklist', assertionFields.shape.statement],
  ['plan', briefFields.shape.title],
])('a title that is too long for a %s moves on with nothing lost', (kind, rule) => {
  const text = fc.string({ unit: fc.constantFrom(...'abcdef😀. '), minLength: 150, maxLength: 900, size: 'max' });
  const layout = { sheet: 0, headingRow: null, columns: { title: 0, description: 1 } };
  fc.assert(
    fc.property(text, (title) => {
      const sheets = [{ name: '', rows: [{ number: 1, cells: [title, 'More'] }] }];
      const [before, after] = [{}, { moveRest: ['1'] }].map(
        (choices) => readRows(kind, sheets, layout, choices).value.rows[0],
      );
      expect(before.problems.map(({ fix }) => fix)).toEqual(rule.safeParse(title).success ? [] : ['moveRest']);
      expect([after.problems, rule.safeParse(after.values.title).success]).toEqual([[], true]);
      expect((after.values.title + after.values.description).replace(/\s/g, '')).toBe(
        `${title}More`.replace(/\s/g, ''),
      );
    }),
  );
});

test('an exported checklist reads back whole', async () => {
  const other = [
    ['Reference', 'Section', 'Statement', 'Guidance', 'Person', 'Comment', 'Date'],
    ['1', 'Data', 'Total'],
  ];
  const { rows } = await read('checklist', {
    Answers: other,
    Checklist: [
      headingsOf('checklist'),
      ['1', 'Data', null, 'Look\u00a0closely', 'Doe, Jane <j@test.example>; Al <al@test.example>'],
      [null, 'Data', 'Total'],
      ['1.1', '=1+1'],
      [null, 'Data'],
      [null, 'Data', '- <script>'],
    ],
    History: other,
  });
  expect(rows.map(({ role, parent, values }) => [role, parent, values.reference, values.title])).toEqual([
    ['heading', null, '1', 'Data'],
    ['item', '2', undefined, 'Total'],
    ['item', null, '1.1', '=1+1'],
    ['heading', null, undefined, 'Data'],
    ['item', '5', undefined, '- <script>'],
  ]);
  expect(rows[0].values).toMatchObject({
    description: 'Look\u00a0closely',
    assignees: [{ name: 'Doe, Jane', email: 'j@test.example' }, { email: 'al@test.example' }],
  });
});

test('an exported plan reads back whole', async () => {
  const [baseline, target] = [new Date('2027-01-02'), new Date('2027-03-04')];
  const al = [{ key: 'al@test.example', name: 'Al', email: 'al@test.example' }];
  const reading = await read('plan', {
    Deliverables: [
      [...headingsOf('plan'), 'Approval'],
      [
        '1',
        'Data',
        'One',
        'Two\nlines',
        'Pilot',
        'Al <al@test.example>',
        'Al <al@test.example>',
        'Count',
        baseline,
        target,
        'At risk',
        40,
        1.5,
        0,
        'Half',
        'Rejected',
      ],
      ['1.1', null, 'Two'],
    ],
  });
  expect(items(reading).map(({ values }) => values)).toEqual([
    {
      reference: '1',
      section: 'Data',
      title: 'One',
      description: 'Two\nlines',
      milestone: 'Pilot',
      owner: al,
      approvers: al,
      approval_guidance: 'Count',
      baseline_date: '2027-01-02',
      target_date: '2027-03-04',
      status: 'At risk',
      pct_complete: 40,
      planned_effort_h: 1.5,
      actual_effort_h: 0,
      result: 'Half',
    },
    { reference: '1.1', title: 'Two' },
  ]);
});
