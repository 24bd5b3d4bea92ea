import type { Day } from './model.ts';

const DAY_MS = 86_400_000;

// A bare `YYYY-MM-DD` parses as UTC, so no time zone or daylight saving reaches this arithmetic.
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The calendar day in a time zone at an instant. */
export function dayIn(timeZone: string, instant: number): Day {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  calendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
