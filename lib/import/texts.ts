// A row's words, held to the limits of the forms. Nothing is ever cut.
import { lengthOf, MAX_LENGTH } from '@domain/input/text';
import { formatNumber } from '../format';
import { type ImportKind, labelOf } from './columns';
import type { Findings, Problem, Table, TextField, Values } from './model';
import type { Entry } from './outline';
import { textAt } from './sheet';

const LIMITS: Record<TextField, number> = {
  reference: MAX_LENGTH.reference,
  title: MAX_LENGTH.title,
  description: MAX_LENGTH.longText,
  approval_guidance: MAX_LENGTH.longText,
  result: MAX_LENGTH.longText,
  milestone: Infinity,
  status: Infinity,
};
const TEXT_FIELDS = Object.keys(LIMITS) as TextField[];

function titleLimit(kind: ImportKind, { role }: Entry): number {
  if (kind === 'checklist') return MAX_LENGTH.statement;
  return role === 'heading' ? MAX_LENGTH.section : MAX_LENGTH.title;
}

/** Breaks after a sentence if one ends in the second half, else between words. */
function withRestMoved({ title = '', description }: Values, limit: number): Values {
  if (lengthOf(title) <= limit) return {};
  const most = [...title].slice(0, limit).join('');
  const ends = [/^[^]*([.!?](?=\s)|[。\n])/, /^[^]*\s/].map((pattern) => pattern.exec(most)?.[0].length ?? 0);
  const end = ends.find((each) => each > most.length / 2) ?? most.length;
  return {
    title: title.slice(0, end).trim(),
    description: [title.slice(end).trim(), description].filter(Boolean).join('\n\n'),
  };
}

export function textsOf(entry: Entry, { kind, columns }: Table, moveRest: boolean): Findings {
  const limits = { ...LIMITS, title: titleLimit(kind, entry) };
  const values: Values = {};
  for (const field of TEXT_FIELDS) {
    const text = field === 'title' ? entry.title : textAt(entry.row, columns[field]);
    if (text) values[field] = text;
  }
  // A plan's heading has no description to take the rest.
  const canMove = kind === 'checklist' || entry.role !== 'heading';
  if (moveRest && canMove) Object.assign(values, withRestMoved(values, limits.title));

  const problems = TEXT_FIELDS.flatMap((field): Problem[] => {
    const length = lengthOf(values[field] ?? '');
    const name = labelOf(kind, field).toLowerCase();
    if (field === 'title' && length === 0) return [{ field, message: `This row has no ${name}.` }];
    if (length <= limits[field]) return [];
    const message = `${formatNumber(length)} characters, and the ${name} holds ${formatNumber(limits[field])}.`;
    return [field === 'title' && canMove ? { field, message, fix: 'moveRest' } : { field, message }];
  });
  return { values, problems };
}
