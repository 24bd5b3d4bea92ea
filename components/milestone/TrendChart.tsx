import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Day, Trend } from '@domain/model';
import { READY_FROM_PCT } from '@domain/readiness';
import { Text } from '@/components/design/Text';
import { usePalette } from '@/hooks/usePalette';
import { formatDay, formatPct } from '@/lib/format';
import { trendShape } from '@/lib/trend';

// The drawing is 100 wide and stretches, so a place on it is a percentage and nothing waits to be measured.
const WIDTH = 100;
const HEIGHT = 80;
// Room for half a stroke at 0% and at 100%.
const EDGE = 2;

/** The line ends `until` a day: today, or the day on which the gate was frozen. */
type Props = { trend: Trend; until: { day: Day; label: string }; gate: Day; today: Day };

export function TrendChart({ trend, until, gate, today }: Props): ReactNode {
  const palette = usePalette();
  const shape = trendShape(trend, until.day, gate, WIDTH, HEIGHT);
  const first = trend.find(({ readiness_pct }) => readiness_pct !== null);
  if (!shape || !first) return null;

  const gateLabel = `Gate ${formatDay(gate, today)}`;
  const inOrder = gate < until.day ? [gateLabel, until.label] : [until.label, gateLabel];
  const [middle, last] = gate === until.day ? [gateLabel] : inOrder;
  const middleX = Math.min(shape.today.x, shape.gateX);
  const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;
  const from = `${formatPct(first.readiness_pct)} on ${formatDay(first.day, today)}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Trend: from ${from} to ${formatPct(trend.at(-1)?.readiness_pct ?? null)}. ${gateLabel}, Ready from ${READY_FROM_PCT}%.`}
      className="gap-1.5"
    >
      <View style={{ height: HEIGHT }}>
        <View style={{ marginTop: -EDGE }}>
          <Svg
            width="100%"
            height={HEIGHT + 2 * EDGE}
            viewBox={`0 ${-EDGE} ${WIDTH} ${HEIGHT + 2 * EDGE}`}
            preserveAspectRatio="none"
          >
            <Path d={shape.area} fill={palette['accent-bar']} fillOpacity={0.14} />
            <Path d={`M0 ${HEIGHT}H${WIDTH}`} stroke={palette.line} {...stroke} />
            <Path d={`M0 ${shape.readyY}H${WIDTH}`} stroke={palette.edge} strokeDasharray="3 3" {...stroke} />
            <Path d={shape.line} stroke={palette['accent-bar']} strokeWidth={2.5} strokeLinejoin="round" {...stroke} />
          </Svg>
        </View>
        <View className="absolute left-0" style={{ bottom: HEIGHT - shape.readyY }}>
          <Text kind="label">{READY_FROM_PCT}%</Text>
        </View>
        <View className="absolute inset-y-0 -ml-[1px] w-0.5 bg-ink" style={{ left: `${shape.gateX}%` }} />
        <View
          className="absolute -ml-1.5 -mt-1.5 h-3 w-3 rounded-full border-2 border-card bg-accent-bar"
          style={{ left: `${shape.today.x}%`, top: shape.today.y }}
        />
      </View>
      {/* The outer labels share the room as the days do, which puts the middle one under its place. */}
      <View className="flex-row gap-2">
        <View className={`basis-0 ${middleX > 0 ? 'min-w-16' : ''}`} style={{ flexGrow: middleX }}>
          {middleX > 0 && <Text kind="label">{formatDay(shape.start, today)}</Text>}
        </View>
        <Text kind="label" className="shrink text-center">
          {middle}
        </Text>
        {last && (
          <View className="min-w-[80px] basis-0" style={{ flexGrow: WIDTH - middleX }}>
            <Text kind="label" className="text-right">
              {last}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
