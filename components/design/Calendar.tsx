import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { usePart } from '@/hooks/usePart';
import { Icon } from './Icon';

export type CalendarProps = { date?: Date; onPick(date: Date): void };

const HEIGHT = 350;
const MONDAY = 1;

const loadPicker = (): Promise<typeof import('react-native-ui-datepicker')> => import('react-native-ui-datepicker');

/** Sunday is 0. Not every browser knows it. */
function firstDayOfWeek(): number {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}

/** The web's calendar. */
export function Calendar({ date, onPick }: CalendarProps): ReactNode {
  const palette = usePalette();
  const picker = usePart(loadPicker);
  if (!picker) return <ActivityIndicator aria-label="Loading" color={palette.accent} style={{ height: HEIGHT }} />;

  const label = { color: palette.ink, fontSize: 14 };
  const heading = { ...label, fontSize: 16, fontWeight: '700' } as const;
  const target = { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'center' } as const;
  const chosen = { backgroundColor: palette.action, borderRadius: 12 };
  const chosenLabel = { color: palette['on-action'], fontWeight: '700' } as const;
  return (
    <picker.default
      mode="single"
      firstDayOfWeek={firstDayOfWeek()}
      date={date}
      onChange={(picked) => picked.date && onPick(new Date(picked.date.valueOf()))}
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
