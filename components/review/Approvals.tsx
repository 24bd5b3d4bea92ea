import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Approval } from '@domain/model';
import { inWordOrder } from '@domain/words';
import { Avatar } from '@/components/design/Avatar';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { StateChip } from '@/components/design/Chip';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { formatTime, holderOf, joined, nameOf } from '@/lib/format';
import type { Subject } from './subject';

const RESET_CAUSES = { edit: 'by an edit', rejecter_dropped: 'when an approver who rejected was dropped' };

function whyInWords({ decided_at, reset_at, reset_cause }: Approval): string {
  if (decided_at) return `Decided ${formatTime(decided_at)}`;
  return reset_at && reset_cause ? `Reset ${formatTime(reset_at)} ${RESET_CAUSES[reset_cause]}` : 'No verdict yet';
}

export function Guidance({ subject: { item } }: { subject: Subject }): ReactNode {
  return (
    item.approval_guidance !== '' && (
      <Callout tone="accent" heading={{ title: 'Guidance', icon: 'compass' }}>
        <LinkedText selectable>{item.approval_guidance}</LinkedText>
      </Callout>
    )
  );
}

export function Approvals({ subject }: { subject: Subject }): ReactNode {
  const { item, approvals, people, program, set_aside } = subject;
  const approved = approvals.filter((seat) => seat.verdict === 'Approved').length;
  const byName = [...approvals].sort((a, b) =>
    inWordOrder(nameOf(people, a.approver_id), nameOf(people, b.approver_id)),
  );
  return (
    <Section title={approvals.length > 0 ? `Approvals (${approved} of ${approvals.length})` : 'Approvals'} icon="gavel">
      {approvals.length > 0 ? (
        <Guidance subject={subject} />
      ) : (
        <Text>{set_aside.length > 0 ? 'No approver is left.' : 'No approval required'}</Text>
      )}
      <Capped items={byName} first={8} noun="approvers">
        {(seat) => (
          <View key={seat.approver_id} className="gap-1">
            <Row
              leading={<Avatar name={nameOf(people, seat.approver_id)} />}
              title={holderOf(people, seat.approver_id, program.me.id, seat)}
              detail={joined(
                'owner_id' in item && item.owner_id === seat.approver_id && 'Also the owner',
                whyInWords(seat),
              )}
              trailing={<StateChip state={seat.verdict} />}
            />
            {seat.comment && (
              <LinkedText selectable className="pl-11">
                {seat.comment}
              </LinkedText>
            )}
          </View>
        )}
      </Capped>
    </Section>
  );
}
