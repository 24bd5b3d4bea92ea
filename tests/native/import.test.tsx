import { afterAll, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { workbook } from '../support/workbook';
import { newLogin, newProgram, sql } from '../support/world';
import { launch, sees, select, tap } from './phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterAll(() => sql.end());

function choose(assets) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: !assets, assets });
  return tap('Choose a file');
}

test('a lead picks a checklist from the phone’s files, and imports it', async () => {
  const login = await newLogin('Program lead');
  const program = await newProgram({}, login);
  const file = new File(Paths.cache, 'checks.xlsx');
  const rows = ['Section,Check,Owner', 'People,Users are trained,Trainer'].map((row) => row.split(','));
  file.write(await workbook({ Checks: rows }));
  const follow = await launch(login);
  await follow(`milestones/${program.gate}/import`);

  await choose(null);
  await choose([{ name: 'film.mov', uri: 'file:///never-read', size: 2 ** 30 }]);
  await sees(/larger than 5 MB/);
  await choose([{ name: file.name, uri: file.uri }]);
  await sees('2 new');
  await select('Trainer', program.lead.seat);
  await tap('Import 2 changes');
  await sees('Assertions (1)');
  expect((await login.read('milestone', { target: program.gate })).seats).toMatchObject([
    { membership_id: program.lead.seat },
  ]);
});
