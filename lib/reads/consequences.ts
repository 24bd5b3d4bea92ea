// What some work would take away, as far as a screen's data tells.
import { type Consequences, type SeatedItem, takenAway } from '@domain/consent';
import type { Approval, Seat } from '@domain/model';
import { hasLeft } from '@domain/seats';
import { nameOf } from '../format';
import type { DecisionRead } from './decision';
import type { DeliverableRead } from './deliverable';
import type { Seating } from './seats';

type Shown = DeliverableRead | DecisionRead | Seating;

function reviewed(data: DeliverableRead | DecisionRead): SeatedItem & { status: string } {
  if ('decision' in data) {
    const { id, question, status } = data.decision;
    return { item_type: 'decision', item_id: id, title: question, status };
  }
  const { id, title, status } = data.deliverable;
  return { item_type: 'deliverable', item_id: id, title, status };
}

/** `after` is the same read with the work laid over it, or null when the work deletes its item. */
export function consequencesBetween(before: Shown, after: Shown | null): Consequences {
  const viewer = {
    me: before.program.me.id,
    nameOf: (id: string) => nameOf(before.people, id),
    hasLeft: (id: string) => hasLeft(before.people[id]),
  };
  if ('seats' in before) {
    const statements = new Map(before.assertions.map(({ id, statement }) => [id, statement]));
    const itemOf = ({ assertion_id: item_id }: Seat): SeatedItem => ({
      item_type: 'assertion',
      item_id,
      title: statements.get(item_id) ?? '',
    });
    return { taken: takenAway<Seat, never>(before, after ?? {}, { ...viewer, itemOf }), approves: [] };
  }
  const { status, ...item } = reviewed(before);
  const approves = status !== 'Approved' && after && !('seats' in after) && reviewed(after).status === 'Approved';
  return {
    taken: takenAway<never, Approval>(before, after ?? {}, { ...viewer, itemOf: () => item }),
    approves: approves ? [item.title] : [],
  };
}
