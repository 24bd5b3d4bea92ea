import type { ReactNode } from 'react';
import { type Consequences, isAgainst } from '@domain/consent';
import { Callout } from '@/components/design/Callout';
import { Text } from '@/components/design/Text';
import { answerInWords, consequencesInWords } from '@/lib/consentWords';

const MOST_QUOTED = 2;

/** Whether the note has room for all of it. If not, Save asks in a sheet. */
export const fitsInNote = (consequences: Consequences): boolean =>
  consequences.taken.filter(isAgainst).length <= MOST_QUOTED;

/** Names, beside a form's Save, what saving takes away. */
export function ConsequenceNote({ consequences }: { consequences: Consequences }): ReactNode {
  if (consequences.taken.length === 0) return null;
  return (
    <Callout tone="warn">
      {consequencesInWords({ ...consequences, approves: [] }, 'Saving').map(({ lead, text }) => (
        <Text key={lead} numberOfLines={3}>
          <Text kind="strong">{lead}</Text> {text}
        </Text>
      ))}
      {fitsInNote(consequences) &&
        consequences.taken.filter(isAgainst).map((answer) => (
          <Text key={answer.key} kind="small" color="body" numberOfLines={2}>
            {answerInWords(answer)}. “{answer.comment}”
          </Text>
        ))}
    </Callout>
  );
}
