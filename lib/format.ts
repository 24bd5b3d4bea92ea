// Dates, numbers and names in the words that people read.
import { format } from 'date-fns/format';
import { isMatch } from 'date-fns/isMatch';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween } from '@domain/days';
import type { Breakdown, Day, FieldValue, Id, People, Timestamp } from '@domain/model';
import { answeredIn } from '@domain/readiness';
import { hasLeft, needsSuccessor } from '@domain/seats';
import { type FieldName, FIELDS } from '@/constants/fields';
import { isState, STATES } from '@/constants/states';
import { isolate } from './bidi';

const numbers = new Intl.NumberFormat('en');

export const formatNumber = (value: number): string => numbers.format(value);
export const formatHours = (hours: number): string => `${formatNumber(hours)} h`;
export const formatPct = (pct: number | null): string => (pct === null ? '—' : `${pct}%`);

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** "A", "A and B", "A, B and 3 others". */
export function listed(names: readonly string[]): string {
  const shown = names.length > 3 ? [...names.slice(0, 2), counted(names.length - 2, 'other')] : names;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

/** "12 Feb 2027". Given today, the current year is left out. */
export const formatDay = (day: Day, today?: Day): string =>
  format(parseISO(day), day.slice(0, 4) === today?.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

export function fromToday(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days === 0) return 'today';
  if (Math.abs(days) === 1) return days > 0 ? 'tomorrow' : 'yesterday';
  return days > 0 ? `in ${counted(days, 'day')}` : `${counted(-days, 'day')} ago`;
}

/** "12 Feb 2027, in 16 days". */
export const dayAndDistance = (day: Day, today: Day): string => `${formatDay(day)}, ${fromToday(day, today)}`;

/** "today 09:12", in the viewer's time zone. */
export function formatTime(instant: Timestamp | number): string {
  const date = new Date(instant);
  return format(date, `${isToday(date) ? "'today'" : isYesterday(date) ? "'yesterday'" : 'd MMM yyyy,'} HH:mm`);
}

/** Why a gate or an assertion stands where it does: "1 objection · 21 of 26 answered". */
export function answersInWords(breakdown: Breakdown): string {
  const answered = answeredIn(breakdown);
  const seats = answered + breakdown.Unrated;
  if (seats === 0) return 'Nobody assigned yet';
  return joined(
    breakdown.NotReady > 0
      ? counted(breakdown.NotReady, 'objection')
      : breakdown.Concerns > 0 && counted(breakdown.Concerns, 'concern'),
    `${formatNumber(answered)} of ${formatNumber(seats)} answered`,
  );
}

export function slipInWords(baseline: Day, target: Day): string {
  const days = daysBetween(baseline, target);
  return days === 0 ? 'On baseline' : `${counted(Math.abs(days), 'day')} ${days > 0 ? 'behind' : 'ahead of'} baseline`;
}

/** What the ids in some values stand for. */
export type Names = Partial<Record<Id, { name: string }>>;

/** For a line on the screen, where it keeps its place in any script. */
export const nameOf = (people: Names, id: Id): string => isolate(people[id]?.name ?? 'A member');

/** Who holds a seat or owns an item. */
export function holderOf(
  people: People,
  id: Id | null,
  me?: Id,
  seat: Parameters<typeof needsSuccessor>[0] = { value: null },
): string {
  if (id === null) return STATES.Unassigned.label;
  if (id === me) return 'You';
  if (needsSuccessor(seat, people[id])) return `${STATES.Unassigned.label} (was ${nameOf(people, id)})`;
  return hasLeft(people[id]) ? `${nameOf(people, id)} (has left)` : nameOf(people, id);
}

export function formatField(field: FieldName, value: FieldValue | undefined, names: Names): string {
  const { kind } = FIELDS[field];
  if (value === null || value === undefined || String(value) === '')
    return kind === 'person' ? STATES.Unassigned.label : 'None';
  if (typeof value === 'object') {
    if (kind === 'links') return counted(value.length, 'link');
    return value.map((item) => (kind === 'people' ? nameOf(names, item) : isolate(item))).join(', ');
  }
  const text = String(value);
  // A draft may hold a date or a number that is only half typed.
  if (kind === 'day' && isMatch(text, 'yyyy-MM-dd') && text.length === 10) return formatDay(text);
  if (kind === 'hours' && Number.isFinite(Number(value))) return formatHours(Number(value));
  if (kind === 'person') return nameOf(names, text);
  if (kind === 'milestone') return isolate(names[text]?.name ?? 'A milestone');
  return kind === 'state' && isState(text) ? STATES[text].label : isolate(text);
}
