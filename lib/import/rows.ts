// The second step of reading: the rows under a layout and the lead's choices.
import type { Reading } from '@domain/input/reading';
import { folded } from '@domain/words';
import type { ImportKind } from './columns';
import { figureReader } from './figures';
import type { Layout } from './layout';
import type { Choices, Findings, ImportRow, PeopleField, Question, Table } from './model';
import { type Entry, outlineOf } from './outline';
import { type Directory, directoryOf, type Mention, splitPeople } from './people';
import { saysNothing, type Sheet, textAt } from './sheet';
import { shiftFinder, tableOf, tableProblem } from './table';
import { textsOf } from './texts';

const PEOPLE_FIELDS: PeopleField[] = ['assignees', 'owner', 'approvers'];

function peopleIn(field: PeopleField, text: string, mentions: Map<string, Mention[]>): Findings {
  const people = mentions.get(text) ?? [];
  const [first] = people;
  if (!first) return {};
  return field === 'owner' && people.length > 1
    ? { values: { owner: [first] }, notes: [`A deliverable has one owner, so of “${text}” it is the first.`] }
    : { values: { [field]: people } };
}

/** The same few people fill thousands of cells, so each distinct cell is read once. */
function mentionsIn({ rows, columns }: Table, directory: Directory): Map<string, Mention[]> {
  const cells = new Set(PEOPLE_FIELDS.flatMap((field) => rows.map((row) => textAt(row, columns[field]))));
  return new Map([...cells].map((text) => [text, saysNothing(text) ? [] : splitPeople(text, directory)]));
}

function rowOf({ key, row, role, parent }: Entry, findings: Findings[]): ImportRow {
  const reported = role === 'leftOut' ? [] : findings;
  return {
    key,
    number: row.number,
    role,
    parent: parent?.key ?? null,
    values: Object.assign({}, ...findings.map(({ values }) => values)),
    problems: reported.flatMap(({ problems = [] }) => problems),
    notes: reported.flatMap(({ notes = [] }) => notes),
  };
}

function withUniqueReferences(rows: ImportRow[]): ImportRow[] {
  const firstRows = new Map<string, number>();
  return rows.map((row) => {
    const { reference } = row.values;
    if (reference === undefined || row.role === 'leftOut') return row;
    const first = firstRows.get(folded(reference));
    if (first === undefined) {
      firstRows.set(folded(reference), row.number);
      return row;
    }
    const message = `Row ${first} has the reference “${reference}” too. Make them differ, or import without references.`;
    return { ...row, problems: [...row.problems, { field: 'reference', message }] };
  });
}

/** A problem here is the layout's, so another sheet or heading row may mend it. A plan goes on to `settleDates`. */
export function readRows(
  kind: ImportKind,
  sheets: Sheet[],
  layout: Layout,
  choices: Choices = {},
  directory: Directory = directoryOf([]),
): Reading<{ table: Table; rows: ImportRow[]; questions: Question[] }> {
  const table = tableOf(kind, sheets[layout.sheet] ?? { name: '', rows: [] }, layout);
  const { columns } = table;
  const problem = tableProblem(table);
  if (problem) return { problem };

  const entries = outlineOf(table, choices.roles);
  const items = entries.filter(({ role }) => role === 'item').map(({ row }) => row);
  const { questions, figuresIn } = figureReader(table, items, choices.answers);
  const shiftIn = shiftFinder(table);
  const mentions = mentionsIn(table, directory);
  const moved = new Set(choices.moveRest);
  const rows = new Map<string, ImportRow>();

  for (const entry of entries) {
    // A plan's heading is only a name: its other cells sum up the rows under it.
    const row = kind === 'plan' && entry.role === 'heading' ? { ...entry.row, cells: [] } : entry.row;
    const section = entry.parent && rows.get(entry.parent.key)?.values.title;
    const findings = [
      section ? { values: { section } } : {},
      shiftIn(row),
      textsOf({ ...entry, row }, table, moved.has(entry.key)),
      ...PEOPLE_FIELDS.map((field) => peopleIn(field, textAt(row, columns[field]), mentions)),
      ...(entry.role === 'item' ? figuresIn(row) : []),
    ];
    rows.set(entry.key, rowOf(entry, findings));
  }
  return { value: { table, rows: withUniqueReferences([...rows.values()]), questions } };
}
