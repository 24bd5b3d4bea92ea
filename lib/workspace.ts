import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { Id } from '@domain/model';
import { type Api, createApi } from './api';
import { session } from './auth/session';
import { connection, onReconnect } from './connection';
import { type Courier, createCourier } from './courier';
import { reportFailedCall } from './crash/reports';
import { followOwnEdit } from './editing';
import { createLookAhead, type LookAhead } from './lookAhead';
import { openOutbox, type Outbox } from './outbox/outbox';
import type { Ports } from './ports';
import { type Prefetching, startPrefetching } from './prefetch';
import { createReader, type Reader } from './reader';
import { openCache } from './storage/cache';
import { folderPrefix, openFolder } from './storage/disk';
import { type Drafts, openDrafts } from './storage/drafts';
import { onOtherTabWrite, withTabLock } from './storage/tabs';
import { toast } from './toast';
import { createWriter, type Writer } from './writer';

/** Everything that belongs to one signed-in account on this device. */
export type Workspace = {
  userId: Id;
  api: Api;
  reader: Reader;
  lookAhead: LookAhead;
  writer: Writer;
  outbox: Outbox;
  courier: Courier;
  drafts: Drafts;
  keeping: Prefetching['keeping'];
  close(): void;
};

const clock: Ports['clock'] = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export async function openWorkspace(userId: Id): Promise<Workspace> {
  let closed = false;
  const isOpen = (): boolean => !closed && session.getState().userId === userId;
  const outboxPrefix = folderPrefix(userId, 'outbox');

  const api = createApi(userId);
  const [cache, drafts] = await Promise.all([
    openCache(openFolder(AsyncStorage, userId, 'cache', isOpen)),
    openDrafts(openFolder(AsyncStorage, userId, 'drafts', isOpen)),
  ]);
  // Nobody waits for these. If one fails, the next read or the program's next command makes up for it.
  const nudge = (type: 'milestone.rescore' | 'program.push', target: Id): Promise<boolean> =>
    api.send({ id: randomUUID(), type, target }).then(
      (reply) => reply.ok,
      () => false,
    );
  const rescore = (gate: Id): void => void nudge('milestone.rescore', gate).then((ok) => void (ok && reader.refresh()));
  const reader = createReader(api, cache, drafts.keepOnly, rescore);
  // With nothing on the device, the first request leaves before anything is drawn.
  if (!reader.account.getState())
    void reader.queries.prefetchInfiniteQuery({
      queryKey: ['programs', {}],
      queryFn: () => reader.load('programs', {}),
      initialPageParam: null,
      getNextPageParam: () => null,
    });
  const ports: Ports = {
    send: api.send,
    settle: api.settle,
    absorb(change) {
      if (change.work.type === 'comment.add') void nudge('program.push', change.work.program_id);
      followOwnEdit(drafts, change);
      return reader.absorb(change);
    },
    report: (title, saved) => toast(`${saved ? 'Saved' : 'Not saved'}: ${title}`, saved ? 'good' : 'bad'),
    isOnline: () => connection.getState().online,
    newId: randomUUID,
    clock,
  };
  const outboxFolder = openFolder(AsyncStorage, userId, 'outbox', isOpen);
  const outbox = await openOutbox(outboxFolder, ports, (work) => withTabLock(outboxPrefix, work));
  const courier = createCourier(drafts, ports, reader.refresh);
  const writer = createWriter(outbox, courier, ports, reader.refresh);
  const lookAhead = createLookAhead(reader, cache, ports);
  const prefetching = startPrefetching(reader, cache, clock);

  function resume(): void {
    outbox.flush();
    void courier.settleAll();
    void reader.queries.invalidateQueries(undefined, { cancelRefetch: false });
    prefetching.soon();
  }

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    onReconnect(resume),
    onOtherTabWrite(outboxPrefix, () => void outbox.reload().then(outbox.flush)),
    outbox.state.subscribe((now, before) => {
      if (now.waiting.length === 0 && before.waiting.length > 0) void reader.refresh();
    }),
    (): void => foreground.remove(),
    prefetching.stop,
    outbox.close,
    courier.close,
  ];

  if (outbox.state.getState().unreadable.length > 0) reportFailedCall('outbox.open', 0);
  outbox.flush();
  void courier.settleAll();

  function close(): void {
    closed = true;
    stops.forEach((stop) => stop());
    reader.queries.clear();
  }

  return { userId, api, reader, lookAhead, writer, outbox, courier, drafts, keeping: prefetching.keeping, close };
}
