import type { ReactNode } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Row } from '@/components/common/Row';
import { TINT } from '@/components/common/tones';
import { NeedsConnection } from '@/components/shared/NeedsConnection';
import { useCommand } from '@/hooks/useCommand';
import { useGo } from '@/hooks/useGo';
import { useOnline } from '@/hooks/useOnline';
import { counted } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';
import { isLead } from '@/lib/reads/parts';

export function ArchivedNotice({ data: { program } }: { data: OverviewRead }): ReactNode {
  const { busy, run } = useCommand('Restore program');
  const online = useOnline();
  const restore = (): Promise<void> =>
    run({ type: 'program.archive', target: program.id, archived: false }, 'Program restored');
  return (
    <Callout tone="muted" heading={{ title: 'Archived', icon: 'archive' }} text="This program is read-only.">
      {isLead(program) && (
        <>
          <Button kind="secondary" label="Restore program" busy={busy} disabled={!online} onPress={restore} />
          <NeedsConnection action="Restoring" />
        </>
      )}
    </Callout>
  );
}

export function UnassignedFlag({ data: { program, unassigned } }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  if (unassigned === 0) return null;
  return (
    <Row
      leading={<Avatar icon="user-times" tone="warn" />}
      title="Unassigned"
      detail={`${counted(unassigned, 'item needs', 'items need')} a person`}
      onPress={() => go.navigate('Unassigned', { id: program.id })}
      className={`rounded-2xl border px-4 py-3 ${TINT.warn}`}
    />
  );
}
