import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@domain/days';
import { times } from '@/dev/random';
import { mailLinks } from '@/lib/mail';
import { reminderFor } from '@/lib/reminder';
import { settings } from '@/lib/settings';
import { trendChange, trendShape } from '@/lib/trend';
import { rounds } from '../support/rounds';

const TODAY = '2027-01-27';
const reminder = (program, name) =>
  reminderFor({ program: { name: program }, milestone: { id: 'gate', name, gate_date: '2027-02-12' } }, [], TODAY);

test('a phone’s reminder links to the gate on the web app of its settings', () => {
  settings.webUrl = 'https://ready.example';
  expect(reminder('ERP Rollout', 'Go-live')).toEqual({
    subject: 'ERP Rollout: your answers for Go-live',
    body: 'The gate is on 12 Feb 2027. Please answer here:\nhttps://ready.example/milestones/gate',
  });
});

test('names and addresses stay text in a mail link', () => {
  const [link] = mailLinks(reminder('R&D?cc=x@y.example', '100%\r\nBcc: #1'), ['a&b+c?@test.example']);
  const { pathname, searchParams } = new URL(link);
  expect(decodeURIComponent(pathname)).toBe('a&b+c?@test.example');
  expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  expect(searchParams.get('subject')).toBe('R&D?cc=x@y.example: your answers for 100% Bcc: #1');
});

test('300 recipients are each in the Bcc of one link that a mail program accepts, whatever the names', () => {
  const addresses = times(300, (n) => `person.${n}@a-long-company-name.example`);
  const name = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(name, name, (program, gate) => {
      const links = mailLinks(reminder(program, gate), addresses);
      expect(links.flatMap((link) => new URL(link).searchParams.get('bcc').split(','))).toEqual(addresses);
      expect(links.filter((link) => link.length > 2_000)).toEqual([]);
    }),
    { numRuns: rounds(50) },
  );
});

const trendOf = (...points) => points.map(([days, readiness_pct]) => ({ day: addDays(TODAY, days), readiness_pct }));

test.each([
  [trendOf([-20, 10], [-9, 61], [-3, 70], [0, 73]), '+12 points in 7 days'],
  [trendOf([-2, 50], [0, 49]), '−1 point in 2 days'],
  [trendOf([-30, 50], [0, 50]), 'No change in 7 days'],
  [trendOf([0, 50]), null],
  [trendOf([-9, 50], [0, null]), null],
])('a trend in words: case %#', (trend, words) => {
  const change = trendChange(trend, TODAY);
  expect(change && `${change.amount} ${change.period}`).toBe(words);
});

test.each([1, 400])('a trend of %i points stays in its box, and ends at today’s score', (count) => {
  const trend = trendOf(...times(count, (n) => [n + 1 - count, n === count - 1 ? 75 : (n * 37) % 101]));
  for (const days of [-500, 0, 16]) {
    const { area, today, gateX } = trendShape(trend, TODAY, addDays(TODAY, days), 100, 100);
    const places = [gateX, ...area.split(/[MHVZ ]/).map(Number)];
    expect(places.filter((place) => !(place >= 0 && place <= 100))).toEqual([]);
    expect(today.y).toBe(25);
  }
});
