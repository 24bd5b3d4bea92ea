// Which rows are headings, which are items, and what lies under what.
import { folded, sameWords } from '@domain/words';
import type { Field } from './columns';
import type { Choices, Role, Table } from './model';
import { cellAt, type SheetRow, textAt } from './sheet';

export type Entry = {
  key: string;
  /** Has no cells for a heading that only a section column names. */
  row: SheetRow;
  title: string;
  role: Role;
  parent: Entry | null;
};

const TOTAL = /^((grand |sub[ -]?)?totals?|sum)( hours| effort)?:?$/i;
const PLACEHOLDER = /^<<.*>>$/;
const SIGNS_OF_WORK: Field[] = ['description', 'assignees', 'owner', 'target_date'];

/** Totals, a template's placeholders and rows with nothing to import. */
function isFiller(row: SheetRow, title: string, { columns, isExport }: Table): boolean {
  const isWork = SIGNS_OF_WORK.map((field) => textAt(row, columns[field])).some((text) => text && !TOTAL.test(text));
  return !isWork && (title === '' || (!isExport && (TOTAL.test(title) || PLACEHOLDER.test(title))));
}

const entryOf = (row: SheetRow, title: string, table: Table): Entry => ({
  key: String(row.number),
  row,
  title,
  role: isFiller(row, title, table) ? 'leftOut' : 'item',
  parent: null,
});

function bySectionColumn(table: Table): Entry[] {
  const { kind, columns, isExport } = table;
  const entries: Entry[] = [];
  const headings = new Map<string, Entry>();
  let current: Entry | null = null;

  for (const row of table.rows) {
    const section = textAt(row, columns.section);
    const title = textAt(row, columns.title);
    const words = isExport ? section : folded(section).replace(/[.:]$/, '');
    const known = headings.get(words);
    // Only in an exported checklist can two headings have the same words.
    const canHead = isExport ? kind === 'checklist' : !known;

    if (section && !title && canHead) {
      const entry = entryOf(row, section, table);
      entries.push(entry);
      if (entry.role === 'leftOut') continue;
      if (kind === 'plan') entry.role = 'heading';
      headings.set(words, entry);
      current = entry;
      continue;
    }
    if (section && !known) {
      const { number } = row;
      current = { key: `${number}:section`, row: { number, cells: [] }, title: section, role: 'heading', parent: null };
      headings.set(words, current);
      entries.push(current);
    } else if (section || (isExport && kind === 'plan')) {
      // An exported deliverable with a blank section has none.
      current = known ?? null;
    }
    entries.push({ ...entryOf(row, title, table), parent: current });
  }
  return entries;
}

/** Puts each row under the nearest one above that contains it. */
function nested<Place>(
  table: Table,
  placeOf: (row: SheetRow) => Place,
  contains: (outer: Place, inner: Place) => boolean,
): Entry[] {
  let open: { entry: Entry; place: Place }[] = [];
  return table.rows.map((row) => {
    const entry = entryOf(row, textAt(row, table.columns.title), table);
    const place = placeOf(row);
    const around = open.filter((outer) => contains(outer.place, place));
    entry.parent = around.at(-1)?.entry ?? null;
    if (entry.role === 'item' && entry.title) open = [...around, { entry, place }];
    return entry;
  });
}

function byIndents(table: Table): Entry[] {
  // Microsoft Project exports its indents as a column.
  const levels = table.headings.findIndex((heading) => sameWords(String(heading).replace('_', ' '), 'Outline level'));
  const indentOf = (row: SheetRow): number =>
    levels >= 0
      ? 2 * Number(cellAt(row, levels))
      : String(cellAt(row, table.columns.title))
          .replace(/[\t\u3000]/g, '    ')
          .search(/\S/);
  // One space more is a slip of the hand.
  return nested(table, indentOf, (outer, inner) => inner > outer + 1);
}

function byOutlineNumbers(table: Table): Entry[] {
  const { reference, title } = table.columns;
  const numberOf = (row: SheetRow): string =>
    (textAt(row, reference) || (/^\d[\d.]*(?=\s)/.exec(textAt(row, title))?.[0] ?? '')).replace(/(\.0){0,5}\.?$/, '');
  return nested(table, numberOf, (outer, inner) => outer !== '' && inner.startsWith(`${outer}.`));
}

function treeOf(table: Table): Entry[] {
  if (table.isExport) return bySectionColumn(table);
  const indented = byIndents(table);
  const headings = new Set(indented.map(({ parent }) => parent));
  // A column that only numbers the headings names no sections.
  const namesSection = (entry: Entry): boolean =>
    (headings.has(entry) ? /[^\d.]/ : /./).test(textAt(entry.row, table.columns.section));
  if (indented.some(namesSection)) return bySectionColumn(table);
  return indented.some(({ parent }) => parent) ? indented : byOutlineNumbers(table);
}

/** Each entry's `parent` is a heading. One that the lead makes an item or leaves out passes its rows upward. */
export function outlineOf(table: Table, roles: Choices['roles'] = {}): Entry[] {
  const entries = treeOf(table);
  const parents = new Set(
    entries.filter(({ key, role }) => role !== 'leftOut' || roles[key] === 'item').map(({ parent }) => parent),
  );
  // Parents come before their rows, so theirs are settled by then.
  for (const entry of entries) {
    if (entry.parent && entry.parent.role !== 'heading') entry.parent = entry.parent.parent;
    const heads = parents.has(entry) && (table.kind === 'plan' || !entry.parent);
    entry.role = roles[entry.key] ?? (heads ? 'heading' : entry.role);
  }
  const inUse = new Set(entries.filter(({ role }) => role !== 'leftOut').map(({ parent }) => parent));
  // A section with no row of its own goes when all of its rows are left out.
  return entries.map((entry) =>
    entry.role === 'heading' && entry.row.cells.length === 0 && !inUse.has(entry)
      ? { ...entry, role: 'leftOut' }
      : entry,
  );
}
