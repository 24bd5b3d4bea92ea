import { type ReactNode, useState } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Capped } from '@/components/common/Capped';
import { Divided } from '@/components/common/Divided';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Answer } from '@/components/shared/Answer';
import { ScoreAndState } from '@/components/shared/ReadinessBar';
import { NoData } from '@/components/shared/Unloaded';
import { useRead } from '@/hooks/useRead';
import { answersInWords, formatTime, holderOf, nameOf } from '@/lib/format';
import type { Gate, GateRecord } from '@/lib/reads/milestone';

function RecordSheet({ record, onClose }: { record: GateRecord; onClose(): void }): ReactNode {
  const read = useRead('gate_record', { target: record.id });
  return (
    <Sheet title="Ratings when passed" onClose={onClose}>
      <Row
        title={answersInWords(record.breakdown)}
        detail={`Frozen ${formatTime(record.at)}`}
        trailing={<ScoreAndState score={record} />}
      />
      {!read.data && <NoData read={read} />}
      <Capped items={read.data?.answers ?? []} first={40} noun="assertions">
        {({ id, parent_assertion_id, statement, seats }) => (
          <Divided key={id}>
            <Text kind={parent_assertion_id ? 'strong' : 'heading'}>{statement}</Text>
            {seats.map(({ membership_id, person, ...seat }) => (
              <Answer
                key={membership_id}
                holder={holderOf({ [membership_id]: person ?? undefined }, membership_id)}
                seat={seat}
              />
            ))}
          </Divided>
        )}
      </Capped>
    </Sheet>
  );
}

/** Each passing and reopening of a gate: who, when, why, and on what ratings. */
export function GateRecords({ gate: { records, people } }: { gate: Gate }): ReactNode {
  const [opened, setOpened] = useState<GateRecord | null>(null);
  return (
    <Section title={`Gate record (${records.length})`} icon="lock">
      {records.map((record, index) => {
        const passed = record.action === 'passed';
        return (
          <Divided key={record.id} first={index === 0}>
            <Row
              leading={<Avatar icon={passed ? 'lock' : 'unlock'} />}
              title={`${passed ? 'Passed' : 'Reopened'} by ${nameOf(people, record.membership_id)}`}
              detail={formatTime(record.at)}
            />
            {record.reason !== '' && <Text selectable>{record.reason}</Text>}
            {passed && (
              <>
                <Row light title={answersInWords(record.breakdown)} trailing={<ScoreAndState score={record} />} />
                <Button kind="secondary" label="Ratings when passed" onPress={() => setOpened(record)} />
              </>
            )}
          </Divided>
        );
      })}
      {opened && <RecordSheet record={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
