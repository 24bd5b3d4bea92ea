// Dates and numbers. How a column writes them is decided from all of its values, or else by one question.
import { addDays } from '@domain/days';
import { plainlyTyped } from '@domain/input/characters';
import { type DayOrder, readDayIn } from '@domain/input/day';
import { HOURS_UNIT } from '@domain/input/numbers';
import type { Reading } from '@domain/input/reading';
import type { Day } from '@domain/model';
import { formatDay } from '../format';
import type { Answer, Choices, DecimalMark, PercentScale, Question } from './model';
import type { Cell } from './sheet';

/** A column's filled cells, with what the lead has answered so far. */
export type Column = { index: number; label: string; cells: Cell[]; answers: Choices['answers'] };
/** A cell that waits for an answer has no reading. */
export type ColumnReading<Value> = { readings: Map<Cell, Reading<Value>>; questions: Question[] };

type Notation<Way extends Answer, Value> = {
  topic: string;
  ways: [Way, Way];
  read: (way: Way, cell: Cell) => Reading<Value>;
  show: (value: Value) => string;
};

const WAY_NAMES: Record<Answer, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  decimalPoint: 'Decimal point',
  decimalComma: 'Decimal comma',
  outOf100: 'Out of 100',
  outOf1: 'Out of 1',
};

function readColumn<Way extends Answer, Value>(
  column: Column,
  { topic, ways, read, show }: Notation<Way, Value>,
): ColumnReading<Value> {
  const id = `${topic}:${column.index}`;
  const cells = [...new Set(column.cells)].map((cell) => {
    const fits = ways.flatMap((way) => {
      const reading = read(way, cell);
      return 'value' in reading ? [{ way, value: reading.value }] : [];
    });
    return { cell, fits, isAmbiguous: new Set(fits.map(({ value }) => value)).size > 1 };
  });
  const proven = ways.filter((way) => cells.some(({ fits }) => fits.length === 1 && fits[0]?.way === way));
  const example = proven.length === 1 ? undefined : cells.find(({ isAmbiguous }) => isAmbiguous);
  const isOpen = proven.length > 1 || example !== undefined;
  const way = isOpen ? ways.find((each) => each === column.answers?.[id]) : (proven[0] ?? ways[0]);

  const readings = new Map<Cell, Reading<Value>>();
  for (const { cell, fits, isAmbiguous } of cells) {
    const fit = fits.length === ways.length && !isAmbiguous ? fits[0] : fits.find((each) => each.way === way);
    if (fit) readings.set(cell, { value: fit.value });
    else if (fits.length === 0) readings.set(cell, read(ways[0], cell));
    else if (way) readings.set(cell, { problem: `“${cell}” does not fit “${WAY_NAMES[way]}”, which the column uses.` });
  }
  if (!isOpen) return { readings, questions: [] };

  const text = example
    ? `What does “${example.cell}” mean under ${column.label}?`
    : `${column.label} is written in two ways. Which is right?`;
  const options = ways.map((answer) => {
    const fit = example?.fits.find((each) => each.way === answer);
    return { answer, label: fit ? `${WAY_NAMES[answer]}: ${show(fit.value)}` : WAY_NAMES[answer] };
  });
  return { readings, questions: [{ id, text, options, answer: way ?? null }] };
}

/** Nothing longer is a date or a number, and a message quotes no more. */
const typedIn = (cell: Cell): string => plainlyTyped(String(cell)).replace(/^(.{60}).+/, '$1…');

function readDate(order: DayOrder, cell: Cell): Reading<Day> {
  const typed = typedIn(cell);
  // A date that lost its format shows as a spreadsheet's count of days. These are 1982 to 2091.
  return /^[3-6]\d{4}([.,]\d+)?$/.test(typed)
    ? { value: addDays('1899-12-30', parseInt(typed, 10)) }
    : readDayIn(order, typed);
}

const NUMBER_WITH: Record<DecimalMark, RegExp> = {
  decimalPoint: /^(-?\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?(e[+-]?\d+)?$/i,
  decimalComma: /^(-?\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

function readNumbers(column: Column, unit: RegExp, what: string): ColumnReading<number> {
  const read = (mark: DecimalMark, cell: Cell): Reading<number> => {
    if (typeof cell === 'number') return { value: cell };
    const [, whole = '', fraction = '', exponent = ''] = NUMBER_WITH[mark].exec(typedIn(cell).replace(unit, '')) ?? [];
    return /\d/.test(whole + fraction)
      ? { value: Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}${exponent}`) }
      : { problem: `“${typedIn(cell)}” is not ${what}.` };
  };
  return readColumn(column, { topic: 'decimals', ways: ['decimalPoint', 'decimalComma'], read, show: String });
}

export const readDates = (column: Column): ColumnReading<Day> =>
  readColumn(column, { topic: 'order', ways: ['dayFirst', 'monthFirst'], read: readDate, show: formatDay });

export const readHours = (column: Column): ColumnReading<number> =>
  readNumbers(column, HOURS_UNIT, 'a number of hours');

/** A workbook stores 40% as 0.4, so a column of only 0 and 1 leaves the scale open. */
export function readPercents(column: Column): ColumnReading<number> {
  const numbers = readNumbers(column, / ?%$/, 'a percentage');
  const read = (scale: PercentScale, cell: Cell): Reading<number> => {
    const outside = { problem: `“${typedIn(cell)}” is not from 0 to 100%.` };
    const number = numbers.readings.get(cell) ?? outside;
    if ('problem' in number || typedIn(cell).endsWith('%')) return number;
    if (scale === 'outOf100') return number.value > 0 && number.value < 1 ? outside : number;
    return number.value > 1 ? outside : { value: Number((number.value * 100).toPrecision(12)) };
  };
  const { readings, questions } = readColumn(
    { ...column, cells: [...numbers.readings.keys()] },
    { topic: 'scale', ways: ['outOf100', 'outOf1'], read, show: (value) => `${value}%` },
  );
  return { readings, questions: [...numbers.questions, ...questions] };
}
