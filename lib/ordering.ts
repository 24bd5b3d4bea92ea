// The order of a gate's assertions while a lead changes it.
import type { Id } from '@domain/model';
import type { Gate } from './reads/milestone';
import type { AssertionRow } from './reads/seats';

/** Assertions that stand side by side. `id` is that of the gate or section which holds them. */
export type Level = { id: Id; title: string; noun: string; rows: readonly AssertionRow[] };

export const idsOf = (rows: readonly { id: Id }[]): Id[] => rows.map(({ id }) => id);

/** Those that have more than one possible order. */
export const levelsOf = ({ milestone, families }: Gate): Level[] =>
  [
    { id: milestone.id, title: 'The gate’s top level', noun: 'assertion', rows: families.map(({ top }) => top) },
    ...families.map(({ top, subs }) => ({ id: top.id, title: top.statement, noun: 'sub-assertion', rows: subs })),
  ].filter(({ rows }) => rows.length > 1);

/** The rows in an order that may be older than they are. Those that it does not know come last. */
export function arranged<Row extends { id: Id }>(rows: readonly Row[], order: readonly Id[]): Row[] {
  const places = new Map(order.map((id, index) => [id, index]));
  const placeOf = ({ id }: Row): number => places.get(id) ?? order.length;
  return [...rows].sort((a, b) => placeOf(a) - placeOf(b));
}
