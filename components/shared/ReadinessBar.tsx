import type { ReactNode } from 'react';
import { type Breakdown, type Milestone, RATINGS } from '@domain/model';
import { answeredIn, READY_FROM_PCT } from '@domain/readiness';
import { Bar } from '@/components/common/Bar';
import { StateChip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { STATES } from '@/constants/states';
import { formatPct } from '@/lib/format';

type Props = { score: Pick<Milestone, 'state' | 'readiness_pct'> };

export const scoreInWords = (score: Props['score']): string =>
  `${formatPct(score.readiness_pct)}, ${STATES[score.state].label}`;

export function ScoreFigure({ score: { readiness_pct } }: Props): ReactNode {
  return <Text kind={readiness_pct === null ? 'noFigure' : 'figure'}>{formatPct(readiness_pct)}</Text>;
}

export function ScoreAndState({ score }: Props): ReactNode {
  return (
    <>
      <Text kind="strong">{formatPct(score.readiness_pct)}</Text>
      <StateChip state={score.state} />
    </>
  );
}

/** A gate's score against the mark from which it is Ready. */
export function ReadinessBar({ score }: Props): ReactNode {
  return (
    <Bar
      whole={100}
      mark={READY_FROM_PCT}
      parts={[{ amount: score.readiness_pct ?? 0, tone: STATES[score.state].tone }]}
    />
  );
}

export function BreakdownBar({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const parts = RATINGS.map((rating) => ({ amount: breakdown[rating], tone: STATES[rating].tone }));
  return <Bar whole={answeredIn(breakdown) + breakdown.Unrated} parts={parts} />;
}
