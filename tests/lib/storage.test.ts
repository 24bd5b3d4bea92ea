import { expect, test } from 'vitest';
import { CACHE_BUDGET_BYTES, openCache } from '@/lib/storage/cache';
import { openFolder } from '@/lib/storage/disk';
import { memoryDisk } from '../support/disk';

const bytesOn = (stored) => [...stored].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);
const screen = (at, characters, programs = ['program']) => ({
  at,
  programs,
  json: JSON.stringify('語'.repeat(characters)),
});

function phone(capacity = 6_000_000) {
  const stored = new Map();
  const fits = (key, text) =>
    Buffer.byteLength(text) < 2_000_000 && bytesOn(new Map(stored).set(key, text)) <= capacity;
  const disk = memoryDisk({ stored, fits });
  return { stored, folder: (name) => openFolder(disk, 'user', name, () => true) };
}

test('the cache keeps to its budget in bytes, evicting the oldest that is not favoured', async () => {
  const { stored, folder } = phone();
  const cache = await openCache(folder('cache'));
  cache.favour(new Set(['0']));
  for (let at = 0; at < 40; at++) await cache.put(String(at), screen(at, 100_000));
  await cache.put('39', screen(40, 700_000));

  expect(bytesOn(stored)).toBeLessThan(CACHE_BUDGET_BYTES);
  expect((await openCache(folder('cache'))).keys().sort()).toEqual(['0', '32', '33', '34', '35', '36', '37', '38']);
});

test('on a full disk the cache gives way to the queue, and never the other way round', async () => {
  const { folder } = phone(10_000);
  const cache = await openCache(folder('cache'));
  for (let at = 0; at < 5; at++) await cache.put(String(at), screen(at, 1000));
  await folder('outbox').write('work', 'x'.repeat(9000));
  await cache.put('late', screen(9, 1000));

  await expect(folder('outbox').write('more', 'x'.repeat(9000))).rejects.toMatchObject({ kind: 'disk' });
  expect(await folder('outbox').entries()).toEqual([['work', 'x'.repeat(9000)]]);
});

test('losing a program drops every screen that shows any of it', async () => {
  const { folder } = phone();
  const cache = await openCache(folder('cache'));
  for (const programs of [['kept'], ['lost'], ['kept', 'lost']])
    await cache.put(programs.join(), screen(0, 1, programs));
  expect([cache.keepOnly(['kept']), cache.keepOnly(['kept'])]).toEqual([true, false]);
  expect((await openCache(folder('cache'))).keys()).toEqual(['kept']);
});
