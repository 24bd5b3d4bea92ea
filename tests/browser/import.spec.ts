import { AxeBuilder } from '@axe-core/playwright';
import { workbook } from '../support/workbook';
import { edit, inDays, newEmail, newProgram, verdict } from '../support/world';
import { COMMANDS, expect, test } from './app';

async function choose(app, name, bytes) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

test('a checklist goes in with three taps and a pick, once although its reply is lost, and is copied to another gate', async ({
  open,
}) => {
  const program = await newProgram();
  const app = await open(program.lead, `/milestones/${program.gate}`);
  await app.tap('Import a checklist');
  await choose(app, 'checks.pdf', '%PDF-1.7');
  await app.sees(/This is a PDF/);
  const rows = [
    ['Area', 'Check'],
    ['People', 'Signed off'],
    ['Data', 'Signed off'],
  ];
  await choose(app, 'checks.xlsx', await workbook({ Checks: rows }));
  await app.sees('4 new');

  await app.page.route('**/rpc/settle_command', (route) => route.abort());
  await app.page.route(COMMANDS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Import 4 changes');
  await app.sees(/Finding out whether this was saved/);
  expect(JSON.stringify(await app.storage())).not.toMatch(/"statement\\":\\"Signed off|by_hand|sources/);
  await app.page.unroute('**/rpc/settle_command');
  await app.sees('Assertions (2)');
  expect((await program.lead.read('milestone', { target: program.gate })).assertions).toHaveLength(4);

  await app.page.goto(`/milestones/${await program.milestone({ name: 'Wave two' })}`);
  await app.tap('Copy from another gate');
  await app.tap(/^Go-live/);
  await app.tap('Import 4 changes');
  await app.sees('Assertions (2)');
});

test('a lead settles a pasted plan, and keeps those choices through a colleague’s edit and a late verdict', async ({
  open,
}) => {
  const program = await newProgram();
  const owner = await program.join();
  const target = await program.deliverable({ title: 'Load', owner_id: owner.seat, approver_ids: [owner.seat] });
  const email = newEmail();
  const app = await open(program.lead, `/programs/${program.id}/deliverables`);
  await app.tap('Add');
  await app.tap('Import a plan');
  await app.fill(
    'Pasted rows',
    `Title\tOwner\tDue\nLoad\t\t${inDays(20)}\n${'Train them. '.repeat(20)}\t${email}\t\nSpare\t\t`,
  );
  await app.tap('Preview');
  await app.tap('Row 4: Spare', 'checkbox');
  await app.tap('Move the rest to description');
  await expect(app.button('Import')).toBeDisabled();
  await app.fill('Target date', inDays(30));
  await app.select(email, 'Invite as stakeholder');
  await app.tap('Take the file’s', 'checkbox');
  expect((await new AxeBuilder({ page: app.page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await app.tap('Cancel');
  await app.tap('Stay');

  await owner.run(edit('deliverable', target, { pct_complete: 10 }));
  await app.tap('Import 2 changes');
  await app.sees(/Someone changed this after your preview/);
  await expect(app.button('Import 2 changes')).toBeEnabled();
  await owner.run(verdict(target, 'Approved', 2));
  await app.tap('Import 2 changes');
  await app.sees('Data lead approved');
  await app.tap('Import');
  await app.sees('Deliverables (2)');
  const { deliverables, members } = await program.lead.read('import', { target: program.id, kind: 'plan' });
  expect(deliverables).toMatchObject([
    { target_date: inDays(20), pct_complete: 10, status: 'NotStarted' },
    { target_date: inDays(30), owner_id: members.find((member) => member.email === email).id },
  ]);
});
