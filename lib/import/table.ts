// The part of a sheet that a layout picks, and what is wrong with its shape.
import { MAX_IMPORT_ROWS } from '@domain/limits';
import { fieldsOf, type ImportKind, labelOf, SHEET_NAMES } from './columns';
import { headingsIn, type Layout, rowsUnder } from './layout';
import { TOO_MANY_ROWS } from './limits';
import type { Findings, Table } from './model';
import { type Cell, isFilled, type Sheet, type SheetRow, textAt } from './sheet';

// Terminal colours, control characters and halves of surrogate pairs.
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\p{Surrogate}]/gu;

export const tidied = (cell: Cell): Cell =>
  typeof cell === 'number' || cell === ''
    ? cell
    : cell
        .normalize('NFC')
        .replace(UNPRINTABLE, '')
        .replace(/\r\n?|[\v\f]/g, '\n')
        .replace(/[\u00a0\u202f]/g, ' ');

export function tableOf(kind: ImportKind, { name, rows }: Sheet, { headingRow, columns }: Layout): Table {
  const headings = headingsIn(rows, headingRow);
  // An exported plan is still known by its last column when it is pasted or saved as .csv.
  const isExport =
    (name === SHEET_NAMES[kind] || headings.at(-1) === 'Approval') &&
    fieldsOf(kind).every((field) => headings.includes(labelOf(kind, field)));
  // A table that was laid out for printing repeats its headings.
  const body = rowsUnder(rows, headingRow)
    .filter((row) => Object.values(columns).some((column) => textAt(row, column)))
    .filter(({ cells }) => headings.length < 2 || headings.some((heading, column) => heading !== cells[column]));
  return {
    kind,
    headings,
    columns,
    isExport,
    rows: isExport ? body : body.map((row) => ({ ...row, cells: row.cells.map(tidied) })),
  };
}

export function tableProblem({ kind, columns, rows, isExport }: Table): string | null {
  const label = labelOf(kind, 'title');
  if (columns.title === undefined) return `Pick the column that holds the ${label.toLowerCase()}.`;
  if (rows.length === 0) return 'There are no rows under the headings.';
  const names = rows.map((row) => textAt(row, columns.title) || textAt(row, columns.section)).filter(Boolean);
  if (names.length > MAX_IMPORT_ROWS) return TOO_MANY_ROWS;
  // Assertions without sub-assertions may all stand in the section column.
  const allSections = kind === 'checklist' && (isExport || new Set(names).size === rows.length);
  return allSections || rows.some((row) => textAt(row, columns.title))
    ? null
    : `The column for ${label} is empty. Pick another.`;
}

/** Finds the odd row whose cells have shifted, because a separator in its text was not quoted. */
export function shiftFinder({ headings, rows }: Table): (row: SheetRow) => Findings {
  const long = new Set(rows.filter(({ cells }) => cells.slice(headings.length).some(isFilled)));
  const message = 'This row has more cells than there are headings. Put text that has a separator in quotation marks.';
  return (row) => (long.has(row) && long.size < rows.length ? { problems: [{ field: 'title', message }] } : {});
}
