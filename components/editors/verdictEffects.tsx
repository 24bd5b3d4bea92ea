import type { ReactNode } from 'react';
import type { Reseating } from '@domain/approvals';
import { Callout } from '@/components/common/Callout';
import { counted, listed, nameOf } from '@/lib/format';
import type { Review } from '@/lib/reads/review';

type Effects<Changes> = { warning(changes: Changes): ReactNode; question(changes: Changes): string | null };

/** What an edit form says about the verdicts that its save would reset, or the approval that it would bring about. */
export function verdictEffects<Changes>(
  { people }: Review,
  status: string,
  preview: (changes: Changes) => { seating: Reseating },
): Effects<Changes> {
  return {
    warning(changes) {
      const { reset } = preview(changes).seating;
      if (reset.length === 0) return null;
      const noun = reset.every((seat) => seat.verdict === 'Approved') ? 'approval' : 'verdict';
      const names = listed(reset.map((seat) => nameOf(people, seat.approver_id)));
      return (
        <Callout
          tone="warn"
          lead={`Saving resets ${counted(reset.length, noun)}.`}
          text={`${names} will be asked again.`}
        />
      );
    },
    question: (changes) =>
      status !== 'Approved' && preview(changes).seating.outcome === 'Approved'
        ? 'Every remaining approver has approved, so saving makes this Approved.'
        : null,
  };
}
