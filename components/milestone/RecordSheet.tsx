import type { ReactNode } from 'react';
import type { RecordDetails, RecordedAssertion, RecordSummary } from '@domain/record';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { Divided } from '@/components/common/Divided';
import { Fact } from '@/components/common/Fact';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { MoreButton } from '@/components/shared/PagedBody';
import { RatingLine } from '@/components/shared/RatingLine';
import { ScoreAndState } from '@/components/shared/ReadinessBar';
import { SetAsideList } from '@/components/shared/SetAsideList';
import { NoData } from '@/components/shared/Unloaded';
import { STATES } from '@/constants/states';
import { useRead } from '@/hooks/useRead';
import { answersInWords, formatDay, formatTime, holderOf, joined } from '@/lib/format';
import { shownStatus } from '@/lib/schedule';

function Recorded({ assertion, section }: { assertion: RecordedAssertion; section: string | undefined }): ReactNode {
  const { parent_assertion_id, statement, guidance, seats } = assertion;
  return (
    <Divided>
      <Text kind={parent_assertion_id ? 'strong' : 'heading'}>{statement}</Text>
      <Capped items={seats} first={10} noun="ratings">
        {({ membership_id, person, rated_on, unconfirmed, ...seat }) => (
          <RatingLine
            key={membership_id}
            holder={holderOf({ [membership_id]: person ?? undefined }, membership_id, undefined, seat)}
            seat={seat}
            changed={rated_on !== undefined}
            unconfirmed={unconfirmed}
          >
            {rated_on && rated_on.statement !== statement && <Fact label="Rated as">{rated_on.statement}</Fact>}
            {rated_on?.section && rated_on.section !== section && <Fact label="Rated under">{rated_on.section}</Fact>}
            {rated_on && rated_on.guidance !== guidance && (
              <Fact label="Guidance when rated">{rated_on.guidance || 'None'}</Fact>
            )}
          </RatingLine>
        )}
      </Capped>
    </Divided>
  );
}

function Evidence({ evidence }: { evidence: NonNullable<RecordDetails['evidence']> }): ReactNode {
  return (
    <Capped items={evidence} first={5} noun="evidence">
      {(item) => (
        <Divided key={item.id}>
          <Row title={item.title} detail="Evidence" trailing={<StateChip state={shownStatus(item)} />} />
          {item.verdicts.map(({ approver, verdict, comment, decided_at }, index) => (
            <Text key={index} kind="small" selectable>
              {joined(`${approver}: ${STATES[verdict].label}`, decided_at && formatTime(decided_at), comment)}
            </Text>
          ))}
        </Divided>
      )}
    </Capped>
  );
}

export function RecordSheet({
  record,
  title,
  onClose,
}: {
  record: RecordSummary;
  title: string;
  onClose(): void;
}): ReactNode {
  const read = useRead('gate_record', { target: record.id });
  const details = read.data?.details;
  const answers = read.pages.flatMap((page) => page.answers);
  const statements = new Map(answers.map(({ id, statement }) => [id, statement]));
  return (
    <Sheet title={title} onClose={onClose}>
      {details && (
        <Text kind="heading">
          {details.name}, {formatDay(details.gate_date)}
        </Text>
      )}
      <Row
        title={answersInWords(record.breakdown)}
        detail={`Frozen ${formatTime(record.at)}`}
        trailing={<ScoreAndState score={record} />}
      />
      {!read.data && <NoData read={read} />}
      <SetAsideList answers={details?.set_aside ?? []} />
      <Evidence evidence={details?.evidence ?? []} />
      {answers.map((assertion) => (
        <Recorded
          key={assertion.id}
          assertion={assertion}
          section={statements.get(assertion.parent_assertion_id ?? '')}
        />
      ))}
      <MoreButton list={read} label="Show more assertions" />
    </Sheet>
  );
}
