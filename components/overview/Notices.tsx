import type { ReactNode } from 'react';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { stateInWords } from '@/components/connected/ReadinessBar';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Row } from '@/components/design/Row';
import { TINT } from '@/components/design/tones';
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

const FLAG = `rounded-2xl border px-4 py-3 ${TINT.warn}`;

export function UnassignedFlag({ data: { program, unassigned } }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  if (unassigned === 0) return null;
  return (
    <Row
      leading={<Avatar icon="user-times" tone="warn" />}
      title="Unassigned"
      detail={`${counted(unassigned, 'item needs', 'items need')} a person`}
      onPress={() => go.navigate('Unassigned', { id: program.id })}
      className={FLAG}
    />
  );
}

/** The gates that were passed on conditions which are not met yet. */
export function OpenConditions({ data: { milestones } }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  return milestones
    .filter(({ state, open_conditions }) => state === 'Passed' && open_conditions > 0)
    .map((gate) => (
      <Row
        key={gate.id}
        leading={<Avatar icon="level-up" tone="warn" />}
        title={gate.name}
        detail={stateInWords(gate)}
        onPress={() => go.navigate('Milestone', { id: gate.id })}
        className={FLAG}
      />
    ));
}
