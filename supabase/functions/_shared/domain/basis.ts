// A rating's basis is what it rests on: the wording, and the evidence of its assertion and of that assertion's parent.
import type { Assertion, BasisChange, Decision, Deliverable, Seat } from './model.ts';

export type Shift = Omit<BasisChange, 'assertion_id' | 'revision'>;
/** `section` is the parent's statement. */
export type Wording = Pick<Assertion, 'statement' | 'guidance'> & { section: string | null };

type Based = Pick<Assertion, 'basis_revision'>;
type Worded = Pick<Assertion, 'statement' | 'guidance'>;
type Linked = Worded & Pick<Assertion, 'linked_deliverable_ids' | 'linked_decision_ids'>;

export const changedSinceRated = (seat: Pick<Seat, 'value' | 'basis_revision'>, assertion: Based): boolean =>
  seat.value !== null && seat.basis_revision < assertion.basis_revision;

/** The wording at an earlier revision. `changes` are the assertion's own, oldest first. */
export function wordingAt(
  revision: number,
  { statement, guidance }: Worded,
  parent: Worded | undefined,
  changes: readonly BasisChange[],
): Wording {
  const then = (cause: keyof Wording): string | null | undefined =>
    changes.find((change) => change.revision > revision && change.cause === cause)?.old_value;
  return {
    statement: then('statement') ?? statement,
    guidance: then('guidance') ?? guidance,
    section: then('section') ?? parent?.statement ?? null,
  };
}

const shift = (cause: Shift['cause'], title: string | null, before: string | null, after: string | null): Shift[] =>
  before === after ? [] : [{ cause, title, old_value: before, new_value: after }];

export const evidenceGone = (cause: 'unlinked' | 'deleted', title: string | null): Shift => ({
  cause,
  title,
  old_value: null,
  new_value: null,
});

/** What an edit of an assertion changes for its own ratings, and for those of its sub-assertions. */
export function assertionShifts(
  before: Linked,
  after: Linked,
  titleOf: (type: 'deliverable' | 'decision', id: string) => string | null,
): { own: Shift[]; subs: Shift[] } {
  const unlinked = (['deliverable', 'decision'] as const).flatMap((type) =>
    before[`linked_${type}_ids`]
      .filter((id) => !after[`linked_${type}_ids`].includes(id))
      .map((id) => evidenceGone('unlinked', titleOf(type, id))),
  );
  return {
    own: [
      ...shift('statement', null, before.statement, after.statement),
      ...shift('guidance', null, before.guidance, after.guidance),
      ...unlinked,
    ],
    subs: [...shift('section', null, before.statement, after.statement), ...unlinked],
  };
}

type Scheduled = Pick<Deliverable, 'title' | 'target_date' | 'status'>;

/** Only setbacks count: a slip, or turning At risk or Rejected. */
export const deliverableShifts = (before: Scheduled, { title, target_date, status }: Scheduled): Shift[] => [
  ...(target_date > before.target_date ? shift('target_date', title, before.target_date, target_date) : []),
  ...(status === 'AtRisk' || status === 'Rejected' ? shift('status', title, before.status, status) : []),
];

type Chosen = Pick<Decision, 'question' | 'chosen_option' | 'status'>;

export const decisionShifts = (before: Chosen, { question, chosen_option, status }: Chosen): Shift[] => [
  ...shift('chosen_option', question, before.chosen_option, chosen_option),
  ...(status === 'Rejected' ? shift('status', question, before.status, status) : []),
];
