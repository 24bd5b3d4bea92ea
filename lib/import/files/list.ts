// A plain list becomes one column. Its bullets and numbers go, and what they said about depth stays as indents.
import { isFilled, type SheetRow } from '../sheet';

const MARKERS = {
  hashes: /^#{1,6}\s+/,
  bullet: /^(([-*+–—]\s+)?\[[ xX]?\]\s*|[-*+–—](\s+|$)|o\t|[•◦▪■□●○‣⁃·➢☐☑☒✓✔\uf0a7\uf0b7]\ufe0f?\s*)/,
  number: /^(\(?\d{1,3}(\.\d{1,3})*[.)]\s+|\d{1,3}[.)](?=[A-Z][a-z]))/,
  letter: /^(\(?([a-zA-Z]|[ivx]+)\)\s+|([a-z]|[ivx]+)\.\s+|[A-Z]+\.\t)/,
};
const BARE_NUMBER = /^\d{1,3}(\.\d{1,3})*\s+/;

type Line = { style: string; marker: string; words: string };

const numbersIn = (marker: string): number[] => marker.replace(/\.0\b/, '').match(/\d+/g)?.map(Number) ?? [];

/** A word processor puts a tab after each marker, which does not make a table. */
export const isList = (rows: SheetRow[]): boolean =>
  rows.every(({ cells }) => {
    const [first, ...rest] = cells.filter(isFilled);
    return rest.length === 0 || (rest.length === 1 && first !== '#' && lineOf(`${first}\t`, false).words === '');
  });

/** Tells “1 Data, 1.1 Ledger, 2 People” from “3 pilots are trained, 1.5 million rows are loaded”. */
function countsUp(texts: string[]): boolean {
  const numbers = texts.flatMap((text) => {
    const marker = MARKERS.number.exec(text) ?? BARE_NUMBER.exec(text);
    return marker ? [numbersIn(marker[0])] : [];
  });
  const follows = (number: number[], before: number[] = []): boolean =>
    number.at(-1) === (before[number.length - 1] ?? 0) + 1 || (number.length > 1 && number.at(-1) === 1);
  const inStep = numbers.filter((number, index) => follows(number, numbers[index - 1]));
  return inStep.length > Math.max(1, texts.length / 2);
}

function lineOf(text: string, numbered: boolean): Line {
  const patterns = Object.entries(MARKERS).concat(numbered ? [['number', BARE_NUMBER]] : []);
  for (const [style, pattern] of patterns) {
    const [marker] = pattern.exec(text) ?? [];
    if (marker) return { style, marker, words: text.slice(marker.length).trim() };
  }
  return { style: text.endsWith(':') ? 'label' : 'plain', marker: '', words: text.replace(/:$/, '') };
}

/** The first line's style marks headings if each such line, a title aside, leads lines of another style. */
function headingStyle(lines: Line[]): string | undefined {
  const style = lines[0]?.style;
  const leads = (line: Line, index: number): boolean =>
    index === 0 || line.style !== style || (lines[index + 1] ?? line).style !== style;
  return style !== 'bullet' && lines.every(leads) ? style : undefined;
}

function depthOf({ style, marker }: Line, heading: string | undefined): number {
  const belowHashes = 7;
  if (style === 'hashes') return marker.trim().length;
  const level = style === 'number' ? numbersIn(marker).length - 1 : 0;
  return belowHashes + level + (style === heading || style === 'label' ? 0 : 1);
}

export function readList(rows: SheetRow[]): SheetRow[] {
  const written = rows.map(({ number, cells }) => ({ number, text: cells.join('\t') }));
  const numbered = countsUp(written.map(({ text }) => text.trim()));
  const lines = written.map(({ number, text }) => ({
    number,
    indent: text.slice(0, text.search(/\S/)),
    ...lineOf(text.trim(), numbered),
  }));
  const heading = headingStyle(lines);
  return lines
    .filter(({ words }) => !/^[-=_*]*$/.test(words))
    .map((line) => ({ number: line.number, cells: ['  '.repeat(depthOf(line, heading)) + line.indent + line.words] }));
}
