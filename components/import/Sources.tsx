import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Reading } from '@domain/input/reading';
import { GONE } from '@domain/refusal';
import { Button } from '@/components/design/Button';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { Card, CardTitle } from '@/components/design/Card';
import { ReadOnly } from '@/components/design/ReadOnly';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { TextBox } from '@/components/design/TextBox';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { counted, joined } from '@/lib/format';
import { copyOf } from '@/lib/import/copy';
import { openPaste } from '@/lib/import/open';
import { pickFile } from '@/lib/import/pick';
import type { Sheet } from '@/lib/import/sheet';
import { type ImportRead, kindOf } from '@/lib/reads/import';
import { Progress } from './Progress';

type Origin = { from: 'file' | 'paste' | 'gate'; name: string };
/** `strangers` are the assignees of a copied gate who are not members here. */
export type Source = Origin & { sheets: Sheet[]; strangers?: string[] };

type Props = {
  stored: ImportRead;
  startsWithGates: boolean;
  paste: string;
  onPaste(text: string): void;
  onOpen(source: Source): void;
  onBack?(): void;
};

const CONTENTS = {
  checklist: 'One row for each check. Sections, guidance, assignees and references are taken too.',
  plan: 'One row for each deliverable. Dates, owners, approvers, progress and references are taken too.',
};

// Reading keeps the screen busy, so its progress is drawn first.
const drawn = (): Promise<void> => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));

export function Sources({ stored, startsWithGates, paste, onPaste, onOpen, onBack }: Props): ReactNode {
  const { reader } = useWorkspace();
  const { busy, start } = useAction();
  const [attempt, setAttempt] = useState<Origin & { problem?: string }>();

  async function open(
    origin: Origin,
    read: () => Promise<Reading<Sheet[]> & Pick<Source, 'strangers'>>,
  ): Promise<void> {
    setAttempt(origin);
    await drawn();
    const reading = await read();
    if ('problem' in reading) setAttempt({ ...origin, problem: reading.problem });
    else onOpen({ ...origin, sheets: reading.value, strangers: reading.strangers });
  }

  async function chooseFile(): Promise<void> {
    setAttempt(undefined);
    const file = await pickFile();
    if (file) await open({ from: 'file', name: file.name }, file.open);
  }

  const copyGate = ({ id, name, program_name }: ImportRead['sources'][number]): Promise<void> =>
    open({ from: 'gate', name: joined(program_name, name) }, async () => {
      const source = await reader.load('import', { target: id, kind: 'checklist' });
      if (!source) return { problem: GONE };
      const { sheet, strangers } = copyOf(source, stored);
      return { value: [sheet], strangers };
    });

  function standing(from: Origin['from']): ReactNode {
    if (attempt?.from !== from) return null;
    if (!attempt.problem) return busy && <Progress label={`Reading ${attempt.name}…`} />;
    return (
      <View role="alert">
        <Callout tone="bad" lead={`${attempt.name}:`} text={attempt.problem} />
      </View>
    );
  }

  const gates = stored.gate && (
    <Card>
      <CardTitle title="Copy from another gate" icon="clone" />
      <Text>
        {stored.sources.length > 0
          ? 'Takes its wording, its order and the assignees who are members here. No ratings are copied.'
          : 'No other gate in the programs that you lead has assertions yet.'}
      </Text>
      {standing('gate')}
      <Capped items={stored.sources} first={6} noun="gates">
        {(gate) => (
          <Row
            key={gate.id}
            title={gate.name}
            detail={joined(gate.program_name, counted(gate.size, 'assertion'))}
            onPress={() => start(() => copyGate(gate))}
          />
        )}
      </Capped>
    </Card>
  );

  return (
    <ReadOnly value={busy}>
      {onBack && <Button kind="quiet" icon="chevron-left" label="Back to the preview" onPress={onBack} />}
      {startsWithGates && gates}
      <Card>
        <CardTitle title="From an .xlsx or .csv file" icon="file-excel-o" />
        <Text>{CONTENTS[kindOf(stored)]} You see a preview before anything is saved.</Text>
        {standing('file')}
        <Button icon="upload" label="Choose a file" onPress={() => start(chooseFile)} />
      </Card>
      <Card>
        <CardTitle title="Pasted rows" icon="clipboard" />
        <TextBox
          multiline
          label="Pasted rows"
          placeholder="Cells from a spreadsheet, or a plain list"
          autoCorrect={false}
          value={paste}
          onChangeText={onPaste}
          className="h-44"
        />
        {standing('paste')}
        <Button
          kind="secondary"
          label="Preview"
          disabled={paste === ''}
          onPress={() => start(() => open({ from: 'paste', name: 'Pasted rows' }, () => openPaste(paste)))}
        />
      </Card>
      {!startsWithGates && gates}
    </ReadOnly>
  );
}
