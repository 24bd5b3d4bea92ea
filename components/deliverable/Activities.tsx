import type { ReactNode } from 'react';
import { mayUpdateActivity } from '@domain/deliverable';
import { activityFields, valuesOf } from '@domain/fields';
import { ACTIVITY_STATUSES, type ActivityStatus, type Id } from '@domain/model';
import { InView } from '@/components/connected/InView';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Chip, StateChip } from '@/components/design/Chip';
import { Divided } from '@/components/design/Divided';
import { IconButton } from '@/components/design/IconButton';
import { Row } from '@/components/design/Row';
import { Section } from '@/components/design/Section';
import { Select } from '@/components/design/Select';
import { Text } from '@/components/design/Text';
import { stateOptions } from '@/constants/states';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatDay, holderOf, joined } from '@/lib/format';
import type { DeliverableRead } from '@/lib/reads/deliverable';
import { aboutItem, canManage } from '@/lib/reads/parts';
import { lateness } from '@/lib/schedule';

type Props = { data: DeliverableRead; onEdit(id: Id): void };

function ActivityRow({
  data,
  activity,
  onEdit,
}: Props & { activity: DeliverableRead['activities'][number] }): ReactNode {
  const { program, deliverable, people } = data;
  const { id, name, version, status, start_date, end_date } = activity;
  const { writer } = useWorkspace();
  const { start } = useAction();
  const today = useToday(program);
  const late = lateness(end_date, activity, today);

  const setStatus = (next: ActivityStatus): Promise<void> =>
    writer.queue({
      about: aboutItem(data, deliverable.id, name),
      base: valuesOf(activityFields, activity),
      work: { type: 'activity.update', target: id, version, changes: { status: next } },
    });

  const trailing = (
    <>
      {!program.archived && mayUpdateActivity(program.me, deliverable, activity) ? (
        <>
          <Select
            label={`Status of ${name}`}
            value={status}
            options={stateOptions(ACTIVITY_STATUSES)}
            onChange={(next) => start(() => setStatus(next))}
          />
          <IconButton bare label={`Edit ${name}`} icon="pencil" onPress={() => onEdit(id)} />
        </>
      ) : (
        <StateChip state={status} />
      )}
      {late && <Chip {...late} />}
      {activity.queued && <StateChip state="Queued" />}
    </>
  );
  const dates = `${formatDay(start_date, today)} – ${formatDay(end_date, today)}`;
  return (
    <Row
      title={name}
      detail={joined(holderOf(people, activity.responsible_id, program.me.id), dates)}
      trailing={trailing}
    />
  );
}

/** `focus` is the activity that the screen was opened for. */
export function Activities({ data, focus, onEdit, onAdd }: Props & { focus?: Id; onAdd(): void }): ReactNode {
  const { activities, program } = data;
  const open = activities.filter((activity) => activity.status !== 'Done');
  const focused = activities.findIndex(({ id }) => id === focus);
  const isWanted = focused >= 0 || open.some((activity) => activity.responsible_id === program.me.id);
  const title =
    activities.length > 0
      ? `Activities (${activities.length - open.length} of ${activities.length} done)`
      : 'Activities (0)';
  return (
    // A copy from the cache may not have that activity yet.
    <Section key={String(focused >= 0)} title={title} icon="tasks" secondary={!isWanted}>
      {activities.length === 0 && <Text color="muted">No activities yet. A lead can break the work into steps.</Text>}
      <Capped items={activities} first={Math.max(10, focused + 1)} noun="activities">
        {(activity, index) => (
          <Divided key={activity.id} first={index === 0}>
            <InView
              wanted={index === focused && activity.id}
              className={index === focused ? 'border-l-2 border-accent pl-2' : ''}
            >
              <ActivityRow data={data} activity={activity} onEdit={onEdit} />
            </InView>
          </Divided>
        )}
      </Capped>
      {canManage(program) && <Button kind="secondary" icon="plus" label="Add activity" onPress={onAdd} />}
    </Section>
  );
}
