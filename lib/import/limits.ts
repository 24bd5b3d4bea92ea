import { MAX_IMPORT_ROWS } from '@domain/limits';

const MB = 1024 * 1024;

export const MAX_FILE_BYTES = 5 * MB;
export const MAX_UNPACKED_BYTES = 50 * MB;
/** In all sheets together, from A1 to the last row and column with a value. */
export const MAX_CELLS = 2_000_000;
/** How many filled rows, and how many columns, are searched for the headings. */
export const TOP_ROWS = 30;
export const FIRST_COLUMNS = 200;

export const TOO_MANY_ROWS = `This has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Import it in parts.`;
export const TOO_LARGE = `This is larger than ${MAX_FILE_BYTES / MB} MB. Copy the table into a file of its own.`;
export const TOO_LARGE_UNPACKED = `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / MB} MB. Copy the table into a file of its own.`;
export const tooManyCells = (corner: string): string =>
  `This workbook has values as far out as ${corner}, which makes more than ${MAX_CELLS.toLocaleString('en')} cells. Copy the table into a file of its own.`;
