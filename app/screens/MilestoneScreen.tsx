import { type ReactNode, useMemo, useState } from 'react';
import { isOpen } from '@domain/gate';
import type { Id } from '@domain/model';
import { Body } from '@/components/connected/Body';
import { Saves } from '@/components/connected/history/History';
import { GateReportButton } from '@/components/connected/output/ReportButtons';
import { Screen } from '@/components/connected/Screen';
import { StrandedDrafts } from '@/components/connected/sync/DraftList';
import { Unloaded } from '@/components/connected/Unloaded';
import { Callout } from '@/components/design/Callout';
import { Columns } from '@/components/design/Columns';
import { FullTitle } from '@/components/design/Header';
import { Section } from '@/components/design/Section';
import { NewAssertion } from '@/components/editors/AssertionEditor';
import { AssignSectionSheet } from '@/components/editors/AssignSectionSheet';
import { FollowUpHost } from '@/components/editors/FollowUpHost';
import { MilestoneEditor } from '@/components/editors/MilestoneEditor';
import { AssertionList } from '@/components/milestone/AssertionList';
import { Conditions } from '@/components/milestone/Conditions';
import { DueList } from '@/components/milestone/DueList';
import { GateBar } from '@/components/milestone/GateBar';
import { type GateChoice, GateMenu } from '@/components/milestone/GateMenu';
import { GateRecords } from '@/components/milestone/GateRecords';
import { InTheWay } from '@/components/milestone/InTheWay';
import { ReorderSheet } from '@/components/milestone/ReorderSheet';
import { ScoreCard } from '@/components/milestone/ScoreCard';
import { useRead } from '@/hooks/useRead';
import { gateOf, maySteer } from '@/lib/reads/milestone';
import type { ScreenProps } from './props';

export function MilestoneScreen({ route }: ScreenProps<'Milestone'>): ReactNode {
  const read = useRead('milestone', { target: route.params.id });
  const gate = useMemo(() => read.data && gateOf(read.data), [read.data]);
  const [sheet, setSheet] = useState<GateChoice | null>(null);
  const [assigning, setAssigning] = useState<Id | null>(null);
  if (!gate) return <Unloaded read={read} title="Milestone" />;

  const { program, milestone } = gate;
  const open = isOpen(milestone);
  const close = (): void => setSheet(null);
  const section = gate.families.find(({ top }) => top.id === assigning);
  const closedForms = open ? /^reopen:/ : /^(pass|review):/;
  const records = gate.records.length > 0 && <GateRecords gate={gate} />;
  return (
    <Screen
      read={read}
      eyebrow={program.name}
      title={milestone.name}
      parent={{ name: 'Overview', params: { id: program.id } }}
      actions={
        <>
          <GateReportButton gateId={milestone.id} />
          <GateMenu gate={gate} onChoose={setSheet} />
        </>
      }
    >
      <FollowUpHost data={gate}>
        <Body read={read} wide>
          <FullTitle title={milestone.name} />
          {milestone.deleted_at && (
            <Callout
              tone="muted"
              heading={{ title: 'Deleted', icon: 'trash-o' }}
              text="This gate counts nowhere. It is kept for the record."
            />
          )}
          <StrandedDrafts itemId={milestone.id} isReachable={(_id, key) => maySteer(gate) && !closedForms.test(key)} />
          <Columns
            main={
              <>
                <ScoreCard gate={gate} />
                {open && gate.families.length > 0 && <InTheWay gate={gate} />}
                <Conditions gate={gate} />
                {!open && records}
              </>
            }
            side={
              <>
                <AssertionList gate={gate} onChoose={setSheet} onAssign={setAssigning} />
                <DueList gate={gate} />
                <Section title="What changed" icon="history">
                  <Saves kind="milestone" id={milestone.id} title={milestone.name} first={gate.history} />
                </Section>
                {open && records}
              </>
            }
          />
        </Body>
        <GateBar gate={gate} />
      </FollowUpHost>
      {sheet === 'edit' && <MilestoneEditor data={gate} onClose={close} />}
      {sheet === 'assertion' && <NewAssertion data={gate} onClose={close} />}
      {sheet === 'reorder' && <ReorderSheet gate={gate} onClose={close} />}
      {section && <AssignSectionSheet gate={gate} family={section} onClose={() => setAssigning(null)} />}
    </Screen>
  );
}
