import type { ReactNode } from 'react';
import { View } from 'react-native';
import { changedSinceRated } from '@domain/basis';
import type { Assertion } from '@domain/model';
import { mayRate } from '@domain/seats';
import { Button } from '@/components/common/Button';
import { Capped } from '@/components/common/Capped';
import { StateChip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Wrap } from '@/components/common/Wrap';
import { FollowUps } from '@/components/shared/FollowUps';
import { RatingLine } from '@/components/shared/RatingLine';
import { holderOf } from '@/lib/format';
import { mySeat } from '@/lib/reads/assertion';
import type { AssertionRow } from '@/lib/reads/seats';
import { BasisChanges } from './BasisChanges';
import { MyRating, type RatingProps } from './MyRating';

type Props = RatingProps & { assertion: AssertionRow };

function OtherRatings({ data, assertion }: Props): ReactNode {
  const seats = data.seats.filter((seat) => seat.assertion_id === assertion.id);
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
          <RatingLine
            key={seat.membership_id}
            holder={holderOf(data.people, seat.membership_id, undefined, seat)}
            seat={seat}
            changed={changedSinceRated(seat, assertion)}
            unconfirmed={seat.asked_again !== null}
          >
            {seat.value && <BasisChanges data={data} seat={seat} />}
            <FollowUps data={data} seat={seat} />
          </RatingLine>
        )}
      </Capped>
    </>
  );
}

/** The one assertion that the viewer is dealing with now. */
export function FrontCard({ onEdit, ...props }: Props & { onEdit?(): void }): ReactNode {
  const { data, assertion } = props;
  const rates = mayRate(data.program.me, mySeat(data, assertion.id));
  const title = rates ? 'Your assessment' : 'Ratings';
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
      {rates && <MyRating {...props} inFront />}
      <OtherRatings {...props} />
    </View>
  );
}

type ListProps = Omit<RatingProps, 'assertion'> & {
  front: Assertion | undefined;
  onPick(assertion: Assertion): void;
  onAdd?(): void;
};

/** The rest of the family, each with its ratings and, where the viewer has a seat, the same controls. */
export function FamilyList({ data, ratings, front, onPick, onAdd }: ListProps): ReactNode {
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
      <Capped
        items={rest}
        first={Math.max(12, rest.findLastIndex(({ id }) => ratings.inputs[id]) + 1)}
        noun="sub-assertions"
      >
        {(assertion) => {
          const props = { data, assertion, ratings };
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
              {seat && <MyRating {...props} inFront={false} />}
              <OtherRatings {...props} />
            </View>
          );
        }}
      </Capped>
      {add}
    </Section>
  );
}
