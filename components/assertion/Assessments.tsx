import type { ReactNode } from 'react';
import { View } from 'react-native';
import { changedSinceRated } from '@domain/basis';
import type { Assertion, Id, Seat } from '@domain/model';
import { mayRate } from '@domain/seats';
import { inWordOrder } from '@domain/words';
import { FollowUps } from '@/components/connected/FollowUps';
import { InView } from '@/components/connected/InView';
import { RatingLine } from '@/components/connected/RatingLine';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { IconButton } from '@/components/design/IconButton';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { holderOf, nameOf } from '@/lib/format';
import { mySeat } from '@/lib/reads/assertion';
import type { AssertionRow } from '@/lib/reads/seats';
import { BasisChanges } from './BasisChanges';
import { Evidence } from './Evidence';
import { Folded } from './Folded';
import { MyRating, type RatingProps } from './MyRating';

/** `rater` is the member whose answer the screen was opened for. */
type Props = RatingProps & { assertion: AssertionRow; rater?: Id };

const weight = ({ value }: Seat): number => (value === 'NotReady' ? 2 : Number(value === 'Concerns'));

function OtherRatings({ data, assertion, rater }: Props): ReactNode {
  const name = (seat: Seat): string => nameOf(data.people, seat.membership_id);
  const seats = data.seats.filter((seat) => seat.assertion_id === assertion.id);
  const others = seats
    .filter((seat) => seat.membership_id !== data.program.me.id)
    .sort((a, b) => weight(b) - weight(a) || inWordOrder(name(a), name(b)));
  const wanted = others.findIndex((seat) => seat.membership_id === rater);
  return (
    <>
      {(seats.length === 0 || assertion.queued) && (
        <Wrap>
          {seats.length === 0 && <StateChip state="Unassigned" />}
          {assertion.queued && <StateChip state="Queued" />}
        </Wrap>
      )}
      <Capped items={others} first={Math.max(4, wanted + 1)} noun="ratings">
        {(seat) => (
          <InView key={seat.membership_id} wanted={seat.membership_id === rater && rater}>
            <RatingLine
              holder={holderOf(data.people, seat.membership_id, undefined, seat)}
              seat={seat}
              changed={changedSinceRated(seat, assertion)}
              unconfirmed={seat.asked_again !== null}
            >
              {seat.value && <BasisChanges data={data} seat={seat} />}
              <FollowUps data={data} seat={seat} />
            </RatingLine>
          </InView>
        )}
      </Capped>
    </>
  );
}

/** The one assertion that the viewer is dealing with now. */
export function FrontCard({ onEdit, ...props }: Props & { onEdit?(): void }): ReactNode {
  const { data, assertion, ratings, rater } = props;
  const { id, statement, guidance } = assertion;
  const isSub = id !== data.top_id;
  const rates = mayRate(data.program.me, mySeat(data, id));
  const title = rates ? 'Your assessment' : 'Ratings';
  // A parent's statement stands above the card, and must not be scrolled away from someone about to answer it.
  const isWanted = rater ? rater === data.program.me.id : isSub && ratings.due !== null;
  return (
    <View role="group" aria-label={title} className="gap-3 rounded-2xl border border-accent bg-card p-4">
      <InView wanted={isWanted && id} className="gap-3">
        <Text kind="caption" color="accent">
          {title}
        </Text>
        {isSub && (
          <View className="flex-row gap-1">
            <View aria-live="polite" className="flex-1 gap-1">
              <Text kind="heading" level={3}>
                {statement}
              </Text>
              <Folded key={id} text={guidance} color="muted" />
            </View>
            {onEdit && <IconButton label="Edit sub-assertion" icon="pencil" onPress={onEdit} />}
          </View>
        )}
        <Evidence key={id} data={data} of={data.assertions.filter((one) => one.id === id || one.id === data.top_id)} />
        {rates && <MyRating {...props} inFront />}
      </InView>
      <OtherRatings key={id} {...props} />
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
      title={`${front?.parent_assertion_id || rest[0]?.id === data.top_id ? 'Also in this assertion' : 'Sub-assertions'} (${rest.length})`}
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
              <Row title={assertion.statement} onPress={() => onPick(assertion)} />
              {assertion.id !== data.top_id && (
                <>
                  {seat && !seat.value && <Folded text={assertion.guidance} color="muted" />}
                  <Evidence data={data} of={[assertion]} />
                </>
              )}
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
