import { type ReactNode, useState } from 'react';
import { addDays } from '@domain/days';
import { followUpFields } from '@domain/fields';
import type { Seat } from '@domain/model';
import { hasLeft } from '@domain/seats';
import { AddFollowUp } from '@/components/connected/FollowUps';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { DateField } from '@/components/connected/form/DateField';
import { Remark } from '@/components/connected/Remark';
import { TextField } from '@/components/design/TextField';
import { useToday } from '@/hooks/useToday';
import { maySteer } from '@/lib/reads/milestone';
import type { Seating } from '@/lib/reads/seats';
import { PersonField } from './ChoiceFields';

function NewFollowUp({ data, seat, onClose }: { data: Seating; seat: Seat; onClose(): void }): ReactNode {
  const { program, milestone, people } = data;
  const { assertion_id: target, membership_id: raised_by } = seat;
  const today = useToday(program);
  return (
    <CommandSheet
      title="New follow-up"
      fields={followUpFields}
      values={{
        title: '',
        owner_id: hasLeft(people[raised_by]) ? null : raised_by,
        target_date: milestone.gate_date > today ? milestone.gate_date : addDays(today, 7),
      }}
      draftKey={`follow-up:${raised_by}:${target}`}
      programId={program.id}
      intent={(fields) => ({ type: 'assertion.follow_up', target, raised_by, fields })}
      done="Follow-up added"
      onClose={onClose}
    >
      <Remark data={data} seat={seat} brief />
      <TextField name="title" hint="What has to be done. It becomes a deliverable of this gate." />
      <PersonField name="owner_id" around={data} />
      <DateField name="target_date" />
    </CommandSheet>
  );
}

/** Lets a lead add a follow-up to any objection or concern that is shown inside it. */
export function FollowUpHost({ data, children }: { data: Seating; children: ReactNode }): ReactNode {
  const [seat, setSeat] = useState<Seat | null>(null);
  return (
    <>
      <AddFollowUp value={maySteer(data) ? setSeat : null}>{children}</AddFollowUp>
      {seat && <NewFollowUp data={data} seat={seat} onClose={() => setSeat(null)} />}
    </>
  );
}
