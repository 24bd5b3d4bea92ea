// Safari asks before it downloads, and reads the address only then.
const KEEP_ADDRESS_MS = 60_000;

/** Downloads the file. */
export async function saveFile(name: string, bytes: ArrayBuffer, type: { mimeType: string }): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: type.mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
