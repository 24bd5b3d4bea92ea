import type { ReactNode } from 'react';
import type { Deliverable } from '@domain/model';
import { Divided } from '@/components/common/Divided';
import { FullTitle } from '@/components/common/Header';
import { LinkedText } from '@/components/common/LinkedText';
import { Section } from '@/components/common/Section';

/** What was promised, and what was delivered. */
export function Brief({ deliverable: { title, description, result } }: { deliverable: Deliverable }): ReactNode {
  return (
    <Section title="Description and result" icon="file-text-o">
      <FullTitle ownLine title={title} />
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
