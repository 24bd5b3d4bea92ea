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

export type Overlap = { both: string[]; onlyMine: string[]; onlyTheirs: string[] };

/** Sorts the fields of two edits from one base by who changed them. Where both agree, theirs stands. */
export function compareEdits(base: FieldValues, mine: FieldValues, theirs: FieldValues): Overlap {
  const theirFields = Object.keys(changedValues(base, theirs)).filter((field) => field in base);
  const myFields = Object.keys(changedValues(theirs, changedValues(base, mine)));
  const onlyMine = without(myFields, theirFields);
  return { both: without(myFields, onlyMine), onlyMine, onlyTheirs: without(theirFields, myFields) };
}
