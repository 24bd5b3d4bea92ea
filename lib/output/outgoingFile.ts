import { Directory, File, Paths } from 'expo-file-system';

/** A place on the phone for a file that another app is about to read. It stays only until the next one is made. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}
