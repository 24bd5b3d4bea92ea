import type { Id } from '@domain/model';
import { type FieldName, FIELDS } from '@/constants/fields';
import type { Names } from '@/lib/format';
import { useRead } from './useRead';

const NAMED_KINDS = ['person', 'people', 'milestone'];

/** The names behind the ids in some fields. It asks the server only when one of the fields holds ids. */
export function useNames(programId: Id, fields: readonly FieldName[]): Names {
  const enabled = fields.some((field) => NAMED_KINDS.includes(FIELDS[field].kind));
  const { data } = useRead('choices', { target: programId }, { enabled });
  return data
    ? { ...data.people, ...Object.fromEntries(data.milestones.map((milestone) => [milestone.id, milestone])) }
    : {};
}
