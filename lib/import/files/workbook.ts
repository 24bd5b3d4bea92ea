import type { Unzipped } from 'fflate';
import type { Row } from 'read-excel-file/universal';
import type { Reading } from '@domain/input/reading';
import { MAX_CELLS, MAX_UNPACKED_BYTES, TOO_LARGE_UNPACKED, tooManyCells } from '../limits';
import { type Cell, isFilled, type Sheet, type SheetRow } from '../sheet';
import { NOT_A_TABLE } from './format';
import { columnNumber, type Indents, styledIndents } from './indents';

type Libraries = typeof import('../../xlsx');

const CELL_WITH_CONTENT = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>(?!<\/)/g;
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

/** The XML parts, or null if they are too large. The archive states each size before anything is unpacked. */
function unpack(bytes: Uint8Array, { unzipSync }: Libraries): Unzipped | null {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      total += originalSize;
      return total <= MAX_UNPACKED_BYTES && /\.(xml|rels)$/.test(name);
    },
  });
  return total <= MAX_UNPACKED_BYTES ? parts : null;
}

/** The reader fills every cell of this range, so one far-off value would exhaust the memory. */
function usedRange(xml: string): { corner: string; cells: number } {
  let lastColumn = '';
  let lastRow = 0;
  for (const [, column = '', row] of xml.matchAll(CELL_WITH_CONTENT)) {
    if (column.padStart(lastColumn.length) > lastColumn.padStart(column.length)) lastColumn = column;
    lastRow = Math.max(lastRow, Number(row));
  }
  return { corner: `${lastColumn}${lastRow}`, cells: columnNumber(lastColumn) * lastRow };
}

function cellOf(value: Row[number], indent = 0): Cell {
  // Excel shows 15 digits, which hides the binary noise of a formula's result.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#NUM!' : value.toISOString().slice(0, 10);
  return value === null ? '' : '   '.repeat(indent) + String(value);
}

const filledRows = (data: Row[], indents?: Indents): SheetRow[] =>
  data.flatMap((row, index) => {
    const number = index + 1;
    const cells = row.map((value, column) => cellOf(value, indents?.get(`${number}:${column + 1}`)));
    return cells.some(isFilled) ? [{ number, cells }] : [];
  });

async function readParts(parts: Unzipped, { readXlsxFile, zipSync }: Libraries): Promise<Reading<Sheet[]>> {
  if (!parts['xl/workbook.xml']) return { problem: NOT_A_TABLE };
  const checked: Unzipped = {};
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = new TextDecoder().decode(part);
    const range = usedRange(xml);
    cells += range.cells;
    if (cells > MAX_CELLS) return { problem: tooManyCells(range.corner) };
    // The reader takes #REF! and its like for blank cells. As text they show in the preview.
    checked[name] = xml.includes('t="e"') ? new TextEncoder().encode(xml.replace(ERROR_CELL, '$1"str"')) : part;
  }
  // The reader needs a Worker, which Hermes lacks, for large parts that are compressed.
  const sheets = await readXlsxFile(zipSync(checked, { level: 0 }), { trim: false });
  const indents = styledIndents(parts);
  return { value: sheets.map(({ sheet, data }, index) => ({ name: sheet, rows: filledRows(data, indents[index]) })) };
}

export async function readWorkbook(bytes: Uint8Array): Promise<Reading<Sheet[]>> {
  const libraries = await import('../../xlsx');
  try {
    const parts = unpack(bytes, libraries);
    return parts ? await readParts(parts, libraries) : { problem: TOO_LARGE_UNPACKED };
  } catch {
    return { problem: 'This workbook is damaged or incomplete. Open it and save it again, or paste the table.' };
  }
}
