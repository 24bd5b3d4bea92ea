import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RATINGS } from '@domain/model';
import { READY_FROM_PCT } from '@domain/readiness';
import { CARD } from '@/components/common/Card';
import { StateChip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { FILL } from '@/components/common/tones';
import { Wrap } from '@/components/common/Wrap';
import { BreakdownBar, ScoreFigure } from '@/components/shared/ReadinessBar';
import { STATES } from '@/constants/states';
import { formatDay, formatNumber } from '@/lib/format';
import type { Gate } from '@/lib/reads/milestone';

export function ScoreCard({ gate: { milestone, seats } }: { gate: Gate }): ReactNode {
  return (
    <View role="group" aria-label="Readiness" className={`gap-3 px-4 pb-4 pt-2 ${CARD}`}>
      <View>
        <Wrap>
          <View className="grow">
            <ScoreFigure score={milestone} />
          </View>
          {[milestone, ...seats].some((row) => row.queued) && <StateChip state="Queued" />}
          <StateChip state={milestone.state} />
        </Wrap>
        <Text kind="small">
          Gate {formatDay(milestone.gate_date)} · Ready from {READY_FROM_PCT}% with no objection
        </Text>
      </View>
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
    </View>
  );
}
