import { beforeAll, expect, test } from 'vitest';
import { succeeded } from '@/dev/actor';
import { createReader } from '@/lib/reader';
import { openCache } from '@/lib/storage/cache';
import { openFolder } from '@/lib/storage/disk';
import { memoryDisk } from '../support/disk';
import { edit, newProgram, verdict } from '../support/world';

let program, sponsor;

beforeAll(async () => {
  program = await newProgram();
  sponsor = await program.join('Sponsor');
});

/** `onReply` runs after the server has answered, and before the reader hears of it. */
async function readerOf(person, disk = memoryDisk(), onReply = async () => {}) {
  async function query(_label, build) {
    const { data } = succeeded(await build(person.client));
    await onReply();
    return data;
  }
  const cache = await openCache(openFolder(disk, 'user', 'cache', () => true));
  return createReader(
    { query },
    cache,
    () => {},
    () => {},
  );
}

async function saved(person, intent) {
  const { version } = await person.run(intent);
  return { work: { ...intent, id: '' }, by: person.seat, at: Date.now(), version };
}

test('D3: a verdict shows in every stored read with no reload, once, and after a restart', async () => {
  const [disk, target] = [memoryDisk(), await program.deliverable({ approver_ids: [sponsor.seat] })];
  const reader = await readerOf(sponsor, disk);
  await Promise.all([reader.load('deliverable', { target }), reader.load('my_work', {})]);
  expect(reader.account.getState().work_count).toBe(1);
  const change = await saved(sponsor, verdict(target));
  await reader.absorb(change);
  await reader.absorb(change);

  const restarted = await readerOf(sponsor, disk);
  expect(restarted.cached('deliverable', { target }).data).toMatchObject({
    deliverable: { status: 'Approved' },
    approvals: [{ verdict: 'Approved', version: 1 }],
  });
  expect(restarted.cached('my_work', {}).data.approvals).toMatchObject({ rows: [], total: 0 });
  expect(restarted.account.getState().work_count).toBe(0);
});

test('a reply that set out before an own write is asked for again', async () => {
  const target = await program.deliverable();
  const writes = [edit('deliverable', target, { result: 'Mine' })];
  const reader = await readerOf(program.lead, memoryDisk(), async () => {
    if (writes.length > 0) await reader.absorb(await saved(program.lead, writes.pop()));
  });
  expect((await reader.load('deliverable', { target })).deliverable.result).toBe('Mine');
});

test('a deleted item, and a program that was left, go from the device', async () => {
  const leaver = await program.join('Leaver', 'lead');
  const [reader, target] = [await readerOf(leaver), await program.deliverable()];
  await Promise.all([reader.load('deliverable', { target }), reader.load('overview', { target: program.id })]);
  await reader.absorb(await saved(leaver, { type: 'deliverable.delete', target }));
  expect(reader.cached('deliverable', { target }).data).toBeNull();
  await program.lead.run({ type: 'member.remove', target: leaver.seat });
  await reader.load('programs', {});
  expect(reader.cached('overview', { target: program.id })).toBeUndefined();
});
