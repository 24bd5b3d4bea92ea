import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isEmpty } from '@domain/changes';
import type { Id } from '@domain/model';
import { Button } from '@/components/design/Button';
import { CARD } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { Row } from '@/components/design/Row';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type Draft, subjectOfDraft } from '@/lib/storage/drafts';
import { TypedValues } from './TypedValues';

type Props = { detail: string; only?(key: string, draft: Draft): boolean };

/** Drafts as text that can be copied, for where their own forms are out of reach. */
export function DraftList({ detail, only = () => true }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const all = [...useStore(drafts.state)].filter(([key, draft]) => !isEmpty(draft.values) && only(key, draft));
  const [discarding, setDiscarding] = useState<string | null>(null);

  function discard(key: string): void {
    drafts.forget(key);
    setDiscarding(null);
  }

  return (
    <>
      {all.map(([key, { title = 'Your draft', program_id, values, sent }]) => (
        <View key={key} role="group" aria-label={title} className={`gap-2 p-3 ${CARD}`}>
          <Row title={title} detail={detail} trailing={sent && <StateChip state="NotKnownYet" />} />
          <TypedValues programId={program_id} values={values} />
          <Button kind="caution" label="Discard draft" onPress={() => setDiscarding(key)} />
        </View>
      ))}
      {discarding !== null && (
        <ConfirmSheet
          title="Discard this draft?"
          text="Its text is taken off this device."
          confirm={{ kind: 'danger', label: 'Discard', onPress: () => discard(discarding) }}
          onClose={() => setDiscarding(null)}
        />
      )}
    </>
  );
}

/** The drafts of one screen whose forms can no longer be opened. */
export function StrandedDrafts({
  itemId,
  isReachable,
}: {
  itemId: Id;
  isReachable?(id: Id, key: string): boolean;
}): ReactNode {
  function isStranded(key: string, draft: Draft): boolean {
    const id = subjectOfDraft(key);
    return (id === itemId || draft.item_id === itemId) && !isReachable?.(id, key);
  }
  return <DraftList detail="This can no longer be saved. Copy from it what you need." only={isStranded} />;
}
