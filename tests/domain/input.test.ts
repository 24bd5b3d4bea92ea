import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { codeFields, nameFields } from '@domain/account';
import { compareEdits } from '@domain/changes';
import { addDays, dayIn } from '@domain/days';
import { targetDateProblem } from '@domain/deliverable';
import { briefFields, decisionFields, programFields } from '@domain/fields';
import { day, timeZone } from '@domain/input/day';
import { hours, percent, sortOrder } from '@domain/input/numbers';
import { email } from '@domain/input/text';
import { formatDay } from '@/lib/format';

const RULES = {
  hours,
  percent,
  sortOrder,
  day,
  timeZone,
  email,
  ...programFields.shape,
  ...codeFields.shape,
  ...decisionFields.shape,
};

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['hours', '1,5', 1.5],
  ['hours', ' 1.5 h ', 1.5],
  ['hours', '1,50', 1.5],
  ['hours', ',5', 0.5],
  ['hours', '1 500', 1500],
  ['hours', '1,500.5', 1500.5],
  ['hours', '1.500,5', 1500.5],
  ['hours', '10000', 10000],
  ['hours', '', 0],
  ['percent', '80 %', 80],
  ['day', '2027-02-05', '2027-02-05'],
  ['day', ' 5 feb 2027 ', '2027-02-05'],
  ['day', 'February 5th, 2027', '2027-02-05'],
  ['day', '05-FEB-2027', '2027-02-05'],
  ['day', '3 Sept 2027', '2027-09-03'],
  ['day', '25.2.2027', '2027-02-25'],
  ['day', '2/25/2027', '2027-02-25'],
  ['day', '3/3/2027', '2027-03-03'],
  ['timeZone', 'america/new york', 'America/New_York'],
  ['email', '  Data.Lead@Test.EXAMPLE ', 'data.lead@test.example'],
  ['code', '123 456', '123456'],
  ['name', '😀'.repeat(80), '😀'.repeat(80)],
  ['name', ' =SUM(A1) <b> ', '=SUM(A1) <b>'],
  ['options', [' A ', '', 'B'], ['A', 'B']],
])('%s reads %j', (rule, typed, value) => {
  expect(RULES[rule].parse(typed)).toEqual(value);
  expect(RULES[rule].parse(value)).toEqual(value);
});

test.each([
  ['hours', '1.25', 'one decimal'],
  ['hours', '1,500', 'thousands or decimals'],
  ['hours', '10000.1', '0 to 10,000'],
  ['hours', '-1', '0 to 10,000'],
  ['hours', '1e3', '0 to 10,000'],
  ['hours', '10²', '0 to 10,000'],
  ['hours', '1 5', '0 to 10,000'],
  ['hours', 'h', '0 to 10,000'],
  ['hours', null, 'Enter a value'],
  ['percent', '101', '0 to 100'],
  ['percent', '12,5', 'whole number'],
  ['day', '01/02/2027', 'either way round'],
  ['day', '5 Feb 27', 'full year'],
  ['day', '2027-02-30', 'not a date'],
  ['day', '5 M 2027', 'not a date'],
  ['day', '5 J 2027', 'not a date'],
  ['day', '9999-01-01', '1970 to 2199'],
  ['timeZone', '+05:00', 'Name a time zone'],
  ['timeZone', 'Mars/Olympus', 'Name a time zone'],
  ['email', 'a@test.example, b@test.example', 'one address'],
  ['name', ' ab ', 'at least 3'],
  ['name', '😀'.repeat(81), 'at most 80'],
  ['name', 'abc\u0000', 'cannot be saved'],
  ['name', 'abc\ud83d', 'cannot be saved'],
  ['options', ['Remote', ' remote'], 'the same'],
])('%s refuses %j', (rule, typed, cause) => {
  expect(RULES[rule].safeParse(typed).error?.issues[0].message).toContain(cause);
});

test.each([
  ['hours', '１２', 12],
  ['hours', '１．５ｈ', 1.5],
  ['hours', '1’500', 1500],
  ['percent', '\u200e８０％', 80],
  ['sortOrder', '١٢', 12],
  ['day', '２０２７／０２／２５', '2027-02-25'],
  ['day', '2027年2月12日（金）', '2027-02-12'],
  ['day', 'Fri 12 Feb 2027', '2027-02-12'],
  ['day', 'Friday, February 12, 2027 at 5:30\u202fPM', '2027-02-12'],
  ['day', '2027-02-12 00:00', '2027-02-12'],
  ['day', '2027-02-12T23:30:00.000-08:00', '2027-02-12'],
  ['day', '2027–02–12', '2027-02-12'],
  ['email', '\u202aｌｅａｄ＠test.example\u200b', 'lead@test.example'],
])('G4: %s reads %j', (rule, typed, value) => {
  expect(RULES[rule].parse(typed)).toEqual(value);
});

test.each(['\u200b\u200b\u200b', ' \u200d \u2060\ufeff', '\u3164\u00ad\u200f'])('G7: %j is blank', (typed) => {
  expect(briefFields.shape.title.safeParse(typed).error?.issues[0].message).toBe('Enter a title');
  expect(nameFields.shape.display_name.safeParse(typed).error?.issues[0].message).toBe('Enter a name');
  expect(RULES.options.parse([typed, '👩\u200d💻'])).toEqual(['👩\u200d💻']);
});

test('every allowed effort survives either decimal mark', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), fc.constantFrom('.', ','), (tenths, mark) => {
      expect(hours.parse(`${Math.floor(tenths / 10)}${mark}${tenths % 10}`)).toBe(tenths / 10);
    }),
  );
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a shown day reads back the same in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(fc.nat(20_000), (offset) => {
        const value = addDays('2020-01-01', offset);
        expect(day.parse(formatDay(value))).toBe(value);
      }),
    );
  },
);

test('today follows the time zone, and a target date may lie 365 days back', () => {
  const instant = Date.parse('2027-01-07T10:30:00Z');
  expect([dayIn('Pacific/Kiritimati', instant), dayIn('Pacific/Pago_Pago', instant)]).toEqual([
    '2027-01-08',
    '2027-01-06',
  ]);
  expect(targetDateProblem('2026-01-07', '2027-01-07')).toBeNull();
  expect(targetDateProblem('2026-01-06', '2027-01-07')).toMatchObject({ field: 'target_date' });
});

test('two edits are sorted by who changed what', () => {
  const base = { both: 0, mine: 0, theirs: 0, alike: 0 };
  expect(compareEdits(base, { both: 1, mine: 1, alike: 1 }, { both: 2, mine: 0, theirs: 2, alike: 1 })).toEqual({
    both: [['both']],
    onlyMine: ['mine'],
    onlyTheirs: ['theirs', 'alike'],
  });
});
