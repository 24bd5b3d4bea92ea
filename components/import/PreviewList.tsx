import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { groupBy } from '@domain/lists';
import type { Refusal } from '@domain/refusal';
import { Callout } from '@/components/design/Callout';
import { ReadOnly } from '@/components/design/ReadOnly';
import { counted } from '@/lib/format';
import type { Layout } from '@/lib/import/layout';
import type { Line } from '@/lib/import/preview';
import { type ImportRead, kindOf } from '@/lib/reads/import';
import { ImportBar } from './ImportBar';
import { LayoutCard } from './LayoutCard';
import { ColumnHeadings, LineRow } from './LineRow';
import { ByHandQuestion, DatesQuestion, NotationQuestion } from './Questions';
import type { Source } from './Sources';
import { groupsOf, Tally } from './Tally';
import { Terms } from './Terms';
import type { Importer } from './useImporter';
import { type Picking, type Picks, usePreview } from './usePreview';

type Props = Picking & {
  stored: ImportRead;
  source: Source;
  importer: Importer;
  obstacle: string | null;
  onOtherSource(): void;
  onCancel(): void;
};

/** These are about one sheet's rows and columns. */
const NO_ROW_PICKS: Picks = { madeItems: {}, leftOut: [], answers: {}, moveRest: [], identities: {}, takesFile: {} };

/** Shows what the server held against a row for as long as the row would be sent. */
function withFaults(lines: Line[], faults: Refusal['rows'] = []): Line[] {
  const byKey = groupBy(faults, ({ key }) => key);
  return lines.map((line) => {
    const problems = (line.state === 'new' || line.state === 'changed') && byKey.get(line.row.key);
    return problems ? { ...line, state: 'problem', problems } : line;
  });
}

const staying = (missing: number, { gate }: ImportRead): string =>
  missing === 0
    ? ''
    : `${counted(missing, 'other', 'others')} in the ${gate ? 'gate' : 'plan'} ${missing === 1 ? 'stays as it is' : 'stay as they are'}`;

export function PreviewList({ source, picks, onPick, onOtherSource, ...bar }: Props): ReactNode {
  const { stored, importer } = bar;
  const kind = kindOf(stored);
  const { layout, reading } = usePreview(stored, source.sheets, picks);
  const [filter, setFilter] = useState<string | null>(null);
  const preview = 'value' in reading ? reading.value : undefined;
  const lines = withFaults(preview?.lines ?? [], importer.refused?.refusal.rows);
  const groups = groupsOf(lines);
  const only = groups.find(({ name }) => name === filter);
  const picking = { picks, onPick };
  const changeLayout = (next: Layout): void =>
    onPick({ ...(next.sheet !== layout.sheet && NO_ROW_PICKS), layout: next });

  const above = (
    <View className="gap-3">
      <LayoutCard {...{ kind, source, layout, onOtherSource }} hasProblem={!preview} onChange={changeLayout} />
      {'problem' in reading && <Callout tone="bad" text={reading.problem} />}
      {preview && (
        <>
          {preview.questions.map((question) => (
            <NotationQuestion key={question.id} question={question} {...picking} />
          ))}
          {preview.undated.blank + preview.undated.old > 0 && <DatesQuestion undated={preview.undated} {...picking} />}
          <Terms terms={preview.terms} stored={stored} {...picking} />
          <ByHandQuestion lines={lines} {...picking} />
          <View className="rounded-t-2xl border-x border-t border-line bg-card px-4 pt-2">
            <Tally {...{ groups, only }} remark={staying(preview.missing, stored)} onFilter={setFilter} />
            <ColumnHeadings kind={kind} />
          </View>
        </>
      )}
    </View>
  );

  return (
    <>
      <ReadOnly value={importer.isUnderWay}>
        <FlatList
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-6xl self-center p-4"
          data={only?.lines ?? lines}
          keyExtractor={({ row }) => row.key}
          renderItem={({ item }) => (
            <View className="border-x border-line bg-card px-4">
              <View className="border-t border-line">
                <LineRow kind={kind} line={item} names={preview?.names ?? {}} {...picking} />
              </View>
            </View>
          )}
          windowSize={3}
          ListHeaderComponent={above}
          ListFooterComponent={preview && <View className="h-4 rounded-b-2xl border-x border-b border-line bg-card" />}
        />
      </ReadOnly>
      {preview && <ImportBar preview={preview} {...bar} />}
    </>
  );
}
