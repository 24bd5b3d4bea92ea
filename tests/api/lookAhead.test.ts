import { expect, test } from 'vitest';
import { succeeded } from '@/dev/actor';
import { createLookAhead } from '@/lib/lookAhead';
import { createReader } from '@/lib/reader';
import { openCache } from '@/lib/storage/cache';
import { openFolder } from '@/lib/storage/disk';
import { memoryDisk } from '../support/disk';
import { newProgram } from '../support/world';

test('what is one tap away loads after the open screen, four at a time, twenty a minute, and not twice', async () => {
  const program = await newProgram();
  let [asked, later] = [0, 0];
  async function query(_label, build) {
    asked += 1;
    return succeeded(await build(program.lead.client)).data;
  }
  const cache = await openCache(openFolder(memoryDisk(), 'user', 'cache', () => true));
  const ignore = () => {};
  const reader = createReader({ query }, cache, ignore, ignore);
  const lookAhead = createLookAhead(reader, cache, { clock: { now: () => Date.now() + later }, isOnline: () => true });
  const searches = (from) =>
    [0, 1, 2, 3, 4].map((n) => ['deliverables', { target: program.id, filters: { q: `${from + n}` } }]);

  const screen = reader.queries.fetchQuery({ queryKey: ['programs', {}], queryFn: () => reader.load('programs', {}) });
  lookAhead(searches(0));
  expect(asked).toBeLessThanOrEqual(1);
  await screen;
  await expect.poll(() => reader.cached(...searches(0)[3])?.data).toMatchObject({ total: 0 });
  lookAhead(searches(0));
  expect(asked).toBe(1 + 4);

  for (let from = 10; from < 100; from += 10) lookAhead(searches(from));
  expect(asked).toBe(1 + 20);
  later = 61_000;
  lookAhead([searches(0)[3], searches(90)[0]]);
  expect(asked).toBe(1 + 21);
});
