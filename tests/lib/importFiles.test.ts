import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openFile, openPaste } from '@/lib/import/open';
import { workbook } from '../support/workbook';

const SHEET = 'xl/worksheets/sheet1.xml';

async function withRow(xml) {
  const parts = unzipSync(await workbook({ Plan: [['Title']] }));
  return zipSync({ ...parts, [SHEET]: strToU8(strFromU8(parts[SHEET]).replace('</sheetData>', `${xml}</sheetData>`)) });
}

function oldOfficeFile(stream) {
  const bytes = Buffer.alloc(2048);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(stream, 1152, 'utf16le');
  return bytes;
}

test.each([
  ['old .xls', () => oldOfficeFile('Workbook')],
  ['protected', () => oldOfficeFile('EncryptedPackage')],
  ['PDF', () => strToU8('%PDF-1.7')],
  ['not an .xlsx or .csv', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['not an .xlsx or .csv', () => Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex')],
  ['damaged', async () => (await withRow('')).slice(0, 500)],
  ['empty', () => strToU8(' \n\t\n')],
  ['larger than 5 MB', () => new Uint8Array(5 * 2 ** 20 + 1)],
  ['unpacks to more than 50 MB', () => zipSync({ [SHEET]: new Uint8Array(51 * 2 ** 20) }, { level: 1 })],
  ['XFD1048576', () => withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['more than 2,000 rows', () => strToU8('A check\n'.repeat(100_000))],
  ['Row 3 has a stray quotation mark', () => strToU8('Title,Owner\nOne,Al\n"Two,Al\nThree,Al')],
])('a refusal says: %s', async (cause, bytes) => {
  expect((await openFile('plan.csv', await bytes())).problem).toContain(cause);
});

test('an error in a cell is not blank, and a far-off cell with only a style does no harm', async () => {
  const bytes = await withRow(
    '<row r="4"><c r="A4" t="e"><v>#REF!</v></c></row><row r="9000"><c r="XFD9000" s="0"/></row>',
  );
  expect((await openFile('plan.xlsx', bytes)).value[0].rows.at(-1)).toEqual({ number: 4, cells: ['#REF!'] });
});

test('a quotation mark in a paste is text, and a quoted cell may follow a space', async () => {
  expect((await openPaste('"Go" is agreed\tAl\n27" screens\tBo')).value[0].rows.map(({ cells }) => cells[0])).toEqual([
    '"Go" is agreed',
    '27" screens',
  ]);
  expect((await openPaste('Owner, Title\nAl, "One, two"')).value[0].rows[1].cells).toEqual(['Al', 'One, two']);
});

test('cells survive any separator, line end and encoding, under a title', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé字 ,;\t"\n') }).map((text) => `x${text}`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell)),
      fc.record({ delimiter: fc.constantFrom(',', ';', '\t'), newline: fc.constantFrom('\n', '\r\n', '\r') }),
      fc.constantFrom('utf8', 'utf16le'),
      async (rows, format, encoding) => {
        const table = [['Wave two'], ['Title', 'Owner'], ...rows];
        const { value } = await openFile('plan.csv', Buffer.from(`\ufeff${Papa.unparse(table, format)}`, encoding));
        expect(value[0].rows.map(({ cells }) => cells)).toEqual(table);
      },
    ),
  );
});
