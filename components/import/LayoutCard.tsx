import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design/Button';
import { Card } from '@/components/design/Card';
import { Icon } from '@/components/design/Icon';
import { Labelled } from '@/components/design/Labelled';
import { Row } from '@/components/design/Row';
import { type Option, Select } from '@/components/design/Select';
import { Text } from '@/components/design/Text';
import { counted, joined, listed } from '@/lib/format';
import { fieldsOf, type ImportKind, labelOf } from '@/lib/import/columns';
import { headingsIn, type Layout, proposeLayout, rowsUnder } from '@/lib/import/layout';
import { FIRST_COLUMNS, TOP_ROWS } from '@/lib/import/limits';
import { type Cell, isFilled, type SheetRow, textAt } from '@/lib/import/sheet';
import type { Source } from './Sources';

const ICONS = { file: 'file-excel-o', paste: 'clipboard', gate: 'clone' } as const;

const brief = (cell: Cell): string =>
  String(cell)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^(.{40}).+/u, '$1…');

const columnName = (column: number): string =>
  column < 0 ? '' : columnName(Math.floor(column / 26) - 1) + String.fromCharCode(65 + (column % 26));

/** A column without a heading of its own is known by its letter and its first value. */
function columnOptions(headings: Cell[], body: SheetRow[]): Option[] {
  const top = body.slice(0, TOP_ROWS);
  const length = Math.min(FIRST_COLUMNS, Math.max(headings.length, ...top.map(({ cells }) => cells.length)));
  return Array.from({ length }, (_, column) => {
    const heading = headings[column] ?? '';
    const isNamed = isFilled(heading) && headings.indexOf(heading) === headings.lastIndexOf(heading);
    const first = isFilled(heading) ? heading : top.map((row) => textAt(row, column)).find(Boolean);
    const label = isNamed ? brief(heading) : `${columnName(column)}: ${brief(first ?? '(blank)')}`;
    return { value: String(column), label };
  });
}

type SlotProps = {
  label: string;
  value: number | null | undefined;
  options: Option[];
  onChange(value: number | null): void;
};

function Slot({ label, value, options, onChange }: SlotProps): ReactNode {
  return (
    <View className="shrink grow basis-[9rem] justify-end">
      <Labelled label={label}>
        <Select
          label={label}
          value={String(value ?? '')}
          options={options}
          onChange={(picked) => onChange(picked === '' ? null : Number(picked))}
        />
      </Labelled>
    </View>
  );
}

type Props = {
  kind: ImportKind;
  source: Source;
  layout: Layout;
  hasProblem: boolean;
  onChange(layout: Layout): void;
  onOtherSource(): void;
};

/** Where the table is, and what its columns mean. */
export function LayoutCard({ kind, source, layout, hasProblem, onChange, onOtherSource }: Props): ReactNode {
  const { from, name, sheets, strangers = [] } = source;
  const { sheet, headingRow, columns } = layout;
  const [open, setOpen] = useState(hasProblem);
  const { name: sheetName, rows = [] } = sheets[sheet] ?? {};
  const body = rowsUnder(rows, headingRow);
  const options = columnOptions(headingsIn(rows, headingRow), body);
  const unused = options.filter(
    (_, column) => !Object.values(columns).includes(column) && body.some((row) => textAt(row, column)),
  );
  const isCopy = from === 'gate';
  const place = joined(
    sheetName && `Sheet “${sheetName}”`,
    headingRow ? `headings in row ${headingRow}` : 'no headings',
  );

  return (
    <Card>
      <Row
        leading={<Icon name={ICONS[from]} color="accent" size={16} />}
        title={name}
        detail={joined(counted(body.length, 'row'), !isCopy && place)}
        trailing={
          <Button
            kind="quiet"
            label={open && !isCopy ? 'Done' : 'Change'}
            onPress={isCopy ? onOtherSource : () => setOpen(!open)}
          />
        }
      />
      {strangers.length > 0 && <Text kind="small">Not members here, and so not assigned: {listed(strangers)}.</Text>}
      {!isCopy && (
        <>
          {open && (
            <View className="flex-row flex-wrap gap-3">
              {sheets.length > 1 && (
                <Slot
                  label="Sheet"
                  value={sheet}
                  options={sheets.map((each, index) => ({ value: String(index), label: each.name }))}
                  onChange={(picked) => onChange(proposeLayout(kind, sheets, { sheet: picked ?? 0 }))}
                />
              )}
              <Slot
                label="Headings"
                value={headingRow}
                options={[
                  { value: '', label: 'No headings' },
                  ...rows.slice(0, TOP_ROWS).map(({ number, cells }) => ({
                    value: String(number),
                    label: `Row ${number}: ${brief(cells.filter(isFilled).join(', '))}`,
                  })),
                ]}
                onChange={(picked) => onChange(proposeLayout(kind, sheets, { sheet, headingRow: picked }))}
              />
            </View>
          )}
          <View className="flex-row flex-wrap gap-3">
            {fieldsOf(kind)
              .filter((field) => open || field === 'title' || columns[field] !== undefined)
              .map((field) => (
                <Slot
                  key={field}
                  label={labelOf(kind, field)}
                  value={columns[field]}
                  options={[{ value: '', label: 'None' }, ...options]}
                  onChange={(picked) => onChange({ ...layout, columns: { ...columns, [field]: picked ?? undefined } })}
                />
              ))}
          </View>
          {unused.length > 0 && <Text kind="small">Not imported: {listed(unused.map(({ label }) => label))}.</Text>}
          {open && <Button kind="secondary" label="Use another file or paste" onPress={onOtherSource} />}
        </>
      )}
    </Card>
  );
}
