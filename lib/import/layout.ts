// The first step of reading: a proposal of where the table is and what its columns mean.
import { readDayIn } from '@domain/input/day';
import {
  type Columns,
  columnsNamed,
  countHeadings,
  type Field,
  fieldsOf,
  type ImportKind,
  labelOf,
  SHEET_NAMES,
} from './columns';
import { FIRST_COLUMNS, TOP_ROWS } from './limits';
import { matchStatus } from './matching';
import { type Cell, isFilled, type Sheet, type SheetRow, textAt } from './sheet';

export type Layout = {
  /** An index into the sheets. */
  sheet: number;
  /** A row's number, or null if the table has no headings. Rows above it are not read. */
  headingRow: number | null;
  columns: Columns;
};

const SAMPLE_ROWS = 60;
const LIST_HEADING =
  /^(statement|assertion|criteri(on|a)|check(list)?( item)?|item|title|name|description|(task|deliverable)( name)?)s?:?$/i;

/** The filled cells at the top of a column. */
type Sample = { column: number; texts: string[] };

const isDate = (text: string): boolean =>
  'value' in readDayIn('dayFirst', text) || 'value' in readDayIn('monthFirst', text);
const isCode = (text: string): boolean => /^([A-Z]{1,5}[-_.]?)?\d[\d.,%-]*$/.test(text);
const isAddress = (text: string): boolean => /\w@\w/.test(text);
const isStatus = (text: string): boolean => matchStatus(text) !== null;
const isValue = (text: string): boolean => isCode(text) || /^(true|false|yes|no)$/i.test(text) || isDate(text);

const mostly = (texts: string[], test: (text: string) => boolean): boolean =>
  texts.filter(test).length > texts.length / 2;

export const rowsUnder = (rows: SheetRow[], headingRow: number | null): SheetRow[] =>
  rows.filter(({ number }) => number > (headingRow ?? 0));

export const headingsIn = (rows: SheetRow[], headingRow: number | null): Cell[] =>
  rows.find(({ number }) => number === headingRow)?.cells ?? [];

function samplesOf(rows: SheetRow[]): Sample[] {
  const top = rows.slice(0, SAMPLE_ROWS);
  const length = Math.min(FIRST_COLUMNS, Math.max(0, ...top.map(({ cells }) => cells.length)));
  return Array.from({ length }, (_, column) => ({
    column,
    texts: top.map((row) => textAt(row, column).slice(0, 100)).filter(Boolean),
  }));
}

/** The first of those with the highest score. */
const best = <Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined =>
  items.map((item) => ({ item, score: scoreOf(item) })).sort((a, b) => b.score - a.score)[0]?.item;

function proposeHeadingRow(rows: SheetRow[]): number | null {
  const top = rows.slice(0, TOP_ROWS);
  const named = best(top, ({ cells }) => countHeadings(cells));
  if (named && countHeadings(named.cells) > 1) return named.number;

  // With less to go by, only the first row of the table itself can hold headings.
  const widthOf = ({ cells }: SheetRow): number => cells.filter(isFilled).length;
  const widest = Math.max(...top.map(widthOf));
  const first = top.find((row) => widthOf(row) > widest / 2);
  if (!first || samplesOf([first]).some(({ texts }) => texts.some(isValue))) return null;
  // A list may well begin with a section called People or Release.
  if (widest === 1) return LIST_HEADING.test(first.cells.join('').trim()) ? first.number : null;
  const headsValues = samplesOf(rowsUnder(rows, first.number)).some(
    ({ column, texts }) => textAt(first, column) !== '' && texts.length > 1 && mostly(texts, isValue),
  );
  return headsValues || countHeadings(first.cells) > 0 ? first.number : null;
}

/** With no heading for it, the title is the first column of varied words that is about as full as any. */
function likelyTitle(samples: Sample[]): number | undefined {
  const wordy = samples.filter(({ texts }) =>
    mostly(texts, (text) => !isValue(text) && !isAddress(text) && !isStatus(text)),
  );
  const varietyOf = ({ texts }: Sample): number =>
    [...new Set(texts)].reduce((sum, text) => sum + Math.min(text.length, 20), 0);
  const most = Math.max(...wordy.map(varietyOf));
  return wordy.find((sample) => varietyOf(sample) > most * 0.6)?.column;
}

/** What a column without a known heading holds, going by its values. */
const LOOKS: Partial<Record<Field, (sample: Sample, title: Sample) => boolean>> = {
  reference: ({ column, texts }, title) =>
    column < title.column &&
    new Set(texts).size === texts.length &&
    mostly(texts, (text) => isCode(text) && !isDate(text)),
  section: ({ column, texts }, title) =>
    column < title.column && new Set(texts).size < title.texts.length && mostly(texts, (text) => !isValue(text)),
  assignees: ({ texts }) => mostly(texts, isAddress),
  owner: ({ texts }) => mostly(texts, isAddress),
  target_date: ({ texts }) => mostly(texts, isDate),
  status: ({ texts }) => mostly(texts, isStatus),
  pct_complete: ({ texts }) => mostly(texts, (text) => /^[\d., ]+%$/.test(text)),
};

function proposeColumns(kind: ImportKind, headings: Cell[], samples: Sample[]): Columns {
  const columns: Columns = {};
  const isFree = (column: number): boolean => !Object.values(columns).includes(column);
  const take = (field: Field, candidates: number[]): void => {
    const column = columns[field] ?? candidates.find(isFree);
    if (column !== undefined) columns[field] = column;
  };

  // “Item” or “Step” often heads a column of numbers.
  const titles = columnsNamed('title', headings);
  const numbered =
    samples.length > 1 && !fieldsOf(kind).every((field) => headings.includes(labelOf(kind, field)))
      ? titles.filter((column) => mostly(samples[column]?.texts ?? [], (text) => /^[\d.]+$/.test(text)))
      : [];
  take(
    'title',
    titles.filter((column) => !numbered.includes(column)),
  );
  for (const field of fieldsOf(kind)) if (field !== 'title') take(field, columnsNamed(field, headings));
  take('reference', numbered);

  if (columns.title === undefined) {
    const before = columns.description ?? Infinity;
    const unnamed = likelyTitle(samples.filter(({ column }) => isFree(column) && column < before));
    const lender = (['description', 'milestone', 'section'] as const).find((field) => {
      const { column = 0, texts = [] } = samples[columns[field] ?? -1] ?? {};
      return new Set(texts).size > texts.length * 0.75 && !/guidance/i.test(String(headings[column]));
    });
    if (unnamed !== undefined) {
      columns.title = unnamed;
    } else if (lender) {
      columns.title = columns[lender];
      delete columns[lender];
    }
    if (samples.length === 1) take('title', [0]);
  }

  const title = samples.find(({ column }) => column === columns.title);
  if (title && titles.length === 0 && countHeadings(headings) <= headings.length / 2) {
    for (const field of fieldsOf(kind)) {
      const fitting = samples.filter((sample) => LOOKS[field]?.(sample, title)).map(({ column }) => column);
      // An end date follows its start date.
      take(field, field === 'target_date' ? fitting.slice(0, 2).reverse() : fitting);
    }
  }
  return columns;
}

function proposeSheet(kind: ImportKind, sheets: Sheet[]): number {
  const proposed = best(sheets, ({ name, rows }) => {
    const headings = headingsIn(rows, proposeHeadingRow(rows));
    const hasTitle = columnsNamed('title', headings).length > 0;
    if (hasTitle && name === SHEET_NAMES[kind]) return Infinity;
    const fullness = Math.min(rows.length, TOP_ROWS) / (TOP_ROWS + 1);
    return (hasTitle ? 2 : 0) + countHeadings(headings, fieldsOf(kind)) + fullness;
  });
  return proposed ? sheets.indexOf(proposed) : 0;
}

/** Proposes whatever the lead has not picked: call it again when they pick another sheet or heading row. */
export function proposeLayout(
  kind: ImportKind,
  sheets: Sheet[],
  picked: Partial<Pick<Layout, 'sheet' | 'headingRow'>> = {},
): Layout {
  const { sheet = proposeSheet(kind, sheets) } = picked;
  const rows = sheets[sheet]?.rows ?? [];
  const { headingRow = proposeHeadingRow(rows) } = picked;
  const samples = samplesOf(rowsUnder(rows, headingRow));
  return { sheet, headingRow, columns: proposeColumns(kind, headingsIn(rows, headingRow), samples) };
}
