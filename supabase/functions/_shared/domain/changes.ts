import { without } from './lists.ts';
import type { FieldValue, FieldValues } from './model.ts';

const sameValue = (a: FieldValue | undefined, b: FieldValue | undefined): boolean =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The entries of `after` that differ from `before`. */
export const changedValues = <Values extends FieldValues>(before: FieldValues, after: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== undefined && !sameValue(before[field], value)),
  ) as Partial<Values>;

export const isEmpty = (values: object): boolean => Object.keys(values).length === 0;

export const pickValues = (values: FieldValues, fields: readonly string[]): FieldValues =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

/** Each of `both` is one choice: a field, or fields that only make sense together. */
export type Overlap = { both: string[][]; onlyMine: string[]; onlyTheirs: string[] };

// Complete means 100%, so one side's Complete cannot be kept beside the other side's percentage.
const PROGRESS = ['working_status', 'pct_complete'];

/** Sorts the fields of two edits from one base by who changed them. Where both agree, theirs stands. */
export function compareEdits(base: FieldValues, mine: FieldValues, theirs: FieldValues): Overlap {
  const theirFields = Object.keys(changedValues(base, theirs)).filter((field) => field in base);
  const myFields = Object.keys(changedValues(theirs, changedValues(base, mine)));
  const tied =
    [myFields, theirFields].every((fields) => PROGRESS.some((field) => fields.includes(field))) &&
    [mine, theirs].some((values) => values.working_status === 'Complete')
      ? [PROGRESS]
      : [];
  const single = without(myFields, tied.flat()).filter((field) => theirFields.includes(field));
  const both = [...tied, ...single.map((field) => [field])];
  return { both, onlyMine: without(myFields, both.flat()), onlyTheirs: without(theirFields, both.flat()) };
}

/** The changes to put on top of theirs, when the fields in `yielded` go to them and the other clashes to me. */
export function resolveEdits(
  base: FieldValues,
  mine: FieldValues,
  theirs: FieldValues,
  yielded: string[],
): FieldValues {
  const { both, onlyMine } = compareEdits(base, mine, theirs);
  return pickValues({ ...base, ...mine }, [...without(both.flat(), yielded), ...onlyMine]);
}
