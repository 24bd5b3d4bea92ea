import { getDocumentAsync } from 'expo-document-picker';
import type { Reading } from '@domain/input/reading';
import { bytesOf } from './files/bytes';
import { MAX_FILE_BYTES, TOO_LARGE } from './limits';
import { openFile } from './open';
import type { Sheet } from './sheet';

/** Null if the lead picks none. Any file can be picked: phones disagree on a CSV's type, and a wrong one is explained. */
export async function pickFile(): Promise<{ name: string; open(): Promise<Reading<Sheet[]>> } | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, size = 0 } = asset;
  return {
    name,
    open: async () => (size > MAX_FILE_BYTES ? { problem: TOO_LARGE } : openFile(name, await bytesOf(asset))),
  };
}
