// The import screen's steps, without the screen.
import type { Reading } from '@domain/input/reading';
import { type ImportIntent, intentOf } from '@/lib/import/intent';
import { proposeLayout } from '@/lib/import/layout';
import type { Choices } from '@/lib/import/model';
import { openPaste } from '@/lib/import/open';
import { directoryOf } from '@/lib/import/people';
import { type Decisions, type Preview, previewOf } from '@/lib/import/preview';
import { readRows } from '@/lib/import/rows';
import type { Sheet } from '@/lib/import/sheet';
import { type ImportRead, kindOf } from '@/lib/reads/import';
import { inDays } from './fields';

function valueOf<Value>(reading: Reading<Value>): Value {
  if ('problem' in reading) throw new Error(reading.problem);
  return reading.value;
}

/** The preview of a paste or of some sheets, and the command that saves it. */
export async function prepareImport(
  stored: ImportRead,
  source: string | Sheet[],
  picks: Choices & Decisions = {},
): Promise<Preview & { intent: ImportIntent }> {
  const kind = kindOf(stored);
  const sheets = typeof source === 'string' ? valueOf(await openPaste(source)) : source;
  const { table, rows } = valueOf(
    readRows(kind, sheets, proposeLayout(kind, sheets), picks, directoryOf(stored.members)),
  );
  const preview = previewOf(table, rows, stored, picks, inDays(0));
  return { ...preview, intent: intentOf(preview, stored) };
}
