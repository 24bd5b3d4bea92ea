// What a reader must know before anything else on the screen.
import type { ReactNode } from 'react';
import { Callout } from '@/components/common/Callout';
import { Chip, StateChip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { FieldChanges } from '@/components/shared/FieldChanges';
import { formatTime, nameOf } from '@/lib/format';
import { changedSince, type Subject } from './subject';

export function SubjectChips({ subject: { item, mine } }: { subject: Subject }): ReactNode {
  return (
    <>
      <StateChip state={item.status} />
      {mine?.verdict === 'Pending' && item.status !== 'Open' && <Chip label="Your approval" tone="warn" />}
      {item.queued && <StateChip state="Queued" />}
    </>
  );
}

export function Rejections({ subject: { approvals, people } }: { subject: Subject }): ReactNode {
  return approvals
    .filter((seat) => seat.verdict === 'Rejected')
    .map(({ id, approver_id, comment, decided_at }) => (
      <Callout
        key={id}
        tone="bad"
        heading={{ title: `Rejected by ${nameOf(people, approver_id)}`, icon: 'times-circle' }}
      >
        <Text color="ink" selectable>
          {comment}
        </Text>
        {decided_at && <Text kind="small">{formatTime(decided_at)}</Text>}
      </Callout>
    ));
}

export function ChangedSinceVerdict({ subject }: { subject: Subject }): ReactNode {
  const { mine, values, history, people, milestone } = subject;
  if (!mine?.seen) return null;
  const fields = changedSince(mine.seen.values, values);
  if (fields.length === 0) return null;

  const latest = history.rows.find(({ changes }) =>
    changes.some((change) => change.item_type === subject.type && fields.some((field) => field === change.field)),
  );
  const verdict = `You ${mine.seen.verdict.toLowerCase()} ${formatTime(mine.seen.at)}.`;
  return (
    <Callout tone="warn" heading={{ title: 'Changed since your verdict', icon: 'history' }}>
      <FieldChanges
        fields={fields}
        before={mine.seen.values}
        after={values}
        names={milestone ? { ...people, [milestone.id]: milestone } : people}
      />
      <Text kind="small">
        {verdict}{' '}
        {latest && `${nameOf(history.people, latest.membership_id)} last changed it ${formatTime(latest.at)}.`}
      </Text>
    </Callout>
  );
}
