import { type ReactNode, useState } from 'react';
import { Body } from '@/components/connected/Body';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { Columns } from '@/components/design/Columns';
import { FullTitle } from '@/components/design/Header';
import { IconButton } from '@/components/design/IconButton';
import { AddMenu } from '@/components/editors/AddMenu';
import { NewMilestone } from '@/components/editors/MilestoneEditor';
import { ProgramEditor } from '@/components/editors/ProgramEditor';
import { Figures } from '@/components/overview/Figures';
import { NextGate } from '@/components/overview/NextGate';
import { ArchivedNotice, OpenConditions, UnassignedFlag } from '@/components/overview/Notices';
import { ProgramLinks } from '@/components/overview/ProgramLinks';
import { StatusCounts } from '@/components/overview/StatusCounts';
import { Timeline } from '@/components/overview/Timeline';
import { STATES } from '@/constants/states';
import { useLookAhead } from '@/hooks/useLookAhead';
import { useRead } from '@/hooks/useRead';
import { joined } from '@/lib/format';
import type { ReadKey } from '@/lib/reads/catalog';
import type { OverviewRead } from '@/lib/reads/overview';
import { canManage } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

function gateAndList({ program, next_milestone_id: gate }: OverviewRead): ReadKey[] {
  const list: ReadKey = ['deliverables', { target: program.id, filters: {} }];
  return gate ? [['milestone', { target: gate }], list] : [list];
}

export function OverviewScreen({ route }: ScreenProps<'Overview'>): ReactNode {
  const read = useRead('overview', { target: route.params.id });
  const [sheet, setSheet] = useState<'add' | 'milestone' | 'settings' | null>(null);
  const { data } = read;
  useLookAhead(data, gateAndList);
  if (!data) return <Unloaded read={read} title="Program" />;

  const { program, details } = data;
  const close = (): void => setSheet(null);
  return (
    <Screen
      read={read}
      eyebrow={joined('Program', details.queued && STATES.Queued.label)}
      title={details.name}
      parent={{ name: 'Programs' }}
      actions={canManage(program) && <IconButton label="Add" icon="plus" onPress={() => setSheet('add')} />}
    >
      <Body read={read} wide>
        <FullTitle title={details.name} />
        {program.archived && <ArchivedNotice data={data} />}
        <Columns
          main={
            <>
              <NextGate data={data} />
              <Figures data={data} />
              <OpenConditions data={data} />
              {canManage(program) && <UnassignedFlag data={data} />}
              <Timeline data={data} onAdd={() => setSheet('milestone')} />
            </>
          }
          side={
            <>
              <StatusCounts data={data} />
              <ProgramLinks data={data} onSettings={() => setSheet('settings')} />
            </>
          }
        />
      </Body>
      {sheet === 'add' && <AddMenu program={program} onClose={close} />}
      {sheet === 'milestone' && <NewMilestone program={program} onClose={close} />}
      {sheet === 'settings' && <ProgramEditor data={data} onClose={close} />}
    </Screen>
  );
}
