// One seeded working day of a program's team, on phones with stale screens and bad lines.
import { seededRandom } from '@/dev/random';
import { Failure } from '@/lib/failure';
import { inputOf } from '@/lib/outbox/entry';
import { createAudit } from './audit';
import { APPROVERS, NAMES, RATERS } from './cast';
import { startApp } from './device';
import { habitsOf } from './habits';
import { createNetwork } from './network';

const STEPS = 18;
const WITH_TWO_PHONES = [APPROVERS[0], RATERS[0]];

/** What must really happen in a run of schedules for its verdict to mean something. */
export const HAZARDS =
  `slowRequests, lateRequests, lostRequests, doubledRequests, slowReplies, lostReplies, restarts, repeats,
  refusals, stoppedUnseen, answersTaken, answersReplaced, answersOnlyInHistory, setAside, conflicts, valuesKept, retries,
  verdictsOvertaken, told saved, told not saved, told unknown`.split(/,\s+/);

function screensOf(name) {
  if (name === 'lead') return ['deliverable', 'deliverable', 'assertion', 'assertion', 'decision'];
  if (RATERS.includes(name)) return ['assertion'];
  return name === 'owner' ? ['deliverable'] : ['deliverable', 'deliverable', 'decision'];
}

function nextHabit(random, { name, app }) {
  const { waiting, parked } = app.outbox.state.getState();
  if (parked.length > 0 && random.chance(0.5)) return 'retry';
  if (waiting.length + parked.length > 0 && random.chance(0.2)) return 'discard';
  if (random.chance(0.1)) return random.pick(['comment', 'cancel']);
  if (name !== 'lead') return name === 'owner' ? 'commit' : RATERS.includes(name) ? 'rate' : 'judge';
  if (random.chance(0.04)) return 'remove';
  if (app.screen === 'deliverable' && random.chance(0.6)) return 'commit';
  return app.screen === 'assertion' && random.chance(0.5) ? 'create' : 'revise';
}

/** Throws when an invariant breaks. Adds to `tally` how often each thing happened. */
export async function runTeamSchedule(seed, server, tally) {
  const random = seededRandom(seed);
  const count = (name) => ((tally[name] = (tally[name] ?? 0) + 1), name);
  const network = createNetwork(random, count);
  const audit = await createAudit(server, count);
  let texts = 0;
  const world = { server, audit, network, random, count, newText: () => `text ${++texts}` };
  const errors = [];
  const inBackground = async (work) => work();
  const start = (work) => void inBackground(work).catch((error) => errors.push(error));

  async function launch(phone) {
    const { name } = phone;
    const call = (serve) => (phone.online ? network.call(serve) : Promise.reject(new Failure('offline')));
    phone.app?.stop();
    phone.app = await startApp(phone, {
      send(work, title) {
        audit.sent(title);
        return call(async () => {
          const reply = await server.send(name, work, network.interrupt);
          await audit.served(title, work, reply);
          return reply;
        });
      },
      settle: (id) => call(() => server.settle(name, id)),
      read: (kind) => call(() => server.read(name, kind, server.ids[kind])),
      report: (title, saved) => start(() => audit.isTold(title, saved ? 'saved' : 'not saved')),
      isOnline: () => phone.online,
      clock: { now: () => network.now, after: network.after },
    });
    const { add } = phone.app.outbox;
    phone.app.outbox.add = (entry) => (audit.entrusts(phones.indexOf(phone), entry.work), add(entry));
    start(phone.app.resume);
  }

  const phones = [];
  for (const name of [...NAMES, ...WITH_TWO_PHONES]) {
    const phone = { name, hasTwin: WITH_TWO_PHONES.includes(name), online: true, stored: new Map(), screens: {} };
    for (const kind of new Set(screensOf(name))) phone.screens[kind] = await server.read(name, kind, server.ids[kind]);
    phones.push(phone);
    await launch(phone);
  }

  async function act(phone, visit) {
    phone.visit = visit;
    if (random.chance(0.08) && count('restarts')) await launch(phone);
    const { app } = phone;
    if (random.chance(phone.online ? 0.15 : 0.4)) {
      phone.online = !phone.online;
      start(app.resume);
    }
    if (!screensOf(phone.name).includes(app.screen) || random.chance(0.4))
      app.screen = random.pick(screensOf(phone.name));
    if (random.chance(0.4)) start(app.refresh);
    await network.runDue();
    if (app.shows(app.screen)) start(() => habitsOf(world, phone, visit)[nextHabit(random, phone)](app.screen));
    await network.runDue();
  }

  try {
    const [lead, owner] = phones;
    for (let step = 0, phone = lead; step < STEPS; step++) {
      if (random.chance(0.5)) phone = random.pick([...phones, lead, lead, owner]);
      await act(phone, step);
      await network.passTime();
    }

    network.faulty = false;
    for (const phone of phones) {
      phone.online = true;
      start(phone.app.resume);
    }
    do await network.runDue();
    while (await network.passTime());
    if (errors.length > 0) throw errors[0];
    const unsaved = phones.flatMap(({ app }) => [
      ...app.outbox.state.getState().parked.map(({ work }) => inputOf(work)),
      ...[...app.drafts.state.getState().values()].map(({ values }) => values),
    ]);
    await audit.close(unsaved.flatMap(Object.values));
  } catch (cause) {
    throw new Error(`Schedule ${seed}: ${cause.message}`, { cause });
  }
}
