import { type ReactNode, useState } from 'react';
import type { ApprovableType, Id } from '@domain/model';
import { Labelled } from '@/components/design/Labelled';
import { Opener } from '@/components/design/Opener';
import { FIELDS } from '@/constants/fields';
import { useDebounced } from '@/hooks/useDebounced';
import { useField } from '@/hooks/useField';
import { useRead } from '@/hooks/useRead';
import { counted } from '@/lib/format';
import { PickSheet } from './PickSheet';

type Props = { kind: ApprovableType; programId: Id; linked: { id: Id; title: string }[] };

/** `linked` stays at the top of the list, so that a link can be dropped without searching for it. */
export function LinksField({ kind, programId, linked }: Props): ReactNode {
  const name = `linked_${kind}_ids` as const;
  const { label } = FIELDS[name];
  const { value, set, error } = useField<readonly Id[]>(name);
  const [search, setSearch] = useState<string | null>(null);
  const args = { target: programId, kind, search: useDebounced(search ?? '') };
  const read = useRead('link_choices', args, { enabled: search !== null, keepPrevious: true });
  const rows = new Map(
    [...(search ? [] : linked), ...read.pages.flatMap((page) => page.rows)].map(({ id, title }) => [id, { id, title }]),
  );
  return (
    <Labelled label={label} error={error}>
      <Opener
        label={label}
        text={value.length > 0 ? counted(value.length, kind) : 'None'}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <PickSheet
          title={label}
          read={read}
          rows={[...rows.values()]}
          paged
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
