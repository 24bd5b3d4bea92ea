import { Failure } from '../failure';

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** One kind of an account's stored things, by name. */
export interface Folder {
  entries(): Promise<[name: string, text: string][]>;
  write(name: string, text: string): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

type FolderName = 'cache' | 'drafts' | 'outbox';

export const folderPrefix = (userId: string, folder?: FolderName): string =>
  `readymile:${userId}:${folder ? `${folder}:` : ''}`;

export async function removeUnder(disk: Disk, prefix: string): Promise<void> {
  await disk.multiRemove((await disk.getAllKeys()).filter((key) => key.startsWith(prefix)));
}

/** Writes what cannot be fetched again. On a full disk, cached screens give way, half of them at a time. */
export async function writeEssential(disk: Disk, key: string, text: string): Promise<void> {
  try {
    await disk.setItem(key, text);
  } catch {
    const cached = (await disk.getAllKeys()).filter((other) => /^readymile:[^:]+:cache:/.test(other));
    if (cached.length === 0) throw new Failure('disk');
    await disk.multiRemove(cached.slice(Math.floor(cached.length / 2)));
    await writeEssential(disk, key, text);
  }
}

/** Once `isOpen` turns false nothing more is written, so a late reply cannot undo a sign-out's wipe. */
export function openFolder(disk: Disk, userId: string, folder: FolderName, isOpen: () => boolean): Folder {
  const prefix = folderPrefix(userId, folder);
  return {
    async entries() {
      const pairs = await disk.multiGet((await disk.getAllKeys()).filter((key) => key.startsWith(prefix)));
      return pairs.flatMap<[string, string]>(([key, text]) =>
        text === null ? [] : [[key.slice(prefix.length), text]],
      );
    },
    async write(name, text) {
      if (!isOpen()) throw new Failure('signed-out');
      await (folder === 'cache' ? disk.setItem(prefix + name, text) : writeEssential(disk, prefix + name, text));
    },
    async remove(names) {
      if (names.length > 0) await disk.multiRemove(names.map((name) => prefix + name));
    },
  };
}
