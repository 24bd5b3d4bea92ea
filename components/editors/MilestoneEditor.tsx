import type { ReactNode } from 'react';
import { isAgainst } from '@domain/consent';
import { milestoneFields, valuesOf } from '@domain/fields';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { DateField } from '@/components/connected/form/DateField';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { Callout } from '@/components/design/Callout';
import { TextField } from '@/components/design/TextField';
import { leave, useGo } from '@/hooks/useGo';
import { consequencesBetween } from '@/lib/reads/consequences';
import type { MilestoneRead } from '@/lib/reads/milestone';
import { aboutItem, type ProgramFrame } from '@/lib/reads/parts';
import { DeleteButton } from './DeleteButton';

function Inputs({ passed = false }: { passed?: boolean }): ReactNode {
  return (
    <>
      {passed ? (
        <Callout tone="accent" lead="This gate is Passed." text="Its name and date are frozen until it is reopened." />
      ) : (
        <>
          <TextField name="name" />
          <DateField name="gate_date" />
        </>
      )}
      <TextField name="sort_order" hint="Among gates on the same day, the lower number comes first." />
    </>
  );
}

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
      <Inputs />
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
      <Inputs passed={milestone.state === 'Passed'} />
      {milestone.state !== 'Passed' && (
        <DeleteButton
          noun="milestone"
          warning="If it was ever rated or has a record, it stays readable under Deleted gates. Its deliverables and decisions stay, without a milestone."
          intent={{ type: 'milestone.delete', target: milestone.id }}
          consequences={() => consequencesBetween(data, null)}
          needsReason={data.records.length + data.set_aside.length > 0 || data.seats.some(isAgainst)}
          onDone={() => leave(go, { name: 'Overview', params: { id: program.id } })}
        />
      )}
    </EditSheet>
  );
}
