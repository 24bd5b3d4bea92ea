import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { invitationFields } from '@domain/fields';
import { ROLES } from '@domain/model';
import type { Refusal } from '@domain/refusal';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { SelectField } from '@/components/connected/form/SelectField';
import { TextField } from '@/components/design/TextField';
import { stateOptions, STATES } from '@/constants/states';
import { useField } from '@/hooks/useField';
import { joined } from '@/lib/format';
import { inviteList, toBeTold } from '@/lib/invitations';
import type { ReadData } from '@/lib/reads/catalog';
import type { Member } from '@/lib/reads/members';
import { Listing } from './Listing';

/** `email` holds one address or a whole list, as it was typed. */
const listFields = invitationFields.extend({ email: z.string() });

function Preview({ members }: { members: Member[] }): ReactNode {
  const { value, error } = useField<string>('email');
  const { fresh, there, unread } = inviteList(value, members);
  // A first address that is still being typed is no mistake yet.
  if (fresh.length + there.length === 0 && !error) return null;
  return (
    <>
      <Listing
        tone="bad"
        icon="exclamation-triangle"
        title="Not an address"
        rows={unread.map((title) => ({ title }))}
      />
      <Listing
        tone="good"
        icon="user-plus"
        title="New"
        rows={fresh.map(({ name, email }) => (name ? { title: name, detail: email } : { title: email }))}
      />
      <Listing
        tone="muted"
        icon="check"
        title="Already there"
        rows={there.map(({ name, email, role, status }) => ({
          title: name,
          detail: joined(name !== email && email, STATES[status === 'active' ? role : status].label),
        }))}
      />
    </>
  );
}

type Props = { data: ReadData['members']; onInvited(addresses: string[]): void; onClose(): void };

export function InviteSheet({ data: { program, members }, onInvited, onClose }: Props): ReactNode {
  function check({ email }: { email: string }): Refusal | null {
    const { problem } = inviteList(email, members);
    return problem ? { kind: 'invalid', field: 'email', message: problem } : null;
  }

  return (
    <CommandSheet
      title="Invite people"
      fields={listFields}
      values={{ email: '', role: 'stakeholder' }}
      draftKey={`invite:${program.id}`}
      programId={program.id}
      check={check}
      intent={({ email, role }) => ({
        type: 'member.invite_many',
        target: program.id,
        role,
        people: inviteList(email, members).fresh,
      })}
      submit={{ label: 'Invite' }}
      done="Invited"
      onDone={(_id, values) => values && onInvited(toBeTold(inviteList(values.email, members)))}
      onClose={onClose}
    >
      <TextField
        name="email"
        multiline
        className="max-h-40"
        hint="One address, or a pasted list such as Ann Lee <ann@company.com>. Each invitation waits for whoever signs in with its address."
      />
      <SelectField
        name="role"
        options={stateOptions(ROLES)}
        hint="Stakeholders rate, update and approve what is theirs. Leads also run the program."
      />
      <Preview members={members} />
    </CommandSheet>
  );
}
