// What the kept copies of a gate lend to other reads.
import { without } from '@domain/lists';
import type { Id } from '@domain/model';
import { overlaid } from '../reads/catalog';
import { familyIn, standingOf } from '../reads/gateCopy';
import type { Change, Standing } from '../reads/overlay';
import type { Kept, Shelf } from './shelf';

export const COPIES = ['milestone', 'my_gate'] as const;

/** An assertion from the newest read that has it, with its comments and history from an older one if need be. */
export function keptAssertion(shelf: Shelf, target: Id): Kept<'assertion'> | undefined {
  const derived = COPIES.flatMap((name) =>
    shelf.mentioning(name, target).flatMap((args) => {
      const copy = shelf.get(name, args);
      const data = copy?.data && familyIn(copy.data, target);
      return data ? { data, at: copy.at } : [];
    }),
  );
  const own = shelf.get('assertion', { target });
  const [newest, ...older] = [...(own ? [own] : []), ...derived].sort((a, b) => b.at - a.at);
  if (!newest?.data) return newest;

  let { data } = newest;
  for (const part of data.lacks ?? []) {
    const lender = older.find((other) => other.data && !other.data.lacks?.includes(part))?.data;
    if (lender) data = { ...data, [part]: lender[part], lacks: without(data.lacks ?? [], [part]) };
  }
  return { ...newest, data };
}

/** The last change to each gate's seats gets the gate's standing after them all, worked out when a screen needs it. */
export function withStandings(shelf: Shelf, changes: readonly Change[]): Change[] {
  const lastByGate = new Map(
    changes.filter(({ work }) => work.type.startsWith('assertion.')).map((one) => [one.about?.milestone_id, one]),
  );
  const standingsOf = (target: Id): Standing[] =>
    COPIES.flatMap((name) => {
      const copy = shelf.get(name, { target })?.data;
      return copy ? standingOf(overlaid(name, copy, changes)) : [];
    });

  return changes.map((change) => {
    const gate = change.about?.milestone_id;
    if (!gate || lastByGate.get(gate) !== change) return change;
    let known: Standing[] | undefined;
    return { ...change, standings: () => (known ??= standingsOf(gate)) };
  });
}
