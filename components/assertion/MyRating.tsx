import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { changedSinceRated } from '@domain/basis';
import { type Assertion, type Rating, RATINGS, type Seat } from '@domain/model';
import { awaitsAnswer } from '@domain/seats';
import { FollowUps } from '@/components/connected/FollowUps';
import { RatingLine } from '@/components/connected/RatingLine';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Labelled } from '@/components/design/Labelled';
import { Select } from '@/components/design/Select';
import { Text } from '@/components/design/Text';
import { TextBox } from '@/components/design/TextBox';
import { RATING_CHOICES } from '@/constants/states';
import { useAction } from '@/hooks/useAction';
import type { Input, MyRatings } from '@/hooks/useMyRatings';
import { type AssertionRead, mySeat } from '@/lib/reads/assertion';
import { isFrozen } from '@/lib/reads/seats';
import { BasisChanges } from './BasisChanges';
import { RatingButtons } from './RatingButtons';

const OPTIONS = RATINGS.map((value) => ({ value, label: RATING_CHOICES[value].label }));

export type RatingProps = { data: AssertionRead; assertion: Assertion; ratings: MyRatings };

function CommentBox({ assertion, ratings, input }: RatingProps & { input: Input }): ReactNode {
  const box = useRef<TextInput>(null);
  const problem = ratings.problem?.id === assertion.id ? ratings.problem : null;
  const label = input.value === 'Ready' ? 'Comment (optional)' : 'Comment (required)';

  useEffect(() => {
    if (problem) box.current?.focus();
  }, [problem]);

  return (
    <Labelled label={label} error={problem?.message}>
      <TextBox
        ref={box}
        label={label}
        multiline
        invalid={problem !== null}
        value={input.comment}
        onChangeText={(comment) => ratings.enter(assertion, { ...input, comment })}
      />
    </Labelled>
  );
}

const ASKED = {
  confirm: 'A lead asks everyone to confirm their answers.',
  follow_up: 'The follow-up to your point is finished. Rate again, or confirm.',
};

/** Why the viewer's rating waits for them again. It counts meanwhile. */
function SecondLook({ data, assertion, ratings, seat }: RatingProps & { seat: Seat }): ReactNode {
  const { start } = useAction();
  if (!awaitsAnswer(seat, assertion)) return null;
  const changed = changedSinceRated(seat, assertion);
  return (
    <Callout
      tone={changed ? 'warn' : 'info'}
      lead={changed ? 'Changed since rated.' : undefined}
      text={seat.asked_again ? ASKED[seat.asked_again] : undefined}
    >
      <BasisChanges data={data} seat={seat} />
      <Button
        kind="secondary"
        label="Confirm my rating"
        disabled={isFrozen(data)}
        onPress={() => start(() => ratings.confirm(assertion))}
      />
    </Callout>
  );
}

/** The viewer's own controls on one assertion: three buttons until it is answered, then a select. */
export function MyRating(props: RatingProps & { inFront: boolean }): ReactNode {
  const { data, assertion, ratings, inFront } = props;
  const frozen = isFrozen(data);
  const seat = mySeat(data, assertion.id);
  const saved = seat?.value ? { value: seat.value, comment: seat.comment ?? '' } : undefined;
  const input = ratings.inputs[assertion.id];
  const shown = input ?? (inFront && !frozen ? saved : undefined);

  function pick(value: Rating): void {
    // The reason for an objection must not stay on as the comment of a Ready.
    const kept = value === 'Ready' && saved?.value !== 'Ready' ? '' : (saved?.comment ?? '');
    ratings.enter(assertion, {
      value,
      comment: input?.comment && input.comment !== saved?.comment ? input.comment : kept,
    });
  }

  return (
    <>
      {!seat && !frozen && (
        <Text kind="small">You are not an assignee here. Rating makes you one, and counts in the score.</Text>
      )}
      {seat && saved ? (
        <RatingLine
          holder="You"
          seat={shown ? { ...seat, comment: null } : seat}
          control={
            <Select
              label="Assessment"
              options={OPTIONS}
              value={(frozen ? saved : (input ?? saved)).value}
              disabled={frozen}
              onChange={pick}
            />
          }
        />
      ) : (
        <RatingButtons value={frozen ? undefined : input?.value} disabled={frozen} onPick={pick} />
      )}
      {seat && saved && !input && <SecondLook {...props} seat={seat} />}
      {shown && <CommentBox {...props} input={shown} />}
      {!shown && ratings.problem?.id === assertion.id && (
        <Text kind="label" color="bad" role="alert">
          {ratings.problem.message}
        </Text>
      )}
      {input && (
        <Button kind="quiet" icon="undo" label="Not saved yet. Undo" onPress={() => ratings.enter(assertion, null)} />
      )}
      <FollowUps data={data} seat={seat} />
    </>
  );
}
