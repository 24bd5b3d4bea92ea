import { type Reading, ruleFrom } from './reading.ts';
import type { Rule } from './text.ts';

const MAX_HOURS = 10_000;
const HOURS_RANGE = 'Enter hours from 0 to 10,000';

export const HOURS_UNIT = /\s*(h|hrs?|hours?)$/i;

function readHours(typed: string): Reading<number> {
  const text = typed
    .replace(HOURS_UNIT, '')
    // A thousands mark is certain when it is a space, or when a different decimal mark follows.
    .replace(/^(\d{1,2})(?:[\s']|,(?=\d{3}\.)|\.(?=\d{3},))(?=\d{3}(?!\d))/, '$1');
  if (typed === '') return { value: 0 };

  const [, whole, fraction = ''] = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(text) ?? [];
  if (whole === undefined) return { problem: `${HOURS_RANGE}, like 12 or 1.5` };
  if (fraction.length === 3 && /^[1-9]\d?$/.test(whole)) {
    return { problem: `“${text}” could be thousands or decimals. Write ${whole}${fraction}, or use one decimal.` };
  }
  if (/[1-9]/.test(fraction.slice(1))) return { problem: 'Use at most one decimal, like 1.5' };

  const value = Number(`${whole || 0}.${fraction || 0}`);
  return value > MAX_HOURS ? { problem: HOURS_RANGE } : { value };
}

const readWhole = (text: string, max: number, min = 0): Reading<number> =>
  /^\d*$/.test(text) && Number(text) >= min && Number(text) <= max
    ? { value: Number(text) }
    : { problem: `Enter a whole number from ${min} to ${max}` };

export const hours = ruleFrom(readHours);
export const percent = ruleFrom((typed) => readWhole(typed.replace(/(\d)\s*%$/, '$1'), 100));
export const wholeNumber = (min: number, max: number): Rule<number> => ruleFrom((typed) => readWhole(typed, max, min));
export const sortOrder = wholeNumber(0, 999);
