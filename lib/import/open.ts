// A file or a paste to sheets of cells.
import type { Reading } from '@domain/input/reading';
import { formatOf } from './files/format';
import { readText, readTextFile } from './files/text';
import { readWorkbook } from './files/workbook';
import { MAX_FILE_BYTES, TOO_LARGE } from './limits';
import type { Sheet } from './sheet';

function withContent(reading: Reading<Sheet[]>): Reading<Sheet[]> {
  if ('problem' in reading) return reading;
  const value = reading.value.filter((sheet) => sheet.rows.length > 0);
  return value.length > 0 ? { value } : { problem: 'This is empty. Choose a file with rows in it, or paste them.' };
}

export async function openFile(name: string, bytes: Uint8Array): Promise<Reading<Sheet[]>> {
  if (bytes.length > MAX_FILE_BYTES) return { problem: TOO_LARGE };
  const format = formatOf(bytes);
  if ('problem' in format) return format;
  return withContent(await (format.value === 'workbook' ? readWorkbook(bytes) : readTextFile(name, bytes)));
}

export async function openPaste(text: string): Promise<Reading<Sheet[]>> {
  if (text.length > MAX_FILE_BYTES) return { problem: TOO_LARGE };
  return withContent(readText(text, false));
}
