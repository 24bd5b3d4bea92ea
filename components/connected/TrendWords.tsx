import type { ReactNode } from 'react';
import { Text } from '@/components/design/Text';
import type { TrendChange } from '@/lib/trend';

/** "+12 points in 7 days". */
export function TrendWords({ change: { points, amount, period } }: { change: TrendChange }): ReactNode {
  return (
    <Text kind="small">
      <Text kind="label" color={points === 0 ? 'muted' : points > 0 ? 'good' : 'bad'}>
        {amount}
      </Text>{' '}
      {period}
    </Text>
  );
}
