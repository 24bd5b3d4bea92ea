import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { id as idRule } from '@domain/fields';
import { DELIVERABLE_STATUSES, type Milestone } from '@domain/model';
import { Icon } from '@/components/design/Icon';
import { Pair } from '@/components/design/Pair';
import { SearchBox } from '@/components/design/SearchBox';
import { Select } from '@/components/design/Select';
import { Text } from '@/components/design/Text';
import { OUTLINE } from '@/components/design/tones';
import { Touchable } from '@/components/design/Touchable';
import { Wrap } from '@/components/design/Wrap';
import type { DeliverableFilters } from '@/constants/routes';
import { stateOptions } from '@/constants/states';
import { useDebounced } from '@/hooks/useDebounced';
import { Unsearched } from './Unsearched';

const STATUSES = [{ value: '', label: 'Any status' }, ...stateOptions(DELIVERABLE_STATUSES)];
const SWITCHES = [
  { filter: 'mine', label: 'Mine' },
  { filter: 'soon', label: 'Due within 14 days' },
  { filter: 'overdue', label: 'Overdue' },
] as const;

/** The filters in an address, without whatever else was typed there. */
export const filtersIn = (params: DeliverableFilters): DeliverableFilters => ({
  status: DELIVERABLE_STATUSES.find((status) => status.toLowerCase() === String(params.status).toLowerCase()),
  milestone: idRule.safeParse(params.milestone).data,
  q: params.q ? String(params.q) : undefined,
  ...Object.fromEntries(SWITCHES.map(({ filter }) => [filter, params[filter] === '1' ? '1' : undefined])),
});

type Props = {
  filters: DeliverableFilters;
  /** Undefined until the list is loaded. */
  milestones: Pick<Milestone, 'id' | 'name'>[] | undefined;
  unsearched: number;
  onChange(filters: DeliverableFilters): void;
};

function MilestoneFilter({ filters: { milestone = '' }, milestones, onChange }: Props): ReactNode {
  const options = [{ id: '', name: 'Any milestone' }, ...(milestones ?? [])].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const isOffered = options.some(({ value }) => value === milestone);
  return (
    <Select
      label="Milestone"
      value={milestone}
      options={
        isOffered
          ? options
          : [...options, { value: milestone, label: milestones ? 'A deleted milestone' : 'One milestone' }]
      }
      onChange={(picked) => onChange({ milestone: picked || undefined })}
    />
  );
}

export function Filters(props: Props): ReactNode {
  const { filters, onChange } = props;
  const [typed, setTyped] = useState(filters.q ?? '');
  const search = useDebounced(typed.trim());
  const onSearch = useEffectEvent((q: string) => q !== (filters.q ?? '') && onChange({ q: q || undefined }));
  useEffect(() => void onSearch(search), [search]);

  return (
    <View className="gap-3">
      <SearchBox placeholder="Search titles" value={typed} onChangeText={setTyped} />
      <Pair>
        <Select
          label="Status"
          value={filters.status ?? ''}
          options={STATUSES}
          onChange={(status) => onChange({ status: status || undefined })}
        />
        <MilestoneFilter {...props} />
      </Pair>
      <Wrap>
        {SWITCHES.map(({ filter, label }) => {
          const on = filters[filter] !== undefined;
          return (
            <Touchable
              key={filter}
              role="checkbox"
              label={label}
              aria-checked={on}
              onPress={() => onChange({ [filter]: on ? undefined : '1' })}
              className={`flex-row items-center gap-1.5 rounded-full border px-3.5 ${on ? OUTLINE.accent : 'border-line bg-card'}`}
            >
              {on && <Icon name="check" color="accent" size={12} />}
              <Text kind="label" color={on ? 'accent' : 'body'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Wrap>
      <Unsearched count={props.unsearched} />
    </View>
  );
}
