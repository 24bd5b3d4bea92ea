import { isBlank } from '@domain/input/characters';

/** A blank cell is '', and a workbook's date is `YYYY-MM-DD`. Only workbooks have numbers. */
export type Cell = string | number;
/** `number` is the one that a spreadsheet shows beside the row. */
export type SheetRow = { number: number; cells: Cell[] };
/** Blank rows are not kept. Text has one sheet, with no name. */
export type Sheet = { name: string; rows: SheetRow[] };

export const isFilled = (cell: Cell): boolean => cell !== '' && !isBlank(String(cell));

export function cellAt(row: SheetRow, column: number | undefined): Cell {
  const cell = column === undefined ? '' : (row.cells[column] ?? '');
  return isFilled(cell) ? cell : '';
}

export const textAt = (row: SheetRow, column: number | undefined): string => String(cellAt(row, column)).trim();

/** Blank, or what people write for a date, number or person that they do not have. */
export const saysNothing = (cell: Cell): boolean =>
  /^([-–—?]*|n\/a|tb[acd]|none|unassigned)$/i.test(String(cell).trim());
