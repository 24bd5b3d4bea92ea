import type { ReactNode } from 'react';
import { invitationFields } from '@domain/fields';
import { type Id, ROLES } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { TextField } from '@/components/common/TextField';
import { CommandSheet } from '@/components/shared/form/CommandSheet';
import { SelectField } from '@/components/shared/form/SelectField';
import { stateOptions } from '@/constants/states';
import type { ReadData } from '@/lib/reads/catalog';

type Props = { data: ReadData['members']; onInvited(id: Id): void; onClose(): void };

export function InviteSheet({ data: { program, members }, onInvited, onClose }: Props): ReactNode {
  // The server would change nothing, and the lead should know that.
  function alreadyThere({ email }: { email: string }): Refusal | null {
    const status = members.find((member) => member.email === email && member.status !== 'declined')?.status;
    if (!status) return null;
    return {
      kind: 'invalid',
      field: 'email',
      message: `This person is already ${status === 'active' ? 'a member' : 'invited'}`,
    };
  }

  return (
    <CommandSheet
      repeatable
      title="Invite someone"
      fields={invitationFields}
      values={{ email: '', role: 'stakeholder' }}
      draftKey={`invite:${program.id}`}
      programId={program.id}
      check={alreadyThere}
      intent={(fields) => ({ type: 'member.invite', target: program.id, fields })}
      submit={{ label: 'Invite' }}
      done="Invitation added"
      onDone={onInvited}
      onClose={onClose}
    >
      <TextField name="email" hint="The invitation waits for whoever signs in with this address." />
      <SelectField
        name="role"
        options={stateOptions(ROLES)}
        hint="Stakeholders rate, update and approve what is theirs. Leads also run the program."
      />
    </CommandSheet>
  );
}
