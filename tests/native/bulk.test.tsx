import { afterAll, expect, test } from '@jest/globals';
import { newLogin, newProgram, sql } from '../support/world';
import { closesSheets, launch, sees, select, tap } from './phone';

afterAll(() => sql.end());

test('a lead reorders a gate, and takes over what a leaver left behind', async () => {
  const program = await newProgram({}, await newLogin('Program lead'));
  const { lead } = program;
  const { seat } = await program.join();
  for (const statement of ['People', 'Data']) await program.assertion({ statement, assignee_ids: [seat] });
  await lead.run({ type: 'member.remove', target: seat });
  const open = await launch(lead);

  await open(`milestones/${program.gate}`);
  await tap('More');
  await tap('Reorder assertions');
  await tap('Move up: Data');
  await tap('Save');
  await closesSheets();

  await open(`programs/${program.id}/members`);
  await tap('Data lead, Hand over their work');
  await sees('Moves (2)');
  await select('Receiver', lead.seat);
  await tap('Hand over');
  await closesSheets();
  expect((await lead.read('holdings', { target: lead.seat })).rows.map(({ title }) => title)).toEqual([
    'Data',
    'People',
  ]);
});
