import { addChecks } from '../support/crowdedGate';
import { newProgram } from '../support/world';
import { expect, test } from './app';

test('E1 to E4: My Work says when it is on the device, and it all works after a restart offline', async ({ open }) => {
  const program = await newProgram();
  const me = await program.join();
  await program.manyDeliverables(30);
  const evidence = await program.deliverable({ title: 'Démo run' });
  await program.assertion({ assignee_ids: [me.seat], linked_deliverable_ids: [evidence] });
  await addChecks(program, program.gate, 39, [me.seat]);

  const app = await open(me, `/programs/${program.id}/deliverables`, { serviceWorkers: 'allow' });
  await app.sees('Deliverables (31)');
  await app.tap('Back');
  await expect(app.button(/^Next gate/)).toBeVisible();
  await app.page.goto('/my-work/assessments');
  await app.sees('All your work is on this device');
  await app.tap(/^Check 1\b/);
  await app.tap('Ready', 'radio');
  await app.tap('Save');
  await app.tap('Back');
  await expect(app.control('tab', 'Assessments (39)')).toBeVisible();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.goOffline();
  await app.page.reload();

  await app.tap(/^Users are trained/);
  await app.sees('39 waiting for you');
  await app.sees('The history will show once the server can be reached.');
  await app.tap(/^Démo run/);
  await app.sees('No approval required');
  await app.tap('Back');
  await app.tap('Ready', 'radio');
  await app.tap('Save and next');
  await app.sees(/^Check 2$/);
  await expect(app.button(/ 5%, Not ready$/)).toBeVisible();
  await app.tap('Back');
  await app.button(/^Check 2,/).hover();
  await expect
    .poll(() => app.page.mouse.wheel(0, 3000).then(() => app.button(/^Check 39/).count()), { intervals: [200] })
    .toBe(1);

  await app.page.goto(`/programs/${program.id}/deliverables`);
  await app.page.getByPlaceholder('Search titles').fill('12 TASK');
  await app.sees('Deliverables (1)');
  await app.sees('The other 6 need a connection.');
  await app.tap('Back');
  await expect(app.button(/^Next gate.* 5%/)).toBeVisible();
});

test('E6: a gate passed 30 times shows two records, and a record one page of its ratings', async ({ open }) => {
  const program = await newProgram();
  const { lead, gate } = program;
  await addChecks(program, gate, 150, [lead.seat]);
  for (let pass = 1; pass <= 30; pass++) {
    if (pass > 1) await lead.run({ type: 'milestone.reopen', target: gate, reason: `Reason ${pass}a` });
    await lead.run(await program.passing(gate, `Reason ${pass}b`));
  }
  const app = await open(lead, `/milestones/${gate}`);
  await expect(app.text(/Reason \d+/, app.card('Gate record (59)'))).toHaveText([/30b/, /30a/]);
  await app.tap('Ratings when passed');
  await expect(app.page.getByRole('dialog')).toContainText('Check 1');
  await expect(app.page.getByRole('dialog')).not.toContainText('Check 101');
});
