import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { without } from '@domain/lists';
import { Chip } from '@/components/design/Chip';
import { Icon } from '@/components/design/Icon';
import { ReadOnly } from '@/components/design/ReadOnly';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { WordDiff } from '@/components/design/WordDiff';
import { Wrap } from '@/components/design/Wrap';
import { FIELDS } from '@/constants/fields';
import type { Look } from '@/constants/states';
import { useLayout } from '@/hooks/useLayout';
import { formatField, joined } from '@/lib/format';
import { type ImportKind, labelOf } from '@/lib/import/columns';
import type { ImportRow } from '@/lib/import/model';
import type { LineState } from '@/lib/import/preview';
import { LineDetails, type LineProps } from './LineDetails';
import type { Picks } from './usePreview';

export const LINE_LOOKS: Record<LineState, Look> = {
  problem: { label: 'Problem', tone: 'bad' },
  new: { label: 'New', tone: 'good' },
  changed: { label: 'Changed', tone: 'warn' },
  unchanged: { label: 'Unchanged', tone: 'muted' },
  leftOut: { label: 'Left out', tone: 'muted' },
};

const PEOPLE = { checklist: 'assignee_ids', plan: 'owner_id' } as const;

type Cells = Record<'tick' | 'number' | 'main' | 'people' | 'state', ReactNode>;

function TableRow({ tick, number, main, people, state }: Cells): ReactNode {
  return (
    <View className="flex-row items-start">
      <View className="w-11">{tick}</View>
      <View className="w-12 py-3">{number}</View>
      <View className="flex-1 gap-1 py-3 pr-4">{main}</View>
      <View className="w-1/6 py-3 pr-2">{people}</View>
      <View className="min-h-11 w-[6rem] items-start justify-center">{state}</View>
    </View>
  );
}

export function ColumnHeadings({ kind }: { kind: ImportKind }): ReactNode {
  const heading = (words: string): ReactNode => <Text kind="label">{words}</Text>;
  if (!useLayout().twoColumns) return null;
  return (
    <TableRow
      tick={null}
      number={heading('Row')}
      main={heading(labelOf(kind, 'title'))}
      people={heading(FIELDS[PEOPLE[kind]].label)}
      state={null}
    />
  );
}

function ticking({ key, role }: ImportRow, isIn: boolean, { leftOut = [], madeItems }: Picks): Picks {
  if (isIn) return { leftOut: [...leftOut, key] };
  return leftOut.includes(key) ? { leftOut: without(leftOut, [key]) } : { madeItems: { ...madeItems, [key]: role } };
}

function Title({ line: { row, item, changes, state } }: LineProps): ReactNode {
  const { title = '(blank)' } = row.values;
  if (item && (changes.title ?? changes.statement)) return <WordDiff before={item.title} after={title} />;
  const isOut = state === 'leftOut';
  return (
    <Text
      kind={row.role === 'heading' ? 'strong' : 'body'}
      color={isOut ? 'muted' : 'ink'}
      numberOfLines={4}
      className={isOut ? 'line-through' : ''}
    >
      {title}
    </Text>
  );
}

export function LineRow(props: LineProps): ReactNode {
  const { kind, line, names, picks, onPick } = props;
  const { row, item, changes, state } = line;
  const { twoColumns } = useLayout();
  const disabled = use(ReadOnly);
  const isIn = state !== 'leftOut';
  const isHeading = row.role === 'heading';
  const holders = changes[PEOPLE[kind]] ?? item?.values[PEOPLE[kind]];
  const people = isIn && String(holders ?? '') !== '' && formatField(PEOPLE[kind], holders, names);

  const tick = (
    <Touchable
      role="checkbox"
      label={`Row ${row.number}: ${row.values.title ?? ''}`}
      aria-checked={isIn}
      disabled={disabled}
      onPress={() => onPick(ticking(row, isIn, picks))}
      className="w-11 justify-center pl-2"
    >
      <Icon name={isIn ? 'check-square' : 'square-o'} color={isIn ? 'accent' : 'muted'} size={18} />
    </Touchable>
  );
  const chip = state && <Chip {...LINE_LOOKS[state]} />;
  const turning = isHeading ? 'Make it an item' : 'Make it a section';
  const turn = isIn && (isHeading || picks.madeItems?.[row.key] === 'heading') && (
    <Touchable
      label={`${turning}: ${row.values.title}`}
      disabled={disabled}
      onPress={() => onPick({ madeItems: { ...picks.madeItems, [row.key]: isHeading ? 'heading' : undefined } })}
      className="-my-3 justify-center"
    >
      <Text kind="label" color="accent">
        {turning}
      </Text>
    </Touchable>
  );

  if (twoColumns) {
    const main = (
      <>
        <Wrap className="justify-between">
          <Title {...props} />
          {turn}
        </Wrap>
        <LineDetails {...props} />
      </>
    );
    return (
      <TableRow
        {...{ tick, main }}
        number={<Text>{row.number}</Text>}
        people={<Text numberOfLines={3}>{people}</Text>}
        state={chip}
      />
    );
  }
  return (
    <View className="flex-row items-start">
      {tick}
      <View className="flex-1 gap-1.5 py-3">
        <Title {...props} />
        <LineDetails {...props} />
        <Wrap>
          {chip}
          <Text kind="small" numberOfLines={3} className="shrink grow">
            {joined(`Row ${row.number}`, people)}
          </Text>
          {turn}
        </Wrap>
      </View>
    </View>
  );
}
