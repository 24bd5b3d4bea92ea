import { memoryDisk } from './disk';

export const bytesOn = (stored) => [...stored].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);

/** AsyncStorage with Android's limits. */
export function androidDisk(capacity = 6_000_000) {
  const stored = new Map();
  const fits = (key, text) =>
    Buffer.byteLength(text) < 2_000_000 && bytesOn(new Map(stored).set(key, text)) <= capacity;
  return memoryDisk({ stored, fits });
}
