// Assertions and deliverables in the one shape in which rows are compared with them.
import { storedValues } from '@domain/deliverable';
import type { FieldValues, Id } from '@domain/model';
import type { ImportRead } from '../reads/import';

export type Item = {
  id: Id;
  parent_id: Id | null;
  reference: string;
  section: string;
  title: string;
  values: FieldValues;
  by_hand: string[];
  /** How many ratings were given on it, and on its sub-assertions. */
  ratings?: { own: number; subs: number };
  deliverable?: ImportRead['deliverables'][number];
};

export function itemsOf({ assertions, deliverables }: Pick<ImportRead, 'assertions' | 'deliverables'>): Item[] {
  const statements = new Map<Id | null, string>(assertions.map(({ id, statement }) => [id, statement]));
  const ratingsUnder = new Map<Id | null, number>();
  for (const { parent_assertion_id: parent, ratings } of assertions)
    ratingsUnder.set(parent, (ratingsUnder.get(parent) ?? 0) + ratings);

  return [
    ...assertions.map(({ id, parent_assertion_id: parent_id, by_hand, ratings, ...values }) => ({
      id,
      parent_id,
      reference: values.reference,
      section: statements.get(parent_id) ?? '',
      title: values.statement,
      values,
      by_hand,
      ratings: { own: ratings, subs: ratingsUnder.get(id) ?? 0 },
    })),
    ...deliverables.map((deliverable) => {
      const { id, reference, section, title, by_hand, approvals } = deliverable;
      const values = { ...storedValues(deliverable, approvals), reference, section };
      return { id, parent_id: null, reference, section, title, values, by_hand, deliverable };
    }),
  ];
}
