import { type ReactNode, useState } from 'react';
import { reasonFields } from '@domain/fields';
import { reasonToPass } from '@domain/record';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { CommandSheet } from '@/components/shared/form/CommandSheet';
import { NeedsConnection } from '@/components/shared/NeedsConnection';
import { ScoreAndState } from '@/components/shared/ReadinessBar';
import { SetAsideList } from '@/components/shared/SetAsideList';
import { useOnline } from '@/hooks/useOnline';
import { answersInWords } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';
import { Flagged, Remarks, Unanswered } from './Obstacles';

type Props = { gate: Gate; onClose(): void };

const REASON_FORM = { fields: reasonFields, values: { reason: '' } };

function PassSheet({ gate, onClose }: Props): ReactNode {
  const { milestone, program } = gate;
  // A reload behind the open sheet must not pass for a look. After being told of the change, it does.
  const [firstSeen, setFirstSeen] = useState<number | null>(milestone.seats_revision);
  const seats_revision = firstSeen ?? milestone.seats_revision;
  return (
    <CommandSheet
      {...REASON_FORM}
      title="Pass this gate?"
      draftKey={`pass:${milestone.id}`}
      programId={program.id}
      intent={({ reason }) => ({ type: 'milestone.pass', target: milestone.id, seats_revision, reason })}
      submit={{ label: 'Pass the gate' }}
      done="Gate passed"
      onRefused={({ kind }) => kind === 'conflict' && setFirstSeen(null)}
      onClose={onClose}
    >
      {firstSeen === null && <Callout tone="warn" lead="Reloaded." text="This is how the gate stands now." />}
      <Row
        title={milestone.name}
        detail={answersInWords(milestone.breakdown)}
        trailing={<ScoreAndState score={milestone} />}
      />
      <Remarks gate={gate} rating="NotReady" />
      <Remarks gate={gate} rating="Concerns" />
      <SetAsideList answers={gate.set_aside} />
      <Unanswered gate={gate} />
      <Flagged gate={gate} />
      <TextField
        name="reason"
        label={reasonToPass(milestone.state, gate.set_aside) ? 'Reason (required)' : 'Reason (optional)'}
        multiline
        hint="Passing freezes the ratings, and records them with your name and this reason."
      />
    </CommandSheet>
  );
}

function ReopenSheet({ gate: { milestone, program }, onClose }: Props): ReactNode {
  return (
    <CommandSheet
      {...REASON_FORM}
      title="Reopen this gate?"
      draftKey={`reopen:${milestone.id}`}
      programId={program.id}
      intent={({ reason }) => ({ type: 'milestone.reopen', target: milestone.id, reason })}
      submit={{ label: 'Reopen' }}
      done="Gate reopened"
      onClose={onClose}
    >
      <Text>People can rate again. The record of its passing stays.</Text>
      <TextField name="reason" multiline />
    </CommandSheet>
  );
}

/** A lead's passing or reopening of a gate. */
export function GateDecision({ gate }: { gate: Gate }): ReactNode {
  const [asking, setAsking] = useState<'pass' | 'reopen' | null>(null);
  const online = useOnline();
  const passed = gate.milestone.state === 'Passed';
  const close = (): void => setAsking(null);
  return (
    <>
      <Button
        kind={gate.milestone.state === 'Ready' ? 'primary' : 'secondary'}
        icon={passed ? 'unlock' : 'lock'}
        label={passed ? 'Reopen gate' : 'Mark as Passed'}
        disabled={!online}
        onPress={() => setAsking(passed ? 'reopen' : 'pass')}
      />
      <NeedsConnection action={passed ? 'Reopening' : 'Passing'} />
      {asking === 'pass' && <PassSheet gate={gate} onClose={close} />}
      {asking === 'reopen' && <ReopenSheet gate={gate} onClose={close} />}
    </>
  );
}
