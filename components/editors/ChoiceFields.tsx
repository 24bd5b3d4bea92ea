// Fields that pick from a program's members and milestones. They share one request.
import { type ReactNode, useState } from 'react';
import type { Id, People } from '@domain/model';
import { hasLeft } from '@domain/seats';
import { inWordOrder, matchesSearch } from '@domain/words';
import { SelectField } from '@/components/connected/form/SelectField';
import { Labelled } from '@/components/design/Labelled';
import { Opener } from '@/components/design/Opener';
import type { Option } from '@/components/design/Select';
import { FIELDS } from '@/constants/fields';
import { STATES } from '@/constants/states';
import { useField } from '@/hooks/useField';
import { useRead } from '@/hooks/useRead';
import { holderOf, listed } from '@/lib/format';
import type { ProgramFrame } from '@/lib/reads/parts';
import { PickSheet } from './PickSheet';

/** The screen's own data names the current values before, or without, the full lists. */
export type Surroundings = { program: ProgramFrame; people?: People; milestone?: { id: Id; name: string } | null };

/** Someone who has left is offered only while they hold the place. */
const candidates = (people: People, holders: readonly (Id | null)[]): Option[] =>
  Object.entries(people)
    .filter(([id, person]) => !hasLeft(person) || holders.includes(id))
    .map(([id, person]) => ({
      value: id,
      label: `${holderOf(people, id)}${person?.status === 'invited' ? ' (invited)' : ''}`,
    }))
    .sort((a, b) => inWordOrder(a.label, b.label));

export function PersonField({
  name,
  around,
}: {
  name: 'owner_id' | 'responsible_id';
  around: Surroundings;
}): ReactNode {
  const { data } = useRead('choices', { target: around.program.id });
  const { value } = useField<Id | null>(name);
  return (
    <SelectField
      name={name}
      none={STATES.Unassigned.label}
      options={candidates({ ...around.people, ...data?.people }, [value])}
    />
  );
}

export function PeopleField({
  name,
  around,
  hint,
}: {
  name: 'assignee_ids' | 'approver_ids';
  around: Surroundings;
  hint?: string;
}): ReactNode {
  const read = useRead('choices', { target: around.program.id });
  const { value, set, error } = useField<readonly Id[]>(name);
  const [holders] = useState(value);
  const [search, setSearch] = useState<string | null>(null);
  const { label } = FIELDS[name];
  const people = { ...around.people, ...read.data?.people };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Opener
        label={label}
        text={listed(value.map((id) => holderOf(people, id))) || 'Nobody yet'}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <PickSheet
          title={label}
          read={read}
          rows={candidates(people, holders)
            .filter((option) => matchesSearch(option.label, search))
            .map((option) => ({ id: option.value, title: option.label }))}
          picked={value}
          onChange={set}
          search={search}
          onSearch={setSearch}
          onClose={() => setSearch(null)}
        />
      )}
    </Labelled>
  );
}

export function MilestoneField({ around }: { around: Surroundings }): ReactNode {
  const { data } = useRead('choices', { target: around.program.id });
  const milestones = data?.milestones ?? (around.milestone ? [around.milestone] : []);
  return (
    <SelectField
      name="milestone_id"
      none="No milestone"
      options={milestones.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
