// The deliverables and decisions that assertions rest on.
import type { ApprovableType, Assertion, Day, Id } from '@domain/model';
import { type State, STATES } from '@/constants/states';
import { isolate } from './bidi';
import { formatDay, joined, slipInWords } from './format';
import type { AssertionRead } from './reads/assertion';
import { lateness, shownStatus } from './schedule';

export type EvidenceRow = { type: ApprovableType; id: Id; title: string; detail: string; status: State; late: boolean };

const trouble = ({ status, late }: EvidenceRow): number =>
  status === 'Rejected' ? 2 : Number(status === 'AtRisk' || late);

/** What is Rejected comes first, then what is at risk or overdue. */
export function evidenceOf(data: AssertionRead, assertions: readonly Assertion[], today: Day): EvidenceRow[] {
  const deliverables = data.deliverables.map((item): EvidenceRow => {
    const late = lateness(item.target_date, item, today);
    const detail = joined(
      late?.label ?? `Due ${formatDay(item.target_date, today)}`,
      slipInWords(item.baseline_date, item.target_date),
      item.queued && STATES.Queued.label,
    );
    return { type: 'deliverable', id: item.id, title: item.title, detail, status: shownStatus(item), late: !!late };
  });
  const decisions = data.decisions.map(({ id, question, chosen_option, status, queued }): EvidenceRow => {
    const detail = joined('Decision', chosen_option && isolate(chosen_option), queued && STATES.Queued.label);
    return { type: 'decision', id, title: question, detail, status, late: false };
  });
  return [...deliverables, ...decisions]
    .filter(({ type, id }) => assertions.some((assertion) => assertion[`linked_${type}_ids`].includes(id)))
    .sort((a, b) => trouble(b) - trouble(a));
}
