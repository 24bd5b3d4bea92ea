import { type ReactNode, useMemo, useState } from 'react';
import { isOpen } from '@domain/gate';
import { Callout } from '@/components/common/Callout';
import { Columns } from '@/components/common/Columns';
import { FullTitle } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { NewAssertion } from '@/components/editors/AssertionEditor';
import { MilestoneEditor } from '@/components/editors/MilestoneEditor';
import { AssertionList } from '@/components/milestone/AssertionList';
import { GateDecision } from '@/components/milestone/GateDecision';
import { GateRecords } from '@/components/milestone/GateRecords';
import { InTheWay } from '@/components/milestone/InTheWay';
import { ScoreCard } from '@/components/milestone/ScoreCard';
import { Body } from '@/components/shared/Body';
import { Saves } from '@/components/shared/history/History';
import { Screen } from '@/components/shared/Screen';
import { StrandedDrafts } from '@/components/shared/sync/DraftList';
import { Unloaded } from '@/components/shared/Unloaded';
import { useRead } from '@/hooks/useRead';
import { gateOf } from '@/lib/reads/milestone';
import { canManage } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

export function MilestoneScreen({ route }: ScreenProps<'Milestone'>): ReactNode {
  const read = useRead('milestone', { target: route.params.id });
  const gate = useMemo(() => read.data && gateOf(read.data), [read.data]);
  const [sheet, setSheet] = useState<'edit' | 'assertion' | null>(null);
  if (!gate) return <Unloaded read={read} title="Milestone" />;

  const { program, milestone } = gate;
  const manages = canManage(program) && !milestone.deleted_at;
  const close = (): void => setSheet(null);
  return (
    <Screen
      read={read}
      eyebrow={program.name}
      title={milestone.name}
      parent={{ name: 'Overview', params: { id: program.id } }}
      actions={manages && <IconButton label="Edit milestone" icon="pencil" onPress={() => setSheet('edit')} />}
    >
      <Body read={read} wide>
        <FullTitle title={milestone.name} />
        {milestone.deleted_at && (
          <Callout
            tone="muted"
            heading={{ title: 'Deleted', icon: 'trash-o' }}
            text="This gate counts nowhere. It is kept for the record."
          />
        )}
        <StrandedDrafts itemId={milestone.id} isReachable={() => manages} />
        <Columns
          main={
            <>
              <ScoreCard gate={gate} />
              {isOpen(milestone) && gate.families.length > 0 && <InTheWay gate={gate} />}
              {gate.records.length > 0 && <GateRecords gate={gate} />}
            </>
          }
          side={
            <>
              <AssertionList gate={gate} onAdd={() => setSheet('assertion')} />
              <Section title="What changed" icon="history">
                <Saves kind="milestone" id={milestone.id} title={milestone.name} first={gate.history} />
              </Section>
              {manages && <GateDecision gate={gate} />}
            </>
          }
        />
      </Body>
      {sheet === 'edit' && <MilestoneEditor data={gate} onClose={close} />}
      {sheet === 'assertion' && <NewAssertion data={gate} onClose={close} />}
    </Screen>
  );
}
