// Another gate as the sheet that its export would be, so that copying it is an ordinary import.
import { familiesOf } from '@domain/gate';
import type { ImportRead } from '../reads/import';
import { fieldsOf, labelOf, SHEET_NAMES } from './columns';
import { directoryOf } from './people';
import type { Sheet } from './sheet';

type Assertion = ImportRead['assertions'][number];

/** Assignees go by address. `strangers` are the names of those who are not members where the copy goes. */
export function copyOf(source: ImportRead, { members }: ImportRead): { sheet: Sheet; strangers: string[] } {
  const { byAddress } = directoryOf(members);
  const addresses = new Map(
    source.members.flatMap(({ id, email }) => (email && byAddress.has(email) ? [[id, email] as const] : [])),
  );
  const fields = fieldsOf('checklist');

  function cellsOf({ reference, statement, guidance, assignee_ids, parent_assertion_id }: Assertion): string[] {
    const cells: Partial<Record<string, string>> = {
      reference,
      [parent_assertion_id ? 'title' : 'section']: statement,
      description: guidance,
      assignees: assignee_ids.flatMap((id) => addresses.get(id) ?? []).join('; '),
    };
    return fields.map((field) => cells[field] ?? '');
  }

  const inOrder = familiesOf(source.assertions, []).flatMap(({ top, subs }) => [top, ...subs]);
  const rows = [fields.map((field) => labelOf('checklist', field)), ...inOrder.map(cellsOf)];
  const assigned = new Set(source.assertions.flatMap(({ assignee_ids }) => assignee_ids));
  return {
    sheet: { name: SHEET_NAMES.checklist, rows: rows.map((cells, number) => ({ number, cells })) },
    strangers: source.members.filter(({ id }) => assigned.has(id) && !addresses.has(id)).map(({ name }) => name),
  };
}
