import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { Id } from '@domain/model';
import { type Api, createApi } from './api';
import { session } from './auth/session';
import { onReconnect } from './connection';
import { reportFailedCall } from './crash/reports';
import { openOutbox, type Outbox, type OutboxPorts } from './outbox/outbox';
import { startPrefetching } from './prefetch';
import { createReader, type Reader } from './reader';
import { openCache } from './storage/cache';
import { folderPrefix, openFolder } from './storage/disk';
import { type Drafts, openDrafts } from './storage/drafts';
import { onOtherTabWrite, withTabLock } from './storage/tabs';
import { createWriter, type Writer } from './writer';

/** Everything that belongs to one signed-in account on this device. */
export type Workspace = {
  userId: Id;
  api: Api;
  reader: Reader;
  writer: Writer;
  outbox: Outbox;
  drafts: Drafts;
  close(): void;
};

const clock: OutboxPorts['clock'] = {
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
  // If this fails, the next read asks again.
  const rescore = (target: Id): void => void writer.run({ type: 'milestone.rescore', target }).catch(() => {});
  const reader = createReader(api, cache, drafts.keepOnly, rescore);
  const outbox = await openOutbox({
    folder: openFolder(AsyncStorage, userId, 'outbox', isOpen),
    send: api.send,
    absorb: (entry, version) => reader.absorb({ ...entry, version }),
    exclusively: (work) => withTabLock(outboxPrefix, work),
    clock,
  });
  const writer = createWriter(api, outbox, reader);
  const prefetching = startPrefetching(reader, cache);

  function resume(): void {
    outbox.flush();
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
  ];

  if (outbox.state.getState().unreadable.length > 0) reportFailedCall('outbox.open', 0);
  outbox.flush();

  function close(): void {
    closed = true;
    stops.forEach((stop) => stop());
    reader.queries.clear();
  }

  return { userId, api, reader, writer, outbox, drafts, close };
}
