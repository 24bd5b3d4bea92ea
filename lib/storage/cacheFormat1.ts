// Release 0.1.0 cached three things under other names. Without this, its screens would not fit their schemas.
type Json = Partial<Record<string, unknown>>;

function renamed(row: Json): Json {
  if ('statement_version' in row) return { ...row, basis_revision: row.statement_version };
  if ('subject' in row) return { ...row, [row.item_type === 'activity' ? 'title' : 'seat_id']: row.subject };
  if (!('seen' in row)) return row;
  const seen: Json = Object(row.seen);
  if ('assertion_id' in row) return { ...row, basis_revision: seen.statement ?? 0 };
  return { ...row, last_verdict: row.seen && { ...seen, comment: row.comment } };
}

export const fromFormat1 = (_key: string, value: unknown): unknown =>
  typeof value === 'object' && value !== null ? renamed(value) : value;
