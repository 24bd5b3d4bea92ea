import type { ReactNode } from 'react';
import type { Assertion } from '@domain/model';
import { Callout } from '@/components/common/Callout';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

// A longer statement in title type would push the controls off a phone's screen.
const TITLE_CHARACTERS = 90;

export function Statement({ top: { statement, guidance }, passed }: { top: Assertion; passed: boolean }): ReactNode {
  return (
    <>
      <Text kind={statement.length > TITLE_CHARACTERS ? 'heading' : 'title'} level={2} selectable>
        {statement}
      </Text>
      {passed && <Callout tone="accent" lead="This gate is Passed." text="Its assessments are frozen." />}
      {guidance !== '' && (
        <Section title="Guidance" icon="compass">
          <Text selectable>{guidance}</Text>
        </Section>
      )}
    </>
  );
}
