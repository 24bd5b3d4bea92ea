// A file or a paste to sheets of cells. The parsers load when they are first needed.
import type { Reading } from '@domain/input/reading';
import { formatOf } from './files/format';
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
  if (format.value === 'workbook') {
    const { readWorkbook } = await import('./files/workbook');
    return withContent(await readWorkbook(bytes));
  }
  const { readTextFile } = await import('./files/text');
  return withContent(readTextFile(name, bytes));
}

export async function openPaste(text: string): Promise<Reading<Sheet[]>> {
  if (text.length > MAX_FILE_BYTES) return { problem: TOO_LARGE };
  const { readText } = await import('./files/text');
  return withContent(readText(text, false));
}
