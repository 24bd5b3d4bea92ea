import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { DELIVERABLE_STATUSES } from '@domain/model';
import { Icon } from '@/components/common/Icon';
import { Pair } from '@/components/common/Pair';
import { SearchBox } from '@/components/common/SearchBox';
import { Select } from '@/components/common/Select';
import { Text } from '@/components/common/Text';
import { OUTLINE } from '@/components/common/tones';
import { Touchable } from '@/components/common/Touchable';
import { Wrap } from '@/components/common/Wrap';
import type { DeliverableFilters } from '@/constants/routes';
import { stateOptions } from '@/constants/states';
import { useDebounced } from '@/hooks/useDebounced';

const STATUSES = [{ value: '', label: 'Any status' }, ...stateOptions(DELIVERABLE_STATUSES)];
const SWITCHES = [
  { filter: 'mine', label: 'Mine' },
  { filter: 'soon', label: 'Due within 14 days' },
  { filter: 'overdue', label: 'Overdue' },
] as const;

/** The filters in an address, without whatever else was typed there. */
export const filtersIn = (params: DeliverableFilters): DeliverableFilters => ({
  status: DELIVERABLE_STATUSES.find((status) => status.toLowerCase() === String(params.status).toLowerCase()),
  q: params.q ? String(params.q) : undefined,
  ...Object.fromEntries(SWITCHES.map(({ filter }) => [filter, params[filter] === '1' ? '1' : undefined])),
});

type Props = { filters: DeliverableFilters; onChange(filters: DeliverableFilters): void };

export function Filters({ filters, onChange }: Props): ReactNode {
  const [typed, setTyped] = useState(filters.q ?? '');
  const search = useDebounced(typed.trim());
  const onSearch = useEffectEvent((q: string) => q !== (filters.q ?? '') && onChange({ q: q || undefined }));
  useEffect(() => void onSearch(search), [search]);

  return (
    <View className="gap-3">
      <Pair>
        <SearchBox placeholder="Search titles" value={typed} onChangeText={setTyped} />
        <Select
          label="Status"
          value={filters.status ?? ''}
          options={STATUSES}
          onChange={(status) => onChange({ status: status || undefined })}
        />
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
    </View>
  );
}
