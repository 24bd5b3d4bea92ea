// Nothing is taken away unseen. Forms show what `takenAway` says, and the server holds each command to it.
import type { Approval, GivenVerdict, Id, Rating, Seat, SeatedType, Timestamp } from './model.ts';

export type SeatedItem = { item_type: SeatedType; item_id: Id; title: string };

/** A rating or verdict that a command resets or drops. `key` names exactly this answer, and no later one. */
export type Taken = SeatedItem & {
  key: string;
  membership_id: Id;
  author: string;
  author_left?: boolean;
  value: Rating | GivenVerdict;
  comment: string | null;
  at: Timestamp | null;
  fate: 'reset' | 'dropped' | 'set_aside';
};

/** What a command brings about besides its purpose. `approves` has the titles that turn Approved without a verdict. */
export type Consequences = { taken: Taken[]; approves: string[] };

/** What the author of a command knew and accepted. */
export type Consent = { shown?: string[]; reason?: string; accept_approval?: boolean };

export const NO_CONSEQUENCES: Consequences = { taken: [], approves: [] };

/** An objection, a concern or a rejection. */
export const isAgainst = ({ value }: { value: Taken['value'] | null }): boolean =>
  value !== null && value !== 'Ready' && value !== 'Approved';

type Held<S, A> = { seats?: readonly S[]; approvals?: readonly A[] };
export type Viewer = { me: Id; nameOf(member: Id): string; hasLeft(member: Id): boolean };
type Viewpoint<S, A> = Viewer & { itemOf(seat: S | A): SeatedItem };

const placeOf = (seat: Seat): string => `${seat.assertion_id} ${seat.membership_id}`;

/** The answers that stand in `before` and no longer in `after`. */
export function takenAway<S extends Seat, A extends Approval>(
  before: Held<S, A>,
  after: Held<Seat, Approval>,
  { me, nameOf, hasLeft, itemOf }: Viewpoint<S, A>,
): Taken[] {
  const keptSeats = new Set(after.seats?.map(placeOf));
  const verdictsAfter = new Map(after.approvals?.map(({ id, verdict }) => [id, verdict]));

  function taken(
    seat: S | A,
    answer: Pick<Taken, 'key' | 'membership_id' | 'value' | 'comment' | 'at'>,
    seatStays: boolean,
  ): Taken {
    const fate = seatStays ? 'reset' : isAgainst(answer) && answer.membership_id !== me ? 'set_aside' : 'dropped';
    return {
      ...itemOf(seat),
      ...answer,
      author: nameOf(answer.membership_id),
      author_left: hasLeft(answer.membership_id),
      fate,
    };
  }

  const ratings = (before.seats ?? []).flatMap((seat) => {
    const { membership_id, value, comment, updated_at: at, version } = seat;
    if (!value || keptSeats.has(placeOf(seat))) return [];
    return taken(seat, { key: `${placeOf(seat)} ${version}`, membership_id, value, comment, at }, false);
  });

  const verdicts = (before.approvals ?? []).flatMap((seat) => {
    const next = verdictsAfter.get(seat.id);
    if (!seat.last_verdict || (next && next !== 'Pending')) return [];
    const { verdict: value, comment, at } = seat.last_verdict;
    // A rejection that was reset still counts, until its approver decides again.
    if (seat.verdict === 'Pending' && (next || value !== 'Rejected')) return [];
    const answer = { key: `${seat.id} ${seat.version}`, membership_id: seat.approver_id, value, comment, at };
    return taken(seat, answer, next !== undefined);
  });

  return [...ratings, ...verdicts];
}

export function unseenIn({ taken }: Consequences, { shown }: Consent): Taken[] {
  const keys = new Set(shown);
  return taken.filter(({ key }) => !keys.has(key));
}

export const setsAside = ({ taken }: Consequences): boolean => taken.some(({ fate }) => fate === 'set_aside');

/** Why a command must not go ahead before its author is asked. */
export function consentProblem(
  consent: Consent,
  consequences: Consequences,
): { kind: 'conflict'; message: string; consequences: Consequences } | null {
  const asking = { kind: 'conflict', consequences } as const;
  if (unseenIn(consequences, consent).length > 0)
    return { ...asking, message: 'This would take away an answer that you have not seen.' };
  if (consequences.approves.length > 0 && !consent.accept_approval)
    return { ...asking, message: 'Everyone left has approved, so this would approve the item.' };
  if (setsAside(consequences) && !consent.reason)
    return { ...asking, message: 'Give a reason for setting an objection, concern or rejection aside.' };
  return null;
}

/** The consent of someone who had these consequences in front of them. */
export const havingSeen = ({ taken }: Consequences): Consent => ({ shown: taken.map(({ key }) => key) });

/** The consent of someone who was asked about them, and said yes. */
export const agreeingTo = (consequences: Consequences, reason: string): Consent => ({
  ...havingSeen(consequences),
  reason,
  accept_approval: consequences.approves.length > 0,
});
