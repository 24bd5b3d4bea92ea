import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DetailType, People } from '@domain/model';
import { LinkedText } from '@/components/design/LinkedText';
import { Text } from '@/components/design/Text';
import { TimelineStep } from '@/components/design/TimelineStep';
import { counted, joined } from '@/lib/format';
import { happeningsIn, whenSaved } from '@/lib/history';
import type { Save } from '@/lib/reads/history';
import { FieldChange } from '../FieldChanges';

/** `title` is what the screen's own item is called now. An entry repeats it only where it was different. */
type Props = { save: Save; people: People; kind: DetailType; title: string; isLast: boolean };

export function SaveEntry({ save, people, kind, title, isLast }: Props): ReactNode {
  return happeningsIn(save, people).map(({ headline, icon, tone, about, fields, earlier, notes, by }, index, all) => (
    <TimelineStep key={index} icon={icon} tone={tone} isLast={isLast && index === all.length - 1}>
      <View className={fields?.length ? 'gap-1.5' : 'gap-0.5'}>
        <Text kind="strong">{headline}</Text>
        {!!about && about !== title && <Text>{about}</Text>}
        {fields?.map(({ names, ...change }) => (
          <FieldChange key={change.field} {...change} names={names ?? people} />
        ))}
        {!!earlier && (
          <LinkedText selectable color="muted" className="line-through">
            {earlier}
          </LinkedText>
        )}
        {notes?.map((note) => (
          <LinkedText key={note} selectable>
            {note}
          </LinkedText>
        ))}
        {save.more > 0 && index === all.length - 1 && (
          <Text kind="small">And {counted(save.more, 'other item')} at the same time.</Text>
        )}
        <Text kind="small">{joined(by, whenSaved(save, kind === 'milestone'))}</Text>
      </View>
    </TimelineStep>
  ));
}
