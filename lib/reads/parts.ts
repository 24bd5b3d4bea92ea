// Shapes that several reads share, and the pieces from which queued work is laid over them.
import type { FieldValues, Id, People, Role, Timestamp } from '@domain/model';
import type { About, Entry } from '../outbox/entry';

/** The program that a screen belongs to, with the viewer's place in it. */
export type ProgramFrame = {
  id: Id;
  name: string;
  time_zone: string;
  archived: boolean;
  me: { id: Id; role: Role; name: string };
};

/** `next` is the cursor of the following page. */
export type Slice<Row> = { rows: Row[]; people: People; next: string | null };
export type Page<Row> = Slice<Row> & { total: number };

/** A row that may hold work which the server does not have yet. */
export type Queueable<Row> = Row & { queued?: boolean };

/** Work to lay over a read. `version` is the one that it produced, or null while it is queued. */
export type Change = Pick<Entry, 'work' | 'about' | 'at'> & { version: number | null };

export type Overlay<Data> = (data: Data, change: Change) => Data;

export const timeOf = (change: Change): Timestamp => new Date(change.at).toISOString();

export const isLead = ({ me }: ProgramFrame): boolean => me.role === 'lead';

/** Whether the viewer may change the program's structure now. */
export const canManage = (program: ProgramFrame): boolean => isLead(program) && !program.archived;

export const withMe = (people: People, { me }: ProgramFrame): People => ({
  ...people,
  [me.id]: { name: me.name, status: 'active' },
});

type Versioned = { id: Id; version: number };

/** Whether a change is an edit of this row that the row does not hold yet. */
export const edits = ({ work, version }: Change, row: Versioned): boolean =>
  'changes' in work && work.target === row.id && (version === null || version > row.version);

/** A row with an edit applied. A copy that missed someone else's edit keeps its version, and so stays stale. */
export function edited<Row extends Versioned>(row: Row, change: Change, values?: FieldValues): Queueable<Row> {
  const { work, version } = change;
  if (!('changes' in work) || !edits(change, row)) return row;
  const stamp = version === null ? { queued: true } : { version: version === row.version + 1 ? version : row.version };
  return { ...row, ...(values ?? work.changes), ...stamp };
}

/** Says which screen some work belongs to. */
export const aboutItem = (
  { program, milestone }: { program: ProgramFrame; milestone?: { id: Id } | null },
  item_id: Id,
  title: string,
): About => ({ program_id: program.id, milestone_id: milestone?.id ?? null, item_id, title });
