// Release 0.1.0 cached some things in other forms. Without this, its screens would not fit their schemas.
type Json = Partial<Record<string, unknown>>;

/** An assertion's read had all of the viewer's seats in the gate, and `pools` said where each one was. */
function unanswered({ pools, seats, top_id }: Json): Json[] {
  const open = Object.values<Json>(Object(seats)).flatMap((seat) => (seat.value ? [] : seat.assertion_id));
  const all = Object.values<{ id: string; held: string[] }>(Object(pools));
  const here = all.findIndex(({ id }) => id === top_id);
  return [...all.slice(here + 1), ...all.slice(0, here)].flatMap(({ id, held }) =>
    held.filter((focus) => open.includes(focus)).map((focus) => ({ id, focus })),
  );
}

function renamed(row: Json): Json {
  if ('pools' in row) return { ...row, ahead: { rows: unanswered(row), beyond: 0 } };
  if ('role' in row && 'email' in row) return { name: row.display_name ?? row.email, ...row };
  if ('statement_version' in row) return { ...row, basis_revision: row.statement_version };
  if ('subject' in row) return { ...row, [row.item_type === 'activity' ? 'title' : 'seat_id']: row.subject };
  if (!('seen' in row)) return row;
  const seen: Json = Object(row.seen);
  if ('assertion_id' in row) return { ...row, basis_revision: seen.statement ?? 0 };
  return { ...row, last_verdict: row.seen && { ...seen, comment: row.comment } };
}

export const fromFormat1 = (_key: string, value: unknown): unknown =>
  typeof value === 'object' && value !== null ? renamed(value) : value;
