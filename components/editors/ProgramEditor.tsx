import type { ReactNode } from 'react';
import { programFields, valuesOf } from '@domain/fields';
import { ConfirmedCommand } from '@/components/connected/ConfirmedCommand';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { TextField } from '@/components/design/TextField';
import type { OverviewRead } from '@/lib/reads/overview';
import { aboutItem } from '@/lib/reads/parts';

const deviceTimeZone = (): string =>
  programFields.shape.time_zone.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data ?? 'UTC';

export function NewProgram({ onClose }: { onClose(): void }): ReactNode {
  return (
    <CommandSheet
      title="New program"
      fields={programFields}
      values={{ name: '', description: '', time_zone: deviceTimeZone() }}
      draftKey="new-program"
      programId={null}
      intent={(fields) => ({ type: 'program.create', fields })}
      submit={{ label: 'Create' }}
      done="Program created. You are its lead."
      onClose={onClose}
    >
      <TextField name="name" />
      <TextField name="description" multiline />
    </CommandSheet>
  );
}

export function ProgramEditor({ data, onClose }: { data: OverviewRead; onClose(): void }): ReactNode {
  const { details } = data;
  return (
    <EditSheet
      title="Program settings"
      fields={programFields}
      item={details}
      values={valuesOf(programFields, details)}
      draftKey={`program:${details.id}`}
      about={aboutItem(data, details.id, details.name)}
      work={(edit) => ({ type: 'program.update', ...edit })}
      onClose={onClose}
    >
      <TextField name="name" />
      <TextField name="description" multiline />
      <TextField name="time_zone" hint="Decides when a day ends, and so what is overdue. For example Europe/Berlin." />
      <ConfirmedCommand
        verb="Archive"
        noun="program"
        icon="archive"
        warning="It becomes read-only for everyone and sends no notifications. A lead can restore it."
        done="Program archived"
        intent={{ type: 'program.archive', target: details.id, archived: true }}
        onDone={onClose}
      />
    </EditSheet>
  );
}
