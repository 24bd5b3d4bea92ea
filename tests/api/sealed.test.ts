import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { edit, newProgram, sql, verdict } from '../support/world';

test('a decision that shares its id with another program’s deliverable neither reads nor changes it', async () => {
  const [theirs, mine] = await Promise.all([newProgram(), newProgram()]);
  const target = await theirs.deliverable({ approver_ids: [theirs.lead.seat] });
  await theirs.lead.run({ ...verdict(target), comment: 'Confidential' });
  const before = await theirs.lead.read('deliverable', { target });
  await sql`update decisions set id = ${target} where id = ${await mine.decision()}`;

  const request = {
    id: randomUUID(),
    kind: 'decision',
    target,
    needs: { decisions: [target], deliverables: [target] },
  };
  expect(JSON.stringify((await mine.lead.client.rpc('load_snapshot', { request })).data)).not.toContain('Confidential');
  await mine.lead.run(edit('decision', target, { approver_ids: [mine.lead.seat] }));
  await mine.lead.run(verdict(target, 'Rejected', 2, 'decision'));

  expect(await theirs.lead.read('deliverable', { target })).toEqual(before);
});
