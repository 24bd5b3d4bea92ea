import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { Day } from '../model.ts';
import { type Reading, ruleFrom } from './reading.ts';

const SPELLINGS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d', 'd M yyyy', 'M d yyyy'];
const ANY_DATE = new Date(2000, 0, 1);

export function readDay(typed: string): Reading<Day> {
  if (typed === '') return { problem: 'Pick a date' };
  if (!/\d{4}/.test(typed)) return { problem: 'Write the date with its full year, like 12 Feb 2027' };

  const words = typed
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const [value, other] = new Set(
    SPELLINGS.map((spelling) => parse(words, spelling, ANY_DATE))
      .filter((date) => isValid(date) && date.getFullYear() >= 1000)
      .map((date) => lightFormat(date, 'yyyy-MM-dd')),
  );
  // The parser would take a lone letter for the first month that starts with it.
  if (!value || /\b[a-z]\b/i.test(words)) return { problem: `“${typed}” is not a date. Write it like 12 Feb 2027.` };
  if (other) return { problem: `In “${typed}”, day and month could be either way round. Write it like 12 Feb 2027.` };
  return value < '1970' || value >= '2200' ? { problem: 'Use a year from 1970 to 2199' } : { value };
}

function readTimeZone(typed: string): Reading<string> {
  const problem = 'Name a time zone, like Europe/Berlin or America/New_York';
  // Offsets and abbreviations are left out: Postgres and JavaScript read them differently.
  if (!/^(utc|gmt|[a-z]+\/[\w\s/+-]+)$/i.test(typed)) return { problem };
  try {
    return {
      value: new Intl.DateTimeFormat('en', { timeZone: typed.replace(/\s+/g, '_') }).resolvedOptions().timeZone,
    };
  } catch {
    return { problem };
  }
}

export const day = ruleFrom(readDay);
export const optionalDay = ruleFrom<Day | null>((typed) =>
  typed === '' ? { value: null } : readDay(typed),
).nullable();
export const timeZone = ruleFrom(readTimeZone);
