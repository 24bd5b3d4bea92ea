// The real rules over a store in memory, with as much of each read as the overlays and forms use.
import { randomUUID } from 'node:crypto';
import { GONE, VOIDED } from '@domain/refusal';
import { FIELDS } from '@/dev/fields';
import { runCommand } from '@/supabase/functions/_shared/server/runCommand';
import { memoryStore } from '../memoryStore';
import { NAMES, newItems } from './cast';

function read(rows, name, kind, target) {
  const item = rows[`${kind}s`].find(({ id }) => id === target);
  if (!item) return null;
  const on = (table) => rows[table].filter((row) => row[`${kind}_id`] === target);
  const frame = {
    program: { ...rows.programs[0], me: rows.memberships.find(({ user_id }) => user_id === name) },
    milestone: rows.milestones[0],
    people: {},
    comments: { rows: [], total: 0 },
  };
  if (kind !== 'assertion') return { ...frame, [kind]: item, approvals: on('approvals'), activities: [] };
  const linked = (column) => on('assertion_links').flatMap((link) => link[column] ?? []);
  const links = { linked_deliverable_ids: linked('deliverable_id'), linked_decision_ids: linked('decision_id') };
  const family = { top_id: target, assertions: [{ ...item, ...links }], seats: on('assessments') };
  return { ...frame, ...family, ahead: { rows: [], beyond: 0 }, follow_ups: [], deliverables: [], decisions: [] };
}

function serverOn(store) {
  /** `meanwhile` runs between the command's first load and its commit. */
  async function send(name, work, meanwhile = async () => {}) {
    if (work.type === 'comment.add') {
      const exists = read(store.rows, name, work.parent_type, work.target);
      const result = exists && store.addComment(work);
      return result ? { ok: true, result } : { ok: false, refusal: exists ? VOIDED : { kind: 'gone', message: GONE } };
    }
    let interrupted;
    const commit = (plan) => (interrupted ??= meanwhile()).then(() => store.commit(plan));
    return Object(await runCommand(Object({ store: { load: store.load, commit } }), name, work));
  }

  return {
    send,
    settle: async (_name, id) => store.settle(id),
    read: async (name, kind, id) => read(store.rows, name, kind, id),
    rows: async () => store.rows,
    history: async (kind, id) =>
      store.log
        .filter((entry) => entry[kind === 'milestone' ? 'milestone_id' : 'history_id'] === id)
        .flatMap(({ changes, detail }) => changes.map(([field, , new_value]) => ({ field, new_value, detail }))),
  };
}

/** Gives a function that makes servers, each with its own copy of one new program. */
export async function memoryServers() {
  const store = memoryStore();
  const runAs = (name) => async (intent) => (await serverOn(store).send(name, { ...intent, id: randomUUID() })).result;
  const lead = runAs('lead');
  const { id: target } = await lead({ type: 'program.create', fields: FIELDS.program });
  for (const name of NAMES.slice(1)) {
    const fields = { email: `${name}@test.example`, role: 'stakeholder' };
    const { id } = await lead({ type: 'member.invite', target, fields });
    await runAs(name)({ type: 'member.respond', target: id, accept: true });
  }
  const seats = Object.fromEntries(store.rows.memberships.map(({ id, user_id }) => [user_id, id]));
  const ids = await newItems(lead, target, seats);
  return () => ({ seats, ids, ...serverOn(memoryStore(store.rows)) });
}
