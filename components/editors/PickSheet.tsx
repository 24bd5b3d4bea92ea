import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { MoreButton } from '@/components/connected/PagedBody';
import { NoData } from '@/components/connected/Unloaded';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Choice } from '@/components/design/Choice';
import { SearchBox } from '@/components/design/SearchBox';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import type { Read } from '@/hooks/useRead';

type Props = {
  title: string;
  read: Read<unknown>;
  rows: { id: Id; title: string }[];
  /** The read brings the rows a page at a time. */
  paged?: boolean;
  picked: readonly Id[];
  onChange(picked: Id[]): void;
  search: string;
  onSearch(text: string): void;
  onClose(): void;
};

/** Picks any number of rows from a list that can be searched. */
export function PickSheet({ title, read, rows, paged, picked, onChange, search, onSearch, onClose }: Props): ReactNode {
  const toggle = (id: Id): void =>
    onChange(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id].sort());
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <SearchBox value={search} onChangeText={onSearch} />
      {!read.data ? <NoData read={read} /> : rows.length === 0 && <Text color="muted">Nothing found.</Text>}
      <Capped items={rows} first={paged ? Infinity : 30} noun="choices">
        {({ id, ...row }) => (
          <Choice key={id} role="checkbox" {...row} checked={picked.includes(id)} onPress={() => toggle(id)} />
        )}
      </Capped>
      <MoreButton list={read} label="Show more choices" />
    </Sheet>
  );
}
