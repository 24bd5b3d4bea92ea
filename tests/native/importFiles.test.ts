import { afterEach, expect, test } from '@jest/globals';
import { openFile } from '@/lib/import/open';
import { workbook } from '../support/workbook';

const { Buffer } = globalThis;
afterEach(() => void Object.assign(globalThis, { Buffer }));

test('a phone opens a workbook with a large sheet, and text in the encodings of Excel', async () => {
  // Hermes has no Buffer, and the decoder takes an engine with one for Node.
  globalThis.Buffer = undefined;
  const texts = [
    Buffer.from('Task;Owner\nCaf\xe9 \x80;Zo\xeb', 'latin1'),
    Buffer.from('\ufeffTask\tOwner\r\nCafé €\tZoë', 'utf16le'),
  ];
  for (const bytes of texts) {
    const { value } = await openFile('plan.csv', new Uint8Array(bytes));
    expect(value[0].rows[1].cells).toEqual(['Café €', 'Zoë']);
  }

  const rows = Array.from({ length: 2000 }, (_, index) => [`Café ${index}`, ...Array(12).fill(index)]);
  const opened = await openFile('plan.xlsx', await workbook({ Plan: rows }));
  expect(opened.value[0].rows.at(-1)).toEqual({ number: 2000, cells: rows[1999] });
});
