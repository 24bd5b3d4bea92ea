// What the Checklist and Deliverables sheets share so that the import reads them back.
import type { Id } from '@domain/model';
import { type Field, fieldsOf, type ImportKind, labelOf } from '../../import/columns';
import type { Contacts } from '../../reads/outputs';
import type { Column } from './workbook';

/** Any other name could be taken for an address, or for the end of a list's entry. */
const PLAIN_NAME = /^[\p{L}\p{N}]([^;；\n<>"@＠]*[\p{L}\p{M}\p{N}.)])?$/u;

/** The import's columns, under its headings and in its order. */
export const importableColumns = <Row>(
  kind: ImportKind,
  columns: Partial<Record<Field, [width: number, valueOf: Column<Row>[2]]>>,
): Column<Row>[] =>
  fieldsOf(kind).flatMap((field): Column<Row>[] => (columns[field] ? [[labelOf(kind, field), ...columns[field]]] : []));

/** "Name <address>; Name <address>". Those who have left are not named, or an import would invite them back. */
export const peopleCell = (people: Contacts, ids: readonly (Id | null)[]): string =>
  ids
    .flatMap((id) => {
      const { name = '', email } = people[id ?? ''] ?? {};
      if (!email) return [];
      return PLAIN_NAME.test(name) ? `${name} <${email}>` : email;
    })
    .join('; ');
