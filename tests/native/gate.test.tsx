import { afterAll, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { settings } from '@/lib/settings';
import { newLogin, newProgram, rating, sql } from '../support/world';
import { control, fill, launch, sees, tap } from './phone';

afterAll(() => sql.end());

test('a lead without a mail program shares a reminder, follows a concern up, and passes on that condition', async () => {
  settings.webUrl = 'https://ready.example';
  const program = await newProgram({}, await newLogin('Program lead'));
  const rater = await program.join();
  const section = await program.assertion({ statement: 'Technology' });
  await rater.run(rating(await program.sub(section, { assignee_ids: [rater.seat] }), 'Concerns'));
  await program.sub(section, { statement: 'Interfaces are tested', assignee_ids: [rater.seat] });
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app opens this'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  const open = await launch(program.lead);
  await open(`milestones/${program.gate}`);
  await screen.findByLabelText(/^Trend: from 25%/);
  await control('Interfaces are tested, Data lead, step 1, to 75%');
  await tap('Remind');
  await tap('Open in my mail');
  await sees(/^No mail program/);
  await tap('Share');
  await sees('Program lead reminded Data lead');
  expect(share.mock.lastCall[0].message).toContain(`https://ready.example/milestones/${program.gate}`);

  await tap('Add follow-up');
  await fill('Title', 'Reconcile the ledgers');
  await tap('Save');
  await control(/^Follow-up: Reconcile the ledgers/);
  await tap('Mark as Passed');
  await tap(/^Reconcile the ledgers/, 'checkbox');
  await fill('Reason (required)', 'Go, on one condition.');
  await tap('Pass the gate');
  expect(await sees('Passed, 1 condition open')).toBeOnTheScreen();
});
