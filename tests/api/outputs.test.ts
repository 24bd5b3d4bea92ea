import readXlsxFile from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { deliverablesTable } from '@/lib/output/excel/deliverablesTable';
import { gateTables } from '@/lib/output/excel/gateTables';
import { workbookOf } from '@/lib/output/excel/workbook';
import { reportOfGate, reportOfRecord } from '@/lib/output/report/report';
import { reportHtml } from '@/lib/output/report/reportHtml';
import { contestedGate, HOSTILE } from '../support/contestedGate';
import { edit, inDays, sql } from '../support/world';

let program;
beforeAll(async () => void (program = await contestedGate()));

/** The words of the first page and of the later ones, with a bar between any two elements. */
const pagesOf = (report) =>
  reportHtml(report)
    .split('<section')
    .slice(1)
    .map((html) =>
      html
        .replace(/(<[^>]*>)+/g, '|')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
        .replace(/[\u200e\u2068\u2069]/g, ''),
    );

const gateNow = async (unsent = 0) =>
  reportOfGate(await program.data.read('gate_report', { target: program.gate }), unsent);

async function latestRecord() {
  const [{ id }] = (await gateNow()).records;
  return reportOfRecord(await program.data.read('record_report', { target: id }));
}

async function sheetsOf(tables) {
  const sheets = await readXlsxFile(Buffer.from(await workbookOf(tables)));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

const expectAll = (text, parts) => parts.forEach((part) => expect(text).toContain(part));

describe('an open gate', () => {
  beforeAll(
    async () =>
      void (await sql`update assessments set updated_at = '2026-12-31 15:45Z' where milestone_id = ${program.gate}`),
  );

  test('the first page has the standing, sections, points and follow-ups, and the later ones all the rest', async () => {
    const [first, later] = pagesOf(await gateNow(2));
    expectAll(first, [
      '|63%|Not ready|',
      'No-go at 63%',
      '1 objection · 4 of 4 answered · 1 of 4 confirmed · 3 changed since rated',
      'Not in this report: 2 changes that Data lead had not yet saved',
      '|Technology|50%|Training is complete|75%|',
      `|Not ready|${HOSTILE}|Balances differ.|`,
      '|Set aside|Kiosks are installed|Two sites have no power.|Was Not ready. Set aside by Program lead',
      '|Concerns|Training is scheduled|The night shift has no date yet.|',
      '|Follow-ups|Reconcile the ledgers|Data lead|',
    ]);
    expectAll(later, [
      'Kiosks moved to wave 2.',
      '|Concerns|דנה לוי|Changed since rated|To confirm|The night shift has no date yet.|Rated as|Training is scheduled|1 Jan 2027, 00:45|',
      '|Balances differ.|Follow-up: Reconcile the ledgers · Data lead',
      '|Classroom or remote?|Proposed|',
      '|Rejected|דנה לוי|Credit notes are missing.|',
      '|No-go by Program lead|63% · 1 objection · 4 of 4 answered|Meet again when the ledgers reconcile.|',
    ]);
  });

  test('whatever users wrote, anywhere, the report has the same elements', async () => {
    const gate = await program.data.read('gate_report', { target: program.gate });
    const written =
      /^(name|statement|guidance|comment|title|question|result|chosen_option|reason|by|author|old_value)$/;
    const tagsWith = (text) => {
      const rewritten = JSON.parse(JSON.stringify(gate), (key, value) => (written.test(key) ? text + value : value));
      return reportHtml(reportOfGate(rewritten, 1)).match(/<[^>]*>/g);
    };
    expect(tagsWith(HOSTILE)).toEqual(tagsWith('x'.repeat(HOSTILE.length)));
  });

  test('its export has the checklist, each answer as rated, and the whole history', async () => {
    const { lead, data, hr, conversion } = program;
    await lead.run(edit('deliverable', conversion, { milestone_id: null }));
    await lead.insist(edit('deliverable', conversion, { approver_ids: [] }, 2), 'Finance approves this.');
    const sheets = await sheetsOf(gateTables(await data.read('gate_export', { target: program.gate })));

    expect(Object.keys(sheets)).toEqual(['Checklist', 'Answers', 'History']);
    const assignees = [data, hr]
      .sort((a, b) => (a.seat < b.seat ? -1 : 1))
      .map(({ name, email }) => `${name} <${email}>`)
      .join('; ');
    expect(sheets.Checklist.slice(1)).toEqual([
      [null, 'Technology', null, null, null],
      [null, 'Technology', HOSTILE, null, assignees],
      [null, 'Training is complete', null, null, assignees],
    ]);

    expect(sheets.Answers).toHaveLength(5);
    expect(sheets.Answers.map((row) => row.slice(2, -1))).toContainEqual([
      'Training is scheduled',
      'דנה לוי',
      'Concerns',
      'The night shift has no date yet.',
      new Date('2027-01-01T00:45Z'),
      'Yes',
      'Yes',
    ]);

    const history = sheets.History.slice(1).map(([, ...words]) => words.join('|'));
    expect(history.at(-1)).toMatch(/^Program lead\|Program lead added/);
    expect(history.filter((line) => line.includes('set aside'))).toEqual([
      expect.stringMatching(/a rejection.*Credit notes are missing.*Finance approves this/s),
      expect.stringMatching(/an objection.*Kiosks are installed.*Two sites have no power.*Kiosks moved to wave 2/s),
    ]);
    expect(history.join()).toContain('Statement: Training is scheduled → Training is complete');
  });
});

describe('a record', () => {
  test('has the figures, answers and evidence that the gate had a moment before', async () => {
    const before = await gateNow();
    await program.lead.run({ ...(await program.passing()), condition_ids: [program.reconcile] });
    const passed = await latestRecord();

    const [stored] = await sql`
      select readiness_pct, state, breakdown from gate_records where milestone_id = ${program.gate} and action = 'passed'`;
    expect(before).toMatchObject(stored);
    expect(passed).toMatchObject(stored);
    const answersAndEvidence = (report) => /\|Answers\|.*\|Reviews and decisions\|/s.exec(pagesOf(report)[1])[0];
    expect(answersAndEvidence(passed)).toBe(answersAndEvidence(before));
    expectAll(pagesOf(passed)[0], [
      'As passed on',
      'Passed by Program lead, with 1 condition|',
      '|Conditions|Reconcile',
    ]);
  });

  test('stays as it was, while the gate now shows what became of its conditions', async () => {
    const before = pagesOf(await latestRecord());
    await program.lead.run(
      edit('deliverable', program.reconcile, { title: 'Reconcile one', working_status: 'Complete' }),
    );
    expect(pagesOf(await latestRecord())).toEqual(before);
    expectAll(pagesOf(await gateNow())[0], [
      'with 1 condition (1 finished)',
      '|Reconcile one|As passed: Reconcile the ledgers · Data lead',
    ]);
  });

  test('of a reopening has the answers that were frozen, and an earlier record knows nothing of it', async () => {
    const passed = await latestRecord();
    await program.lead.run({ type: 'milestone.reopen', target: program.gate, reason: 'The scope grew.' });
    const reopened = await latestRecord();
    expect(reopened.sections).toEqual(passed.sections);
    expect(reopened.records.map(({ action }) => action)).toEqual(['reopened', 'passed', 'no_go']);
    expect((await program.hr.read('record_report', { target: passed.decision.id })).records).toEqual(passed.records);
  });

  test('of release 0.1.0 says what it did not keep', async () => {
    await sql`
      update gate_records set details = details || '{"trend": [], "set_aside": [], "follow_ups": [], "evidence": null}'
      where milestone_id = ${program.gate}`;
    const [first, later] = pagesOf(await latestRecord());
    expectAll(first, ['Readymile 0.1.0, which kept no evidence', '|No trend was kept|']);
    expect(later).toContain('|Evidence|None was kept with this record|');
  });
});

describe('the export of deliverables', () => {
  beforeAll(async () => void (await program.manyDeliverables(1100, program.data.seat)));

  test.each([{}, { mine: '1', soon: '1' }, { status: 'Complete' }, { q: 'task 10' }])(
    'has every row of the list filtered by %j, in its order',
    async (filters) => {
      const args = { target: program.id, filters };
      const [list, { rows }] = await Promise.all([
        program.data.read('deliverables', args),
        program.data.read('deliverables_export', args),
      ]);
      expect(list.total).toBeGreaterThan(0);
      expect(rows).toHaveLength(list.total);
      expect(rows.slice(0, list.rows.length).map(({ item }) => item.id)).toEqual(list.rows.map(({ id }) => id));
    },
  );

  test('has real dates and numbers, and gives no address of an approver who left', async () => {
    const { lead, data } = program;
    await program.deliverable({ title: 'Runbook', approver_ids: [data.seat] });
    await lead.insist({ type: 'member.remove', target: data.seat });
    const exported = await lead.read('deliverables_export', { target: program.id, filters: { q: 'runbook' } });
    expect(JSON.stringify(exported)).not.toContain(data.email);
    const [headings, row] = (await sheetsOf([deliverablesTable(exported)])).Deliverables;
    expect(Object.fromEntries(headings.map((heading, index) => [heading, row[index]]))).toMatchObject({
      Title: 'Runbook',
      Milestone: 'Go-live',
      Approvers: null,
      Approval: 'Unassigned (was Data lead): Pending',
      'Target date': new Date(inDays(10)),
      '% complete': 0,
      'Planned hours': 10,
    });
  });
});
