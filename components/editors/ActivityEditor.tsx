import { type ReactNode, useState } from 'react';
import { activityDatesProblem } from '@domain/deliverable';
import { activityFields, valuesOf } from '@domain/fields';
import { type Activity, ACTIVITY_STATUSES, type Id } from '@domain/model';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { DateField } from '@/components/connected/form/DateField';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { SelectField } from '@/components/connected/form/SelectField';
import { MoreButton } from '@/components/connected/PagedBody';
import { NoData } from '@/components/connected/Unloaded';
import { Row } from '@/components/design/Row';
import { SearchBox } from '@/components/design/SearchBox';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { stateOptions } from '@/constants/states';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { isolate } from '@/lib/bidi';
import type { DeliverableRead } from '@/lib/reads/deliverable';
import { aboutItem, isLead, type ProgramFrame } from '@/lib/reads/parts';
import { PersonField } from './ChoiceFields';
import { DeleteButton } from './DeleteButton';

type Parent = { id: Id; title: string };
type NewProps = { program: ProgramFrame; deliverable?: Parent; onClose(): void };

const progressInputs = (
  <>
    <DateField name="start_date" />
    <DateField name="end_date" />
    <SelectField name="status" options={stateOptions(ACTIVITY_STATUSES)} />
  </>
);

function ParentPicker({ program, onPick, onClose }: NewProps & { onPick(parent: Parent): void }): ReactNode {
  const [search, setSearch] = useState('');
  const read = useRead(
    'link_choices',
    { target: program.id, kind: 'deliverable', search: useDebounced(search) },
    { keepPrevious: true },
  );
  return (
    <Sheet title="For which deliverable?" onClose={onClose}>
      <SearchBox value={search} onChangeText={setSearch} />
      {!read.data && <NoData read={read} />}
      {read.data?.rows.length === 0 && (
        <Text color="muted">No deliverable found. An activity is a step of a deliverable.</Text>
      )}
      {read.pages
        .flatMap((page) => page.rows)
        .map((row) => (
          <Row key={row.id} title={row.title} onPress={() => onPick(row)} />
        ))}
      <MoreButton list={read} label="Show more deliverables" />
    </Sheet>
  );
}

export function NewActivity(props: NewProps): ReactNode {
  const { program, onClose } = props;
  const today = useToday(program);
  const [parent, setParent] = useState(props.deliverable);
  if (!parent) return <ParentPicker {...props} onPick={setParent} />;
  return (
    <CommandSheet
      repeatable
      title="New activity"
      fields={activityFields}
      values={{ name: '', responsible_id: null, start_date: today, end_date: '', status: 'NotStarted' }}
      draftKey={`new-activity:${parent.id}`}
      programId={program.id}
      check={activityDatesProblem}
      intent={(fields) => ({ type: 'activity.create', target: parent.id, fields })}
      done="Activity added"
      onClose={onClose}
    >
      <Text color="muted">For {isolate(parent.title)}</Text>
      <TextField name="name" />
      <PersonField name="responsible_id" around={props} />
      {progressInputs}
    </CommandSheet>
  );
}

export function ActivityEditor({
  data,
  activity,
  onClose,
}: {
  data: DeliverableRead;
  activity: Activity;
  onClose(): void;
}): ReactNode {
  const leads = isLead(data.program);
  return (
    <EditSheet
      title="Update activity"
      fields={activityFields}
      item={activity}
      values={valuesOf(activityFields, activity)}
      draftKey={`activity:${activity.id}`}
      about={aboutItem(data, activity.deliverable_id, activity.name)}
      work={(edit) => ({ type: 'activity.update', ...edit })}
      check={(changes) => activityDatesProblem({ ...activity, ...changes })}
      onClose={onClose}
    >
      {leads ? <TextField name="name" /> : <Text kind="heading">{activity.name}</Text>}
      {leads && <PersonField name="responsible_id" around={data} />}
      {progressInputs}
      {leads && (
        <DeleteButton
          noun="activity"
          warning="Its history stays with the deliverable."
          intent={{ type: 'activity.delete', target: activity.id }}
          onDone={onClose}
        />
      )}
    </EditSheet>
  );
}
