// Judges a simulation from what people saw, chose and were told, and from the server's rows. It shares no logic with
// the app. Every answer has a comment of its own, which names it.
import assert from 'node:assert/strict';

const isAgainst = (value) => !['Ready', 'Approved'].includes(value);
const valueKey = (name, target, field, value) => `${name} ${target} ${field} ${JSON.stringify(value)}`;

/** The answers that count. A rejection that was reset counts too, though it no longer `stands`. */
function answersIn({ assessments, approvals }) {
  const ratings = assessments
    .filter(({ value }) => value)
    .map((seat) => ({ ...seat, by: seat.membership_id, item: seat.assertion_id, stands: true }));
  const verdicts = approvals
    .filter(({ verdict, last_verdict }) => verdict !== 'Pending' || last_verdict?.verdict === 'Rejected')
    .map((seat) => ({
      id: seat.id,
      by: seat.approver_id,
      item: seat.deliverable_id ?? seat.decision_id,
      value: seat.last_verdict.verdict,
      comment: seat.last_verdict.comment,
      stands: seat.verdict !== 'Pending',
    }));
  return [...ratings, ...verdicts];
}

const itemsIn = (rows) => [...rows.deliverables, ...rows.decisions, ...rows.assertions];

const valuesIn = (rows, id) => ({
  ...itemsIn(rows).find((row) => row.id === id),
  approver_ids: rows.approvals
    .flatMap((seat) => ((seat.deliverable_id ?? seat.decision_id) === id ? seat.approver_id : []))
    .sort(),
  assignee_ids: rows.assessments.flatMap((seat) => (seat.assertion_id === id ? seat.membership_id : [])).sort(),
});

export async function createAudit(server, count) {
  const { ids, seats } = server;
  let rows = await server.rows();
  /** Each tap that sends something is a wish. Its title names it to the app. */
  const wishes = new Map();
  const applied = new Set();
  const shown = new Set();
  const replaceable = new Map();
  const authors = new Map();
  const everStored = new Set();
  const answers = new Map();
  const setAside = [];
  const promised = new Map();
  const givenUp = new Set();

  function checkAnswers({ name }, work, before) {
    const after = answersIn(rows);
    for (const answer of answersIn(before)) {
      const stays = after.some(({ comment, stands }) => comment === answer.comment && stands === answer.stands);
      if (stays || ('comment' in work && answer.by === seats[name])) continue;
      assert(shown.has(`${name} ${answer.comment}`), `unseen: ${name} took “${answer.comment}” away`);
      count('answersTaken');
      const keepsSeat = [...rows.approvals, ...rows.assessments].some(({ id }) => id === answer.id);
      if (!keepsSeat && isAgainst(answer.value)) setAside.push(answer.comment);
    }
    const isApproved = (state) => valuesIn(state, work.target).status === 'Approved';
    if (!work.verdict && isApproved(rows) && !isApproved(before)) {
      assert(shown.has(`${name} approves`), `unseen: ${name} made an item Approved`);
      count('approvedByEdit');
    }
  }

  function checkLatest(wish, { target, comment }, before) {
    const own = (state) =>
      answersIn(state).find(({ by, item, stands }) => stands && by === seats[wish.name] && item === target);
    assert.equal(own(rows)?.comment, comment, 'untrue: an answer is said to be saved and does not stand');
    const replaced = answers.get(own(before)?.comment);
    assert(!replaced || replaced.number < answers.get(comment).number, `late: “${comment}” replaced a newer answer`);
    if (replaced) count('answersReplaced');
    answers.get(comment).target = target;
  }

  function checkEdit({ name }, { target, changes }, before) {
    const [was, is] = [valuesIn(before, target), valuesIn(rows, target)];
    for (const [field, value] of Object.entries(changes)) {
      assert.deepEqual(is[field], value, `untrue: ${field} is said to be saved, and is something else`);
      const [old, next] = [was[field], value].map((one) => valueKey(name, target, field, one));
      // Forms show a Rejected item as In progress, whatever is stored, and an edit leaves it so.
      const isResumed = field === 'working_status' && everStored.has('Rejected');
      assert(old === next || isResumed || replaceable.has(old), `overwritten: ${old}`);
      replaceable.set(next, 'own');
      if (old !== next) authors.set(`${target} ${field}`, name);
    }
  }

  function checkOnce() {
    const marks = [...rows.assertions.map(({ guidance }) => guidance), ...rows.comments.map(({ body }) => body)];
    assert.equal(new Set(marks).size, marks.length, 'twice: something was created again');
  }

  return {
    /** `text` is something that only this wish can have stored. */
    wish(name, text = undefined) {
      const wish = { name, text, title: `wish ${wishes.size}` };
      wishes.set(wish.title, wish);
      return wish.title;
    },
    /** Whatever is answered or insisted on later must hold over what came before. */
    answers: (comment) => answers.set(comment, { number: wishes.size }),
    sees(name, { taken, approves }) {
      for (const { comment } of taken) shown.add(`${name} ${comment}`);
      if (approves.length > 0) shown.add(`${name} approves`);
    },
    /** They had the value in front of them, in a form or in a conflict's sheet, and chose another. */
    replaces(name, target, field, value, where) {
      const key = valueKey(name, target, field, value);
      if (replaceable.get(key) !== 'form') replaceable.set(key, where);
    },
    seesConflict(name, target, theirFields) {
      const isTheirs = (field) => authors.get(`${target} ${field}`) !== name || field === 'working_status';
      assert(theirFields.some(isTheirs), 'untrue: a conflict shows nothing that someone else changed');
      count('conflicts');
    },
    isToldKept(name, target, field, value) {
      const key = valueKey(name, target, field, value);
      if (replaceable.get(key) === 'sheet') replaceable.delete(key);
      count('valuesKept');
    },
    /** The outbox has the work. Its texts must not get lost, unless their author replaces them or gives them up. */
    entrusts(phone, { id, target, body, comment, changes }) {
      for (const [field, value] of Object.entries({ [id]: body, comment, ...changes }))
        if (typeof value === 'string') promised.set(`${phone} ${target} ${field}`, value);
    },
    givesUp: (text) => givenUp.add(text),

    isTold(title, outcome) {
      const wish = wishes.get(title);
      count(`told ${outcome}`);
      if (outcome === 'unknown') return void (wish.awaitsWord = wish.sent && !wish.told);
      if (outcome === 'saved')
        assert(wish.text ? everStored.has(wish.text) : wish.applied, `untrue: ${title} is not saved`);
      else assert(!wish.applied, `untrue: ${title} is saved`);
      Object.assign(wish, { told: outcome, awaitsWord: false });
    },

    sent: (title) => void (wishes.get(title).sent = true),

    /** After each request that the server has answered. */
    async served(title, work, reply) {
      const [wish, before] = [wishes.get(title), rows];
      rows = await server.rows();
      if (!reply.ok || applied.has(work.id)) {
        count(reply.ok ? 'repeats' : reply.refusal.consequences ? 'stoppedUnseen' : 'refusals');
        return assert.deepEqual(rows, before, 'twice: a repeated or refused command changed something');
      }
      assert(wish.told !== 'not saved', `untrue: ${title} was saved after all`);
      wish.applied = applied.add(work.id);
      for (const item of itemsIn(rows)) for (const value of Object.values(item)) everStored.add(value);
      everStored.add(work.comment ?? work.body ?? work.type);
      checkAnswers(wish, work, before);
      if ('comment' in work) checkLatest(wish, work, before);
      if (work.changes && Object.values(ids).includes(work.target)) checkEdit(wish, work, before);
      else if (work.changes) count('createsTurnedEdits');
      checkOnce();
    },

    /** When every line is good again and all is quiet. `onPhones` has the values of drafts and of refused work. */
    async close(onPhones) {
      const history = {};
      for (const kind of ['milestone', 'deliverable', 'decision'])
        if (kind === 'milestone' || valuesIn(rows, ids[kind]).id)
          history[ids[kind]] = await server.history(kind, ids[kind]);
      history[ids.assertion] = history[ids.milestone];

      for (const [comment, { target }] of answers) {
        if (!history[target]) continue;
        const entries = history[target].filter(({ new_value }) => new_value === comment);
        assert.equal(entries.length, 1, `history: “${comment}” is there ${entries.length} times`);
        if (!answersIn(rows).some((answer) => answer.comment === comment)) count('answersOnlyInHistory');
      }
      for (const comment of setAside) {
        const entry = history[ids.milestone].find(
          ({ field, detail }) => field === 'set_aside' && detail.comment === comment,
        );
        assert(entry?.new_value, `history: “${comment}” was set aside without a trace or a reason`);
        count('setAside');
      }
      for (const text of [...promised.values()].filter((value) => value.startsWith('text')))
        assert(everStored.has(text) || givenUp.has(text) || onPhones.includes(text), `lost: “${text}”`);
      for (const { title, awaitsWord } of wishes.values()) assert(!awaitsWord, `untrue: no word came on ${title}`);
    },
  };
}
