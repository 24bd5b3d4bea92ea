import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Consent } from '@domain/consent';
import { ConsentSheet } from '@/components/connected/consent/ConsentSheet';
import { ConsequenceNote, fitsInNote } from '@/components/connected/consent/ConsequenceNote';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { useLayout } from '@/hooks/useLayout';
import { useOnline } from '@/hooks/useOnline';
import { counted } from '@/lib/format';
import { consequencesOf, intentOf, limitProblem } from '@/lib/import/intent';
import type { Preview } from '@/lib/import/preview';
import type { ImportRead } from '@/lib/reads/import';
import { Progress } from './Progress';
import type { Importer } from './useImporter';

type Props = { stored: ImportRead; preview: Preview; importer: Importer; obstacle: string | null; onCancel(): void };

export function ImportBar({ stored, preview, importer, obstacle, onCancel }: Props): ReactNode {
  const { isSending, isUnderWay, refused } = importer;
  const { sidebar } = useLayout();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const intent = useMemo(() => intentOf(preview, stored), [preview, stored]);
  const tooMuch = useMemo(() => limitProblem(intent, stored), [intent, stored]);

  const consequences = consequencesOf(preview);
  const problems = preview.lines.filter(({ state }) => state === 'problem').length;
  const count = preview.lines.filter(({ state }) => state === 'new' || state === 'changed').length;
  const changes = counted(count, 'change');
  const blocker = obstacle ?? (problems > 0 ? `Settle ${counted(problems, 'problem')} first.` : tooMuch);
  const invites =
    intent.invite.length > 0 ? ` That also invites ${counted(intent.invite.length, 'person', 'people')}.` : '';
  const unseen = refused?.refusal.consequences;

  function send(consent?: Consent): void {
    setAsking(false);
    // An answer to the server's question is about the import that was sent, whatever the preview has become since.
    void importer.send({ ...(unseen ? refused.intent : intent), ...consent }, `Imported ${changes}`);
  }

  function stopAsking(): void {
    setAsking(false);
    importer.forgetRefusal();
  }

  return (
    <View className="border-t border-line bg-card py-3">
      <View className="w-full max-w-6xl gap-2 self-center px-4">
        {refused && !unseen && (
          <View role="alert">
            <Callout
              tone="bad"
              lead="Nothing was saved."
              text={`${refused.refusal.message} Check the preview again.`}
            />
          </View>
        )}
        <ConsequenceNote consequences={consequences} />
        <NeedsConnection action="Importing" />
        <View className={`gap-2 ${sidebar ? 'flex-row items-center' : ''}`}>
          <View className="shrink grow">
            {isUnderWay ? (
              <Progress
                label={isSending ? `Saving ${changes}…` : 'No reply came. Finding out whether this was saved…'}
              />
            ) : (
              <Text kind="small" color={blocker ? 'bad' : 'muted'}>
                {blocker ?? (count > 0 ? `Nothing is saved until you import.${invites}` : 'These rows change nothing.')}
              </Text>
            )}
          </View>
          <Wrap>
            <Button kind="secondary" label="Cancel" onPress={onCancel} />
            <Button
              grow
              label={count > 0 ? `Import ${changes}` : 'Import'}
              disabled={!online || isUnderWay || blocker !== null || count === 0}
              onPress={() => (fitsInNote(consequences) ? send() : setAsking(true))}
            />
          </Wrap>
        </View>
      </View>
      {(asking || unseen) && (
        <ConsentSheet
          title={`Import ${changes}?`}
          doing="Importing"
          consequences={unseen ?? consequences}
          given={unseen ? refused.intent : intent}
          confirm={{ label: 'Import', disabled: !online }}
          backLabel="Back to the preview"
          onConfirm={send}
          onClose={stopAsking}
        />
      )}
    </View>
  );
}
