import type { ReactNode } from 'react';
import { groupBy } from '@domain/lists';
import type { BasisChange, Seat } from '@domain/model';
import { FieldChange } from '@/components/connected/FieldChanges';
import { Capped } from '@/components/design/Capped';
import { Fact } from '@/components/design/Fact';
import { Text } from '@/components/design/Text';
import { WordDiff } from '@/components/design/WordDiff';
import type { AssertionRead } from '@/lib/reads/assertion';

const ENDINGS = {
  unlinked: 'is no longer evidence here.',
  deleted: 'was evidence here, and has been deleted.',
  setback: 'slipped, became at risk or was rejected.',
};

function OneChange({ cause, title, old_value: before, new_value: after }: BasisChange): ReactNode {
  if (cause === 'unlinked' || cause === 'deleted' || cause === 'setback')
    return (
      <Text>
        “{title}” {ENDINGS[cause]}
      </Text>
    );
  if (cause === 'section') {
    return (
      <Fact label="Statement above it">
        <WordDiff before={before ?? ''} after={after ?? ''} />
      </Fact>
    );
  }
  return (
    <>
      {title !== null && <Text>“{title}”</Text>}
      <FieldChange field={cause} before={before} after={after} names={{}} />
    </>
  );
}

/** What has changed since a seat was rated: each thing once, as it was then against how it was last changed. */
export function BasisChanges({ data, seat }: { data: AssertionRead; seat: Seat }): ReactNode {
  const missed = data.basis_changes.filter(
    (change) => change.assertion_id === seat.assertion_id && change.revision > seat.basis_revision,
  );
  const changes = [...groupBy(missed, ({ cause, title }) => `${cause} ${title}`).values()].flatMap(
    ([first, ...later]) => (first ? { ...first, new_value: (later.at(-1) ?? first).new_value } : []),
  );
  return (
    <Capped items={changes} first={4} noun="changes">
      {(change) => <OneChange key={change.revision} {...change} />}
    </Capped>
  );
}
