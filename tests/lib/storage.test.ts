import { expect, test } from 'vitest';
import { CACHE_BUDGET_BYTES, openCache } from '@/lib/storage/cache';
import { openFolder } from '@/lib/storage/disk';
import { androidDisk, bytesOn } from '../support/androidDisk';

const screen = (at, characters, programs = ['program']) => ({
  at,
  programs,
  json: JSON.stringify('語'.repeat(characters)),
});

function phone(capacity = undefined) {
  const disk = androidDisk(capacity);
  return { stored: disk.stored, folder: (name) => openFolder(disk, 'user', name, () => true) };
}

test('the cache keeps to its budget in bytes, evicting the oldest that is not favoured', async () => {
  const { stored, folder } = phone();
  const cache = await openCache(folder('cache'));
  cache.favour(new Set(['0']));
  for (let at = 0; at < 40; at++) await cache.put(String(at), screen(at, 100_000));
  await cache.put('39', screen(40, 1_100_000));

  expect(bytesOn(stored)).toBeLessThan(CACHE_BUDGET_BYTES);
  expect((await openCache(folder('cache'))).keys().sort()).toEqual(['0', '32', '33', '34', '35', '36', '37', '38']);
});

test('E5: an entry too long for one key is kept in parts, and only whole', async () => {
  const { stored, folder } = phone();
  const cache = await openCache(folder('cache'));
  const long = { at: 1, programs: [], json: JSON.stringify('😀'.repeat(600_000)) };
  const reopened = async () => (await openCache(folder('cache'))).get('gate')?.json;
  await cache.put('gate', long);
  expect([...stored.values()].map((text) => text.isWellFormed())).toEqual([true, true, true]);
  expect((await reopened()) === long.json).toBe(true);

  const [secondKey, olderPart] = [...stored][1];
  await cache.put('gate', screen(2, 1));
  expect([await reopened(), stored.size]).toEqual(['"語"', 1]);

  await cache.put('gate', { ...long, at: 3 });
  stored.set(secondKey, olderPart);
  expect([await reopened(), stored.size]).toEqual([undefined, 0]);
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
