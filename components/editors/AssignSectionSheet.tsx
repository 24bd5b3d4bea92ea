import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { idSet } from '@domain/fields';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { Text } from '@/components/design/Text';
import { counted } from '@/lib/format';
import type { Gate, GateFamily } from '@/lib/reads/milestone';
import { PeopleField } from './ChoiceFields';

const fields = z.object({ assignee_ids: idSet.refine((ids) => ids.length > 0, 'Choose at least one person') });

type Props = { gate: Gate; family: GateFamily; onClose(): void };

export function AssignSectionSheet({ gate, family: { top, subs }, onClose }: Props): ReactNode {
  return (
    <CommandSheet
      title="Assign section"
      fields={fields}
      values={{ assignee_ids: [] }}
      draftKey={`assign-section:${top.id}`}
      programId={gate.program.id}
      intent={(values) => ({ type: 'assertion.assign_section', target: top.id, ...values })}
      submit={{ label: 'Assign' }}
      done="Section assigned"
      onClose={onClose}
    >
      <Text kind="strong">{top.statement}</Text>
      <PeopleField
        name="assignee_ids"
        around={gate}
        hint={`They are asked to rate its ${counted(subs.length, 'sub-assertion')}. Whoever is assigned already stays.`}
      />
    </CommandSheet>
  );
}
