import type { ReactNode } from 'react';
import type { Deliverable } from '@domain/model';
import { Divided } from '@/components/design/Divided';
import { Fact } from '@/components/design/Fact';
import { FullTitle } from '@/components/design/Header';
import { LinkedText } from '@/components/design/LinkedText';
import { Section } from '@/components/design/Section';

/** What was promised, and what was delivered. */
export function Brief({ deliverable }: { deliverable: Deliverable }): ReactNode {
  const { reference, section, title, description, result } = deliverable;
  return (
    <Section title="Description and result" icon="file-text-o">
      <FullTitle ownLine title={title} />
      {reference !== '' && <Fact label="Reference">{reference}</Fact>}
      {section !== '' && <Fact label="Section">{section}</Fact>}
      <LinkedText selectable color={description ? 'body' : 'muted'}>
        {description || 'No description.'}
      </LinkedText>
      <Divided>
        <LinkedText selectable kind={result ? 'strong' : 'body'} color={result ? 'ink' : 'muted'}>
          {result || 'No result reported yet.'}
        </LinkedText>
      </Divided>
    </Section>
  );
}
