import { randomUUID } from 'node:crypto';
import { afterAll, expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { colorScheme } from 'nativewind';
import { Linking, processColor, StyleSheet } from 'react-native';
import { App } from '@/app/App';
import { PALETTES } from '@/constants/colors';
import { mailedCode } from '@/dev/mailbox';
import { inDays, newEmail, newLogin, newProgram, sql } from '../support/world';
import {
  closesSheets,
  control,
  fill,
  goOffline,
  launch,
  pickDate,
  pushAbout,
  sees,
  select,
  tap,
  tapPush,
} from './phone';

afterAll(() => sql.end());

const eventually = (read, expected) => waitFor(async () => expect(await read()).toMatchObject(expected));

test('H3: a first sign-in by code asks for a name, with the privacy policy at hand before and after', async () => {
  const email = newEmail();
  render(<App />);
  await control('Privacy policy', 'link');
  await fill('E-mail', email);
  await fill('Code', await mailedCode(email, () => tap('Send me a code').then(() => sees('Check your e-mail'))));
  await tap('Sign in');
  await fill('Your name', 'Data lead');
  await tap('Continue');
  await sees('No programs yet');

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await tap('Profile', 'tab');
  await tap('Privacy policy', 'link');
  expect(openURL).toHaveBeenCalledWith('https://ready.example/privacy');
});

test('a lead sets up a gate, rates it and passes it', async () => {
  await launch(await newLogin('Program lead'));
  await tap('Create program');
  await fill('Name', 'ERP Rollout');
  await tap('Create');
  await tap('ERP Rollout');
  await tap('Add milestone');
  await fill('Name', 'Go-live');
  await pickDate(new Date(2031, 2, 15, 23, 30));
  await screen.findByDisplayValue('15 Mar 2031');
  await tap('Save');
  await tap(/^Next gate: Go-live/);
  await tap('Add assertion');
  await fill('Statement', 'Users are trained');
  await tap(/^Assignees/);
  await tap('Program lead', 'checkbox');
  await tap('Done');
  await tap('Save');
  await tap(/^Users are trained/);

  await tap('Not ready', 'radio');
  await tap('Save');
  await sees('Comment required');
  await fill('Comment (required)', 'The night shift is missing.');
  await tap('Save');
  await control(/0%, Not ready$/);
  await select('Assessment', 'Ready');
  await tap('Save');
  await tap(/100%, Ready$/);
  await waitFor(() => expect(screen.queryByText('Queued')).toBeNull());
  await tap('Mark as Passed');
  await tap('Pass the gate');
  expect(await sees('Passed by Program lead')).toBeOnTheScreen();
});

test('a stakeholder updates, comments offline and approves from My Work', async () => {
  const program = await newProgram();
  const me = await program.join(await newLogin('Data lead'));
  const target = await program.deliverable({ owner_id: me.seat, approver_ids: [me.seat] });
  await program.activity(target, { responsible_id: me.seat });
  const decision = await program.decision({ approver_ids: [me.seat] });
  await launch(me);
  await tap('My Work (4)', 'tab');
  await tap('Approvals (2)', 'tab');
  await tap(/^Mock conversion/);
  await tap('Update commitment');
  await fill('Actual hours', '1,5');
  await select('Status', 'Complete');
  await tap('Save');
  await closesSheets();

  const reconnect = await goOffline();
  await select('Status of Extract', 'Done');
  await tap('Comments (0)');
  await fill('New comment', 'From the plane');
  await tap('Add comment');
  await tap('2 queued');
  await tap('Close');
  expect(await control('Approve')).toBeDisabled();
  reconnect();
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());

  await tap('Approve');
  await tap('Approve');
  await tap('Next approval');
  await sees('Chosen');
  await tap('Reject');
  await fill('Comment (required)', 'Too costly.');
  await tap('Reject');
  await sees('Rejected by Data lead');
  await eventually(() => me.read('decision', { target: decision }), { decision: { status: 'Rejected' } });
  await eventually(() => me.read('deliverable', { target }), {
    deliverable: { status: 'Approved', actual_effort_h: 1.5, pct_complete: 100 },
    activities: [{ status: 'Done' }],
    comments: { rows: [{ body: 'From the plane' }] },
  });
});

test('the lists, Members and the bell open from links and act', async () => {
  const program = await newProgram({}, await newLogin('Program lead'));
  await program.deliverable({ target_date: inDays(-1), approver_ids: [program.lead.seat] });
  const deputy = await program.join('Deputy', 'lead');
  await deputy.run({
    type: 'decision.update',
    target: await program.decision(),
    version: 1,
    changes: { approver_ids: [program.lead.seat] },
  });
  const open = await launch(program.lead);

  for (const list of ['overdue', 'approvals', 'unassigned', 'deliverables']) {
    await open(`programs/${program.id}/${list}`);
    await tap(/^Mock conversion/);
    await control('Schedule and effort');
    await tap('Back');
  }
  await tap('Mine', 'checkbox');
  await sees('Nothing matches');
  await open(`programs/${program.id}/decisions`);
  await control(/^Classroom or remote/);
  await open('notifications');
  await tap(/^Your approval is needed/);
  await sees('Chosen');

  await open(`programs/${program.id}/members`);
  await tap('Invite member');
  await fill('E-mail', newEmail());
  await tap('Invite');
  expect(await control('Share')).toBeOnTheScreen();
});

test('the device registers for push, and unregisters after an offline sign-out', async () => {
  const program = await newProgram({}, await newLogin('Program lead'));
  const token = randomUUID();
  const devices = async () => [...(await sql`select user_id from push_devices where token = ${token}`)];
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: token });
  await launch(program.lead);
  await eventually(devices, [{ user_id: program.lead.session.user.id }]);

  await tap('Profile', 'tab');
  const reconnect = await goOffline();
  await tap('Sign out');
  await control('Send me a code');
  expect(await devices()).toHaveLength(1);
  reconnect();
  await eventually(devices, []);
});

test('H4: a push or a link opens its item from a cold start, and from under a sheet whose draft stays', async () => {
  const program = await newProgram({}, await newLogin('Program lead'));
  const pilot = await program.milestone({ name: 'Pilot' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(pushAbout('milestone', program.gate));
  const open = await launch(program.lead, 'More');
  await tap('More');
  await tap('Edit milestone');
  await fill('Name', 'Half typed');
  await tap('Cancel');

  await tapPush(pushAbout('milestone', pilot));
  await closesSheets();
  await control('Pilot', 'heading');
  await tap('More');
  await tap('Edit milestone');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pilot');

  await open('notifications');
  await closesSheets();
  await open(`milestones/${program.gate}`);
  await tap('More');
  await tap('Edit milestone');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');

  screen.unmount();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`readymile://milestones/${pilot}`);
  render(<App />);
  expect(await control('Pilot', 'heading')).toBeOnTheScreen();
});

test('H9: Profile shows the hint for a denied permission in either theme, and inputs without a line height', async () => {
  await launch(await newLogin('Data lead'));
  await tap('Profile', 'tab');
  for (const scheme of ['light', 'dark']) {
    await act(async () => colorScheme.set(scheme));
    const { color } = StyleSheet.flatten((await sees(/^Notifications are blocked on this device.\s*$/)).props.style);
    expect(processColor(color)).toBe(processColor(PALETTES[scheme].ink));
  }
  expect(await control('Sign out')).toHaveStyle({ minHeight: 48, borderRadius: 12, flexDirection: 'row' });
  const { fontSize, lineHeight } = StyleSheet.flatten(screen.getByLabelText('Your name').props.style);
  expect([fontSize, lineHeight]).toEqual([16, undefined]);
});
