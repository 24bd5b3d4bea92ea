// The libraries for workbooks, which the web loads on demand. None of the app's own code belongs here: what two such
// parts share is loaded before sign-in.
export { unzipSync, zipSync } from 'fflate';
export { default as readXlsxFile } from 'read-excel-file/universal';
export { default as writeXlsxFile } from 'write-excel-file/universal-single-thread';
