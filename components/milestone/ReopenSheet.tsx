import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { reasonFields } from '@domain/fields';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { AskToConfirm } from './FormChoice';
import type { GateSheetProps } from './RecordingSheet';

const FIELDS = reasonFields.extend({ ask_to_confirm: z.boolean() });

export function ReopenSheet({ gate: { milestone, program }, onClose }: GateSheetProps): ReactNode {
  return (
    <CommandSheet
      title="Reopen this gate?"
      fields={FIELDS}
      values={{ reason: '', ask_to_confirm: false }}
      draftKey={`reopen:${milestone.id}`}
      programId={program.id}
      intent={(values) => ({ type: 'milestone.reopen', target: milestone.id, ...values })}
      submit={{ label: 'Reopen' }}
      done="Gate reopened"
      onClose={onClose}
    >
      <Text>
        People can rate again. The record of its passing stays.
        {milestone.open_conditions > 0 && ' Its conditions become ordinary follow-ups.'}
      </Text>
      <TextField name="reason" multiline />
      <AskToConfirm />
    </CommandSheet>
  );
}
