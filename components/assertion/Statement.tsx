import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { isOpen } from '@domain/gate';
import type { Assertion, Milestone } from '@domain/model';
import { Callout } from '@/components/design/Callout';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { Folded } from './Folded';

// A longer statement in title type would push the controls off a phone's screen.
const TITLE_CHARACTERS = 90;
// A lower window has no room for guidance, evidence and the controls together.
const ROOMY_HEIGHT = 780;

type Props = {
  top: Assertion;
  milestone: Milestone;
  /** One of its sub-assertions is in front, and gets the room. */
  isSection: boolean;
};

export function Statement({ top, milestone, isSection }: Props): ReactNode {
  const { statement, guidance, linked_deliverable_ids, linked_decision_ids } = top;
  const isLow = useWindowDimensions().height < ROOMY_HEIGHT;
  const isTight = isSection || (isLow && linked_deliverable_ids.length + linked_decision_ids.length > 0);
  return (
    <>
      <Text kind={statement.length > TITLE_CHARACTERS ? 'heading' : 'title'} level={2} selectable>
        {statement}
      </Text>
      {!isOpen(milestone) && (
        <Callout
          tone="accent"
          lead={milestone.deleted_at ? 'This gate was deleted.' : 'This gate is Passed.'}
          text="Its assessments are frozen."
        />
      )}
      {guidance !== '' && (
        <Section
          key={String(isSection)}
          title="Guidance"
          icon="compass"
          secondary={isTight && guidance.length > TITLE_CHARACTERS}
        >
          <Folded text={guidance} />
        </Section>
      )}
    </>
  );
}
