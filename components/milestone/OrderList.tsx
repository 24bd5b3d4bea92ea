import { type ReactNode, use, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';
import { wholeNumber } from '@domain/input/numbers';
import { matchesSearch } from '@domain/words';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { IconButton } from '@/components/design/IconButton';
import { ReadOnly } from '@/components/design/ReadOnly';
import { SearchBox } from '@/components/design/SearchBox';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { TextField } from '@/components/design/TextField';
import { Touchable } from '@/components/design/Touchable';
import { useRuledForm } from '@/hooks/useRuledForm';
import type { AssertionRow } from '@/lib/reads/seats';

const FIRST_SHOWN = 25;

/** `place` counts from 1. */
type Placed = { row: AssertionRow; place: number };

type PlaceProps = Placed & { last: number; onMove(place: number): void; onClose(): void };

function PlaceSheet({ row, place, last, onMove, onClose }: PlaceProps): ReactNode {
  const form = useRuledForm(z.object({ sort_order: wholeNumber(1, last) }), { sort_order: '' });
  const move = (): Promise<void> =>
    form.handleSubmit(({ sort_order }) => {
      onMove(sort_order);
      onClose();
    })();
  return (
    <FormProvider {...form}>
      <Sheet title="Move to a place" onClose={onClose} footer={<Button label="Move" onPress={move} />}>
        <Text kind="strong">{row.statement}</Text>
        <TextField
          name="sort_order"
          label="New place"
          hint={`It is number ${place} of ${last}.`}
          onSubmitEditing={move}
        />
      </Sheet>
    </FormProvider>
  );
}

/** Moves assertions a step at a time, or straight to a numbered place. */
export function OrderList({
  rows,
  onChange,
}: {
  rows: AssertionRow[];
  onChange(rows: AssertionRow[]): void;
}): ReactNode {
  const readOnly = use(ReadOnly);
  const [search, setSearch] = useState('');
  const [asked, setAsked] = useState<Placed | null>(null);
  const [latest, setLatest] = useState<Placed | null>(null);
  const found = rows
    .map((row, index) => ({ row, place: index + 1 }))
    .filter(({ row }) => matchesSearch(row.statement, search));

  function move(row: AssertionRow, place: number): void {
    const others = rows.filter(({ id }) => id !== row.id);
    onChange([...others.slice(0, place - 1), row, ...others.slice(place - 1)]);
    setLatest({ row, place });
  }

  const line = ({ row, place }: Placed): ReactNode => (
    <View
      key={row.id}
      className={`flex-row items-center rounded-xl border ${row.id === latest?.row.id ? 'border-accent' : 'border-line'}`}
    >
      <Touchable
        label={`${place}. ${row.statement}, move to a place`}
        disabled={readOnly}
        onPress={() => setAsked({ row, place })}
        className="flex-1 flex-row items-center gap-3 py-1 pl-3"
      >
        <Text kind="strong" color="accent">
          {place}
        </Text>
        <Text className="flex-1">{row.statement}</Text>
      </Touchable>
      <IconButton
        bare
        icon="arrow-up"
        label={`Move up: ${row.statement}`}
        disabled={readOnly || place === 1}
        onPress={() => move(row, place - 1)}
      />
      <IconButton
        bare
        icon="arrow-down"
        label={`Move down: ${row.statement}`}
        disabled={readOnly || place === rows.length}
        onPress={() => move(row, place + 1)}
      />
    </View>
  );

  return (
    <>
      {(rows.length > FIRST_SHOWN || search !== '') && <SearchBox value={search} onChangeText={setSearch} />}
      <Text kind="small" aria-live="polite">
        {latest ? `Moved to place ${latest.place} of ${rows.length}.` : 'Use the arrows, or tap one to type its place.'}
      </Text>
      {found.length === 0 && <Text color="muted">Nothing found.</Text>}
      <Capped items={found} first={FIRST_SHOWN} noun="assertions">
        {line}
      </Capped>
      {asked && (
        <PlaceSheet
          {...asked}
          last={rows.length}
          onMove={(place) => move(asked.row, place)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
