import { shareAsync } from 'expo-sharing';
import { outgoingFile } from '../outgoingFile';

type FileType = { mimeType: string; UTI: string };

/** Offers the file in the share sheet. */
export async function saveFile(name: string, bytes: ArrayBuffer, type: FileType): Promise<void> {
  const file = outgoingFile(name);
  file.create();
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}
