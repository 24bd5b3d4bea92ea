// What a reader must know before anything else on the screen.
import type { ReactNode } from 'react';
import { FieldChanges } from '@/components/connected/FieldChanges';
import { SetAsideList } from '@/components/connected/SetAsideList';
import { Callout } from '@/components/design/Callout';
import { Chip, StateChip } from '@/components/design/Chip';
import { LinkedText } from '@/components/design/LinkedText';
import { Text } from '@/components/design/Text';
import { formatTime, nameOf } from '@/lib/format';
import { shownStatus } from '@/lib/schedule';
import { changedSince, type Subject } from './subject';

export function SubjectChips({ subject: { item, mine } }: { subject: Subject }): ReactNode {
  return (
    <>
      <StateChip state={shownStatus(item)} />
      {mine?.verdict === 'Pending' && item.status !== 'Open' && <Chip label="Your approval" tone="warn" />}
      {item.queued && <StateChip state="Queued" />}
    </>
  );
}

/** The rejections that stand, and those that were set aside. */
export function Rejections({ subject: { approvals, people, set_aside } }: { subject: Subject }): ReactNode {
  const standing = approvals.filter((seat) => seat.verdict === 'Rejected');
  return (
    <>
      {standing.map(({ id, approver_id, comment, decided_at }) => (
        <Callout
          key={id}
          tone="bad"
          heading={{ title: `Rejected by ${nameOf(people, approver_id)}`, icon: 'times-circle' }}
        >
          <LinkedText color="ink" selectable>
            {comment ?? ''}
          </LinkedText>
          {decided_at && <Text kind="small">{formatTime(decided_at)}</Text>}
        </Callout>
      ))}
      <SetAsideList answers={set_aside} />
    </>
  );
}

export function ChangedSinceVerdict({ subject }: { subject: Subject }): ReactNode {
  const { mine, values, history, people, milestone } = subject;
  const last = mine?.last_verdict;
  if (!last) return null;
  const fields = changedSince(last.values, values);
  if (fields.length === 0) return null;

  const latest = history.rows.find(({ changes }) =>
    changes.some((change) => change.item_type === subject.type && fields.some((field) => field === change.field)),
  );
  const verdict = `You ${last.verdict.toLowerCase()} ${formatTime(last.at)}.`;
  return (
    <Callout tone="warn" heading={{ title: 'Changed since your verdict', icon: 'history' }}>
      {last.verdict === 'Rejected' && last.comment && (
        <Text selectable>
          <Text kind="strong">You rejected it:</Text> <LinkedText>{last.comment}</LinkedText>
        </Text>
      )}
      <FieldChanges
        fields={fields}
        before={last.values}
        after={values}
        names={{ ...people, ...subject.earlier_gates, ...(milestone && { [milestone.id]: milestone }) }}
      />
      <Text kind="small">
        {verdict}{' '}
        {latest && `${nameOf(history.people, latest.membership_id)} last changed it ${formatTime(latest.at)}.`}
      </Text>
    </Callout>
  );
}
