import { afterAll, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { openFile } from '@/lib/import/open';
// Compiled now, because Jest would otherwise do it while a request is waiting.
import '@/lib/output/excel/saveExport';
import '@/lib/output/report/printReport';
import { newLogin, newProgram, rating, sql } from '../support/world';
import { goOffline, launch, sees, tap } from './phone';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterAll(() => sql.end());

const REPORT = 'Print or save the gate report';

/** Taps a button, and gives the file that a dialog of the system was opened on. */
async function fileIn(dialog, button) {
  dialog.mockClear();
  await tap(button);
  await waitFor(() => expect(dialog).toHaveBeenCalledTimes(1));
  const [subject] = dialog.mock.lastCall;
  return new File(subject.uri ?? subject);
}

test('a phone prints a report and shares an export, and says when it cannot', async () => {
  const program = await newProgram();
  const member = await program.join(await newLogin('Data lead'));
  await member.run(rating(await program.assertion({ statement: '=1+1', assignee_ids: [member.seat] }), 'NotReady'));
  const openLink = await launch(member);
  await openLink(`milestones/${program.gate}`);

  printToFileAsync.mockRejectedValueOnce(new Error('No room')).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create();
    file.write(html);
    return { uri: file.uri };
  });
  await tap(REPORT);
  await sees('Something went wrong. Try again.');
  const report = await fileIn(Platform.OS === 'ios' ? shareAsync : printAsync, REPORT);
  expect(decodeURI(report.uri)).toMatch(/\/Go-live report [\d-]+\.pdf$/);
  expect(await report.text()).toContain('Balances differ.');

  await tap('More');
  const workbook = await fileIn(shareAsync, 'Export to Excel');
  expect(shareAsync.mock.lastCall[1].mimeType).toContain('spreadsheetml');
  const { value: sheets } = await openFile(workbook.name, await workbook.bytes());
  expect(sheets[0].rows[1].cells).toEqual(['', '=1+1', '', '', `Data lead <${member.email}>`]);
  expect(report.exists).toBe(false);

  await goOffline();
  await tap('Export to Excel');
  await sees(/The export needs a connection/);
});
