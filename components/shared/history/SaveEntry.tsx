import type { ReactNode } from 'react';
import type { People } from '@domain/model';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TimelineStep } from '@/components/common/TimelineStep';
import { counted, formatTime } from '@/lib/format';
import { happeningsIn } from '@/lib/history';
import type { Save } from '@/lib/reads/history';
import { FieldChange } from '../FieldChanges';

/** `title` is what the screen's own item is called now. An entry repeats it only where it was different. */
type Props = { save: Save; people: People; title: string; isLast: boolean };

export function SaveEntry({ save, people, title, isLast }: Props): ReactNode {
  return happeningsIn(save, people).map(({ headline, icon, tone, about, fields, earlier, notes }, index, all) => (
    <TimelineStep key={index} icon={icon} tone={tone} isLast={isLast && index === all.length - 1}>
      <Row title={headline} detail={formatTime(save.at)} />
      {!!about && about !== title && <Text color="muted">{about}</Text>}
      {fields?.map(({ names, ...change }) => (
        <FieldChange key={change.field} {...change} names={names ?? people} />
      ))}
      {!!earlier && (
        <Text color="muted" className="line-through">
          {earlier}
        </Text>
      )}
      {notes?.map((note) => (
        <Text key={note} selectable>
          {note}
        </Text>
      ))}
      {save.more > 0 && index === all.length - 1 && (
        <Text kind="small">And {counted(save.more, 'other item')} at the same time.</Text>
      )}
    </TimelineStep>
  ));
}
