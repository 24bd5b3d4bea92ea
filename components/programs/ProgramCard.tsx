import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReadinessBar, ScoreAndState, scoreInWords } from '@/components/connected/ReadinessBar';
import { LinkCard } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { Row } from '@/components/design/Row';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { dayAndDistance } from '@/lib/format';
import type { ProgramSummary } from '@/lib/reads/programs';

export function ProgramCard({ program }: { program: ProgramSummary }): ReactNode {
  const go = useGo();
  const today = useToday(program);
  const { id, name, description, next_milestone: next } = program;
  return (
    <LinkCard
      label={next ? `${name}, next gate ${next.name}, ${scoreInWords(next)}` : name}
      onPress={() => go.navigate('Overview', { id })}
    >
      <View className="gap-1">
        <Wrap>
          <Text kind="title" className="shrink grow basis-[10rem]">
            {name}
          </Text>
          {program.queued && <StateChip state="Queued" />}
          <StateChip state={program.archived ? 'Archived' : program.role} />
        </Wrap>
        {description !== '' && (
          <Text color="muted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {next ? (
        <>
          <Row
            title={`Next: ${next.name}`}
            detail={dayAndDistance(next.gate_date, today)}
            trailing={<ScoreAndState score={next} />}
          />
          <ReadinessBar score={next} />
        </>
      ) : (
        <Text kind="small">No milestone ahead</Text>
      )}
    </LinkCard>
  );
}
