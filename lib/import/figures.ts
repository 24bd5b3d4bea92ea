// A plan's dates, hours and percentages, held to the rules of the forms.
import { day } from '@domain/input/day';
import { hours, percent } from '@domain/input/numbers';
import type { Rule } from '@domain/input/text';
import type { Day } from '@domain/model';
import { labelOf } from './columns';
import type { Choices, DateField, Findings, NumberField, Question, Table } from './model';
import { type Column, type ColumnReading, readDates, readHours, readPercents } from './notation';
import { type Cell, cellAt, saysNothing, type SheetRow } from './sheet';

type Figure = {
  field: DateField | NumberField;
  read: (column: Column) => ColumnReading<Day | number>;
  rule: Rule<Day | number>;
  decimals?: number;
};

const FIGURES: Figure[] = [
  { field: 'baseline_date', read: readDates, rule: day },
  { field: 'target_date', read: readDates, rule: day },
  { field: 'pct_complete', read: readPercents, rule: percent },
  { field: 'planned_effort_h', read: readHours, rule: hours, decimals: 1 },
  { field: 'actual_effort_h', read: readHours, rule: hours, decimals: 1 },
];

function readFigure(
  { field, rule, decimals = 0, readings }: Figure & ColumnReading<Day | number>,
  cell: Cell,
): Findings {
  const label = labelOf('plan', field);
  if (cell === '') return {};
  if (saysNothing(cell)) return { notes: [`${label}: “${cell}” is read as blank.`] };
  const reading = readings.get(cell);
  if (!reading) return { problems: [{ field, message: `${label}: “${cell}” waits for your answer.`, fix: 'answers' }] };
  if ('problem' in reading) return { problems: [{ field, message: `${label}: ${reading.problem}` }] };

  const { value } = reading;
  const rounded = typeof value === 'number' ? Math.round(value * 10 ** decimals) / 10 ** decimals : value;
  const [issue] = rule.safeParse(rounded).error?.issues ?? [];
  if (issue) return { problems: [{ field, message: `${label} is “${cell}”. ${issue.message}.` }] };
  return {
    values: { [field]: rounded },
    notes: rounded === value ? [] : [`${label}: ${value} is rounded to ${rounded}.`],
  };
}

/** Only `items` have a say in how a column is written, so a total or a row that is left out raises no question. */
export function figureReader(
  { columns, isExport }: Table,
  items: SheetRow[],
  given: Choices['answers'],
): { questions: Question[]; figuresIn: (row: SheetRow) => Findings[] } {
  const answers: Choices['answers'] = isExport ? { [`scale:${columns.pct_complete}`]: 'outOf100', ...given } : given;
  const figures = FIGURES.flatMap((figure) => {
    const index = columns[figure.field];
    if (index === undefined) return [];
    const cells = items.map((row) => cellAt(row, index)).filter((cell) => !saysNothing(cell));
    return [{ ...figure, index, ...figure.read({ index, label: labelOf('plan', figure.field), cells, answers }) }];
  });
  return {
    // Two fields may read the same column.
    questions: [...new Map(figures.flatMap(({ questions }) => questions).map((each) => [each.id, each])).values()],
    figuresIn: (row) => figures.map((figure) => readFigure(figure, cellAt(row, figure.index))),
  };
}
