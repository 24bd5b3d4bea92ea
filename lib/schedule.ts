// What a deliverable's dates and hours mean, as chips.
import { daysBetween } from '@domain/days';
import { isFinished } from '@domain/deliverable';
import type { Day, Deliverable } from '@domain/model';
import type { Look, State } from '@/constants/states';
import { counted, slipInWords } from './format';

type Work = { status: State; pct_complete?: number | null };

/** Approved work that is not finished says so. */
export const shownStatus = (item: Work): State =>
  item.status === 'Approved' && typeof item.pct_complete === 'number' && !isFinished(item)
    ? 'ApprovedEarly'
    : item.status;

export function lateness(due: Day, item: Work, today: Day): Look | null {
  const days = daysBetween(due, today);
  return days > 0 && !isFinished(item) ? { label: `${counted(days, 'day')} overdue`, tone: 'bad' } : null;
}

export const slip = ({ baseline_date, target_date }: Pick<Deliverable, 'baseline_date' | 'target_date'>): Look => ({
  label: slipInWords(baseline_date, target_date),
  tone: target_date > baseline_date ? 'warn' : 'good',
});

export function margin(target: Day, gate: Day): Look {
  const days = daysBetween(target, gate);
  if (days < 0) return { label: `Lands after the gate, by ${counted(-days, 'day')}`, tone: 'bad' };
  return days === 0
    ? { label: 'Lands on the gate day', tone: 'warn' }
    : { label: `${counted(days, 'day')} to spare`, tone: 'good' };
}

export function overrun(actual: number, planned: number): Look | null {
  if (actual <= planned) return null;
  const pct = Math.round((100 * (actual - planned)) / planned);
  return { label: planned === 0 ? 'Unplanned' : pct === 0 ? 'Just over' : `+${pct}%`, tone: 'warn' };
}
