import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Body } from '@/components/connected/Body';
import { sayStillSending } from '@/components/connected/form/FormSheet';
import { Screen } from '@/components/connected/Screen';
import { ConfirmSheet } from '@/components/design/ConfirmSheet';
import { EmptyState } from '@/components/design/EmptyState';
import { leave, useGo } from '@/hooks/useGo';
import type { Read } from '@/hooks/useRead';
import type { ImportRead } from '@/lib/reads/import';
import { isLead } from '@/lib/reads/parts';
import { PreviewList } from './PreviewList';
import { type Source, Sources } from './Sources';
import { useImporter } from './useImporter';
import type { Picks } from './usePreview';

type Props = { read: Read<unknown>; stored: ImportRead; startsWithGates: boolean };

function obstacleIn({ program, gate }: ImportRead): string | null {
  if (!isLead(program)) return 'Only a program lead can import.';
  if (program.archived) return 'This program is archived. Restore it to import.';
  return gate && !gate.is_open ? 'This gate is Passed or deleted, so it is frozen.' : null;
}

export function ImportFlow({ read, stored, startsWithGates }: Props): ReactNode {
  const { program, gate } = stored;
  const go = useGo();
  const [paste, setPaste] = useState('');
  const [source, setSource] = useState<Source>();
  const [choosing, setChoosing] = useState(true);
  const [picks, setPicks] = useState<Picks>({});
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isSaved = useRef(false);

  const parent = { name: gate ? 'Milestone' : 'Deliverables', params: { id: (gate ?? program).id } } as const;
  const importer = useImporter(stored, () => {
    isSaved.current = true;
    if (go.getState().routes.at(-2)?.name === parent.name) go.popTo(parent.name, parent.params);
    else go.replace(parent.name, parent.params);
  });
  usePreventRemove(importer.isUnderWay || paste !== '' || Object.values(picks).some(Boolean), ({ data }) => {
    if (!isSaved.current && !importer.isUnderWay) return setLeaving(data.action);
    if (!isSaved.current) sayStillSending();
    go.dispatch(data.action);
  });

  // A corrected file names the same people, but its rows may have moved.
  function take(next: Source): void {
    setSource(next);
    setPicks(({ meanings }) => ({ meanings }));
    setChoosing(false);
    importer.forgetRefusal();
  }

  const obstacle = obstacleIn(stored);
  return (
    <Screen
      read={read}
      eyebrow={gate ? `${program.name} · ${gate.name}` : program.name}
      title={gate ? 'Import a checklist' : 'Import a plan'}
      parent={parent}
    >
      {source && !choosing ? (
        <PreviewList
          {...{ stored, source, picks, importer, obstacle }}
          onPick={(picked) => setPicks((before) => ({ ...before, ...picked }))}
          onOtherSource={() => setChoosing(true)}
          onCancel={() => leave(go, parent)}
        />
      ) : (
        <Body read={read}>
          {obstacle ? (
            <EmptyState icon="lock" tone="muted" title="Nothing can be imported here" text={obstacle} />
          ) : (
            <Sources
              {...{ stored, paste }}
              startsWithGates={startsWithGates && !source}
              onPaste={setPaste}
              onOpen={take}
              onBack={source && (() => setChoosing(false))}
            />
          )}
        </Body>
      )}
      {leaving && (
        <ConfirmSheet
          title="Leave without importing?"
          text="What you pasted and chose here is not kept."
          cancelLabel="Stay"
          confirm={{ kind: 'danger', label: 'Leave', onPress: () => go.dispatch(leaving) }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
