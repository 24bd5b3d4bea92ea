import { type ReactNode, useState } from 'react';
import { type Role, ROLES } from '@domain/model';
import { ConfirmedCommand } from '@/components/connected/ConfirmedCommand';
import { sayStillSending } from '@/components/connected/form/FormSheet';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { StateChip } from '@/components/design/Chip';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { Labelled } from '@/components/design/Labelled';
import { Row } from '@/components/design/Row';
import { Select } from '@/components/design/Select';
import { Sheet } from '@/components/design/Sheet';
import { stateOptions } from '@/constants/states';
import { useCommand } from '@/hooks/useCommand';
import { useGo } from '@/hooks/useGo';
import { useOnline } from '@/hooks/useOnline';
import { isolate } from '@/lib/bidi';
import type { Member } from '@/lib/reads/members';
import type { ProgramFrame } from '@/lib/reads/parts';
import { InvitationMessage } from './InvitationMessage';

const WHAT_STAYS = 'Owned deliverables and activities become Unassigned. Ratings, verdicts and history stay.';

const REMOVALS = {
  invited: {
    verb: 'Withdraw',
    noun: 'invitation',
    done: 'Invitation withdrawn',
    warning: 'Anything assigned to them becomes Unassigned.',
  },
  active: {
    verb: 'Remove',
    noun: 'member',
    done: 'Member removed',
    warning: `They lose access at once. ${WHAT_STAYS}`,
  },
};

export function LeaveButton({ program }: { program: ProgramFrame }): ReactNode {
  const go = useGo();
  return (
    <ConfirmedCommand
      verb="Leave"
      noun="program"
      icon="sign-out"
      warning={`You lose access until a lead invites you again. ${WHAT_STAYS}`}
      done="You left the program"
      intent={{ type: 'member.remove', target: program.me.id }}
      onDone={() => go.reset({ routes: [{ name: 'Programs' }] })}
    />
  );
}

type Props = { program: ProgramFrame; member: Member };

/** Giving up one's own lead asks first, because only another lead can undo it. */
function RoleField({ program, member: { id: target, name, role } }: Props): ReactNode {
  const { busy, run } = useCommand(`Role of ${isolate(name)}`);
  const [asking, setAsking] = useState(false);
  const offline = !useOnline();
  const change = (next: Role): Promise<void> =>
    run({ type: 'member.set_role', target, role: next }, 'Role changed').then(() => setAsking(false));

  function stopAsking(): void {
    if (busy) sayStillSending();
    setAsking(false);
  }

  return (
    <Labelled label="Role">
      <Select
        label="Role"
        value={role}
        options={stateOptions(ROLES)}
        disabled={offline || busy}
        onChange={(next) => (target === program.me.id ? setAsking(true) : change(next))}
      />
      {asking && (
        <ConfirmSheet
          title="Stop being a lead?"
          text="You can then no longer edit the program, pass its gates or manage its members. Only another lead can make you one again."
          confirm={{
            kind: 'danger',
            label: 'Become a stakeholder',
            busy,
            disabled: offline,
            onPress: () => change('stakeholder'),
          }}
          onClose={stopAsking}
        />
      )}
    </Labelled>
  );
}

/** What a lead can do about one member. */
export function MemberSheet({
  program,
  member,
  onHandOver,
  onClose,
}: Props & { onHandOver(): void; onClose(): void }): ReactNode {
  const { id: target, name, email, role, status } = member;
  const { busy, run } = useCommand(`Invite ${isolate(name)} again`);
  const disabled = !useOnline() || busy;
  const handOver = !program.archived && (
    <Button kind="secondary" icon="exchange" label="Hand over work" onPress={onHandOver} />
  );
  return (
    <Sheet title={status === 'active' ? 'Member' : 'Invitation'} onClose={onClose}>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={name.includes(email) ? undefined : email}
        trailing={<StateChip state={status} />}
      />
      {status === 'invited' && !program.archived && <InvitationMessage program={program} addresses={[email]} />}
      {status === 'invited' || status === 'active' ? (
        <>
          <RoleField program={program} member={member} />
          {handOver}
          {target !== program.me.id && (
            <ConfirmedCommand
              {...REMOVALS[status]}
              icon="user-times"
              intent={{ type: 'member.remove', target }}
              onDone={onClose}
            />
          )}
        </>
      ) : (
        <>
          {handOver}
          <Button
            label="Invite again"
            disabled={disabled || program.archived}
            onPress={() => run({ type: 'member.invite', target: program.id, fields: { email, role } }, 'Invited again')}
          />
        </>
      )}
    </Sheet>
  );
}
