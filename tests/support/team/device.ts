// One person's phone: the app's real stores and writer, put together as lib/workspace.ts does it.
import { randomUUID } from 'node:crypto';
import { createCourier } from '@/lib/courier';
import { followOwnEdit } from '@/lib/editing';
import { openOutbox } from '@/lib/outbox/outbox';
import { queuedChanges } from '@/lib/outbox/queue';
import { overlaid } from '@/lib/reads/catalog';
import { openFolder } from '@/lib/storage/disk';
import { openDrafts } from '@/lib/storage/drafts';
import { createWriter } from '@/lib/writer';
import { memoryDisk } from '../disk';

const forever = () => new Promise(() => {});

/**
 * Starts the app on a phone, whose `stored` and `screens` outlive it. `line` has its calls to the server, and
 * `isOnline`, `report` and `clock`. Work is sent with its title. Once stopped, the app does nothing more.
 */
export async function startApp({ stored, screens }, line) {
  let stopped = false;
  const whileRunning = async (step) =>
    stopped ? forever() : Promise.resolve(step()).finally(() => stopped && forever());
  const disk = memoryDisk({ stored, around: async (step) => (stopped ? forever() : step()) });
  const folder = (name) => openFolder(disk, 'user', name, () => true);

  const titleOf = ({ id }) =>
    outbox.state.getState().waiting.find(({ work }) => work.id === id)?.about.title ??
    [...drafts.state.getState().values()].find(({ sent }) => sent?.command.id === id)?.title;

  let writes = 0;
  async function load(kind) {
    const writesBefore = writes;
    const data = await whileRunning(() => line.read(kind)).catch(() => undefined);
    if (data !== undefined && writes === writesBefore) screens[kind] = data;
  }

  const drafts = await openDrafts(folder('drafts'));
  const ports = {
    ...line,
    send: (work) => whileRunning(() => line.send(work, titleOf(work))),
    settle: (id) => whileRunning(() => line.settle(id)),
    async absorb(change) {
      followOwnEdit(drafts, change);
      writes += 1;
      for (const kind in screens)
        screens[kind] &&=
          change.work.type === `${kind}.delete` ? null : overlaid(Object(kind), screens[kind], [change]);
    },
    newId: randomUUID,
  };
  const refresh = () => load(app.screen);
  const outbox = await openOutbox(folder('outbox'), ports, (work) => work());
  const courier = createCourier(drafts, ports, refresh);

  const app = {
    screen: 'deliverable',
    drafts,
    outbox,
    courier,
    writer: createWriter(outbox, courier, ports, refresh),
    refresh,
    shows: (kind) => screens[kind] && overlaid(kind, screens[kind], queuedChanges(outbox.state.getState().waiting)),
    resume() {
      outbox.flush();
      return courier.settleAll();
    },
    stop() {
      stopped = true;
      outbox.close();
      courier.close();
    },
  };
  return app;
}
