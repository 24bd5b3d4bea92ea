import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReadinessBar, ScoreFigure, scoreInWords } from '@/components/connected/ReadinessBar';
import { TrendWords } from '@/components/connected/TrendWords';
import { CardTitle, LinkCard } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { answersInWords, dayAndDistance } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';
import { trendChange, upTo } from '@/lib/trend';

export function NextGate({ data }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  const today = useToday(data.program);
  const gate = data.milestones.find(({ id }) => id === data.next_milestone_id);
  if (!gate) return null;

  const reason = gate.readiness_pct === null ? 'No assertions yet' : answersInWords(gate.breakdown);
  const change = trendChange(upTo(data.trend, today, gate.readiness_pct), today);
  return (
    <LinkCard
      label={`Next gate: ${gate.name}, ${scoreInWords(gate)}, ${reason}${change ? `, ${change.amount} ${change.period}` : ''}`}
      onPress={() => go.navigate('Milestone', { id: gate.id })}
    >
      <CardTitle title="Next gate" icon="flag" chevron="right" />
      <Wrap className="-my-1">
        <View className="shrink grow basis-[8rem] gap-0.5">
          <Text kind="title" numberOfLines={3}>
            {gate.name}
          </Text>
          <Text kind="small">{dayAndDistance(gate.gate_date, today)}</Text>
        </View>
        <View className="max-w-full items-end">
          <ScoreFigure score={gate} />
          {change && <TrendWords change={change} />}
        </View>
      </Wrap>
      <ReadinessBar score={gate} />
      <Wrap>
        <StateChip state={gate.state} />
        <Text className="shrink">{reason}</Text>
      </Wrap>
    </LinkCard>
  );
}
