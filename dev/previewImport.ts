// Prints the import screen's first reading of a file as JSON. It exits with 1 if the file as a whole is refused.
import { readFile } from 'node:fs/promises';
import { dayIn } from '@domain/days';
import type { ImportKind } from '@/lib/import/columns';
import { settleDates } from '@/lib/import/dates';
import { proposeLayout } from '@/lib/import/layout';
import { matchStatus } from '@/lib/import/matching';
import type { ImportRow } from '@/lib/import/model';
import { openFile } from '@/lib/import/open';
import type { Mention } from '@/lib/import/people';
import { readRows } from '@/lib/import/rows';

const print = (preview: object): void => console.log(JSON.stringify(preview, null, 2));

function refuse(message: string): void {
  print({ items: [], problems: [{ row: null, message }], questions: [] });
  console.error(message);
  process.exitCode = 1;
}

const written = (people?: Mention[]): string[] | undefined => people?.map(({ name, email }) => email ?? name);

function itemOf(kind: ImportKind, { values, notes }: ImportRow): object {
  const {
    section = null,
    title = '',
    target_date = null,
    description,
    status,
    assignees,
    owner,
    approvers,
    ...rest
  } = values;
  return {
    section,
    title,
    date: target_date,
    [kind === 'checklist' ? 'guidance' : 'description']: description,
    assignees: written(assignees),
    owner: written(owner)?.[0],
    approvers: written(approvers),
    status: status && (matchStatus(status) ?? status),
    ...rest,
    notes: notes.length > 0 ? notes : undefined,
  };
}

async function preview(kind: ImportKind, file: string): Promise<void> {
  const sheets = await openFile(file, await readFile(file));
  if ('problem' in sheets) return refuse(sheets.problem);
  const reading = readRows(kind, sheets.value, proposeLayout(kind, sheets.value));
  if ('problem' in reading) return refuse(reading.problem);
  const rows = kind === 'plan' ? settleDates(reading.value.rows, dayIn('UTC', Date.now())) : reading.value.rows;
  print({
    items: rows.filter(({ role }) => role === 'item').map((row) => itemOf(kind, row)),
    problems: rows.flatMap(({ number, problems }) =>
      problems.filter(({ fix }) => fix !== 'answers').map(({ field, message }) => ({ row: number, field, message })),
    ),
    questions: reading.value.questions,
  });
}

const [kind, file] = process.argv.slice(2);
if ((kind === 'checklist' || kind === 'plan') && file) {
  preview(kind, file).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    refuse(`${file} cannot be opened (${error.code}).`);
  });
} else {
  console.error('Usage: npm run -s preview-import -- checklist|plan FILE');
  process.exitCode = 2;
}
