import { newPerson, newProgram, rating } from '../support/world';
import { expect, pick, save, test } from './app';

test('a decision is proposed, found under the bell, and approved', async ({ open }) => {
  const program = await newProgram();
  const sponsor = await program.join('Sponsor');
  const lead = await open(program.lead, `/programs/${program.id}/decisions`);
  await lead.tap('Add decision');
  await lead.fill('Question', 'How do we cut over?');
  await lead.fill('Option 1', 'At once');
  await lead.fill('Option 2', 'at once ');
  await pick(lead, 'Approvers', ['Sponsor']);
  await lead.tap('Save');
  await lead.sees('Two options are the same');
  await lead.fill('Option 2', 'Site by site');
  await save(lead);
  await lead.sees('No option is chosen yet');
  await lead.tap('Edit decision');
  await lead.select('Chosen option', 'Site by site');
  await save(lead);
  await lead.sees(/^Proposed$/);

  const app = await open(sponsor);
  await app.tap('Notifications, 1 unread');
  await app.tap(/^Your approval is needed: How do we cut over/);
  await app.tap('Approve');
  await app.tap('Approve');
  await expect(app.card('Options (2)')).toContainText(/Decision date\d+ \w+ \d{4}/);
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('Notifications')).toBeVisible();
  await lead.tap('Back');
  await expect(lead.button(/^How do we cut over.*Approved$/)).toBeVisible();
});

test('removing a member flags their items to the lead and clears their device', async ({ open }) => {
  const program = await newProgram();
  const leaver = await program.join();
  const deliverable = await program.deliverable({ owner_id: leaver.seat });
  await leaver.run(rating(await program.assertion({ assignee_ids: [leaver.seat] }), 'NotReady'));
  const device = await open(leaver);
  await device.sees('ERP Rollout');
  await expect.poll(async () => Object.keys(await device.storage()).join()).toContain(deliverable);

  const lead = await open(program.lead, `/programs/${program.id}/members`);
  await lead.tap(/^Data lead/);
  await lead.tap('Remove member');
  await lead.tap('Remove');
  await lead.tap('Back');
  await lead.tap('Unassigned, 2 items need a person');
  await expect(lead.button(/^Mock conversion, Needs an owner/)).toBeVisible();
  await lead.tap(/^Users are trained, Needs an assignee/);
  await lead.sees('Unassigned (was Data lead)');

  await device.tap('Profile', 'tab');
  await expect.poll(async () => JSON.stringify(await device.storage())).not.toMatch(/ERP Rollout|Mock conversion/);
  await device.goOffline();
  await device.tap('Programs', 'tab');
  await expect(device.control('heading', 'Programs')).toBeVisible();
  await device.seesNo('ERP Rollout');
});

test('F4: declining and stepping down ask first, and the last lead goes only after naming another', async ({
  open,
}) => {
  const program = await newProgram();
  await program.join('Deputy');
  const invitee = await program.invite(await newPerson());
  const target = await program.deliverable({ owner_id: invitee.seat });
  const owner = async () => (await program.lead.read('deliverable', { target })).deliverable.owner_id;
  const app = await open(invitee, `/deliverables/${target}`);
  await app.tap('Decline');
  await app.sees('becomes Unassigned');
  await app.tap('Cancel');
  expect(await owner()).toBe(invitee.seat);
  await app.tap('Decline');
  await app.tap('Decline');
  await app.tap('Go to Programs');
  await app.sees('No programs yet');
  await app.seesNo('ERP Rollout');
  expect(await owner()).toBeNull();

  const lead = await open(program.lead, `/programs/${program.id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await lead.tap(/Declined/);
  await lead.tap('Invite again');
  await lead.tap('Copy');
  await expect
    .poll(() => lead.page.evaluate(() => navigator.clipboard.readText()))
    .toContain('invited you to “ERP Rollout”');
  await lead.tap('Withdraw invitation');
  await lead.tap('Withdraw');
  await lead.seesNo(invitee.email);

  await lead.tap('Leave program');
  await lead.tap('Leave');
  await lead.sees('A program needs a lead');
  await lead.tap('Cancel');
  await lead.tap(/^Deputy/);
  await lead.select('Role', 'Lead');
  await lead.sees('Role changed');
  await lead.tap('Close');
  await lead.tap(/^Program lead/);
  await lead.select('Role', 'Stakeholder');
  await lead.tap('Cancel');
  await expect(lead.control('combobox', 'Role')).toHaveValue('lead');
  await lead.select('Role', 'Stakeholder');
  await lead.tap('Become a stakeholder');
  await lead.closesSheets();
  await lead.tap('Leave program');
  await lead.tap('Leave');
  await lead.sees('No programs yet');
});

test('a program is renamed, archived and restored', async ({ open }) => {
  const program = await newProgram();
  const app = await open(program.lead, `/programs/${program.id}`);
  await app.tap('Program settings');
  await app.fill('Name', 'CRM Rollout');
  await app.fill('Time zone', 'europe/berlin');
  await save(app);
  await app.tap('Program settings');
  await expect(app.field('Time zone')).toHaveValue('Europe/Berlin');
  await app.tap('Archive program');
  await app.tap('Archive');
  await app.closesSheets();
  await app.sees('This program is read-only');
  await expect(app.button(/^Add/)).toHaveCount(0);
  await app.tap('Restore program');
  await expect(app.button('Add milestone')).toBeVisible();
  await expect(app.control('heading', 'CRM Rollout')).toBeVisible();
});
