import type { ReactNode } from 'react';
import type { People } from '@domain/model';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TimelineStep } from '@/components/common/TimelineStep';
import { FieldChange } from '@/components/shared/FieldChanges';
import { MoreButton } from '@/components/shared/PagedBody';
import { useRows } from '@/hooks/useRows';
import { formatTime } from '@/lib/format';
import { tellSave } from '@/lib/history';
import type { Save } from '@/lib/reads/review';
import type { Subject } from './subject';

function SaveEntry({ save, people, isLast }: { save: Save; people: People; isLast: boolean }): ReactNode {
  const { headline, icon, tone, fields, notes } = tellSave(save, people);
  return (
    <TimelineStep icon={icon} tone={tone} isLast={isLast}>
      <Row title={headline} detail={formatTime(save.at)} />
      {fields.map(({ field, old_value, new_value, names }) => (
        <FieldChange key={field} field={field} before={old_value} after={new_value} names={names ?? people} />
      ))}
      {notes.map((note) => (
        <Text key={note} selectable>
          {note}
        </Text>
      ))}
    </TimelineStep>
  );
}

function Saves({ subject }: { subject: Subject }): ReactNode {
  const list = useRows('history', { target: subject.item.id }, subject.history);
  return (
    <>
      {list.rows.map((save) => (
        <SaveEntry key={save.id} save={save} people={list.people} isLast={save === list.rows.at(-1)} />
      ))}
      <MoreButton list={list} label="Show older history" />
    </>
  );
}

export function History({ subject }: { subject: Subject }): ReactNode {
  const { rows, next } = subject.history;
  return (
    <Section title={`History (${rows.length}${next ? '+' : ''})`} icon="history" secondary>
      <Saves subject={subject} />
    </Section>
  );
}
