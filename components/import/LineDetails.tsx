import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isEmpty } from '@domain/changes';
import { without } from '@domain/lists';
import { FieldChanges } from '@/components/connected/FieldChanges';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Choice } from '@/components/design/Choice';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { FIELDS, inFieldOrder } from '@/constants/fields';
import { consequencesInWords } from '@/lib/consentWords';
import { formatField, joined, type Names } from '@/lib/format';
import { type ImportKind, labelOf } from '@/lib/import/columns';
import type { Identity } from '@/lib/import/pairing';
import type { Line } from '@/lib/import/preview';
import type { Picking } from './usePreview';

export type LineProps = Picking & { kind: ImportKind; line: Line; names: Names };

const TITLES = ['title', 'statement'];
const SHOWN_BESIDE = [...TITLES, 'section', 'assignee_ids', 'owner_id'];

function NewValues({ line: { changes }, names }: LineProps): ReactNode {
  const fields = inFieldOrder(without(Object.keys(changes), SHOWN_BESIDE));
  const prose = fields.filter((field) => FIELDS[field].kind === 'text' && field !== 'reference');
  const inWords = (some: typeof fields): string =>
    joined(...some.map((field) => `${FIELDS[field].label}: ${formatField(field, changes[field], names)}`));
  return (
    <>
      {fields.length > prose.length && <Text kind="small">{inWords(without(fields, prose))}</Text>}
      {prose.map((field) => (
        <Text key={field} kind="small" numberOfLines={1}>
          {inWords([field])}
        </Text>
      ))}
    </>
  );
}

function Doubt({ line: { row, doubt }, picks, onPick }: LineProps): ReactNode {
  const given = picks.identities?.[row.key];
  const choice = (identity: Identity, title: string): ReactNode => (
    <View className="shrink grow basis-[8rem]">
      <Choice
        role="radio"
        title={title}
        checked={given === identity}
        onPress={() => onPick({ identities: { ...picks.identities, [row.key]: identity } })}
      />
    </View>
  );
  return (
    <View role="radiogroup" aria-label={`Row ${row.number} and “${doubt?.title}”`} className="gap-1">
      {given === 'new' && <Text kind="small">“{doubt?.title}” stays beside it.</Text>}
      <Wrap>
        {choice('reworded', 'Reworded')}
        {choice('new', 'New')}
      </Wrap>
    </View>
  );
}

function ByHand({ line: { row, item, contested }, names, picks, onPick }: LineProps): ReactNode {
  const takes = picks.takesFile?.[row.key] === true;
  return (
    <Callout tone="info">
      {inFieldOrder(Object.keys(contested)).map((field) => (
        <View key={field}>
          <Text kind="label" color="ink">
            {FIELDS[field].label}
          </Text>
          <Text>Set by hand: {formatField(field, item?.values[field], names)}</Text>
          <Text>With the file: {formatField(field, contested[field], names)}</Text>
        </View>
      ))}
      <Choice
        role="checkbox"
        title="Take the file’s"
        checked={takes}
        onPress={() => onPick({ takesFile: { ...picks.takesFile, [row.key]: !takes } })}
      />
    </Callout>
  );
}

/** Under a row's title: what it brings, what is wrong with it, and what the lead can do about that. */
export function LineDetails(props: LineProps): ReactNode {
  const { kind, line, names, picks, onPick } = props;
  const { row, item, changes, taken, notes, problems } = line;
  const changed = inFieldOrder(without(Object.keys(changes), TITLES)).filter(
    (field) => changes[field] !== item?.values[field],
  );
  return (
    <>
      {item ? (
        <FieldChanges fields={changed} before={item.values} after={changes} names={names} />
      ) : (
        <NewValues {...props} />
      )}
      {consequencesInWords({ taken, approves: [] }, 'This').map(({ lead, text }) => (
        <Text key={lead} kind="label" color="warn">
          {lead} {text}
        </Text>
      ))}
      {notes.map((note) => (
        <Text key={note} kind="small">
          {note}
        </Text>
      ))}
      {problems.map(({ message }) => (
        <Text key={message} kind="small" color="bad">
          {message}
        </Text>
      ))}
      {problems.some(({ fix }) => fix === 'moveRest') && (
        <View className="-mx-2 items-start">
          <Button
            kind="quiet"
            label={`Move the rest to ${labelOf(kind, 'description').toLowerCase()}`}
            onPress={() => onPick({ moveRest: [...(picks.moveRest ?? []), row.key] })}
          />
        </View>
      )}
      {line.doubt && <Doubt {...props} />}
      {!isEmpty(line.contested) && <ByHand {...props} />}
    </>
  );
}
