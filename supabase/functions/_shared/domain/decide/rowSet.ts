import { groupBy } from '../lists.ts';
import type { Id } from '../model.ts';
import { GONE, refuse } from '../refusal.ts';

/** `before` is missing for an inserted row, and `after` for a deleted one. */
export type RowChange<Row> = { row: Row; before?: Row; after?: Row };

/** The loaded rows of one table. It shows a rule its own changes, and remembers them for the plan. */
export class RowSet<Row extends { id: Id }> {
  readonly loaded: ReadonlyMap<Id, Row>;
  /** Rows that must not have moved by the commit, each with the columns that count besides its table's stamps. */
  readonly held = new Map<Id, Set<keyof Row>>();
  private readonly current: Map<Id, Row>;
  private readonly touched = new Set<Id>();
  private readonly indexes = new Map<keyof Row, Map<unknown, Id[]>>();
  private readonly newId: () => Id;

  constructor(rows: readonly Row[], newId: () => Id) {
    this.loaded = new Map(rows.map((row) => [row.id, row]));
    this.current = new Map(this.loaded);
    this.newId = newId;
  }

  all(): Row[] {
    return [...this.current.values()];
  }

  find(id: Id | null | undefined): Row | undefined {
    return id ? this.current.get(id) : undefined;
  }

  /** Refuses the command when there is no such row. */
  get(id: Id | null | undefined): Row {
    return this.find(id) ?? refuse('gone', GONE);
  }

  /** By an index, so that a command over thousands of rows takes linear time. */
  where<Column extends keyof Row>(column: Column, value: Row[Column]): Row[] {
    const index = this.indexes.get(column) ?? groupBy([...this.current.keys()], (id): unknown => this.get(id)[column]);
    this.indexes.set(column, index);
    return (index.get(value) ?? []).flatMap((id) => this.find(id) ?? []);
  }

  insert(values: Omit<Row, 'id'>, id = this.newId()): Row {
    const row = { ...values, id } as Row;
    for (const [column, index] of this.indexes) {
      const ids = index.get(row[column]) ?? [];
      ids.push(id);
      index.set(row[column], ids);
    }
    return this.put(row);
  }

  update(id: Id, changes: Partial<Row>): Row {
    const before = this.get(id);
    const row = { ...before, ...changes, id };
    for (const column of this.indexes.keys()) if (row[column] !== before[column]) this.indexes.delete(column);
    return this.put(row);
  }

  remove(rows: readonly { id: Id }[]): void {
    for (const { id } of rows) {
      this.current.delete(id);
      this.touched.add(id);
    }
  }

  /** For a row that the rule relies on without writing it. */
  hold(id: Id | null, ...columns: (keyof Row)[]): void {
    if (id && this.loaded.has(id)) this.held.set(id, new Set([...(this.held.get(id) ?? []), ...columns]));
  }

  changes(): RowChange<Row>[] {
    return [...this.touched].flatMap((id) => {
      const [before, after] = [this.loaded.get(id), this.current.get(id)];
      const row = after ?? before;
      return row ? { row, before, after } : [];
    });
  }

  private put(row: Row): Row {
    this.current.set(row.id, row);
    this.touched.add(row.id);
    return row;
  }
}
