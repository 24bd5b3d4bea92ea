import type { ReactNode } from 'react';
import type { DetailType, Id } from '@domain/model';
import { Section } from '@/components/design/Section';
import { useRows } from '@/hooks/useRows';
import type { Save } from '@/lib/reads/history';
import type { Slice } from '@/lib/reads/parts';
import { MoreButton } from '../PagedBody';
import { SaveEntry } from './SaveEntry';

type Props = { kind: DetailType; id: Id; title: string; first: Slice<Save> };

/** The saves that came with the screen, and older ones on request. */
export function Saves({ kind, id, title, first }: Props): ReactNode {
  const list = useRows('history', { target: id, kind }, first);
  return (
    <>
      {list.rows.map((save) => (
        <SaveEntry
          key={save.id}
          save={save}
          people={list.people}
          kind={kind}
          title={title}
          isLast={save === list.rows.at(-1)}
        />
      ))}
      <MoreButton list={list} label="Show older history" />
    </>
  );
}

export function History(props: Props): ReactNode {
  const { rows, next } = props.first;
  return (
    <Section title={`History (${rows.length}${next ? '+' : ''})`} icon="history" secondary>
      <Saves {...props} />
    </Section>
  );
}
