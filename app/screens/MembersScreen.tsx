import { type ReactNode, useState } from 'react';
import type { Id } from '@domain/model';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { InviteSheet } from '@/components/members/InviteSheet';
import { LeaveButton, MemberSheet } from '@/components/members/MemberSheet';
import { ListBody } from '@/components/shared/Body';
import { ItemCard } from '@/components/shared/ItemCard';
import { Screen } from '@/components/shared/Screen';
import { Unloaded } from '@/components/shared/Unloaded';
import { STATES } from '@/constants/states';
import { useRead } from '@/hooks/useRead';
import { joined } from '@/lib/format';
import { canManage, isLead } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const read = useRead('members', { target: route.params.id });
  // An id stands for that member's sheet.
  const [sheet, setSheet] = useState<'invite' | Id | null>(null);
  if (!read.data) return <Unloaded read={read} title="Members" />;

  const { program, members } = read.data;
  const leads = isLead(program);
  const opened = members.find(({ id }) => id === sheet);
  const close = (): void => setSheet(null);
  return (
    <Screen read={read} eyebrow={program.name} title="Members" parent={{ name: 'Overview', params: route.params }}>
      <ListBody read={read} rows={members} below={<LeaveButton program={program} />}>
        {({ id, email, name, role, status }) => (
          <ItemCard
            compact
            leading={<Avatar name={name} />}
            title={name}
            detail={joined(id === program.me.id && 'You', name !== email && email)}
            chips={[status !== 'active' && STATES[status], STATES[role]]}
            onPress={leads ? (): void => setSheet(id) : undefined}
          />
        )}
      </ListBody>
      {canManage(program) && (
        <Footer>
          <Button icon="user-plus" label="Invite member" onPress={() => setSheet('invite')} />
        </Footer>
      )}
      {sheet === 'invite' && <InviteSheet data={read.data} onInvited={setSheet} onClose={close} />}
      {opened && leads && <MemberSheet program={program} member={opened} onClose={close} />}
    </Screen>
  );
}
