import type { ReactNode } from 'react';
import type { z } from 'zod/v3';
import { deliverableValues, targetDateProblem } from '@domain/deliverable';
import { briefFields, commitmentFields, type DeliverableValues, newDeliverableFields } from '@domain/fields';
import { WORKING_STATUSES } from '@domain/model';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { DateField } from '@/components/connected/form/DateField';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { SelectField } from '@/components/connected/form/SelectField';
import { Pair } from '@/components/design/Pair';
import { TextField } from '@/components/design/TextField';
import { stateOptions } from '@/constants/states';
import { useField } from '@/hooks/useField';
import { leave, useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { consequencesBetween } from '@/lib/reads/consequences';
import { type DeliverableRead, overlayDeliverable } from '@/lib/reads/deliverable';
import { aboutItem, type ProgramFrame } from '@/lib/reads/parts';
import { MilestoneField, PeopleField, PersonField, type Surroundings } from './ChoiceFields';
import { DeleteButton } from './DeleteButton';

function BriefInputs({ around, children }: { around: Surroundings; children: ReactNode }): ReactNode {
  return (
    <>
      <TextField name="title" />
      <TextField name="description" multiline />
      <Pair>
        <PersonField name="owner_id" around={around} />
        <MilestoneField around={around} />
      </Pair>
      {children}
      <PeopleField name="approver_ids" around={around} />
      <TextField name="approval_guidance" multiline />
    </>
  );
}

export function NewDeliverable({ program, onClose }: { program: ProgramFrame; onClose(): void }): ReactNode {
  const go = useGo();
  const today = useToday(program);
  return (
    <CommandSheet
      repeatable
      title="New deliverable"
      fields={newDeliverableFields}
      values={{
        title: '',
        description: '',
        owner_id: null,
        milestone_id: null,
        target_date: '',
        planned_effort_h: '',
        approver_ids: [],
        approval_guidance: '',
      }}
      draftKey={`new-deliverable:${program.id}`}
      programId={program.id}
      check={(values) => targetDateProblem(values.target_date, today)}
      intent={(fields) => ({ type: 'deliverable.create', target: program.id, fields })}
      done="Deliverable added"
      onDone={(id) => go.navigate('Deliverable', { id })}
      onClose={onClose}
    >
      <BriefInputs around={{ program }}>
        <DateField name="target_date" hint="The first target date becomes the baseline." />
        <TextField name="planned_effort_h" />
      </BriefInputs>
    </CommandSheet>
  );
}

type Props = { data: DeliverableRead; onClose(): void };

const PARTS: Record<'brief' | 'commitment', { title: string; fields: z.AnyZodObject }> = {
  brief: { title: 'Edit deliverable', fields: briefFields },
  commitment: { title: 'Update commitment', fields: commitmentFields },
};

function PartSheet({ data, part, ...rest }: Props & { part: keyof typeof PARTS; children: ReactNode }): ReactNode {
  const { deliverable, approvals } = data;
  const today = useToday(data.program);
  return (
    <EditSheet
      {...PARTS[part]}
      item={deliverable}
      values={deliverableValues(deliverable, approvals)}
      draftKey={`${part}:${deliverable.id}`}
      about={aboutItem(data, deliverable.id, deliverable.title)}
      work={(edit) => ({ type: 'deliverable.update', ...edit })}
      check={(changes: Partial<DeliverableValues>) => targetDateProblem(changes.target_date, today)}
      consequences={(change) => consequencesBetween(data, overlayDeliverable(data, change))}
      {...rest}
    />
  );
}

export function DeliverableEditor({ data, onClose }: Props): ReactNode {
  const go = useGo();
  return (
    <PartSheet part="brief" data={data} onClose={onClose}>
      <BriefInputs around={data}>
        <DateField name="baseline_date" />
      </BriefInputs>
      <DeleteButton
        noun="deliverable"
        warning="Its activities, approvals and comments go with it, and assertions lose their link to it."
        intent={{ type: 'deliverable.delete', target: data.deliverable.id }}
        consequences={() => consequencesBetween(data, null)}
        onDone={() => leave(go, { name: 'Deliverables', params: { id: data.program.id } })}
      />
    </PartSheet>
  );
}

function ProgressFields(): ReactNode {
  const isComplete = useField('working_status').value === 'Complete';
  const percent = useField('pct_complete');
  return (
    <Pair>
      <SelectField
        name="working_status"
        options={stateOptions(WORKING_STATUSES)}
        onPick={(status) => status === 'Complete' && percent.set(100)}
      />
      <TextField name="pct_complete" {...(isComplete && { value: '100', readOnly: true })} />
    </Pair>
  );
}

export function CommitmentEditor(props: Props): ReactNode {
  return (
    <PartSheet part="commitment" {...props}>
      <DateField name="target_date" />
      <ProgressFields />
      <Pair>
        <TextField name="planned_effort_h" />
        <TextField name="actual_effort_h" />
      </Pair>
      <TextField name="result" multiline />
    </PartSheet>
  );
}
