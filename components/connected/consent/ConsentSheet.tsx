import { type ReactNode, useState } from 'react';
import {
  agreeingTo,
  type Consent,
  type Consequences,
  isAgainst,
  setsAside,
  type Taken,
  unseenIn,
} from '@domain/consent';
import { Avatar } from '@/components/design/Avatar';
import { Button, type ButtonProps } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { ReadOnly } from '@/components/design/ReadOnly';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { STATES } from '@/constants/states';
import { answerInWords, consequencesInWords } from '@/lib/consentWords';
import { formatTime, joined } from '@/lib/format';
import { ReasonBox } from './ReasonBox';

const FIRST_SHOWN = 5;
// Below more answers than this, the summary would be out of view.
const MOST_ABOVE_SUMMARY = 2;

function TakenAnswer({ answer, namesItem }: { answer: Taken; namesItem: boolean }): ReactNode {
  const { tone } = STATES[answer.value];
  return (
    <Callout tone={tone}>
      <Row
        leading={<Avatar name={answer.author} tone={tone} />}
        title={answerInWords(answer)}
        detail={joined(namesItem && answer.title, answer.at && formatTime(answer.at))}
      />
      {answer.comment && <Text selectable>{answer.comment}</Text>}
    </Callout>
  );
}

type Props = {
  /** For when all of the answers were shown before. */
  title: string;
  text?: string;
  /** Opens the sentences, as "Saving" does. */
  doing: string;
  consequences: Consequences;
  /** What the person had been shown, and had agreed to. */
  given: Consent;
  /** Asks for a reason even though nothing is set aside. */
  needsReason?: boolean;
  confirm: Omit<ButtonProps, 'onPress'>;
  backLabel: string;
  onConfirm(consent: Consent): void;
  onClose(): void;
};

/** Shows what a command would take away, and asks. */
export function ConsentSheet(props: Props): ReactNode {
  const { title, text, doing, consequences, given, confirm, backLabel, onConfirm, onClose } = props;
  const [reason, setReason] = useState(given.reason ?? '');
  const [tried, setTried] = useState(false);
  const needsReason = props.needsReason || setsAside(consequences);

  const { taken } = consequences;
  const unseen = unseenIn(consequences, given);
  // What is new comes first, and among that what speaks against.
  const answers = [...new Set([...unseen.filter(isAgainst), ...unseen, ...taken.filter(isAgainst)])];
  const namesItem = taken.some((answer) => answer.item_type === 'assertion' || answer.item_id !== taken[0]?.item_id);

  function agree(): void {
    setTried(true);
    if (!needsReason || reason.trim() !== '') onConfirm(agreeingTo(consequences, reason.trim()));
  }

  const summary = (
    <>
      {consequencesInWords(consequences, doing).map((sentence) => (
        <Text key={sentence.lead}>
          <Text kind="strong">{sentence.lead}</Text> {sentence.text}
        </Text>
      ))}
      {text !== undefined && <Text color="muted">{text}</Text>}
    </>
  );
  const isNews = unseen.length > 0;
  const footer = (
    <>
      {needsReason && (
        <ReadOnly value={confirm.busy === true}>
          <ReasonBox value={reason} missing={tried} onChange={setReason} />
        </ReadOnly>
      )}
      <Wrap>
        {!isNews && <Button grow kind="secondary" label={backLabel} onPress={onClose} />}
        <Button grow {...confirm} {...(isNews && { kind: 'secondary' })} onPress={agree} />
        {isNews && <Button grow label={backLabel} onPress={onClose} />}
      </Wrap>
    </>
  );

  return (
    // A new question is a new sheet, whose buttons wait again.
    <Sheet
      key={unseen[0]?.key}
      title={isNews ? 'Given since you opened this' : title}
      onClose={onClose}
      footer={footer}
    >
      {answers.length > MOST_ABOVE_SUMMARY && summary}
      <Capped items={answers} first={FIRST_SHOWN} noun="answers">
        {(answer) => <TakenAnswer key={answer.key} answer={answer} namesItem={namesItem} />}
      </Capped>
      {answers.length <= MOST_ABOVE_SUMMARY && summary}
    </Sheet>
  );
}
