import writeXlsxFile from 'write-excel-file/universal-single-thread';

/** The bytes of a workbook with these rows under these sheet names. */
export async function workbook(sheets) {
  const file = writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'd mmm yyyy' })),
  );
  return new Uint8Array(await file.toArrayBuffer());
}
