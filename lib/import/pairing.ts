// Which stored item each row stands for.
import { isEmpty } from '@domain/changes';
import { groupBy } from '@domain/lists';
import type { FieldValues } from '@domain/model';
import { folded, sameWords } from '@domain/words';
import type { ImportKind } from './columns';
import { differences } from './effects';
import type { Item } from './items';
import type { ImportRow } from './model';

export type Identity = 'reworded' | 'new';

export type Pairing = {
  /** By row key. */
  items: Map<string, Item>;
  /** The item that a row may be a rewording of. The lead says whether it is. */
  doubts: Map<string, Item>;
};

type Judge = {
  identities: Partial<Record<string, Identity>>;
  valuesOf(row: ImportRow): FieldValues;
  isExport: boolean;
};

const isKept = ({ role }: ImportRow): boolean => role !== 'leftOut';

/** The first repeat of a title is the first such item, unless their values show that the rows were sorted anew. */
function pairRepeats(rows: ImportRow[], items: Item[], { valuesOf, isExport }: Judge): Map<ImportRow, Item> {
  const pairs = new Map<ImportRow, Item>();
  let free = [...items];
  // A blank cell fits any item, so the fullest rows choose first.
  const fullness = (row: ImportRow): number => Object.values(valuesOf(row)).flatMap((value) => value ?? []).length;
  const choosers = items.length > 1 ? rows.filter(isKept).sort((a, b) => fullness(b) - fullness(a)) : [];
  for (const row of choosers) {
    const index = free.findIndex((item) => isEmpty(differences(item, valuesOf(row))));
    if (index < 0 && !isExport) {
      pairs.clear();
      free = [...items];
      break;
    }
    for (const item of index < 0 ? [] : free.splice(index, 1)) pairs.set(row, item);
  }

  const rest = rows.filter((row) => !pairs.has(row));
  // A row that is left out holds its place only if there is an item to spare: it may have been left out before, too.
  let spare = free.length - rest.filter(isKept).length;
  for (const row of rest) {
    const item = (isKept(row) || spare-- > 0) && free.shift();
    if (item) pairs.set(row, item);
  }
  return pairs;
}

/**
 * A row whose wording is in its section under another reference was renumbered, and is that item. So only a reference
 * whose item no row names raises a doubt.
 */
export function pairRows(kind: ImportKind, rows: ImportRow[], items: Item[], judge: Judge): Pairing {
  const pairing: Pairing = { items: new Map(), doubts: new Map() };
  const free = new Map(items.map((item) => [item.id, item]));
  const holders = groupBy(
    items.filter(({ reference }) => reference),
    ({ reference }) => folded(reference),
  );
  const rowsUnder = groupBy(rows, ({ parent }) => parent);

  const unpaired = (some: ImportRow[]): ImportRow[] => some.filter(({ key }) => !pairing.items.has(key));
  const referredTo = ({ values: { reference = '' } }: ImportRow): Item[] => holders.get(folded(reference)) ?? [];
  const placeOf = (section: string | null | undefined, title = ''): string => `${section ?? ''}\n${folded(title)}`;

  function pair(row: ImportRow, item: Item | undefined): void {
    if (item && free.delete(item.id)) pairing.items.set(row.key, item);
  }

  function byWording(some: ImportRow[], sectionOf: (row: ImportRow) => string | null): void {
    const stored = groupBy([...free.values()], (item) => placeOf(item.parent_id ?? folded(item.section), item.title));
    for (const [place, repeats] of groupBy(unpaired(some), (row) => placeOf(sectionOf(row), row.values.title)))
      for (const [row, item] of pairRepeats(repeats, stored.get(place) ?? [], judge)) pair(row, item);
  }

  /** A section without a reference is known by those of its rows. */
  function byReference(some: ImportRow[]): void {
    for (const row of unpaired(some).filter(isKept)) {
      const own = referredTo(row).filter(({ parent_id }) => row.role !== 'heading' || !parent_id);
      const parents = (rowsUnder.get(row.key) ?? []).map(({ key }) => pairing.items.get(key)?.parent_id);
      const [item] = [...own.map(({ id }) => id), ...parents].flatMap((id) => (id && free.get(id)) || []);
      if (!item) continue;
      pairing.doubts.set(row.key, item);
      if (judge.identities[row.key] !== 'new') pair(row, item);
    }
  }

  const all = kind === 'plan' ? rows.filter(({ role }) => role !== 'heading') : rows;
  for (const row of [...all.filter(isKept), ...all.filter((each) => !isKept(each))]) {
    pair(
      row,
      referredTo(row).find(({ title }) => sameWords(title, row.values.title ?? '')),
    );
  }
  if (kind === 'plan') {
    byWording(all, ({ values }) => folded(values.section ?? ''));
  } else {
    byWording(rowsUnder.get(null) ?? [], () => null);
    byReference(all.filter(({ role }) => role === 'heading'));
    byWording(all, ({ parent }) => parent && (pairing.items.get(parent)?.id ?? parent));
  }
  byReference(all);
  return pairing;
}
