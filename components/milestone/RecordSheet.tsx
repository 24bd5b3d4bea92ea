import type { ReactNode } from 'react';
import type { RecordDetails, RecordedAssertion, RecordSummary } from '@domain/record';
import { RecordReportButton } from '@/components/connected/output/ReportButtons';
import { MoreButton } from '@/components/connected/PagedBody';
import { RatingLine } from '@/components/connected/RatingLine';
import { ScoreAndState } from '@/components/connected/ReadinessBar';
import { SetAsideList } from '@/components/connected/SetAsideList';
import { NoData } from '@/components/connected/Unloaded';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { Fact } from '@/components/design/Fact';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { STATES } from '@/constants/states';
import { useRead } from '@/hooks/useRead';
import { isolate } from '@/lib/bidi';
import { answersInWords, formatDay, formatTime, holderOf, joined } from '@/lib/format';
import { confirmedInWords } from '@/lib/obstacles';
import type { Gate } from '@/lib/reads/milestone';
import { shownStatus } from '@/lib/schedule';
import { ChangedTerms } from './Conditions';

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
            <LinkedText key={index} kind="small" selectable>
              {joined(`${approver}: ${STATES[verdict].label}`, decided_at && formatTime(decided_at), comment)}
            </LinkedText>
          ))}
        </Divided>
      )}
    </Capped>
  );
}

type Props = { gate: Gate; record: RecordSummary; title: string; onClose(): void };

/** As they stood then, conditions first. While that passing holds, each also says what has changed since. */
function RecordedFollowUps({
  gate,
  record,
  details,
}: Pick<Props, 'gate' | 'record'> & { details: RecordDetails }): ReactNode {
  const ordered = [...details.follow_ups].sort((a, b) => Number(b.is_condition) - Number(a.is_condition));
  const current = record.id === gate.records[0]?.id ? gate.follow_ups : [];
  return (
    <Capped items={ordered} first={5} noun="follow-ups">
      {(item) => {
        const now = current.find(({ deliverable_id }) => deliverable_id === item.deliverable_id);
        const kind = item.is_condition ? 'Condition' : 'Follow-up';
        return (
          <Divided key={item.deliverable_id}>
            <Row
              title={item.title}
              detail={joined(
                kind,
                isolate(item.owner ?? STATES.Unassigned.label),
                `due ${formatDay(item.target_date)}`,
              )}
              trailing={<StateChip state={shownStatus(item)} />}
            />
            {now && <ChangedTerms followUp={now} people={gate.people} shown="now" />}
          </Divided>
        );
      }}
    </Capped>
  );
}

export function RecordSheet({ gate, record, title, onClose }: Props): ReactNode {
  const read = useRead('gate_record', { target: record.id });
  const details = read.data?.details;
  const answers = read.pages.flatMap((page) => page.answers);
  const statements = new Map(answers.map(({ id, statement }) => [id, statement]));
  return (
    <Sheet title={title} onClose={onClose} footer={<RecordReportButton recordId={record.id} />}>
      {details && (
        <Text kind="heading">
          {details.name}, {formatDay(details.gate_date)}
        </Text>
      )}
      <Row
        title={answersInWords(record.breakdown)}
        detail={joined(
          `Recorded ${formatTime(record.at)}`,
          details?.confirm_asked_at && confirmedInWords(record.breakdown, read.data?.unconfirmed ?? 0),
        )}
        trailing={<ScoreAndState score={record} />}
      />
      {!read.data && <NoData read={read} />}
      {details && <RecordedFollowUps gate={gate} record={record} details={details} />}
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
