import { type ReactNode, useState } from 'react';
import type { FieldValues } from '@domain/model';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button } from '@/components/design/Button';
import { Footer } from '@/components/design/Footer';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { DETAIL_ROUTES } from '@/constants/routes';
import { useDebounced } from '@/hooks/useDebounced';
import { useGo } from '@/hooks/useGo';
import { useOnline } from '@/hooks/useOnline';
import { useRead } from '@/hooks/useRead';
import { detailTypeOf } from '@/lib/reads/work';
import { changedSince, type Subject } from './subject';
import { VerdictSheet } from './VerdictSheet';

const READING_MS = 5_000;

/** An approver's buttons, and after a verdict the way to their next one. */
export function VerdictBar({ subject, isFresh }: { subject: Subject; isFresh: boolean }): ReactNode {
  const { item, mine, values } = subject;
  const go = useGo();
  const [firstShown, setFirstShown] = useState<FieldValues | null>(null);
  // A stored copy that the server's reply replaces at once was never read.
  const hadTimeToRead = useDebounced(true, READING_MS, false);
  const [asking, setAsking] = useState<'Approved' | 'Rejected' | null>(null);
  if (!firstShown && (isFresh || hadTimeToRead || asking)) setFirstShown(values);
  const [decided, setDecided] = useState(false);
  const disabled = !useOnline() || item.status === 'Open';

  const standing =
    mine?.last_verdict && changedSince(mine.last_verdict.values, values).length === 0 ? mine.verdict : 'Pending';
  const pending = useRead('my_list', { list: 'approvals' }, { enabled: decided && standing !== 'Pending' }).data;
  const next = pending?.rows.find((row) => row.id !== item.id);
  const outlook = next ? `Next: ${next.title}` : pending ? 'No other approval is waiting for you.' : '';
  const note =
    item.status === 'Open'
      ? 'Verdicts open once an option is chosen.'
      : standing !== 'Pending' && `You ${standing.toLowerCase()} this. ${outlook}`;

  function done(): void {
    setDecided(true);
    setFirstShown(values);
  }

  return (
    <Footer>
      {note && (
        <Text kind="small" numberOfLines={2} className="text-center">
          {note}
        </Text>
      )}
      <NeedsConnection action="Approving or rejecting" />
      <Wrap>
        {standing !== 'Rejected' && (
          <Button
            grow={standing === 'Approved' && !next}
            kind="caution"
            icon="times"
            label="Reject"
            disabled={disabled}
            onPress={() => setAsking('Rejected')}
          />
        )}
        {standing !== 'Approved' && (
          <Button
            grow={!next}
            kind={standing === 'Pending' ? 'primary' : 'secondary'}
            icon="check"
            label="Approve"
            disabled={disabled}
            onPress={() => setAsking('Approved')}
          />
        )}
        {next && (
          <Button
            grow
            label="Next approval"
            onPress={() => go.replace(DETAIL_ROUTES[detailTypeOf(next)], { id: next.id })}
          />
        )}
      </Wrap>
      {asking && (
        <VerdictSheet
          subject={subject}
          verdict={asking}
          firstShown={firstShown ?? values}
          onDone={done}
          onClose={() => setAsking(null)}
        />
      )}
    </Footer>
  );
}
