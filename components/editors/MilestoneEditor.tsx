import type { ReactNode } from 'react';
import { milestoneFields, valuesOf } from '@domain/fields';
import { TextField } from '@/components/common/TextField';
import { CommandSheet } from '@/components/shared/form/CommandSheet';
import { DateField } from '@/components/shared/form/DateField';
import { EditSheet } from '@/components/shared/form/EditSheet';
import { leave, useGo } from '@/hooks/useGo';
import type { MilestoneRead } from '@/lib/reads/milestone';
import { aboutItem, type ProgramFrame } from '@/lib/reads/parts';
import { DeleteButton } from './DeleteButton';

const inputs = (
  <>
    <TextField name="name" />
    <DateField name="gate_date" />
    <TextField name="sort_order" hint="Among gates on the same day, the lower number comes first." />
  </>
);

export function NewMilestone({ program, onClose }: { program: ProgramFrame; onClose(): void }): ReactNode {
  return (
    <CommandSheet
      repeatable
      title="New milestone"
      fields={milestoneFields}
      values={{ name: '', gate_date: '', sort_order: '' }}
      draftKey={`new-milestone:${program.id}`}
      programId={program.id}
      intent={(fields) => ({ type: 'milestone.create', target: program.id, fields })}
      done="Milestone added"
      onClose={onClose}
    >
      {inputs}
    </CommandSheet>
  );
}

export function MilestoneEditor({ data, onClose }: { data: MilestoneRead; onClose(): void }): ReactNode {
  const go = useGo();
  const { program, milestone } = data;
  return (
    <EditSheet
      title="Edit milestone"
      fields={milestoneFields}
      item={milestone}
      values={valuesOf(milestoneFields, milestone)}
      draftKey={`milestone:${milestone.id}`}
      about={aboutItem(data, milestone.id, milestone.name)}
      work={(edit) => ({ type: 'milestone.update', ...edit })}
      onClose={onClose}
    >
      {inputs}
      {milestone.state !== 'Passed' && (
        <DeleteButton
          noun="milestone"
          warning="Its assertions, ratings and gate records go with it. Its deliverables and decisions stay, without a milestone."
          intent={{ type: 'milestone.delete', target: milestone.id }}
          onDone={() => leave(go, { name: 'Overview', params: { id: program.id } })}
        />
      )}
    </EditSheet>
  );
}
