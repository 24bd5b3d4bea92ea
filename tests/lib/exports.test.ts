import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addDays } from '@domain/days';
import { longText } from '@domain/input/text';
import { DELIVERABLE_STATUSES, WORKING_STATUSES } from '@domain/model';
import { unratedSeat } from '@domain/seats';
import { proposeLayout } from '@/lib/import/layout';
import { matchStatus } from '@/lib/import/matching';
import { openFile } from '@/lib/import/open';
import { directoryOf, matchPerson } from '@/lib/import/people';
import { readRows } from '@/lib/import/rows';
import { deliverablesTable } from '@/lib/output/excel/deliverablesTable';
import { gateTables } from '@/lib/output/excel/gateTables';
import { tableOf, workbookOf } from '@/lib/output/excel/workbook';
import { fileName } from '@/lib/output/fileName';
import { rounds } from '../support/rounds';

const AWKWARD = `=1+1|<script>|@SUM(A1)|-|Total|n/a|007|1.10|12/02/2027|_x000D_|&amp;|<<name>>|a\nb|a\r\nb|a\tb|a\u00a0b|Doe, Jane|Jane|A; B|"Q"|HR/Payroll|x@y.example|דנה|e\u0301`;

const text = fc
  .oneof(fc.constantFrom(...AWKWARD.split('|')), fc.string(), fc.string({ unit: 'grapheme' }))
  // A workbook cannot hold the replacement character.
  .map((typed) => longText.parse(typed.replaceAll('\ufffd', '')));
const words = text.filter(Boolean);

const MEMBERS = ['m0', 'm1', 'm2', 'm3'];
const names = fc.tuple(...MEMBERS.map(() => fc.option(words)));
const membersNamed = (given) =>
  MEMBERS.map((id, index) => {
    const email = `${id}@test.example`;
    return { id, email, display_name: given[index], name: given[index] ?? email, status: 'active' };
  });
const frameWith = (members) => ({
  program: { name: 'ERP Rollout', time_zone: 'UTC' },
  now: '2027-02-10T12:00:00Z',
  people: Object.fromEntries(members.map((member) => [member.id, member])),
});

/** The rows as the import's first reading has them, with people matched. It must have nothing to ask or to blame. */
async function readBack(kind, tables, members) {
  const { value: sheets } = await openFile('export.xlsx', new Uint8Array(await workbookOf(tables)));
  const directory = directoryOf(members);
  const { rows, questions } = readRows(kind, sheets, proposeLayout(kind, sheets), {}, directory).value;
  expect(questions.filter(({ answer }) => !answer)).toEqual([]);
  expect(rows.flatMap(({ problems, notes }) => [...problems, ...notes])).toEqual([]);
  return { rows, idsOf: (mentions = []) => mentions.map((mention) => matchPerson(mention, directory)?.id) };
}

test('the import reads an exported checklist back without loss', async () => {
  const check = fc.record({
    statement: words,
    guidance: text,
    assignees: fc.subarray(MEMBERS),
    numbered: fc.boolean(),
  });
  const families = fc.array(fc.array(check, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 5 });
  const property = fc.asyncProperty(families, names, async (given, givenNames) => {
    const members = membersNamed(givenNames);
    const assertions = given.flatMap((family, f) =>
      family.map(({ numbered, ...own }, n) => ({
        ...own,
        id: `${f}.${n}`,
        parent_assertion_id: n > 0 ? `${f}.0` : null,
        reference: numbered ? `${f}.${n}` : '',
      })),
    );
    const seats = assertions.flatMap(({ id, assignees }) => assignees.map((member) => unratedSeat(id, member)));
    const frame = frameWith(members);
    const nothing = { milestone: {}, basis_changes: [], evidence: [], follow_ups: [], trend: [] };
    const tables = gateTables({ ...frame, history: [], gate: { ...frame, ...nothing, assertions, seats } });

    const { rows, idsOf } = await readBack('checklist', tables, members);
    const idAt = (key) => assertions[rows.findIndex((row) => row.key === key)]?.id ?? null;
    expect(
      rows
        .filter(({ role }) => role !== 'leftOut')
        .map(({ key, parent, values }) => ({
          id: idAt(key),
          parent_assertion_id: idAt(parent),
          reference: values.reference ?? '',
          statement: values.title,
          guidance: values.description ?? '',
          assignees: idsOf(values.assignees),
        })),
    ).toEqual(assertions);
  });
  await fc.assert(property, { numRuns: rounds(100) });
});

test('the import reads exported deliverables back without loss', async () => {
  const day = fc.integer({ min: 0, max: 80_000 }).map((days) => addDays('1970-01-01', days));
  const hours = fc.integer({ min: 0, max: 99_999 }).map((tenths) => tenths / 10);
  const TEXTS = { section: text, title: words, description: text, approval_guidance: text, result: text };
  const deliverable = fc.record({
    values: fc.record({
      ...TEXTS,
      baseline_date: day,
      target_date: day,
      pct_complete: fc.oneof(fc.nat(1), fc.nat(100)),
      planned_effort_h: hours,
      actual_effort_h: hours,
      milestone: text,
    }),
    status: fc.constantFrom(...DELIVERABLE_STATUSES),
    owner: fc.subarray(MEMBERS, { maxLength: 1 }),
    approvers: fc.subarray(MEMBERS),
  });
  const property = fc.asyncProperty(fc.array(deliverable, { minLength: 1 }), names, async (given, givenNames) => {
    const members = membersNamed(givenNames);
    const exported = given.map(({ values, status, owner, approvers }, n) => ({
      item: { ...values, status, reference: `0${n}`, owner_id: owner[0] ?? null },
      milestone: values.milestone || null,
      votes: approvers.map((approver_id) => ({ approver_id, verdict: 'Pending' })),
    }));
    const table = deliverablesTable({ ...frameWith(members), rows: exported });

    const { rows, idsOf } = await readBack('plan', [table], members);
    const items = rows.filter(({ role }) => role === 'item').map(({ values }) => values);
    expect(
      items.map(({ status, owner, approvers, ...rest }) => [rest, matchStatus(status), idsOf(owner), idsOf(approvers)]),
    ).toEqual(
      given.map(({ values, status, owner, approvers }, n) => [
        { ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== '')), reference: `0${n}` },
        WORKING_STATUSES.includes(status) ? status : 'verdict',
        owner,
        approvers,
      ]),
    );
  });
  await fc.assert(property, { numRuns: rounds(100) });
});

test('a workbook holds no formula, freezes its headings, and marks a text that no cell can hold', async () => {
  const values = ['=1+1', '<script>alert(1)</script>', 'x'.repeat(40_000)];
  const parts = unzipSync(new Uint8Array(await workbookOf([tableOf('Texts', [['Text', 40, String]], values)])));
  const [sheet, strings] = ['worksheets/sheet1', 'sharedStrings'].map((part) => strFromU8(parts[`xl/${part}.xml`]));
  expect(sheet.match(/<c [^>]*t="s"/g)).toHaveLength(4);
  expect(sheet).not.toContain('<f>');
  expect(sheet).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
  expect(strings).toContain('<t>=1+1</t></si><si><t>&lt;script&gt;');
  expect(/<t>(x+… \(more than a cell holds\))</.exec(strings)[1]).toHaveLength(32_767);
});

test.each([
  ['Go-live', 'Go-live report 2027-02-10'],
  ['../Wave 2: "EMEA" #1 100%', 'Wave 2 EMEA 1 100 report 2027-02-10'],
  ['\u202eעלייה לאוויר', 'עלייה לאוויר report 2027-02-10'],
  ['???', 'report 2027-02-10'],
  ['稼'.repeat(200), `${'稼'.repeat(50)} report 2027-02-10`],
])('a file is named safely after %j', (subject, name) => {
  expect(fileName(subject, 'report', '2027-02-10')).toBe(name);
});
