import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { Day } from '../model.ts';
import { isBlank, plainlyTyped } from './characters.ts';
import { type Reading, ruleFrom } from './reading.ts';

export type DayOrder = 'dayFirst' | 'monthFirst';

const CLEAR_SPELLINGS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d'];
const SPELLING_IN: Record<DayOrder, string> = { dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' };
const ANY_DATE = new Date(2000, 0, 1);

const TIME =
  /(t|\bat |\b)\d{1,2}((:\d\d){1,2}(\.\d+)?( ?[ap]\.?m\b\.?)?| ?[ap]m\b)( ?(z|utc|gmt|[a-z]{1,2}[sde]t)\b)?( ?[+-]\d\d?:?(\d\d)?$)?/i;
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\([月火水木金土日]\)/i;

/** The day, month and year as they were written, with one space between them. */
const partsOf = (typed: string): string =>
  plainlyTyped(typed)
    .replace(TIME, ' ')
    .replace(WEEKDAY, ' ')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./()年月日-]+/g, ' ')
    .trim()
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1 $2 $3');

function readParts(typed: string, parts: string, spellings: string[]): Reading<Day> {
  const [value, other] = new Set(
    [...CLEAR_SPELLINGS, ...spellings]
      .map((spelling) => parse(parts, spelling, ANY_DATE))
      .filter((date) => isValid(date) && date.getFullYear() >= 1000)
      .map((date) => lightFormat(date, 'yyyy-MM-dd')),
  );
  // The parser would take a lone letter for the first month that starts with it.
  if (!value || /\b[a-z]\b/i.test(parts)) return { problem: `“${typed}” is not a date. Write it like 12 Feb 2027.` };
  if (other) return { problem: `In “${typed}”, day and month could be either way round. Write it like 12 Feb 2027.` };
  return value < '1970' || value >= '2200' ? { problem: 'Use a year from 1970 to 2199' } : { value };
}

/** Spares the parser, since an import has thousands of these. */
const isAsStored = (typed: string): boolean =>
  /^20\d\d-/.test(typed) && new Date(typed).toJSON()?.slice(0, 10) === typed;

export function readDay(typed: string): Reading<Day> {
  if (isAsStored(typed)) return { value: typed };
  if (isBlank(typed)) return { problem: 'Pick a date' };
  const parts = partsOf(typed);
  if (!/\d{4}/.test(parts)) return { problem: 'Write the date with its full year, like 12 Feb 2027' };
  return readParts(typed, parts, Object.values(SPELLING_IN));
}

/** A date in a column whose order of day and month is known. A two-digit year is this century's. */
export function readDayIn(order: DayOrder, typed: string): Reading<Day> {
  if (isAsStored(typed)) return { value: typed };
  const parts = partsOf(typed);
  return readParts(typed, /\d{4}/.test(parts) ? parts : parts.replace(/ '?(\d\d)$/, ' 20$1'), [SPELLING_IN[order]]);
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
