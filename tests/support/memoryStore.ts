// The database's part in a command, in memory: `load_snapshot`, `commit_plan` and `settle_command` for one program.
import { dayIn } from '@domain/days';
import { TABLES } from '@domain/decide/tables';

const TODAY = dayIn('UTC', Date.now());

const holds = (row, match) => row && Object.entries(match).every(([column, value]) => row[column] === value);

/** A token is its account's id. `rows` is replaced by each commit and never changed, so earlier states stay whole. */
export function memoryStore(start = Object.fromEntries([...TABLES, 'comments'].map((table) => [table, []]))) {
  const receipts = new Map();
  let revision = 0;

  function write(table, { inserts = [], updates = [], deletes = [] }) {
    const kept = store.rows[table].filter(({ id }) => !deletes.includes(id));
    const changed = kept.map((row) => ({ ...row, ...updates.find(({ id }) => id === row.id)?.changes }));
    store.rows = { ...store.rows, [table]: [...changed, ...inserts] };
  }

  const store = {
    rows: start,
    log: [],

    async load(token, { id, target }) {
      const { rows } = store;
      const email = `${token}@test.example`;
      const me = rows.memberships.find(({ user_id, status }) => user_id === token && status === 'active')?.id ?? null;
      const by = store.log.findLast(({ item_id, is_edit }) => is_edit && item_id === target)?.by;
      return {
        user: { id: token, email, display_name: token },
        now: new Date().toISOString(),
        today: TODAY,
        receipt: receipts.has(id) ? { result: receipts.get(id), stale_gate: null } : null,
        program: rows.programs[0] ? { id: rows.programs[0].id, revision } : null,
        me,
        is_my_invitation: rows.memberships.some((row) => row.id === target && row.email === email),
        rows,
        last_save: by ? { by, at: null, is_mine: by === me } : null,
        past: { set_aside: [], trend: [] },
      };
    },

    async commit(plan) {
      const stands = ({ table, guards }) =>
        guards.every(({ id, match }) =>
          holds(
            store.rows[table].find((row) => row.id === id),
            match,
          ),
        );
      if (receipts.has(plan.command_id) || (plan.program.revision ?? 0) !== revision || !plan.steps.every(stands))
        return { stale: true };

      if (plan.exclusive) revision += 1;
      for (const step of plan.steps) write(step.table, step);
      const moved = store.rows.milestones.filter(({ id }) => plan.gates.includes(id));
      write('milestones', {
        updates: moved.map(({ id, seats_revision }) => ({ id, changes: { seats_revision: seats_revision + 1 } })),
      });
      store.log.push(...plan.log.map((entry) => ({ ...entry, by: plan.actor.id })));
      receipts.set(plan.command_id, plan.result);
      return { pushes: [], gates: [] };
    },

    /** Null when its id is void. */
    addComment({ id, body }) {
      if (!receipts.has(id)) {
        write('comments', { inserts: [{ id, body }] });
        receipts.set(id, { id, version: 1 });
      }
      return receipts.get(id);
    },

    settle(id) {
      if (!receipts.has(id)) receipts.set(id, null);
      return receipts.get(id);
    },
  };
  return store;
}
