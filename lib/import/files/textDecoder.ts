/** Expo's TextDecoder knows only UTF-8, and Node 20's misreads Windows-1252. */
export async function installTextDecoder(): Promise<void> {
  const { TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { TextDecoder });
}
