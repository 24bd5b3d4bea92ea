import { type ReactNode, useState } from 'react';
import { remarkFields, remarkProblem } from '@domain/fields';
import type { FieldValues } from '@domain/model';
import { FieldChanges } from '@/components/connected/FieldChanges';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { Callout } from '@/components/design/Callout';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { STATES } from '@/constants/states';
import { useNames } from '@/hooks/useNames';
import { Guidance } from './Approvals';
import { changedSince, type Subject } from './subject';

type Props = {
  subject: Subject;
  verdict: 'Approved' | 'Rejected';
  /** The item as the screen first showed it. A reload may have changed it under the reader since. */
  firstShown: FieldValues;
  onDone(): void;
  onClose(): void;
};

export function VerdictSheet({ verdict, firstShown, onDone, onClose, ...props }: Props): ReactNode {
  // Held from the moment the sheet opens, so that the verdict carries the version that was on screen.
  const [subject] = useState(props.subject);
  const { type, item, program, values } = subject;
  const approving = verdict === 'Approved';
  const unseen = changedSince(firstShown, values);
  const names = useNames(program.id, unseen);

  return (
    <CommandSheet
      title={`${approving ? 'Approve' : 'Reject'} this ${type}?`}
      fields={remarkFields}
      values={{ comment: '' }}
      draftKey={`${verdict}:${item.id}`}
      programId={program.id}
      intent={({ comment }) => ({
        type: 'approval.decide',
        item_type: type,
        target: item.id,
        version: item.version,
        replaces: props.subject.mine?.version,
        verdict,
        comment,
      })}
      by={program.me.id}
      check={({ comment }) => remarkProblem(verdict, comment)}
      submit={approving ? { label: 'Approve' } : { label: 'Reject', kind: 'danger' }}
      done={`You ${verdict.toLowerCase()} this ${type}`}
      onDone={onDone}
      onRefused={({ kind }) => kind === 'conflict' && onClose()}
      onClose={onClose}
    >
      <Text kind="heading">{subject.title}</Text>
      {unseen.length > 0 && (
        <Callout tone="warn" heading={{ title: 'Changed since you opened it', icon: 'history' }}>
          <FieldChanges fields={unseen} before={firstShown} after={values} names={names} />
        </Callout>
      )}
      <Guidance subject={subject} />
      {approving && 'working_status' in item && item.working_status !== 'Complete' && (
        <Callout
          tone="warn"
          lead="This is not complete yet."
          text={`Its status is ${STATES[item.working_status].label}, with ${item.pct_complete}% done. You will be asked again when its commitment changes.`}
        />
      )}
      <TextField name="comment" label={approving ? 'Comment (optional)' : 'Comment (required)'} multiline />
    </CommandSheet>
  );
}
