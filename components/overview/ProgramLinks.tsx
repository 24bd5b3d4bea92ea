import type { ReactNode } from 'react';
import { CardTitle, LinkCard } from '@/components/design/Card';
import { LinkedText } from '@/components/design/LinkedText';
import { Section } from '@/components/design/Section';
import type { IconName } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { formatNumber } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';
import { canManage } from '@/lib/reads/parts';

function Link({ title, icon, onPress }: { title: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <LinkCard label={title} onPress={onPress}>
      <CardTitle title={title} icon={icon} chevron="right" />
    </LinkCard>
  );
}

export function ProgramLinks({ data, onSettings }: { data: OverviewRead; onSettings(): void }): ReactNode {
  const go = useGo();
  const { id, description } = data.details;
  return (
    <>
      <Link
        title={`Decisions (${formatNumber(data.decisions)})`}
        icon="balance-scale"
        onPress={() => go.navigate('Decisions', { id })}
      />
      <Link
        title={`Members (${formatNumber(data.members)})`}
        icon="users"
        onPress={() => go.navigate('Members', { id })}
      />
      {canManage(data.program) && <Link title="Program settings" icon="cog" onPress={onSettings} />}
      {description !== '' && (
        <Section title="About" icon="info-circle" secondary>
          <LinkedText selectable>{description}</LinkedText>
        </Section>
      )}
    </>
  );
}
