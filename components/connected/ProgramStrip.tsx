import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StateChip } from '@/components/design/Chip';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { Wrap } from '@/components/design/Wrap';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { formatDay, fromToday, joined } from '@/lib/format';
import type { MilestoneRow, ProgramFrame } from '@/lib/reads/parts';
import { ScoreAndState, scoreInWords } from './ReadinessBar';

/** Keeps the program and its gate in view above a detail. */
export function ProgramStrip({
  program,
  milestone,
}: {
  program: ProgramFrame;
  milestone: MilestoneRow | null;
}): ReactNode {
  const go = useGo();
  const today = useToday(program);
  const title = joined(program.name, milestone?.name);
  const when = milestone
    ? `${formatDay(milestone.gate_date, today)}, ${fromToday(milestone.gate_date, today)}`
    : 'No milestone';
  return (
    <Touchable
      label={`${title}, ${when}${milestone ? `, ${scoreInWords(milestone)}` : ''}`}
      onPress={() =>
        milestone ? go.navigate('Milestone', { id: milestone.id }) : go.navigate('Overview', { id: program.id })
      }
      className="flex-row flex-wrap items-center gap-x-2.5 border-b border-accent/25 bg-accent/5 px-4 py-2"
    >
      <Icon name="flag" color="accent" />
      <View className="shrink grow basis-[7rem]">
        <View className="flex-row gap-1">
          <Text kind="strong" numberOfLines={1} className="shrink">
            {program.name}
          </Text>
          {milestone && (
            <Text kind="strong" numberOfLines={1} style={{ maxWidth: '60%' }}>
              · {milestone.name}
            </Text>
          )}
        </View>
        <Text kind="small" numberOfLines={1}>
          {when}
        </Text>
      </View>
      <Wrap>
        {program.archived ? <StateChip state="Archived" /> : milestone && <ScoreAndState score={milestone} />}
      </Wrap>
    </Touchable>
  );
}
