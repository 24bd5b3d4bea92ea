import type { DayOrder } from '@domain/input/day';
import type { Day } from '@domain/model';
import type { Columns, Field, ImportKind } from './columns';
import type { Mention } from './people';
import type { Cell, SheetRow } from './sheet';

/** The rows under a layout's headings. */
export type Table = {
  kind: ImportKind;
  headings: Cell[];
  columns: Columns;
  rows: SheetRow[];
  /** The app wrote it, so its cells mean exactly what they say. */
  isExport: boolean;
};

export type TextField = 'reference' | 'title' | 'description' | 'milestone' | 'approval_guidance' | 'status' | 'result';
export type PeopleField = 'assignees' | 'owner' | 'approvers';
export type DateField = 'baseline_date' | 'target_date';
export type NumberField = 'pct_complete' | 'planned_effort_h' | 'actual_effort_h';

/** A blank cell has no entry. People, `status` and `milestone` are the file's words, still to be matched. */
export type Values = Partial<
  Record<TextField | 'section', string> &
    Record<PeopleField, Mention[]> &
    Record<DateField, Day> &
    Record<NumberField, number>
>;

export type Problem = {
  field: Field;
  message: string;
  /** The choice that settles it. Without one, the lead corrects the file or leaves the row out. */
  fix?: 'moveRest' | 'answers' | 'dates';
};

export type Role = 'item' | 'heading' | 'leftOut';

export type ImportRow = {
  /** Unique, and the same under every choice. */
  key: string;
  /** The row in the sheet. A heading that comes from a section column shares it with its first item. */
  number: number;
  /** In a checklist, a heading is an assertion too, and the items under it are its sub-assertions. */
  role: Role;
  /** The key of the heading whose title is this row's section. */
  parent: string | null;
  values: Values;
  /** Any problem stops the import. A row that is left out has none. */
  problems: Problem[];
  /** What was not taken quite as written, such as a rounded number. */
  notes: string[];
};

/** What some cells add to their row. */
export type Findings = Partial<Pick<ImportRow, 'values' | 'problems' | 'notes'>>;

export type DecimalMark = 'decimalPoint' | 'decimalComma';
export type PercentScale = 'outOf100' | 'outOf1';
export type Answer = DayOrder | DecimalMark | PercentScale;

/** It stays in the list when it is answered, so that the answer can be changed. */
export type Question = {
  id: string;
  text: string;
  options: { answer: Answer; label: string }[];
  answer: Answer | null;
};

export type Choices = {
  /** By row key. */
  roles?: Partial<Record<string, 'item' | 'leftOut'>>;
  /** By question id. */
  answers?: Partial<Record<string, Answer>>;
  /** The keys of rows whose over-long title continues in the guidance or description. */
  moveRest?: readonly string[];
};
