import type { ReactNode } from 'react';
import { View } from 'react-native';
import { daysBetween } from '@domain/days';
import { groupBy } from '@domain/lists';
import type { Day } from '@domain/model';
import { Text } from '@/components/design/Text';
import { FILL } from '@/components/design/tones';
import type { TextColor } from '@/constants/colors';
import { STATES } from '@/constants/states';
import { usePalette } from '@/hooks/usePalette';
import { formatDay } from '@/lib/format';
import type { DeliverableRead } from '@/lib/reads/deliverable';

const MAX_BARS = 8;

type Mark = { name: string; day: Day; color: TextColor };

const percent = (share: number): `${number}%` => `${100 * share}%`;

/** A label beside its place, on whichever side has more room. */
function Label({
  from,
  to = from,
  color,
  text,
}: {
  from: number;
  to?: number;
  color: TextColor;
  text: string;
}): ReactNode {
  const side =
    1 - from >= to
      ? ({ marginLeft: percent(from), alignItems: 'flex-start' } as const)
      : ({ marginRight: percent(1 - to), alignItems: 'flex-end' } as const);
  return (
    <View style={side} className={from === to ? 'px-1.5' : ''}>
      <Text kind="label" color={color} numberOfLines={1} className="max-w-full bg-card px-0.5">
        {text}
      </Text>
    </View>
  );
}

/**
 * Each date hangs from a row of its own, like a flag on a pole, so labels cannot collide however close or far apart the
 * dates lie. The same facts stand in words below it, which is what a screen reader gets.
 */
export function ScheduleChart({ data, today }: { data: DeliverableRead; today: Day }): ReactNode {
  const palette = usePalette();
  const { deliverable, milestone } = data;
  const activities = data.activities.slice(0, MAX_BARS);
  const marks: Mark[] = [
    { name: 'Target', day: deliverable.target_date, color: 'accent' },
    ...(milestone ? [{ name: 'Gate', day: milestone.gate_date, color: 'ink' } as const] : []),
    { name: 'Today', day: today, color: 'warn' },
    { name: 'Baseline', day: deliverable.baseline_date, color: 'muted' },
  ];

  const days = [
    ...marks.map(({ day }) => day),
    ...activities.flatMap(({ start_date, end_date }) => [start_date, end_date]),
  ].sort();
  const [first = today] = days;
  const span = daysBetween(first, days.at(-1) ?? today);
  const at = (day: Day): number => (span === 0 ? 0 : daysBetween(first, day) / span);

  // Marks on one day share a pole. The outermost poles are the tallest, so that few labels cross a line.
  const poles = [...groupBy(marks, (mark) => mark.day)].sort(
    ([a], [b]) => Math.abs(at(a) - 0.5) - Math.abs(at(b) - 0.5),
  );

  const bars = (
    <View className="gap-1 pb-2 pt-1">
      {activities.map(({ id, name, start_date, end_date, status }) => (
        <View key={id} className="gap-0.5">
          <Label from={at(start_date)} to={at(end_date)} color="muted" text={name} />
          <View
            className={`h-2 min-w-2 rounded-full ${FILL[STATES[status].tone]}`}
            style={{ marginLeft: percent(at(start_date)), width: percent(at(end_date) - at(start_date)) }}
          />
        </View>
      ))}
    </View>
  );

  return (
    <View aria-hidden className="border-b border-line px-1">
      {poles.reduce((inner, [day, sharing]) => {
        const color = sharing[0]?.color ?? 'muted';
        return (
          <View className="gap-0.5">
            <View
              className="absolute bottom-0 top-0 w-0.5 rounded-full"
              style={{ left: percent(at(day)), marginLeft: -1, backgroundColor: palette[color] }}
            />
            <Label
              from={at(day)}
              color={color}
              text={`${sharing.map((mark) => mark.name).join(', ')} ${formatDay(day, today)}`}
            />
            {inner}
          </View>
        );
      }, bars)}
    </View>
  );
}
