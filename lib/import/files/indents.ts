// Excel's Indent button sets a style, which the reader does not report.
import type { Unzipped } from 'fflate';

/** Indent levels by `row:column`, both counted from 1. */
export type Indents = Map<string, number>;

export const columnNumber = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

const attribute = (tag: string, name: string): string => new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** One for each worksheet, in the workbook's order. */
export function styledIndents(parts: Unzipped): Indents[] {
  const xmlOf = (path: string): string =>
    new TextDecoder().decode(parts[`xl/${path.replace('/xl/', '')}`] ?? new Uint8Array());
  const styles = xmlOf('styles.xml').split('cellXfs')[1] ?? '';
  const levels = styles
    .split('<xf')
    .slice(1)
    .map((style) => Number(attribute(style, 'indent')));
  if (!levels.some(Boolean)) return [];

  const links: string[] = xmlOf('_rels/workbook.xml.rels').match(/<Relationship\s[^<>]*>/g) ?? [];
  const paths = new Map(links.map((link) => [attribute(link, 'Id'), attribute(link, 'Target')]));
  return (xmlOf('workbook.xml').match(/<sheet\s[^<]*/g) ?? [])
    .map((sheet) => paths.get(attribute(sheet, 'id')) ?? '')
    .filter((path) => path.includes('worksheets/'))
    .map((path) => {
      const indents: Indents = new Map();
      for (const [, column = '', row, style] of xmlOf(path).matchAll(/<c r="([A-Z]+)(\d+)"[^<>]*? s="(\d+)"/g)) {
        const level = levels[Number(style)] ?? 0;
        if (level > 0) indents.set(`${row}:${columnNumber(column)}`, Math.min(level, 15));
      }
      return indents;
    });
}
