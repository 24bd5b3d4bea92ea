import { randomUUID } from 'node:crypto';
import { mailedCode } from '@/dev/mailbox';
import { newEmail, newLogin, newProgram } from '../support/world';
import { expect, signIn, test } from './app';

test('F9: a first sign-in by code outlasts a reload and asks for a name, and the code works once (check 1)', async ({
  open,
}) => {
  const login = { email: newEmail(), password: randomUUID() };
  const app = await open(null);
  await app.fill('E-mail', ` ${login.email.toUpperCase()} `);
  const code = await mailedCode(login.email, () => app.tap('Send me a code'));
  await app.sees('Check your e-mail');
  await app.page.reload();
  await app.fill('Code', code.replace(/.../, '$& '));
  await app.tap('Sign in');
  await app.fill('Your name', 'Data lead');
  await app.fill('Password (optional)', 'short');
  await app.tap('Continue');
  await app.sees('Use at least 8 characters');
  await app.fill('Password (optional)', login.password);
  await app.page.keyboard.press('Enter');

  await app.sees('No programs yet');
  await expect(app.button('Create program')).toBeVisible();

  await app.tap('Profile', 'tab');
  await app.tap('Sign out');
  await app.fill('E-mail', login.email);
  await app.tap('Send me a code');
  await app.fill('Code', code);
  await app.tap('Sign in');
  await app.sees('That code is wrong, used or expired');
  await expect(app.field('Code')).toHaveValue(code);
  await app.page.waitForTimeout(1100);
  await app.fill('Code', await mailedCode(login.email, () => app.tap('Resend code')));
  await app.tap('Sign in');
  await app.sees('No programs yet');

  const second = await open(null);
  await signIn(second, login);
  await second.sees('No programs yet');
});

test('H5, H6, F10: a refused sign-in says why and keeps the input, and a link survives the sign-in', async ({
  open,
}) => {
  const login = await newLogin('Program lead');
  const program = await newProgram({}, login);
  const app = await open(null, `/milestones/${program.gate}`);
  await app.fill('E-mail', login.email);
  // Only hosted Supabase gives these.
  for (const [status, error_code, words] of [
    [400, 'email_address_not_authorized', 'no mail server (SMTP)'],
    [429, 'over_email_send_rate_limit', 'this hour’s mail is used up'],
    [429, 'over_request_rate_limit', 'from your network. Try again in 5 minutes'],
  ]) {
    await app.page.route('**/otp', (route) => route.fulfill({ status, json: { error_code } }), { times: 1 });
    await app.tap('Send me a code');
    await app.sees(words);
  }
  await signIn(app, { ...login, password: 'not the one' });
  await expect(app.page.getByRole('status')).toContainText('do not match');
  await expect(app.field('E-mail')).toHaveValue(login.email);
  await signIn(app, login);
  await expect(app.card('Readiness')).toContainText('—');
  expect(await app.text('do not match').count()).toBe(0);
  await app.page.reload();
  await app.tap('Back');
  await expect(app.page).toHaveURL(`/programs/${program.id}`);
});

test('the profile changes name, password and notifications, with a hint when they are blocked', async ({ open }) => {
  const login = await newLogin('Data lead');
  const prepare = (context) =>
    context.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  const app = await open(login, '/profile', { prepare });
  await app.sees('Notifications are blocked');
  await app.tap(/^Notify me/, 'switch');
  await expect(app.control('switch', /^Notify me/)).not.toBeChecked();
  await app.fill('Your name', '  Controller ');
  await app.tap('Save name');
  await app.sees('Name saved');
  expect((await login.client.from('profiles').select()).data).toMatchObject([
    { display_name: 'Controller', push_enabled: false },
  ]);

  const password = randomUUID();
  await app.fill('New password', password);
  await app.tap('Save password');
  await app.sees('Password saved');
  await app.tap('Sign out');
  await signIn(app, { ...login, password });
  await app.sees('No programs yet');
});

test('an address that leads nowhere offers the way back', async ({ open }) => {
  const app = await open(await newLogin('Data lead'));
  for (const path of ['/nowhere', '/deliverables/not-an-id', `/assertions/${randomUUID()}`]) {
    await app.page.goto(path);
    await app.tap('Go to Programs');
    await app.sees('No programs yet');
  }
});

test('F9: Back and Forward go through the tabs and their screens, and close an open sheet', async ({ open }) => {
  const program = await newProgram({}, await newLogin('Program lead'));
  const app = await open(program.lead, '/programs');
  await app.tap(/^ERP Rollout/);
  await app.tap('My Work', 'tab');
  await app.sees('Nothing assigned to you');
  await app.tap('Profile', 'tab');
  await expect(app.page).toHaveURL('/profile');
  await app.page.goBack();
  await expect(app.control('tab', 'My Work')).toHaveAttribute('aria-selected', 'true');
  await app.page.goBack();
  await expect(app.button(/^Next gate/)).toBeVisible();
  await app.page.goBack();
  await app.tap('Create program');
  await app.page.goForward();
  await app.closesSheets();
  await expect(app.button(/^Next gate/)).toBeVisible();
});
