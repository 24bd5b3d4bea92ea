import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dayIn } from '@domain/days';
import { isOpen } from '@domain/gate';
import { RATINGS } from '@domain/model';
import { BreakdownBar, GateChip, ScoreFigure } from '@/components/connected/ReadinessBar';
import { TrendWords } from '@/components/connected/TrendWords';
import { CARD } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { Text } from '@/components/design/Text';
import { FILL } from '@/components/design/tones';
import { Wrap } from '@/components/design/Wrap';
import { RECORD_LOOKS, STATES } from '@/constants/states';
import { useToday } from '@/hooks/useToday';
import { dayAndDistance, formatNumber, fromToday } from '@/lib/format';
import { confirmationOf } from '@/lib/obstacles';
import type { Gate } from '@/lib/reads/milestone';
import { trendChange, upTo } from '@/lib/trend';
import { TrendChart } from './TrendChart';

export function ScoreCard({ gate }: { gate: Gate }): ReactNode {
  const { program, milestone, seats, records } = gate;
  const { gate_date } = milestone;
  const today = useToday(program);
  const open = isOpen(milestone);
  const trend = open ? upTo(gate.trend, today, milestone.readiness_pct) : gate.trend;
  const change = open && trendChange(trend, today);
  const frozen = !open && records[0];
  const until = frozen
    ? { day: dayIn(program.time_zone, Date.parse(frozen.at)), label: RECORD_LOOKS[frozen.action].label }
    : { day: today, label: 'Today' };
  const confirmation = confirmationOf(gate);
  return (
    <View role="group" aria-label="Readiness" className={`gap-3 px-4 pb-4 pt-2 ${CARD}`}>
      <View>
        <Wrap>
          <View className="grow">
            <ScoreFigure score={milestone} />
          </View>
          {(milestone.queued || seats.some((seat) => seat.queued)) && <StateChip state="Queued" />}
          <GateChip score={milestone} />
        </Wrap>
        <Text kind="small">
          {change && <TrendWords change={change} />}
          {change ? ` · gate ${fromToday(gate_date, today)}` : `Gate ${dayAndDistance(gate_date, today)}`}
        </Text>
      </View>
      {milestone.readiness_pct !== null && <TrendChart trend={trend} until={until} gate={gate_date} today={today} />}
      <BreakdownBar breakdown={milestone.breakdown} />
      <Wrap className="justify-between">
        {[...RATINGS, 'Unrated' as const].map((rating) => (
          <View key={rating} accessible>
            <Text kind="heading">{formatNumber(milestone.breakdown[rating])}</Text>
            <View className="flex-row items-center gap-1">
              <View className={`h-2 w-2 rounded-full ${FILL[STATES[rating].tone]}`} />
              <Text kind="small">{STATES[rating].label}</Text>
            </View>
          </View>
        ))}
      </Wrap>
      {confirmation && <Text kind="small">{confirmation}</Text>}
    </View>
  );
}
