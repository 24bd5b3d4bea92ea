import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import type { Reading } from '@domain/input/reading';
import { MAX_IMPORT_ROWS } from '@domain/limits';
import { countHeadings } from '../columns';
import { TOO_MANY_ROWS, TOP_ROWS } from '../limits';
import { isFilled, type Sheet, type SheetRow } from '../sheet';
import { NOT_A_TABLE } from './format';
import { isList, readList } from './list';
import { installTextDecoder } from './textDecoder';

const TAB = '\t';
const SEPARATORS = [TAB, ';', ','];
const SEPARATOR_HINT = /^"?sep=.*\n/i;
const CODE_FENCE = /^```\w*$/gm;
/** Control characters that no text has, or the start of a web page, XML or RTF. */
const OTHER_CONTENT = /[\x01-\x08]|^\s*(<(!doctype|html|table|\?xml)|\{\\rtf)/i;

type Split = { rows: SheetRow[]; strayQuoteRow?: number };

/** The parser takes a quoted cell for plain text if a space follows the separator. */
const withTightQuotes = (text: string, separator: string): string =>
  text.replace(new RegExp(`(^|${separator}) ?("[^"]*(?:""[^"]*)*")(?=${separator}|$)`, 'gm'), '$1$2');

/** Stops after `limit` filled rows. Blank rows are counted, so that row numbers are a spreadsheet's. */
function split(text: string, limit: number, config: { delimiter: string; fastMode?: boolean }): Split {
  const result: Split = { rows: [] };
  let number = 0;
  Papa.parse<string[]>(config.delimiter === TAB ? text : withTightQuotes(text, config.delimiter), {
    ...config,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      number += 1;
      if (errors.length > 0) result.strayQuoteRow ??= number;
      if (cells.some(isFilled)) result.rows.push({ number, cells });
      if (result.rows.length === limit) parser.abort();
    },
  });
  return result;
}

/** How much the top of a text looks like a table when it is split at a separator. */
function fitOf(top: string, delimiter: string): { delimiter: string; headings: number; evenShare: number } {
  const { rows } = split(top, TOP_ROWS, { delimiter });
  const wide = rows.map(({ cells }) => cells).filter((cells) => cells.length > 1);
  const alike = wide.map((cells) => wide.filter((other) => other.length === cells.length).length / rows.length);
  return {
    delimiter,
    headings: Math.max(1, ...wide.map((cells) => countHeadings(cells))),
    evenShare: Math.max(0, ...alike),
  };
}

/** The sentences of a plain list have commas too, so outside a .csv only headings can vouch for one. */
function separatorOf(text: string, isCsv: boolean): string {
  const top = text.slice(0, 50_000);
  const [best] = SEPARATORS.map((separator) => fitOf(top, separator))
    .filter(({ delimiter, headings, evenShare }) =>
      isCsv || delimiter === TAB ? headings > 1 || evenShare > 0.5 : headings > 1 && evenShare > 0.5,
    )
    .sort((a, b) => b.headings - a.headings || b.evenShare - a.evenShare);
  return best?.delimiter ?? TAB;
}

export function readText(written: string, isCsv: boolean): Reading<Sheet[]> {
  const text = written.replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, '').replace(CODE_FENCE, '');
  const delimiter = separatorOf(text, isCsv);
  const limit = MAX_IMPORT_ROWS + TOP_ROWS + 1;
  const quoted = split(text, limit, { delimiter });
  if (quoted.strayQuoteRow && delimiter !== TAB) {
    return {
      problem: `Row ${quoted.strayQuoteRow} has a stray quotation mark ("). Remove it, or save the table as .xlsx.`,
    };
  }
  // Between tabs, such a mark is part of the text. Fast mode gives it no meaning.
  const { rows } = quoted.strayQuoteRow ? split(text, limit, { delimiter, fastMode: true }) : quoted;
  if (rows.length === limit) return { problem: TOO_MANY_ROWS };
  return { value: [{ name: '', rows: isList(rows) ? readList(rows) : rows }] };
}

export async function readTextFile(name: string, bytes: Uint8Array): Promise<Reading<Sheet[]>> {
  await installTextDecoder();
  const text = ensureString(bytes);
  return OTHER_CONTENT.test(text.slice(0, 100)) ? { problem: NOT_A_TABLE } : readText(text, /\.[ct]sv$/i.test(name));
}
