// What the people of a simulation do with the app. Each habit follows its screen, and tells the audit what it showed.
import assert from 'node:assert/strict';
import { changedValues, compareEdits, resolveEdits } from '@domain/changes';
import { agreeingTo, havingSeen } from '@domain/consent';
import { decisionValues } from '@domain/decision';
import { deliverableValues } from '@domain/deliverable';
import { assertionValues } from '@domain/gate';
import { RATINGS } from '@domain/model';
import { FIELDS } from '@/dev/fields';
import { consequencesOf, draftOf, footingOf, submitEdit } from '@/lib/editing';
import { Failure } from '@/lib/failure';
import { inputOf } from '@/lib/outbox/entry';
import { entriesOf } from '@/lib/outbox/queue';
import { overTheirs, withConsent } from '@/lib/outbox/revise';
import { mySeat } from '@/lib/reads/assertion';
import { overlaid } from '@/lib/reads/catalog';
import { consequencesBetween } from '@/lib/reads/consequences';
import { aboutItem } from '@/lib/reads/parts';
import { APPROVERS, RATERS } from './cast';

const REASON = 'Agreed at the review.';

const VALUES = {
  deliverable: (data) => deliverableValues(data.deliverable, data.approvals),
  decision: (data) => decisionValues(data.decision, data.approvals),
  assertion: (data) =>
    assertionValues(
      data.assertions[0],
      data.seats.filter((seat) => seat.assertion_id === data.top_id),
    ),
};

/** What an editor gives its EditSheet. */
export const editableOn = (kind, data, title = '') => {
  const item = data[kind] ?? data.assertions[0];
  return {
    item,
    about: aboutItem(data, item.id, title),
    values: VALUES[kind](data),
    work: (edit) => ({ type: `${kind}.update`, ...edit }),
    consequences: (change) => consequencesBetween(data, overlaid(kind, data, [change])),
  };
};

/** `visit` lasts until the person turns to something else, which closes their form. */
export function habitsOf({ server, audit, network, random, count, newText }, phone, visit) {
  const { ids, seats } = server;
  const { name, app } = phone;
  const { drafts, outbox, writer } = app;
  const isOpen = () => phone.visit === visit;
  const some = (names) => names.flatMap((one) => (random.chance(0.65) ? seats[one] : [])).sort();
  const goesOn = async () => (await network.think(), isOpen() && random.chance(0.8));

  function failed(title, error) {
    if (!(error instanceof Failure)) throw error;
    audit.isTold(title, error.kind === 'unknown' ? 'unknown' : 'not saved');
    return null;
  }

  const TYPING = {
    commitment: (shown) =>
      random.pick([
        { result: newText() },
        { result: newText(), actual_effort_h: random.below(1000) },
        { planned_effort_h: random.below(1000) },
        { working_status: 'Complete', pct_complete: 100 },
        shown.working_status === 'Complete' ? { working_status: 'AtRisk' } : { pct_complete: random.below(100) },
      ]),
    brief: () => random.pick([{ title: newText() }, { approver_ids: some(APPROVERS) }]),
    decision: () => random.pick([{ rationale: newText() }, { approver_ids: some(APPROVERS) }]),
    assertion: () => (random.chance(0.3) ? { statement: newText() } : { assignee_ids: some(RATERS) }),
  };

  /** The sheet "Changed by someone else". */
  function resolve(target, base, mine, theirs) {
    audit.seesConflict(name, target, Object.keys(changedValues(base, theirs.values)));
    const { both, onlyTheirs } = compareEdits(base, mine, theirs.values);
    const yielded = both.filter(() => random.chance(0.5)).flat();
    for (const field of both.flat()) audit.replaces(name, target, field, theirs.values[field], 'sheet');
    for (const field of [...onlyTheirs, ...yielded]) audit.isToldKept(name, target, field, theirs.values[field]);
    for (const field of yielded) audit.givesUp(mine[field]);
    return resolveEdits(base, mine, theirs.values, yielded);
  }

  async function edit(kind, form) {
    const [target, key] = [ids[kind], `${form}:${ids[kind]}`];
    const typed = () => drafts.get(key)?.values ?? {};
    const editable = (title = '') => editableOn(kind, app.shows(kind), title);
    const footing = ({ item, values } = editable()) =>
      footingOf(drafts.get(key)?.base, { version: item.version, values }, typed());

    const shown = { ...footing().newest, ...typed() };
    const entered = TYPING[form](shown);
    for (const field in entered) audit.replaces(name, target, field, shown[field], 'form');
    for (const field in entered) audit.givesUp(typed()[field]);
    drafts.type(key, draftOf(footing(), typed(), { ...shown, ...entered }));
    if (!(await goesOn()) || !app.shows(kind)) return;

    const named = consequencesOf(editable(), footing().input);
    audit.sees(name, { ...named, approves: [] });
    const attempt = {
      from: footing().base,
      changes: footing().input,
      given: Object({ ...havingSeen(named), reason: REASON }),
    };
    do {
      const [title, sent] = [audit.wish(name), drafts.get(key)?.values];
      const saving = submitEdit(editable(title), attempt, (entry) => writer.save(entry, isOpen));
      const outcome = await saving.catch((error) => failed(title, error));
      if (typeof outcome === 'string') {
        if (outcome === 'saved') audit.isTold(title, outcome);
        if (isOpen() || drafts.get(key)?.values === sent) drafts.forget(key);
        return;
      }
      // What the form still has is no longer the outbox's to keep.
      Object.values(typed()).forEach(audit.givesUp);
      if (!outcome) return;
      audit.isTold(title, 'not saved');
      void app.refresh();
      if (!(outcome.theirs || outcome.consequences) || !(await goesOn())) return;
      if (outcome.consequences) {
        audit.sees(name, outcome.consequences);
        attempt.given = agreeingTo(outcome.consequences, REASON);
      } else {
        const { version, values } = outcome.theirs;
        attempt.changes = resolve(target, attempt.from.values, attempt.changes, outcome.theirs);
        attempt.from = { version, values };
        drafts.type(key, { base: attempt.from, values: attempt.changes });
      }
    } while (app.shows(kind));
  }

  /** An online-only command. Gives the refusal, if there is one. */
  async function run(intent, key, text = undefined) {
    const title = audit.wish(name, text);
    const origin = { key, title, by: seats[name], program_id: ids.program };
    const reply = await writer.run(intent, origin).catch((error) => failed(title, error));
    if (reply) audit.isTold(title, reply.ok ? 'saved' : 'not saved');
    return reply?.refusal;
  }
  const isSending = (key) => app.courier.state.getState().sending.includes(key);

  return {
    commit: () => edit('deliverable', 'commitment'),
    revise: (kind) => edit(kind, kind === 'deliverable' ? 'brief' : kind),

    async rate() {
      const [data, comment, target] = [app.shows('assertion'), newText(), ids.assertion];
      const seat = mySeat(data, target);
      if (!seat) return;
      const about = aboutItem(data, target, audit.wish(name));
      const answer = { value: random.pick(RATINGS), comment, seen: data.assertions[0].basis_revision };
      audit.answers(comment);
      await writer.queue({ about, work: { type: 'assertion.rate', target, version: seat.version, ...answer } });
    },

    async judge(kind) {
      const [data, comment, target] = [app.shows(kind), newText(), ids[kind]];
      const seat = data.approvals.find(({ approver_id }) => approver_id === seats[name]);
      const verdict = random.chance(0.6) ? 'Approved' : 'Rejected';
      const key = `${verdict}:${target}`;
      if (!seat || isSending(key)) return;
      if (app.courier.state.getState().sending.length > 0) count('verdictsOvertaken');
      drafts.type(key, { values: { comment } });
      audit.answers(comment);
      const seen = { version: data[kind].version, replaces: seat.version };
      await run({ type: 'approval.decide', item_type: kind, target, ...seen, verdict, comment }, key, comment);
    },

    async comment(kind) {
      const place = { target: ids[kind], parent_type: kind, program_id: ids.program, membership_id: seats[name] };
      const about = aboutItem(app.shows(kind), ids[kind], audit.wish(name));
      await writer.queue({ about, work: { type: 'comment.add', body: newText(), ...place } });
    },

    /** The guidance stays the same for as long as the form keeps its input, and so marks one intended item. */
    async create() {
      const key = `new-assertion:${ids.milestone}`;
      do {
        if (isSending(key)) return;
        const values = { statement: newText(), guidance: newText(), ...drafts.get(key)?.values };
        if (random.chance(0.5)) values.statement = newText();
        if (drafts.get(key)?.sent) count('createsSentAgain');
        drafts.type(key, { values });
        const fields = { ...FIELDS.assertion, ...values };
        await run({ type: 'assertion.create', target: ids.milestone, fields }, key, values.statement);
      } while (drafts.get(key) && (await goesOn()));
    },

    async remove(kind) {
      let consequences = consequencesBetween(app.shows(kind), null);
      while (consequences && (await goesOn())) {
        audit.sees(name, consequences);
        const intent = { type: `${kind}.delete`, target: ids[kind], ...agreeingTo(consequences, REASON) };
        consequences = (await run(intent, `${intent.type}:${intent.target}`, intent.type))?.consequences;
      }
    },

    /** Retry, under Needs attention. */
    async retry() {
      const parked = random.pick(outbox.state.getState().parked);
      const entry = { ...parked, about: { ...parked.about, title: audit.wish(name) } };
      const { work, base, refusal } = entry;
      count('retries');
      if (refusal.consequences) {
        audit.sees(name, refusal.consequences);
        return outbox.retry(withConsent(entry, agreeingTo(refusal.consequences, REASON)));
      }
      if (!refusal.theirs) return outbox.retry(entry);
      if (base) return outbox.retry(overTheirs(entry, resolve(work.target, base, inputOf(work), refusal.theirs)));
      assert(phone.hasTwin, 'untrue: “on another device” is said of this one');
      audit.answers(work.comment);
      return outbox.retry(overTheirs(entry));
    },

    async discard() {
      const { key, work, about, withdrawn } = random.pick(entriesOf(outbox.state.getState()));
      if (withdrawn) return;
      Object.values(inputOf(work)).forEach(audit.givesUp);
      const outcome = await outbox.discard(key);
      count(`discards: ${outcome}`);
      audit.isTold(about.title, outcome === 'discarded' ? 'not saved' : outcome);
    },

    async cancel() {
      for (const [key, { values }] of drafts.state.getState()) {
        Object.values(values).forEach(audit.givesUp);
        drafts.forget(key);
      }
    },
  };
}
