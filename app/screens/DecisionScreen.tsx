import { type ReactNode, useState } from 'react';
import { Body } from '@/components/connected/Body';
import { ProgramStrip } from '@/components/connected/ProgramStrip';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { Proposal } from '@/components/decision/Proposal';
import { Columns } from '@/components/design/Columns';
import { IconButton } from '@/components/design/IconButton';
import { DecisionEditor } from '@/components/editors/DecisionEditor';
import { Approvals } from '@/components/review/Approvals';
import { ChangedSinceVerdict, Rejections, SubjectChips } from '@/components/review/Standing';
import { subjectOf } from '@/components/review/subject';
import { Trail } from '@/components/review/Trail';
import { VerdictBar } from '@/components/review/VerdictBar';
import { useRead } from '@/hooks/useRead';
import { canManage } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

export function DecisionScreen({ route }: ScreenProps<'Decision'>): ReactNode {
  const read = useRead('decision', { target: route.params.id });
  const [editing, setEditing] = useState(false);
  const { data } = read;
  if (!data) return <Unloaded read={read} title="Decision" />;

  const { program, decision } = data;
  const subject = subjectOf(data);
  const main = (
    <>
      <Rejections subject={subject} />
      <ChangedSinceVerdict subject={subject} />
      <Proposal data={data} />
      <Approvals subject={subject} />
    </>
  );
  return (
    <Screen
      key={decision.id}
      read={read}
      chips={<SubjectChips subject={subject} />}
      title={decision.question}
      parent={{ name: 'Decisions', params: { id: program.id } }}
      actions={
        canManage(program) && <IconButton label="Edit decision" icon="pencil" onPress={() => setEditing(true)} />
      }
    >
      <ProgramStrip program={program} milestone={data.milestone} />
      <Body read={read} wide>
        <Columns main={main} side={<Trail subject={subject} />} />
      </Body>
      {subject.mine && !program.archived && <VerdictBar subject={subject} isFresh={read.isFresh} />}
      {editing && <DecisionEditor data={data} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
