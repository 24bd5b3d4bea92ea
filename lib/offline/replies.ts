import type { ReadArgs, ReadName } from '../reads/catalog';
import { keptAssertion } from './gates';
import { isLaterPage, listsOn } from './lists';
import type { Answered, Kept, Loaded, Shelf, Stamp } from './shelf';

/** Most replies are kept as they come. Pages are joined, batches taken apart, and assertions found in their gates. */
export interface Replies {
  keep<Name extends ReadName>(name: Name, args: ReadArgs[Name], data: Loaded<Name>, stamp: Stamp): void;
  /** The best answer to a read that the device has. */
  find<Name extends ReadName>(name: Name, args: ReadArgs[Name]): Kept<Name> | undefined;
}

export function repliesOn(shelf: Shelf): Replies {
  const lists = listsOn(shelf);

  function keep(read: Answered, stamp: Stamp): void {
    if (read.name === 'import') return;
    if (read.name === 'details') {
      for (const name of ['deliverable', 'decision'] as const)
        for (const [target, item] of Object.entries(read.data?.[name] ?? {})) shelf.put(name, { target }, item, stamp);
    } else if (isLaterPage(read)) {
      if (read.data) lists.addPage(read, read.data, stamp);
    } else {
      lists.makeWayFor(read, stamp);
      shelf.put(read.name, read.args, read.data, stamp);
    }
  }

  function find(read: Pick<Answered, 'name' | 'args'>): Kept<ReadName> | undefined {
    if (read.name === 'assertion' && 'target' in read.args) return keptAssertion(shelf, read.args.target);
    return (isLaterPage(read) && lists.rest(read)) || shelf.get(read.name, read.args);
  }

  return {
    keep: (name, args, data, stamp) => keep({ name, args, data } as Answered, stamp),
    find: (name, args) => find({ name, args }) as Kept<typeof name> | undefined,
  };
}
