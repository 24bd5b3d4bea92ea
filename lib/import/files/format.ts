import type { Reading } from '@domain/input/reading';

export const NOT_A_TABLE = 'This is not an .xlsx or .csv file. Save the table as one of those, or paste it.';

const OLD_OFFICE = '\xd0\xcf\x11\xe0';
// A workbook with a password is wrapped in the old Office format, under this name in UTF-16.
const ENCRYPTED = [...'EncryptedPackage'].join('\0');
const DIRECTORY_ENTRY_BYTES = 128;

const has = (bytes: Uint8Array, signature: string, start = 0): boolean =>
  String.fromCharCode(...bytes.subarray(start, start + signature.length)) === signature;

function isEncrypted(bytes: Uint8Array): boolean {
  for (let start = 0; start < bytes.length; start += DIRECTORY_ENTRY_BYTES) {
    if (has(bytes, ENCRYPTED, start)) return true;
  }
  return false;
}

/** Goes by the content, because files get renamed. */
export function formatOf(bytes: Uint8Array): Reading<'workbook' | 'text'> {
  if (has(bytes, 'PK\x03\x04')) return { value: 'workbook' };
  if (has(bytes, '%PDF'))
    return { problem: 'This is a PDF. Choose the spreadsheet that it came from, or paste its table.' };
  if (!has(bytes, OLD_OFFICE)) return { value: 'text' };
  return {
    problem: isEncrypted(bytes)
      ? 'This workbook is protected by a password or a sensitivity label. Save a copy without it, or paste the table.'
      : 'This is an old .xls or another Office 97–2003 file. Save it as .xlsx, or paste the table.',
  };
}
