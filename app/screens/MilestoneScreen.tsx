import { type ReactNode, useMemo, useState } from 'react';
import { Columns } from '@/components/common/Columns';
import { FullTitle } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { NewAssertion } from '@/components/editors/AssertionEditor';
import { MilestoneEditor } from '@/components/editors/MilestoneEditor';
import { AssertionList } from '@/components/milestone/AssertionList';
import { GateDecision } from '@/components/milestone/GateDecision';
import { GateRecords } from '@/components/milestone/GateRecords';
import { InTheWay } from '@/components/milestone/InTheWay';
import { ScoreCard } from '@/components/milestone/ScoreCard';
import { Body } from '@/components/shared/Body';
import { Screen } from '@/components/shared/Screen';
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
  const close = (): void => setSheet(null);
  return (
    <Screen
      read={read}
      eyebrow={program.name}
      title={milestone.name}
      parent={{ name: 'Overview', params: { id: program.id } }}
      actions={
        canManage(program) && <IconButton label="Edit milestone" icon="pencil" onPress={() => setSheet('edit')} />
      }
    >
      <Body read={read} wide>
        <FullTitle title={milestone.name} />
        <Columns
          main={
            <>
              <ScoreCard gate={gate} />
              {milestone.state !== 'Passed' && gate.families.length > 0 && <InTheWay gate={gate} />}
              {gate.records.length > 0 && <GateRecords gate={gate} />}
            </>
          }
          side={
            <>
              <AssertionList gate={gate} onAdd={() => setSheet('assertion')} />
              {canManage(program) && <GateDecision gate={gate} />}
            </>
          }
        />
      </Body>
      {sheet === 'edit' && <MilestoneEditor data={gate} onClose={close} />}
      {sheet === 'assertion' && <NewAssertion data={gate} onClose={close} />}
    </Screen>
  );
}
