import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DELIVERABLE_STATUSES } from '@domain/model';
import { Bar } from '@/components/design/Bar';
import { CARD, CardTitle } from '@/components/design/Card';
import { Fact } from '@/components/design/Fact';
import { Touchable } from '@/components/design/Touchable';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { formatNumber } from '@/lib/format';
import type { OverviewRead } from '@/lib/reads/overview';

export function StatusCounts({ data: { program, deliverables } }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  const { id } = program;
  const total = Object.values(deliverables).reduce((sum, count) => sum + count, 0);
  const title = `Deliverables (${formatNumber(total)})`;
  return (
    <View className={`px-4 pt-1 ${total > 0 ? 'pb-3' : 'pb-1'} ${CARD}`}>
      <Touchable label={title} onPress={() => go.navigate('Deliverables', { id })} className="justify-center">
        <CardTitle title={title} icon="cubes" chevron="right" />
      </Touchable>
      {total > 0 &&
        DELIVERABLE_STATUSES.map((status) => {
          const { label, tone } = STATES[status];
          const amount = deliverables[status] ?? 0;
          return (
            <Touchable
              key={status}
              label={`${label}: ${amount}`}
              onPress={() => go.navigate('Deliverables', { id, status })}
              className="justify-center gap-1"
            >
              <Fact label={label}>{formatNumber(amount)}</Fact>
              <Bar whole={total} parts={[{ amount, tone }]} />
            </Touchable>
          );
        })}
    </View>
  );
}
