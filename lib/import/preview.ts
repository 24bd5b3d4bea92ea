// What importing some rows would do to a gate or a plan as it stands.
import { changedValues, isEmpty } from '@domain/changes';
import { groupBy } from '@domain/lists';
import type { Day } from '@domain/model';
import { hasLeft } from '@domain/seats';
import { folded } from '@domain/words';
import type { Names } from '../format';
import type { ImportRead } from '../reads/import';
import { type DateChoice, settleDates } from './dates';
import { type Effect, effectOf } from './effects';
import { type Item, itemsOf } from './items';
import type { ImportRow, Problem, Table } from './model';
import { type Identity, pairRows } from './pairing';
import { directoryOf } from './people';
import { type Term, type Translation, translator } from './terms';

export const LINE_STATES = ['problem', 'new', 'changed', 'unchanged', 'leftOut'] as const;
export type LineState = (typeof LINE_STATES)[number];

export type Line = Omit<Effect, 'problem'> & {
  row: ImportRow;
  /** Null for a plan's heading, which is no item. */
  state: LineState | null;
  item?: Item;
  /** The item that the row may be a rewording of. */
  doubt?: Item;
  /** The item that gives its reference up to this row, and gets no other. */
  ousted?: Item;
  problems: Pick<Problem, 'message' | 'fix'>[];
};

/** What the lead has said about the rows as they were read. */
export type Decisions = {
  /** By term id. */
  meanings?: Partial<Record<string, string>>;
  /** By row key. */
  identities?: Partial<Record<string, Identity>>;
  takesFile?: Partial<Record<string, boolean>>;
  dates?: DateChoice;
};

export type Preview = {
  lines: Line[];
  terms: (Term & { rows: number })[];
  /** How many new rows have no date, and how many have one that is too old. */
  undated: { blank: number; old: number };
  /** How many stored items no row stands for. */
  missing: number;
  names: Names;
};

const NO_EFFECT: Effect = { changes: {}, contested: {}, taken: [], notes: [] };

function stateOf({ row, problems, item, changes }: Omit<Line, 'state'>): LineState {
  if (row.role === 'leftOut') return 'leftOut';
  if (problems.length > 0) return 'problem';
  if (!item) return 'new';
  return isEmpty(changes) ? 'unchanged' : 'changed';
}

/** An import moves no assertion to another section, since that would change what its ratings count towards. */
function withSectionsKept(lines: Line[]): Line[] {
  const byKey = new Map<string | null, Line>(lines.map((line) => [line.row.key, line]));
  const gaining = new Set(lines.filter(({ item, state }) => !item && state !== 'leftOut').map(({ row }) => row.parent));
  const keeping = new Set(lines.filter(({ item }) => item).map(({ row }) => row.parent));
  return lines.map((line): Line => {
    const { row, item, state, notes } = line;
    if (item?.parent_id && gaining.has(row.key)) {
      const message = `In the gate this stands under “${item.section}”, so it can have no rows of its own.`;
      return { ...line, state: 'problem', problems: [...line.problems, { message }] };
    }
    if (state === 'new' && keeping.has(row.key) && !gaining.has(row.key))
      return {
        ...line,
        ...NO_EFFECT,
        state: 'leftOut',
        notes: ['Its rows are elsewhere in the gate, and stay there.'],
      };
    if (!item || state === 'leftOut' || !row.parent || byKey.get(row.parent)?.item?.id === item.parent_id) return line;
    const place = item.parent_id ? `under “${item.section}”` : 'an assertion of its own';
    return { ...line, notes: [...notes, `It stays ${place}: an import moves nothing.`] };
  });
}

/** References stay unique, also among the items that the file no longer has. */
function withOusted(lines: Line[], items: Item[]): Line[] {
  const renumbered = new Set(lines.filter(({ changes }) => changes.reference).map(({ item }) => item));
  const holders = new Map(
    items.filter((item) => item.reference && !renumbered.has(item)).map((item) => [folded(item.reference), item]),
  );
  return lines.map((line) => {
    const ousted = holders.get(folded(String(line.changes.reference ?? '')));
    if (!ousted) return line;
    return { ...line, ousted, notes: [...line.notes, `“${ousted.title}” gives up the reference ${ousted.reference}.`] };
  });
}

export function previewOf(
  { kind, columns, isExport }: Omit<Table, 'rows' | 'headings'>,
  written: ImportRow[],
  stored: ImportRead,
  { meanings = {}, identities = {}, takesFile = {}, dates }: Decisions,
  today: Day,
): Preview {
  const { program, members, milestones } = stored;
  const items = itemsOf(stored);
  const names: Names = Object.fromEntries([...members, ...milestones].map((named) => [named.id, named]));
  const viewer = {
    me: program.me.id,
    nameOf: (id: string) => names[id]?.name ?? '',
    hasLeft: (id: string) => hasLeft(stored.members.find((member) => member.id === id)),
  };

  const translate = translator({ kind, columns, milestones, meanings, directory: directoryOf(members) });
  const translations = new Map(written.map((row) => [row.values, translate(row)]));
  const translated = (row: ImportRow): Translation => translations.get(row.values) ?? translate(row);

  const pairing = pairRows(kind, written, items, { identities, isExport, valuesOf: (row) => translated(row).values });
  const dated = (choice?: DateChoice): ImportRow[] =>
    kind === 'plan'
      ? settleDates(written, today, choice, ({ key }) => pairing.items.get(key)?.deliverable?.target_date)
      : written;
  const isItem = ({ role }: ImportRow): boolean => role === 'item' || (role === 'heading' && kind === 'checklist');

  function lineOf(row: ImportRow): Line {
    const [item, doubt] = [pairing.items.get(row.key), pairing.doubts.get(row.key)];
    const { values } = translated(row);
    const effectOn = (): Effect =>
      item
        ? effectOf(item, values, takesFile[row.key] === true, viewer)
        : { ...NO_EFFECT, changes: changedValues({}, values) };
    const { problem, ...effect } = isItem(row) ? effectOn() : NO_EFFECT;
    const question = doubt && !identities[row.key] && `Is this “${doubt.title}” reworded, or new?`;
    const problems = [...row.problems, ...[problem, question].flatMap((message) => (message ? { message } : []))];
    const line = { ...effect, row, item, doubt, problems, notes: [...row.notes, ...effect.notes] };
    const state = stateOf(line);
    return { ...line, state: state === 'new' && !isItem(row) ? null : state };
  }

  const rows = dated(dates);
  const lines = rows.map(lineOf);
  const terms = rows.filter(isItem).flatMap((row) => translated(row).terms);
  const undated = dated().filter(({ problems }) => problems.some(({ fix }) => fix === 'dates'));
  const old = undated.filter(({ values }) => values.target_date).length;
  return {
    lines: withOusted(kind === 'checklist' ? withSectionsKept(lines) : lines, items),
    terms: [...groupBy(terms, ({ id }) => id).values()].flatMap((all) =>
      all.slice(0, 1).map((term) => ({ ...term, rows: all.length })),
    ),
    undated: { old, blank: undated.length - old },
    missing: items.length - pairing.items.size,
    names: { ...Object.fromEntries(terms.flatMap(({ email }) => (email ? [[email, { name: email }]] : []))), ...names },
  };
}
