import { Directory, File, Paths } from 'expo-file-system';

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

export function removeOutgoing(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}

/** A place on the phone for a file that another app is about to read. It stays until the next one, or a sign-out. */
export function outgoingFile(name: string): File {
  removeOutgoing();
  outgoing().create();
  return new File(outgoing(), name);
}
