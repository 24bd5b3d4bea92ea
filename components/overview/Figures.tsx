import type { ComponentProps, ReactNode } from 'react';
import { CardTitle, LinkCard } from '@/components/design/Card';
import { Pair } from '@/components/design/Pair';
import { Text } from '@/components/design/Text';
import { useGo } from '@/hooks/useGo';
import { formatNumber } from '@/lib/format';
import type { OverviewRead, Share } from '@/lib/reads/overview';

type FigureProps = ComponentProps<typeof CardTitle> & { share: Share; noun: string; onPress(): void };

function Figure({ share, noun, onPress, ...heading }: FigureProps): ReactNode {
  const words = share.mine > 0 ? `${noun}, ${formatNumber(share.mine)} yours` : noun;
  return (
    <LinkCard label={`${heading.title}: ${share.all} ${words}`} onPress={onPress} className="grow">
      <CardTitle {...heading} />
      <Text kind="title" className="-my-2">
        {formatNumber(share.all)}
      </Text>
      <Text kind="small">{words}</Text>
    </LinkCard>
  );
}

export function Figures({ data: { program, overdue, approvals } }: { data: OverviewRead }): ReactNode {
  const go = useGo();
  const { id } = program;
  return (
    <Pair>
      <Figure
        title="Overdue"
        icon="exclamation-triangle"
        tone="bad"
        share={overdue}
        noun={overdue.all === 1 ? 'commitment' : 'commitments'}
        onPress={() => go.navigate('Overdue', { id })}
      />
      <Figure
        title="Approvals"
        icon="gavel"
        tone="warn"
        share={approvals}
        noun="open"
        onPress={() => go.navigate('OpenApprovals', { id })}
      />
    </Pair>
  );
}
