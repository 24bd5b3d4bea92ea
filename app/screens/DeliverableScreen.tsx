import { type ReactNode, useState } from 'react';
import { mayEditCommitment } from '@domain/deliverable';
import type { Id } from '@domain/model';
import { Body } from '@/components/connected/Body';
import { ProgramStrip } from '@/components/connected/ProgramStrip';
import { Screen } from '@/components/connected/Screen';
import { StrandedDrafts } from '@/components/connected/sync/DraftList';
import { Unloaded } from '@/components/connected/Unloaded';
import { Activities } from '@/components/deliverable/Activities';
import { Brief } from '@/components/deliverable/Brief';
import { Schedule } from '@/components/deliverable/Schedule';
import { Button } from '@/components/design/Button';
import { Columns } from '@/components/design/Columns';
import { Footer } from '@/components/design/Footer';
import { IconButton } from '@/components/design/IconButton';
import { ActivityEditor, NewActivity } from '@/components/editors/ActivityEditor';
import { CommitmentEditor, DeliverableEditor } from '@/components/editors/DeliverableEditor';
import { Approvals } from '@/components/review/Approvals';
import { ChangedSinceVerdict, Rejections, SubjectChips } from '@/components/review/Standing';
import { subjectOf } from '@/components/review/subject';
import { Trail } from '@/components/review/Trail';
import { VerdictBar } from '@/components/review/VerdictBar';
import { useRead } from '@/hooks/useRead';
import { formatDay, holderOf, joined } from '@/lib/format';
import { canManage } from '@/lib/reads/parts';
import type { ScreenProps } from './props';

export function DeliverableScreen({ route }: ScreenProps<'Deliverable'>): ReactNode {
  const read = useRead('deliverable', { target: route.params.id });
  // An id stands for the editor of that activity.
  const [sheet, setSheet] = useState<'brief' | 'commitment' | 'new-activity' | Id | null>(null);
  const { data } = read;
  if (!data) return <Unloaded read={read} title="Deliverable" />;

  const { program, deliverable } = data;
  const subject = subjectOf(data);
  const activity = data.activities.find(({ id }) => id === sheet);
  const approves = !program.archived && subject.mine !== undefined;
  const close = (): void => setSheet(null);
  const update = !program.archived && mayEditCommitment(program.me, deliverable) && (
    <Button
      kind={approves ? 'secondary' : 'primary'}
      label="Update commitment"
      onPress={() => setSheet('commitment')}
    />
  );
  const hasForm = (id: Id, key: string): boolean =>
    id === deliverable.id
      ? !key.startsWith('commitment:') || update !== false
      : data.activities.some((one) => one.id === id);

  return (
    <Screen
      key={deliverable.id}
      read={read}
      chips={<SubjectChips subject={subject} />}
      title={deliverable.title}
      detail={joined(
        holderOf(data.people, deliverable.owner_id, program.me.id),
        `due ${formatDay(deliverable.target_date)}`,
        `${deliverable.pct_complete}% complete`,
      )}
      parent={{ name: 'Deliverables', params: { id: program.id } }}
      actions={
        canManage(program) && <IconButton label="Edit deliverable" icon="pencil" onPress={() => setSheet('brief')} />
      }
    >
      <ProgramStrip program={program} milestone={data.milestone} />
      <Body read={read} wide>
        <Columns
          main={
            <>
              <StrandedDrafts itemId={deliverable.id} isReachable={hasForm} />
              <Rejections subject={subject} />
              <ChangedSinceVerdict subject={subject} />
              <Brief deliverable={deliverable} />
              <Approvals subject={subject} />
              <Schedule data={data}>{approves && update}</Schedule>
            </>
          }
          side={
            <>
              <Activities
                data={data}
                focus={route.params.focus}
                onEdit={setSheet}
                onAdd={() => setSheet('new-activity')}
              />
              <Trail subject={subject} />
            </>
          }
        />
      </Body>
      {approves ? <VerdictBar subject={subject} isFresh={read.isFresh} /> : update && <Footer>{update}</Footer>}
      {sheet === 'brief' && <DeliverableEditor data={data} onClose={close} />}
      {sheet === 'commitment' && <CommitmentEditor data={data} onClose={close} />}
      {sheet === 'new-activity' && <NewActivity program={program} deliverable={deliverable} onClose={close} />}
      {activity && <ActivityEditor data={data} activity={activity} onClose={close} />}
    </Screen>
  );
}
