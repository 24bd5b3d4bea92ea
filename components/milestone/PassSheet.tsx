import { type ReactNode, useMemo } from 'react';
import { isFinished } from '@domain/deliverable';
import { idSet, reasonFields } from '@domain/fields';
import { reasonToPass } from '@domain/record';
import { SetAsideList } from '@/components/connected/SetAsideList';
import { Labelled } from '@/components/design/Labelled';
import { TextField } from '@/components/design/TextField';
import { useToday } from '@/hooks/useToday';
import { ownerAndDate } from '@/lib/due';
import { obstaclesOf } from '@/lib/obstacles';
import { TroubledItems } from './DueList';
import { FormChoice } from './FormChoice';
import { Flagged, Remarks } from './Obstacles';
import { type GateSheetProps, RecordingSheet } from './RecordingSheet';
import { Unanswered } from './Unanswered';

const FIELDS = reasonFields.extend({ condition_ids: idSet });

export function PassSheet({ gate, onClose }: GateSheetProps): ReactNode {
  const { milestone } = gate;
  const today = useToday(gate.program);
  const parts = useMemo(() => ({ gate, obstacles: obstaclesOf(gate, today) }), [gate, today]);
  const offered = gate.follow_ups.map(({ deliverable }) => deliverable).filter((item) => !isFinished(item));
  const needsReason = reasonToPass(milestone.state, gate.set_aside);
  return (
    <RecordingSheet
      gate={gate}
      title="Pass this gate?"
      fields={FIELDS}
      values={{ reason: '', condition_ids: [] }}
      draftKey={`pass:${milestone.id}`}
      intent={({ reason, condition_ids }, seen) => ({
        type: 'milestone.pass',
        ...seen,
        reason,
        // A draft can name a follow-up that has been finished or deleted since.
        condition_ids: condition_ids.filter((named) => offered.some(({ id }) => id === named)),
      })}
      check={({ reason }) =>
        needsReason && !reason ? { kind: 'invalid', field: 'reason', message: needsReason } : null
      }
      submit={{ label: 'Pass the gate' }}
      done="Gate passed"
      onClose={onClose}
    >
      <Remarks {...parts} />
      <SetAsideList answers={gate.set_aside} />
      <TroubledItems gate={gate} items={parts.obstacles.troubled} />
      <Flagged {...parts} />
      <Unanswered {...parts} />
      {offered.length > 0 && (
        <Labelled
          label="Conditions"
          hint="Tick the follow-ups on which the gate passes. It shows them until they are finished."
        >
          {offered.map((item) => (
            <FormChoice
              key={item.id}
              name="condition_ids"
              option={item.id}
              title={item.title}
              detail={ownerAndDate(item, gate, today)}
            />
          ))}
        </Labelled>
      )}
      <TextField
        name="reason"
        label={needsReason ? 'Reason (required)' : 'Reason (optional)'}
        multiline
        hint="Passing freezes the ratings, and records them with your name and this reason."
      />
    </RecordingSheet>
  );
}
