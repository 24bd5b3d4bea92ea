// Tables as an .xlsx file. A string is always written as text, so nothing that a user typed becomes a formula.
import type { Cell } from 'write-excel-file/universal-single-thread';
import type { Day } from '@domain/model';
import { PALETTES } from '@/constants/colors';
import { unmarked } from '../../bidi';

type Value = string | number | { day: Day; time?: string } | null | undefined;
/** `width` is in characters. */
export type Column<Row> = [heading: string, width: number, valueOf: (row: Row) => Value];
export type Table = { name: string; columns: { heading: string; width: number }[]; rows: Value[][] };

export const WIDTH = { short: 14, medium: 22, name: 32, text: 56 };

// Excel refuses a workbook with a longer cell. Only a list of hundreds of people comes near it.
const MOST_IN_A_CELL = 32_767;
const CUT_MARK = '… (more than a cell holds)';

export const tableOf = <Row>(name: string, columns: Column<Row>[], rows: readonly Row[]): Table => ({
  name,
  columns: columns.map(([heading, width]) => ({ heading, width: Math.max(width, heading.length + 2) })),
  rows: rows.map((row) => columns.map(([, , valueOf]) => valueOf(row))),
});

const fitted = (text: string): string =>
  text.length > MOST_IN_A_CELL ? text.slice(0, MOST_IN_A_CELL - CUT_MARK.length) + CUT_MARK : text;

function cellOf(value: Value): Cell {
  const alignVertical = 'top';
  if (typeof value === 'number') return { value, type: Number, alignVertical };
  if (!value) return null;
  if (typeof value === 'string')
    return { value: fitted(unmarked(value)), type: String, format: '@', wrap: true, alignVertical };
  // A workbook has no time zones, and the writer takes a date's UTC fields.
  const date = new Date(`${value.day}T${value.time ?? '00:00:00'}Z`);
  const format = value.time ? 'd mmm yyyy hh:mm' : 'd mmm yyyy';
  return { value: date, type: Date, format, align: 'left', alignVertical };
}

const headingCell = (value: string): Cell => ({ value, fontWeight: 'bold', backgroundColor: PALETTES.light.line });

export async function workbookOf(tables: Table[]): Promise<ArrayBuffer> {
  const { writeXlsxFile } = await import('../../xlsx');
  return writeXlsxFile(
    tables.map(({ name, columns, rows }) => ({
      sheet: name,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      data: [columns.map(({ heading }) => headingCell(heading)), ...rows.map((row) => row.map(cellOf))],
    })),
  ).toArrayBuffer();
}
