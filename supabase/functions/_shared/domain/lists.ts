export function without<Item>(all: readonly Item[], dropped: readonly Item[]): Item[] {
  const drop = new Set(dropped);
  return all.filter((item) => !drop.has(item));
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
