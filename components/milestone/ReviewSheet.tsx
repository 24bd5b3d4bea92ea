import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod/v3';
import { reasonFields } from '@domain/fields';
import { REVIEW_KINDS } from '@domain/record';
import { Pair } from '@/components/design/Pair';
import { TextField } from '@/components/design/TextField';
import { RECORD_LOOKS } from '@/constants/states';
import { AskToConfirm, FormChoice } from './FormChoice';
import { type GateSheetProps, RecordingSheet } from './RecordingSheet';

const FIELDS = reasonFields.extend({ kind: z.enum(REVIEW_KINDS), ask_to_confirm: z.boolean() });

export function ReviewSheet({ gate, onClose }: GateSheetProps): ReactNode {
  return (
    <RecordingSheet
      gate={gate}
      title="Record a review"
      fields={FIELDS}
      values={{ kind: 'no_go', reason: '', ask_to_confirm: false }}
      draftKey={`review:${gate.milestone.id}`}
      intent={(values, seen) => ({ type: 'milestone.review', ...seen, ...values })}
      submit={{ label: 'Record' }}
      done="Review recorded"
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Kind of review">
        <Pair>
          <FormChoice name="kind" option="no_go" title={RECORD_LOOKS.no_go.label} />
          <FormChoice name="kind" option="rehearsal" title={RECORD_LOOKS.rehearsal.label} />
        </Pair>
      </View>
      <TextField name="reason" label="Note" multiline hint="It is kept with today’s answers. Nothing is frozen." />
      <AskToConfirm />
    </RecordingSheet>
  );
}
