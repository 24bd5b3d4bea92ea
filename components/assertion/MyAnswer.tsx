import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { changedSinceRated } from '@domain/evidence';
import { type Assertion, type Rating, RATINGS } from '@domain/model';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Labelled } from '@/components/common/Labelled';
import { Select } from '@/components/common/Select';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { Answer } from '@/components/shared/Answer';
import { RATING_CHOICES } from '@/constants/states';
import { useAction } from '@/hooks/useAction';
import type { Answers, Input } from '@/hooks/useAnswers';
import { listed } from '@/lib/format';
import { type AssertionRead, evidenceOf, mySeat } from '@/lib/reads/assertion';
import { isFrozen } from '@/lib/reads/seats';
import { RatingButtons } from './RatingButtons';

const OPTIONS = RATINGS.map((value) => ({ value, label: RATING_CHOICES[value].label }));

export type AnswerProps = { data: AssertionRead; assertion: Assertion; answers: Answers };

function CommentBox({ assertion: { id }, answers, input }: AnswerProps & { input: Input }): ReactNode {
  const box = useRef<TextInput>(null);
  const problem = answers.problem?.id === id ? answers.problem : null;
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
        onChangeText={(comment) => answers.enter(id, { ...input, comment })}
      />
    </Labelled>
  );
}

function SecondLook({ data, assertion, answers, saved }: AnswerProps & { saved: Input }): ReactNode {
  const { start } = useAction();
  const seat = mySeat(data, assertion.id);
  const changed = seat && changedSinceRated(seat, assertion, evidenceOf(data, assertion));
  if (!changed) return null;
  const causes = [
    changed.statement && 'The statement was reworded.',
    changed.evidence.length > 0 &&
      `${listed(changed.evidence.map(({ title }) => `“${title}”`))} slipped, became at risk or was rejected.`,
  ];
  return (
    <Callout tone="warn" lead="Changed since rated." text={causes.filter(Boolean).join(' ')}>
      <Button
        kind="secondary"
        label="Confirm my rating"
        disabled={isFrozen(data)}
        onPress={() => start(() => answers.send(assertion, saved))}
      />
    </Callout>
  );
}

/** The viewer's own controls on one assertion: three buttons until it is answered, then a select. */
export function MyAnswer(props: AnswerProps & { inFront: boolean }): ReactNode {
  const { data, assertion, answers, inFront } = props;
  const frozen = isFrozen(data);
  const seat = mySeat(data, assertion.id);
  const saved = seat?.value ? { value: seat.value, comment: seat.comment ?? '' } : undefined;
  const input = answers.inputs[assertion.id];
  const shown = input ?? (inFront && !frozen ? saved : undefined);

  function pick(value: Rating): void {
    // The reason for an objection must not stay on as the comment of a Ready.
    const kept = value === 'Ready' && saved?.value !== 'Ready' ? '' : (saved?.comment ?? '');
    answers.enter(assertion.id, {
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
        <Answer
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
      {saved && !input && <SecondLook {...props} saved={saved} />}
      {shown && <CommentBox {...props} input={shown} />}
      {!shown && answers.problem?.id === assertion.id && (
        <Text kind="label" color="bad" role="alert">
          {answers.problem.message}
        </Text>
      )}
      {input && (
        <Button
          kind="quiet"
          icon="undo"
          label="Not saved yet. Undo"
          onPress={() => answers.enter(assertion.id, null)}
        />
      )}
    </>
  );
}
