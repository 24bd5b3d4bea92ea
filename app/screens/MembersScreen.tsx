import { type ReactNode, useState } from 'react';
import type { HandOverTerms } from '@domain/handOver';
import type { Id } from '@domain/model';
import { ListBody } from '@/components/connected/Body';
import { ItemCard } from '@/components/connected/ItemCard';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Footer } from '@/components/design/Footer';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Sheet } from '@/components/design/Sheet';
import { HandOverSheet, SkippedSheet } from '@/components/members/HandOverSheet';
import { InvitationMessage } from '@/components/members/InvitationMessage';
import { InviteSheet } from '@/components/members/InviteSheet';
import { LeaveButton, MemberSheet } from '@/components/members/MemberSheet';
import { STATES } from '@/constants/states';
import { useRead } from '@/hooks/useRead';
import { counted, joined } from '@/lib/format';
import type { Giver } from '@/lib/reads/members';
import { canManage, isLead } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

type Open =
  | { kind: 'invite' }
  | { kind: 'invited'; addresses: string[] }
  | { kind: 'member'; id: Id }
  | { kind: 'hand over'; giver: Giver }
  | { kind: 'handed over'; giver: Giver; terms: HandOverTerms };

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const read = useRead('members', { target: route.params.id });
  const [sheet, setSheet] = useState<Open | null>(null);
  if (!read.data) return <Unloaded read={read} title="Members" />;

  const { program, members, leavers } = read.data;
  const leads = isLead(program);
  const opened = sheet?.kind === 'member' && members.find(({ id }) => id === sheet.id);
  const close = (): void => setSheet(null);
  const handOver = (giver: Giver): void => setSheet({ kind: 'hand over', giver });
  const leftBehind = (
    <Section title="Left work behind" icon="exchange">
      <Capped items={leavers} first={3} noun="people">
        {(leaver) => (
          <Row key={leaver.id} title={leaver.name} detail="Hand over their work" onPress={() => handOver(leaver)} />
        )}
      </Capped>
    </Section>
  );
  return (
    <Screen read={read} eyebrow={program.name} title="Members" parent={{ name: 'Overview', params: route.params }}>
      <ListBody
        read={read}
        rows={members}
        above={canManage(program) && leavers.length > 0 ? leftBehind : undefined}
        below={<LeaveButton program={program} />}
      >
        {({ id, email, name, role, status }) => (
          <ItemCard
            compact
            leading={<Avatar name={name} />}
            title={name}
            detail={joined(id === program.me.id && 'You', name !== email && email)}
            chips={[status !== 'active' && STATES[status], STATES[role]]}
            onPress={leads ? (): void => setSheet({ kind: 'member', id }) : undefined}
          />
        )}
      </ListBody>
      {canManage(program) && (
        <Footer>
          <Button icon="user-plus" label="Invite member" onPress={() => setSheet({ kind: 'invite' })} />
        </Footer>
      )}
      {sheet?.kind === 'invite' && (
        <InviteSheet
          data={read.data}
          onInvited={(addresses) => addresses.length > 0 && setSheet({ kind: 'invited', addresses })}
          onClose={close}
        />
      )}
      {sheet?.kind === 'invited' && (
        <Sheet title={`Let ${counted(sheet.addresses.length, 'person', 'people')} know`} onClose={close}>
          <InvitationMessage program={program} addresses={sheet.addresses} />
        </Sheet>
      )}
      {opened && leads && (
        <MemberSheet program={program} member={opened} onHandOver={() => handOver(opened)} onClose={close} />
      )}
      {sheet?.kind === 'hand over' && (
        <HandOverSheet
          data={read.data}
          giver={sheet.giver}
          onHandedOver={(terms) => setSheet({ ...sheet, kind: 'handed over', terms })}
          onClose={close}
        />
      )}
      {sheet?.kind === 'handed over' && <SkippedSheet giver={sheet.giver} terms={sheet.terms} onClose={close} />}
    </Screen>
  );
}
