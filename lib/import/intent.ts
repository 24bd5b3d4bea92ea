// The one command that saves what a preview shows.
import { isEmpty } from '@domain/changes';
import type { CommandOf, Intent } from '@domain/commands';
import { type Consequences, havingSeen } from '@domain/consent';
import { GATE_LIMITS, MAX_REQUEST_BYTES } from '@domain/limits';
import { without } from '@domain/lists';
import type { FieldValues, Id } from '@domain/model';
import { formatNumber } from '../format';
import type { ImportRead } from '../reads/import';
import type { Line, Preview } from './preview';

export type ImportIntent = Intent<CommandOf<'checklist.import' | 'plan.import'>>;

export const consequencesOf = ({ lines }: Preview): Consequences => ({
  taken: lines.flatMap(({ taken }) => taken),
  approves: [],
});

/** Of a list of people, only those who join it are sent. */
const valuesOf = ({ changes, item }: Line): FieldValues =>
  Object.fromEntries(
    Object.entries(changes).map(([field, value]) => {
      const held = item?.values[field];
      return [field, Array.isArray(value) && Array.isArray(held) ? without(value, held) : value];
    }),
  );

export function intentOf(preview: Preview, { gate, program, digest }: ImportRead): ImportIntent {
  const { lines, terms } = preview;
  const ids = new Map<string, Id | undefined>(lines.map(({ row, item }) => [row.key, item?.id]));
  const rows = lines.flatMap((line) => {
    const { row, item, ousted, changes } = line;
    if (isEmpty(changes)) return [];
    const parent = gate && !item && row.parent ? (ids.get(row.parent) ?? row.parent) : undefined;
    const own = { key: row.key, item: item?.id, parent, values: valuesOf(line) };
    return ousted ? [own, { key: row.key, item: ousted.id, values: { reference: '' } }] : own;
  });
  return {
    type: gate ? 'checklist.import' : 'plan.import',
    target: (gate ?? program).id,
    digest,
    invite: terms.filter(({ email, meaning }) => email === meaning).map(({ meaning }) => meaning),
    rows,
    ...havingSeen(consequencesOf(preview)),
  };
}

/** Says before anything is sent what the server would say. */
export function limitProblem({ rows }: ImportIntent, { gate, assertions }: ImportRead): string | null {
  const seatsOf = (all: FieldValues[]): number => all.flatMap(({ assignee_ids }) => assignee_ids ?? []).length;
  const sizes = [
    [GATE_LIMITS.assertions, assertions.length, rows.filter(({ item }) => !item).length],
    [
      GATE_LIMITS.assessments,
      seatsOf(assertions.map(({ assignee_ids }) => ({ assignee_ids }))),
      seatsOf(rows.map(({ values }) => values)),
    ],
  ] as const;
  for (const [{ most, message }, held, added] of gate ? sizes : [])
    if (added > 0 && held + added > most) return `${message} This would make ${formatNumber(held + added)}.`;
  const { length } = new TextEncoder().encode(JSON.stringify(rows));
  return length > MAX_REQUEST_BYTES ? 'These changes are larger than 5 MB. Import them in parts.' : null;
}
