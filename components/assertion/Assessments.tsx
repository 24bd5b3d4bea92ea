import type { ReactNode } from 'react';
import { View } from 'react-native';
import { changedSinceRated } from '@domain/evidence';
import type { Assertion } from '@domain/model';
import { Button } from '@/components/common/Button';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { Answer } from '@/components/shared/Answer';
import { holderOf } from '@/lib/format';
import { evidenceOf, mySeat } from '@/lib/reads/assertion';
import { isLead } from '@/lib/reads/parts';
import type { AssertionRow } from '@/lib/reads/seats';
import { type AnswerProps, MyAnswer } from './MyAnswer';

type Props = AnswerProps & { assertion: AssertionRow };

function OtherAnswers({ data, assertion }: Props): ReactNode {
  const seats = data.seats.filter((seat) => seat.assertion_id === assertion.id);
  const evidence = evidenceOf(data, assertion);
  const others = seats
    .filter((seat) => seat.membership_id !== data.program.me.id)
    .sort((a, b) => Number(b.value === 'NotReady') - Number(a.value === 'NotReady'));
  return (
    <>
      {(seats.length === 0 || assertion.queued) && (
        <Wrap>
          {seats.length === 0 && <StateChip state="Unassigned" />}
          {assertion.queued && <StateChip state="Queued" />}
        </Wrap>
      )}
      <Capped items={others} first={4} noun="ratings">
        {(seat) => (
          <Answer
            key={seat.membership_id}
            holder={holderOf(data.people, seat.membership_id)}
            seat={seat}
            changed={changedSinceRated(seat, assertion, evidence) !== null}
          />
        )}
      </Capped>
    </>
  );
}

/** The one assertion that the viewer is dealing with now. */
export function FrontCard({ onEdit, ...props }: Props & { onEdit?(): void }): ReactNode {
  const { data, assertion } = props;
  const mayRate = isLead(data.program) || mySeat(data, assertion.id) !== undefined;
  const title = mayRate ? 'Your assessment' : 'Ratings';
  return (
    <View role="group" aria-label={title} className="gap-3 rounded-2xl border border-accent bg-card p-4">
      <Text kind="caption" color="accent">
        {title}
      </Text>
      {assertion.id !== data.top_id && (
        <View className="flex-row gap-1">
          <View aria-live="polite" className="flex-1 gap-1">
            <Text kind="heading" level={3}>
              {assertion.statement}
            </Text>
            {assertion.guidance !== '' && <Text color="muted">{assertion.guidance}</Text>}
          </View>
          {onEdit && <IconButton label="Edit sub-assertion" icon="pencil" onPress={onEdit} />}
        </View>
      )}
      {mayRate && <MyAnswer {...props} inFront />}
      <OtherAnswers {...props} />
    </View>
  );
}

type ListProps = Omit<AnswerProps, 'assertion'> & {
  front: Assertion | undefined;
  onPick(assertion: Assertion): void;
  onAdd?(): void;
};

/** The rest of the family, each with its ratings and, where the viewer has a seat, the same controls. */
export function FamilyList({ data, answers, front, onPick, onAdd }: ListProps): ReactNode {
  const isRated = ({ id }: Assertion): boolean =>
    id !== data.top_id || data.seats.some((seat) => seat.assertion_id === id);
  const rest = data.assertions.filter((assertion) => assertion.id !== front?.id && isRated(assertion));
  const add = onAdd && <Button kind="secondary" icon="plus" label="Add sub-assertion" onPress={onAdd} />;
  if (rest.length === 0) return add;
  return (
    <Section
      title={`${front?.parent_assertion_id ? 'Also in this assertion' : 'Sub-assertions'} (${rest.length})`}
      icon="list-ul"
    >
      <Capped items={rest} first={12} noun="sub-assertions">
        {(assertion) => {
          const props = { data, assertion, answers };
          const seat = mySeat(data, assertion.id);
          return (
            <View
              key={assertion.id}
              role="group"
              aria-label={assertion.statement}
              className="gap-2 border-t border-line pt-2"
            >
              <Row
                title={assertion.statement}
                detail={seat && !seat.value ? assertion.guidance : undefined}
                onPress={() => onPick(assertion)}
              />
              {seat && <MyAnswer {...props} inFront={false} />}
              <OtherAnswers {...props} />
            </View>
          );
        }}
      </Capped>
      {add}
    </Section>
  );
}
