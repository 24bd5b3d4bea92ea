import { AxeBuilder } from '@axe-core/playwright';
import { gateOf } from '@/lib/reads/milestone';
import { edit, newEmail, newProgram, rating } from '../support/world';
import { APP_URL } from './addresses';
import { COMMANDS, expect, pick, test } from './app';

const isAccessible = async ({ page }) =>
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

/** The command is carried out, and the app learns of it only by asking later. */
async function tapAndLoseReply(app, button) {
  await app.page.route('**/rpc/settle_command', (route) => route.abort());
  await app.page.route(COMMANDS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap(button);
  await app.sees(/It is not known yet whether this was saved/);
  await app.page.unroute('**/rpc/settle_command');
}

test('a lead invites a pasted list, and passes one message on to all', async ({ open }) => {
  const program = await newProgram();
  const [named, bare] = [newEmail(), newEmail()];
  const app = await open(program.lead, `/programs/${program.id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const clipboard = () => app.page.evaluate(() => navigator.clipboard.readText());
  const list = `"Müller, Zoë" <${named}>; ${bare}\n${program.lead.email}`;
  await app.tap('Invite member');
  await app.fill('E-mail', `${list}\nbob@nowhere`);
  await app.tap('Invite');
  await app.sees(/^Correct or remove/);
  await expect(app.card('Not an address (1)')).toContainText('bob@nowhere');
  await expect(app.card('New (2)')).toContainText('Müller, Zoë');
  await expect(app.card('Already there (1)')).toContainText('Program lead');
  await app.fill('E-mail', list);
  await tapAndLoseReply(app, 'Invite');

  await app.tap('Copy addresses');
  await expect.poll(clipboard).toBe(`${named}; ${bare}`);
  await app.tap('Copy');
  await expect.poll(clipboard).toContain(`accept the invitation:\n${APP_URL}`);
  await app.tap('Close');
  await expect(app.button(/^Müller, Zoë/)).toContainText('Invited');
});

test('a lead adds assertions for the same people, assigns a section, and reorders past a colleague', async ({
  open,
}) => {
  const program = await newProgram();
  const { seat } = await program.join();
  const section = await program.assertion({ statement: 'Data' });
  for (const statement of ['Extract', 'Load', 'Clean']) await program.sub(section, { statement });
  const families = async () => gateOf(await program.lead.read('milestone', { target: program.gate })).families;
  const app = await open(program.lead, `/milestones/${program.gate}`);

  await app.tap('Add assertion');
  await app.fill('Statement', 'People');
  await pick(app, 'Assignees', ['Data lead']);
  await app.tap('Save and add another');
  await expect(app.field('Statement')).toHaveValue('');
  await app.fill('Statement', 'Sites');
  await app.tap('Close');
  await app.tap('Add assertion');
  await app.tap('Save');
  await app.closesSheets();

  await app.tap('Assign section Data');
  await app.tap('Assign');
  await app.sees('Choose at least one person');
  await pick(app, 'Assignees', ['Data lead']);
  await app.tap('Assign');

  await app.tap('More');
  await app.tap('Reorder assertions');
  await app.tap(/^Data, 3 sub/);
  await app.tap('Move down: Extract');
  await app.page.keyboard.press('Enter');
  await isAccessible(app);
  await app.tap('Save');
  await app.tap(/top level/);
  await app.tap(/^3\. Sites/);
  await app.fill('New place', '4');
  await app.tap('Move');
  await app.sees('Enter a whole number from 1 to 3');
  await app.fill('New place', '1');
  await app.tap('Move');
  await program.assertion({ statement: 'Late', assignee_ids: [seat] });
  await app.tap('Save');
  await app.sees(/Someone added or deleted an assertion/);
  await expect(app.button(/^4\. Late/)).toBeVisible();
  await tapAndLoseReply(app, 'Save');
  await expect(app.button(/top level, 4/)).toBeVisible();

  const rows = (await families()).flatMap(({ top, subs }) => [top, ...subs]);
  expect(rows.map(({ statement, seats }) => `${statement} ${seats.length}`).join()).toBe(
    'Sites 1,Data 0,Load 1,Clean 1,Extract 1,People 1,Late 1',
  );
});

test('a lead hands over a member’s work in one gate, and the rest with an objection once they have left', async ({
  open,
}) => {
  const program = await newProgram();
  const [from, to] = await Promise.all([program.join('Data lead'), program.join('Deputy')]);
  const seated = (statement, gate) => program.assertion({ statement, assignee_ids: [from.seat] }, gate);
  const [objected, shared] = [await seated('Balances agree'), await seated('Users are trained')];
  await seated('Second site is wired', await program.milestone({ name: 'Wave two' }));
  await program.deliverable({ title: 'Mock load', owner_id: from.seat });
  const held = async ({ seat }) =>
    (await program.lead.read('holdings', { target: seat })).rows.map(({ title }) => title).sort();
  const app = await open(program.lead, `/programs/${program.id}/members`);

  await app.tap(/^Data lead/);
  await app.tap('Hand over work');
  await expect(app.card('Moves (4)')).toBeVisible();
  await app.tap('Hand over');
  await app.sees('Choose who takes it over');
  await app.select('Receiver', 'Deputy');
  await app.select('Milestone', 'Go-live');
  await expect(app.card('Moves (3)')).toBeVisible();
  await from.run(rating(objected, 'NotReady'));
  await program.lead.run(edit('assertion', shared, { assignee_ids: [from.seat, to.seat] }));
  await tapAndLoseReply(app, 'Hand over');
  await app.sees('Not everything moved');
  await expect(app.card('Skipped (1)')).toContainText('Users are trained');
  await app.tap('Done');
  expect(await held(to)).toEqual(['Mock load', 'Users are trained']);

  await app.tap(/^Data lead/);
  await app.tap('Remove member');
  await app.tap('Remove');
  await app.tap('Data lead, Hand over their work');
  await app.select('Receiver', 'Program lead');
  await app.tap(/^Also their objections and rejections \(1\)/, 'checkbox');
  await isAccessible(app);
  await app.tap('Hand over');
  await app.sees('Hand over work?');
  await app.sees('Balances differ.');
  await app.fill(/reason|why/i, 'A successor looks again.');
  await app.tap('Hand over');
  await app.closesSheets();
  await app.seesNo('Left work behind');
  expect(await held(program.lead)).toEqual(['Balances agree', 'Second site is wired', 'Users are trained']);
  const { set_aside } = await program.lead.read('milestone', { target: program.gate });
  expect(set_aside).toMatchObject([{ reason: 'A successor looks again.' }]);
});
