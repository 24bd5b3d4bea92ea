import { type ReactNode, useState } from 'react';
import { isReview, type RecordSummary } from '@domain/record';
import { ScoreAndState } from '@/components/connected/ReadinessBar';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Divided } from '@/components/design/Divided';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { RECORD_LOOKS } from '@/constants/states';
import { answersInWords, formatTime } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';
import { RecordSheet } from './RecordSheet';

const ratingsLabel = ({ action }: RecordSummary): string =>
  isReview(action) ? 'Ratings at this review' : `Ratings when ${action}`;

/** Each record of a gate: who, when, why, and on what ratings. */
export function GateRecords({ gate }: { gate: Gate }): ReactNode {
  const { records } = gate;
  const [opened, setOpened] = useState<RecordSummary | null>(null);
  return (
    <Section title={`Gate record (${records.length})`} icon="lock">
      <Capped items={records} first={2} noun="records">
        {(record, index) => (
          <Divided key={record.id} first={index === 0}>
            <Row
              leading={<Avatar icon={RECORD_LOOKS[record.action].icon} />}
              title={`${RECORD_LOOKS[record.action].label} by ${record.by}`}
              detail={formatTime(record.at)}
            />
            {record.reason !== '' && <LinkedText selectable>{record.reason}</LinkedText>}
            {record.action !== 'reopened' && (
              <>
                <Row light title={answersInWords(record.breakdown)} trailing={<ScoreAndState score={record} />} />
                <Button kind="secondary" label={ratingsLabel(record)} onPress={() => setOpened(record)} />
              </>
            )}
          </Divided>
        )}
      </Capped>
      {opened && (
        <RecordSheet gate={gate} record={opened} title={ratingsLabel(opened)} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}
