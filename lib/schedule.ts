// What a deliverable's dates and hours mean, as chips.
import { daysBetween } from '@domain/days';
import type { Day, Deliverable } from '@domain/model';
import type { Look, State } from '@/constants/states';
import { counted, slipInWords } from './format';

const FINISHED: State[] = ['Complete', 'Approved', 'Done'];

export function lateness(due: Day, status: State, today: Day): Look | null {
  const days = daysBetween(due, today);
  return days > 0 && !FINISHED.includes(status) ? { label: `${counted(days, 'day')} overdue`, tone: 'bad' } : null;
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
