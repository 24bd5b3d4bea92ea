// What other screens learn from a read that spans a gate: its score, what waits in it, and any one family.
import { changedSinceRated } from '@domain/basis';
import { familiesOf, pooledSeats } from '@domain/gate';
import type { Assertion, Id } from '@domain/model';
import { scoreOf } from '@domain/readiness';
import { type AssertionRead, awaitedAmong } from './assertion';
import { NO_COMMENTS } from './comments';
import { NO_HISTORY } from './history';
import type { MilestoneRead } from './milestone';
import type { MyGateRead } from './myGate';
import type { Standing } from './overlay';
import { seatsOn } from './packedSeats';
import type { Ahead } from './parts';

export type GateCopy = MilestoneRead | MyGateRead;

const ROWS_AHEAD = 10;

const topOf = ({ id, parent_assertion_id }: Assertion): Id => parent_assertion_id ?? id;

function aheadOf(copy: GateCopy, top: Id): Ahead {
  const here = copy.assertions.findIndex(({ id }) => id === top) + 1;
  const round = [...copy.assertions.slice(here), ...copy.assertions.slice(0, here)];
  const all = awaitedAmong({ ...copy, assertions: round.filter((assertion) => topOf(assertion) !== top) });
  return {
    rows: all.slice(0, ROWS_AHEAD),
    beyond: all.slice(ROWS_AHEAD).length + ('left_out' in copy ? copy.left_out : 0),
  };
}

export function standingOf(copy: GateCopy): Standing {
  const pools = pooledSeats(familiesOf(copy.assertions, seatsOn(copy, copy.assertions)));
  return {
    revision: copy.milestone.seats_revision,
    score: scoreOf('other_pools' in copy ? [...pools, ...copy.other_pools] : pools),
    aheadOf: (top) => aheadOf(copy, top),
  };
}

const evidenceIn = (copy: GateCopy): Pick<AssertionRead, 'deliverables' | 'decisions'> =>
  'due' in copy
    ? {
        deliverables: copy.due.rows.flatMap((row) =>
          row.kind === 'deliverable' && row.baseline_date ? { ...row, baseline_date: row.baseline_date } : [],
        ),
        decisions: copy.due.rows.filter((row) => row.kind === 'decision'),
      }
    : copy;

/** An assertion's read, if the copy has everything that someone should see before they rate it. */
export function familyIn(copy: GateCopy, target: Id): AssertionRead | undefined {
  const asked = copy.assertions.find(({ id }) => id === target);
  if (!asked) return undefined;
  const { program, milestone, people } = copy;
  const top_id = topOf(asked);
  const assertions = copy.assertions.filter((assertion) => topOf(assertion) === top_id);
  const ids = new Set<Id | null>(assertions.map(({ id }) => id));
  const linked = new Set(assertions.flatMap((one) => [...one.linked_deliverable_ids, ...one.linked_decision_ids]));
  const { deliverables, decisions } = evidenceIn(copy);
  const family = {
    program,
    milestone,
    people,
    top_id,
    assertions,
    seats: seatsOn(copy, assertions),
    ahead: aheadOf(copy, top_id),
    follow_ups: copy.follow_ups.filter(({ assertion_id }) => ids.has(assertion_id)),
    deliverables: deliverables.filter(({ id }) => linked.has(id)),
    decisions: decisions.filter(({ id }) => linked.has(id)),
    history: NO_HISTORY,
  };
  if ('comments_on' in copy)
    return {
      ...family,
      basis_changes: copy.basis_changes.filter(({ assertion_id }) => ids.has(assertion_id)),
      set_aside: copy.set_aside_on[top_id] ?? [],
      comments: copy.comments_on[top_id] ?? NO_COMMENTS,
      lacks: ['history'],
    };

  // A Milestone has only the first of its evidence, does not say what changed since a rating, and does not know the
  // family of a deleted sub-assertion.
  const set_aside = copy.set_aside.filter(({ item_type }) => item_type === 'assertion');
  const fallsShort =
    family.deliverables.length + family.decisions.length < linked.size ||
    assertions.some((one) =>
      family.seats.some((seat) => seat.assertion_id === one.id && changedSinceRated(seat, one)),
    ) ||
    set_aside.some(({ item_id }) => !copy.assertions.some(({ id }) => id === item_id));
  if (fallsShort) return undefined;
  return {
    ...family,
    basis_changes: [],
    set_aside: set_aside.filter(({ item_id }) => ids.has(item_id)),
    comments: NO_COMMENTS,
    lacks: ['comments', 'history'],
  };
}
