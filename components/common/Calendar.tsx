import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import DatePicker from 'react-native-ui-datepicker';
import type { Day } from '@domain/model';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

type Props = { value: Day | null; onPick(day: Day): void };

export function Calendar({ value, onPick }: Props): ReactNode {
  const palette = usePalette();
  const label = { color: palette.ink, fontSize: 14 };
  const heading = { ...label, fontSize: 16, fontWeight: '700' } as const;
  const target = { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' } as const;
  const chosen = { backgroundColor: palette.action, borderRadius: 12 };
  const chosenLabel = { color: palette['on-action'], fontWeight: '700' } as const;
  return (
    <DatePicker
      mode="single"
      firstDayOfWeek={1}
      // Both ways the day is read on the device's own clock, so its time zone cannot shift it.
      date={value ? parseISO(value) : undefined}
      onChange={({ date }) => date && onPick(lightFormat(date.valueOf(), 'yyyy-MM-dd'))}
      components={{ IconPrev: <Icon name="chevron-left" />, IconNext: <Icon name="chevron-right" /> }}
      styles={{
        day_label: label,
        month_label: label,
        year_label: label,
        weekday_label: { ...label, color: palette.muted },
        month_selector_label: heading,
        year_selector_label: heading,
        month_selector: target,
        year_selector: target,
        button_prev: target,
        button_next: target,
        today: { borderWidth: 1, borderColor: palette.accent, borderRadius: 12 },
        selected: chosen,
        selected_month: chosen,
        selected_year: chosen,
        selected_label: chosenLabel,
        selected_month_label: chosenLabel,
        selected_year_label: chosenLabel,
      }}
    />
  );
}
